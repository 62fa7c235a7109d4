import { sortedPlaces } from './sorted-places';

export interface Portion {
  amountMinor: bigint;
  /** Place in the queue for leftover units; 1 is first. */
  remainderRank: number;
  /** Whether `amountMinor` includes one of the leftover units. */
  roundedUp: boolean;
}

export function sumOf(values: readonly bigint[]): bigint {
  return values.reduce((sum, value) => sum + value, 0n);
}

/**
 * Splits an amount by the largest remainder method, so that every unit is given exactly once.
 * Equal remainders go to the earlier weight. At least one weight must be above zero.
 */
export function apportion(amountMinor: bigint, weights: readonly bigint[]): Portion[] {
  const totalWeight = sumOf(weights);
  const remainders = new Array<bigint>(weights.length);
  let leftoverMinor = amountMinor;
  const portions = weights.map((weight, at) => {
    const exact = amountMinor * weight;
    const floor = exact / totalWeight;
    remainders[at] = exact % totalWeight;
    leftoverMinor -= floor;
    return { amountMinor: floor, remainderRank: 0, roundedUp: false };
  });

  const remainder = (at: number): bigint => remainders[at] as bigint;
  const roughTotal = Number(totalWeight);
  const leftoverCount = Number(leftoverMinor);
  sortedPlaces(
    weights.length,
    (at) => 1 - Number(remainder(at)) / roughTotal,
    (a, b) => (remainder(a) === remainder(b) ? 0 : remainder(a) > remainder(b) ? -1 : 1),
  ).forEach((at, place) => {
    const portion = portions[at] as Portion;
    portion.remainderRank = place + 1;
    portion.roundedUp = place < leftoverCount;
    if (portion.roundedUp) portion.amountMinor += 1n;
  });
  return portions;
}
