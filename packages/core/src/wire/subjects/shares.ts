import * as z from 'zod';
import { fields } from '../basics/fields';
import { inPool, type WireSubject } from '../basics/rules';
import { marksView } from './grading';

const { amountMinor, count, deliveredKg, qtyKg, weight } = fields;

const portion = z.object({ amountMinor, remainderRank: count, roundedUp: z.boolean() });

/** The viewer's own share as stored, with every figure that leads to it. */
export const shareView = z.object({
  /** Rises with each confirmed weight, and at settlement. */
  version: count,
  provisional: z.boolean(),
  bidMinor: amountMinor,
  pots: z.object({ coreMinor: amountMinor, premiumMinor: amountMinor, transportMinor: amountMinor }),
  totalKg: count,
  totalWeight: weight,
  deliveredKg,
  premiumWeight: weight,
  core: portion,
  premium: portion,
  transport: portion,
  keptMinor: amountMinor,
  totalMinor: amountMinor,
});
export type ShareView = z.output<typeof shareView>;

/** The pool's figures as they stand now, for a phone to compare with what it saw earlier. */
export const auditView = z.object({
  bidId: fields.serial,
  bidMinor: amountMinor,
  premiumRateBp: fields.premiumRateBp,
  transportMinor: amountMinor,
  openings: z.array(
    z.object({
      seat: fields.serial,
      farmerId: fields.farmerId,
      qtyKg,
      grade: fields.grade,
      photoHash: fields.hash,
      salt: fields.hash,
      commitment: fields.hash,
      confirmedKg: deliveredKg.nullable(),
    }),
  ),
  /** Nameless, in tie order, each with the total stored for it. */
  rows: z.array(z.object({ deliveredKg, premiumWeight: weight, totalMinor: amountMinor })),
  myRow: count,
  marks: marksView,
  share: shareView,
});
export type AuditView = z.output<typeof auditView>;

export const payoutView = z.object({
  version: count,
  provisional: z.boolean(),
  bidMinor: amountMinor,
  premiumRateBp: fields.premiumRateBp,
  transportMinor: amountMinor,
  /** In tie order. */
  rows: z.array(
    z.object({
      seat: fields.serial,
      /** Null once the farmer has deleted their data. */
      alias: z.string().nullable(),
      deliveredKg,
      premiumWeight: weight,
      /** A weight that was recorded but that nobody confirmed. */
      unconfirmedKg: deliveredKg.nullable(),
      keptMinor: amountMinor,
      transportMinor: amountMinor,
      totalMinor: amountMinor,
    }),
  ),
});
export type PayoutView = z.output<typeof payoutView>;

export const SHARES = {
  commands: {
    allocate: {
      summary: "Bring the pool up to date and return the farmer's stored share. It takes no figures",
      who: 'seller',
      stages: ['delivery', 'settled'],
      input: inPool,
      result: z.object({ share: shareView }),
    },
  },
  queries: {
    audit: {
      summary: 'Read the openings and nameless rows that a phone needs to check the pool',
      who: 'seller',
      stages: ['delivery', 'settled'],
      method: 'GET',
      path: '/v1/pools/:poolId/audit',
      input: inPool,
      result: auditView,
    },
    payout: {
      summary: 'Read the payout sheet',
      who: 'seller',
      stages: ['delivery', 'settled'],
      method: 'GET',
      path: '/v1/pools/:poolId/payout',
      input: inPool,
      result: payoutView,
    },
  },
  updateFields: { myShare: shareView.nullable() },
} as const satisfies WireSubject;
