import { Refusal } from '@crop-pool/core';
import { onSeat } from '../../foundation/db/joins';
import type { Row, Sql } from '../../foundation/db/tables';
import type { Session } from '../../foundation/services/tokens';

interface Farmer {
  alias: string;
  /** Null unless the farmer is a member of the pool. */
  seat: number | null;
  removed: boolean | null;
  entry: Row<'entries'> | null;
}

/** The farmer who sent a command, with their place in its pool. Throws `unauthenticated` if the account is gone. */
export function loadFarmer(
  tx: Sql,
  { accountId, farmerId }: Session,
  poolId: string | null,
): Promise<Farmer> {
  return tx
    .selectFrom('accounts')
    .leftJoin('members', (join) => join.onRef('account_id', '=', 'accounts.id').on('pool_id', '=', poolId))
    .leftJoin('entries', onSeat('entries', 'members'))
    .select(({ fn }) => [
      'accounts.alias',
      'members.seat',
      'members.removed',
      fn.toJson('entries').$castTo<Farmer['entry']>().as('entry'),
    ])
    .where('accounts.id', '=', accountId)
    .where('accounts.farmer_id', '=', farmerId)
    .executeTakeFirstOrThrow(() => new Refusal('unauthenticated'));
}
