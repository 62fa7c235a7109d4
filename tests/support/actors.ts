import { hash, randomBytes, randomUUID } from 'node:crypto';
import * as core from '@crop-pool/core';
import type {
  CommandInput,
  CommandName,
  CommandResult,
  Grade,
  QueryInput,
  QueryName,
  QueryResult,
} from '@crop-pool/core';
import sharp from 'sharp';

// These actors speak the wire protocol directly, with no queue or cache, so that a test decides each request.

export interface Answer {
  status: number;
  headers: Headers;
  body: any;
}

export class Actor {
  url: string;
  token: string | null;
  /** Sent with every request, such as an X-Forwarded-For. */
  headers: Record<string, string> = {};

  constructor(url: string, token: string | null = null) {
    this.url = url;
    this.token = token;
  }

  /** The same actor, talking to another server process. */
  via(url: string): this {
    return Object.assign(Object.create(Object.getPrototypeOf(this)), this, { url });
  }

  fetch(path: string, init: RequestInit = {}) {
    const authorization = this.token ? { authorization: `Bearer ${this.token}` } : undefined;
    return fetch(this.url + path, {
      ...init,
      headers: { ...authorization, ...this.headers, ...init.headers },
    });
  }

  async json(method: string, path: string, body?: string): Promise<Answer> {
    const response = await this.fetch(path, {
      method,
      body,
      headers: body ? { 'content-type': 'application/json' } : {},
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  /** Sends a command, valid or not, and returns whatever comes back. */
  send<N extends CommandName>(name: N, input: CommandInput<N>, requestId: string = randomUUID()) {
    const body = JSON.stringify({ requestId, ...input }, (_key, value) =>
      typeof value === 'bigint' ? String(value) : value,
    );
    return this.json('POST', core.commandPath(name), body);
  }

  /** Sends a command that must be applied. Otherwise it throws with the problem's code first in the message. */
  async do<N extends CommandName>(name: N, input: CommandInput<N>) {
    return core.COMMANDS[name].result.parse(bodyOf(await this.send(name, input)).result) as CommandResult<N>;
  }

  ask<N extends QueryName>(name: N, input: QueryInput<N>) {
    const { method, path, body } = core.queryRequest(name, input);
    return this.json(method, path, body);
  }

  async read<N extends QueryName>(name: N, input: QueryInput<N>) {
    return core.QUERIES[name].result.parse(bodyOf(await this.ask(name, input))) as QueryResult<N>;
  }
}

function bodyOf({ status, body }: Answer) {
  if (status !== 200) throw new Error(`${body.code} (${status}): ${body.message}`);
  return body;
}

/** A small JPEG, different each time. */
export function smallPhoto(width = 64, height = 48) {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .jpeg()
    .toBuffer();
}

export class ApiFarmer extends Actor {
  alias: string;
  phrase: string;
  identity: core.Identity;
  /** By pool id. */
  openings = new Map<string, CommandInput<'reveal'>>();
  /** Tests move the clock by days, so by default an expired token is renewed. */
  renews = true;

  constructor(
    url: string,
    alias: string,
    phrase = core.phraseFromEntropy(randomBytes(16)),
    identity = core.identityFromPhrase(phrase),
  ) {
    super(url);
    this.alias = alias;
    this.phrase = phrase;
    this.identity = identity;
  }

  get farmerId() {
    return this.identity.farmerId;
  }

  async signIn({ register = true } = {}) {
    const door = Object.assign(new Actor(this.url), { headers: this.headers });
    const { nonce } = await door.read('nonce', {});
    const signature = core.signNonce(this.identity.seed, nonce);
    const alias = register ? this.alias : undefined;
    this.token = (await door.read('session', { farmerId: this.farmerId, nonce, signature, alias })).token;
    return this;
  }

  override async fetch(path: string, init?: RequestInit) {
    const response = await super.fetch(path, init);
    if (response.status !== 401 || !this.renews) return response;
    return this.signIn({ register: false }).then(
      () => super.fetch(path, init),
      () => response,
    );
  }

  async view(poolId: string) {
    return core.applyPoolUpdate(undefined, await this.read('pool', { poolId }))!;
  }

  upload(poolId: string, entryId: string, photo: Buffer) {
    return this.fetch(core.UPLOADS_PATH, {
      method: 'POST',
      body: new Uint8Array(photo),
      headers: {
        'tus-resumable': '1.0.0',
        'content-type': 'application/offset+octet-stream',
        'upload-length': String(photo.length),
        'upload-metadata': `poolId ${btoa(poolId)},entryId ${btoa(entryId)}`,
      },
    });
  }

  /** Uploads a photo, remembers the opening, and returns the input of the seal. */
  async prepareSeal(
    poolId: string,
    qtyKg: number,
    grade: Grade = 'A',
    photo?: Buffer,
  ): Promise<CommandInput<'seal'>> {
    const bytes = photo ?? (await smallPhoto());
    const entryId = randomUUID();
    const photoHash = hash('sha256', bytes);
    const opening = { qtyKg, grade, salt: core.entrySalt(this.identity.seed, poolId, entryId) };
    await (await this.upload(poolId, entryId, bytes)).arrayBuffer();
    this.openings.set(poolId, { poolId, entryId, ...opening });
    return {
      poolId,
      entryId,
      photoHash,
      commitment: core.commit({ poolId, farmerId: this.farmerId, photoHash }, opening),
    };
  }

  async seal(poolId: string, qtyKg: number, grade?: Grade, photo?: Buffer) {
    return this.do('seal', await this.prepareSeal(poolId, qtyKg, grade, photo));
  }

  reveal(poolId: string) {
    return this.do('reveal', this.openings.get(poolId)!);
  }

  async gradeAll(poolId: string, scores: core.Scores = [4, 4, 4]) {
    for (const { sackId, graded } of (await this.view(poolId)).mySacks) {
      if (!graded) await this.do('grade', { poolId, sackId, scores });
    }
  }
}

export function newFarmer(server: { url: string }, alias: string) {
  return new ApiFarmer(server.url, alias).signIn();
}
