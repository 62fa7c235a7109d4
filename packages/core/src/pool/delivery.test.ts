import {
  closeWeights,
  closingKg,
  countWeight,
  isAgreed,
  isUnusuallyHeavy,
  isUnusuallyLight,
} from './delivery';

type Kg = number | null;
const weighing = (recordedKg: Kg, confirmedKg: Kg = null, vouchedKg: Kg = null) => ({
  revealedKg: 200,
  recordedKg,
  confirmedKg,
  vouchedKg,
});

test('a weight is unusual only above 110% of the promise', () => {
  expect([0, 495, 496, 4500].map((kg) => isUnusuallyHeavy(kg, 450))).toEqual([false, false, true, true]);
});

test('a count of bags or a lost digit is unusually light, and nothing or a short delivery is not', () => {
  expect([0, 5, 45, 90, 91, 450].filter((kg) => isUnusuallyLight(kg, 450))).toEqual([5, 45, 90]);
});

test.each([
  [null, null, false],
  [0, null, false],
  [0, 0, true],
  [95, 90, false],
])('recorded %p and confirmed %p is agreed: %p', (recordedKg, confirmedKg, agreed) => {
  expect(isAgreed({ recordedKg, confirmedKg })).toBe(agreed);
});

test.each([
  ['an agreed weight', weighing(210, 210), 210],
  ['an agreed weight that a third farmer saw as more', weighing(190, 190, 250), 190],
  ['a record above what was seen', weighing(200, null, 199), 199],
  ['a record below what was seen', weighing(199, null, 200), 199],
  ['no record, and less seen than promised', weighing(null, null, 150), 150],
  ['no record, and more seen than promised', weighing(null, null, 900), 200],
  ['a correction upward that nobody saw', weighing(200, 20), 20],
  ['a correction upward that was nearly seen', weighing(200, 20, 199), 199],
  ['a correction downward', weighing(20, 200), 20],
  ['a record that nobody saw', weighing(200), null],
  ['nothing', weighing(null), null],
])('of 200 kg promised, settlement fixes %s', (_, given, kg) => {
  expect(closingKg(given)).toBe(kg);
});

test.each([
  [weighing(null), false, [200, true, null, null]],
  [weighing(0), false, [200, true, 0, null]],
  [weighing(null, null, 150), false, [200, true, null, 150]],
  [weighing(200, 20), false, [20, true, 200, null]],
  [weighing(190, 190, 180), false, [190, false, null, null]],
  [weighing(2000), false, [200, true, null, null]],
  [weighing(2000), true, [0, false, 2000, null]],
  [weighing(200, 199, 199), true, [199, false, 200, 199]],
  [weighing(null, 150, 150), true, [150, false, null, 150]],
])('%j, final %p, counts as %j', (given, final, [kg, heldBack, claimedKg, vouchedKg]) => {
  expect(countWeight(given, final)).toEqual({ kg, heldBack, claimedKg, vouchedKg });
});

test('a record counts by itself, up to the promise, only when nobody is left to confirm it', () => {
  const beside = (isDeleted: boolean, mine: ReturnType<typeof weighing>) =>
    closeWeights([
      { ...mine, isDeleted: false },
      { ...weighing(100), isDeleted },
    ]).map((seller) => seller.closingKg);
  expect(beside(false, weighing(180))).toEqual([null, null]);
  expect(beside(true, weighing(180))).toEqual([180, null]);
  expect(beside(true, weighing(900))).toEqual([200, null]);
  expect(beside(true, weighing(215, null, 210))).toEqual([210, null]);
  expect(beside(true, weighing(null))).toEqual([null, null]);
});

test('a deleted farmer is not waited for, but a record that they left waits for a neighbour', () => {
  const lot = [weighing(null), weighing(200), weighing(200, null, 199)].map((each) => ({
    ...each,
    isDeleted: true,
  }));
  const awaited = closeWeights([...lot, { ...weighing(null), isDeleted: false }]).map(
    (each) => each.isAwaited,
  );
  expect(awaited).toEqual([false, true, false, true]);
});
