import { commit, type CommandInput } from '@crop-pool/core';
import type { Row } from '../../foundation/db/tables';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { updateEntry } from './entries';

type Opening = Pick<CommandInput<'reveal'>, 'qtyKg' | 'grade' | 'salt'>;

/** Reveals a sealed entry, or rejects it if the opening does not match its commitment. */
export async function revealEntry(
  pool: LockedPool,
  entry: Row<'entries'>,
  farmerId: string,
  opening: Opening,
): Promise<'revealed' | 'rejected'> {
  if (commit({ poolId: pool.id, farmerId, photoHash: entry.photo_hash }, opening) !== entry.commitment) {
    await updateEntry(pool, entry.seat, { status: 'rejected' });
    return 'rejected';
  }
  const { qtyKg, grade, salt } = opening;
  await updateEntry(pool, entry.seat, { status: 'revealed', qty_kg: qtyKg, grade, salt });
  return 'revealed';
}
