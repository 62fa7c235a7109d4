import { commit, type Opening } from '@crop-pool/core';
import type { Row } from '../../foundation/db/tables';
import type { Handler } from '../../foundation/handlers/handler';
import type { LockedPool } from '../../foundation/pool/locked-pool';

/** Reveals a sealed entry if the opening matches its commitment, and returns whether it did. */
export async function revealIfMatching(
  pool: LockedPool,
  entry: Pick<Row<'entries'>, 'seat' | 'commitment' | 'photo_hash'>,
  farmerId: string,
  opening: Opening,
): Promise<boolean> {
  if (commit({ poolId: pool.id, farmerId, photoHash: entry.photo_hash }, opening) !== entry.commitment)
    return false;
  const { qtyKg, grade, salt } = opening;
  await pool.update('entries', { seat: entry.seat }, { status: 'revealed', qty_kg: qtyKg, grade, salt });
  return true;
}

export const setAutoReveal: Handler<'setAutoReveal'> = {
  seenByActorAlone: true,
  async run({ pool, me, input }) {
    await pool.update('entries', { seat: me.seat }, { auto_reveal: input.autoReveal });
    return {};
  },
};
