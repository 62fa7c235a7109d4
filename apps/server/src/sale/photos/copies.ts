import { PHOTO_SIZES, SECOND_MS } from '@crop-pool/core';
import type { Sql } from '../../foundation/db/tables';
import { enqueue } from '../../foundation/jobs/enqueue';
import type { JobHandlers } from '../../foundation/jobs/runner';
import { checkOriginal } from './lost';

/** After this long the rest is queued as a new job, so a large pool delays neither other pools nor a shutdown. */
const MAX_JOB_MS = 2 * SECOND_MS;

export function queueCopies(db: Sql, poolId: string, fromSeat = 0): Promise<void> {
  return enqueue(db, 'copy_photos', { poolId, fromSeat });
}

/** Makes every size of copy of a pool's photos, before graders ask for them. */
export const copyPhotos: JobHandlers['copy_photos'] = async (services, { poolId, fromSeat }) => {
  const { db, log, photos } = services;
  const startMs = performance.now();
  const entries = await db.sql
    .selectFrom('entries')
    .select(['seat', 'id'])
    .where('pool_id', '=', poolId)
    .where('seat', '>=', fromSeat)
    .where('photo_stored', '=', true)
    .where('photo_state', '<>', 'removed')
    .orderBy('seat')
    .execute();
  for (const { seat, id: entryId } of entries) {
    if (performance.now() - startMs > MAX_JOB_MS) return queueCopies(db.sql, poolId, seat);
    try {
      for (const size of PHOTO_SIZES) await photos.copy({ poolId, entryId }, size);
    } catch (err) {
      if ((await checkOriginal(services, { poolId, entryId })) !== 'whole') continue;
      log.warn({ err, poolId }, 'a photo is left to be copied when it is asked for');
    }
  }
};
