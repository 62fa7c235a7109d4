import { signNonce, type Identity, type QueryResult } from '@crop-pool/core';
import { FarmerError } from '../farmer-error';
import type { Vault } from '../identity/vault';
import { FinalFailure } from '../runtime/failure';
import type { Records } from '../storage/records';
import { SLOTS } from '../storage/slots';
import { query, type Channel } from './answers';
import type { Answer, Call } from './transport';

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
    this.held = records.read(SLOTS.token);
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
      if (!record.registered) this.vault.note({ registered: true, alias });
      this.held = token;
      this.records.saveWhenPossible(SLOTS.token, token);
      this.onSignIn(true);
      return token;
    } catch (error) {
      if (!(error instanceof FinalFailure)) throw error;
      if (error.code === 'unknown_farmer') this.onSignIn(false);
      // A refused sign-in is no verdict on the action that needed it.
      throw new FarmerError(error.code);
    }
  }
}
