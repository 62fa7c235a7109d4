import type { PoolView, Proposal } from '@crop-pool/core';
import type { DeviceState } from '../api/state';
import { action, day, member, pool, view } from '../testing/samples';
import { backingInput, majorityHolder, mayPropose, openProposals, skipKey } from './proposals';
import { dueReminders } from './reminders';
import { nextStep } from './standing';

const moreTime = (days: number) => ({ kind: 'more_time', days }) as const;
const back = (seen: PoolView, proposal: Proposal, backed = true) =>
  action('back', backingInput(seen, proposal, backed));
const asked = (mine: boolean, changes: Partial<PoolView> = {}) =>
  pool({ stage: 'bidding', proposals: [{ proposal: moreTime(3), heads: 1, mine }], ...changes });

test('a queued choice moves or removes my backing, unless it was for an earlier deadline', () => {
  const state = asked(true);
  const shown = (...outbox: ReturnType<typeof action>[]) => openProposals(state, outbox, day(0));
  expect(shown(back(state.view!, moreTime(7)))).toEqual([
    {
      proposal: moreTime(7),
      heads: 1,
      headsNeeded: 2,
      mine: true,
      hasSay: true,
      waiting: true,
      skipped: false,
    },
  ]);
  expect(shown(back(state.view!, moreTime(7), false))).toEqual([]);
  expect(shown(back(view({ stage: 'grading' }), moreTime(7)))).toMatchObject([{ proposal: moreTime(3) }]);
  expect(shown(back(state.view!, moreTime(3)))).toMatchObject([{ heads: 1 }]);
});

test("a proposal is the next step until I answer its question, and never hides the sale's own", () => {
  const state = asked(false);
  expect(nextStep(state, [], day(0))).toBe('decide');
  expect(nextStep(state, [back(state.view!, moreTime(1))], day(0))).toBe('await_bids');
  expect(nextStep(asked(false, { stage: 'seal', myEntry: null }), [], day(0))).toBe('seal');
  const aboutMe = [{ proposal: { kind: 'remove', seat: 1 }, heads: 1, mine: false } as const];
  expect(nextStep(asked(false, { proposals: aboutMe }), [], day(0))).toBe('await_bids');
  expect(nextStep(pool({ members: [member(1, { removed: true })] }), [], day(0))).toBe('removed');
});

test('a proposal that I have not answered has reminders before it would lapse', () => {
  const deadlines = (mine: boolean) => {
    const farmers = [{ profile: { farmerId: 'me' }, pools: { a: asked(mine) }, outbox: [] }];
    const device = { farmers, preferences: { notifications: true } } as unknown as DeviceState;
    return dueReminders(device, day(0)).flatMap(({ kind, deadlineMs }) =>
      kind === 'decide' ? deadlineMs : [],
    );
  };
  expect([deadlines(false), deadlines(true)]).toEqual([[day(8), day(8)], []]);
});

test('a removal is not offered where too few could agree to it', () => {
  const removal = { kind: 'remove', seat: 2 } as const;
  expect(mayPropose(pool({ stage: 'bidding' }), removal, day(0))).toBe(true);
  expect(mayPropose(pool({ stage: 'bidding', members: [member(1), member(2)] }), removal, day(0))).toBe(
    false,
  );
});

test('a farmer is said to hold most of the lot only once enough entries are revealed', () => {
  const sealed = (seat: number) => member(seat, { entryStatus: 'sealed', revealedKg: null });
  const first = [member(1), member(2, { revealedKg: 100_000 })];
  const holder = (...rest: ReturnType<typeof member>[]) =>
    majorityHolder(view({ stage: 'reveal', members: [...first, ...rest] }))?.seat;
  expect([holder(sealed(3), sealed(4)), holder(member(3), sealed(4))]).toEqual([undefined, 2]);
});

test('a skipped proposal is no step, until it is made again in another round', () => {
  const skippedProposals = [skipKey(asked(false).view!, moreTime(3))];
  const stepIn = (round: number) => nextStep({ ...asked(false, { round }), skippedProposals }, [], day(0));
  expect([stepIn(1), stepIn(2)]).toEqual(['await_bids', 'decide']);
});
