import * as z from 'zod';
import { fields } from '../basics/fields';
import { openEnum } from '../basics/open-enum';

/** Who carries the lot from the collection place to the buyer. */
export const COLLECTIONS = ['buyer_collects', 'farmers_deliver'] as const;
export type Collection = (typeof COLLECTIONS)[number];

/** What the initiator sets. */
export const newPoolTerms = z.object({
  crop: fields.crop,
  currency: fields.currency,
  minorDigits: fields.minorDigits,
  premiumRateBp: fields.premiumRateBp,
  transportMinor: fields.amountMinor,
  expectedFarmers: fields.expectedFarmers,
  deadlinesMs: fields.deadlinesMs,
  bagKg: fields.bagKg.nullable().default(null),
  collectionPlace: fields.collectionPlace.nullable().default(null),
  collection: z.enum(COLLECTIONS).nullable().default(null),
  /** An IANA name. One that the server does not know is stored as null, so that the pool is still created. */
  timeZone: z.string().max(64).nullable().default(null),
});
export type NewPoolTerms = z.output<typeof newPoolTerms>;

/** The terms as joiners and members read them. */
export const poolTerms = newPoolTerms.extend({ collection: openEnum(COLLECTIONS).nullable().default(null) });
export type PoolTerms = z.output<typeof poolTerms>;
