import { PHOTO_SIZES, Refusal } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Sql } from '../db/tables';
import type { Tasks } from '../jobs/tasks';
import { cleanUploads, cleanUploadsOf, wipePhoto } from './clean-up';
import { removeTree } from './disk';
import type { PhotoKey } from './layout';

export interface PhotoJobs {
  copy_photo: PhotoKey;
  remove_photo: PhotoKey;
  drop_uploads: { accountId: number };
  clean_photos: object;
}

/** A named queue runs one job at a time, so a backlog of photos leaves the other workers and cores free. */
export async function queueCopies(tx: Sql, key: PhotoKey): Promise<void> {
  await sql`
    select from graphile_worker.add_job('copy_photo', ${JSON.stringify(key)}::json,
      queue_name => 'photo_copies', priority => 10, max_attempts => 5)`.execute(tx);
}

export const PHOTO_TASKS: Tasks<PhotoJobs> = {
  async copy_photo({ photos }, key) {
    try {
      for (const size of PHOTO_SIZES) await photos.copy(key, size);
    } catch (error) {
      const removedMeanwhile = error instanceof Refusal && error.code === 'not_found';
      if (!removedMeanwhile) throw error;
    }
  },
  remove_photo: ({ photos }, key) => wipePhoto(photos, key),
  async drop_uploads({ photos, clock }, { accountId }) {
    await cleanUploadsOf(photos, accountId, clock.nowMs());
    await removeTree(photos.paths.uploadsOf(accountId));
  },
  clean_photos: ({ photos, clock }) => cleanUploads(photos, clock.nowMs()),
};
