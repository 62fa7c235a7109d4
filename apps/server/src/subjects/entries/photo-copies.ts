import { PHOTO_SIZES, SECOND_MS } from '@crop-pool/core';
import type { Sql } from '../../foundation/db/tables';
import { enqueue } from '../../foundation/jobs/enqueue';
import type { Tasks } from '../../entry-points/jobs/tasks';

export interface CopyJobs {
  copy_photos: { poolId: string; fromSeat: number };
}

/** Then the pool goes to the back of the queue, so that a large one holds up neither the others nor a shutdown. */
const TURN_MS = 2 * SECOND_MS;

/** Call when sealing ends. Nobody sees another's photo before grading, so the reveal stage is time to spare. */
export function queueCopies(db: Sql, poolId: string, fromSeat = 0): Promise<void> {
  return enqueue(db, 'copy_photos', { poolId, fromSeat }, { priority: 10 });
}

export const COPY_TASKS: Tasks<CopyJobs> = {
  async copy_photos({ db, log, photos }, { poolId, fromSeat }) {
    const startMs = performance.now();
    const entries = await db.sql
      .selectFrom('entries')
      .select(['seat', 'id'])
      .where('pool_id', '=', poolId)
      .where('seat', '>=', fromSeat)
      .where('photo_state', '<>', 'removed')
      .orderBy('seat')
      .execute();
    for (const { seat, id: entryId } of entries) {
      if (performance.now() - startMs > TURN_MS) return queueCopies(db.sql, poolId, seat);
      try {
        for (const size of PHOTO_SIZES) await photos.copy({ poolId, entryId }, size);
      } catch (err) {
        log.warn({ err, poolId }, 'a photo is left to be copied when it is asked for');
      }
    }
  },
};
