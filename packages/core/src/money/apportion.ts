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
 * Divides each value by `unit` and rounds down. The whole units that the remainders add up to go one each to the
 * largest remainders, and of equal ones to the earlier.
 */
export function roundByLargestRemainder(values: readonly bigint[], unit: bigint): Portion[] {
  // Equal weights are common and leave equal remainders. Grouping them keeps the sort short.
  const byRemainder = new Map<bigint, Portion[]>();
  let leftover = 0n;
  const portions = values.map((value) => {
    const portion = { amountMinor: value / unit, remainderRank: 0, roundedUp: false };
    const remainder = value % unit;
    const equals = byRemainder.get(remainder);
    if (equals) equals.push(portion);
    else byRemainder.set(remainder, [portion]);
    leftover += remainder;
    return portion;
  });

  const leftoverCount = Number(leftover / unit);
  let rank = 0;
  for (const remainder of [...byRemainder.keys()].sort((a, b) => (a > b ? -1 : 1))) {
    for (const portion of byRemainder.get(remainder) ?? []) {
      portion.remainderRank = ++rank;
      portion.roundedUp = rank <= leftoverCount;
      if (portion.roundedUp) portion.amountMinor += 1n;
    }
  }
  return portions;
}

/** Splits an amount by weight, so that every unit is given exactly once. At least one weight must be above zero. */
export function apportion(amountMinor: bigint, weights: readonly bigint[]): Portion[] {
  const products = weights.map((weight) => amountMinor * weight);
  return roundByLargestRemainder(products, sumOf(weights));
}
