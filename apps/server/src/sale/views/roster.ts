import type { MemberView } from '@crop-pool/core';
import { sql, type Nullable } from 'kysely';
import { isAmong, onSeat } from '../../foundation/db/joins';
import type { Row } from '../../foundation/db/tables';
import type { Viewer } from '../../foundation/handlers/reader';
import type { PoolTables } from '../../foundation/pool/pool-tables';
import { takesCopies } from '../../subjects/entries/leave-copies';
import { vouchedKg } from '../../subjects/delivery/weighings';
import type { Visibility } from './visibility';

interface RosterRow
  extends
    Pick<Row<'members'>, 'seat' | 'alias' | 'joined_at_ms' | 'removed' | 'opening_key'>,
    Nullable<Pick<Row<'entries'>, 'status' | 'commitment' | 'seal_count' | 'qty_kg'>>,
    Pick<Row<'weights'>, 'recorded_kg' | 'confirmed_kg'> {
  vouched_kg: number | null;
  received_minor: bigint | null;
  /** False if only a backing of theirs has changed. */
  changed: boolean;
}

/** The members whose row, entry, weight, received mark or backing changed after `since`. */
function loadRoster(pool: PoolTables, since: number): Promise<RosterRow[]> {
  const changed = sql<boolean>`
    greatest(members.version, entries.version, weights.version, received_marks.version) > ${since}`;
  const backers = sql`(select seat from backings where pool_id = ${pool.id} and version > ${since})`;
  return pool
    .selectFrom('members')
    .leftJoin('entries', onSeat('entries', 'members'))
    .leftJoin('weights', onSeat('weights', 'members'))
    .leftJoin('received_marks', onSeat('received_marks', 'members'))
    .select(['members.seat', 'alias', 'joined_at_ms', 'removed', 'opening_key', changed.as('changed')])
    .select(['status', 'commitment', 'seal_count', 'qty_kg'])
    .select(['recorded_kg', 'confirmed_kg', 'received_minor', vouchedKg.as('vouched_kg')])
    .where(sql<boolean>`(${changed} or ${isAmong('members.seat', backers)})`)
    .orderBy('members.seat')
    .execute();
}

/** The members who changed after `since`, or with null all of them. */
export async function rosterView(
  { tables, shared, seat, entry }: Viewer,
  visible: Visibility,
  since: number | null,
  viewerWantsMoreTime: boolean,
): Promise<MemberView[]> {
  if (since !== null && !visible.followsChanges) return [];
  const roster = await shared(`roster ${since}`, () => loadRoster(tables, since ?? 0));
  // A backing changes only the row that its own member is sent, or the rows would show who backed.
  const rows = roster.filter((row) => row.seat === seat || (row.changed && visible.otherMembers));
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
