import { signNonce, type Identity, type QueryResult } from '@crop-pool/core';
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
  alias?: string,
): Promise<QueryResult<'session'>> {
  const { nonce } = (await query(channel, 'nonce', {})).result;
  const signature = signNonce(seed, nonce);
  return (await query(channel, 'session', { farmerId, nonce, signature, alias })).result;
}

/** Sends calls as the farmer, signing in again whenever the server turns the token down. */
export class SignedChannel implements Channel {
  private held: string | undefined;
  private renewal: Promise<string> | undefined;

  constructor(
    private readonly transport: Channel,
    private readonly records: Records,
    private readonly vault: Vault,
    private readonly onSignIn: (isKnown: boolean) => void,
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
    const token = await this.token();
    const headers = { ...call.headers, authorization: `Bearer ${token}` };
    const answer = await this.transport.send({ ...call, headers });
    if (answer.status === 401) this.expire(token);
    return answer;
  }

  private async renew(): Promise<string> {
    const { seed, record } = this.vault;
    const identity = { seed, farmerId: record.farmerId };
    try {
      const { token, alias } = await signIn(
        this.transport,
        identity,
        record.registered ? undefined : record.alias,
      );
      if (!record.registered) this.vault.update({ registered: true, alias });
      this.held = token;
      this.records.saveOrRetryLater(TOKEN, token);
      this.onSignIn(true);
      return token;
    } catch (error) {
      if (!(error instanceof FinalFailure)) throw error;
      if (error.code === 'unknown_farmer') this.onSignIn(false);
      // Not a final failure: the server refused the sign-in, not the action that needed it.
      throw new FarmerError(error.code);
    }
  }
}
