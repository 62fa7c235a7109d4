/** What `toKg` cost at the rate of `priceMinor` for `fromKg`, rounded half up. */
export function scalePriceMinor(priceMinor: bigint, fromKg: number, toKg: number): bigint {
  return (2n * priceMinor * BigInt(toKg) + BigInt(fromKg)) / (2n * BigInt(fromKg));
}

/** For display only. */
export function pricePerKgMinor(amountMinor: bigint, totalKg: number): bigint {
  return scalePriceMinor(amountMinor, totalKg, 1);
}

/** For display only. It is rounded once, so it can differ from the rounded price per kg times `bagKg`. */
export function pricePerBagMinor(amountMinor: bigint, totalKg: number, bagKg: number): bigint {
  return scalePriceMinor(amountMinor, totalKg, bagKg);
}
