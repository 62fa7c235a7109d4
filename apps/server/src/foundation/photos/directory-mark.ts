/**
 * A photo directory says which database it belongs to by an empty file, its mark. Without that check a server whose
 * volume is not mounted would store photos in the wrong place, and take the earlier ones for lost. The mark is inside
 * `pools/`, so that a backup of the originals carries it.
 */
import { mkdir, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import type { Row, Sql } from '../db/tables';
import { ifPresent, namesIn, syncDir } from './disk';
import type { Layout } from './layout';

const MARK_PREFIX = 'database-';
const PHOTOS_TO_TRY = 20;

function loadInstallation(db: Sql): Promise<Row<'installation'>> {
  return db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
}

async function markPath({ pools }: Layout, db: Sql): Promise<string> {
  return join(pools, MARK_PREFIX + (await loadInstallation(db)).id);
}

/** Throws unless the directory has this database's mark. */
export async function checkMark(paths: Layout, db: Sql): Promise<void> {
  const mark = await markPath(paths, db);
  if (await ifPresent(stat(mark))) return;
  const message =
    "it is not this database's photo directory. Mount its volume, or restore it from a backup. " +
    `If the photos are lost for good, go on without them by creating the empty file "${mark}"`;
  throw Object.assign(new Error(message), { code: 'ENODEV' });
}

/** Makes the directory this database's, whatever it holds. */
export async function writeMark(paths: Layout, db: Sql): Promise<void> {
  const { pools } = paths;
  await mkdir(dirname(pools), { recursive: true, mode: 0o700 });
  await mkdir(pools, { recursive: true });
  await writeFile(await markPath(paths, db), '');
  await syncDir(pools);
  await syncDir(dirname(pools));
}

/** Whether the directory holds most of a sample of the database's photos. Null if the database has none. */
async function holdsThePhotos(paths: Layout, db: Sql): Promise<boolean | null> {
  // Entry ids are random, so the first few are a fair sample.
  const { rows } = await sql<{ poolId: string; entryId: string }>`
    select pool_id as "poolId", id as "entryId" from entries
    where photo_stored and photo_state <> 'removed' order by id limit ${PHOTOS_TO_TRY}`.execute(db);
  const files = await Promise.all(rows.map((key) => ifPresent(stat(paths.original(key)))));
  return rows.length === 0 ? null : 2 * files.filter(Boolean).length >= rows.length;
}

/** Whether the database has never served, and the directory is not another's. */
async function areBothNew(paths: Layout, db: Sql): Promise<boolean> {
  const isMarked = (await namesIn(paths.pools)).some((name) => name.startsWith(MARK_PREFIX));
  return !isMarked && (await loadInstallation(db)).served_at_ms === null;
}

/** Marks a new directory, or one that holds the photos and has no mark, as 0.1.0 left it. Any other needs its mark. */
export async function claimDirectory(paths: Layout, db: Sql): Promise<void> {
  if ((await holdsThePhotos(paths, db)) ?? (await areBothNew(paths, db))) await writeMark(paths, db);
  else await checkMark(paths, db);
}
