import type { BidStatus } from '@crop-pool/core';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Tables } from '../../foundation/db/tables';
import type { LockedPool } from '../../foundation/pool/locked-pool';

/** Closes the open bids that match, or all of them, and deletes the votes for them. */
export async function closeBids(
  pool: LockedPool,
  status: Exclude<BidStatus, 'open' | 'accepted'>,
  match: ExpressionOrFactory<Tables, 'bids', SqlBool> = (where) => where.lit(true),
): Promise<void> {
  const closed = await pool.tx
    .updateTable('bids')
    .set({ status })
    .where('pool_id', '=', pool.id)
    .where('status', '=', 'open')
    .where(match)
    .returning('id')
    .execute();
  if (closed.length === 0) return;
  const bidIds = closed.map(({ id }) => id);
  await pool.tx.deleteFrom('votes').where('pool_id', '=', pool.id).where('bid_id', 'in', bidIds).execute();
  pool.announce();
}

export async function expireBids(pool: LockedPool): Promise<void> {
  // A bid that was still valid when bidding closed is passed over, not expired, however late this runs.
  const byMs = Math.min(pool.nowMs, pool.row.bidding_deadline_ms);
  await closeBids(pool, 'expired', (where) => where('valid_until_ms', '<=', byMs));
}

/** Before a new round: releases the accepted bid and clears the votes. The bids stay on record under their round. */
export async function endRoundOfBids(pool: LockedPool): Promise<void> {
  await pool.tx.deleteFrom('votes').where('pool_id', '=', pool.id).execute();
  pool.set({ accepted_bid_id: null, handover_code: null });
}
