import { MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import { query, type Channel } from '../net/answers';
import type { Unsubscribe } from '../ports';
import { Job } from '../runtime/job';
import type { Scope } from '../runtime/scope';
import type { Records } from '../storage/records';
import { SLOTS } from '../storage/slots';
import type { PoolCache } from './cache';
import type { PoolReader } from './reader';

export const POLL_MS = 30 * SECOND_MS;
/** A socket tells nothing of a pool joined on another phone, or of an event lost in a crash. */
export const POLL_BESIDE_SOCKET_MS = 5 * MINUTE_MS;

/** Holds the server's list of pools and versions against the cache, and has what differs read. */
export class PoolLister {
  readonly job: Job;
  poolsKnown: boolean;
  private listedIds: string[] | undefined;
  private stopPolling: Unsubscribe | undefined;

  constructor(
    private readonly scope: Scope,
    private readonly channel: Channel,
    private readonly records: Records,
    private readonly cache: PoolCache,
    private readonly reader: PoolReader,
    private readonly onListed: () => void,
  ) {
    this.poolsKnown = records.read(SLOTS.poolsKnown) ?? false;
    this.job = new Job(scope, () => this.list());
  }

  /** Null stops the polling. */
  pollEvery(periodMs: number | null): void {
    this.stopPolling?.();
    if (periodMs === null) return;
    this.stopPolling = this.scope.after(periodMs, () => {
      this.job.nudge();
      this.pollEvery(periodMs);
    });
  }

  /** Call after each read. */
  review(): void {
    if (this.poolsKnown || !this.listedIds?.every((poolId) => this.cache.view(poolId))) return;
    this.poolsKnown = true;
    this.records.saveWhenPossible(SLOTS.poolsKnown, true);
  }

  private async list(): Promise<void> {
    const { result, serverMs } = await query(this.channel, 'pools', {});
    const versions = new Map(result.pools.map(({ id, version }) => [id, version]));
    this.listedIds = [...versions.keys()];
    for (const poolId of new Set([...this.listedIds, ...this.cache.pools.keys()])) {
      // A list can cross a join on the way, so a pool that it lacks is asked for, not dropped.
      this.reader.compare(poolId, versions.get(poolId), serverMs);
    }
    this.review();
    this.onListed();
  }
}
