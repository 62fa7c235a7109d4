/**
 * Where a farmer stands in a pool, and what comes next. Screens, reminders and practice neighbours all read it from
 * here, so that no two can disagree. None of them looks at the status of the farmer's entry.
 */
import { isBefore, payoutSheet, UNKNOWN, type PoolView } from '@crop-pool/core';
import type { PoolState } from '../api/state';
import { pendingActions, type Outbox } from './actions';
import { mayBeInDelivery } from './delivery';
import { howEntryOpens, ownEntry, type OwnEntry } from './entries';
import { assignedSacks } from './grading';
import { currentDeadlineMs, stageOf } from './pool';
import { unansweredProposals } from './proposals';
import { isOwed, saleStep, type SaleStep, type Step } from './steps';

/** `withdrawn` covers the reasons that have no wording of their own. */
export type NoEntryReason =
  'not_sealed' | 'rejected' | 'unrevealed' | 'by_owner' | 'photo_refused' | 'withdrawn';

export interface Standing {
  stage: PoolView['stage'];
  /** What the sale asks of the farmer, or what they are waiting for. */
  step: SaleStep;
  /** The `step`, or a proposal if the sale needs nothing of the farmer just now. */
  next: Step;
  /** The sale goes on without this farmer. */
  isOut: boolean;
  /** Nothing more of the sale is to come for them, as far as this app can tell. The `step` says why. */
  isStopped: boolean;
  /** When the stage closes. Null if no stage is open, or the farmer is not in the pool. */
  deadlineMs: number | null;
  /** The entry that is in the sale, or on its way there. */
  entry: (OwnEntry & { isRevealed: boolean; opens: ReturnType<typeof howEntryOpens> }) | null;
  /** Why the pool counts no entry of theirs. */
  noEntryReason: NoEntryReason | null;
  /** What they are to be paid, once the pool has settled. */
  toPayMinor: bigint | null;
  /** The parts of the sale that have something to show them. */
  sees: Record<'entry' | 'grade' | 'bids' | 'delivery' | 'share', boolean>;
  /** `weighUnheard`: save weights although the phone has not heard of a sale. */
  may: Record<'seal' | 'withdraw' | 'leave' | 'inviteFarmers' | 'findBuyers' | 'weighUnheard', boolean>;
}

const NOT_IN_POOL: readonly Step[] = ['not_created', 'not_joined', 'leaving', 'removed'];
/** No proposal may draw the farmer's eye from these. */
const ENTRY_AT_RISK: readonly Step[] = [
  'seal_saved',
  'photo_awaited',
  'restoring',
  'opening_not_found',
  'reveal_saved',
];

function noEntryReasonOf(entry: PoolView['myEntry'] | undefined): NoEntryReason | null {
  if (!entry) return 'not_sealed';
  const { status, withdrawnReason } = entry;
  if (status === 'rejected' || status === 'unrevealed') return status;
  if (status !== 'withdrawn') return null;
  return withdrawnReason === 'by_owner' || withdrawnReason === 'photo_refused'
    ? withdrawnReason
    : 'withdrawn';
}

export function standingOf(pool: PoolState, outbox: Outbox, nowMs: number): Standing {
  const { view } = pool;
  const stage = stageOf(pool);
  const step = saleStep(pool, outbox, nowMs);
  const status = view?.myEntry?.status;

  const isInPool = !NOT_IN_POOL.includes(step);
  const isOut = !isInPool || step === 'watching';
  const takesPart = !isOut && step !== 'withdrawing' && stage !== UNKNOWN && status !== UNKNOWN;
  const isSelling = takesPart && stage !== 'cancelled';
  const isFree = !isOwed(step) && !ENTRY_AT_RISK.includes(step);
  const isUnsold = isSelling && isBefore(stage, 'delivery');

  // From acceptance on, nothing that is queued can change the entry.
  const own = isSelling ? ownEntry(pool, isUnsold ? outbox : []) : null;
  const hasShare = isSelling && Boolean(view?.myShare);
  const weighUnheard = isSelling && mayBeInDelivery(pool, nowMs);
  // Photos can be reported after a cancellation too.
  const hasGrading =
    stage === 'cancelled' ? assignedSacks(pool, outbox).length > 0 : !isBefore(stage, 'grading');
  const hasSealed =
    pendingActions(outbox, pool.id, 'seal').length > 0 ||
    (status !== undefined && !(stage === 'seal' && status === 'withdrawn'));

  return {
    stage,
    step,
    next: isFree && isInPool && unansweredProposals(pool, outbox, nowMs).length > 0 ? 'decide' : step,
    isOut,
    isStopped: !isSelling,
    deadlineMs: isInPool ? currentDeadlineMs(pool) : null,
    entry: own && { ...own, isRevealed: status === 'revealed', opens: howEntryOpens(pool, outbox, nowMs) },
    noEntryReason: noEntryReasonOf(view?.myEntry),
    toPayMinor: (view && step === 'settled' ? payoutSheet(view)?.mine.toPayMinor : null) ?? null,
    sees: {
      entry: own !== null || (isInPool && status !== undefined && step !== 'seal'),
      grade: takesPart && status === 'revealed' && hasGrading,
      bids: takesPart && Boolean(view?.lot),
      delivery: hasShare || weighUnheard,
      share: hasShare,
    },
    may: {
      seal: isSelling && stage === 'seal',
      withdraw: isUnsold && own !== null,
      leave: isInPool && view !== null && !hasSealed,
      inviteFarmers: isSelling && view?.stage === 'seal',
      findBuyers: isUnsold && Boolean(view?.buyerUrl),
      weighUnheard,
    },
  };
}

export function nextStep(pool: PoolState, outbox: Outbox, nowMs: number): Step {
  return standingOf(pool, outbox, nowMs).next;
}
