import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';
import { durationParts, formatDate, formatDateTime } from './dates';

const atMs = Date.UTC(2027, 1, 1, 22, 30);

test('a time is shown in the zone asked for, with the month as a word', () => {
  expect(formatDateTime(atMs, 'en', 'UTC')).toMatch(/^Mon, Feb 1\b.*10:30\sPM$/);
  expect(formatDateTime(atMs, 'en', 'Africa/Nairobi')).toMatch(/^Tue, Feb 2\b.* 1:30\sAM$/);
  expect(formatDate(atMs, 'fr', 'UTC')).toBe('1 févr. 2027');
  expect(formatDate(atMs, 'ar', 'UTC')).toBe('1 فبراير 2027');
});

test.each([
  [2 * DAY_MS + 3 * HOUR_MS + 4 * MINUTE_MS, { days: 2, hours: 3, minutes: 4 }],
  [DAY_MS - 1, { days: 0, hours: 23, minutes: 59 }],
  [-HOUR_MS, { days: 0, hours: 0, minutes: 0 }],
])('%i ms is %j', (ms, parts) => {
  expect(durationParts(ms)).toEqual(parts);
});
