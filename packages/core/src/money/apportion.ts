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
  const roughTotal = Number(totalWeight);
  const roughRemainders = new Float64Array(weights.length);
  const floors = weights.map((weight, at) => {
    const exact = amountMinor * weight;
    roughRemainders[at] = Number(exact % totalWeight);
    return exact / totalWeight;
  });
  const leftoverCount = Number(amountMinor - sumOf(floors));

  // Past 2^53, close remainders can become the same Number, though they never change places.
  const isRoughExact = Number.isSafeInteger(roughTotal);
  const remainder = (at: number): bigint => (amountMinor * (weights[at] as bigint)) % totalWeight;
  const ranks = new Uint32Array(weights.length);
  sortedPlaces(
    weights.length,
    (at) => 1 - (roughRemainders[at] as number) / roughTotal,
    (a, b) => {
      const gap = (roughRemainders[b] as number) - (roughRemainders[a] as number);
      return gap !== 0 || isRoughExact ? Math.sign(gap) : Number(remainder(b) - remainder(a));
    },
  ).forEach((at, place) => (ranks[at] = place + 1));

  return floors.map((floor, at) => {
    const remainderRank = ranks[at] as number;
    const roundedUp = remainderRank <= leftoverCount;
    return { amountMinor: roundedUp ? floor + 1n : floor, remainderRank, roundedUp };
  });
}
