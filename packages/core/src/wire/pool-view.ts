import * as z from 'zod';
import { ENTRY_STATUSES, STAGES } from '../pool/stages';
import { BID_STATUSES } from '../pool/votes';
import { fields } from './fields';
import { marksView, shareView } from './share-view';

const { count, deliveredKg, hash, qtyKg, serial, timeMs } = fields;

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

const memberView = z.object({
  /** The member's number in this pool. It stands in for the farmerId, which is long and crosses pools. */
  seat: serial,
  /** Null once the farmer has deleted their data. */
  alias: z.string().nullable(),
  joinedAtMs: timeMs,
  entryStatus: z.enum(ENTRY_STATUSES).nullable(),
  /** Sent during seal and reveal, for phones to keep as evidence. */
  commitment: hash.nullable(),
  wantsMoreTime: z.boolean(),
  /** This and the weights are null unless the viewer's own entry is revealed. */
  revealedKg: qtyKg.nullable(),
  recordedKg: deliveredKg.nullable(),
  confirmedKg: deliveredKg.nullable(),
});
export type MemberView = z.output<typeof memberView>;

const bidView = z.object({
  id: serial,
  amountMinor: fields.bidMinor,
  label: z.string(),
  status: z.enum(BID_STATUSES),
  createdAtMs: timeMs,
  validUntilMs: timeMs,
  votedKg: count,
  votedHeads: count,
});
export type BidView = z.output<typeof bidView>;

/** The part that changes only a few times in a sale. */
const poolBase = poolTerms.extend({
  code: fields.joinCode,
  /** A web address that opens Join in the app. */
  joinUrl: z.string(),
  /** Null for a member who is no longer in the sale. */
  buyerUrl: z.string().nullable(),
  createdAtMs: timeMs,
  stage: z.enum(STAGES),
  /** One of `CANCEL_REASONS`, or a newer server's. */
  cancelReason: z.string().nullable(),
  /** Set while records are closed and the pool waits for confirmations. */
  graceEndsAtMs: timeMs.nullable(),
  extensionCount: count,
  mySeat: serial,
  myEntry: z
    .object({
      id: fields.uuid,
      sackId: fields.sackId,
      status: z.enum(ENTRY_STATUSES),
      commitment: hash,
      photoHash: hash,
      sealedAtMs: timeMs,
      qtyKg: qtyKg.nullable(),
      grade: fields.grade.nullable(),
    })
    .nullable(),
  /** From the end of grading. */
  lot: z
    .object({
      totalKg: count,
      gradeMixKg: z.object({ A: count, B: count, C: count, ungraded: count }),
      rows: z.array(z.object({ revealedKg: qtyKg, weightPerKg: fields.weight })),
      myRow: count,
      myMarks: marksView,
    })
    .nullable(),
  /** From acceptance. The winning buyer holds the same handover code. */
  sale: z.object({ bidId: serial, handoverCode: z.string() }).nullable(),
});

const poolChanges = z.object({
  id: fields.uuid,
  version: count,
  members: z.array(memberView),
  bids: z.array(bidView),
  /** During grading: the viewer's assignments, the excused ones left out. */
  mySacks: z.array(z.object({ sackId: fields.sackId, graded: z.boolean() })),
  myVoteBidId: serial.nullable(),
  /** Confirmations that the viewer gave and that no record matches yet. */
  myConfirmations: z.array(z.object({ seat: serial, deliveredKg })),
  myShare: shareView.nullable(),
});

/** With `base` it is the whole view. Without, `members` and `bids` hold only the rows that changed. */
export const poolUpdate = poolChanges.extend({ base: poolBase.nullable() });
export type PoolUpdate = z.output<typeof poolUpdate>;

/** A pool as one member sees it. */
export const poolView = poolBase.extend(poolChanges.shape);
export type PoolView = z.output<typeof poolView>;

function mergeRows<Row>(held: readonly Row[], changed: readonly Row[], key: (row: Row) => number): Row[] {
  const rows = new Map([...held, ...changed].map((row) => [key(row), row]));
  return [...rows.values()].sort((a, b) => key(a) - key(b));
}

/** `held` is the view whose version was sent as `since`. Null when changes arrive with nothing to apply them to. */
export function applyPoolUpdate(
  held: PoolView | undefined,
  { base, ...changes }: PoolUpdate,
): PoolView | null {
  if (base) return { ...base, ...changes };
  if (!held) return null;
  // Untouched lists keep their identity, so screens need not draw them again.
  const members = changes.members.length
    ? mergeRows(held.members, changes.members, (row) => row.seat)
    : held.members;
  const bids = changes.bids.length ? mergeRows(held.bids, changes.bids, (row) => row.id) : held.bids;
  return { ...held, ...changes, members, bids };
}
