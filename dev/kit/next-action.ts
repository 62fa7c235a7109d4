import {
  awaitingMyConfirmation,
  backingInput,
  differingConfirmation,
  myVote,
  sacksToGrade,
  unansweredProposals,
  votableBids,
  weightCommands,
  type Outbox,
  type PoolState,
  type Step,
} from '@crop-pool/client';
import { isUnusuallyHeavy, type BidView, type MemberView, type Proposal, type Scores } from '@crop-pool/core';
import { USUAL_SCORES } from './api-farmer';
import type { Action, Entry, HeadlessPhone } from './phone';

/** What the app leaves to a farmer at each step. Where a choice is undefined, the farmer does nothing for now. */
export interface Choices {
  entry(): Entry | undefined;
  sack(ungradedIds: string[]): string | undefined;
  scores(sackId: string): Scores;
  /** Null takes the vote back. */
  bidId(votable: BidView[], votedBidId: number | null): number | null | undefined;
  deliveredKg(revealedKg: number): number | undefined;
  /** Whether to record the other weight that a neighbour saw. */
  acceptsSeenKg(seenKg: number): boolean;
  neighbour(awaitingConfirmation: MemberView[]): MemberView | undefined;
  seenKg(recordedKg: number): number;
  proposalToBack(unanswered: Proposal[]): Proposal | undefined;
}

export function bestBid(bids: BidView[]): BidView | undefined {
  return bids.toSorted((a, b) => Number(b.amountMinor - a.amountMinor))[0];
}

const USUAL_CHOICES: Choices = {
  entry: () => ({}),
  sack: ([first]) => first,
  scores: () => USUAL_SCORES,
  bidId: (votable) => bestBid(votable)?.id,
  deliveredKg: (revealedKg) => revealedKg,
  acceptsSeenKg: () => true,
  neighbour: ([first]) => first,
  seenKg: (recordedKg) => recordedKg,
  proposalToBack: () => undefined,
};

/** Records the farmer's own weight, with the command that the delivery screen would use. */
export function recordAction(
  { id: poolId, view }: PoolState,
  deliveredKg: number | undefined,
): Action | undefined {
  if (!view || deliveredKg === undefined) return undefined;
  return { kind: weightCommands(view).record, input: { poolId, deliveredKg } };
}

function confirmAction(pool: PoolState, outbox: Outbox, choose: Choices): Action | undefined {
  const awaiting = awaitingMyConfirmation(pool, outbox);
  const neighbour = awaiting.length > 0 && choose.neighbour(awaiting);
  if (!neighbour || !pool.view) return undefined;
  const deliveredKg = choose.seenKg(neighbour.recordedKg ?? 0);
  const typed = isUnusuallyHeavy(deliveredKg, neighbour.revealedKg ?? 0);
  return {
    kind: weightCommands(pool.view).confirm,
    input: { poolId: pool.id, seat: neighbour.seat, deliveredKg, typed },
  };
}

/** What a farmer with these choices does about the step that the client shows. Undefined if they wait. */
export function nextAction(
  phone: HeadlessPhone,
  poolId: string,
  choices: Partial<Choices> = {},
): Action | undefined {
  const choose = { ...USUAL_CHOICES, ...choices };
  const { outbox } = phone.state();
  const pool = phone.pool(poolId);
  if (!pool) return undefined;

  switch (phone.step(poolId)) {
    case 'seal': {
      const entry = choose.entry();
      return entry && { kind: 'seal', input: { ...entry, poolId } };
    }
    case 'reveal':
      return { kind: 'reveal', input: { poolId } };
    case 'grade': {
      const sackId = choose.sack(sacksToGrade(pool, outbox));
      return sackId ? { kind: 'grade', input: { poolId, sackId, scores: choose.scores(sackId) } } : undefined;
    }
    case 'vote':
    case 'voted': {
      const votedBidId = myVote(pool, outbox).bidId;
      const bidId = choose.bidId(votableBids(pool, phone.farmer.serverNowMs()), votedBidId);
      return bidId === undefined || bidId === votedBidId
        ? undefined
        : { kind: 'vote', input: { poolId, bidId } };
    }
    case 'record':
      return recordAction(pool, choose.deliveredKg(pool.view?.myEntry?.qtyKg ?? 0));
    case 'weights_differ': {
      const seenKg = differingConfirmation(pool, outbox)?.deliveredKg ?? 0;
      return choose.acceptsSeenKg(seenKg) ? recordAction(pool, seenKg) : confirmAction(pool, outbox, choose);
    }
    case 'confirm':
      return confirmAction(pool, outbox, choose);
    case 'decide': {
      const unanswered = unansweredProposals(pool, outbox, phone.farmer.serverNowMs());
      const proposal = choose.proposalToBack(unanswered.map((open) => open.proposal));
      return proposal && pool.view ? { kind: 'back', input: backingInput(pool.view, proposal) } : undefined;
    }
    default:
      return undefined;
  }
}

/** Takes each step as it comes, until the client shows `goal`. The choices are asked often, so they must not vary. */
export async function actUntil(
  phone: HeadlessPhone,
  poolId: string,
  goal: Step,
  choices?: Partial<Choices>,
): Promise<void> {
  const isReached = (): boolean => phone.step(poolId) === goal;
  const next = (): Action | undefined => nextAction(phone, poolId, choices);
  while (!isReached()) {
    const action = next();
    await (action ? phone.do(action) : phone.until(() => isReached() || next()));
  }
}
