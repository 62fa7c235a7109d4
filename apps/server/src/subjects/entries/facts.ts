import type { StageFacts } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';

export async function sealFacts(pool: LockedPool): Promise<StageFacts['seal']> {
  const count = pool.tx.fn.countAll<number>();
  const members = pool.selectFrom('members', { removed: false }).select(count.as('count'));
  const counts = await pool
    .selectFrom('entries', { status: 'sealed' })
    .select([count.as('entryCount'), members.$asScalar().$notNull().as('memberCount')])
    .select(count.filterWhere('photo_stored', '=', true).as('photoCount'))
    .executeTakeFirstOrThrow();
  return { ...counts, expectedCount: pool.row.expected_farmers };
}

export function revealFacts(pool: LockedPool): Promise<StageFacts['reveal']> {
  const count = pool.tx.fn.countAll<number>();
  return pool
    .selectFrom('entries')
    .select(count.filterWhere('status', '=', 'sealed').as('sealedCount'))
    .select(count.filterWhere('status', '=', 'revealed').as('revealedCount'))
    .executeTakeFirstOrThrow();
}
