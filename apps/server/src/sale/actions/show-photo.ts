import { Refusal, type PhotoSize } from '@crop-pool/core';
import type { PhotoKey } from '../../foundation/photos/layout';
import type { Services } from '../../foundation/services/services';
import { excuseGraders } from '../../subjects/grading/assignments';
import { checkOriginal } from '../photos/lost';
import { changePool } from '../stages/change-pools';

async function excuseGradersOf(services: Services, { poolId, entryId }: PhotoKey): Promise<void> {
  await changePool(services, poolId, async (pool) => {
    const entry = await pool.selectFrom('entries', { id: entryId }).select('seat').executeTakeFirst();
    if (entry) await excuseGraders(pool, entry.seat);
  });
}

/** A copy for someone who may see it. If the server has lost the photo, its graders are excused. */
export async function showPhoto(services: Services, key: PhotoKey, size: PhotoSize): Promise<Buffer> {
  try {
    return await services.photos.copy(key, size);
  } catch (error) {
    const state = await checkOriginal(services, key);
    if (state === 'whole') throw error;
    if (state === 'lost') await excuseGradersOf(services, key);
    throw new Refusal('not_found');
  }
}
