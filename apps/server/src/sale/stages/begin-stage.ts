import { CONFIRMATION_GRACE_MS, type Transition } from '@crop-pool/core';
import { closeBids } from '../../subjects/bids/close-bids';
import { storeAllocation } from '../../subjects/delivery/allocation';
import { assignGraders } from '../../subjects/grading/assignments';
import { markLot } from '../../subjects/grading/marks';
import { queueCopies } from '../../subjects/entries/photo-copies';
import { queueStagePush } from '../push/stage-push';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { clearAsks } from '../../subjects/decisions/more-time';

async function leaveStage(pool: LockedPool): Promise<void> {
  await clearAsks(pool);
  if (pool.row.stage === 'reveal') {
    const stillSealed = pool.tx
      .updateTable('entries')
      .where('pool_id', '=', pool.id)
      .where('status', '=', 'sealed');
    await stillSealed.set({ status: 'unrevealed' }).execute();
  } else if (pool.row.stage === 'bidding') {
    await closeBids(pool, 'passed_over');
    pool.set({ next_expiry_ms: null });
  }
}

const ON_ENTRY: Partial<Record<Transition['to'], (pool: LockedPool) => Promise<unknown>>> = {
  reveal: (pool) => queueCopies(pool.tx, pool.id),
  grading: assignGraders,
  bidding: markLot,
  delivery: storeAllocation,
  settled: storeAllocation,
  cancelled: (pool) => pool.tx.deleteFrom('allocations').where('pool_id', '=', pool.id).execute(),
};

export async function enterStage(pool: LockedPool, transition: Transition): Promise<void> {
  await leaveStage(pool);
  const cancel_reason = transition.to === 'cancelled' ? transition.reason : null;
  pool.set({ stage: transition.to, cancel_reason, grace_ends_at_ms: null });
  await ON_ENTRY[transition.to]?.(pool);
  pool.rebase('stage-changed');
  await queueStagePush(pool);
}

/** Closes records, and asks everyone for the confirmations that are still missing. */
export async function enterGrace(pool: LockedPool): Promise<void> {
  await clearAsks(pool);
  pool.set({ grace_ends_at_ms: pool.row.delivery_deadline_ms + CONFIRMATION_GRACE_MS });
  pool.rebase('stage-changed');
  await queueStagePush(pool);
}
