import fc from 'fast-check';
import { forAll } from '../testing/properties';
import { assignSacks, canGuessGraders, shuffleRing, type Assignment } from './assignment';

type Blocks = (grader: number, owner: number) => boolean;

const ringOf = (size: number) => [...Array(size).keys()];

function tally(ring: number[], assignments: Assignment<number>[], role: 'grader' | 'sack') {
  const counts = ring.map(() => 0);
  for (const assignment of assignments) counts[assignment[role]]!++;
  return counts;
}

const allowedFor = (ring: number[], blocks: Blocks, grader: number) =>
  ring.filter((owner) => owner !== grader && !blocks(grader, owner));

const blockedPools = (maxSize: number) =>
  fc.tuple(fc.integer({ min: 2, max: maxSize }), fc.integer({ min: 1, max: 7 })).chain(([size, tenths]) =>
    fc.array(fc.noBias(fc.nat(9)), { minLength: size * size, maxLength: size * size }).map((dice) => ({
      ring: ringOf(size),
      blocks: (grader: number, owner: number) => dice[grader * size + owner]! < tenths,
    })),
  );

function choices(items: number[], count: number): number[][] {
  if (count === 0) return [[]];
  return items.flatMap((item, at) => choices(items.slice(at + 1), count - 1).map((rest) => [item, ...rest]));
}

const unevenness = (counts: number[]) => counts.reduce((sum, count) => sum + count * count, 0);

/** Tries every way to assign. A spread is a decimal number with one digit for each sack. */
function leastUnevenness(ring: number[], blocks: Blocks) {
  let spreads = [0];
  for (const grader of ring) {
    const allowed = allowedFor(ring, blocks, grader);
    const steps = choices(allowed, Math.min(3, allowed.length)).map((sacks) =>
      sacks.reduce((sum, sack) => sum + 10 ** sack, 0),
    );
    spreads = [...new Set(spreads.flatMap((spread) => steps.map((step) => spread + step)))];
  }
  return spreads
    .map((spread) => unevenness([...`${spread}`].map((digit) => +digit)))
    .reduce((a, b) => (a < b ? a : b));
}

test.each([2, 3, 4, 5, 6, 25, 500])(
  'without blocks, each of %i farmers gives and gets the same number of grades',
  (size) => {
    const ring = ringOf(size);
    const assignments = assignSacks(ring, () => false);
    const even = Array(size).fill(Math.min(3, size - 1));
    expect(tally(ring, assignments, 'grader')).toEqual(even);
    expect(tally(ring, assignments, 'sack')).toEqual(even);
    expect(assignments.filter(({ grader, sack }) => grader === sack)).toEqual([]);
  },
);

test('nobody grades their own, a blocked or the same sack twice, and each gets three where three are allowed', () => {
  forAll(blockedPools(16), ({ ring, blocks }) => {
    const assignments = assignSacks(ring, blocks);
    expect(assignments.filter(({ grader, sack }) => grader === sack || blocks(grader, sack))).toEqual([]);
    expect(new Set(assignments.map(({ grader, sack }) => `${grader}>${sack}`)).size).toBe(assignments.length);
    expect(tally(ring, assignments, 'grader')).toEqual(
      ring.map((grader) => Math.min(3, allowedFor(ring, blocks, grader).length)),
    );
  });
});

test('with blocks, no assignment at all spreads the graders more evenly', () => {
  forAll(fc.noBias(blockedPools(7)), ({ ring, blocks }) => {
    expect(unevenness(tally(ring, assignSacks(ring, blocks), 'sack'))).toBe(leastUnevenness(ring, blocks));
  });
});

test('when all of 500 block one farmer, the others still get three or four graders', () => {
  const ring = ringOf(500);
  const [shunned, ...others] = tally(
    ring,
    assignSacks(ring, (_, owner) => owner === 0),
    'sack',
  );
  expect(shunned).toBe(0);
  expect(new Set(others)).toEqual(new Set([3, 4]));
});

test('the shuffle follows the seed and ignores the order of joining', () => {
  const farmers = ringOf(20);
  const ring = shuffleRing(farmers, Uint8Array.of(1));
  expect([...ring].sort((a, b) => a - b)).toEqual(farmers);
  expect(shuffleRing([...farmers].reverse(), Uint8Array.of(1))).toEqual(ring);
  expect(shuffleRing(farmers, Uint8Array.of(2))).not.toEqual(ring);
});

test('graders can be guessed in pools of up to four', () => {
  expect([4, 5].map(canGuessGraders)).toEqual([true, false]);
});
