import { isUnusuallyHeavy, Refusal } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Handler } from '../../foundation/handlers/handler';
import type { Row } from '../../foundation/db/tables';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { storeAllocation } from './allocation';

async function countWeight(
  pool: LockedPool,
  seat: number,
  deliveredKg: number,
  confirmerSeat: number,
): Promise<void> {
  pool.updateEntry(seat, {
    recorded_kg: deliveredKg,
    confirmed_kg: deliveredKg,
    confirmer_seat: confirmerSeat,
    confirmed_at_ms: pool.work.nowMs,
    version: pool.version,
  });
  // Otherwise a neighbour's old slip of the thumb could later be cashed by recording that number.
  pool.work.send(sql`delete from confirmations where pool_id = ${pool.id} and seat = ${seat}`);
  pool.stepsDone();
  await storeAllocation(pool);
  pool.announce();
}

export const delivery: Handler<'delivery'> = {
  async run({ pool, me: { seat, entry }, input: { deliveredKg } }) {
    if (pool.row.grace_ends_at_ms !== null) throw new Refusal('stage_closed');
    const { rows } = await sql<{ confirmer_seat: number }>`
      select confirmer_seat from confirmations
      where pool_id = ${pool.id} and seat = ${seat} and delivered_kg = ${deliveredKg}`.execute(pool.tx);
    const [witness] = rows;
    if (witness) await countWeight(pool, seat, deliveredKg, witness.confirmer_seat);
    else pool.updateEntry(seat, { recorded_kg: deliveredKg, version: pool.version });
    return { confirmed: witness !== undefined || entry.confirmed_kg === deliveredKg };
  },
};

export const confirm: Handler<'confirm'> = {
  seenByActorAlone: true,
  async run({ pool, me, input: { seat, deliveredKg, typed } }) {
    if (seat === me.seat) throw new Refusal('own_weight');
    const { rows } = await sql<Pick<Row<'entries'>, 'qty_kg' | 'recorded_kg' | 'confirmed_kg'>>`
      select qty_kg, recorded_kg, confirmed_kg from entries
      where pool_id = ${pool.id} and seat = ${seat}`.execute(pool.tx);
    const [neighbour] = rows;
    if (!neighbour?.qty_kg) throw new Refusal('unknown_neighbour');
    if (!typed && isUnusuallyHeavy(deliveredKg, neighbour.qty_kg)) throw new Refusal('type_the_weight');

    const mine = { pool_id: pool.id, seat, confirmer_seat: me.seat };
    if (neighbour.confirmed_kg === deliveredKg) {
      // Agreeing with the weight that stands takes back any other number that this farmer gave.
      await pool.tx
        .deleteFrom('confirmations')
        .where((where) => where.and(mine))
        .execute();
      return { confirmed: true };
    }
    if (neighbour.recorded_kg === deliveredKg) {
      await countWeight(pool, seat, deliveredKg, me.seat);
      return { confirmed: true };
    }
    await pool.tx
      .insertInto('confirmations')
      .values({ ...mine, delivered_kg: deliveredKg })
      .onConflict((conflict) =>
        conflict.constraint('confirmations_pkey').doUpdateSet({ delivered_kg: deliveredKg }),
      )
      .execute();
    return { confirmed: false };
  },
};
