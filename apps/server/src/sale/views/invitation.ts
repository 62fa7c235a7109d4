import { Refusal } from '@crop-pool/core';
import type { Reader } from '../../foundation/handlers/reader';
import { termsOf } from '../../foundation/pool/terms';
import { requireAccount } from '../../subjects/accounts/accounts';
import { checkCanJoin, poolIdByCode } from '../../subjects/membership/join';
import { readCurrentPool } from '../stages/deadlines';

export const invitation: Reader<'invitation'> = async (services, caller, { code }) => {
  await requireAccount(services.db.sql, caller);
  const id = await poolIdByCode(services, caller, code);
  const pool = id && (await readCurrentPool(services, { id }));
  if (!pool) throw new Refusal('unknown_code');
  const { memberCount, ownAlias } = await checkCanJoin(services.db.sql, pool, caller.accountId);
  return { ...termsOf(pool), poolId: pool.id, memberCount, joined: ownAlias !== null };
};
