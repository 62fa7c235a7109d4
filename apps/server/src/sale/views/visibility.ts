import { isBefore, isTakingPart, type EntryStatus } from '@crop-pool/core';
import type { Row } from '../../foundation/db/tables';

/** What one member may see of a pool. A seller has a revealed entry, and any other member is a watcher. */
export interface Visibility {
  /** Quantities, sacks to grade, bids, votes, weights and shares. Only sellers see these. */
  figures: boolean;
  /** Members' commitments, which phones keep as evidence. They are sent until reveal ends. */
  commitments: boolean;
  buyerLink: boolean;
  proposals: boolean;
  /** A removed member sees only their own row. */
  otherMembers: boolean;
  /** Whether the member hears of each change within a stage. After reveal those are all about the figures. */
  followsChanges: boolean;
  /** The version to show. It stands still for one who does not follow changes, or they could count the bids by it. */
  version: number;
}

/** The one place that decides what a member sees. The pool view, the list of pools and the socket all ask it. */
export function visibilityOf(
  pool: Pick<Row<'pools'>, 'stage' | 'version' | 'base_version'>,
  { entryStatus, removed }: { entryStatus: EntryStatus | null; removed: boolean },
): Visibility {
  const isSeller = entryStatus === 'revealed';
  const isBeforeGrading = isBefore(pool.stage, 'grading');
  const followsChanges = !removed && (isSeller || isBeforeGrading);
  const isHead = !removed && isTakingPart(pool.stage, entryStatus);
  return {
    figures: isSeller,
    commitments: isBeforeGrading,
    buyerLink: isHead,
    proposals: isHead,
    otherMembers: !removed,
    followsChanges,
    version: followsChanges ? pool.version : pool.base_version,
  };
}
