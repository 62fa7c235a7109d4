import { myMember, refusedActions } from '@crop-pool/client';
import { MINUTE_MS, PHRASE_ENTROPY_BYTES, phraseFromEntropy } from '@crop-pool/core';
import type { MemberView, PoolView } from '@crop-pool/core';
import { createHmac } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { HeadlessPhone } from '../kit';
import { createNodePorts } from '../node/ports';

export interface PracticeSettings {
  serverUrl: string;
  /** The neighbours' phrases are derived from it, so that they keep their pools after a restart. */
  secret: string;
}

export interface Neighbour {
  /** From 1. */
  number: number;
  phone: HeadlessPhone;
}

export type NeighbourInPool = Neighbour & { view: PoolView };

/** A pool with the practice neighbours who are in it. */
export interface PracticePool {
  /** One neighbour's. The others may be a moment ahead or behind. */
  view: PoolView;
  neighbours: NeighbourInPool[];
}

/** The members who are not practice neighbours. */
export function peopleIn({ view, neighbours }: PracticePool): MemberView[] {
  return view.members.filter(
    ({ seat, alias, removed }) =>
      alias !== null && !removed && !neighbours.some((neighbour) => neighbour.view.mySeat === seat),
  );
}

/** All practice neighbours. It emits `change` whenever the state of one of their phones changes. */
export class Neighbours extends EventEmitter<{ change: [] }> {
  private readonly starting: Promise<HeadlessPhone>[] = [];
  private readonly started: Neighbour[] = [];

  constructor(private readonly settings: PracticeSettings) {
    super();
  }

  /** Starts the neighbour if need be. */
  phoneOf(number: number): Promise<HeadlessPhone> {
    return (this.starting[number - 1] ??= this.start(number));
  }

  /** Starts all who were in a pool before a restart. Pools fill from number 1, so it stops at the first with none. */
  async resume(): Promise<void> {
    for (let number = 1; ; number++) {
      const phone = await this.phoneOf(number);
      if (Object.keys(phone.state().pools).length === 0) return;
    }
  }

  /** Undefined until every neighbour who is in the pool, or joining it, has read it. */
  pool(poolId: string): PracticePool | undefined {
    const neighbours: NeighbourInPool[] = [];
    for (const { number, phone } of this.started) {
      const pool = phone.pool(poolId);
      if (!pool || refusedActions(phone.state().outbox, poolId).some(({ kind }) => kind === 'join')) continue;
      if (!pool.view) return undefined;
      if (!myMember(pool)?.removed) neighbours.push({ number, phone, view: pool.view });
    }
    return neighbours[0] && { view: neighbours[0].view, neighbours };
  }

  pools(): PracticePool[] {
    const poolIds = this.started.flatMap(({ phone }) => Object.keys(phone.state().pools));
    return [...new Set(poolIds)].flatMap((poolId) => this.pool(poolId) ?? []);
  }

  async until(poolId: string, isReady: (pool: PracticePool) => boolean = () => true): Promise<PracticePool> {
    const signal = AbortSignal.timeout(MINUTE_MS);
    for (;;) {
      const pool = this.pool(poolId);
      if (pool && isReady(pool)) return pool;
      await once(this, 'change', { signal }).catch(() => {
        const outbox = this.started.flatMap(({ phone }) => phone.state().outbox);
        const faults = outbox.flatMap((action) => (action.poolId === poolId && action.lastError) || []);
        throw new Error(
          `The practice neighbours are stuck (${[...new Set(faults)].join(', ') || 'no refusal'}).`,
        );
      });
    }
  }

  async stop(): Promise<void> {
    this.removeAllListeners('change');
    await Promise.allSettled(this.starting.map(async (phone) => (await phone).stop()));
  }

  private async start(number: number): Promise<HeadlessPhone> {
    const { serverUrl, secret } = this.settings;
    const alias = `Practice neighbour ${number}`;
    const entropy = createHmac('sha256', secret).update(alias).digest().subarray(0, PHRASE_ENTROPY_BYTES);
    const phone = await new HeadlessPhone(createNodePorts({ serverUrl })).start();
    await phone.createIdentity(alias, phraseFromEntropy(entropy));
    await phone.farmer.sync();
    this.started.push({ number, phone });
    phone.farmer.store.subscribe(() => this.emit('change'));
    return phone;
  }
}
