/**
 * A restore must not bring back a farmer who deleted their data after the backup, and the restored database cannot
 * know of that. So each deletion also leaves a file beside the photos. Its name is a hash of the farmerId, and it
 * holds the time.
 */
import { hash } from 'node:crypto';
import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ifPresent, syncDir, writeWhole } from './disk';
import type { Layout } from './layout';

export interface DeletionMark {
  name: string;
  deletedAtMs: number;
}

export function deletionMarkName(farmerId: string): string {
  return hash('sha256', farmerId);
}

export async function writeDeletionMark(paths: Layout, { name, deletedAtMs }: DeletionMark): Promise<void> {
  await mkdir(paths.deletions, { recursive: true });
  await writeWhole(join(paths.deletions, name), Buffer.from(String(deletedAtMs)));
  await syncDir(paths.deletions);
}

/** An earlier deletion does not count, since the same phrase can register anew. */
export async function wasDeletedSince(paths: Layout, farmerId: string, sinceMs: number): Promise<boolean> {
  const deletedAtMs = await ifPresent(readFile(join(paths.deletions, deletionMarkName(farmerId)), 'utf8'));
  return deletedAtMs !== null && Number(deletedAtMs) >= sinceMs;
}
