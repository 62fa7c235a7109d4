import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';
import { dateFormat } from './intl';

// The month is always a word, because 01/02 is read both ways.
const DAY = { day: 'numeric', month: 'short' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

/** Weekday, day, month and time, for deadlines. Without `timeZone` it is the device's own time. */
export function formatDateTime(atMs: number, language: string, timeZone?: string): string {
  return dateFormat(language, { ...DAY, ...TIME, weekday: 'short', timeZone }).format(atMs);
}

/** Day, month and year, for records. */
export function formatDate(atMs: number, language: string, timeZone?: string): string {
  return dateFormat(language, { ...DAY, year: 'numeric', timeZone }).format(atMs);
}

/** 0 is Sunday, as in `Date.getDay`. */
export function formatWeekday(weekday: number, language: string): string {
  const sundayMs = Date.UTC(2023, 0, 1);
  return dateFormat(language, { weekday: 'long', timeZone: 'UTC' }).format(sundayMs + weekday * DAY_MS);
}

/** Each month's name, in full and shortened. */
export function monthNames(language: string): string[] {
  return (['long', 'short'] as const).flatMap((month) =>
    Array.from({ length: 12 }, (_, at) =>
      dateFormat(language, { month, timeZone: 'UTC' }).format(Date.UTC(2023, at, 1)),
    ),
  );
}

/** Rounds down, so that a countdown never promises time that is not there. */
export function durationParts(ms: number): { days: number; hours: number; minutes: number } {
  const leftMs = Math.max(ms, 0);
  return {
    days: Math.floor(leftMs / DAY_MS),
    hours: Math.floor((leftMs % DAY_MS) / HOUR_MS),
    minutes: Math.floor((leftMs % HOUR_MS) / MINUTE_MS),
  };
}
