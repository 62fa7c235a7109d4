import { closeWeights } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { loadWeighings } from './weighings';

/** Makes these figures count, though no neighbour has matched them. */
async function fixWeights(pool: LockedPool, weights: { seat: number; kg: number | null }[]): Promise<void> {
  const fixed = { confirmer_seat: null, confirmed_at_ms: pool.nowMs };
  const rows = weights.map(({ seat, kg }) => ({ seat, confirmed_kg: kg, ...fixed }));
  await pool.upsert('weights', rows);
}

/** At settlement, gives each weight that is still open the figure that it ends with. */
export async function settleWeights(pool: LockedPool): Promise<void> {
  const changed = closeWeights(await loadWeighings(pool))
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
  const weights = await pool.selectFrom('weights').select(['seat', 'recorded_kg', 'confirmed_kg']).execute();
  const earlier = weights.map((weight) => ({ ...weight, round: pool.row.round }));
  await pool.insertInto('earlier_weights', earlier).execute();
  await pool.delete('weights');
  pool.resendWholeView();
}
