import { HOUR_MS, Refusal } from '@crop-pool/core';
import type { Row, Sql } from '../../foundation/db/tables';
import type { Handler } from '../../foundation/handlers/handler';
import { randomHex } from '../../foundation/random';
import type { BuyerCaller } from '../../foundation/services/callers';
import type { Services } from '../../foundation/services/services';
import { closeBids } from './close-bids';
import { placeBid } from './place-bid';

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

/** Bounds the load. Repeats, refusals and withdrawals count only here, and not against the far lower limit on bids. */
async function limitRequests(context: { services: Services; caller: BuyerCaller }): Promise<undefined> {
  const { address, poolId } = context.caller;
  context.services.limiter.take('requestsByAddressAndPool', `${address} ${poolId}`);
}

export const bid: Handler<'bid'> = {
  prepare: limitRequests,
  async run({ pool, caller, input: { receiptToken: heldToken, validHours, ...offer } }) {
    // Refuses a token that this server did not give out.
    if (heldToken) await latestBid(pool.tx, pool.id, heldToken);
    const receiptToken = heldToken ?? randomHex(16);
    const validUntilMs = pool.nowMs + validHours * HOUR_MS;
    await placeBid(pool, { receipt_token: receiptToken }, caller.address, { ...offer, validUntilMs });
    return { receiptToken };
  },
};

export const withdraw: Handler<'withdraw'> = {
  prepare: limitRequests,
  async run({ pool, input: { receiptToken, placedAtMs } }) {
    const { id, status, created_at_ms } = await latestBid(pool.tx, pool.id, receiptToken);
    const isAnother = placedAtMs !== undefined && placedAtMs !== created_at_ms;
    if (status !== 'open' || isAnother) throw new Refusal('bid_closed');
    await closeBids(pool, 'withdrawn', (where) => where('id', '=', id));
    return {};
  },
};
