import { markFarmers, type Marks } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';

/** Works out, for each of these seats, the consensus on its sack and its agreement with other graders. */
export async function computeMarks(pool: LockedPool, seats: number[]): Promise<Record<number, Marks>> {
  const grades = await pool
    .selectFrom('assignments')
    .select(['grader_seat as grader', 'sack_seat as sack', 'scores'])

    .where('status', '<>', 'excused')
    .execute();
  const marksOf = markFarmers(grades);
  return Object.fromEntries(seats.map((seat) => [seat, marksOf(seat)]));
}
