import { votableBids, type PoolState } from '@crop-pool/client';
import type { BidStatus, BidView } from '@crop-pool/core';

export interface BoardLine {
  bid: BidView;
  /** `open` takes votes. `too_low` is open too, but does not cover the premium and transport. */
  standing: BidStatus | 'too_low';
}

const PLACES: Partial<Record<BoardLine['standing'], number>> = { accepted: 3, open: 2, too_low: 1 };

/** The accepted bid, then those that take votes, then the rest. Highest first, and oldest first among equals. */
export function boardLines(pool: PoolState, nowMs: number): BoardLine[] {
  const votable = new Set(votableBids(pool, nowMs));
  const standingOf = (bid: BidView): BoardLine['standing'] => {
    if (bid.status !== 'open' || votable.has(bid)) return bid.status;
    return nowMs >= bid.validUntilMs ? 'expired' : 'too_low';
  };
  return (pool.view?.bids ?? [])
    .map((bid) => ({ bid, standing: standingOf(bid) }))
    .sort(
      (a, b) =>
        (PLACES[b.standing] ?? 0) - (PLACES[a.standing] ?? 0) ||
        Number(b.bid.amountMinor - a.bid.amountMinor) ||
        a.bid.id - b.bid.id,
    );
}
