import { previewShare } from './preview';
import { pricePerBagMinor, pricePerKgMinor } from './prices';

const terms = { bidMinor: 100_000n, premiumRateBp: 1000, transportMinor: 1000n };
const lotOf = (...kgs: number[]) => ({
  rows: kgs.map((revealedKg) => ({ revealedKg, weightPerKg: 5184n })),
  myRow: 0,
});

test('at full volume both readings are the plain split', () => {
  const preview = previewShare(terms, lotOf(100, 300), { percent: 100, who: 'everyone' });
  expect(preview.fixedBid).toMatchObject({
    perKgMinor: 250n,
    mine: { keptMinor: 24_750n, totalMinor: 25_000n },
  });
  expect(preview.paidByKg).toEqual(preview.fixedBid);
});

test('when all are short a fixed bid keeps my total, and paying by kg keeps the price', () => {
  expect(previewShare(terms, lotOf(100, 300), { percent: 75, who: 'everyone' })).toMatchObject({
    totalKg: 300,
    myKg: 75,
    fixedBid: { bidMinor: 100_000n, perKgMinor: 333n, mine: { totalMinor: 25_000n } },
    paidByKg: { bidMinor: 75_000n, perKgMinor: 250n, mine: { totalMinor: 18_750n } },
  });
});

test('when only I am short only my kg fall, rounded down', () => {
  expect(previewShare(terms, lotOf(101, 200), { percent: 50, who: 'me' })).toMatchObject({
    totalKg: 250,
    myKg: 50,
    fixedBid: { mine: { totalMinor: 20_000n } },
    paidByKg: { bidMinor: 83_056n },
  });
});

test('a preview with no kg says so', () => {
  const preview = previewShare(terms, lotOf(1, 1), { percent: 90, who: 'everyone' });
  expect([preview.fixedBid, preview.paidByKg]).toEqual(Array(2).fill({ refused: 'nothing_delivered' }));
});

test('a what-if that no longer covers the transport says so', () => {
  const preview = previewShare({ ...terms, transportMinor: 60_000n }, lotOf(100, 100), {
    percent: 50,
    who: 'everyone',
  });
  expect(preview).toMatchObject({ fixedBid: { bidMinor: 100_000n }, paidByKg: { refused: 'bid_too_low' } });
});

test('a price per kg rounds half up', () => {
  expect([14n, 15n, 16n].map((amountMinor) => pricePerKgMinor(amountMinor, 10))).toEqual([1n, 2n, 2n]);
});

test('the price per bag is rounded once, from the whole bid', () => {
  // 140 bags of 90 kg for 490,000.00. The price per kg rounds to 38.89, and 90 of those are 3,500.10.
  expect(pricePerBagMinor(49_000_000n, 12_600, 90)).toBe(350_000n);
});
