import { randomBytes } from 'node:crypto';
import {
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  Refusal,
  scheduleFault,
  type CommandInput,
} from '@crop-pool/core';
import type { Handler } from '../../foundation/handlers/handler';
import type { Row } from '../../foundation/db/tables';
import { randomCode, randomHex } from '../../foundation/random';
import { LockedPool } from '../../foundation/pool/locked-pool';
import { addMember } from './members';
import { deadlineColumns } from '../../foundation/pool/terms';
import type { Work } from '../../sale/stages/change-pools';

async function insertPool(work: Work, input: CommandInput<'create'>): Promise<Row<'pools'>> {
  const row = await work.tx
    .insertInto('pools')
    .values({
      id: input.poolId,
      code: randomCode(JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH),
      buyer_token: randomHex(16),
      shuffle_seed: randomBytes(32),
      crop: input.crop,
      currency: input.currency,
      minor_digits: input.minorDigits,
      premium_rate_bp: input.premiumRateBp,
      transport_minor: input.transportMinor,
      expected_farmers: input.expectedFarmers,
      created_at_ms: work.nowMs,
      ...deadlineColumns(input.deadlinesMs),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (row) return row;
  const sameId = await work.tx
    .selectFrom('pools')
    .select('id')
    .where('id', '=', input.poolId)
    .executeTakeFirst();
  if (sameId) throw new Refusal('pool_id_taken');
  // It was the code that another pool had.
  return insertPool(work, input);
}

export const create: Handler<'create'> = {
  async run({ work, caller, alias, input }) {
    const fault = scheduleFault(input.deadlinesMs, work.nowMs);
    if (fault) throw new Refusal(fault.code);

    const pool = new LockedPool(work, await insertPool(work, input));
    // Counted only now, so that copies of one request count once.
    work.services.limiter.take('poolsByFarmer', caller.accountId);
    work.services.limiter.take('poolsByAddress', caller.address);
    work.pools.push(pool);
    await addMember(pool, caller, alias);
    return { poolId: pool.id, code: pool.row.code };
  },
};
