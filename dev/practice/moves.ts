import type { PlainCommand } from '@crop-pool/client';
import {
  awaitsConfirmation,
  isOpenStage,
  type BidView,
  type CommandInput,
  type MemberView,
  type OpenStage,
  type PoolView,
} from '@crop-pool/core';
import { isDeepStrictEqual } from 'node:util';
import type { Harvest } from './harvests';

/** One practice neighbour's place in a pool. */
export interface Hand {
  harvest: Harvest;
  view: PoolView;
}

/** A pool as its practice neighbours see it when they compare phones. */
export interface Table<Seated extends Hand = Hand> {
  /** The first hand's. The others may be a moment ahead or behind. */
  view: PoolView;
  hands: Seated[];
  votable: BidView[];
}

export type Move =
  | { kind: 'seal' }
  | { kind: 'reveal' }
  | { [Name in PlainCommand]: { kind: Name; input: CommandInput<Name> } }[PlainCommand];

/** Neighbours cannot judge a person's photo, so they think well of it. */
const PERSON_QUALITY = 0.85;

/** The members who are not practice neighbours. */
export function peopleIn(view: PoolView, { hands }: Table): MemberView[] {
  return view.members.filter(
    ({ seat, alias }) => alias !== null && !hands.some((hand) => hand.view.mySeat === seat),
  );
}

export function bestBid(bids: BidView[]): BidView | undefined {
  return [...bids].sort((a, b) => Number(b.amountMinor - a.amountMinor))[0];
}

const isSeller = ({ entryStatus }: MemberView): boolean => entryStatus === 'revealed';

/** No bid until every person has voted, and then the one with most people behind it. */
function bidToFollow(view: PoolView, table: Table): BidView | undefined {
  const sellerCount = peopleIn(view, table).filter(isSeller).length;
  const backers = table.votable.map(
    ({ id, votedHeads }) => votedHeads - table.hands.filter((hand) => hand.view.myVoteBidId === id).length,
  );
  if (backers.reduce((sum, count) => sum + count, 0) < sellerCount) return undefined;
  return bestBid(table.votable.filter((_, index) => backers[index] === Math.max(...backers)));
}

const STAGE_MOVES: Record<OpenStage, (hand: Hand, table: Table) => Move[]> = {
  seal: ({ view }) => (view.myEntry ? [] : [{ kind: 'seal' }]),

  reveal: ({ view }) => (view.myEntry?.status === 'sealed' ? [{ kind: 'reveal' }] : []),

  grading: ({ view }, { hands }) =>
    view.mySacks
      .filter(({ graded }) => !graded)
      .map(({ sackId }) => {
        const owner = hands.find((hand) => hand.view.myEntry?.sackId === sackId);
        const fair = 1 + 4 * (owner?.harvest.quality ?? PERSON_QUALITY);
        const score = (criterion: number): number =>
          Math.round(fair + 0.4 * (((view.mySeat + criterion) % 3) - 1));
        return { kind: 'grade', input: { poolId: view.id, sackId, scores: [score(0), score(1), score(2)] } };
      }),

  bidding({ view }, table) {
    // People's votes are found by subtraction, which needs every neighbour to be looking at the same count.
    const inStep = table.hands.every((hand) => isDeepStrictEqual(hand.view.bids, view.bids));
    if (!inStep || peopleIn(view, table).length === 0) return [];
    const bidId = bidToFollow(view, table)?.id ?? null;
    return bidId === view.myVoteBidId ? [] : [{ kind: 'vote', input: { poolId: view.id, bidId } }];
  },

  delivery({ view, harvest }, table) {
    const { id: poolId, members, mySeat, myConfirmations } = view;
    if (members.some(({ seat, recordedKg }) => seat === mySeat && recordedKg === null)) {
      return [{ kind: 'delivery', input: { poolId, deliveredKg: harvest.deliveredKg } }];
    }
    const seats = table.hands
      .filter((hand) => hand.view.myEntry?.status === 'revealed')
      .map((hand) => hand.view.mySeat);
    const leftForPeople = seats.slice(0, peopleIn(view, table).filter(isSeller).length);
    return members.flatMap((member) => {
      const { seat, recordedKg: deliveredKg } = member;
      const isMine = mySeat === seats.find((other) => other !== seat) && !leftForPeople.includes(seat);
      const given = myConfirmations.some((mine) => mine.seat === seat && mine.deliveredKg === deliveredKg);
      if (!isMine || given || deliveredKg === null || !awaitsConfirmation(member)) return [];
      return [{ kind: 'confirm', input: { poolId, seat, deliveredKg, typed: true } }];
    });
  },
};

/** They back a person who asks for more time, and never ask first. */
function moreTimeMoves({ view }: Hand, table: Table, stage: OpenStage): Move[] {
  const wanted = peopleIn(view, table).some(({ wantsMoreTime }) => wantsMoreTime);
  const asked = view.members.some(({ seat, wantsMoreTime }) => seat === view.mySeat && wantsMoreTime);
  const { id: poolId, extensionCount } = view;
  return wanted === asked ? [] : [{ kind: 'extend', input: { poolId, stage, extensionCount, wanted } }];
}

/** All that a neighbour can do now without taking the pool past a step that a person still has to take. */
export function nextMoves(hand: Hand, table: Table): Move[] {
  const { stage } = hand.view;
  if (!isOpenStage(stage)) return [];
  return [...STAGE_MOVES[stage](hand, table), ...moreTimeMoves(hand, table, stage)];
}
