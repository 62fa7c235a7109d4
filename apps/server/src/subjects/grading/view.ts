import type { PoolUpdate } from '@crop-pool/core';
import type { Viewer } from '../../foundation/handlers/reader';

export const EMPTY_GRADING_VIEW: Pick<PoolUpdate, 'mySacks'> = { mySacks: [] };

export async function gradingView({ db, pool, seat }: Viewer): Promise<typeof EMPTY_GRADING_VIEW> {
  if (pool.stage !== 'grading') return EMPTY_GRADING_VIEW;
  const assigned = await db
    .selectFrom('assignments')
    .innerJoin('entries', (join) =>
      join.onRef('entries.pool_id', '=', 'assignments.pool_id').onRef('entries.seat', '=', 'sack_seat'),
    )
    .select(['sack_id', 'assignments.status'])
    .where('assignments.pool_id', '=', pool.id)
    .where('grader_seat', '=', seat)
    .where('assignments.status', '<>', 'excused')
    // Sack ids are random, so this order gives no hint of the owners.
    .orderBy('sack_id')
    .execute();
  return { mySacks: assigned.map((row) => ({ sackId: row.sack_id, graded: row.status === 'graded' })) };
}
