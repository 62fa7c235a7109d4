import { allocateMarked, countedKg, type Portion } from '@crop-pool/core';
import { sql, type NotNull } from 'kysely';
import { onSeat } from '../../foundation/db/joins';
import type { Row } from '../../foundation/db/tables';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { saleTerms } from '../../foundation/pool/terms';
import type { Remainders } from './tables';

function remainderOf({ remainderRank, roundedUp }: Portion): Remainders['core'] {
  return { remainderRank, roundedUp };
}

async function storeShares(pool: LockedPool, shares: Row<'shares'>[]): Promise<void> {
  await pool.tx
    .insertInto('shares')
    .values(shares)
    .onConflict((conflict) =>
      conflict
        .constraint('shares_pkey')
        .doUpdateSet(({ ref }) => ({
          tie_order: ref('excluded.tie_order'),
          delivered_kg: ref('excluded.delivered_kg'),
          premium_weight: ref('excluded.premium_weight'),
          core_minor: ref('excluded.core_minor'),
          premium_minor: ref('excluded.premium_minor'),
          transport_minor: ref('excluded.transport_minor'),
          total_minor: ref('excluded.total_minor'),
          remainders: ref('excluded.remainders'),
        }))
        .where(sql<boolean>`shares is distinct from excluded`),
    )
    .execute();
}

/** Splits the bid by the pool's own records, and stores the shares as the allocation's next version. */
export async function storeAllocation(pool: LockedPool, bidMinor: bigint): Promise<void> {
  const final = pool.row.stage === 'settled';
  const lot = await pool.tx
    .selectFrom('entries')
    .innerJoin('members', onSeat('members', 'entries'))
    .leftJoin('weights', onSeat('weights', 'entries'))
    .select([
      'entries.seat',
      'farmer_id as id',
      'qty_kg as revealedKg',
      'confirmed_kg as confirmedKg',
      'marks',
    ])
    .where('entries.pool_id', '=', pool.id)
    .where('status', '=', 'revealed')
    .$narrowType<{ id: NotNull; revealedKg: NotNull; marks: NotNull }>()
    .execute();
  const split = allocateMarked(
    saleTerms(pool.row, bidMinor),
    lot.map((entry) => ({ ...entry, deliveredKg: countedKg(entry, final) })),
  );
  // Every weight is confirmed at 0 kg. The pool is about to be cancelled, unless a correction waits.
  if ('refused' in split) return;

  const allocation = {
    provisional: !final,
    bid_minor: bidMinor,
    core_pot_minor: split.pots.coreMinor,
    premium_pot_minor: split.pots.premiumMinor,
    transport_pot_minor: split.pots.transportMinor,
    total_kg: split.totalKg,
    total_weight: split.totalWeight,
  };
  await pool.tx
    .insertInto('allocations')
    .values({ pool_id: pool.id, ...allocation })
    .onConflict((conflict) =>
      conflict
        .constraint('allocations_pkey')
        .doUpdateSet({ ...allocation, version: sql`allocations.version + 1` }),
    )
    .execute();
  await storeShares(
    pool,
    split.shares.map(({ row, core, premium, transport, totalMinor }, tieOrder) => ({
      pool_id: pool.id,
      seat: row.farmer.seat,
      tie_order: tieOrder,
      delivered_kg: row.deliveredKg,
      premium_weight: row.premiumWeight,
      core_minor: core.amountMinor,
      premium_minor: premium.amountMinor,
      transport_minor: transport.amountMinor,
      total_minor: totalMinor,
      remainders: {
        core: remainderOf(core),
        premium: remainderOf(premium),
        transport: remainderOf(transport),
      },
    })),
  );
}

/** Splits the same bid again, after a weight is confirmed, a member is removed or the pool settles. */
export async function updateAllocation(pool: LockedPool): Promise<void> {
  const { bid_minor } = await pool.tx
    .selectFrom('allocations')
    .select('bid_minor')
    .where('pool_id', '=', pool.id)
    .executeTakeFirstOrThrow();
  await storeAllocation(pool, bid_minor);
}

/** The schema deletes the shares with it. */
export async function deleteAllocation(pool: LockedPool): Promise<void> {
  await pool.tx.deleteFrom('allocations').where('pool_id', '=', pool.id).execute();
}
