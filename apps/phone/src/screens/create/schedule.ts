import { isBefore, OPEN_STAGES, type DeadlinesMs, type OpenStage } from '@crop-pool/core';

/** For each length of sale in days, the day on which each stage closes. */
const CLOSING_DAYS = {
  7: { seal: 2, reveal: 3, grading: 4, bidding: 6, delivery: 7 },
  14: { seal: 3, reveal: 5, grading: 7, bidding: 11, delivery: 14 },
  28: { seal: 7, reveal: 10, grading: 13, bidding: 21, delivery: 28 },
} satisfies Record<number, Record<OpenStage, number>>;

export type SaleDays = keyof typeof CLOSING_DAYS;
export const SALE_DAYS = Object.keys(CLOSING_DAYS).map(Number) as SaleDays[];

/** After the day's work in the field. */
const CLOSING_HOUR = 18;

function eachStage(deadlineMs: (stage: OpenStage) => number): DeadlinesMs {
  return Object.fromEntries(OPEN_STAGES.map((stage) => [stage, deadlineMs(stage)])) as DeadlinesMs;
}

/** By the local calendar, so the hour stays the same across a change of the clocks. */
export function addDays(atMs: number, days: number): number {
  const date = new Date(atMs);
  return date.setDate(date.getDate() + days);
}

function usualSchedule(nowMs: number, days: SaleDays): DeadlinesMs {
  const todayMs = new Date(nowMs).setHours(CLOSING_HOUR, 0, 0, 0);
  return eachStage((stage) => addDays(todayMs, CLOSING_DAYS[days][stage]));
}

/** Either a length of sale, counted from now by the server's clock, or deadlines that the farmer has set. */
export type Schedule = SaleDays | DeadlinesMs;

export function deadlinesOf(schedule: Schedule, nowMs: number): DeadlinesMs {
  return typeof schedule === 'number' ? usualSchedule(nowMs, schedule) : schedule;
}

/** Later stages move with it, and so keep their length. */
export function moveDeadline(deadlinesMs: DeadlinesMs, moved: OpenStage, toMs: number): DeadlinesMs {
  const byMs = toMs - deadlinesMs[moved];
  return eachStage((stage) => deadlinesMs[stage] + (isBefore(stage, moved) ? 0 : byMs));
}
