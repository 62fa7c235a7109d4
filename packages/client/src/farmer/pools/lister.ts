import { isNewerVersion } from '@crop-pool/core';
import * as z from 'zod';
import { query, type Channel } from '../../foundation/net/answers';
import { Job } from '../../foundation/runtime/job';
import type { Lifetime } from '../../foundation/runtime/lifetime';
import { defineRecord, type Records } from '../../foundation/storage/records';
import type { PoolCache } from './cache';
import type { PoolReader } from './reader';

export const POOLS_KNOWN = defineRecord('poolsKnown', z.boolean());

/** Fetches the list of the farmer's pools with their versions, and has those that differ from the cache read. */
export class PoolLister {
  readonly job: Job;
  poolsKnown: boolean;
  isNewerAppOffered = false;
  hasFailed = false;
  private listedIds: string[] | undefined;

  constructor(
    private readonly lifetime: Lifetime,
    private readonly channel: Channel,
    private readonly records: Records,
    private readonly cache: PoolCache,
    private readonly reader: PoolReader,
    private readonly onListed: () => void,
    onFailed: () => void,
  ) {
    this.poolsKnown = records.read(POOLS_KNOWN) ?? false;
    this.job = new Job(lifetime, 'list', () =>
      this.list().catch((error: unknown) => {
        this.hasFailed = true;
        onFailed();
        throw error;
      }),
    );
  }

  /** Call after each read. */
  updatePoolsKnown(): void {
    if (this.poolsKnown || !this.listedIds?.every((poolId) => this.cache.view(poolId))) return;
    this.poolsKnown = true;
    this.records.saveOrRetryLater(POOLS_KNOWN, true);
  }

  private async list(): Promise<void> {
    const { result, serverMs } = await query(this.channel, 'pools', {});
    this.hasFailed = false;
    this.isNewerAppOffered = isNewerVersion(result.latestAppVersion ?? '', this.lifetime.ports.appVersion);
    const versions = new Map(result.pools.map(({ id, version }) => [id, version]));
    this.listedIds = [...versions.keys()];
    for (const poolId of new Set([...this.listedIds, ...this.cache.pools.keys()])) {
      // The list may be older than a join, so a pool that it lacks is asked for, not dropped.
      this.reader.compareVersion(poolId, versions.get(poolId), serverMs);
    }
    this.updatePoolsKnown();
    this.onListed();
  }
}
