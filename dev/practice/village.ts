import { refusedActions, votableBids } from '@crop-pool/client';
import { SECOND_MS } from '@crop-pool/core';
import { EventEmitter, once } from 'node:events';
import type { Hand, Table } from './moves';
import { startNeighbour, type Neighbour, type PracticeSettings } from './neighbour';

export type VillageTable = Table<Hand & Neighbour>;

const PATIENCE_MS = 60 * SECOND_MS;

/** The practice neighbours together. It emits `change` whenever one of their phones learns something. */
export class Village extends EventEmitter<{ change: [] }> {
  private readonly starting: Promise<Neighbour>[] = [];
  private readonly neighbours: Neighbour[] = [];

  constructor(private readonly settings: PracticeSettings) {
    super();
  }

  /** Started if need be. Numbers begin at 1. */
  neighbour(number: number): Promise<Neighbour> {
    return (this.starting[number - 1] ??= startNeighbour(number, this.settings).then((neighbour) => {
      this.neighbours.push(neighbour);
      neighbour.farmer.store.subscribe(() => this.emit('change'));
      return neighbour;
    }));
  }

  /** Starts all who were in a pool before a restart. Pools fill from number 1, so the first without one is the last. */
  async wake(): Promise<void> {
    for (let number = 1; ; number++) {
      const { farmer } = await this.neighbour(number);
      if (Object.keys(farmer.store.getState().pools).length === 0) return;
    }
  }

  /** Undefined until every neighbour who is in the pool, or joining it, has seen it. */
  table(poolId: string): VillageTable | undefined {
    let table: VillageTable | undefined;
    for (const neighbour of this.neighbours) {
      const { pools, outbox } = neighbour.farmer.store.getState();
      const pool = pools[poolId];
      if (!pool || refusedActions(outbox, poolId).some(({ kind }) => kind === 'join')) continue;
      if (!pool.view) return undefined;
      table ??= { view: pool.view, hands: [], votable: votableBids(pool, neighbour.farmer.serverNowMs()) };
      table.hands.push({ ...neighbour, view: pool.view });
    }
    return table;
  }

  tables(): VillageTable[] {
    const poolIds = this.neighbours.flatMap(({ farmer }) => Object.keys(farmer.store.getState().pools));
    return [...new Set(poolIds)].flatMap((poolId) => this.table(poolId) ?? []);
  }

  async until(poolId: string, isReady: (table: VillageTable) => boolean = () => true): Promise<VillageTable> {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const table = this.table(poolId);
      if (table && isReady(table)) return table;
      await once(this, 'change', { signal }).catch(() => {
        const outbox = this.neighbours.flatMap(({ farmer }) => farmer.store.getState().outbox);
        const faults = outbox.flatMap((action) => (action.poolId === poolId && action.lastError) || []);
        throw new Error(
          `The practice neighbours are stuck (${[...new Set(faults)].join(', ') || 'no refusal'}).`,
        );
      });
    }
  }

  async stop(): Promise<void> {
    this.removeAllListeners('change');
    await Promise.allSettled(this.starting.map(async (neighbour) => (await neighbour).farmer.stop()));
  }
}
