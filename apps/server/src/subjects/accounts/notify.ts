import type { CommandInput } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Sql } from '../../foundation/db/tables';
import type { Handler } from '../../foundation/handlers/handler';

const MAX_PHONES_PER_FARMER = 5;

/** A phone can be wiped and passed on, and a farmer who is taken off it offline can tell the server nothing. */
async function dropFormerHolders(
  tx: Sql,
  accountId: number,
  { pushToken, phone }: Pick<CommandInput<'notify'>, 'pushToken' | 'phone'>,
): Promise<void> {
  // A phone's farmers register at the same moment, and would deadlock on each other's rows.
  await sql`select pg_advisory_xact_lock(hashtextextended(${pushToken}, 0))`.execute(tx);
  const others = tx
    .deleteFrom('push_tokens')
    .where('token', '=', pushToken)
    .where('account_id', '<>', accountId);
  const former = phone
    ? others.where((eb) =>
        eb('phone_id', 'is distinct from', phone.id).or('phone_removals', '<', phone.removals),
      )
    : others;
  await former.execute();
}

export const notify: Handler<'notify'> = {
  async run({ tx, nowMs, caller: { accountId }, input: { pushToken, language, enabled, phone } }) {
    const dropOwn = tx.deleteFrom('push_tokens').where('account_id', '=', accountId);
    if (!enabled) {
      await dropOwn.where('token', '=', pushToken).execute();
      return {};
    }
    // Lock the account, so that phones that register at the same moment cannot pass the limit together.
    await tx.selectFrom('accounts').select('id').where('id', '=', accountId).forNoKeyUpdate().execute();
    await dropFormerHolders(tx, accountId, { pushToken, phone });
    const holder = {
      language,
      registered_at_ms: nowMs,
      phone_id: phone?.id ?? null,
      phone_removals: phone?.removals ?? 0,
    };
    await tx
      .insertInto('push_tokens')
      .values({ token: pushToken, account_id: accountId, ...holder })
      .onConflict((conflict) => conflict.columns(['token', 'account_id']).doUpdateSet(holder))
      .execute();
    const oldest = tx
      .selectFrom('push_tokens')
      .select('token')
      .where('account_id', '=', accountId)
      .where('token', '<>', pushToken)
      .orderBy('registered_at_ms', 'desc')
      .offset(MAX_PHONES_PER_FARMER - 1);
    await dropOwn.where('token', 'in', oldest).execute();
    return {};
  },
};
