import { open, readdir, rename, rm, type FileHandle } from 'node:fs/promises';
import { randomHex } from '../random';

/** Gives null if the file is missing, which is normal: another process may delete any file at any moment. */
export async function ifPresent<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

export async function namesIn(dir: string): Promise<string[]> {
  return (await ifPresent(readdir(dir))) ?? [];
}

/** Writes all of the chunks, usually in one system call. `writeFile` makes one for every 512 KB. */
export async function writeAt(file: FileHandle, offset: number, chunks: Buffer[]): Promise<void> {
  const { bytesWritten } = await file.writev(chunks, offset);
  if (bytesWritten === byteCount(chunks)) return;
  // On a full disk a write is cut short without an error. Writing the rest raises it.
  await writeAt(file, offset + bytesWritten, [Buffer.concat(chunks).subarray(bytesWritten)]);
}

export function byteCount(chunks: Buffer[]): number {
  return chunks.reduce((total, chunk) => total + chunk.length, 0);
}

/** Afterwards the path holds all of the bytes or none of them, even after a power cut. */
export async function writeWhole(path: string, bytes: Buffer): Promise<void> {
  const draft = `${path}.${randomHex(8)}.draft`;
  try {
    const file = await open(draft, 'wx');
    await writeAt(file, 0, [bytes])
      .then(() => file.sync())
      .finally(() => file.close());
    await rename(draft, path);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
}

/** Makes the names in a directory outlast a power cut. */
export async function syncDir(dir: string): Promise<void> {
  const handle = await open(dir);
  await handle.sync().finally(() => handle.close());
}

/** Retries, since a writer may add a file between the listing and the removal. */
export function removeTree(path: string): Promise<void> {
  return rm(path, { recursive: true, force: true, maxRetries: 5 });
}
