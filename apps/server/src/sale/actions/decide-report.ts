import type { Services } from '../../foundation/services/services';
import type { PhotoState } from '../../subjects/entries/tables';
import type { QueueItem } from '../../subjects/safety/queue';
import { closeReport } from '../../subjects/safety/reports';
import { deletePhotoFiles } from '../photos/clean-up';
import { reviewPhoto } from '../photos/review';
import { changePool } from '../stages/change-pools';

/** Closes a report and returns what became of its photo, or null if someone else has closed it already. */
export async function decideReport(
  services: Services,
  { id, poolId, entryId }: QueueItem,
  status: 'upheld' | 'cleared',
): Promise<PhotoState | null> {
  const state = await changePool(services, poolId, async (pool) => {
    const sackSeat = await closeReport(pool, id, status);
    if (sackSeat === undefined) return null;
    pool.announce();
    return reviewPhoto(pool, sackSeat);
  });
  // A job is queued for this too, but no server may be running to do it.
  if (state === 'removed') await deletePhotoFiles(services.photos, { poolId, entryId });
  return state;
}
