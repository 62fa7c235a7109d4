import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';

export const DOWNTIME = {
  /** A stop of up to this long, such as a restart, moves no deadline. */
  toleratedMs: 2 * MINUTE_MS,
  tooLittleLeftMs: HOUR_MS,
  enoughLeftMs: 12 * HOUR_MS,
} as const;

/** What to add to a deadline when the server is back. It is whole days, so that the time of day stays. */
export function downtimeAllowanceMs(deadlineMs: number, nowMs: number): number {
  const leftMs = deadlineMs - nowMs;
  if (leftMs >= DOWNTIME.tooLittleLeftMs) return 0;
  return Math.ceil((DOWNTIME.enoughLeftMs - leftMs) / DAY_MS) * DAY_MS;
}
