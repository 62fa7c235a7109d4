import fc from 'fast-check';
import type { Scores } from '../grading/scores';
import { LIMITS } from '../constants/limits';
import type { AllocationInput } from '../money/allocation';
import type { SplitRefusal } from '../money/split';

/** Checks a property on the same cases every time. */
export function forAll<Case>(cases: fc.Arbitrary<Case>, check: (value: Case) => void, numRuns = 300): void {
  fc.assert(
    fc.property(cases, (value) => void check(value)),
    { seed: 20_270_107, numRuns },
  );
}

export function unrefused<Result extends object>(result: Result | SplitRefusal): Result {
  if ('refused' in result) throw new Error(`Refused: ${result.refused}`);
  return result;
}

const score = fc.integer({ min: 1, max: 5 });
const scores = fc.option<Scores>(fc.tuple(score, score, score));

// Whole bags and round prices make remainders tie, which is where inexact arithmetic shows.
const bagsKg = fc.integer({ min: 1, max: 6 }).map((bags) => 50 * bags);
const qtyKg = fc.oneof(bagsKg, bagsKg, fc.integer({ min: 1, max: LIMITS.qtyKg }));
const bidMinor = fc.oneof(
  fc.bigInt(1n, 50n),
  fc.bigInt(1n, 50_000n).map((thousands) => thousands * 1000n),
  fc.bigInt(1n, LIMITS.amountMinor),
);

// Some ids differ only far from the start, and some are no hex at all.
const hex = fc.stringMatching(/^[0-9a-f]{1,9}$/);
const id = fc.oneof(
  hex,
  hex.map((tail) => `abcdef012${tail}`),
  fc.string({ unit: 'grapheme', minLength: 1 }),
);

const farmer = fc
  .record({
    id,
    revealedKg: qtyKg,
    deliveredKg: fc.option(fc.oneof(qtyKg, qtyKg, fc.constant(0)), { freq: 2 }),
  })
  .map((entry) => ({ ...entry, deliveredKg: entry.deliveredKg ?? entry.revealedKg }));

/** Pools that can be split: the bid covers its costs, and something was delivered. */
export const pools: fc.Arbitrary<AllocationInput> = fc
  .record({
    bidMinor,
    premiumRateBp: fc.integer({ min: 0, max: LIMITS.premiumRateBp }),
    farmers: fc
      .uniqueArray(farmer, { selector: (entry) => entry.id, minLength: 2, maxLength: 9 })
      .filter((farmers) => farmers.some((entry) => entry.deliveredKg > 0)),
  })
  .chain((pool) => {
    const ids = pool.farmers.map((entry) => entry.id);
    const pairs = ids.flatMap((grader) =>
      ids.filter((sack) => sack !== grader).map((sack) => ({ grader, sack })),
    );
    const grades = fc
      .subarray(pairs)
      .chain((chosen) =>
        fc.tuple(...chosen.map((pair) => scores.map((given) => ({ ...pair, scores: given })))),
      );
    return fc
      .record({ transportMinor: fc.bigInt(0n, (pool.bidMinor * 7n) / 10n), grades })
      .map((rest) => ({ ...pool, ...rest }));
  });
