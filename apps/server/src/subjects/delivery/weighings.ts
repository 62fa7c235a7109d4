import type { SellerWeighing } from '@crop-pool/core';
import { sql } from 'kysely';
import { onSeat } from '../../foundation/db/joins';
import type { PoolTables } from '../../foundation/pool/pool-tables';

/** The highest unmatched confirmation, for a query that joins `weights`. */
export const vouchedKg = sql<number | null>`(
  select max(delivered_kg) from confirmations
  where confirmations.pool_id = weights.pool_id and confirmations.seat = weights.seat)`;

/** What is known of the weight of each entry in the lot. */
export function loadWeighings(pool: PoolTables): Promise<(SellerWeighing & { seat: number })[]> {
  return pool
    .selectFrom('entries', { status: 'revealed' })
    .innerJoin('members', onSeat('members', 'entries'))
    .leftJoin('weights', onSeat('weights', 'entries'))
    .select(['entries.seat', 'qty_kg as revealedKg', 'recorded_kg as recordedKg'])
    .select(['confirmed_kg as confirmedKg', vouchedKg.as('vouchedKg')])
    .select(sql<boolean>`account_id is null`.as('isDeleted'))
    .execute();
}
