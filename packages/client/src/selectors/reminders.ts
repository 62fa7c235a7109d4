import {
  DAY_MS,
  decisionsCloseAtMs,
  HOUR_MS,
  isBefore,
  isOpenStage,
  MINUTE_MS,
  OPEN_STAGES,
  waitEndsAtMs,
  type OpenStage,
} from '@crop-pool/core';
import type { DeviceState, FarmerState, PoolState } from '../api/state';
import { waitingActions } from './actions';
import { hasUnsentWeights, weightDuties } from './delivery';
import { unansweredProposals } from './proposals';
import { standingOf } from './standing';
import { isOwed, type OwedStep, type Step } from './steps';

export interface DueReminder {
  farmerId: string;
  poolId: string;
  /**
   * - `unsent`: the step is done on this phone, which needs a connection to hand it in.
   * - `reveal_for`: this phone holds the opening of a neighbour's entry.
   */
  kind: OwedStep | 'unsent' | 'reveal_for';
  /** In server time. */
  atMs: number;
  deadlineMs: number;
}

/** Android may show a reminder an hour late, so the last one leaves room for that. */
const LEADS_MS = [DAY_MS, 3 * HOUR_MS, 90 * MINUTE_MS];
/** Apart from the others, so that two reminders never come at once. The first is for a pool that has ended. */
const PROPOSAL_LEADS_MS = [23 * DAY_MS, 2 * DAY_MS, 6 * HOUR_MS];
/** After settlement a weight still needs the group's agreement, which takes days. */
const CORRECTION_LEADS_MS = [28, 21, 14, 7, 3, 1].map((days) => days * DAY_MS);
const LATER_STAGE_LEAD_MS = 3 * HOUR_MS;

const DUTY: Record<OpenStage, OwedStep> = {
  seal: 'seal',
  reveal: 'reveal',
  grading: 'grade',
  bidding: 'vote',
  delivery: 'record',
};
/** The stage's duty is still to come, though it cannot be done just now. */
const NOT_YET_POSSIBLE: readonly Step[] = ['restoring', 'opening_not_found', 'await_bids', 'update_app'];

function remindersOf(
  { profile: { farmerId }, outbox }: FarmerState,
  pool: PoolState,
  nowMs: number,
): DueReminder[] {
  const { stage, step, isOut, deadlineMs: stageEndsAtMs } = standingOf(pool, outbox, nowMs);
  if (isOut) return [];
  const { deadlinesMs } = pool.terms;
  const reminders: DueReminder[] = [];
  const remind = (kind: DueReminder['kind'], deadlineMs: number, leadsMs = LEADS_MS): void => {
    for (const leadMs of leadsMs) {
      const atMs = deadlineMs - leadMs;
      reminders.push({ farmerId, poolId: pool.id, kind, atMs, deadlineMs });
    }
  };

  if (unansweredProposals(pool, outbox, nowMs).length) {
    const closesAtMs = stageEndsAtMs ?? (pool.view ? decisionsCloseAtMs(pool.view) : 0);
    remind('decide', closesAtMs, PROPOSAL_LEADS_MS);
  }
  if (stage === 'settled' && pool.view && hasUnsentWeights(pool, outbox))
    remind('unsent', decisionsCloseAtMs(pool.view), CORRECTION_LEADS_MS);
  if (!isOpenStage(stage)) return reminders;

  if (pool.view?.entriesToOpen?.seats.length) remind('reveal_for', deadlinesMs.reveal);

  const unsent = waitingActions(outbox, pool.id);
  if (isOwed(step)) remind(step, deadlinesMs[stage]);
  else if (NOT_YET_POSSIBLE.includes(step)) remind(DUTY[stage], deadlinesMs[stage]);
  else if (unsent.some(({ deadlineMs }) => deadlineMs === deadlinesMs[stage]))
    remind('unsent', deadlinesMs[stage]);

  const weightDuty = hasUnsentWeights(pool, outbox) ? 'unsent' : weightDuties(pool, outbox)[0];
  if (weightDuty) remind(weightDuty, waitEndsAtMs(pool.view ?? pool.terms));

  // A phone that stays offline never hears that a stage has opened, so later duties are set now.
  let opensMs = deadlinesMs[stage];
  for (const later of OPEN_STAGES.filter((other) => isBefore(stage, other))) {
    const halfMs = Math.floor((deadlinesMs[later] - opensMs) / 2);
    remind(DUTY[later], deadlinesMs[later], [Math.min(LATER_STAGE_LEAD_MS, halfMs)]);
    opensMs = deadlinesMs[later];
  }
  return reminders;
}

/** Every farmer's local reminders still to come, soonest first. None while notifications are off. */
export function dueReminders(
  { farmers, preferences }: Pick<DeviceState, 'farmers' | 'preferences'>,
  nowMs: number,
): DueReminder[] {
  if (!preferences.notifications) return [];
  return farmers
    .filter(({ link }) => link !== 'erased')
    .flatMap((farmer) => Object.values(farmer.pools).flatMap((pool) => remindersOf(farmer, pool, nowMs)))
    .filter(({ atMs }) => atMs > nowMs)
    .sort((a, b) => a.atMs - b.atMs);
}
