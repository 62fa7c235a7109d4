import fc from 'fast-check';
import { naiveAllocate } from '../testing/naive-allocation';
import { forAll, pools, unrefused } from '../testing/properties';
import { allocationVectors } from '../testing/vectors';
import { allocate, type AllocationInput } from './allocation';
import { sumOf } from './apportion';

function amounts(pool: AllocationInput) {
  const split = allocate(pool);
  if ('refused' in split) return split;
  const shares = split.shares.map(({ row, core, premium, transport, totalMinor }) => ({
    id: row.farmer.id,
    core: core.amountMinor,
    premium: premium.amountMinor,
    transport: transport.amountMinor,
    total: totalMinor,
  }));
  return { shares };
}

const asJson = (value: unknown) =>
  JSON.parse(JSON.stringify(value, (_, item) => (typeof item === 'bigint' ? String(item) : item)));

test.each(allocationVectors)('vector: $name, by the real rules and by the oracle', ({ input, expected }) => {
  const pool = { ...input, bidMinor: BigInt(input.bidMinor), transportMinor: BigInt(input.transportMinor) };
  expect(asJson(amounts(pool))).toEqual(expected);
  expect(asJson(naiveAllocate(pool))).toEqual(expected);
});

test('any pool splits as the oracle splits it', () => {
  forAll(pools, (pool) => expect(amounts(pool)).toEqual(naiveAllocate(pool)), 1000);
});

test('each pot is given out exactly, and the shares sum to the bid', () => {
  forAll(pools, (pool) => {
    const { shares, pots } = unrefused(allocate(pool));
    for (const part of ['core', 'premium', 'transport'] as const) {
      expect(sumOf(shares.map((share) => share[part].amountMinor))).toBe(pots[`${part}Minor`]);
    }
    expect(sumOf(shares.map((share) => share.totalMinor))).toBe(pool.bidMinor);
    expect(sumOf(shares.map((share) => share.keptMinor))).toBe(pool.bidMinor - pool.transportMinor);
  });
});

test('the order of farmers and of grades is irrelevant', () => {
  const shuffled = <Item>(items: readonly Item[]) =>
    fc.shuffledSubarray([...items], { minLength: items.length });
  const cases = pools.chain((pool) =>
    fc.tuple(fc.constant(pool), shuffled(pool.farmers), shuffled(pool.grades)),
  );
  forAll(cases, ([pool, farmers, grades]) =>
    expect(allocate({ ...pool, farmers, grades })).toEqual(allocate(pool)),
  );
});

test('grading never moves core or transport', () => {
  const byKg = (pool: AllocationInput) =>
    unrefused(allocate(pool)).shares.map(({ core, transport }) => [core, transport]);
  forAll(pools, (pool) => expect(byKg(pool)).toEqual(byKg({ ...pool, grades: [] })));
});

test("a short delivery lowers no other farmer's exact share, and no rounded part by more than one unit", () => {
  const cases = fc.tuple(
    pools.filter(({ farmers }) => farmers.slice(1).some(({ deliveredKg }) => deliveredKg > 0)),
    fc.nat(99),
  );
  forAll(cases, ([pool, percent]) => {
    const [first, ...others] = pool.farmers;
    const short = { ...first!, deliveredKg: Math.floor((first!.deliveredKg * percent) / 100) };
    const before = unrefused(allocate(pool));
    const after = unrefused(allocate({ ...pool, farmers: [short, ...others] }));
    // The same pots and the same row, over totals that did not grow.
    expect(after.pots).toEqual(before.pots);
    expect(after.totalKg).toBeLessThanOrEqual(before.totalKg);
    expect(after.totalWeight).toBeLessThanOrEqual(before.totalWeight);
    before.shares.forEach((was, at) => {
      if (was.row.farmer.id === short.id) return;
      expect(after.shares[at]!.row).toEqual(was.row);
      for (const part of ['core', 'premium', 'transport'] as const) {
        expect(after.shares[at]![part].amountMinor).toBeGreaterThanOrEqual(was[part].amountMinor - 1n);
      }
    });
  });
});

test('a farmer who delivers nothing gets nothing and owes nothing', () => {
  forAll(pools, (pool) => {
    const farmers = [...pool.farmers, { id: 'absent farmer', revealedKg: 100, deliveredKg: 0 }];
    const { shares } = unrefused(amounts({ ...pool, farmers }));
    expect(shares).toContainEqual({ id: 'absent farmer', core: 0n, premium: 0n, transport: 0n, total: 0n });
  });
});
