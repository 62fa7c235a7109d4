import { allocateMarked, countedKg, type Portion } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Handler } from '../../foundation/handlers/handler';
import type { Remainders } from '../../foundation/db/tables';
import { loadLot } from '../entries/lot';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { saleTerms } from '../../foundation/pool/terms';
import { shareView } from './share-view';

function remainderOf({ remainderRank, roundedUp }: Portion): Remainders['core'] {
  return { remainderRank, roundedUp };
}

async function acceptedMinor({ id, row, tx }: LockedPool): Promise<bigint> {
  const { rows } = await sql<{ amount_minor: bigint }>`
    select amount_minor from bids where pool_id = ${id} and id = ${row.accepted_bid_id}`.execute(tx);
  return rows[0]?.amount_minor as bigint;
}

/** Works the shares out from the pool's own records, and stores them as the next version. */
export async function storeAllocation(pool: LockedPool): Promise<void> {
  const final = pool.row.stage === 'settled';
  const [lot, bidMinor] = await Promise.all([loadLot(pool.tx, pool.id), acceptedMinor(pool)]);
  const split = allocateMarked(
    saleTerms(pool.row, bidMinor),
    lot.map((entry) => Object.assign(entry, { deliveredKg: countedKg(entry, final) })),
  );
  // Every weight is confirmed at 0 kg, so this same transaction goes on to cancel the pool.
  if ('refused' in split) return;

  const { pots } = split;
  pool.work.send(sql`
    insert into allocations (pool_id, provisional, bid_minor, core_pot_minor, premium_pot_minor, transport_pot_minor,
      total_kg, total_weight)
    values (${pool.id}, ${!final}, ${bidMinor}, ${pots.coreMinor}, ${pots.premiumMinor}, ${pots.transportMinor},
      ${split.totalKg}, ${split.totalWeight})
    on conflict (pool_id) do update set version = allocations.version + 1,
      provisional = excluded.provisional, total_kg = excluded.total_kg, total_weight = excluded.total_weight`);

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
  pool.work.send(sql`
    insert into shares select * from json_populate_recordset(null::shares, ${JSON.stringify(shares)})
    on conflict (pool_id, seat) do update set
      delivered_kg = excluded.delivered_kg, premium_weight = excluded.premium_weight,
      core_minor = excluded.core_minor, premium_minor = excluded.premium_minor,
      transport_minor = excluded.transport_minor, total_minor = excluded.total_minor, remainders = excluded.remainders
    where shares is distinct from excluded`);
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
