import { HOUR_MS, LIMITS, Refusal } from '@crop-pool/core';
import { sql } from 'kysely';
import type { BuyerCaller } from '../../entry-points/http/callers';
import type { Handler } from '../../foundation/handlers/handler';
import type { Row, Sql } from '../../foundation/db/tables';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { randomHex } from '../../foundation/random';
import type { Services } from '../../foundation/services/services';
import { closeBids } from './close-bids';

/** A receipt token stays with its buyer through replacements. This is the newest bid under it. */
export function latestBid(db: Sql, poolId: string, receiptToken: string): Promise<Row<'bids'>> {
  return db
    .selectFrom('bids')
    .selectAll()
    .where('receipt_token', '=', receiptToken)
    .where('pool_id', '=', poolId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow(() => new Refusal('unknown_receipt'));
}

async function checkRoom(pool: LockedPool): Promise<void> {
  if (pool.row.last_bid_id < LIMITS.openBids) return;
  const { count } = await pool.tx
    .selectFrom('bids')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('pool_id', '=', pool.id)
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  if (count >= LIMITS.openBids) throw new Refusal('too_many_bids');
}

async function limitRate({
  services,
  caller,
}: {
  services: Services;
  caller: BuyerCaller;
}): Promise<undefined> {
  services.limiter.take('bidsByAddressAndPool', `${caller.address} ${caller.poolId}`);
}

export const bid: Handler<'bid'> = {
  prepare: limitRate,
  async run({ pool, input }) {
    const { lot_kg, last_bid_id, next_expiry_ms } = pool.row;
    if (input.lotKg !== undefined && input.lotKg !== lot_kg) throw new Refusal('lot_changed');
    if (input.receiptToken) {
      const earlier = await latestBid(pool.tx, pool.id, input.receiptToken);
      await closeBids(pool, 'withdrawn', sql`id = ${earlier.id}`);
    }
    await checkRoom(pool);

    const bidId = last_bid_id + 1;
    const receiptToken = input.receiptToken ?? randomHex(16);
    const validUntilMs = pool.work.nowMs + input.validHours * HOUR_MS;
    await pool.tx
      .insertInto('bids')
      .values({
        pool_id: pool.id,
        id: bidId,
        amount_minor: input.amountMinor,
        label: input.label,
        receipt_token: receiptToken,
        lot_kg,
        created_at_ms: pool.work.nowMs,
        valid_until_ms: validUntilMs,
        version: pool.version,
      })
      .execute();
    pool.set({ last_bid_id: bidId, next_expiry_ms: Math.min(validUntilMs, next_expiry_ms ?? Infinity) });
    pool.announce('bid-created');
    return { receiptToken };
  },
};

export const withdraw: Handler<'withdraw'> = {
  prepare: limitRate,
  async run({ pool, input }) {
    const { id, status } = await latestBid(pool.tx, pool.id, input.receiptToken);
    if (status !== 'open') throw new Refusal('bid_closed');
    await closeBids(pool, 'withdrawn', sql`id = ${id}`);
    return {};
  },
};
