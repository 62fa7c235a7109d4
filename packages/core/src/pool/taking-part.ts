import type { Unknown } from '../constants/unknown';
import type { EntryStatus, Stage } from './stages';

/** Whether a member is still in the sale. `entryStatus` is null for one who has not sealed. */
export function isTakingPart(stage: Stage | Unknown, entryStatus: EntryStatus | Unknown | null): boolean {
  return stage === 'seal' || entryStatus === 'sealed' || entryStatus === 'revealed';
}
