import { DAY_MS } from '../constants/time';
import { asksNeeded, extendDeadlines, isTakingPart } from './more-time';
import { ENTRY_STATUSES } from './stages';

test('more time takes more than half, and never one farmer alone', () => {
  expect([1, 2, 3, 4, 5, 500].map(asksNeeded)).toEqual([2, 2, 2, 3, 3, 251]);
});

test('this deadline and the later ones move by a day', () => {
  const deadlinesMs = Object.freeze({ seal: 1, reveal: 2, grading: 3, bidding: 4, delivery: 5 });
  expect(extendDeadlines(deadlinesMs, 'bidding')).toEqual({
    ...deadlinesMs,
    bidding: 4 + DAY_MS,
    delivery: 5 + DAY_MS,
  });
});

test('every member takes part during seal, and after it only those with a standing entry', () => {
  expect(isTakingPart('seal', null)).toBe(true);
  expect([null, ...ENTRY_STATUSES].filter((status) => isTakingPart('reveal', status))).toEqual([
    'sealed',
    'revealed',
  ]);
});
