import { isOpenStage, nextStage } from '@crop-pool/core';
import type { OpenStage, StageFacts, Transition } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { deadlinesOf } from '../../foundation/pool/terms';
import { expireBids } from '../../subjects/bids/close-bids';
import { biddingFacts } from '../../subjects/bids/facts';
import { deliveryFacts } from '../../subjects/delivery/facts';
import { revealFacts, sealFacts } from '../../subjects/entries/facts';
import { gradingFacts } from '../../subjects/grading/facts';
import { makeUpResendWait, updateResendWait } from '../../subjects/resending/wait';
import { beginConfirmationWait, beginStage } from './begin-stage';
import { carryOutDecisions } from './carry-out-decisions';
import { makeUpDowntime } from './downtime';
import { isDue, updateDueTime } from './due-time';

/** How to count what decides whether each stage is complete. */
const FACTS: { [S in OpenStage]: (pool: LockedPool) => Promise<StageFacts[S]> } = {
  seal: sealFacts,
  reveal: revealFacts,
  grading: gradingFacts,
  bidding: biddingFacts,
  delivery: async (pool) => ({ ...(await deliveryFacts(pool)), graceEndsAtMs: pool.row.grace_ends_at_ms }),
};

async function transitionFrom<S extends OpenStage>(stage: S, pool: LockedPool): Promise<Transition | null> {
  return nextStage<S>(stage, await FACTS[stage](pool), deadlinesOf(pool.row), pool.nowMs);
}

/** Moves the pool on for as long as its stage is complete or overdue, and sets the timer for its next deadline. */
export async function advance(pool: LockedPool): Promise<void> {
  const { row, nowMs } = pool;
  // No deadline passes while the pool waits for phones after a restore.
  if (row.resend_until_ms !== null) makeUpDowntime(pool);
  await updateResendWait(pool);
  // When members drop out, which changes the whole view, the backing that a proposal has may now be enough.
  if (pool.resendsWholeView) await carryOutDecisions(pool);
  while (isOpenStage(row.stage)) {
    const transition = await transitionFrom(row.stage, pool);
    // An accepted bid needs no wait, since the votes that count were all sent after the restore.
    if (!transition || (row.resend_until_ms !== null && transition.to !== 'delivery')) break;
    await beginStage(pool, transition);
    await carryOutDecisions(pool);
  }
  const isPastDelivery = row.stage === 'delivery' && row.delivery_deadline_ms <= nowMs;
  if (isPastDelivery && row.grace_ends_at_ms === null) await beginConfirmationWait(pool);
  await updateDueTime(pool);
}

/** Applies every deadline and bid expiry that has passed, after adding any time that downtime took. */
export async function applyOverdue(pool: LockedPool): Promise<void> {
  if (pool.row.downtime_pending) {
    makeUpDowntime(pool);
    makeUpResendWait(pool);
  }
  if (!isDue(pool.row, pool.nowMs)) return;
  if (pool.row.stage === 'bidding') await expireBids(pool);
  await advance(pool);
}
