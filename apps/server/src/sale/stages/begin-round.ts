import { deadlinesOfNewRound } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { deadlineColumns, deadlinesOf } from '../../foundation/pool/terms';
import { forgetDeletedFarmers } from '../../subjects/membership/members';
import { beginStage } from './begin-stage';
import { takeOutEntry } from './take-out-entry';

/** Opens bidding again, with the same entries and grades and with no bids, votes, weights or payout. */
export async function beginRound(pool: LockedPool): Promise<void> {
  pool.set({
    ...deadlineColumns(deadlinesOfNewRound(deadlinesOf(pool.row), pool.nowMs)),
    round: pool.row.round + 1,
    added_days: 0,
  });
  await beginStage(pool, { to: 'bidding' });
  for (const seat of await forgetDeletedFarmers(pool)) await takeOutEntry(pool, seat, 'deleted');
}
