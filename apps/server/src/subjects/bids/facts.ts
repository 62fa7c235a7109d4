import type { StageFacts } from '@crop-pool/core';
import type { Row } from '../../foundation/db/tables';
import type { Viewer } from '../../foundation/handlers/reader';
import type { LockedPool } from '../../foundation/pool/locked-pool';

export async function biddingFacts({ row }: LockedPool): Promise<StageFacts['bidding']> {
  return { accepted: row.accepted_bid_id !== null };
}

export function openBidFacts(pool: LockedPool): Promise<{ count: number; nextExpiryMs: number | null }> {
  return pool
    .selectFrom('bids', { status: 'open' })
    .select(({ fn }) => [fn.countAll<number>().as('count'), fn.min('valid_until_ms').as('nextExpiryMs')])
    .executeTakeFirstOrThrow();
}

/** Throws if the pool has accepted no bid. */
export function acceptedBid({ tables, pool }: Viewer): Promise<Row<'bids'>> {
  return tables
    .selectFrom('bids', { round: pool.round, status: 'accepted' })
    .selectAll()
    .executeTakeFirstOrThrow();
}
