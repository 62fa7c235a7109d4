import { fields, gradeMixKg, Refusal } from '@crop-pool/core';
import type { CancelReason, GradeMixKg, NewPoolTerms, Stage } from '@crop-pool/core';
import type { Sql } from '../../foundation/db/tables';
import { offeredKg } from '../../subjects/bids/totals';
import { loadMarkedLot } from '../../subjects/entries/lot';
import { PoolTables } from '../../foundation/pool/pool-tables';
import { termsOf } from '../../foundation/pool/terms';
import { readCurrentPool } from '../stages/deadlines';
import type { Services } from '../../foundation/services/services';

// This file and receipt-view.ts decide what a buyer sees. Pages are drawn from these shapes, never from rows.

export interface Lot extends NewPoolTerms {
  poolId: string;
  token: string;
  stage: Stage;
  round: number;
  hasAcceptedBid: boolean;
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
    round: pool.round,
    hasAcceptedBid: pool.accepted_bid_id !== null,
    cancelReason: pool.cancel_reason,
    totalKg: await offeredKg(new PoolTables(services.db.sql, pool.id)),
    nowMs: services.clock.nowMs(),
  };
}

export interface Grades {
  farmerCount: number;
  mixKg: GradeMixKg;
}

export async function loadGrades(db: Sql, { poolId }: Lot): Promise<Grades> {
  const sacks = await loadMarkedLot(new PoolTables(db, poolId));
  return { farmerCount: sacks.length, mixKg: gradeMixKg(sacks) };
}

/** Sack ids are random, so their order says nothing of who joined or sealed first. */
export function shownPhotos(
  db: Sql,
  { poolId }: Lot,
  onlySackId?: string,
): Promise<{ sackId: string; entryId: string }[]> {
  const shown = new PoolTables(db, poolId)
    .selectFrom('entries', { status: 'revealed', photo_state: 'shown' })
    .select(['sack_id as sackId', 'id as entryId']);
  return (onlySackId ? shown.where('sack_id', '=', onlySackId) : shown.orderBy('sack_id')).execute();
}

export async function shownSackIds(db: Sql, lot: Lot): Promise<string[]> {
  return (await shownPhotos(db, lot)).map(({ sackId }) => sackId);
}
