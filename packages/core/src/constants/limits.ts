/** Every bound in the product. Past one, the answer is a refusal that names it. */
export const LIMITS = {
  members: 500,
  farmersPerPhone: 40,
  openBids: 1000,
  qtyKg: 100_000,
  amountMinor: 1_000_000_000_000_000n,
  premiumRateBp: 3000,
  minorDigits: 4,
  photoBytes: 30_000_000,
  photoPixels: 120_000_000,
  bodyBytes: 65_536,
  deadlineDays: 366,
  extensions: 14,
  aliasChars: 24,
  cropChars: 40,
  buyerLabelChars: 40,
  noteChars: 300,
} as const;
