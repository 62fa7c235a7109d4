import { payoutSheet, type BidView, type PayoutSheet, type PoolView } from '@crop-pool/core';
import { pendingActions, type Outbox } from './actions';

/** True until the pool has been read with the farmer back in it. Until then its view is from before the restore. */
export function isRejoining(outbox: Outbox, poolId: string): boolean {
  return pendingActions(outbox, poolId, 'rejoin').length > 0;
}

/** Names a bid across a restore, which can give its number to another. A phoned bid comes back under a new number. */
export function bidKey(bid: BidView): string {
  const { id, createdAtMs, passedOnBySeat, amountMinor, validUntilMs, label } = bid;
  return passedOnBySeat
    ? `${passedOnBySeat} ${amountMinor} ${validUntilMs} ${label}`
    : `${id} ${createdAtMs}`;
}

/** What a pool had before the server was restored from a backup, and does not have now. */
export interface RestoreLosses {
  /** Buyers' bids, which no phone can send again. Empty once the lot is sold again. */
  lostBids: BidView[];
  /** Open again, though their buyers had withdrawn them. */
  reopenedBids: BidView[];
  /** Null once the pool gives the same amounts again. */
  earlierSheet: PayoutSheet | null;
}

function isSuperseded(earlier: PayoutSheet, sheet: PayoutSheet | null): boolean {
  if (sheet?.final && !earlier.final) return true;
  const amounts = ({ final, mine, rows }: PayoutSheet): string =>
    [final, mine.toPayMinor, rows.map((row) => [row.seat, row.toPayMinor, row.heldBack])].join();
  return sheet !== null && amounts(sheet) === amounts(earlier);
}

/** `view` is null if the farmer's place in the pool is gone. */
export function restoreLosses(before: PoolView, view: PoolView | null): RestoreLosses {
  const earlier = payoutSheet(before);
  const isForSale = view && !view.sale && view.round <= before.round;
  const buyersBids = isForSale ? before.bids.filter(({ passedOnBySeat }) => !passedOnBySeat) : [];
  const statusNow = new Map(view?.bids.map((bid) => [bidKey(bid), bid.status]));
  return {
    lostBids: buyersBids.filter(
      (bid) => (bid.status === 'open' || bid.status === 'accepted') && !statusNow.has(bidKey(bid)),
    ),
    reopenedBids: buyersBids.filter(
      (bid) => bid.status === 'withdrawn' && statusNow.get(bidKey(bid)) === 'open',
    ),
    earlierSheet: earlier && !isSuperseded(earlier, view && payoutSheet(view)) ? earlier : null,
  };
}
