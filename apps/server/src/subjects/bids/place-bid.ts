import { hash } from 'node:crypto';
import { bidToPushOut, LIMITS, Refusal } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { termsOf } from '../../foundation/pool/terms';
import { closeBids } from './close-bids';
import { openBidFacts } from './facts';
import { offeredKg } from './totals';

/** Whose bid it is: a buyer's, by their receipt, or that of the farmer who took the call. */
export type BidOwner = { receipt_token: string } | { phoned_id: string; passed_on_by_seat: number };

interface NewBid {
  amountMinor: bigint;
  label: string;
  phone?: string;
  validUntilMs: number;
  /** The weight that the price was meant for. */
  lotKg?: number;
}

/** Two bytes tell one sender's flood from the other bids, and are too few to lead back to an address. */
function tagOf(senderInPool: string): number {
  return hash('sha256', senderInPool, 'buffer').readUInt16BE();
}

async function makeRoom(pool: LockedPool): Promise<void> {
  if ((await openBidFacts(pool)).count < LIMITS.openBids) return;
  const unvoted = await pool
    .selectFrom('bids', { status: 'open' })
    .select(['id', 'amount_minor as amountMinor', 'sender_tag as sender'])
    .where('id', 'not in', pool.selectFrom('votes').select('bid_id'))
    .execute();
  const { id } = bidToPushOut(unvoted, termsOf(pool.row));
  await closeBids(pool, 'pushed_out', (where) => where('id', '=', id));
}

/** Adds a bid in place of its owner's open one. `sender` is the address or the member that it counts against. */
export async function placeBid(
  pool: LockedPool,
  owner: BidOwner,
  sender: string,
  bid: NewBid,
): Promise<void> {
  const lotKg = await offeredKg(pool);
  if (bid.lotKg !== undefined && bid.lotKg !== lotKg) throw new Refusal('lot_changed');
  const senderInPool = `${sender} ${pool.id}`;
  pool.services.limiter.take('bidsByAddressAndPool', senderInPool);
  await closeBids(pool, 'replaced', (where) => where.and(owner));
  await makeRoom(pool);

  const id = pool.row.last_bid_id + 1;
  await pool
    .insertInto('bids', {
      ...owner,
      id,
      round: pool.row.round,
      amount_minor: bid.amountMinor,
      label: bid.label,
      phone: bid.phone,
      sender_tag: tagOf(senderInPool),
      lot_kg: lotKg,
      created_at_ms: pool.nowMs,
      valid_until_ms: bid.validUntilMs,
    })
    .execute();
  pool.set({ last_bid_id: id });
  pool.announce('bid-created');
}
