import { rmdir } from 'node:fs/promises';
import { DAY_MS } from '@crop-pool/core';
import { sql } from 'kysely';
import { uploadProblem } from './access';
import { namesIn } from '../../foundation/photos/disk';
import type { PhotoKey, Shelf } from '../../foundation/photos/layout';
import { removeUnlessNeeded } from '../../foundation/photos/originals';
import { discard, heldFiles, uploadFiles } from '../../foundation/photos/uploads';

const ABANDONED_AFTER_MS = 7 * DAY_MS;

/** Drops a farmer's uploads that can no longer be sealed, or that nobody has added to for a week. */
export async function cleanUploadsOf(shelf: Shelf, accountId: number, nowMs: number): Promise<void> {
  for (const file of await heldFiles(shelf, accountId)) {
    // A file's time comes from the machine's clock, so it is held against that one.
    const abandoned = Date.now() - file.writtenAtMs > ABANDONED_AFTER_MS;
    if (abandoned || (await uploadProblem(shelf.db.sql, file, nowMs))) await discard(shelf, file);
  }
  await rmdir(shelf.paths.uploadsOf(accountId)).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOTEMPTY' && error.code !== 'ENOENT') throw error;
  });
}

export async function cleanUploads(shelf: Shelf, nowMs: number): Promise<void> {
  for (const name of await namesIn(shelf.paths.uploads)) {
    if (/^\d+$/.test(name)) await cleanUploadsOf(shelf, Number(name), nowMs);
  }
}

/** For a photo that its entry no longer needs: the original, the copies, and an upload that a crash left behind. */
export async function wipePhoto(shelf: Shelf, key: PhotoKey): Promise<void> {
  await removeUnlessNeeded(shelf, key);
  const { rows: owners } = await sql<{ account_id: number }>`
    select account_id from entries join members using (pool_id, seat)
    where id = ${key.entryId} and account_id is not null`.execute(shelf.db.sql);
  for (const { account_id } of owners) {
    for (const file of await uploadFiles(shelf, account_id)) {
      if (file.poolId === key.poolId) await discard(shelf, file);
    }
  }
}
