import { isUnusuallyHeavy, Refusal } from '@crop-pool/core';
import { onSeat } from '../../foundation/db/joins';
import type { Handler } from '../../foundation/handlers/handler';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { updateAllocation } from './allocation';

export async function deleteWeight(pool: LockedPool, seat: number): Promise<void> {
  await pool.tx.deleteFrom('weights').where('pool_id', '=', pool.id).where('seat', '=', seat).execute();
}

async function deleteConfirmations(
  pool: LockedPool,
  match: { seat: number; confirmer_seat?: number },
): Promise<void> {
  await pool.tx
    .deleteFrom('confirmations')
    .where((where) => where.and({ pool_id: pool.id, ...match }))
    .execute();
}

/** Makes the recorded weight the one that counts. */
async function confirmRecord(pool: LockedPool, seat: number, confirmerSeat: number): Promise<void> {
  await pool.tx
    .updateTable('weights')
    .set(({ ref }) => ({
      confirmed_kg: ref('recorded_kg'),
      confirmer_seat: confirmerSeat,
      confirmed_at_ms: pool.nowMs,
    }))
    .where('pool_id', '=', pool.id)
    .where('seat', '=', seat)
    .execute();
  // Otherwise the owner could later record a number that a neighbour once mistyped, and have it count.
  await deleteConfirmations(pool, { seat });
  await updateAllocation(pool);
  pool.announce();
}

export const delivery: Handler<'delivery'> = {
  async run({ pool, me: { seat }, input: { deliveredKg } }) {
    if (pool.row.grace_ends_at_ms !== null) throw new Refusal('stage_closed');
    const { confirmed_kg } = await pool.tx
      .insertInto('weights')
      .values({ pool_id: pool.id, seat, recorded_kg: deliveredKg })
      .onConflict((conflict) => conflict.constraint('weights_pkey').doUpdateSet({ recorded_kg: deliveredKg }))
      .returning('confirmed_kg')
      .executeTakeFirstOrThrow();
    const confirmation = await pool.tx
      .selectFrom('confirmations')
      .select('confirmer_seat')
      .where((where) => where.and({ pool_id: pool.id, seat, delivered_kg: deliveredKg }))
      .executeTakeFirst();
    if (confirmation) await confirmRecord(pool, seat, confirmation.confirmer_seat);
    return { confirmed: confirmation !== undefined || confirmed_kg === deliveredKg };
  },
};

export const confirm: Handler<'confirm'> = {
  seenByActorAlone: true,
  async run({ pool, me, input: { seat, deliveredKg, typed } }) {
    if (seat === me.seat) throw new Refusal('own_weight');
    const neighbour = await pool.tx
      .selectFrom('entries')
      .leftJoin('weights', onSeat('weights', 'entries'))
      .select(['qty_kg', 'recorded_kg', 'confirmed_kg'])
      .where('entries.pool_id', '=', pool.id)
      .where('entries.seat', '=', seat)
      .executeTakeFirst();
    if (!neighbour?.qty_kg) throw new Refusal('unknown_neighbour');
    if (!typed && isUnusuallyHeavy(deliveredKg, neighbour.qty_kg)) throw new Refusal('type_the_weight');

    if (neighbour.confirmed_kg === deliveredKg) {
      // Agreeing with the weight that already counts takes back any other number that this farmer gave.
      await deleteConfirmations(pool, { seat, confirmer_seat: me.seat });
      return { confirmed: true };
    }
    if (neighbour.recorded_kg === deliveredKg) {
      await confirmRecord(pool, seat, me.seat);
      return { confirmed: true };
    }
    await pool.tx
      .insertInto('confirmations')
      .values({ pool_id: pool.id, seat, confirmer_seat: me.seat, delivered_kg: deliveredKg })
      .onConflict((conflict) =>
        conflict.constraint('confirmations_pkey').doUpdateSet({ delivered_kg: deliveredKg }),
      )
      .execute();
    return { confirmed: false };
  },
};
