import { isUnusuallyHeavy, Refusal, type CommandInput, type CommandResult } from '@crop-pool/core';
import { sql, type AliasedRawBuilder } from 'kysely';
import { onSeat } from '../../foundation/db/joins';
import type { Handler } from '../../foundation/handlers/handler';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { storeAllocation } from './allocation';

type Weighed = CommandResult<'delivery'>;

/** For an entry that leaves the sale. A weight that only its owner confirmed must be confirmed again. */
export async function deleteWeight(pool: LockedPool, seat: number): Promise<void> {
  await pool.delete('weights', { seat });
  await pool.delete('earlier_weights', { seat });
  await pool.delete('confirmations', { confirmer_seat: seat });
  const unconfirmed = { confirmed_kg: null, confirmer_seat: null, confirmed_at_ms: null };
  await pool.update('weights', { confirmer_seat: seat }, unconfirmed);
}

/** Makes the recorded weight the one that counts. */
async function confirmRecord(
  pool: LockedPool,
  seat: number,
  kg: number,
  confirmerSeat: number | null,
): Promise<void> {
  const confirmed = { confirmed_kg: kg, confirmer_seat: confirmerSeat, confirmed_at_ms: pool.nowMs };
  await pool.update('weights', { seat }, confirmed);
  await storeAllocation(pool);
}

/** A column with the seats of the neighbours who have given exactly this figure for an entry. */
function confirmerSeats(pool: LockedPool, seat: number, kg: number): AliasedRawBuilder<number[], 'seats'> {
  const given = pool.selectFrom('confirmations', { seat, delivered_kg: kg });
  return sql<number[]>`array${given.select('confirmer_seat').orderBy('confirmer_seat')}`.as('seats');
}

export async function confirmersOf(pool: LockedPool, seat: number, kg: number): Promise<number[]> {
  return (await pool.tx.selectNoFrom(confirmerSeats(pool, seat, kg)).executeTakeFirstOrThrow()).seats;
}

/** Stores the owner's figure. Until the pool ends, it counts at once if a neighbour has given the same one. */
export async function recordWeight(pool: LockedPool, seat: number, kg: number): Promise<Weighed> {
  const { confirmed_kg, seats } = await pool
    .insertInto('weights', { seat, recorded_kg: kg })
    .onConflict((conflict) => conflict.constraint('weights_pkey').doUpdateSet({ recorded_kg: kg }))
    .returning(['confirmed_kg', confirmerSeats(pool, seat, kg)])
    .executeTakeFirstOrThrow();
  // The two are equal if the owner has taken a correction back.
  if (confirmed_kg !== kg) {
    const [confirmerSeat, secondSeat] = seats;
    if (!confirmerSeat || pool.row.stage !== 'delivery') return { confirmed: false };
    await confirmRecord(pool, seat, kg, secondSeat ? null : confirmerSeat);
  }
  // Confirmations of other figures stay, since the correction that one of them saw may still be on the owner's phone.
  await pool.delete('confirmations', { seat, delivered_kg: kg });
  return { confirmed: true };
}

/** Stores what a neighbour saw, in place of any figure that they gave before. Until the pool ends, a match counts. */
export async function confirmWeight(
  pool: LockedPool,
  confirmerSeat: number,
  { seat, deliveredKg: kg, typed }: CommandInput<'confirm'>,
): Promise<Weighed> {
  if (seat === confirmerSeat) throw new Refusal('own_weight');
  const owner = await pool
    .selectFrom('entries', { seat })
    .leftJoin('weights', onSeat('weights', 'entries'))
    .select(['qty_kg', 'recorded_kg', 'confirmed_kg', 'confirmer_seat'])
    .executeTakeFirst();
  if (!owner?.qty_kg) throw new Refusal('unknown_neighbour');
  if (!typed && isUnusuallyHeavy(kg, owner.qty_kg)) throw new Refusal('type_the_weight');

  const wasConfirmed = owner.confirmed_kg === kg;
  if (owner.recorded_kg === kg && (wasConfirmed || pool.row.stage === 'delivery')) {
    await pool.delete('confirmations', { seat, confirmer_seat: confirmerSeat });
    if (!wasConfirmed) await confirmRecord(pool, seat, kg, confirmerSeat);
    // Once a second neighbour has given the same figure, the weight stands whatever becomes of the first.
    else if (owner.confirmer_seat !== confirmerSeat)
      await pool.update('weights', { seat }, { confirmer_seat: null });
    return { confirmed: true };
  }
  await pool.upsert('weights', { seat });
  await pool.upsert('confirmations', { seat, confirmer_seat: confirmerSeat, delivered_kg: kg });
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
