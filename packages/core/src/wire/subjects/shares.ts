import * as z from 'zod';
import { fields } from '../basics/fields';
import { inPool, nothing, type WireSubject } from '../basics/rules';
import { marksView } from './grading';

const { amountMinor, count, deliveredKg, qtyKg, weight } = fields;

const saleTerms = { bidMinor: amountMinor, premiumRateBp: fields.premiumRateBp, transportMinor: amountMinor };
const portion = z.object({ amountMinor, remainderRank: count, roundedUp: z.boolean() });

/** The viewer's own share of the bid as stored, with every figure that leads to it. */
const shareView = z.object({
  /** Rises each time the bid is split again. A new round starts at 1. */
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
  ...saleTerms,
  openings: z.array(
    z.object({
      seat: fields.serial,
      farmerId: fields.farmerId,
      qtyKg,
      grade: fields.grade,
      photoHash: fields.hash,
      salt: fields.hash,
      commitment: fields.hash,
      sealCount: fields.serial.default(1),
      confirmedKg: deliveredKg.nullable(),
    }),
  ),
  /** Nameless, in tie order, each with the amounts stored for it. */
  rows: z.array(
    z.object({
      deliveredKg,
      premiumWeight: weight,
      keptMinor: amountMinor.nullable().default(null),
      totalMinor: amountMinor,
    }),
  ),
  /** The late corrections that were agreed in this round, oldest first. */
  corrections: z.array(z.object({ seat: fields.serial, deliveredKg })).default([]),
  myRow: count,
  marks: marksView,
  share: shareView,
});
export type AuditView = z.output<typeof auditView>;

/** For programs. The app works out the same sheet from the pool's view. */
export const payoutView = z.object({
  version: count,
  provisional: z.boolean(),
  ...saleTerms,
  agreedPayout: z
    .object({
      receivedMinor: amountMinor,
      transportMinor: amountMinor,
      cashUnitMinor: amountMinor,
      uncoveredTransportMinor: amountMinor,
      leftOverMinor: amountMinor,
    })
    .nullable()
    .default(null),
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
      /** What a neighbour saw, where no record matches it. */
      vouchedKg: deliveredKg.nullable().default(null),
      /** These three are the farmer's share of the bid. */
      keptMinor: amountMinor,
      transportMinor: amountMinor,
      totalMinor: amountMinor,
      /** What the farmer is to be handed: by the agreed payout, or else by the bid. */
      toPayMinor: amountMinor.nullable().default(null),
      /** The weight can still change, so the farmer is not to be paid yet. */
      heldBack: z.boolean().default(false),
      receivedMinor: amountMinor.nullable().default(null),
    }),
  ),
});

export const SHARES = {
  commands: {
    allocate: {
      summary: "Bring the pool up to date and return the farmer's stored share. It takes no figures",
      who: 'seller',
      stages: ['delivery', 'settled'],
      input: inPool,
      result: z.object({ share: shareView }),
    },
    markReceived: {
      summary: 'Say how much money the farmer has been handed in all, or with null take that back',
      who: 'seller',
      stages: ['delivery', 'settled'],
      inRound: true,
      questions: () => ['received'],
      input: inPool.extend({ receivedMinor: amountMinor.nullable() }),
      result: nothing,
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
  baseFields: {
    /** From acceptance: whose each of the lot's rows is. */
    seatsInTieOrder: z.array(fields.serial).default([]),
  },
  updateFields: { myShare: shareView.nullable() },
  memberFields: {
    /** Sent only to sellers, and only for a member who has marked money as received. */
    receivedMinor: amountMinor.optional(),
  },
} as const satisfies WireSubject;
