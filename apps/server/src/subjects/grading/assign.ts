import { assignSacks, shuffleRing } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { excuse } from './assignments';

type IsBlocked = (graderSeat: number, ownerSeat: number) => boolean;

/** Gives each farmer sacks to grade, and returns their seats in shuffled order. `id` is the farmerId. */
export async function assignGraders(
  pool: LockedPool,
  farmers: { id: string; seat: number }[],
  isBlocked: IsBlocked,
): Promise<number[]> {
  const seats = new Map(farmers.map(({ id, seat }) => [id, seat]));
  const seatOf = (farmerId: string): number => seats.get(farmerId) as number;
  const ring = shuffleRing([...seats.keys()], pool.row.shuffle_seed);
  const rows = assignSacks(ring, (grader, owner) => isBlocked(seatOf(grader), seatOf(owner))).map(
    ({ grader, sack }) => ({ pool_id: pool.id, grader_seat: seatOf(grader), sack_seat: seatOf(sack) }),
  );
  // There are none if everyone has blocked everyone else.
  if (rows.length > 0) await pool.tx.insertInto('assignments').values(rows).execute();
  return ring.map(seatOf);
}

/**
 * Excuses an ungraded assignment, and assigns the allowed sack with the fewest graders in its place, if there is one.
 * Returns false if there was no such assignment.
 */
export async function replaceSack(
  pool: LockedPool,
  graderSeat: number,
  sackSeat: number,
  isBlocked: IsBlocked,
): Promise<boolean> {
  const excused = await excuse(pool, { grader_seat: graderSeat, sack_seat: sackSeat, status: 'open' });
  if (excused.length === 0) return false;

  const sacks = await pool.tx
    .selectFrom('entries')
    .select('seat')
    .where('pool_id', '=', pool.id)
    .where('seat', '<>', graderSeat)
    .where('status', '=', 'revealed')
    .where('photo_state', 'in', ['shown', 'hidden_from_buyers'])
    .orderBy('shuffle_place')
    .execute();
  const assigned = await pool.tx
    .selectFrom('assignments')
    .select(({ fn }) => [
      'sack_seat',
      fn.countAll<number>().filterWhere('status', '<>', 'excused').as('graderCount'),
      fn.countAll<number>().filterWhere('grader_seat', '=', graderSeat).as('toThisGrader'),
    ])
    .where('pool_id', '=', pool.id)
    .groupBy('sack_seat')
    .execute();
  const bySack = new Map(assigned.map((row) => [row.sack_seat, row]));
  const graderCount = (seat: number): number => bySack.get(seat)?.graderCount ?? 0;
  const [next] = sacks
    .filter(({ seat }) => !bySack.get(seat)?.toThisGrader && !isBlocked(graderSeat, seat))
    .sort((a, b) => graderCount(a.seat) - graderCount(b.seat));
  if (!next) return true;
  await pool.tx
    .insertInto('assignments')
    .values({ pool_id: pool.id, grader_seat: graderSeat, sack_seat: next.seat })
    .execute();
  return true;
}
