import { markFarmers, premiumFactor, type GradeRecord, type Marks } from '../grading/scores';
import { inTieOrder, splitBid, splitRow, WEIGHT_SCALE, weightPerKg } from './split';
import type { SaleTerms, Split, SplitRefusal, SplitRow } from './split';

export interface DeliveredEntry {
  id: string;
  revealedKg: number;
  deliveredKg: number;
}

export type Allocation<Farmer> = Split<SplitRow & { farmer: Farmer }>;

function gcd(a: bigint, b: bigint): bigint {
  return b === 0n ? a : gcd(b, a % b);
}

/** Shares for farmers whose grading is already worked out, in ascending id. */
export function allocateMarked<Farmer extends DeliveredEntry & { marks: Marks }>(
  terms: SaleTerms,
  farmers: readonly Farmer[],
): Allocation<Farmer> | SplitRefusal {
  // More than three assignments a farmer, which only a hand-made input has, needs a finer scale.
  const denominators = new Set(farmers.map(({ marks }) => premiumFactor(marks).denominator));
  const scale = [...denominators]
    .map(BigInt)
    .reduce((lcm, next) => (lcm * next) / gcd(lcm, next), WEIGHT_SCALE);
  const rows = inTieOrder(farmers).map((farmer) => {
    const entry = { revealedKg: farmer.revealedKg, weightPerKg: weightPerKg(farmer.marks, scale) };
    const { deliveredKg, premiumWeight } = splitRow(entry, farmer.deliveredKg);
    return { deliveredKg, premiumWeight, farmer };
  });
  return splitBid(terms, rows);
}

export interface AllocationInput extends SaleTerms {
  farmers: readonly DeliveredEntry[];
  grades: readonly GradeRecord<string>[];
}

/** From raw grades and weights to shares. */
export function allocate(
  input: AllocationInput,
): Allocation<DeliveredEntry & { marks: Marks }> | SplitRefusal {
  const marksOf = markFarmers(input.grades);
  return allocateMarked(
    input,
    input.farmers.map(({ id, revealedKg, deliveredKg }) => ({
      id,
      revealedKg,
      deliveredKg,
      marks: marksOf(id),
    })),
  );
}
