import { deadlinesOfNewRound } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { deadlineColumns, deadlinesOf } from '../../foundation/pool/terms';
import { endRoundOfBids } from '../../subjects/bids/close-bids';
import { archiveWeights } from '../../subjects/delivery/settle-weights';
import { forgetDeletedFarmers } from '../../subjects/membership/members';
import { archiveShares } from '../../subjects/payout/archive-shares';
import { beginStage } from './begin-stage';
import { takeOutEntry } from './take-out-entry';

/** Opens bidding again, with the same entries and grades and with no bids, votes, weights or payout. */
export async function beginRound(pool: LockedPool, round = pool.row.round + 1): Promise<void> {
  await archiveShares(pool);
  await archiveWeights(pool);
  await endRoundOfBids(pool);
  pool.set({
    ...deadlineColumns(deadlinesOfNewRound(deadlinesOf(pool.row), pool.nowMs)),
    round,
    added_days: 0,
  });
  await beginStage(pool, { to: 'bidding' });
  for (const seat of await forgetDeletedFarmers(pool)) await takeOutEntry(pool, seat, 'deleted');
}
