import { CONFIRMATION_GRACE_MS, isOpenStage, type Stage, type Transition } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { closeBids } from '../../subjects/bids/close-bids';
import { deleteAllocation, storeAllocation } from '../../subjects/delivery/allocation';
import { settleWeights } from '../../subjects/delivery/settle-weights';
import { closeUnrevealed, storeMarks } from '../../subjects/entries/entries';
import { loadLot } from '../../subjects/entries/lot';
import { assignGraders } from '../../subjects/grading/assign';
import { computeMarks } from '../../subjects/grading/marks';
import { deleteOpeningKeys } from '../../subjects/membership/opening-key';
import { beginResendWait, updateResendWait } from '../../subjects/resending/wait';
import { loadBlocksInPool } from '../../subjects/safety/blocks';
import { queueCopies } from '../photos/copies';
import { excuseGradersOfMissingPhotos } from '../photos/lost';
import { queueNews } from '../push/send';

type Step = (pool: LockedPool) => Promise<void>;

const ON_END: Partial<Record<Stage, Step>> = {
  seal: deleteOpeningKeys,
  reveal: closeUnrevealed,
  grading: excuseGradersOfMissingPhotos,
  bidding: (pool) => closeBids(pool, 'passed_over'),
};

const ON_BEGIN: Record<Transition['to'], Step> = {
  async reveal(pool) {
    pool.set({ reveal_began_at_ms: pool.nowMs });
    // Nobody sees another's photo before grading, so the copies can be made during reveal.
    await queueCopies(pool.tx, pool.id);
  },
  async grading(pool) {
    const lot = await loadLot(pool);
    await assignGraders(pool, lot, await loadBlocksInPool(pool));
  },
  async bidding(pool) {
    const seats = (await loadLot(pool)).map(({ seat }) => seat);
    await storeMarks(pool, await computeMarks(pool, seats));
  },
  delivery: storeAllocation,
  async settled(pool) {
    await settleWeights(pool);
    await storeAllocation(pool);
  },
  cancelled: deleteAllocation,
};

async function announceStage(pool: LockedPool): Promise<void> {
  pool.resendWholeView('stage-changed');
  await queueNews(pool);
}

export async function beginStage(pool: LockedPool, transition: Transition): Promise<void> {
  await ON_END[pool.row.stage]?.(pool);
  const cancel_reason = transition.to === 'cancelled' ? transition.reason : null;
  const ended_at_ms = isOpenStage(transition.to) ? null : pool.nowMs;
  pool.set({ stage: transition.to, cancel_reason, ended_at_ms, grace_ends_at_ms: null });
  await ON_BEGIN[transition.to](pool);
  beginResendWait(pool);
  await updateResendWait(pool);
  await announceStage(pool);
}

/** After the delivery deadline: asks everyone for the weights and confirmations that are still missing. */
export async function beginConfirmationWait(pool: LockedPool): Promise<void> {
  pool.set({ grace_ends_at_ms: pool.row.delivery_deadline_ms + CONFIRMATION_GRACE_MS });
  await announceStage(pool);
}
