import { Refusal } from '@crop-pool/core';
import { onSeat } from '../../foundation/db/joins';
import type { Row, Sql } from '../../foundation/db/tables';
import { hasOutcome, type CommandRequest } from '../../foundation/requests/outcomes';
import { wholeEntry } from '../../subjects/entries/entries';

interface Farmer {
  alias: string;
  /** Null unless the farmer is a member of the pool. */
  seat: number | null;
  removed: boolean | null;
  entry: Row<'entries'> | null;
}

interface Sender {
  /** Whether they have been answered under this requestId before. */
  isRepeat: boolean;
  /** Left out for a buyer. */
  farmer?: Farmer;
}

/** Who sent a command, with their place in its pool. Throws `unauthenticated` if a farmer's account is gone. */
export async function loadSender(tx: Sql, request: CommandRequest, poolId: string | null): Promise<Sender> {
  const { caller } = request;
  const repeat = hasOutcome(request).as('isRepeat');
  if (caller.kind === 'buyer') return tx.selectNoFrom(repeat).executeTakeFirstOrThrow();
  const { isRepeat, ...farmer } = await tx
    .selectFrom('accounts')
    .leftJoin('members', (join) => join.onRef('account_id', '=', 'accounts.id').on('pool_id', '=', poolId))
    .leftJoin('entries', onSeat('entries', 'members'))
    .select([repeat, 'accounts.alias', 'members.seat', 'members.removed', wholeEntry])
    .where('accounts.id', '=', caller.accountId)
    .where('accounts.farmer_id', '=', caller.farmerId)
    .executeTakeFirstOrThrow(() => new Refusal('unauthenticated'));
  return { isRepeat, farmer };
}
