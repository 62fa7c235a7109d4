import { Refusal } from '@crop-pool/core';
import { sql } from 'kysely';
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
  const { rows } = await sql<Farmer & { isRepeat: boolean }>`
    select ${repeat}, accounts.alias, seat, removed, ${wholeEntry}
    from accounts
    left join members on account_id = accounts.id and pool_id = ${poolId}
    left join entries using (pool_id, seat)
    where accounts.id = ${caller.accountId} and accounts.farmer_id = ${caller.farmerId}`.execute(tx);
  if (!rows[0]) throw new Refusal('unauthenticated');
  const { isRepeat, ...farmer } = rows[0];
  return { isRepeat, farmer };
}
