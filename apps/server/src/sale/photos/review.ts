import type { Row } from '../../foundation/db/tables';
import { enqueue } from '../../foundation/jobs/enqueue';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { findEntry } from '../../subjects/entries/entries';
import type { PhotoState } from '../../subjects/entries/tables';
import { excuseGraders } from '../../subjects/grading/assignments';
import { findMember } from '../../subjects/membership/members';
import { photoVerdict } from '../../subjects/safety/reports';

export async function removePhoto(pool: LockedPool, { seat, id }: Row<'entries'>): Promise<void> {
  await pool.update('entries', { seat }, { photo_state: 'removed' });
  await enqueue(pool.tx, 'remove_photo', { poolId: pool.id, entryId: id });
}

/**
 * Hides, shows or removes a photo after its reports change or its owner deletes their data. Returns its state, or
 * null if the member has no entry.
 */
export async function reviewPhoto(pool: LockedPool, seat: number): Promise<PhotoState | null> {
  const entry = await findEntry(pool, seat);
  if (!entry) return null;
  if (entry.photo_state === 'removed') return 'removed';
  const owner = await findMember(pool, { seat });
  const state = await photoVerdict(pool, seat, { ownerErased: !owner?.account_id });
  if (state === entry.photo_state) return state;

  if (state === 'removed') await removePhoto(pool, entry);
  else await pool.update('entries', { seat }, { photo_state: state });
  if (state === 'hidden' || state === 'removed') {
    // In any stage, since its graders' phones keep their copies until they hear of this.
    pool.announce();
    await excuseGraders(pool, seat);
  }
  return state;
}
