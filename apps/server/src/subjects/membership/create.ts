import {
  hasContactDetails,
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  Refusal,
  scheduleFault,
} from '@crop-pool/core';
import type { CommandInput } from '@crop-pool/core';
import type { Row } from '../../foundation/db/tables';
import type { Handler } from '../../foundation/handlers/handler';
import { LockedPool, type TransactionContext } from '../../foundation/pool/locked-pool';
import { deadlineColumns } from '../../foundation/pool/terms';
import { derivedBytes, randomCode } from '../../foundation/random';
import { addMember } from './members';

/** This server's name for the zone, or null. A phone's list of zones can be newer or older than ours. */
function knownTimeZone(timeZone: string | null): string | null {
  if (timeZone === null) return null;
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

/** `code` and `columns` are for a pool that is made again after a restore. */
export async function insertPool(
  context: TransactionContext,
  input: CommandInput<'create'>,
  code = randomCode(JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH),
  columns: Partial<Row<'pools'>> = {},
): Promise<Row<'pools'>> {
  const { tx, nowMs, services } = context;
  const { secret } = services.restores;
  const row = await tx
    .insertInto('pools')
    .values({
      id: input.poolId,
      code,
      buyer_token: derivedBytes(secret, `buyer ${input.poolId}`).toString('hex', 0, 16),
      shuffle_seed: derivedBytes(secret, `shuffle ${input.poolId}`),
      crop: input.crop,
      currency: input.currency,
      minor_digits: input.minorDigits,
      premium_rate_bp: input.premiumRateBp,
      transport_minor: input.transportMinor,
      expected_farmers: input.expectedFarmers,
      bag_kg: input.bagKg,
      collection_place: input.collectionPlace,
      collection: input.collection,
      time_zone: knownTimeZone(input.timeZone),
      created_at_ms: nowMs,
      ...deadlineColumns(input.deadlinesMs),
      ...columns,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (row) return row;
  const sameId = await tx.selectFrom('pools').select('id').where('id', '=', input.poolId).executeTakeFirst();
  if (sameId) throw new Refusal('pool_id_taken');
  // Another pool has the same join code, so draw a new one.
  return insertPool(context, input, undefined, columns);
}

export const create: Handler<'create'> = {
  async run(context) {
    const { nowMs, services, lockedPools, caller, alias, input } = context;
    const fault = scheduleFault(input.deadlinesMs, nowMs);
    if (fault) throw new Refusal(fault.code);
    // Not part of the schema, which must still read the pools and queued requests of release 0.1.0.
    if ([input.crop, input.collectionPlace ?? ''].some(hasContactDetails))
      throw new Refusal('contact_details');

    const pool = new LockedPool(context, await insertPool(context, input));
    // Counted after the insert, so that copies of one request that arrive together count once.
    services.limiter.take('poolsByFarmer', caller.accountId);
    services.limiter.take('poolsByAddress', caller.address);
    lockedPools.push(pool);
    await addMember(pool, caller, alias);
    return { poolId: pool.id, code: pool.row.code };
  },
};
