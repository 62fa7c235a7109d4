import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { randomCode } from '../../foundation/random';

/** Gives the pool a join code that no pool has. The old one stops working. */
export async function changeCode(pool: LockedPool): Promise<void> {
  const code = randomCode(JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH);
  const taken = await pool.tx.selectFrom('pools').select('id').where('code', '=', code).executeTakeFirst();
  if (taken) return changeCode(pool);
  pool.set({ code });
  pool.resendWholeView();
}
