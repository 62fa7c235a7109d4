import type { MemberView } from '@crop-pool/core';
import { sql } from 'kysely';
import { onSeat } from '../../foundation/db/joins';
import type { Viewer } from '../../foundation/handlers/reader';
import { takesCopies } from '../../subjects/entries/leave-copies';
import { vouchedKg } from '../../subjects/delivery/weighings';
import type { Visibility } from './visibility';

/**
 * The members whose row, entry, weight or received mark changed after `since`, or with null all of them. A backing changes only the
 * row that its own member is sent, or the rows would show who backed.
 */
export async function rosterView(
  { db, pool, seat, entry }: Viewer,
  visible: Visibility,
  since: number | null,
  viewerWantsMoreTime: boolean,
): Promise<MemberView[]> {
  if (since !== null && !visible.followsChanges) return [];
  const ownBackings = sql`case when members.seat = ${seat}
    then (select max(version) from backings where pool_id = ${pool.id} and seat = ${seat}) end`;
  const rows = await db
    .selectFrom('members')
    .leftJoin('entries', onSeat('entries', 'members'))
    .leftJoin('weights', onSeat('weights', 'members'))
    .leftJoin('received_marks', onSeat('received_marks', 'members'))
    .select(['members.seat', 'alias', 'joined_at_ms', 'removed', 'opening_key'])
    .select(['status', 'commitment', 'seal_count', 'qty_kg'])
    .select(['recorded_kg', 'confirmed_kg', 'received_minor', vouchedKg.as('vouched_kg')])
    .where('members.pool_id', '=', pool.id)
    .where(
      sql`greatest(members.version, entries.version, weights.version, received_marks.version, ${ownBackings})`,
      '>',
      since ?? 0,
    )
    .$if(!visible.otherMembers, (query) => query.where('members.seat', '=', seat))
    .orderBy('members.seat')
    .execute();
  return rows.map((row) => ({
    seat: row.seat,
    alias: row.alias,
    joinedAtMs: row.joined_at_ms,
    wantsMoreTime: row.seat === seat && viewerWantsMoreTime,
    ...(row.removed && { removed: true }),
    entryStatus: row.status,
    commitment: visible.commitments ? row.commitment : null,
    ...(visible.commitments && row.seal_count && row.seal_count > 1 && { sealCount: row.seal_count }),
    ...(row.opening_key &&
      !row.removed &&
      (row.seat === seat || takesCopies(entry)) && { openingKey: row.opening_key }),
    revealedKg: visible.figures ? row.qty_kg : null,
    recordedKg: visible.figures ? row.recorded_kg : null,
    confirmedKg: visible.figures ? row.confirmed_kg : null,
    vouchedKg: visible.figures ? row.vouched_kg : null,
    ...(visible.figures && row.received_minor !== null && { receivedMinor: row.received_minor }),
  }));
}
