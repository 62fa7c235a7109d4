import type { LockedPool } from '../../foundation/pool/locked-pool';

export async function storeOpeningKey(pool: LockedPool, seat: number, openingKey: string): Promise<void> {
  await pool.update('members', { seat }, { opening_key: openingKey });
}

/** Copies are left only during seal, so the keys are of no use after it. */
export async function deleteOpeningKeys(pool: LockedPool): Promise<void> {
  await pool.updateTable('members').set({ opening_key: null }).where('opening_key', 'is not', null).execute();
}
