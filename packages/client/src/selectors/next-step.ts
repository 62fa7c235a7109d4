import { awaitsConfirmation, isOpenStage, isTakingPart, UNKNOWN, type OpenStage } from '@crop-pool/core';
import type { PoolState } from '../api/state';
import { pendingActions, refusedActions, type Outbox } from './actions';
import { myVote, votableBids } from './bids';
import { myWeight, weightDuties } from './delivery';
import { ownEntry } from './entries';
import { sacksToGrade } from './grading';
import { myMember, stageOf } from './pool';
import { unansweredProposals } from './proposals';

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
  /** The create or join was refused. */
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
  /** A member whose entry is not in the sale. `view.myEntry` says why. */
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

const ENTRY_AT_RISK: readonly Step[] = ['seal_saved', 'restoring', 'opening_not_found', 'reveal_saved'];

/** Where this farmer stands in the sale, going by the server's last view plus the pending actions. */
export function saleStep(pool: PoolState, outbox: Outbox, nowMs: number): SaleStep {
  const stage = stageOf(pool);
  const lastMove = pendingActions(outbox, pool.id, 'create', 'join', 'leave').at(-1);
  if (lastMove?.kind === 'leave') return 'leaving';
  if (stage === UNKNOWN || pool.view?.myEntry?.status === UNKNOWN) return 'update_app';
  if (myMember(pool)?.removed) return 'removed';
  if (!isOpenStage(stage)) return stage;
  if (!pool.view && !lastMove && refusedActions(outbox, pool.id).length) return 'not_joined';
  if (!isTakingPart(stage, pool.view?.myEntry?.status ?? null)) return 'watching';
  if (stage !== 'seal' && !ownEntry(pool, outbox)) return 'withdrawing';
  const step = STEP_IN_STAGE[stage](pool, outbox, nowMs);
  return IDLE_STEPS.includes(step) && nowMs >= pool.terms.deadlinesMs[stage] ? 'closing' : step;
}

/** The `saleStep`, or a proposal if the sale needs nothing of the farmer just now. */
export function nextStep(pool: PoolState, outbox: Outbox, nowMs: number): Step {
  const step = saleStep(pool, outbox, nowMs);
  const isFree = !isOwed(step) && !ENTRY_AT_RISK.includes(step);
  return isFree && unansweredProposals(pool, outbox, nowMs).length > 0 ? 'decide' : step;
}
