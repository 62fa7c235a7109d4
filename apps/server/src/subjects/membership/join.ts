import { LIMITS, Refusal } from '@crop-pool/core';
import type { Row, Sql } from '../../foundation/db/tables';
import type { Handler } from '../../foundation/handlers/handler';
import type { FarmerCaller } from '../../foundation/services/callers';
import type { Services } from '../../foundation/services/services';
import { addMember } from './members';

/** A wrong code counts towards the caller's limit on guesses. */
export async function poolIdByCode(
  { db, limiter }: Services,
  caller: FarmerCaller,
  code: string,
): Promise<string | undefined> {
  const pool = await db.sql.selectFrom('pools').select('id').where('code', '=', code).executeTakeFirst();
  // Past the limit a right code is refused too, or the limit would not slow a guesser.
  await limiter.spend('wrongCodes', caller, pool ? 0 : 1);
  return pool?.id;
}

interface JoinCheck {
  memberCount: number;
  /** Set when the farmer is already a member. */
  ownAlias: string | null;
}

/** Throws if the farmer has been removed, or is not a member and the pool is empty, closed or full. */
export async function checkCanJoin(db: Sql, pool: Row<'pools'>, accountId: number): Promise<JoinCheck> {
  const check = await db
    .selectFrom('members')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('removed', '=', false).as('memberCount'),
      fn.agg<boolean | null>('bool_or', ['removed']).filterWhere('account_id', '=', accountId).as('removed'),
      fn.max<string | null>('alias').filterWhere('account_id', '=', accountId).as('ownAlias'),
    ])
    .where('pool_id', '=', pool.id)
    .executeTakeFirstOrThrow();
  if (check.removed) throw new Refusal('removed_from_pool');
  if (check.ownAlias !== null) return check;
  if (check.memberCount === 0) throw new Refusal('unknown_code');
  if (pool.stage !== 'seal') throw new Refusal('stage_closed');
  if (check.memberCount >= LIMITS.members) throw new Refusal('pool_full');
  return check;
}

export const join: Handler<'join', string | undefined> = {
  prepare: ({ services, caller, input }) => poolIdByCode(services, caller, input.code),
  otherPoolIds: async ({ prepared: poolId }) => (poolId ? [poolId] : []),

  async run({ lockedPools: [pool], caller, alias, input }) {
    // The code can have changed since it was looked up.
    if (pool?.row.code !== input.code) throw new Refusal('unknown_code');
    const { ownAlias } = await checkCanJoin(pool.tx, pool.row, caller.accountId);
    return { poolId: pool.id, alias: ownAlias ?? (await addMember(pool, caller, alias)) };
  },
};
