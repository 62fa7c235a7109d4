import { isBefore, type PoolUpdate, type PoolView } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Viewer } from '../../foundation/handlers/reader';
import { voteTotals } from './totals';

/** A whole view has every open bid, but a closed one only if it is among this many most recent bids. */
const RECENT_BIDS = 50;

export const EMPTY_BIDS_VIEW: Pick<PoolUpdate, 'bids' | 'myVoteBidId'> = { bids: [], myVoteBidId: null };

/** `since` is the version that the phone holds, or null for a whole view. */
export async function bidsView(
  { db, pool, seat }: Viewer,
  since: number | null,
): Promise<typeof EMPTY_BIDS_VIEW> {
  if (isBefore(pool.stage, 'bidding')) return EMPTY_BIDS_VIEW;
  const myVote = await db
    .selectFrom('votes')
    .select('bid_id as bidId')
    .where('pool_id', '=', pool.id)
    .where('seat', '=', seat)
    .executeTakeFirst();
  const bids = await db
    .selectFrom('bids')
    .select(['id', 'amount_minor', 'label', 'status', 'created_at_ms', 'valid_until_ms', 'lot_kg'])
    .select(['phone', 'end_reason', 'passed_on_by_seat', 'phoned_id'])
    .where('pool_id', '=', pool.id)
    .where('round', '=', pool.round)
    .where((where) =>
      since === null
        ? where('status', 'in', ['open', 'accepted'])
            .or(
              'id',
              '>',
              sql<number>`(select max(id) from bids where pool_id = ${pool.id}) - ${RECENT_BIDS}`,
            )
            .or('id', '=', myVote?.bidId ?? null)
        : where('version', '>', since),
    )
    .orderBy('id')
    .execute();
  const totals = await voteTotals(db, pool.id, seat);
  const totalsByBid = new Map(totals.map((total) => [total.bidId, total]));
  return {
    bids: bids.map((bid) => ({
      id: bid.id,
      amountMinor: bid.amount_minor,
      label: bid.label,
      status: bid.status,
      createdAtMs: bid.created_at_ms,
      validUntilMs: bid.valid_until_ms,
      votedKg: totalsByBid.get(bid.id)?.votedKg ?? 0,
      votedHeads: totalsByBid.get(bid.id)?.votedHeads ?? 0,
      lotKg: bid.lot_kg,
      phone: bid.phone ?? undefined,
      endReason: bid.end_reason ?? undefined,
      hadMyVote: (bid.id === myVote?.bidId && !totalsByBid.has(bid.id)) || undefined,
      passedOnBySeat: bid.passed_on_by_seat ?? undefined,
      phonedId: (bid.passed_on_by_seat === seat && bid.phoned_id) || undefined,
    })),
    myVoteBidId: totals.find(({ hasMyVote }) => hasMyVote)?.bidId ?? null,
  };
}

export function acceptedBidView({ pool }: Viewer): PoolView['sale'] {
  const { accepted_bid_id: bidId, handover_code: handoverCode } = pool;
  return bidId && handoverCode ? { bidId, handoverCode } : null;
}
