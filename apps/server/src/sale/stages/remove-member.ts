import { LIMITS } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { hasEnoughVotes } from '../../subjects/bids/totals';
import { storeAllocation } from '../../subjects/delivery/allocation';
import { changeCode } from '../../subjects/membership/code';
import { markRemoved } from '../../subjects/membership/members';
import { setAwaitedStage } from '../../subjects/resending/wait';
import { beginRound } from './begin-round';
import { beginStage } from './begin-stage';
import { takeOutEntry } from './take-out-entry';

/** Puts a member out, as the others have agreed. An accepted bid stands only if those who remain chose it. */
export async function removeMember(pool: LockedPool, seat: number): Promise<void> {
  await markRemoved(pool, seat);
  await setAwaitedStage(pool, seat, null);
  if (pool.row.stage === 'seal') await changeCode(pool);
  await takeOutEntry(pool, seat, 'removed');
  if (pool.row.stage !== 'delivery') return;

  if (await hasEnoughVotes(pool, pool.row.accepted_bid_id)) await storeAllocation(pool);
  else if (pool.row.round < LIMITS.rounds) await beginRound(pool);
  else await beginStage(pool, { to: 'cancelled', reason: 'no_bid_accepted' });
}
