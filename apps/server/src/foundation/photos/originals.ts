import { link, mkdir, unlink } from 'node:fs/promises';
import { dirname } from 'node:path';
import { ifPresent, syncDir } from './disk';
import type { Layout, PhotoKey } from './layout';

/** Call with the pool locked and the entry inserted. The source stays, so a seal that rolls back can be sent again. */
export async function placeOriginal(paths: Layout, key: PhotoKey, source: string): Promise<void> {
  const original = paths.original(key);
  await link(source, original).catch(async () => {
    // Either this is the pool's first photo, or a seal that never committed has left one here.
    await mkdir(dirname(original), { recursive: true });
    await syncDir(paths.pools);
    await ifPresent(unlink(original));
    await link(source, original);
  });
  await syncDir(dirname(original));
}

/** As `placeOriginal`, from another entry's original. False if that file is missing. */
export async function shareOriginal(paths: Layout, from: PhotoKey, to: PhotoKey): Promise<boolean> {
  return (await ifPresent(placeOriginal(paths, to, paths.original(from)))) !== null;
}

export async function deleteOriginal(paths: Layout, key: PhotoKey): Promise<void> {
  await ifPresent(unlink(paths.original(key)));
  await ifPresent(syncDir(dirname(paths.original(key))));
}
