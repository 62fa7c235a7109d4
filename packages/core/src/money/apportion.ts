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
  const parts = weights.map((weight, index) => {
    const exact = amountMinor * weight;
    const portion = { amountMinor: exact / totalWeight, remainderRank: 0, roundedUp: false };
    return { portion, index, remainder: exact % totalWeight };
  });
  const portions = parts.map(({ portion }) => portion);
  const leftoverCount = Number(amountMinor - sumOf(portions.map((portion) => portion.amountMinor)));

  parts.sort((a, b) =>
    a.remainder === b.remainder ? a.index - b.index : a.remainder > b.remainder ? -1 : 1,
  );
  parts.forEach(({ portion }, place) => {
    portion.remainderRank = place + 1;
    portion.roundedUp = place < leftoverCount;
    if (portion.roundedUp) portion.amountMinor += 1n;
  });
  return portions;
}
