// A quantity can be found from its commitment only with the salt. So a secret is kept if neither the salt nor a
// figure leaves its owner's records during seal, and if an encrypted copy reaches its holder only when it may be used.
import type { HttpRequest } from '@crop-pool/client';
import { createHmac } from 'node:crypto';
import type { EventLog } from '../base/event-log';
import type { RawReply } from '../base/server';
import { mayUseCopy } from '../commands/entries';
import type { PoolModel } from '../model/pool-model';
import { Breach } from './breach';
import { commandAt, sessionOf } from './commands';

const FIGURES = /"(qtyKg|grade|deliveredKg)":/;

export class Secrecy {
  private readonly seeds = new Map<string, Uint8Array>();
  /** By salt, its owner's farmerId. */
  private readonly salts = new Map<string, string>();
  /** By the encrypted copy. */
  private readonly copies = new Map<string, { ownerId: string; holderSeat: number }>();

  constructor(private readonly log: EventLog) {}

  addFarmer({ farmerId, seed }: { farmerId: string; seed: Uint8Array }): void {
    this.seeds.set(farmerId, seed);
  }

  checkRequest(who: string, request: HttpRequest, sent: string, model: PoolModel): void {
    const ownerId = sessionOf(request)?.farmerId;
    if (model.facts.stage !== 'seal' || !ownerId) return;
    if (commandAt(request.url)) this.learnSecrets(ownerId, sent);
    if (FIGURES.test(sent) || this.ownerOfSaltIn(request.url + sent))
      throw new Breach('secrecy', `during seal, ${who} sent an opening in the clear to ${request.url}`);
    this.log.count('messages searched for secrets');
  }

  checkReply(who: string, request: HttpRequest, { bytes }: RawReply, model: PoolModel): void {
    if (model.facts.stage !== 'seal' && model.facts.stage !== 'reveal') return;
    for (const hex of bytes.toString().match(/[0-9a-f]{65,}/g) ?? []) {
      const copy = this.copies.get(hex);
      if (!copy) continue;
      const me = model.member(sessionOf(request)?.farmerId);
      if (me?.seat !== copy.holderSeat || !mayUseCopy({ model, me }, model.member(copy.ownerId)))
        throw new Breach('secrecy', `${who} was handed a neighbour's opening that they may not use yet`);
    }
    this.log.count('messages searched for secrets');
  }

  /** During seal, no farmer's records may hold another's opening, though the two share a phone. */
  checkStorage(who: string, values: Map<string, string>, model: PoolModel): void {
    for (const [key, value] of model.facts.stage === 'seal' ? values : []) {
      const holderId = key.split(':')[1];
      if (this.ownerOfSaltIn(value, holderId))
        throw new Breach('secrecy', `during seal, ${who} stores one farmer's opening under ${key}`);
    }
  }

  private learnSecrets(ownerId: string, sent: string): void {
    const { poolId, entryId, copies = [] } = JSON.parse(sent);
    const salt = createHmac('sha256', this.seeds.get(ownerId) ?? '').update(`${poolId}|${entryId}`);
    if (entryId) this.salts.set(salt.digest('hex'), ownerId);
    for (const { seat, copy } of copies) {
      const [first = copy] = this.copies.keys();
      if (copy.length !== first.length) throw new Breach('secrecy', 'copies of openings differ in length');
      this.copies.set(copy, { ownerId, holderSeat: seat });
    }
  }

  private ownerOfSaltIn(text: string, exceptId?: string): string | undefined {
    return [...this.salts].find(([salt, ownerId]) => ownerId !== exceptId && text.includes(salt))?.[1];
  }
}
