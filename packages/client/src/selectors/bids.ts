import { coversCosts, UNKNOWN, type BidView } from '@crop-pool/core';
import type { PoolState } from '../api/state';
import { isWaiting, pendingActions, type Outbox } from './actions';

/** The bids that are open now and cover the premium and the transport. */
export function votableBids({ view, terms }: PoolState, nowMs: number): BidView[] {
  const { premiumRateBp, transportMinor } = terms;
  return (view?.bids ?? []).filter(
    ({ status, validUntilMs, amountMinor }) =>
      status === 'open' &&
      nowMs < validUntilMs &&
      coversCosts({ bidMinor: amountMinor, premiumRateBp, transportMinor }),
  );
}

/** `waiting`: the pool has not received the farmer's latest choice. */
export function myVote({ id, view }: PoolState, outbox: Outbox): { bidId: number | null; waiting: boolean } {
  const queued = pendingActions(outbox, id, 'vote').at(-1);
  const bidId = queued ? queued.input.bidId : (view?.myVoteBidId ?? null);
  return { bidId, waiting: !!queued && isWaiting(queued) };
}

/** The bid that had the farmer's vote when it was replaced, was withdrawn, lapsed or ran out of time. */
export function bidOfLostVote({ id, view }: PoolState, outbox: Outbox, nowMs: number): BidView | undefined {
  if (view?.stage !== 'bidding') return undefined;
  const queued = pendingActions(outbox, id, 'vote').at(-1);
  const bid = view.bids.find((each) =>
    queued ? each.id === queued.input.bidId : each.id === view.myVoteBidId || each.hadMyVote,
  );
  const stands = bid?.status === UNKNOWN || (bid?.status === 'open' && nowMs < bid.validUntilMs);
  return stands ? undefined : bid;
}

export type PhonedOffer = Pick<BidView, 'amountMinor' | 'label' | 'phone' | 'lotKg'>;

/** One of the farmer's own phoned bids as they last entered it, sent or not. */
export function myPhonedOffer(
  { id, view }: PoolState,
  outbox: Outbox,
  phonedId: string,
): PhonedOffer | undefined {
  const queued = pendingActions(outbox, id, 'phonedBid').findLast(({ input }) => input.phonedId === phonedId);
  return queued?.input.offer ?? view?.bids.findLast((bid) => bid.phonedId === phonedId);
}
