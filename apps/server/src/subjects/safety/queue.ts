import { sql } from 'kysely';
import type { PhotoState, Sql } from '../../foundation/db/tables';
import type { PhotoKey } from '../../foundation/photos/layout';
import { wipePhoto } from '../../sale/photos/clean-up';
import { applyOverdue, withPool } from '../../sale/stages/change-pools';
import type { Services } from '../../foundation/services/services';
import { reviewPhoto } from './photo-review';

/** An open child safety report. It names neither the reporter nor the photo's owner. */
export interface QueueItem extends PhotoKey {
  id: number;
  crop: string;
  note: string;
  reportedAtMs: number;
  photoState: PhotoState;
}

/** Oldest first. */
export async function safetyQueue(db: Sql): Promise<QueueItem[]> {
  const { rows } = await sql<QueueItem>`
    select r.id, r.pool_id as "poolId", e.id as "entryId", p.crop, r.note,
      r.created_at_ms as "reportedAtMs", e.photo_state as "photoState"
    from reports r
    join entries e on e.pool_id = r.pool_id and e.seat = r.sack_seat
    join pools p on p.id = r.pool_id
    where r.kind = 'child_safety' and r.status = 'open' order by r.id`.execute(db);
  return rows;
}

/** Closes a report and returns what became of its photo, or null if someone else has closed it already. */
export async function decide(
  services: Services,
  { id, poolId, entryId }: QueueItem,
  status: 'upheld' | 'cleared',
): Promise<PhotoState | null> {
  const state = await withPool(services, poolId, async (work) => {
    await applyOverdue(work);
    const [pool] = work.pools;
    const close = work.tx
      .updateTable('reports')
      .set({ status })
      .where('pool_id', '=', poolId)
      .where('status', '=', 'open');
    const report = await close.where('id', '=', id).returning('sack_seat').executeTakeFirst();
    if (!pool || !report) return null;
    // With the photo gone, its other reports leave nothing to decide.
    if (status === 'upheld') await close.where('sack_seat', '=', report.sack_seat).execute();
    await reviewPhoto(pool, report.sack_seat);
    pool.announce();
    const entry = work.tx.selectFrom('entries').select('photo_state').where('id', '=', entryId);
    return (await entry.executeTakeFirstOrThrow()).photo_state;
  });
  // A job is queued for this too, but no server may be running to do it.
  if (state === 'removed') await wipePhoto(services.photos, { poolId, entryId });
  return state;
}
