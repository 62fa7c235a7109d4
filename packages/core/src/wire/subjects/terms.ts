import * as z from 'zod';
import { fields } from '../basics/fields';

/** What the initiator sets, and what a farmer reads before joining. */
export const poolTerms = z.object({
  crop: fields.crop,
  currency: fields.currency,
  minorDigits: fields.minorDigits,
  premiumRateBp: fields.premiumRateBp,
  transportMinor: fields.amountMinor,
  expectedFarmers: fields.expectedFarmers,
  deadlinesMs: fields.deadlinesMs,
});
export type PoolTerms = z.output<typeof poolTerms>;
