import { enqueue } from '../jobs/enqueue';
import type { Work } from '../../sale/stages/change-pools';
import type { PhotoKey } from './layout';

// Files go by job: never if the transaction rolls back, and in spite of a crash if it commits.
const AFTER_DEADLINES = { priority: 1 };

export function removePhoto({ tx }: Work, { poolId, entryId }: PhotoKey): Promise<void> {
  return enqueue(tx, 'remove_photo', { poolId, entryId }, AFTER_DEADLINES);
}

/** For an account that this transaction deletes. */
export function dropUploads({ tx }: Work, accountId: number): Promise<void> {
  return enqueue(tx, 'drop_uploads', { accountId }, AFTER_DEADLINES);
}
