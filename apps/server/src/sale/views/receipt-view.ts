import { fields, Refusal, type BidStatus } from '@crop-pool/core';
import type { Row, Sql } from '../../foundation/db/tables';
import { PoolTables } from '../../foundation/pool/pool-tables';
import { latestBid } from '../../subjects/bids/bid';
import { deliveryFacts } from '../../subjects/delivery/facts';
import type { Lot } from './buyer-view';

export interface Offer {
  amountMinor: bigint;
  label: string;
  phone?: string;
  lotKg: number;
  validUntilMs: number;
}

/**
 * A bid's status, as its buyer is told it. An accepted bid becomes `settled`, `cancelled` with the sale, or `released`
 * by a new round. One that was passed over for no bid that still stands is `not_chosen`.
 */
export type BidState = BidStatus | 'settled' | 'cancelled' | 'released' | 'pushed_out' | 'not_chosen';

function stateOf({ status, round, end_reason }: Row<'bids'>, lot: Lot): BidState {
  if (end_reason === 'pushed_out') return end_reason;
  const isPastRound = round < lot.round;
  if (status === 'passed_over') return isPastRound || !lot.hasAcceptedBid ? 'not_chosen' : status;
  if (status !== 'accepted') return status;
  if (isPastRound) return 'released';
  return lot.stage === 'settled' || lot.stage === 'cancelled' ? lot.stage : status;
}

/** It has no number and no votes: both would tell of rival bids. */
export interface OwnBid extends Offer {
  receiptToken: string;
  state: BidState;
  placedAtMs: number;
}

export async function loadOwnBid(db: Sql, lot: Lot, receiptToken: string): Promise<OwnBid> {
  if (!fields.token.safeParse(receiptToken).success) throw new Refusal('unknown_receipt');
  const bid = await latestBid(db, lot.poolId, receiptToken);
  return {
    receiptToken,
    state: stateOf(bid, lot),
    amountMinor: bid.amount_minor,
    label: bid.label,
    phone: bid.phone ?? undefined,
    lotKg: bid.lot_kg,
    placedAtMs: bid.created_at_ms,
    validUntilMs: bid.valid_until_ms,
  };
}

export interface Handover {
  code: string;
  /** Exact once the pool has settled. Until then it is rounded down to a tenth of the lot. */
  confirmedKg: number;
}

/** For the winner alone, and only while the sale stands. */
export async function loadHandover(db: Sql, lot: Lot, { state, lotKg }: OwnBid): Promise<Handover | null> {
  if (state !== 'accepted' && state !== 'settled') return null;
  // By round too, or a buyer released a moment ago could be shown the next winner's code.
  const pool = await db
    .selectFrom('pools')
    .select('handover_code as code')
    .where((where) => where.and({ id: lot.poolId, round: lot.round }))
    .executeTakeFirst();
  if (!pool?.code) return null;
  const { confirmedKg } = await deliveryFacts(new PoolTables(db, lot.poolId));
  // An exact running total would give away each farmer's weight, as the step between two readings.
  const tenths = Math.floor((10 * confirmedKg) / lotKg);
  return {
    code: pool.code,
    confirmedKg: state === 'settled' ? confirmedKg : Math.floor((tenths * lotKg) / 10),
  };
}
