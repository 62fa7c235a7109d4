import { HOUR_MS } from '@crop-pool/core';
import type { QueuedAction } from '../api/queued-action';
import type { PoolState } from '../api/state';
import { action, bid, day, entry, member, pool } from '../testing/samples';
import { isDeadlineNear } from './actions';
import { poolsInOrder } from './pool';
import { dueReminders } from './reminders';
import { nextStep } from './standing';
import type { Step } from './steps';

const unsealed = pool({ myEntry: null });
const atReveal = { stage: 'reveal', myEntry: entry('sealed') } as const;
const stored = { status: 'stored', qtyKg: 120, grade: 'A', autoReveal: false } as const;
const grading = pool({ stage: 'grading', mySacks: ['a', 'b'].map((sackId) => ({ sackId, graded: false })) });
const voted = pool({ stage: 'bidding', bids: [bid(1)], myVoteBidId: 1 });
const unknownBid = bid(1, { status: 'unknown' });
const weighed = [member(1, { recordedKg: 100 }), member(2, { recordedKg: 90 })];
const delivery = pool({ stage: 'delivery', members: weighed });

describe('nextStep', () => {
  test.each<[Step, string, PoolState, QueuedAction[]]>([
    ['seal', 'the join is still queued', pool(null), [action('join')]],
    ['not_joined', 'the join was refused', pool(null), [action('join', {}, 'refused')]],
    ['not_created', 'the create was refused', pool(null), [action('create', {}, 'refused')]],
    ['watching', 'others have sold', pool({ stage: 'settled', myEntry: null }), []],
    ['record', 'a withdrawal will come too late', pool({ stage: 'delivery' }), [action('withdrawEntry')]],
    ['update_app', 'the stage is a newer one', pool({ stage: 'unknown' }), []],
    [
      'update_app',
      "the entry's status is a newer one",
      pool({ myEntry: { ...entry('sealed'), status: 'unknown' } }),
      [],
    ],
    ['leaving', 'a leave is queued', unsealed, [action('leave')]],
    ['seal', 'a leave was followed by a join', unsealed, [action('leave'), action('join')]],
    ['seal_saved', 'the seal is queued', unsealed, [action('seal')]],
    [
      'photo_awaited',
      'the seal is acknowledged ahead of the view',
      unsealed,
      [action('seal', {}, 'received')],
    ],
    ['seal', 'the seal was refused', unsealed, [action('seal', {}, 'refused')]],
    ['reveal', 'the opening is stored', pool(atReveal, stored), []],
    [
      'reveal_saved',
      'a reveal has no verdict yet',
      pool(atReveal, stored),
      [action('reveal', {}, 'received')],
    ],
    ['restoring', 'the opening is being sought', pool(atReveal, { status: 'searching', searchedKg: 0 }), []],
    ['watching', 'the entry was rejected', pool({ stage: 'reveal', myEntry: entry('rejected') }), []],
    ['grade', 'one sack is left', grading, [action('grade', { sackId: 'a' })]],
    [
      'graded',
      'the last was reported',
      grading,
      [action('grade', { sackId: 'a' }), action('report', { sackId: 'b' })],
    ],
    [
      'await_bids',
      'no bid covers the costs',
      pool({ stage: 'bidding', bids: [bid(1, { amountMinor: 5n })] }),
      [],
    ],
    ['update_app', 'the only bid has an unknown status', pool({ stage: 'bidding', bids: [unknownBid] }), []],
    ['vote', 'another bid can be voted for', pool({ stage: 'bidding', bids: [unknownBid, bid(2)] }), []],
    [
      'update_app',
      'the chosen bid has an unknown status',
      pool({ ...voted.view, bids: [unknownBid, bid(2)] }),
      [],
    ],
    ['voted', 'the vote stands', voted, []],
    ['vote', 'the vote is being taken back', voted, [action('vote', { bidId: null })]],
    [
      'vote',
      'the chosen bid ran out',
      pool({ ...voted.view, bids: [bid(1, { validUntilMs: day(0) }), bid(2)] }),
      [],
    ],
    ['record', 'no weight is recorded', pool({ stage: 'delivery' }), []],
    ['record', 'a late weight is still taken', pool({ stage: 'delivery', graceEndsAtMs: day(12) }), []],
    [
      'await_confirmation',
      'the farmer has said that they saw another number',
      delivery,
      [action('confirm', { seat: 2, deliveredKg: 80 })],
    ],
    ['await_confirmation', 'only mine is open', delivery, [action('confirm', { seat: 2, deliveredKg: 90 })]],
    ['cancelled', 'the pool is', pool({ stage: 'cancelled' }), []],
  ])('is %s when %s', (step, _, state, outbox) => {
    expect(nextStep(state, outbox, day(0))).toBe(step);
  });

  test("the phone's idea of the time never takes an owed step away", () => {
    expect(nextStep(unsealed, [], day(3))).toBe('seal');
    expect(nextStep(pool({ myEntry: entry('sealed') }), [], day(3))).toBe('closing');
  });

  test('a phone with no news since sealing offers to weigh once bidding may have begun', () => {
    expect(nextStep(pool({ myEntry: entry('sealed') }), [], day(7))).toBe('unheard');
  });
});

test('pools stand by nearest deadline, with ended ones last and newest first', () => {
  const pools = [
    pool({ id: 'old', stage: 'settled', createdAtMs: day(-9) }),
    pool({ id: 'later', stage: 'bidding' }),
    pool({ id: 'recent', stage: 'cancelled' }),
    pool({ id: 'soon' }),
  ];
  const ordered = poolsInOrder(Object.fromEntries(pools.map((each) => [each.id, each])));
  expect(ordered.map(({ id }) => id)).toEqual(['soon', 'later', 'recent', 'old']);
});

test('only an unsent action has a deadline to warn of', () => {
  expect(isDeadlineNear(action('seal'), day(1))).toBe(false);
  expect(isDeadlineNear(action('seal'), day(2) - HOUR_MS)).toBe(true);
  expect(isDeadlineNear(action('seal', {}, 'received'), day(2) - HOUR_MS)).toBe(false);
});

describe('dueReminders', () => {
  const kinds = (state: PoolState, outbox: QueuedAction[], nowMs: number, notifications = true) =>
    dueReminders(
      {
        farmers: [{ profile: { farmerId: 'f' }, pools: { state }, outbox } as never],
        preferences: { language: null, notifications },
      },
      nowMs,
    )
      .map(({ kind }) => kind)
      .join(' ');

  test('nag for what is owed now, and set one for each later stage', () => {
    expect(kinds(unsealed, [], day(0))).toBe('seal seal seal reveal grade vote record');
    expect(kinds(unsealed, [], day(2) - 2 * HOUR_MS)).toBe('seal reveal grade vote record');
    expect(kinds(voted, [], day(0))).toBe('record');
  });

  test('say when something done is still only on the phone', () => {
    expect(kinds(unsealed, [action('seal')], day(1.5))).toMatch(/^unsent unsent reveal/);
  });

  test("go on past the deadline for a neighbour's weight, until the confirmation is sent", () => {
    expect(kinds(delivery, [], day(10))).toBe('confirm confirm confirm');
    expect(kinds(delivery, [action('confirm', { seat: 2, deliveredKg: 90 })], day(10))).toBe(
      'unsent unsent unsent',
    );
  });

  test.each(['lateWeight', 'lateConfirm'] as const)('go on after settlement while a %s is unsent', (kind) => {
    const settled = pool({ stage: 'settled', endedAtMs: day(10) });
    const late = (status: QueuedAction['status']) => [action(kind, { seat: 2, deliveredKg: 90 }, status)];
    expect(kinds(settled, late('waiting'), day(30))).toBe('unsent unsent unsent');
    expect(kinds(settled, late('received'), day(30))).toBe('');
    expect(kinds(settled, late('waiting'), day(40))).toBe('');
  });

  test('leave alone a farmer who is out of the sale, or has turned them off', () => {
    expect(kinds(pool({ stage: 'grading', myEntry: null }), [], day(0))).toBe('');
    expect(kinds(unsealed, [], day(0), false)).toBe('');
  });
});
