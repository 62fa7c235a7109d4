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
export interface UploadFile extends UploadKey {
  path: string;
  /** The length that was announced, or null for checked bytes. */
  lengthBytes: number | null;
  receivedBytes: number;
  writtenAtMs: number;
}

export async function uploadFiles({ paths }: Shelf, accountId: number, prefix = ''): Promise<UploadFile[]> {
  const dir = paths.uploadsOf(accountId);
  const files: UploadFile[] = [];
  for (const name of (await namesIn(dir)).filter((each) => each.startsWith(prefix))) {
    const [, poolId, entryId, length] = /^([\da-f-]{36})\.([\da-f-]{36})\.(?:(\d+)\.part$)?/.exec(name) ?? [];
    const path = join(dir, name);
    const stats = await ifPresent(stat(path));
    if (!stats || !poolId || !entryId) continue;
    const sizes = { lengthBytes: length ? Number(length) : null, receivedBytes: stats.size };
    files.push({ accountId, poolId, entryId, path, ...sizes, writtenAtMs: stats.mtimeMs });
  }
  return files;
}

export async function findUpload(shelf: Shelf, key: UploadKey): Promise<UploadFile | undefined> {
  const files = await uploadFiles(shelf, key.accountId, `${key.poolId}.${key.entryId}.`);
  return files.find((file) => file.lengthBytes !== null);
}

export async function discard(shelf: Shelf, file: UploadFile): Promise<void> {
  // Checked bytes are the only trace of an original whose seal did not commit.
  if (file.lengthBytes === null) await removeUnlessNeeded(shelf, file);
  await ifPresent(unlink(file.path));
}

/** Makes an empty upload. Returns false, and changes nothing, if bytes of it have already arrived. */
export async function createUpload(shelf: Shelf, key: UploadKey, lengthBytes: number): Promise<boolean> {
  const held = await uploadFiles(shelf, key.accountId);
  const same = held.filter(
    (file) => file.poolId === key.poolId && file.entryId === key.entryId && file.lengthBytes !== null,
  );
  if (same.some((file) => file.receivedBytes > 0)) return false;
  if (same.some((file) => file.lengthBytes === lengthBytes)) return true;

  let heldBytes = lengthBytes;
  for (const [at, file] of held.sort((a, b) => b.writtenAtMs - a.writtenAtMs).entries()) {
    heldBytes += file.lengthBytes ?? file.receivedBytes;
    if (same.includes(file) || at + 1 >= HELD.count || heldBytes > HELD.bytes) await discard(shelf, file);
  }
  await mkdir(shelf.paths.uploadsOf(key.accountId), { recursive: true });
  // The clean-up may have removed the empty directory since. The phone then asks again.
  return (
    (await ifPresent(writeFile(shelf.paths.upload(key, `${lengthBytes}.part`), '', { flag: 'a' }))) !== null
  );
}

/**
 * Adds a piece if the upload ends exactly where the piece starts, and says whether it did. The lock lasts for one
 * write to the disk, never for a wait on the phone, so a dead request stands in nobody's way.
 */
export function append({ db }: Shelf, upload: UploadFile, offset: number, piece: Buffer[]): Promise<boolean> {
  const lockName = `upload ${upload.accountId} ${upload.entryId}`;
  return db.transaction().execute(async (tx) => {
    const owner = await sql`
      select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))
      from accounts where id = ${upload.accountId}`.execute(tx);
    const file = owner.rows.length > 0 && (await ifPresent(open(upload.path, 'r+')));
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
