import type { StageFacts } from '@crop-pool/core';
import type { Row, Sql } from '../../foundation/db/tables';
import type { LockedPool } from '../../foundation/pool/locked-pool';

export async function biddingFacts({ row }: LockedPool): Promise<StageFacts['bidding']> {
  return { accepted: row.accepted_bid_id !== null };
}

export function openBidFacts({
  tx,
  id,
}: LockedPool): Promise<{ count: number; nextExpiryMs: number | null }> {
  return tx
    .selectFrom('bids')
    .select(({ fn }) => [fn.countAll<number>().as('count'), fn.min('valid_until_ms').as('nextExpiryMs')])
    .where('pool_id', '=', id)
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
}

/** Throws if the pool has accepted no bid. */
export function acceptedBid(db: Sql, pool: Row<'pools'>): Promise<Row<'bids'>> {
  return db
    .selectFrom('bids')
    .selectAll()
    .where('pool_id', '=', pool.id)
    .where('id', '=', pool.accepted_bid_id)
    .executeTakeFirstOrThrow();
}
