import { closeWeights } from '@crop-pool/core';
import { sql } from 'kysely';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { loadWeighings } from './weighings';

/** Makes these figures count, though no neighbour has matched them. */
async function fixWeights(pool: LockedPool, weights: { seat: number; kg: number | null }[]): Promise<void> {
  if (weights.length === 0) return;
  const fixed = { confirmer_seat: null, confirmed_at_ms: pool.nowMs };
  await pool.tx
    .insertInto('weights')
    .values(weights.map(({ seat, kg }) => ({ pool_id: pool.id, seat, confirmed_kg: kg, ...fixed })))
    .onConflict((conflict) =>
      conflict
        .constraint('weights_pkey')
        .doUpdateSet(({ ref }) => ({ confirmed_kg: ref('excluded.confirmed_kg'), ...fixed })),
    )
    .execute();
}

/** At settlement, gives each weight that is still open the figure that it ends with. */
export async function settleWeights(pool: LockedPool): Promise<void> {
  const changed = closeWeights(await loadWeighings(pool.tx, pool.id))
    .filter(({ closingKg, confirmedKg }) => closingKg !== confirmedKg)
    .map(({ seat, closingKg }) => ({ seat, kg: closingKg }));
  await fixWeights(pool, changed);
}

/** Carries out the group's decision to accept a late weight. The caller splits the bid again. */
export async function countLateWeight(pool: LockedPool, seat: number, kg: number): Promise<void> {
  await fixWeights(pool, [{ seat, kg }]);
  pool.announce();
}

/** Puts this round's weights on record, and clears them and their confirmations for the next. */
export async function archiveWeights(pool: LockedPool): Promise<void> {
  const columns = ['pool_id', 'seat', 'recorded_kg', 'confirmed_kg'] as const;
  await pool.tx
    .insertInto('earlier_weights')
    .columns([...columns, 'round'])
    .expression(({ selectFrom }) =>
      selectFrom('weights')
        .select([...columns, sql.lit(pool.row.round).as('round')])
        .where('pool_id', '=', pool.id),
    )
    .execute();
  await pool.tx.deleteFrom('weights').where('pool_id', '=', pool.id).execute();
  pool.resendWholeView();
}
