import { SamplePool } from '../testing/sample-pool';
import { namelessRowsLine, resplit } from './rows';

function payoutFor(bidMinor: bigint) {
  const pool = Object.assign(new SamplePool(), { stage: 'delivery', bids: [bidMinor] });
  for (const seat of [1, 2]) pool.seat(seat).status = 'revealed';
  pool.confirm(1, 60);
  return pool.payout();
}

test('the nameless line holds the terms, kg and weights in tie order, and nothing else', () => {
  expect(namelessRowsLine(payoutFor(100_001n))).toBe(
    '{"bidMinor":"100001","premiumRateBp":1000,"transportMinor":"5000","rows":' +
      '[{"deliveredKg":450,"premiumWeight":"2073600"},{"deliveredKg":60,"premiumWeight":"414720"}]}',
  );
});

test('another amount splits exactly as a bid of that amount would, and leaves the sheet alone', () => {
  const payout = payoutFor(100_001n);
  expect(resplit(payout, 87_654n)).toEqual(payoutFor(87_654n));
  expect(payout).toEqual(payoutFor(100_001n));
});

test('an amount that does not cover the transport is refused', () => {
  expect(resplit(payoutFor(100_001n), 5000n)).toEqual({ refused: 'bid_too_low' });
});
