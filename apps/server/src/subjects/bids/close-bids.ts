import type { BidStatus } from '@crop-pool/core';
import { sql, type RawBuilder } from 'kysely';
import type { LockedPool } from '../../foundation/pool/locked-pool';

/** Closes the open bids that match, and releases their votes. */
export async function closeBids(
  pool: LockedPool,
  status: Exclude<BidStatus, 'open' | 'accepted'>,
  match: RawBuilder<boolean> = sql`true`,
): Promise<void> {
  await sql`
    with closed as (
      update bids set status = ${status}, voted_kg = 0, voted_heads = 0, version = ${pool.version}
      where pool_id = ${pool.id} and status = 'open' and ${match} returning id)
    update entries set vote_bid_id = null
    where pool_id = ${pool.id} and vote_bid_id = any(array(select id from closed))`.execute(pool.tx);
  pool.announce();
}

export async function expireBids(pool: LockedPool): Promise<void> {
  // A bid that outlived the bidding was passed over, however late the server comes to look.
  const byMs = Math.min(pool.work.nowMs, pool.row.bidding_deadline_ms);
  if ((pool.row.next_expiry_ms ?? Infinity) > byMs) return;
  await closeBids(pool, 'expired', sql`valid_until_ms <= ${byMs}`);
  pool.set(
    await pool.tx
      .selectFrom('bids')
      .select(({ fn }) => fn.min<number | null>('valid_until_ms').as('next_expiry_ms'))
      .where('pool_id', '=', pool.id)
      .where('status', '=', 'open')
      .executeTakeFirstOrThrow(),
  );
}
