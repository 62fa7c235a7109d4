import { DAY_MS } from '../constants/time';
import { DECISIONS } from '../wire/subjects/decisions';
import { hasEnoughBacking, headsNeeded, isProposalOpen } from './backing';
import type { DecidingMember, DecisionFacts } from './facts';
import type { Proposal } from './proposal';

function pool(members: Partial<DecidingMember>[], changes: Partial<DecisionFacts> = {}): DecisionFacts {
  const weights = { revealedKg: 100, recordedKg: null, confirmedKg: null };
  return {
    ...{ round: 1, stage: 'bidding', cancelReason: null, endedAtMs: null, soleConfirmerSeat: null },
    ...{ downtimeDeadlineMs: null, extensionCount: 0, addedDays: 0, payoutCount: 0, decisions: [] },
    members: members.map((each, at) => ({
      seat: at + 1,
      alias: 'A',
      entryStatus: 'revealed',
      ...weights,
      ...each,
    })),
    ...changes,
  };
}

const PROPOSALS = {
  more_time: { kind: 'more_time', days: 7 },
  remove: { kind: 'remove', seat: 1 },
  new_round: { kind: 'new_round' },
  payout: { kind: 'payout', receivedMinor: 5n, transportMinor: 0n, cashUnitMinor: 1n },
  correction: { kind: 'correction', seat: 1, deliveredKg: 200 },
} satisfies Record<string, Proposal>;

test('a decision needs over half of the heads, a removal two thirds of the others, and either at least two', () => {
  const needed = (proposal: Proposal) =>
    [1, 2, 3, 4, 5, 6, 7, 500].map((count) => headsNeeded(pool(Array(count).fill({})), proposal));
  expect(needed(PROPOSALS.more_time)).toEqual([2, 2, 2, 3, 3, 4, 4, 251]);
  expect(needed(PROPOSALS.remove)).toEqual([2, 2, 2, 2, 3, 4, 4, 333]);
});

test('every member is a head during seal, and afterwards only those whose entry is in the sale', () => {
  const members: Partial<DecidingMember>[] = [{}, {}, { entryStatus: null }, { entryStatus: 'withdrawn' }];
  const gone = [{ alias: null }, { removed: true }];
  expect(headsNeeded(pool([...members, ...gone], { stage: 'seal' }), PROPOSALS.more_time)).toBe(3);
  expect(hasEnoughBacking(pool([...members, ...gone]), PROPOSALS.more_time, [1, 3, 4, 5, 6])).toBe(false);
  expect(hasEnoughBacking(pool([...members, ...gone]), PROPOSALS.more_time, [1, 2])).toBe(true);
});

test.each(['new_round', 'payout'] as const)('%s needs over half of the heads and of the kg', (kind) => {
  const kgs = [300, 100, 100, 100].map((revealedKg) => ({ revealedKg }));
  const isEnough = (seats: number[]) =>
    hasEnoughBacking(pool(kgs, { stage: 'delivery' }), PROPOSALS[kind], seats);
  expect([isEnough([1, 2]), isEnough([2, 3, 4]), isEnough([1, 2, 3])]).toEqual([false, false, true]);
});

test.each<[string, Partial<DecisionFacts>, number | null, string[]]>([
  ['bidding', {}, null, ['more_time', 'remove']],
  ['delivery', { stage: 'delivery' }, 0, ['more_time', 'remove', 'new_round', 'payout']],
  ['delivery with a weight', { stage: 'delivery' }, 20, ['more_time', 'new_round', 'payout']],
  ['settled', { stage: 'settled', endedAtMs: 1 }, 20, ['new_round', 'payout', 'correction']],
  ['settled on the record', { stage: 'settled', endedAtMs: 1, round: 10 }, 200, ['payout']],
  ['settled 30 days ago', { stage: 'settled', endedAtMs: 0 }, 20, []],
  [
    'no bid',
    { stage: 'cancelled', endedAtMs: 1, cancelReason: 'no_bid_accepted' },
    null,
    ['remove', 'new_round'],
  ],
  ['too few', { stage: 'cancelled', endedAtMs: 1, cancelReason: 'too_few_left' }, null, []],
])('what can be proposed: %s', (_, changes, confirmedKg, kinds) => {
  const facts = pool([{ recordedKg: 200, confirmedKg }, {}, {}], changes);
  const open = Object.values(PROPOSALS).filter((proposal) => isProposalOpen(facts, proposal, 30 * DAY_MS));
  expect(open.map(({ kind }) => kind)).toEqual(kinds);
});

test("a correction must be its owner's record, and must leave some kg", () => {
  const isOpen = (recordedKg: number, deliveredKg: number) => {
    const facts = pool([{ recordedKg, confirmedKg: 20 }, {}], { stage: 'settled', endedAtMs: 0 });
    return isProposalOpen(facts, { kind: 'correction', seat: 1, deliveredKg }, 0);
  };
  expect([isOpen(200, 200), isOpen(200, 900), isOpen(0, 0)]).toEqual([true, false, false]);
});

test("a newer server's kind of proposal is read as unknown", () => {
  const sent = [{ proposal: { kind: 'split_lot', parts: 2 }, heads: 1, mine: false }];
  expect(DECISIONS.updateFields.proposals.parse(sent)).toEqual([
    { ...sent[0], proposal: { kind: 'unknown' } },
  ]);
});
