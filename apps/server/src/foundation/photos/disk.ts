import { open, readdir, rename, rm, type FileHandle } from 'node:fs/promises';
import { randomHex } from '../random';

/** Another process may remove any file at any moment, so a missing one is an answer and not a fault. */
export async function ifPresent<Result>(work: Promise<Result>): Promise<Result | null> {
  try {
    return await work;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

export async function namesIn(dir: string): Promise<string[]> {
  return (await ifPresent(readdir(dir))) ?? [];
}

/** One call to the disk as a rule, where `writeFile` makes one for every 512 KB. */
export async function writeAt(file: FileHandle, offset: number, chunks: Buffer[]): Promise<void> {
  const { bytesWritten } = await file.writev(chunks, offset);
  if (bytesWritten === byteCount(chunks)) return;
  // A disk that fills up takes what fits, and gives the reason at the next write.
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
