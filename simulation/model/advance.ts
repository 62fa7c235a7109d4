import { DAY_MS, HOUR_MS, STAGES, type CancelReason, type OpenStage, type Stage } from '@crop-pool/core';
import { closeBids } from './bids';
import type { PoolModel } from './pool-model';
import { carryOutDecisions } from './proposals';
import { beginStage, postpone } from './stages';
import { closingKg, isAwaited } from './weights';

export const WAIT_MS = 7 * DAY_MS;

interface StageRule {
  isComplete(model: PoolModel): boolean;
  /** Why the pool would be cancelled if the stage ended now. */
  failure?(model: PoolModel): CancelReason | false;
}

const hasSealedEntry = ({ facts }: PoolModel): boolean =>
  facts.members.some(({ status }) => status === 'sealed');

const STAGE_RULES: Record<OpenStage, StageRule> = {
  seal: {
    isComplete: (model) =>
      model.heads().length >= model.terms.expectedFarmers &&
      model.heads().every(({ status, sealed }) => status === 'sealed' && sealed?.hasPhoto),
    failure: (model) => !hasSealedEntry(model) && 'no_entries',
  },
  reveal: {
    isComplete: (model) => !hasSealedEntry(model),
    failure: (model) => model.sellers().length < 2 && 'too_few_revealed',
  },
  grading: {
    isComplete: (model) =>
      !model.sellers().some(({ assignments }) => Object.values(assignments).includes('open')),
  },
  bidding: {
    isComplete: (model) => !!model.acceptedBid(),
    failure: (model) => !model.acceptedBid() && 'no_bid_accepted',
  },
  delivery: {
    isComplete: (model) => !model.sellers().some((seller) => isAwaited(model, seller)),
    failure: (model) => !model.sellers().some((seller) => closingKg(model, seller)) && 'nothing_delivered',
  },
};

function makeUpDowntime(model: PoolModel, downSinceMs: number): void {
  const leftMs = (model.closesAtMs() ?? model.decisionsCloseAtMs) - model.nowMs;
  model.downSinceMs = null;
  if (leftMs >= HOUR_MS || model.decisionsCloseAtMs < downSinceMs) return;
  let addedMs = 0;
  while (leftMs + addedMs < 12 * HOUR_MS) addedMs += DAY_MS;
  model.addedForDowntimeMs += addedMs;
  if (model.openStage()) postpone(model, addedMs);
  else model.decisionsCloseAtMs += addedMs;
}

/** Applies all that follows by itself: from the time, from complete stages, and from the backing that proposals have. */
export function advance(model: PoolModel, nowMs: number): void {
  const { facts } = model;
  model.nowMs = nowMs;
  if (model.downSinceMs) makeUpDowntime(model, model.downSinceMs);
  closeBids(
    model,
    'expired',
    ({ validUntilMs }) => validUntilMs <= Math.min(nowMs, facts.deadlinesMs.bidding),
  );
  carryOutDecisions(model);
  const stage = model.openStage();
  if (!stage) return;
  if (stage === 'delivery' && nowMs >= facts.deadlinesMs.delivery)
    facts.waitEndsAtMs ??= facts.deadlinesMs.delivery + WAIT_MS;

  const { isComplete, failure } = STAGE_RULES[stage];
  if (!isComplete(model) && nowMs < (model.closesAtMs() as number)) return;
  const cancelReason = failure?.(model);
  if (cancelReason) beginStage(model, 'cancelled', cancelReason);
  else beginStage(model, STAGES[STAGES.indexOf(stage) + 1] as Stage);
  advance(model, nowMs);
}
