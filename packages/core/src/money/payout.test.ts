import fc from 'fast-check';
import { forAll, pools, unrefused } from '../testing/properties';
import { allocate } from './allocation';
import { sumOf } from './apportion';
import { payoutTermsOfBid, splitPayout } from './payout';

function paid(kgs: number[], receivedMinor: bigint, transportMinor: bigint, cashUnitMinor = 1n) {
  const rows = kgs.map((deliveredKg) => ({ deliveredKg, premiumWeight: BigInt(deliveredKg) }));
  const payout = unrefused(splitPayout({ receivedMinor, transportMinor, cashUnitMinor }, 1000, rows));
  return { ...payout, toPay: payout.shares.map(({ toPayMinor }) => toPayMinor) };
}

test('whole cash units go to the largest remainders, and less than one is left over', () => {
  expect(paid([1, 2, 7, 0], 1290n, 0n, 100n)).toMatchObject({
    toPay: [100n, 200n, 900n, 0n],
    leftOverMinor: 90n,
  });
  expect(paid([1, 2, 7, 0], 1400n, 0n, 100n)).toMatchObject({
    toPay: [100n, 300n, 1000n, 0n],
    leftOverMinor: 0n,
  });
});

test('between equal remainders the lower farmerId gets the cash unit', () => {
  expect(paid([5, 5, 5], 1050n, 0n, 100n)).toMatchObject({ toPay: [400n, 300n, 300n], leftOverMinor: 50n });
});

test('transport above what is left after the premium is cut, named and charged to nobody', () => {
  expect(paid([1, 3], 1000n, 1500n)).toMatchObject({
    pots: { coreMinor: 0n, premiumMinor: 100n, transportMinor: 900n },
    toPay: [25n, 75n],
    uncoveredTransportMinor: 600n,
  });
  expect(paid([1, 3], 0n, 1500n)).toMatchObject({ toPay: [0n, 0n], uncoveredTransportMinor: 1500n });
});

test('with nothing agreed, each farmer is paid what they keep of the bid', () => {
  forAll(
    pools,
    (pool) => {
      const { shares } = unrefused(allocate(pool));
      const rows = shares.map(({ row }) => row);
      const payout = unrefused(splitPayout(payoutTermsOfBid(pool), pool.premiumRateBp, rows));
      expect(payout.shares).toEqual(shares.map((share) => ({ ...share, toPayMinor: share.keptMinor })));
    },
    100,
  );
});

test('any payout sums to the amount received, and rounding moves nobody by a whole cash unit', () => {
  const terms = fc.record({
    receivedMinor: fc.bigInt(0n, 10n ** 9n),
    transportMinor: fc.bigInt(0n, 10n ** 8n),
    cashUnitMinor: fc.constantFrom(1n, 5n, 100n, 5000n, 10n ** 15n),
  });
  forAll(fc.tuple(pools, terms), ([pool, agreed]) => {
    const rows = unrefused(allocate(pool)).shares.map(({ row }) => row);
    const { shares, pots, leftOverMinor, uncoveredTransportMinor } = unrefused(
      splitPayout(agreed, pool.premiumRateBp, rows),
    );
    const unit = agreed.cashUnitMinor;
    expect(sumOf(shares.map((share) => share.toPayMinor)) + pots.transportMinor + leftOverMinor).toBe(
      agreed.receivedMinor,
    );
    expect(pots.transportMinor + uncoveredTransportMinor).toBe(agreed.transportMinor);
    expect(leftOverMinor >= 0n && leftOverMinor < unit).toBe(true);
    for (const { toPayMinor, keptMinor } of shares) {
      expect(toPayMinor % unit).toBe(0n);
      expect(toPayMinor > keptMinor - unit && toPayMinor < keptMinor + unit).toBe(true);
    }
  });
});
