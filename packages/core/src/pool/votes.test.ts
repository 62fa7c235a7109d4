import fc from 'fast-check';
import { forAll } from '../testing/properties';
import { hasMajority, majorityKg } from './votes';

test('exactly half of the kg is no majority', () => {
  expect([hasMajority(100, 200), hasMajority(101, 200), hasMajority(101, 201)]).toEqual([false, true, true]);
});

test('the majority line is the fewest kg that are more than half', () => {
  forAll(fc.integer({ min: 2, max: 50_000_000 }), (revealedKg) => {
    expect(2 * majorityKg(revealedKg)).toBeGreaterThan(revealedKg);
    expect(2 * (majorityKg(revealedKg) - 1)).toBeLessThanOrEqual(revealedKg);
  });
});
