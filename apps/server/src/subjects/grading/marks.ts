import { markFarmers, type GradeRecord } from '@crop-pool/core';
import { sql } from 'kysely';
import { loadLot } from '../entries/lot';
import type { LockedPool } from '../../foundation/pool/locked-pool';

/** Stores the consensus and agreement of these entries. They rest on all grades of their own sacks and their assigned ones. */
export async function markEntries(pool: LockedPool, seats: number[]): Promise<void> {
  const { rows } = await sql<GradeRecord<number>>`
    select grader_seat as grader, sack_seat as sack, scores from assignments
    where pool_id = ${pool.id} and status <> 'excused' and sack_seat = any(${seats}::int[] || array(
      select sack_seat from assignments where pool_id = ${pool.id} and grader_seat = any(${seats})))`.execute(
    pool.tx,
  );
  const marksOf = markFarmers(rows);
  const marksBySeat = Object.fromEntries(seats.map((seat) => [seat, marksOf(seat)]));
  pool.work.send(sql`
    update entries set marks = ${marksBySeat}::jsonb -> seat::text
    where pool_id = ${pool.id} and seat = any(${seats}) and status = 'revealed'`);
}

/** Fixes what buyers bid for: the lot's weight, and each entry's marks. */
export async function markLot(pool: LockedPool): Promise<void> {
  const lot = await loadLot(pool.tx, pool.id);
  await markEntries(
    pool,
    lot.map(({ seat }) => seat),
  );
  pool.set({ lot_kg: lot.reduce((sum, entry) => sum + entry.revealedKg, 0) });
}
