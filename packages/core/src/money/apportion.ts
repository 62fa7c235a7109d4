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
  const parts = weights.map((weight, at) => {
    const exact = amountMinor * weight;
    return { at, floor: exact / totalWeight, remainder: exact % totalWeight, remainderRank: 0 };
  });
  const leftoverCount = Number(amountMinor - sumOf(parts.map(({ floor }) => floor)));
  [...parts]
    .sort((a, b) => (a.remainder === b.remainder ? a.at - b.at : a.remainder > b.remainder ? -1 : 1))
    .forEach((part, place) => (part.remainderRank = place + 1));

  return parts.map(({ floor, remainderRank }) => {
    const roundedUp = remainderRank <= leftoverCount;
    return { amountMinor: roundedUp ? floor + 1n : floor, remainderRank, roundedUp };
  });
}
