import { DAY_MS } from '../constants/time';
import { CONFIRMATION_GRACE_MS as GRACE_MS, isOpenStage, nextStage, scheduleFault, STAGES } from './stages';
import type { OpenStage, StageFacts } from './stages';

const deadlinesMs = { seal: 100, reveal: 200, grading: 300, bidding: 400, delivery: 500 };

/** Where the pool goes a moment before its deadline, at it, and on either side of the end of the grace. */
function course<S extends OpenStage>(stage: S, facts: StageFacts[S]) {
  return [-1, 0, GRACE_MS - 1, GRACE_MS].map((overdueMs) => {
    const next = nextStage(stage, facts, deadlinesMs, deadlinesMs[stage] + overdueMs);
    return next?.to === 'cancelled' ? next.reason : (next?.to ?? 'stays');
  });
}
const atOnce = (to: string) => [to, to, to, to];
const atDeadline = (to: string) => ['stays', to, to, to];
const afterGrace = (to: string) => ['stays', 'stays', 'stays', to];

test('seal ends early only once the expected number have joined and all have sealed', () => {
  const seal = (memberCount: number, entryCount: number) =>
    course('seal', { expectedCount: 3, memberCount, entryCount, photoCount: entryCount });
  expect(seal(3, 3)).toEqual(atOnce('reveal'));
  expect(seal(4, 4)).toEqual(atOnce('reveal'));
  expect(seal(1, 1)).toEqual(atDeadline('reveal'));
  expect(seal(4, 3)).toEqual(atDeadline('reveal'));
  expect(seal(3, 0)).toEqual(atDeadline('no_entries'));
  expect(seal(0, 0)).toEqual(atDeadline('no_entries'));
});

test('reveal needs two opened entries', () => {
  expect(course('reveal', { sealedCount: 0, revealedCount: 2 })).toEqual(atOnce('grading'));
  expect(course('reveal', { sealedCount: 1, revealedCount: 2 })).toEqual(atDeadline('grading'));
  expect(course('reveal', { sealedCount: 0, revealedCount: 1 })).toEqual(atOnce('too_few_revealed'));
  expect(course('reveal', { sealedCount: 5, revealedCount: 1 })).toEqual(atDeadline('too_few_revealed'));
});

test('grading never cancels a pool', () => {
  expect(course('grading', { gradesOwed: 0 })).toEqual(atOnce('bidding'));
  expect(course('grading', { gradesOwed: 9 })).toEqual(atDeadline('bidding'));
});

test('bidding ends with an accepted bid or not at all', () => {
  expect(course('bidding', { accepted: true })).toEqual(atOnce('delivery'));
  expect(course('bidding', { accepted: false })).toEqual(atDeadline('no_bid_accepted'));
});

test('delivery waits 7 days more for any weight that is still open, and longer if the wait is moved', () => {
  const delivery = (awaitedCount: number, closingKg: number, graceEndsAtMs: number | null = null) =>
    course('delivery', { awaitedCount, closingKg, graceEndsAtMs });
  expect(GRACE_MS).toBe(7 * DAY_MS);
  expect(delivery(0, 90)).toEqual(atOnce('settled'));
  expect(delivery(1, 90)).toEqual(afterGrace('settled'));
  expect(delivery(0, 0)).toEqual(atOnce('nothing_delivered'));
  expect(delivery(2, 0)).toEqual(afterGrace('nothing_delivered'));
  expect(delivery(1, 90, 9 * DAY_MS)).toEqual(atOnce('stays'));
});

test('only settled and cancelled pools have ended', () => {
  expect(STAGES.filter((stage) => !isOpenStage(stage))).toEqual(['settled', 'cancelled']);
});

test.each([
  [{}, 99, null],
  [{}, 100, { stage: 'seal', code: 'deadline_past' }],
  [{ grading: 200 }, 0, { stage: 'grading', code: 'deadlines_out_of_order' }],
  [{ delivery: 366 * DAY_MS }, 0, null],
  [{ delivery: 366 * DAY_MS + 1 }, 0, { stage: 'delivery', code: 'deadline_too_far' }],
])('a schedule with %j at %i ms has the fault %j', (change, nowMs, fault) => {
  expect(scheduleFault({ ...deadlinesMs, ...change }, nowMs)).toEqual(fault);
});
