import { HOUR_MS, LIMITS, Refusal } from '@crop-pool/core';
import type { Row, Sql } from '../../foundation/db/tables';
import type { Handler } from '../../foundation/handlers/handler';
import { randomHex } from '../../foundation/random';
import type { BuyerCaller } from '../../foundation/services/callers';
import type { Services } from '../../foundation/services/services';
import { closeBids } from './close-bids';
import { openBidFacts } from './facts';
import { offeredKg } from './totals';

/** The newest bid under a receipt token. A buyer keeps the same token when they replace a bid. */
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

async function limitRate(context: { services: Services; caller: BuyerCaller }): Promise<undefined> {
  const { address, poolId } = context.caller;
  context.services.limiter.take('bidsByAddressAndPool', `${address} ${poolId}`);
}

export const bid: Handler<'bid'> = {
  prepare: limitRate,
  async run({ pool, input }) {
    const lotKg = await offeredKg(pool.tx, pool.id);
    if (input.lotKg !== undefined && input.lotKg !== lotKg) throw new Refusal('lot_changed');
    if (input.receiptToken) {
      const { id } = await latestBid(pool.tx, pool.id, input.receiptToken);
      await closeBids(pool, 'withdrawn', (where) => where('id', '=', id));
    }
    if ((await openBidFacts(pool)).count >= LIMITS.openBids) throw new Refusal('too_many_bids');

    const bidId = pool.row.last_bid_id + 1;
    const receiptToken = input.receiptToken ?? randomHex(16);
    await pool.tx
      .insertInto('bids')
      .values({
        pool_id: pool.id,
        id: bidId,
        round: pool.row.round,
        amount_minor: input.amountMinor,
        label: input.label,
        receipt_token: receiptToken,
        lot_kg: lotKg,
        created_at_ms: pool.nowMs,
        valid_until_ms: pool.nowMs + input.validHours * HOUR_MS,
      })
      .execute();
    pool.set({ last_bid_id: bidId });
    pool.announce('bid-created');
    return { receiptToken };
  },
};

export const withdraw: Handler<'withdraw'> = {
  prepare: limitRate,
  async run({ pool, input }) {
    const { id, status } = await latestBid(pool.tx, pool.id, input.receiptToken);
    if (status !== 'open') throw new Refusal('bid_closed');
    await closeBids(pool, 'withdrawn', (where) => where('id', '=', id));
    return {};
  },
};
