import { Refusal } from '@crop-pool/core';
import type { Sql } from '../../foundation/db/tables';
import type { Session } from '../../foundation/services/tokens';

/** Throws `unauthenticated` if the token's account has been deleted. */
export async function requireAccount(db: Sql, { accountId, farmerId }: Session): Promise<void> {
  await db
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', accountId)
    .where('farmer_id', '=', farmerId)
    .executeTakeFirstOrThrow(() => new Refusal('unauthenticated'));
}

/** Until the transaction ends, no other can add a row that refers to this account. */
export async function lockAccount(tx: Sql, accountId: number): Promise<void> {
  await tx.selectFrom('accounts').select('id').where('id', '=', accountId).forUpdate().execute();
}

/** The schema deletes the account's blocks and push tokens with it. */
export async function deleteAccount(tx: Sql, accountId: number): Promise<void> {
  await tx.deleteFrom('accounts').where('id', '=', accountId).execute();
}
