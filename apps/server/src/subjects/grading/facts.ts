import type { StageFacts } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';

export function gradingFacts({ tx, id }: LockedPool): Promise<StageFacts['grading']> {
  return tx
    .selectFrom('assignments')
    .select(tx.fn.countAll<number>().as('gradesOwed'))
    .where('pool_id', '=', id)
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
}
