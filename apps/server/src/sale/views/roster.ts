import type { MemberView } from '@crop-pool/core';
import { sql } from 'kysely';
import { onSeat } from '../../foundation/db/joins';
import type { Viewer } from '../../foundation/handlers/reader';
import type { Visibility } from './visibility';

/** The members whose row, entry or weight changed after `since`, or with null all of them. */
export async function rosterView(
  { db, pool }: Viewer,
  visible: Visibility,
  since: number | null,
): Promise<MemberView[]> {
  if (since !== null && !visible.followsChanges) return [];
  const rows = await db
    .selectFrom('members')
    .leftJoin('entries', onSeat('entries', 'members'))
    .leftJoin('weights', onSeat('weights', 'members'))
    .select(['members.seat', 'alias', 'joined_at_ms', 'wants_more_time'])
    .select(['status', 'commitment', 'qty_kg'])
    .select(['recorded_kg', 'confirmed_kg'])
    .where('members.pool_id', '=', pool.id)
    .where(sql`greatest(members.version, entries.version, weights.version)`, '>', since ?? 0)
    .orderBy('members.seat')
    .execute();
  return rows.map((row) => ({
    seat: row.seat,
    alias: row.alias,
    joinedAtMs: row.joined_at_ms,
    wantsMoreTime: visible.followsChanges && row.wants_more_time,
    entryStatus: row.status,
    commitment: visible.commitments ? row.commitment : null,
    revealedKg: visible.figures ? row.qty_kg : null,
    recordedKg: visible.figures ? row.recorded_kg : null,
    confirmedKg: visible.figures ? row.confirmed_kg : null,
  }));
}
