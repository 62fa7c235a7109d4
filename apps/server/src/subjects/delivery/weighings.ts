import type { SellerWeighing } from '@crop-pool/core';
import { sql } from 'kysely';
import { onSeat } from '../../foundation/db/joins';
import type { Sql } from '../../foundation/db/tables';

/** The highest unmatched confirmation, for a query that joins `weights`. */
export const vouchedKg = sql<number | null>`(
  select max(delivered_kg) from confirmations
  where confirmations.pool_id = weights.pool_id and confirmations.seat = weights.seat)`;

/** What is known of the weight of each entry in the lot. */
export function loadWeighings(db: Sql, poolId: string): Promise<(SellerWeighing & { seat: number })[]> {
  return db
    .selectFrom('entries')
    .innerJoin('members', onSeat('members', 'entries'))
    .leftJoin('weights', onSeat('weights', 'entries'))
    .select((eb) => [
      'entries.seat',
      'qty_kg as revealedKg',
      'recorded_kg as recordedKg',
      'confirmed_kg as confirmedKg',
      vouchedKg.as('vouchedKg'),
      eb('account_id', 'is', null).$castTo<boolean>().as('isDeleted'),
    ])
    .where('entries.pool_id', '=', poolId)
    .where('status', '=', 'revealed')
    .execute();
}
