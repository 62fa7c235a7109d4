import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { ifPresent, namesIn } from './disk';
import type { Layout, UploadKey } from './layout';

/** An upload, named `{poolId}.{entryId}.{length}.part`, or the checked copy of one that a seal puts beside it. */
export interface UploadFile extends UploadKey {
  path: string;
  /** The length that the phone declared, or null for a checked copy. */
  lengthBytes: number | null;
}

export type Upload = UploadFile & { lengthBytes: number };

export interface Progress {
  receivedBytes: number;
  writtenAtMs: number;
}

export async function uploadFiles(paths: Layout, accountId: number): Promise<UploadFile[]> {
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

export async function uploadsWithProgress(
  paths: Layout,
  accountId: number,
): Promise<(UploadFile & Progress)[]> {
  const files = await Promise.all((await uploadFiles(paths, accountId)).map(withProgress));
  return files.filter((file) => file !== null);
}

export function isUploadOf({ poolId, entryId }: UploadKey): (file: UploadFile) => boolean {
  return (file) => file.poolId === poolId && file.entryId === entryId && file.lengthBytes !== null;
}

export async function findUpload(paths: Layout, key: UploadKey): Promise<Upload | undefined> {
  return (await uploadFiles(paths, key.accountId)).find(isUploadOf(key)) as Upload | undefined;
}
