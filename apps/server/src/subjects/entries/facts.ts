import type { StageFacts } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';

export async function sealFacts({ tx, id, row }: LockedPool): Promise<StageFacts['seal']> {
  const count = tx.fn.countAll<number>();
  const members = tx
    .selectFrom('members')
    .select(count.as('count'))
    .where('pool_id', '=', id)
    .where('removed', '=', false);
  const counts = await tx
    .selectFrom('entries')
    .select([count.as('entryCount'), members.$asScalar().$notNull().as('memberCount')])
    .select(count.filterWhere('photo_stored', '=', true).as('photoCount'))
    .where('pool_id', '=', id)
    .where('status', '=', 'sealed')
    .executeTakeFirstOrThrow();
  return { ...counts, expectedCount: row.expected_farmers };
}

export function revealFacts({ tx, id }: LockedPool): Promise<StageFacts['reveal']> {
  return tx
    .selectFrom('entries')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('status', '=', 'sealed').as('sealedCount'),
      fn.countAll<number>().filterWhere('status', '=', 'revealed').as('revealedCount'),
    ])
    .where('pool_id', '=', id)
    .executeTakeFirstOrThrow();
}
