import { awaitsConfirmation, isUnusuallyHeavy, QUERIES, Refusal, type Grade } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Session } from '../../foundation/services/tokens';
import type { Row } from '../../foundation/db/tables';
import type { Reader } from '../../foundation/handlers/reader';
import { admit } from './reads';
import { saleTerms } from '../../foundation/pool/terms';
import type { Services } from '../../foundation/services/services';
import { shareView } from '../../subjects/delivery/share-view';

type BookRow = Row<'allocations'> &
  Row<'shares'> &
  Pick<Row<'members'>, 'alias'> &
  Pick<Row<'entries'>, 'photo_hash' | 'commitment' | 'recorded_kg' | 'confirmed_kg'> & {
    farmer_id: string;
    qty_kg: number;
    grade: Grade;
    salt: string;
    marks: NonNullable<Row<'entries'>['marks']>;
    accepted_bid_id: number;
    accepted_minor: bigint;
  };

interface Books {
  pool: Row<'pools'>;
  /** In tie order. */
  rows: BookRow[];
  mine: BookRow;
}

async function openBooks(
  services: Services,
  viewer: Session,
  poolId: string,
  name: 'audit' | 'payout',
): Promise<Books> {
  const pool = await admit(services, viewer, poolId, QUERIES[name]);
  const { rows } = await sql<BookRow>`
    select a.*, s.*, alias, farmer_id, qty_kg, grade, salt, photo_hash, commitment, marks, recorded_kg, confirmed_kg,
      b.id as accepted_bid_id, b.amount_minor as accepted_minor
    from allocations a join shares s using (pool_id) join members using (pool_id, seat) join entries using (pool_id, seat)
    join bids b on b.pool_id = a.pool_id and b.id = ${pool.accepted_bid_id}
    where a.pool_id = ${poolId} order by tie_order`.execute(services.db.sql);
  const mine = rows.find(({ seat }) => seat === pool.seat);
  // The pool was cancelled between the two reads.
  if (!mine) throw new Refusal('stage_closed');
  return { pool, rows, mine };
}

export const audit: Reader<'audit'> = async (services, caller, { poolId }) => {
  const { pool, rows, mine } = await openBooks(services, caller, poolId, 'audit');
  return {
    ...saleTerms(pool, mine.accepted_minor),
    bidId: mine.accepted_bid_id,
    openings: rows
      .toSorted((a, b) => a.seat - b.seat)
      .map((row) => ({
        seat: row.seat,
        farmerId: row.farmer_id,
        qtyKg: row.qty_kg,
        grade: row.grade,
        photoHash: row.photo_hash,
        salt: row.salt,
        commitment: row.commitment,
        confirmedKg: row.confirmed_kg,
      })),
    rows: rows.map((row) => ({
      deliveredKg: row.delivered_kg,
      premiumWeight: row.premium_weight,
      totalMinor: row.total_minor,
    })),
    myRow: rows.indexOf(mine),
    marks: mine.marks,
    share: shareView(mine),
  };
};

function unconfirmedKg({
  recorded_kg: recordedKg,
  confirmed_kg: confirmedKg,
  qty_kg,
  provisional,
}: BookRow): number | null {
  if (!awaitsConfirmation({ recordedKg, confirmedKg })) return null;
  // Its confirmer must type what the scale showed, not copy it from this sheet.
  return provisional && isUnusuallyHeavy(recordedKg ?? 0, qty_kg) ? null : recordedKg;
}

export const payout: Reader<'payout'> = async (services, caller, { poolId }) => {
  const { pool, rows, mine } = await openBooks(services, caller, poolId, 'payout');
  return {
    ...saleTerms(pool, mine.bid_minor),
    version: mine.version,
    provisional: mine.provisional,
    rows: rows.map((row) => ({
      seat: row.seat,
      alias: row.alias,
      deliveredKg: row.delivered_kg,
      premiumWeight: row.premium_weight,
      unconfirmedKg: unconfirmedKg(row),
      keptMinor: row.core_minor + row.premium_minor,
      transportMinor: row.transport_minor,
      totalMinor: row.total_minor,
    })),
  };
};
