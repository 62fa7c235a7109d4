import { shareOf, type Portion, type ShareView } from '@crop-pool/core';
import type { PoolTables } from '../../foundation/pool/pool-tables';
import type { Remainders } from './tables';

/** A seller's stored share. There is one during delivery and after settlement. */
export async function readShare(pool: PoolTables, seat: number): Promise<ShareView> {
  const stored = await pool
    .selectFrom('shares', { seat })
    .innerJoin('allocations', 'allocations.pool_id', 'shares.pool_id')
    .selectAll()
    .executeTakeFirstOrThrow();
  const portion = (part: keyof Remainders): Portion => ({
    amountMinor: stored[`${part}_minor`],
    ...stored.remainders[part],
  });
  return {
    version: stored.version,
    provisional: stored.provisional,
    bidMinor: stored.bid_minor,
    pots: {
      coreMinor: stored.core_pot_minor,
      premiumMinor: stored.premium_pot_minor,
      transportMinor: stored.transport_pot_minor,
    },
    totalKg: stored.total_kg,
    totalWeight: stored.total_weight,
    deliveredKg: stored.delivered_kg,
    premiumWeight: stored.premium_weight,
    ...shareOf(portion('core'), portion('premium'), portion('transport')),
  };
}
