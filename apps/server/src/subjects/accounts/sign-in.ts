import { verify } from 'node:crypto';
import { MINUTE_MS, Refusal, signInMessage, type QueryInput } from '@crop-pool/core';
import type { Reader } from '../../foundation/handlers/reader';
import { wasDeletedSince } from '../../foundation/photos/deletion-marks';
import { randomHex } from '../../foundation/random';
import type { Services } from '../../foundation/services/services';

const NONCE_LIFE_MS = 5 * MINUTE_MS;

export const nonce: Reader<'nonce'> = async ({ db, clock, limiter }, { address }) => {
  limiter.take('signInsByAddress', address);
  const nonce = randomHex(16);
  await db.sql
    .insertInto('nonces')
    .values({ nonce, expires_at_ms: clock.nowMs() + NONCE_LIFE_MS })
    .execute();
  return { nonce };
};

export async function deleteExpiredNonces({ db, clock }: Services): Promise<void> {
  await db.sql.deleteFrom('nonces').where('expires_at_ms', '<=', clock.nowMs()).execute();
}

function isSignedBy(farmerId: string, nonce: string, signature: string): boolean {
  const key = { kty: 'OKP', crv: 'Ed25519', x: Buffer.from(farmerId, 'hex').toString('base64url') };
  return verify(null, signInMessage(nonce), { key, format: 'jwk' }, Buffer.from(signature, 'hex'));
}

/** A farmer who registered before the backup, and is not in it, had deleted their data by then. */
async function aliasIfLost(
  { restores, photos }: Services,
  { farmerId, registration }: QueryInput<'session'>,
): Promise<string | undefined> {
  if (!registration || !restores.isLost(registration.registeredAtMs)) return undefined;
  const wasDeleted = await wasDeletedSince(photos.paths, farmerId, registration.registeredAtMs);
  return wasDeleted ? undefined : registration.alias;
}

export const session: Reader<'session'> = async (services, { address }, input) => {
  const { db, clock, limiter, tokens, restores } = services;
  const { farmerId } = input;
  limiter.take('signInsByAddress', address);
  const issued = await db.sql
    .deleteFrom('nonces')
    .where('nonce', '=', input.nonce)
    .returning('expires_at_ms')
    .executeTakeFirst();
  if (!issued || issued.expires_at_ms <= clock.nowMs()) throw new Refusal('bad_nonce');
  if (!isSignedBy(farmerId, input.nonce, input.signature)) throw new Refusal('bad_signature');

  const alias = input.alias ?? (await aliasIfLost(services, input));
  if (alias !== undefined) {
    await db.sql
      .insertInto('accounts')
      .values({ farmer_id: farmerId, alias, created_at_ms: clock.nowMs() })
      .onConflict((conflict) => conflict.column('farmer_id').doNothing())
      .execute();
  }
  const account = await db.sql
    .selectFrom('accounts')
    .select(['id', 'alias', 'created_at_ms', 'resends'])
    .where('farmer_id', '=', farmerId)
    .executeTakeFirstOrThrow(() => new Refusal('unknown_farmer'));
  if (input.resends && !account.resends)
    await db.sql.updateTable('accounts').set({ resends: true }).where('id', '=', account.id).execute();
  return {
    token: tokens.issue({ farmerId, accountId: account.id }),
    alias: account.alias,
    registeredAtMs: account.created_at_ms,
    restoredAtMs: restores.latestAtMs,
  };
};
