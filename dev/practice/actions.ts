import type { BidView, Scores } from '@crop-pool/core';
import { isDeepStrictEqual } from 'node:util';
import { bestBid, nextAction, type Action } from '../kit';
import { harvestOf, sackPhoto } from './harvests';
import { peopleIn, type NeighbourInPool, type PracticePool } from './neighbours';
import { followProposals } from './proposals';

/** Neighbours cannot judge a person's photo, so they give it good scores. */
const PERSON_QUALITY = 0.85;

function sellingPeopleCount(pool: PracticePool): number {
  return peopleIn(pool).filter(({ entryStatus }) => entryStatus === 'revealed').length;
}

/** By how the sack was drawn, with a small difference between graders. */
function scoresFor({ view, neighbours }: PracticePool, sackId: string): Scores {
  const owner = neighbours.find((neighbour) => neighbour.view.myEntry?.sackId === sackId);
  const fairScore = 1 + 4 * (owner ? harvestOf(owner.number).quality : PERSON_QUALITY);
  const score = (criterion: number): number =>
    Math.round(fairScore + 0.4 * (((view.mySeat + criterion) % 3) - 1));
  return [score(0), score(1), score(2)];
}

/** No vote until every person has voted, and then for the bid with most people behind it. */
function bidToFollow(pool: PracticePool, votable: BidView[]): number | null | undefined {
  const { view, neighbours } = pool;
  // People's votes are the total less the neighbours' own, which holds only while all see the same totals.
  const seeSameBids = neighbours.every((neighbour) => isDeepStrictEqual(neighbour.view.bids, view.bids));
  if (!seeSameBids || peopleIn(pool).length === 0) return undefined;
  const peopleCounts = votable.map(
    ({ id, votedHeads }) =>
      votedHeads - neighbours.filter((neighbour) => neighbour.view.myVoteBidId === id).length,
  );
  if (peopleCounts.reduce((sum, count) => sum + count, 0) < sellingPeopleCount(pool)) return null;
  return bestBid(votable.filter((_, at) => peopleCounts[at] === Math.max(...peopleCounts)))?.id ?? null;
}

/** The first other neighbour confirms each weight, except that one is left for each person to confirm. */
function isMineToConfirm(pool: PracticePool, seat: number): boolean {
  const seats = pool.neighbours
    .filter(({ view }) => view.myEntry?.status === 'revealed')
    .map(({ view }) => view.mySeat);
  const leftForPeople = seats.slice(0, sellingPeopleCount(pool));
  return pool.view.mySeat === seats.find((other) => other !== seat) && !leftForPeople.includes(seat);
}

/** What a neighbour can do now without taking the pool past a step that a person still has to take. */
export function neighbourAction(
  neighbour: NeighbourInPool,
  neighbours: NeighbourInPool[],
): Action | undefined {
  const { number, phone, view } = neighbour;
  const pool = { view, neighbours };
  const { qtyKg, grade, deliveredKg } = harvestOf(number);
  const action = nextAction(phone, view.id, {
    entry: () => ({ qtyKg, grade, photo: sackPhoto(number, view.crop) }),
    scores: (sackId) => scoresFor(pool, sackId),
    bidId: (votable) => bidToFollow(pool, votable),
    deliveredKg: () => deliveredKg,
    neighbour: (awaiting) => awaiting.find(({ seat }) => isMineToConfirm(pool, seat)),
  });
  return followProposals(neighbour, pool) ?? action;
}
