import { isUnusuallyHeavy, Refusal, type CommandInput, type CommandResult } from '@crop-pool/core';
import { onSeat } from '../../foundation/db/joins';
import type { Handler } from '../../foundation/handlers/handler';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { updateAllocation } from './allocation';

type Weighed = CommandResult<'delivery'>;

async function deleteConfirmations(
  pool: LockedPool,
  match: { seat?: number; confirmer_seat?: number; delivered_kg?: number },
): Promise<void> {
  await pool.tx
    .deleteFrom('confirmations')
    .where((where) => where.and({ pool_id: pool.id, ...match }))
    .execute();
}

/** For an entry that leaves the sale. A weight that only its owner confirmed must be confirmed again. */
export async function deleteWeight(pool: LockedPool, seat: number): Promise<void> {
  for (const table of ['weights', 'earlier_weights'] as const) {
    await pool.tx.deleteFrom(table).where('pool_id', '=', pool.id).where('seat', '=', seat).execute();
  }
  await deleteConfirmations(pool, { confirmer_seat: seat });
  await pool.tx
    .updateTable('weights')
    .set({ confirmed_kg: null, confirmer_seat: null, confirmed_at_ms: null })
    .where((where) => where.and({ pool_id: pool.id, confirmer_seat: seat }))
    .execute();
}

/** Once a second neighbour has given the same figure, the weight stands whatever becomes of the first. */
async function confirmAgain(pool: LockedPool, seat: number, confirmerSeat: number): Promise<void> {
  await pool.tx
    .updateTable('weights')
    .set({ confirmer_seat: null })
    .where((where) => where.and({ pool_id: pool.id, seat }))
    .where('confirmer_seat', '<>', confirmerSeat)
    .execute();
}

/**
 * Makes the recorded weight the one that counts. Confirmations of other figures stay, since the correction that one
 * of them saw may still be waiting on the owner's phone.
 */
async function confirmRecord(
  pool: LockedPool,
  seat: number,
  kg: number,
  confirmerSeat: number | null,
): Promise<void> {
  await pool.tx
    .updateTable('weights')
    .set({ confirmed_kg: kg, confirmer_seat: confirmerSeat, confirmed_at_ms: pool.nowMs })
    .where('pool_id', '=', pool.id)
    .where('seat', '=', seat)
    .execute();
  await deleteConfirmations(pool, { seat, delivered_kg: kg });
  await updateAllocation(pool);
}

/** Stores the owner's figure. Until the pool ends, it counts at once if a neighbour has given the same one. */
export async function recordWeight(pool: LockedPool, seat: number, kg: number): Promise<Weighed> {
  const { confirmed_kg } = await pool.tx
    .insertInto('weights')
    .values({ pool_id: pool.id, seat, recorded_kg: kg })
    .onConflict((conflict) => conflict.constraint('weights_pkey').doUpdateSet({ recorded_kg: kg }))
    .returning('confirmed_kg')
    .executeTakeFirstOrThrow();
  if (confirmed_kg === kg) {
    // The owner has taken a correction back, so those who disputed it now agree with the record.
    await deleteConfirmations(pool, { seat, delivered_kg: kg });
    return { confirmed: true };
  }
  const [confirmerSeat, secondSeat] = pool.row.stage === 'delivery' ? await confirmersOf(pool, seat, kg) : [];
  if (confirmerSeat) await confirmRecord(pool, seat, kg, secondSeat ? null : confirmerSeat);
  return { confirmed: confirmerSeat !== undefined };
}

/** The neighbours who have given exactly this figure for an entry. */
export async function confirmersOf(pool: LockedPool, seat: number, kg: number): Promise<number[]> {
  const rows = await pool.tx
    .selectFrom('confirmations')
    .select('confirmer_seat')
    .where((where) => where.and({ pool_id: pool.id, seat, delivered_kg: kg }))
    .orderBy('confirmer_seat')
    .execute();
  return rows.map((row) => row.confirmer_seat);
}

/** Stores what a neighbour saw, in place of any figure that they gave before. Until the pool ends, a match counts. */
export async function confirmWeight(
  pool: LockedPool,
  confirmerSeat: number,
  { seat, deliveredKg: kg, typed }: CommandInput<'confirm'>,
): Promise<Weighed> {
  if (seat === confirmerSeat) throw new Refusal('own_weight');
  const owner = await pool.tx
    .selectFrom('entries')
    .leftJoin('weights', onSeat('weights', 'entries'))
    .select(['qty_kg', 'recorded_kg', 'confirmed_kg'])
    .where('entries.pool_id', '=', pool.id)
    .where('entries.seat', '=', seat)
    .executeTakeFirst();
  if (!owner?.qty_kg) throw new Refusal('unknown_neighbour');
  if (!typed && isUnusuallyHeavy(kg, owner.qty_kg)) throw new Refusal('type_the_weight');

  const wasConfirmed = owner.confirmed_kg === kg;
  if (owner.recorded_kg === kg && (wasConfirmed || pool.row.stage === 'delivery')) {
    await deleteConfirmations(pool, { seat, confirmer_seat: confirmerSeat });
    if (wasConfirmed) await confirmAgain(pool, seat, confirmerSeat);
    else await confirmRecord(pool, seat, kg, confirmerSeat);
    return { confirmed: true };
  }
  await pool.tx
    .insertInto('weights')
    .values({ pool_id: pool.id, seat })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await pool.tx
    .insertInto('confirmations')
    .values({ pool_id: pool.id, seat, confirmer_seat: confirmerSeat, delivered_kg: kg })
    .onConflict((conflict) => conflict.constraint('confirmations_pkey').doUpdateSet({ delivered_kg: kg }))
    .execute();
  return { confirmed: wasConfirmed };
}

export const delivery: Handler<'delivery'> = {
  async run({ pool, me, input }) {
    if (pool.row.grace_ends_at_ms !== null) throw new Refusal('stage_closed');
    return recordWeight(pool, me.seat, input.deliveredKg);
  },
};

export const confirm: Handler<'confirm'> = {
  run: ({ pool, me, input }) => confirmWeight(pool, me.seat, input),
};
