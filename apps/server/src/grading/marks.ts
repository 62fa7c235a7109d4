import { markFarmers } from '@crop-pool/core';
import { sql } from 'kysely';
import { loadLot } from '../entries/lot';
import type { LockedPool } from '../pools/locked-pool';

/** Fixes what buyers bid for: the lot's weight, and each entry's consensus and agreement. */
export async function markLot(pool: LockedPool): Promise<void> {
  const records = await pool.tx
    .selectFrom('assignments')
    .select(['grader_seat as grader', 'sack_seat as sack', 'scores'])
    .where('pool_id', '=', pool.id)
    .where('status', '<>', 'excused')
    .execute();
  const marksOf = markFarmers(records);
  const lot = await loadLot(pool.tx, pool.id);
  const marksBySeat = Object.fromEntries(lot.map(({ seat }) => [seat, marksOf(seat)]));
  await sql`update entries set marks = ${marksBySeat}::jsonb -> seat::text where pool_id = ${pool.id}`.execute(
    pool.tx,
  );
  pool.set({ lot_kg: lot.reduce((sum, entry) => sum + entry.revealedKg, 0) });
}
