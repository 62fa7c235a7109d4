import type { PoolState } from '@crop-pool/client';
import { boardLines } from './board';

test('bids that take votes come first, highest and then oldest, and the rest say why they take none', () => {
  const bids = [
    { amountMinor: 9000n, status: 'withdrawn' },
    { amountMinor: 1100n },
    { amountMinor: 5000n },
    { amountMinor: 8000n, validUntilMs: 100 },
    { amountMinor: 5000n },
    { amountMinor: 1_000_000_000_000_000n },
  ].map((bid, at) => ({ id: at + 1, status: 'open', validUntilMs: 101, ...bid }));
  const pool = { terms: { premiumRateBp: 1000, transportMinor: 1000n }, view: { bids } } as PoolState;

  expect(boardLines(pool, 100).map(({ bid, status }) => `${bid.id} ${status}`)).toEqual([
    '6 open',
    '3 open',
    '5 open',
    '2 too_low',
    '1 withdrawn',
    '4 expired',
  ]);
});
