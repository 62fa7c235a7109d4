import { hash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { isAmong } from '../../foundation/db/joins';
import { checkMark } from '../../foundation/photos/directory-mark';
import { ifPresent } from '../../foundation/photos/disk';
import type { PhotoKey } from '../../foundation/photos/layout';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import type { Services } from '../../foundation/services/services';
import { excuse } from '../../subjects/grading/assignments';

function raiseAlarm({ log, metrics }: Services, key: PhotoKey): void {
  metrics.lostPhotos.inc();
  log.error({ event: 'photo_lost', ...key }, 'an original is missing or damaged: restore it from a backup');
}

/** Says what became of a photo that could not be copied, and raises the alarm if it is lost. */
export async function checkOriginal(
  services: Services,
  key: PhotoKey,
): Promise<'whole' | 'removed' | 'lost'> {
  const { db, photos } = services;
  const original = await ifPresent(readFile(photos.paths.original(key)));
  const entry = await db.sql
    .selectFrom('entries')
    .select('photo_hash')
    .where('id', '=', key.entryId)
    .where('photo_stored', '=', true)
    .where('photo_state', '<>', 'removed')
    .executeTakeFirst();
  if (!entry) return 'removed';
  if (original && hash('sha256', original) === entry.photo_hash) return 'whole';
  // With the whole volume gone, no photo is lost yet.
  await checkMark(photos.paths, db.sql);
  raiseAlarm(services, key);
  return 'lost';
}

/** Call as grading ends. A photo may be lost although no grader has asked for it since. */
export async function excuseGradersOfMissingPhotos(pool: LockedPool): Promise<void> {
  const { id: poolId, tx, services } = pool;
  const { paths } = services.photos;
  const ungradedSeats = pool.selectFrom('assignments', { status: 'open' }).select('sack_seat');
  const ungraded = await pool
    .selectFrom('entries')
    .select(['seat', 'id as entryId'])
    .where(isAmong('seat', ungradedSeats))
    .execute();
  for (const { seat, entryId } of ungraded) {
    if (await ifPresent(stat(paths.original({ poolId, entryId })))) continue;
    await checkMark(paths, tx);
    raiseAlarm(services, { poolId, entryId });
    await excuse(pool, { sack_seat: seat, status: 'open' });
  }
}
