import { allocateMarked, countedKg, type Portion } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Handler } from '../commands/handler';
import type { Remainders } from '../db/tables';
import { loadLot } from '../entries/lot';
import type { LockedPool } from '../pools/locked-pool';
import { saleTerms } from '../pools/terms';
import { shareView } from './share-view';

function remainderOf({ remainderRank, roundedUp }: Portion): Remainders['core'] {
  return { remainderRank, roundedUp };
}

/** Works the shares out from the pool's own records, and stores them as the next version. */
export async function storeAllocation(pool: LockedPool): Promise<void> {
  const final = pool.row.stage === 'settled';
  const { amount_minor: bidMinor } = await pool.tx
    .selectFrom('bids')
    .select('amount_minor')
    .where('pool_id', '=', pool.id)
    .where('id', '=', pool.row.accepted_bid_id)
    .executeTakeFirstOrThrow();
  const lot = await loadLot(pool.tx, pool.id);
  const split = allocateMarked(
    saleTerms(pool.row, bidMinor),
    lot.map((entry) => Object.assign(entry, { deliveredKg: countedKg(entry, final) })),
  );
  // Every weight is confirmed at 0 kg, so this same transaction goes on to cancel the pool.
  if ('refused' in split) return;

  const figures = {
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
    .values({ pool_id: pool.id, ...figures })
    .onConflict((conflict) =>
      conflict.column('pool_id').doUpdateSet({ ...figures, version: sql`allocations.version + 1` }),
    )
    .execute();

  const shares = split.shares.map(({ row, core, premium, transport, totalMinor }, tieOrder) => ({
    pool_id: pool.id,
    seat: row.farmer.seat,
    tie_order: tieOrder,
    delivered_kg: row.deliveredKg,
    premium_weight: String(row.premiumWeight),
    core_minor: String(core.amountMinor),
    premium_minor: String(premium.amountMinor),
    transport_minor: String(transport.amountMinor),
    total_minor: String(totalMinor),
    remainders: { core: remainderOf(core), premium: remainderOf(premium), transport: remainderOf(transport) },
  }));
  await sql`
    insert into shares select * from json_populate_recordset(null::shares, ${JSON.stringify(shares)})
    on conflict (pool_id, seat) do update set
      delivered_kg = excluded.delivered_kg, premium_weight = excluded.premium_weight,
      core_minor = excluded.core_minor, premium_minor = excluded.premium_minor,
      transport_minor = excluded.transport_minor, total_minor = excluded.total_minor, remainders = excluded.remainders
    where shares is distinct from excluded`.execute(pool.tx);
}

/** Each change of a weight stores its allocation in the same transaction, so the stored one is always current. */
export const allocate: Handler<'allocate'> = {
  seenByActorAlone: true,
  async run({ pool, me }) {
    const stored = await pool.tx
      .selectFrom('shares')
      .innerJoin('allocations', 'allocations.pool_id', 'shares.pool_id')
      .selectAll()
      .where('shares.pool_id', '=', pool.id)
      .where('seat', '=', me.seat)
      .executeTakeFirstOrThrow();
    return { share: shareView(stored) };
  },
};
