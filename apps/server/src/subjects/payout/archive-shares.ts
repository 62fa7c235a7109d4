import { onSeat } from '../../foundation/db/joins';
import type { LockedPool } from '../../foundation/pool/locked-pool';

/** Moves the round's shares and received marks to `past_shares`. Call it before the pool's round is raised. */
export async function archiveShares({ tx, id, row: { round } }: LockedPool): Promise<void> {
  const shares = await tx
    .selectFrom('shares')
    .innerJoin('allocations', 'allocations.pool_id', 'shares.pool_id')
    .leftJoin('received_marks', onSeat('received_marks', 'shares'))
    .select(['shares.pool_id', 'shares.seat', 'provisional', 'delivered_kg', 'premium_weight'])
    .select(['core_minor', 'premium_minor', 'transport_minor', 'received_minor'])
    .where('shares.pool_id', '=', id)
    .execute();
  const past = shares.map((share) => ({ ...share, round }));
  if (past.length > 0) await tx.insertInto('past_shares').values(past).execute();
  await tx.deleteFrom('received_marks').where('pool_id', '=', id).execute();
  await tx.deleteFrom('allocations').where('pool_id', '=', id).execute();
}

/** For an entry that leaves the sale: deletes its share and its received mark, in every round. */
export async function deleteShares({ tx, id }: LockedPool, seat: number): Promise<void> {
  for (const table of ['shares', 'received_marks', 'past_shares'] as const) {
    await tx.deleteFrom(table).where('pool_id', '=', id).where('seat', '=', seat).execute();
  }
}
