import { coversCosts, type BidView } from '@crop-pool/core';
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
