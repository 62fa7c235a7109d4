// Core's index would also load the cryptography and every wire schema, which slows the start.
import { allocate } from '@crop-pool/core/money/allocation';
import { splitPayout } from '@crop-pool/core/money/payout';
import { splitBid } from '@crop-pool/core/money/split';
import type { Share, Split, SplitRefusal, SplitRow } from '@crop-pool/core/money/split';
import { readPool } from './pool-line';

function amountsOf({ core, premium, transport, totalMinor }: Share): Record<string, string> {
  return {
    core: String(core.amountMinor),
    premium: String(premium.amountMinor),
    transport: String(transport.amountMinor),
    total: String(totalMinor),
  };
}

function answer<Row extends SplitRow>(
  { agreedPayout, premiumRateBp }: ReturnType<typeof readPool>,
  split: Split<Row> | SplitRefusal,
  idOf: (row: Row, at: number) => string,
): object {
  if ('refused' in split) return split;
  const shares = split.shares.map((share, at) => ({ id: idOf(share.row, at), ...amountsOf(share) }));
  if (!agreedPayout) return { shares };

  const rows = split.shares.map(({ row }) => row);
  const paid = splitPayout(agreedPayout, premiumRateBp, rows);
  if ('refused' in paid) return paid;
  return {
    shares,
    agreedPayout: {
      shares: paid.shares.map((share, at) => ({
        id: idOf(share.row, at),
        ...amountsOf(share),
        toPay: String(share.toPayMinor),
      })),
      uncoveredTransport: String(paid.uncoveredTransportMinor),
      leftOver: String(paid.leftOverMinor),
    },
  };
}

/** One pool in, one line of shares out. Nameless rows are numbered from 1. */
export function splitLine(line: string): string {
  const pool = readPool(line);
  return JSON.stringify(
    'rows' in pool
      ? answer(pool, splitBid(pool, pool.rows), (_, at) => String(at + 1))
      : answer(pool, allocate(pool), ({ farmer }) => farmer.id),
  );
}
