import type { StageFacts } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';

export function gradingFacts(pool: LockedPool): Promise<StageFacts['grading']> {
  return pool
    .selectFrom('assignments', { status: 'open' })
    .select(pool.tx.fn.countAll<number>().as('gradesOwed'))
    .executeTakeFirstOrThrow();
}
