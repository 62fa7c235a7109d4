import { rmdir, unlink } from 'node:fs/promises';
import { DAY_MS } from '@crop-pool/core';
import { onSeat } from '../../foundation/db/joins';
import { ifPresent, namesIn, removeTree } from '../../foundation/photos/disk';
import type { PhotoKey, PhotoStorage } from '../../foundation/photos/layout';
import { deleteOriginal } from '../../foundation/photos/originals';
import { uploadFiles, uploadsWithProgress, type UploadFile } from '../../foundation/photos/uploads';
import type { Services } from '../../foundation/services/services';
import { findUploader, uploadProblem } from './access';

const ABANDONED_AFTER_MS = 7 * DAY_MS;

/** Deletes a photo's copies, and its original unless an entry needs it. */
async function deleteUnlessNeeded({ db, paths }: PhotoStorage, key: PhotoKey): Promise<void> {
  await db.sql.transaction().execute(async (tx) => {
    // Waits for any seal in progress, which stores its original before it commits.
    await tx.selectFrom('pools').select('id').where('id', '=', key.poolId).forShare().execute();
    const needed = await tx
      .selectFrom('entries')
      .select('id')
      .where('pool_id', '=', key.poolId)
      .where('id', '=', key.entryId)
      .where('photo_state', '<>', 'removed')
      .executeTakeFirst();
    if (!needed) await deleteOriginal(paths, key);
  });
  // The original goes first: whoever finishes a copy after this sees that it is gone, and deletes that copy.
  await removeTree(paths.copies(key));
}

export async function discardUpload(storage: PhotoStorage, file: UploadFile): Promise<void> {
  // A leftover checked file means that a seal may have stored an original and then rolled back.
  if (file.lengthBytes === null) await deleteUnlessNeeded(storage, file);
  await ifPresent(unlink(file.path));
}

/** Deletes a farmer's uploads that can no longer be sealed, or that have received nothing for a week. */
async function cleanUploadsOf({ photos, db }: Services, accountId: number): Promise<void> {
  for (const file of await uploadsWithProgress(photos.paths, accountId)) {
    // File times come from the machine's clock, so they are compared with it and not with `clock`.
    const abandoned = Date.now() - file.writtenAtMs > ABANDONED_AFTER_MS;
    if (abandoned || uploadProblem(await findUploader(db.sql, file))) await discardUpload(photos, file);
  }
  await rmdir(photos.paths.uploadsOf(accountId)).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOTEMPTY' && error.code !== 'ENOENT') throw error;
  });
}

export async function cleanUploads(services: Services): Promise<void> {
  for (const name of await namesIn(services.photos.paths.uploads)) {
    if (/^\d+$/.test(name)) await cleanUploadsOf(services, Number(name));
  }
}

/** Deletes every upload of an account that has been deleted. */
export async function dropUploads(services: Services, { accountId }: { accountId: number }): Promise<void> {
  await cleanUploadsOf(services, accountId);
  await removeTree(services.photos.paths.uploadsOf(accountId));
}

/** Deletes the files of a removed photo: the original, the copies, and any upload that a crash left behind. */
export async function deletePhotoFiles(storage: PhotoStorage, key: PhotoKey): Promise<void> {
  await deleteUnlessNeeded(storage, key);
  const owner = await storage.db.sql
    .selectFrom('entries')
    .innerJoin('members', onSeat('members', 'entries'))
    .select('account_id')
    .where('id', '=', key.entryId)
    .executeTakeFirst();
  if (!owner?.account_id) return;
  for (const file of await uploadFiles(storage.paths, owner.account_id)) {
    if (file.poolId === key.poolId) await discardUpload(storage, file);
  }
}
