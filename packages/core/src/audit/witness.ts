import * as z from 'zod';
import { STAGES } from '../pool/stages';
import { fields } from '../wire/basics/fields';
import { openEnum } from '../wire/basics/open-enum';
import { marksView } from '../wire/subjects/grading';
import type { PoolTerms } from '../wire/subjects/terms';

const { amountMinor, count, deliveredKg, hash, serial } = fields;

/** Store it with `witness.encode`, and read it back with `witness.parse`. A new field needs a default. */
export const witness = z.object({
  format: z.literal(1),
  /** Tells a fact that was seen at the time from one first seen afterwards. */
  stagesSeen: z.array(openEnum(STAGES)).default([]),
  premiumRateBp: fields.premiumRateBp,
  transportMinor: amountMinor,
  /** What gives the figures their meaning. Null in a record saved by release 0.1.0. */
  units: z.object({ crop: z.string(), currency: z.string(), minorDigits: count }).nullable().default(null),
  bagKg: count.nullable().default(null),
  /** Null once the farmer has deleted their data, so that their name leaves this phone too. */
  aliasBySeat: z.record(z.string(), z.string().nullable()).default({}),

  myCommitment: hash.nullable().default(null),
  commitmentBySeat: z.record(z.string(), hash).default({}),
  /** Only for entries that were sealed more than once. */
  sealCountBySeat: z.record(z.string(), serial).default({}),
  /** The commitments were seen after sealing had ended, so none can have been replaced since. */
  sealsFixed: z.boolean().default(false),
  /** Once sealing has ended, entries can drop out but none can come in. */
  entrySeats: z.array(serial).nullable().default(null),
  revealedKgBySeat: z.record(z.string(), fields.qtyKg).default({}),
  /** In tie order. They change only when an entry leaves the lot. */
  weightsPerKg: z.array(fields.weight).nullable().default(null),
  myMedianHalves: marksView.shape.medianHalves.nullable().default(null),
  amountMinorByBid: z.record(z.string(), amountMinor).default({}),
  /** The latest proposals that were seen while open, each as its `proposalKey`. */
  proposalsSeen: z.array(z.string()).default([]),
  payoutCount: count.default(0),

  /** The fields from here on are about this round alone. */
  round: serial.default(1),
  acceptedBidId: serial.nullable().default(null),
  buyerLabel: z.string().nullable().default(null),
  /** A weight can be corrected, but only with a new version of the shares. */
  myWeight: z
    .object({ shareVersion: count, countedKg: deliveredKg, final: z.boolean() })
    .nullable()
    .default(null),
  /** From settlement. Only an agreed correction changes one. */
  finalKgBySeat: z.record(z.string(), deliveredKg).nullable().default(null),
  /** The agreed payout, as its `proposalKey`. It changes only when `payoutCount` rises. */
  payoutKey: z.string().nullable().default(null),
});

/** What one phone saw of a pool, each fact as it stood at first sight. */
export type Witness = z.output<typeof witness>;

export function unitsOf({ crop, currency, minorDigits }: PoolTerms): NonNullable<Witness['units']> {
  return { crop, currency, minorDigits };
}

/** Starts from the terms that the farmer typed at creation or read before joining. */
export function witnessTerms(terms: PoolTerms): Witness {
  const { premiumRateBp, transportMinor, bagKg } = terms;
  return witness.decode({
    format: 1,
    premiumRateBp,
    transportMinor: String(transportMinor),
    units: unitsOf(terms),
    bagKg,
  });
}
