import { votableBids, type PoolState } from '@crop-pool/client';
import { UNKNOWN, type BidEndReason, type BidView } from '@crop-pool/core';

type Ending = Exclude<BidView['status'], 'open'> | BidEndReason;

/** How a bid ended. One that the saved view still shows as open has run out of time since. */
export function endingOf({ status, endReason }: BidView): Ending {
  if (status === 'open') return 'expired';
  return endReason && endReason !== UNKNOWN ? endReason : status;
}

export interface BoardLine {
  bid: BidView;
  /** `open` takes votes. `too_low` is open too, but does not cover the premium and transport. */
  status: 'open' | 'too_low' | Ending;
}

const RANKS: Partial<Record<BoardLine['status'], number>> = { accepted: 3, open: 2, too_low: 1 };

/** The accepted bid, then those that take votes, then the rest. Highest first, and oldest first among equals. */
export function boardLines(pool: PoolState, nowMs: number): BoardLine[] {
  const votable = new Set(votableBids(pool, nowMs));
  const statusOf = (bid: BidView): BoardLine['status'] => {
    if (votable.has(bid)) return 'open';
    return bid.status === 'open' && nowMs < bid.validUntilMs ? 'too_low' : endingOf(bid);
  };
  return (pool.view?.bids ?? [])
    .map((bid) => ({ bid, status: statusOf(bid) }))
    .sort(
      (a, b) =>
        (RANKS[b.status] ?? 0) - (RANKS[a.status] ?? 0) ||
        Number(b.bid.amountMinor - a.bid.amountMinor) ||
        a.bid.id - b.bid.id,
    );
}
