import { mkdir, open, writeFile } from 'node:fs/promises';
import { LIMITS } from '@crop-pool/core';
import { sql } from 'kysely';
import { ifPresent, writeAt } from '../../foundation/photos/disk';
import type { PhotoStorage, UploadKey } from '../../foundation/photos/layout';
import { isUploadOf, uploadsWithProgress, type Upload } from '../../foundation/photos/uploads';
import { discardUpload } from './clean-up';

/** The most unsealed uploads that one farmer may have. Past it, those written to least recently are deleted. */
const MAX_UNSEALED = { count: 16, bytes: 4 * LIMITS.photoBytes };

/** Makes an empty upload. Returns null, and changes nothing, if bytes of it have already arrived. */
export async function createUpload(
  storage: PhotoStorage,
  key: UploadKey,
  lengthBytes: number,
): Promise<Upload | null> {
  const { paths } = storage;
  const upload = { ...key, lengthBytes, path: paths.upload(key, `${lengthBytes}.part`) };
  const existing = await uploadsWithProgress(paths, key.accountId);
  const same = existing.filter(isUploadOf(key));
  if (same.some((file) => file.receivedBytes > 0)) return null;
  if (same.some((file) => file.lengthBytes === lengthBytes)) return upload;

  let totalBytes = lengthBytes;
  for (const [at, file] of existing.sort((a, b) => b.writtenAtMs - a.writtenAtMs).entries()) {
    totalBytes += file.lengthBytes ?? file.receivedBytes;
    const isOverLimit = at + 1 >= MAX_UNSEALED.count || totalBytes > MAX_UNSEALED.bytes;
    if (same.includes(file) || isOverLimit) await discardUpload(storage, file);
  }
  await ifPresent(mkdir(paths.uploadsOf(key.accountId), { recursive: true }));
  // Null if the clean-up has just removed the empty directory. The phone then asks again.
  return ifPresent(writeFile(upload.path, '', { flag: 'a' }).then(() => upload));
}

/**
 * Adds a piece if the upload ends exactly where the piece starts, and returns whether it did. The lock is held for
 * one write to the disk and never while waiting for the phone, so a stalled request blocks no other.
 */
export function appendToUpload(
  { db }: PhotoStorage,
  upload: Upload,
  offset: number,
  piece: Buffer[],
): Promise<boolean> {
  const lockName = `upload ${upload.accountId} ${upload.entryId}`;
  return db.sql.transaction().execute(async (tx) => {
    const account = await tx
      .selectFrom('accounts')
      .select(sql`pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.as('lock'))
      .where('id', '=', upload.accountId)
      .executeTakeFirst();
    const file = account && (await ifPresent(open(upload.path, 'r+')));
    if (!file) return false;
    try {
      if ((await file.stat()).size !== offset) return false;
      await writeAt(file, offset, piece);
      return true;
    } finally {
      await file.close();
    }
  });
}
