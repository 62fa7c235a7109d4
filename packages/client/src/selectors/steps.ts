import { awaitsConfirmation, isTakingPart, UNKNOWN, type OpenStage } from '@crop-pool/core';
import type { PoolState } from '../api/state';
import { isEntering, pendingActions, refusedActions, type Outbox } from './actions';
import { myVote, votableBids } from './bids';
import { mayBeInDelivery, myWeight, weightDuties } from './delivery';
import { ownEntry } from './entries';
import { sacksToGrade } from './grading';
import { myMember, stageOf } from './pool';

/** The steps that wait for the farmer. */
export const OWED_STEPS = [
  'seal',
  'reveal',
  'grade',
  'vote',
  'record',
  'weights_differ',
  'confirm',
  'decide',
] as const;
export type OwedStep = (typeof OWED_STEPS)[number];

export const STEPS = [
  ...OWED_STEPS,
  /** `not_`: the create or join was refused. */
  'not_created',
  'not_joined',
  'leaving',
  'withdrawing',
  /** `_saved`: on this phone, and not yet received by the pool. */
  'seal_saved',
  /** The pool has the seal, and not yet the photo. */
  'photo_awaited',
  'sealed',
  'restoring',
  'opening_not_found',
  'reveal_saved',
  'revealed',
  'graded',
  'await_bids',
  'voted',
  'await_confirmation',
  'delivered',
  /** The deadline has passed, and the phone has not heard what followed. */
  'closing',
  /** The phone has had no news for so long that the buyer may have come. */
  'unheard',
  /** A member whose entry is not in the sale. */
  'watching',
  'removed',
  /** The step depends on a stage, or on the status of an entry or a bid, that this app does not know. */
  'update_app',
  'settled',
  'cancelled',
] as const;
export type Step = (typeof STEPS)[number];
export type SaleStep = Exclude<Step, 'decide'>;

export function isOwed(step: Step): step is OwedStep {
  return OWED_STEPS.includes(step as OwedStep);
}

function sealStep(pool: PoolState, outbox: Outbox): SaleStep {
  const entry = ownEntry(pool, outbox);
  if (!entry) return 'seal';
  if (entry.waiting) return 'seal_saved';
  return entry.photoStored ? 'sealed' : 'photo_awaited';
}

function revealStep({ id, view, opening }: PoolState, outbox: Outbox): SaleStep {
  if (view?.myEntry?.status === 'revealed') return 'revealed';
  if (!view?.myEntry?.photoStored) return 'photo_awaited';
  // A received reveal may have been rejected, so only the view can say "revealed".
  if (pendingActions(outbox, id, 'reveal').length) return 'reveal_saved';
  if (opening?.status === 'stored') return 'reveal';
  return opening?.status === 'not_found' ? 'opening_not_found' : 'restoring';
}

function biddingStep(pool: PoolState, outbox: Outbox, nowMs: number): SaleStep {
  const bids = votableBids(pool, nowMs);
  const { bidId } = myVote(pool, outbox);
  if (bids.some(({ id }) => id === bidId)) return 'voted';
  const unknown = pool.view?.bids.filter(({ status }) => status === UNKNOWN) ?? [];
  if (unknown.some(({ id }) => id === bidId || !bids.length)) return 'update_app';
  return bids.length ? 'vote' : 'await_bids';
}

function deliveryStep(pool: PoolState, outbox: Outbox): SaleStep {
  const [duty] = weightDuties(pool, outbox);
  return duty ?? (awaitsConfirmation(myWeight(pool, outbox)) ? 'await_confirmation' : 'delivered');
}

const STEP_IN_STAGE: Record<OpenStage, (pool: PoolState, outbox: Outbox, nowMs: number) => SaleStep> = {
  seal: sealStep,
  reveal: revealStep,
  grading: (pool, outbox) => (sacksToGrade(pool, outbox).length ? 'grade' : 'graded'),
  bidding: biddingStep,
  delivery: deliveryStep,
};

/** An owed step never gives way to `closing`: the phone's estimate may be wrong, or the deadline moved. */
const IDLE_STEPS: readonly Step[] = ['sealed', 'revealed', 'graded', 'await_bids', 'voted'];

/** Goes by the server's last view plus the pending actions. Callers read it from `standingOf`. */
export function saleStep(pool: PoolState, outbox: Outbox, nowMs: number): SaleStep {
  const stage = stageOf(pool);
  const lastMove = pendingActions(outbox, pool.id, 'create', 'join', 'leave').at(-1);
  if (lastMove?.kind === 'leave') return 'leaving';
  const refusal = !pool.view && !lastMove && refusedActions(outbox, pool.id).find(isEntering);
  if (refusal) return refusal.kind === 'create' ? 'not_created' : 'not_joined';
  if (myMember(pool)?.removed) return 'removed';
  if (stage === 'cancelled') return stage;
  if (stage === UNKNOWN || pool.view?.myEntry?.status === UNKNOWN) return 'update_app';
  if (!isTakingPart(stage, pool.view?.myEntry?.status ?? null)) return 'watching';
  if (stage === 'settled') return stage;
  // Once a bid is accepted a withdrawal can only be refused, and the crop is still wanted at the scale.
  if (stage !== 'seal' && stage !== 'delivery' && !ownEntry(pool, outbox)) return 'withdrawing';
  const step = STEP_IN_STAGE[stage](pool, outbox, nowMs);
  const { deadlinesMs } = pool.terms;
  if (nowMs < deadlinesMs[stage]) return step;
  if (nowMs >= deadlinesMs.grading && mayBeInDelivery(pool, nowMs)) return 'unheard';
  return IDLE_STEPS.includes(step) ? 'closing' : step;
}
