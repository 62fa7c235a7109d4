import type { Handler } from '../../foundation/handlers/handler';
import type { LockedPool } from '../../foundation/pool/locked-pool';

export const publishKey: Handler<'publishKey'> = {
  async run({ pool, me, input }) {
    await pool.tx
      .updateTable('members')
      .set({ opening_key: input.openingKey })
      .where('pool_id', '=', pool.id)
      .where('seat', '=', me.seat)
      .execute();
    return {};
  },
};

/** Copies are left only during seal, so the keys are of no use after it. */
export async function deleteOpeningKeys(pool: LockedPool): Promise<void> {
  await pool.tx
    .updateTable('members')
    .set({ opening_key: null })
    .where('pool_id', '=', pool.id)
    .where('opening_key', 'is not', null)
    .execute();
}
