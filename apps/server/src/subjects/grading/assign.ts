import { assignSacks, shuffleRing } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';

/**
 * Gives each farmer their sacks to grade. `id` is the farmerId.
 * No sack is added later, or a member could reach every photo by reporting each in turn.
 */
export async function assignGraders(
  pool: LockedPool,
  farmers: { id: string; seat: number }[],
  isBlocked: (graderSeat: number, ownerSeat: number) => boolean,
): Promise<void> {
  const seats = new Map(farmers.map(({ id, seat }) => [id, seat]));
  const seatOf = (farmerId: string): number => seats.get(farmerId) as number;
  const ring = shuffleRing([...seats.keys()], pool.row.shuffle_seed);
  const rows = assignSacks(ring, (grader, owner) => isBlocked(seatOf(grader), seatOf(owner))).map(
    ({ grader, sack }) => ({ grader_seat: seatOf(grader), sack_seat: seatOf(sack) }),
  );
  await pool.insertInto('assignments', rows).execute();
}
