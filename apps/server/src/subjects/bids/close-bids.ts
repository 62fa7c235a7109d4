import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Tables } from '../../foundation/db/tables';
import type { LockedPool } from '../../foundation/pool/locked-pool';

const ENDINGS = {
  expired: { status: 'expired' },
  withdrawn: { status: 'withdrawn' },
  replaced: { status: 'withdrawn', end_reason: 'replaced' },
  lapsed: { status: 'lapsed' },
  passed_over: { status: 'passed_over' },
  pushed_out: { status: 'passed_over', end_reason: 'pushed_out' },
} as const;

/** Closes the open bids that match, or all of them. Their votes stop counting, but stay so that voters can be told. */
export async function closeBids(
  pool: LockedPool,
  ending: keyof typeof ENDINGS,
  match: ExpressionOrFactory<Tables, 'bids', SqlBool> = (where) => where.lit(true),
): Promise<void> {
  const { numUpdatedRows } = await pool
    .updateTable('bids', { status: 'open' })
    .set(ENDINGS[ending])
    .where(match)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0n) pool.announce();
}

export async function expireBids(pool: LockedPool): Promise<void> {
  // A bid that was still valid when bidding closed is passed over, not expired, however late this runs.
  const byMs = Math.min(pool.nowMs, pool.row.bidding_deadline_ms);
  await closeBids(pool, 'expired', (where) => where('valid_until_ms', '<=', byMs));
}

/** Before a new round: releases the accepted bid and clears the votes. The bids stay on record under their round. */
export async function endRoundOfBids(pool: LockedPool): Promise<void> {
  await pool.delete('votes');
  pool.set({ accepted_bid_id: null, handover_code: null });
}
