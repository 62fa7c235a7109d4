import type { Marks } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Sql } from '../../foundation/db/tables';

export interface LotEntry {
  seat: number;
  /** The farmerId. */
  id: string;
  revealedKg: number;
  confirmedKg: number | null;
  /** Set from the end of grading. */
  marks: Marks;
}

/** The revealed entries. */
export async function loadLot(db: Sql, poolId: string): Promise<LotEntry[]> {
  const { rows } = await sql<{ lot: LotEntry[] | null }>`
    select json_agg(entry) as lot from (
      select seat, farmer_id as id, qty_kg as "revealedKg", confirmed_kg as "confirmedKg", marks
      from entries join members using (pool_id, seat)
      where pool_id = ${poolId} and status = 'revealed') entry`.execute(db);
  return rows[0]?.lot ?? [];
}
