import { mkdir, open, stat, unlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS } from '@crop-pool/core';
import { sql } from 'kysely';
import { ifPresent, namesIn, writeAt } from './disk';
import type { Shelf, UploadKey } from './layout';
import { removeUnlessNeeded } from './originals';

/** What one farmer may have on its way at once. Past it, the uploads that have rested longest go. */
const HELD = { count: 16, bytes: 4 * LIMITS.photoBytes };

/** An upload's own file is `{poolId}.{entryId}.{length}.part`. A seal puts its checked bytes beside it. */
interface UploadFile extends UploadKey {
  path: string;
  /** The length that was announced, or null for checked bytes. */
  lengthBytes: number | null;
}

export type Upload = UploadFile & { lengthBytes: number };

export interface Progress {
  receivedBytes: number;
  writtenAtMs: number;
}

export async function uploadFiles({ paths }: Shelf, accountId: number): Promise<UploadFile[]> {
  const dir = paths.uploadsOf(accountId);
  return (await namesIn(dir)).flatMap((name) => {
    const [, poolId, entryId, length] = /^([\da-f-]{36})\.([\da-f-]{36})\.(?:(\d+)\.part$)?/.exec(name) ?? [];
    const lengthBytes = length ? Number(length) : null;
    return poolId && entryId ? [{ accountId, poolId, entryId, path: join(dir, name), lengthBytes }] : [];
  });
}

export async function withProgress<File extends UploadFile>(file: File): Promise<(File & Progress) | null> {
  const stats = await ifPresent(stat(file.path));
  return stats && { ...file, receivedBytes: stats.size, writtenAtMs: stats.mtimeMs };
}

export async function heldFiles(shelf: Shelf, accountId: number): Promise<(UploadFile & Progress)[]> {
  const files = await Promise.all((await uploadFiles(shelf, accountId)).map(withProgress));
  return files.filter((file) => file !== null);
}

function isUploadOf({ poolId, entryId }: UploadKey): (file: UploadFile) => boolean {
  return (file) => file.poolId === poolId && file.entryId === entryId && file.lengthBytes !== null;
}

export async function findUpload(shelf: Shelf, key: UploadKey): Promise<Upload | undefined> {
  return (await uploadFiles(shelf, key.accountId)).find(isUploadOf(key)) as Upload | undefined;
}

export async function discard(shelf: Shelf, file: UploadFile): Promise<void> {
  // Checked bytes are the only trace of an original whose seal did not commit.
  if (file.lengthBytes === null) await removeUnlessNeeded(shelf, file);
  await ifPresent(unlink(file.path));
}

/** Makes an empty upload. Returns null, and changes nothing, if bytes of it have already arrived. */
export async function createUpload(
  shelf: Shelf,
  key: UploadKey,
  lengthBytes: number,
): Promise<Upload | null> {
  const upload = { ...key, lengthBytes, path: shelf.paths.upload(key, `${lengthBytes}.part`) };
  const held = await heldFiles(shelf, key.accountId);
  const same = held.filter(isUploadOf(key));
  if (same.some((file) => file.receivedBytes > 0)) return null;
  if (same.some((file) => file.lengthBytes === lengthBytes)) return upload;

  let heldBytes = lengthBytes;
  for (const [at, file] of held.sort((a, b) => b.writtenAtMs - a.writtenAtMs).entries()) {
    heldBytes += file.lengthBytes ?? file.receivedBytes;
    if (same.includes(file) || at + 1 >= HELD.count || heldBytes > HELD.bytes) await discard(shelf, file);
  }
  await ifPresent(mkdir(shelf.paths.uploadsOf(key.accountId), { recursive: true }));
  // The clean-up may have removed the empty directory since. The phone then asks again.
  return ifPresent(writeFile(upload.path, '', { flag: 'a' }).then(() => upload));
}

/**
 * Adds a piece if the upload ends exactly where the piece starts, and says whether it did. The lock lasts for one
 * write to the disk, never for a wait on the phone, so a dead request stands in nobody's way.
 */
export function append({ db }: Shelf, upload: Upload, offset: number, piece: Buffer[]): Promise<boolean> {
  const lockName = `upload ${upload.accountId} ${upload.entryId}`;
  return db.transaction(async (tx) => {
    const owners = await tx.rows(sql`
      select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))
      from accounts where id = ${upload.accountId}`);
    const file = owners.length > 0 && (await ifPresent(open(upload.path, 'r+')));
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
