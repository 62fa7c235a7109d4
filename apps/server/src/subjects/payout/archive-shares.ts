import { onSeat } from '../../foundation/db/joins';
import type { LockedPool } from '../../foundation/pool/locked-pool';

/** Moves the round's shares and received marks to `past_shares`. Call it before the pool's round is raised. */
export async function archiveShares(pool: LockedPool): Promise<void> {
  const shares = await pool
    .selectFrom('shares')
    .innerJoin('allocations', 'allocations.pool_id', 'shares.pool_id')
    .leftJoin('received_marks', onSeat('received_marks', 'shares'))
    .select(['shares.seat', 'provisional', 'delivered_kg', 'premium_weight'])
    .select(['core_minor', 'premium_minor', 'transport_minor', 'received_minor'])
    .execute();
  const past = shares.map((share) => ({ ...share, round: pool.row.round }));
  await pool.insertInto('past_shares', past).execute();
  await pool.delete('received_marks');
  await pool.delete('allocations');
}

/** For an entry that leaves the sale: deletes its share and its received mark, in every round. */
export async function deleteShares(pool: LockedPool, seat: number): Promise<void> {
  for (const table of ['shares', 'received_marks', 'past_shares'] as const)
    await pool.delete(table, { seat });
}
