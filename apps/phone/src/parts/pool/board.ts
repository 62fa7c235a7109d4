import { votableBids, type PoolState } from '@crop-pool/client';
import type { BidView } from '@crop-pool/core';

export interface BoardLine {
  bid: BidView;
  /** `open` takes votes. `too_low` is open too, but does not cover the premium and transport. */
  status: BidView['status'] | 'too_low';
}

const RANKS: Partial<Record<BoardLine['status'], number>> = { accepted: 3, open: 2, too_low: 1 };

/** The accepted bid, then those that take votes, then the rest. Highest first, and oldest first among equals. */
export function boardLines(pool: PoolState, nowMs: number): BoardLine[] {
  const votable = new Set(votableBids(pool, nowMs));
  const statusOf = (bid: BidView): BoardLine['status'] => {
    if (bid.status !== 'open' || votable.has(bid)) return bid.status;
    return nowMs >= bid.validUntilMs ? 'expired' : 'too_low';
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
