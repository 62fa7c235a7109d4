import type { StageFacts } from '@crop-pool/core';
import { sql } from 'kysely';
import { onSeat } from '../../foundation/db/joins';
import type { Sql } from '../../foundation/db/tables';

export function deliveryFacts(db: Sql, poolId: string): Promise<StageFacts['delivery']> {
  return db
    .selectFrom('entries')
    .leftJoin('weights', onSeat('weights', 'entries'))
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('confirmed_kg', 'is', null).as('unconfirmedCount'),
      fn
        .countAll<number>()
        .filterWhere('recorded_kg', '>', 0)
        .filterWhereRef('recorded_kg', 'is distinct from', 'confirmed_kg')
        .as('awaitingCount'),
      sql<number>`coalesce(sum(confirmed_kg), 0)`.as('confirmedKg'),
    ])
    .where('entries.pool_id', '=', poolId)
    .where('status', '=', 'revealed')
    .executeTakeFirstOrThrow();
}
