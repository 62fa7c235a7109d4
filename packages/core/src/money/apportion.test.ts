import { apportion } from './apportion';
import { weightPerKg } from './split';

test('leftover units go to the largest remainders, and among equals to the earlier row', () => {
  expect(apportion(10n, [1n, 3n, 1n, 2n])).toEqual([
    { amountMinor: 2n, remainderRank: 2, roundedUp: true },
    { amountMinor: 4n, remainderRank: 4, roundedUp: false },
    { amountMinor: 1n, remainderRank: 3, roundedUp: false },
    { amountMinor: 3n, remainderRank: 1, roundedUp: true },
  ]);
});

test('remainders too close for a float to tell apart are still ranked exactly', () => {
  const weight = 10n ** 30n;
  const portions = apportion(1n, [weight, weight + 2n, weight + 1n]);
  expect(portions.map(({ remainderRank }) => remainderRank)).toEqual([3, 1, 2]);
});

test('a premium weight is whole for up to three assignments, and is never rounded beyond', () => {
  const weight = (assignmentCount: number) =>
    weightPerKg({ medianHalves: [10, 10, 9], graded: true, deviationHalves: 1, assignmentCount });
  expect([1, 2, 3].map(weight)).toEqual([8178n, 8265n, 8294n]);
  expect(() => weight(5)).toThrow(RangeError);
});
