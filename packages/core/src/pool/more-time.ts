import { DAY_MS } from '../constants/time';
import type { Unknown } from '../constants/unknown';
import {
  isBefore,
  OPEN_STAGES,
  type DeadlinesMs,
  type EntryStatus,
  type OpenStage,
  type Stage,
} from './stages';

/** Whether a member is still in the sale. `entryStatus` is null for one who has not sealed. */
export function isTakingPart(stage: Stage | Unknown, entryStatus: EntryStatus | Unknown | null): boolean {
  return stage === 'seal' || entryStatus === 'sealed' || entryStatus === 'revealed';
}

/** More than half of those taking part, and never one farmer alone. */
export function asksNeeded(takingPartCount: number): number {
  return Math.max(2, Math.floor(takingPartCount / 2) + 1);
}

/** Moves this stage's deadline, and each later one, by a day. */
export function extendDeadlines(deadlinesMs: DeadlinesMs, from: OpenStage): DeadlinesMs {
  const moved = { ...deadlinesMs };
  for (const stage of OPEN_STAGES) if (!isBefore(stage, from)) moved[stage] += DAY_MS;
  return moved;
}
