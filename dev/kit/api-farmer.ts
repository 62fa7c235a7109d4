import { backingInput } from '@crop-pool/client';
import { applyPoolUpdate, commit, entrySalt, signNonce, uploadPath, UPLOADS_PATH } from '@crop-pool/core';
import type {
  CommandInput,
  CommandResult,
  Grade,
  Identity,
  PoolView,
  Proposal,
  Scores,
} from '@crop-pool/core';
import { hash, randomUUID } from 'node:crypto';
import { Actor, type Endpoint, type Reply, type RequestParts } from './actor';
import { identityOf, newPhrase } from './identity';
import { smallPhoto } from './photos';
import { creationHeaders, patchHeaders } from './tus';

export const USUAL_SCORES: Scores = [4, 4, 4];

/** A farmer with keys and no phone. */
export class ApiFarmer extends Actor {
  alias: string;
  phrase: string;
  identity: Identity;
  /** By pool id. */
  openings = new Map<string, CommandInput<'reveal'>>();
  /** Tests move the clock by days, so by default an expired token is renewed. */
  renews = true;

  constructor(server: Endpoint | string, alias: string, phrase = newPhrase(), identity = identityOf(phrase)) {
    super(server);
    this.alias = alias;
    this.phrase = phrase;
    this.identity = identity;
  }

  get farmerId(): string {
    return this.identity.farmerId;
  }

  async signIn({ register = true } = {}): Promise<this> {
    const { url, transport, headers, farmerId } = this;
    const anonymous = Object.assign(new Actor({ url, transport }), { headers });
    const { nonce } = await anonymous.read('nonce', {});
    const signature = signNonce(this.identity.seed, nonce);
    const alias = register ? this.alias : undefined;
    this.token = (await anonymous.read('session', { farmerId, nonce, signature, alias })).token;
    return this;
  }

  override async fetch(path: string, init?: RequestParts): Promise<Reply> {
    const reply = await super.fetch(path, init);
    if (reply.status !== 401 || !this.renews) return reply;
    return this.signIn({ register: false }).then(
      () => super.fetch(path, init),
      () => reply,
    );
  }

  async view(poolId: string): Promise<PoolView> {
    return applyPoolUpdate(undefined, await this.read('pool', { poolId })) as PoolView;
  }

  /** Sends the photo, or only its first `sentBytes`. */
  upload(poolId: string, entryId: string, photo: Buffer, sentBytes = photo.length): Promise<Reply> {
    const headers = creationHeaders(poolId, entryId, photo.length);
    return this.fetch(UPLOADS_PATH, { method: 'POST', headers, body: photo.subarray(0, sentBytes) });
  }

  uploadRest(poolId: string, entryId: string, photo: Buffer, sentBytes: number): Promise<Reply> {
    const headers = patchHeaders(sentBytes);
    return this.fetch(uploadPath(poolId, entryId), {
      method: 'PATCH',
      headers,
      body: photo.subarray(sentBytes),
    });
  }

  /** Makes a new entry and remembers its opening. It sends nothing. */
  sealInput(poolId: string, qtyKg: number, grade: Grade, photoHash: string): CommandInput<'seal'> {
    const entryId = randomUUID();
    const opening = { qtyKg, grade, salt: entrySalt(this.identity.seed, poolId, entryId) };
    const commitment = commit({ poolId, farmerId: this.farmerId, photoHash }, opening);
    this.openings.set(poolId, { poolId, entryId, ...opening });
    return { poolId, entryId, photoHash, commitment };
  }

  /** As `sealInput`, and uploads the photo. */
  async prepareSeal(
    poolId: string,
    qtyKg: number,
    grade: Grade = 'A',
    photo?: Buffer,
  ): Promise<CommandInput<'seal'>> {
    const bytes = photo ?? (await smallPhoto());
    const input = this.sealInput(poolId, qtyKg, grade, hash('sha256', bytes));
    await (await this.upload(poolId, input.entryId, bytes)).arrayBuffer();
    return input;
  }

  async seal(poolId: string, qtyKg: number, grade?: Grade, photo?: Buffer): Promise<CommandResult<'seal'>> {
    return this.do('seal', await this.prepareSeal(poolId, qtyKg, grade, photo));
  }

  reveal(poolId: string): Promise<CommandResult<'reveal'>> {
    return this.do('reveal', this.openings.get(poolId) as CommandInput<'reveal'>);
  }

  /** Makes or backs a proposal in the pool as it now stands, or takes that back. */
  async back(poolId: string, proposal: Proposal, backed = true): Promise<void> {
    await this.do('back', backingInput(await this.view(poolId), proposal, backed));
  }

  /** With a version as `since`, the server leaves the rest of the pool out of its answer. */
  async sacksToGrade(poolId: string, since?: number): Promise<string[]> {
    const { mySacks } = await this.read('pool', { poolId, since });
    return mySacks.filter(({ graded }) => !graded).map(({ sackId }) => sackId);
  }

  async gradeAll(poolId: string, scores = USUAL_SCORES): Promise<void> {
    for (const sackId of await this.sacksToGrade(poolId)) await this.do('grade', { poolId, sackId, scores });
  }
}

export function newFarmer(server: Endpoint, alias: string): Promise<ApiFarmer> {
  return new ApiFarmer(server, alias).signIn();
}
