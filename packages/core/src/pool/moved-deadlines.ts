import { DAY_MS, HOUR_MS } from '../constants/time';
import { isBefore, OPEN_STAGES, type DeadlinesMs, type OpenStage } from './stages';

/** A week, so that a new round's bidding and its delivery each hold a market day. */
export const NEW_ROUND_STAGE_DAYS = 7;
const BIDDING_AFTER_LOT_CHANGE_MS = 48 * HOUR_MS;

/** Moves this stage's deadline, and each later one. */
export function extendDeadlines(deadlinesMs: DeadlinesMs, from: OpenStage, byMs: number): DeadlinesMs {
  const moved = { ...deadlinesMs };
  for (const stage of OPEN_STAGES) if (!isBefore(stage, from)) moved[stage] += byMs;
  return moved;
}

/** The bids have lapsed, so buyers need time to bid for the smaller lot. */
export function deadlinesAfterLotChange(deadlinesMs: DeadlinesMs, nowMs: number): DeadlinesMs {
  const shortByMs = nowMs + BIDDING_AFTER_LOT_CHANGE_MS - deadlinesMs.bidding;
  return extendDeadlines(deadlinesMs, 'bidding', Math.max(0, shortByMs));
}

/** No deadline moves earlier, since a phone that is offline still goes by the old ones. */
export function deadlinesOfNewRound(deadlinesMs: DeadlinesMs, nowMs: number): DeadlinesMs {
  const stageMs = NEW_ROUND_STAGE_DAYS * DAY_MS;
  const bidding = Math.max(deadlinesMs.bidding, nowMs + stageMs);
  return { ...deadlinesMs, bidding, delivery: Math.max(deadlinesMs.delivery, bidding + stageMs) };
}
