import { signNonce, type Identity, type QueryInput, type QueryResult } from '@crop-pool/core';
import * as z from 'zod';
import { FarmerError } from '../../api/farmer-error';
import type { Vault } from './vault';
import { FinalFailure } from '../../foundation/runtime/failure';
import { defineRecord, type Records } from '../../foundation/storage/records';
import { query, type Channel } from '../../foundation/net/answers';
import type { Answer, Call } from '../../foundation/net/transport';

export const TOKEN = defineRecord('token', z.string());

/** With an alias, the server registers an identity that it does not know. */
export async function signIn(
  channel: Channel,
  { seed, farmerId }: Identity,
  register: Pick<QueryInput<'session'>, 'alias' | 'registration'> = {},
): Promise<QueryResult<'session'>> {
  const { nonce } = (await query(channel, 'nonce', {})).result;
  const signature = signNonce(seed, nonce);
  return (await query(channel, 'session', { farmerId, nonce, signature, resends: true, ...register })).result;
}

interface SignInListener {
  answered(isKnown: boolean): void;
  /** The server has been restored from a backup since the last sign-in. */
  restored(atMs: number): void;
}

/** Sends calls as the farmer, signing in again whenever the server turns the token down. */
export class SignedChannel implements Channel {
  private held: string | undefined;
  private restoreCount = 0;
  private renewal: Promise<string> | undefined;

  constructor(
    private readonly transport: Channel,
    private readonly records: Records,
    private readonly vault: Vault,
    private readonly listener: SignInListener,
  ) {
    this.held = records.read(TOKEN);
  }

  async token(): Promise<string> {
    return this.held ?? (this.renewal ??= this.renew().finally(() => (this.renewal = undefined)));
  }

  expire(token: string): void {
    if (this.held === token) this.held = undefined;
  }

  async send(call: Call): Promise<Answer> {
    const answer = await this.sendOnce(call);
    return answer.status === 401 ? this.sendOnce(call) : answer;
  }

  private async sendOnce(call: Call): Promise<Answer> {
    const { restoreCount } = this;
    const token = await this.token();
    this.failIfRestoredSince(restoreCount);
    const headers = { ...call.headers, authorization: `Bearer ${token}` };
    const answer = await this.transport.send({ ...call, headers });
    this.failIfRestoredSince(restoreCount);
    if (answer.status === 401) this.expire(token);
    return answer;
  }

  /** A request from before a restore must not overtake the actions that are sent again, nor its answer be believed. */
  private failIfRestoredSince(restoreCount: number): void {
    if (restoreCount !== this.restoreCount) throw new FarmerError('unavailable');
  }

  private async renew(): Promise<string> {
    const { seed, record } = this.vault;
    const identity = { seed, farmerId: record.farmerId };
    const { registered, alias, registeredAtMs } = record;
    // A deletion whose answer was lost may have been carried out.
    const registration = registeredAtMs && !record.erasing ? { alias, registeredAtMs } : undefined;
    try {
      const { token, ...account } = await signIn(
        this.transport,
        identity,
        registered ? { registration } : { alias },
      );
      if (registered && account.restoredAtMs !== null && account.restoredAtMs !== record.restoredAtMs) {
        this.restoreCount += 1;
        this.listener.restored(account.restoredAtMs);
      }
      this.vault.update({ ...account, registered: true });
      this.held = token;
      this.records.saveOrRetryLater(TOKEN, token);
      this.listener.answered(true);
      return token;
    } catch (error) {
      if (!(error instanceof FinalFailure)) throw error;
      if (error.code === 'unknown_farmer') this.listener.answered(false);
      // Not a final failure: the server refused the sign-in, not the action that needed it.
      throw new FarmerError(error.code);
    }
  }
}
