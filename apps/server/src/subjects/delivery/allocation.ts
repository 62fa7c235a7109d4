import { allocateMarked, countedKg, type Portion } from '@crop-pool/core';
import { sql, type NotNull } from 'kysely';
import { onSeat } from '../../foundation/db/joins';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { saleTerms } from '../../foundation/pool/terms';
import type { Remainders } from './tables';

function remainderOf({ remainderRank, roundedUp }: Portion): Remainders['core'] {
  return { remainderRank, roundedUp };
}

/** Splits the accepted bid by the pool's own records, and stores the shares as the allocation's next version. */
export async function storeAllocation(pool: LockedPool): Promise<void> {
  const final = pool.row.stage === 'settled';
  const bid = pool.selectFrom('bids').select('amount_minor').where('bids.id', '=', pool.row.accepted_bid_id);
  const lot = await pool
    .selectFrom('entries', { status: 'revealed' })
    .innerJoin('members', onSeat('members', 'entries'))
    .leftJoin('weights', onSeat('weights', 'entries'))
    .select(['entries.seat', 'farmer_id as id', 'marks', bid.as('bidMinor')])
    .select(['qty_kg as revealedKg', 'confirmed_kg as confirmedKg'])
    .$narrowType<{ id: NotNull; revealedKg: NotNull; marks: NotNull }>()
    .execute();
  const bidMinor = lot[0]?.bidMinor;
  if (!bidMinor) throw new Error('there is no accepted bid to split');
  const split = allocateMarked(
    saleTerms(pool.row, bidMinor),
    lot.map((entry) => ({ deliveredKg: countedKg(entry, final), ...entry })),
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
  await pool
    .insertInto('allocations', allocation)
    .onConflict((conflict) =>
      conflict
        .constraint('allocations_pkey')
        .doUpdateSet({ ...allocation, version: sql`allocations.version + 1` }),
    )
    .execute();
  await pool.upsert(
    'shares',
    split.shares.map(({ row, core, premium, transport, totalMinor }, tieOrder) => ({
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

/** The schema deletes the shares with it. */
export async function deleteAllocation(pool: LockedPool): Promise<void> {
  await pool.delete('allocations');
}
