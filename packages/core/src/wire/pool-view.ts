import * as z from 'zod';
import { STAGES } from '../pool/stages';
import { fields } from './basics/fields';
import { openEnum } from './basics/open-enum';
import { BIDS } from './subjects/bids';
import { DECISIONS } from './subjects/decisions';
import { DELIVERY } from './subjects/delivery';
import { ENTRIES } from './subjects/entries';
import { GRADING } from './subjects/grading';
import { MEMBERSHIP } from './subjects/membership';
import { OPENING_COPIES } from './subjects/opening-copies';
import { RESENDING } from './subjects/resending';
import { SHARES } from './subjects/shares';

const memberView = z.object({
  ...MEMBERSHIP.memberFields,
  ...ENTRIES.memberFields,
  ...OPENING_COPIES.memberFields,
  ...DELIVERY.memberFields,
  ...SHARES.memberFields,
  ...DECISIONS.memberFields,
});
export type MemberView = z.output<typeof memberView>;

/** The part that changes only a few times in a sale. */
const poolBase = z.object({
  stage: openEnum(STAGES),
  /** Which try at selling this is. */
  round: fields.serial.default(1),
  /** One of `CANCEL_REASONS`, or a newer server's. */
  cancelReason: z.string().nullable(),
  /** Set once deadlines have moved because the server was down: the new time of the one that was at stake. */
  downtimeDeadlineMs: fields.timeMs.nullable().default(null),
  ...MEMBERSHIP.baseFields,
  ...ENTRIES.baseFields,
  ...GRADING.baseFields,
  ...BIDS.baseFields,
  ...DELIVERY.baseFields,
  ...SHARES.baseFields,
  ...DECISIONS.baseFields,
  ...RESENDING.baseFields,
});

const poolChanges = z.object({
  id: fields.uuid,
  version: fields.count,
  members: z.array(memberView),
  ...OPENING_COPIES.updateFields,
  ...GRADING.updateFields,
  ...BIDS.updateFields,
  ...DELIVERY.updateFields,
  ...SHARES.updateFields,
  ...DECISIONS.updateFields,
  ...RESENDING.updateFields,
});

/** With `base` it is the whole view. Without, `members` and `bids` hold only the rows that changed. */
export const poolUpdate = poolChanges.extend({ base: poolBase.nullable() });
export type PoolUpdate = z.output<typeof poolUpdate>;

/** A pool as one member sees it. */
export const poolView = poolBase.extend(poolChanges.shape);
export type PoolView = z.output<typeof poolView>;

function mergeRows<Row>(held: Row[], changed: Row[], key: (row: Row) => number): Row[] {
  // An untouched list keeps its identity, so screens need not draw it again.
  if (changed.length === 0) return held;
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
  const members = mergeRows(held.members, changes.members, ({ seat }) => seat);
  const bids = mergeRows(held.bids, changes.bids, ({ id }) => id);
  // Only the base is kept: an optional field that the update leaves out is no longer set.
  const heldBase = Object.entries(held).filter(([field]) => field in poolBase.shape);
  return { ...(Object.fromEntries(heldBase) as z.output<typeof poolBase>), ...changes, members, bids };
}
