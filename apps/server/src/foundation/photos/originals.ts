import { link, mkdir, unlink } from 'node:fs/promises';
import { dirname } from 'node:path';
import { ifPresent, removeTree, syncDir } from './disk';
import type { PhotoKey, Shelf } from './layout';

/** Call with the pool locked and the entry inserted. The source stays, so a seal that rolls back can be sent again. */
export async function placeOriginal({ paths }: Shelf, key: PhotoKey, source: string): Promise<void> {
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

/** Removes the copies, and the original unless an entry needs it. The pool's lock keeps out a seal in progress. */
export async function removeUnlessNeeded({ db, paths }: Shelf, key: PhotoKey): Promise<void> {
  await db.transaction(async ({ sql: tx }) => {
    await tx.selectFrom('pools').select('id').where('id', '=', key.poolId).forShare().execute();
    const needed = await tx
      .selectFrom('entries')
      .select('id')
      .where('pool_id', '=', key.poolId)
      .where('id', '=', key.entryId)
      .where('photo_state', '<>', 'removed')
      .executeTakeFirst();
    if (needed) return;
    await ifPresent(unlink(paths.original(key)));
    await ifPresent(syncDir(dirname(paths.original(key))));
  });
  // In this order: whoever finishes a copy after this sees that the original is gone, and removes the copy.
  await removeTree(paths.copies(key));
}
