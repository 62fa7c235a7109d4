import type { Handler } from '../../foundation/handlers/handler';

const MAX_PHONES_PER_FARMER = 5;

export const notify: Handler<'notify'> = {
  async run({ tx, nowMs, caller: { accountId }, input: { pushToken, language, enabled } }) {
    const dropOwn = tx.deleteFrom('push_tokens').where('account_id', '=', accountId);
    if (!enabled) {
      await dropOwn.where('token', '=', pushToken).execute();
      return {};
    }
    // Lock the account, so that phones that register at the same moment cannot pass the limit together.
    await tx.selectFrom('accounts').select('id').where('id', '=', accountId).forNoKeyUpdate().execute();
    // A token names a phone, and a phone can pass to another farmer.
    const holder = { account_id: accountId, language, registered_at_ms: nowMs };
    await tx
      .insertInto('push_tokens')
      .values({ token: pushToken, ...holder })
      .onConflict((conflict) => conflict.column('token').doUpdateSet(holder))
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
