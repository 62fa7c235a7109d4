import { DAY_MS, fields, isBefore, OPEN_STAGES, type DeadlinesMs, type OpenStage } from '@crop-pool/core';
import * as z from 'zod';

export const SALE_DAYS = [7, 14, 28] as const;
type SaleDays = (typeof SALE_DAYS)[number];

/** For each length of sale in days, the day on which each stage closes. */
const CLOSING_DAYS: Record<SaleDays, Record<OpenStage, number>> = {
  7: { seal: 2, reveal: 3, grading: 4, bidding: 6, delivery: 7 },
  14: { seal: 3, reveal: 5, grading: 7, bidding: 11, delivery: 14 },
  28: { seal: 7, reveal: 10, grading: 13, bidding: 21, delivery: 28 },
};

/** After the day's work in the field. */
const CLOSING_HOUR = 18;
/** After the last farmer has left the market. */
const MARKET_CLOSING_HOUR = 21;
const WEEK_DAYS = 7;

/** Until the farmer sets a deadline by hand, the deadlines are counted from the server's present time. */
export const scheduleSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('days'), days: z.literal(SALE_DAYS) }),
  // 0 is Sunday, as in `Date.getDay`. Null until the farmer has chosen.
  z.object({ kind: z.literal('market'), marketDay: z.int().nullable() }),
  z.object({ kind: z.literal('by_hand'), deadlinesMs: fields.deadlinesMs }),
]);
export type Schedule = z.output<typeof scheduleSchema>;

function eachStage(deadlineMs: (stage: OpenStage, index: number) => number): DeadlinesMs {
  return Object.fromEntries(
    OPEN_STAGES.map((stage, index) => [stage, deadlineMs(stage, index)]),
  ) as DeadlinesMs;
}

/** By the local calendar, so the hour stays the same across a change of the clocks. */
export function addDays(atMs: number, days: number): number {
  const date = new Date(atMs);
  return date.setDate(date.getDate() + days);
}

function usualDeadlines(nowMs: number, days: SaleDays): DeadlinesMs {
  const todayMs = new Date(nowMs).setHours(CLOSING_HOUR, 0, 0, 0);
  return eachStage((stage) => addDays(todayMs, CLOSING_DAYS[days][stage]));
}

/**
 * Each stage closes on the night of a market day, a week after the one before. Sealing gets at least a week:
 * neighbours hear the code at one market, and bring their photos to the next.
 */
function marketDeadlines(nowMs: number, marketDay: number): DeadlinesMs {
  const todayMs = new Date(nowMs).setHours(MARKET_CLOSING_HOUR, 0, 0, 0);
  const daysToMarket = (marketDay - new Date(nowMs).getDay() + WEEK_DAYS) % WEEK_DAYS;
  return eachStage((_, index) => addDays(todayMs, daysToMarket + (index + 1) * WEEK_DAYS));
}

/** Null while the market day is not chosen. */
export function deadlinesOf(schedule: Schedule, nowMs: number): DeadlinesMs | null {
  if (schedule.kind === 'by_hand') return schedule.deadlinesMs;
  if (schedule.kind === 'days') return usualDeadlines(nowMs, schedule.days);
  return schedule.marketDay === null ? null : marketDeadlines(nowMs, schedule.marketDay);
}

/**
 * The schedule nearest to an earlier pool's. It goes by the length of grading, which a group seldom changes.
 * More time moves deadlines off their weekday, so the market day is asked for again.
 */
export function scheduleLike({ reveal, grading }: DeadlinesMs): Schedule {
  const gradingDays = Math.round((grading - reveal) / DAY_MS);
  if (gradingDays >= WEEK_DAYS) return { kind: 'market', marketDay: null };
  const isLongEnough = (days: SaleDays): boolean =>
    CLOSING_DAYS[days].grading - CLOSING_DAYS[days].reveal >= gradingDays;
  return { kind: 'days', days: SALE_DAYS.find(isLongEnough) ?? 28 };
}

/** Later stages move with it, and so keep their length. */
export function moveDeadline(deadlinesMs: DeadlinesMs, moved: OpenStage, toMs: number): DeadlinesMs {
  const byMs = toMs - deadlinesMs[moved];
  return eachStage((stage) => deadlinesMs[stage] + (isBefore(stage, moved) ? 0 : byMs));
}
