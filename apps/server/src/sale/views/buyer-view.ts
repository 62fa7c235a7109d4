import { fields, gradeMixKg, Refusal } from '@crop-pool/core';
import type { BidStatus, CancelReason, GradeMixKg, PoolTerms, Stage } from '@crop-pool/core';
import { latestBid } from '../../subjects/bids/bid';
import type { Sql } from '../../foundation/db/tables';
import { offeredKg } from '../../subjects/bids/totals';
import { deliveryFacts } from '../../subjects/delivery/facts';
import { loadMarkedLot } from '../../subjects/entries/lot';
import { termsOf } from '../../foundation/pool/terms';
import { readCurrentPool } from '../stages/deadlines';
import type { Services } from '../../foundation/services/services';

// This file decides what a buyer sees. Pages are drawn from these shapes, never from rows.

export interface Lot extends PoolTerms {
  poolId: string;
  token: string;
  stage: Stage;
  cancelReason: CancelReason | null;
  totalKg: number;
  /** When it was read. */
  nowMs: number;
}

export async function openLot(services: Services, linkEnd: string): Promise<Lot> {
  // A link cut from a message often brings the sentence's punctuation along.
  const token = fields.token.safeParse(linkEnd.toLowerCase().replace(/\W/g, '')).data;
  const pool = token && (await readCurrentPool(services, { buyer_token: token }));
  if (!pool) throw new Refusal('not_found');
  return {
    ...termsOf(pool),
    poolId: pool.id,
    token,
    stage: pool.stage,
    cancelReason: pool.cancel_reason,
    totalKg: await offeredKg(services.db.sql, pool.id),
    nowMs: services.clock.nowMs(),
  };
}

export interface Grades {
  sackCount: number;
  mixKg: GradeMixKg;
}

export async function loadGrades(db: Sql, { poolId }: Lot): Promise<Grades> {
  const sacks = await loadMarkedLot(db, poolId);
  return { sackCount: sacks.length, mixKg: gradeMixKg(sacks) };
}

/** Sack ids are random, so their order says nothing of who joined or sealed first. */
export function shownPhotos(
  db: Sql,
  { poolId }: Lot,
  onlySackId?: string,
): Promise<{ sackId: string; entryId: string }[]> {
  const shown = db
    .selectFrom('entries')
    .select(['sack_id as sackId', 'id as entryId'])
    .where('pool_id', '=', poolId)
    .where('status', '=', 'revealed')
    .where('photo_state', '=', 'shown');
  return (onlySackId ? shown.where('sack_id', '=', onlySackId) : shown.orderBy('sack_id')).execute();
}

export async function shownSackIds(db: Sql, lot: Lot): Promise<string[]> {
  return (await shownPhotos(db, lot)).map(({ sackId }) => sackId);
}

export interface Offer {
  amountMinor: bigint;
  label: string;
  lotKg: number;
  validUntilMs: number;
}

/** It has no number and no votes: both would tell of rival bids. */
export interface OwnBid extends Offer {
  receiptToken: string;
  status: BidStatus;
  placedAtMs: number;
}

export async function loadOwnBid(db: Sql, { poolId }: Lot, receiptToken: string): Promise<OwnBid> {
  if (!fields.token.safeParse(receiptToken).success) throw new Refusal('unknown_receipt');
  const bid = await latestBid(db, poolId, receiptToken);
  return {
    receiptToken,
    status: bid.status,
    amountMinor: bid.amount_minor,
    label: bid.label,
    lotKg: bid.lot_kg,
    placedAtMs: bid.created_at_ms,
    validUntilMs: bid.valid_until_ms,
  };
}

export interface Handover {
  code: string;
  confirmedKg: number;
}

/** For the winner alone, and only while the sale stands. */
export async function loadHandover(db: Sql, lot: Lot, bid: OwnBid): Promise<Handover | null> {
  if (bid.status !== 'accepted' || lot.stage === 'cancelled') return null;
  const { handover_code: code } = await db
    .selectFrom('pools')
    .select('handover_code')
    .where('id', '=', lot.poolId)
    .executeTakeFirstOrThrow();
  return code ? { code, confirmedKg: (await deliveryFacts(db, lot.poolId)).confirmedKg } : null;
}
