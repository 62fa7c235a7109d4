import { Refusal } from '@crop-pool/core';
import { sql, type RawBuilder } from 'kysely';
import type { Row } from '../../foundation/db/tables';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import type { Match } from '../../foundation/pool/pool-tables';

/** A condition on `assignments` that picks out one grader's assignment of one sack. */
export function isAssignment(pool: LockedPool, graderSeat: number, sackId: string): RawBuilder<boolean> {
  return sql`pool_id = ${pool.id} and grader_seat = ${graderSeat}
    and sack_seat = (select seat from entries where sack_id = ${sackId} and pool_id = ${pool.id})`;
}

/** Finds an assignment whether it is open, graded or excused. Throws `not_assigned` if there never was one. */
export function findAssignment(
  pool: LockedPool,
  graderSeat: number,
  sackId: string,
): Promise<Pick<Row<'assignments'>, 'sack_seat' | 'status'>> {
  return pool.tx
    .selectFrom('assignments')
    .select(['sack_seat', 'status'])
    .where(isAssignment(pool, graderSeat, sackId))
    .executeTakeFirstOrThrow(() => new Refusal('not_assigned'));
}

/** Excuses the assignments that match, dropping any grades among them. Returns their graders' seats. */
export async function excuse(pool: LockedPool, match: Match<'assignments'>): Promise<number[]> {
  const excused = await pool
    .updateTable('assignments', match)
    .set({ status: 'excused', scores: null, graded_at_ms: null })
    .returning('grader_seat')
    .execute();
  return excused.map((row) => row.grader_seat);
}

/** For a photo that can no longer be seen: nobody loses premium for leaving it ungraded. Grades given before stay. */
export async function excuseGraders(pool: LockedPool, sackSeat: number): Promise<void> {
  if (pool.row.stage !== 'grading') return;
  await excuse(pool, { sack_seat: sackSeat, status: 'open' });
  pool.announce();
}
