import { DAY_MS, HOUR_MS } from '../constants/time';
import { downtimeAllowanceMs } from './downtime';

test.each([
  [HOUR_MS, 0],
  [HOUR_MS - 1, 1],
  [0, 1],
  [-12 * HOUR_MS, 1],
  [-12 * HOUR_MS - 1, 2],
  [-3 * DAY_MS, 4],
])('with %i ms left after downtime, a deadline moves by %i days', (leftMs, days) => {
  const nowMs = Date.UTC(2030, 0);
  expect(downtimeAllowanceMs(nowMs + leftMs, nowMs)).toBe(days * DAY_MS);
});
