import { isNewerVersion } from '@crop-pool/core';
import * as z from 'zod';
import type { Context } from '../../foundation/context';
import { query } from '../../foundation/net/answers';
import { Job } from '../../foundation/runtime/job';
import { defineRecord } from '../../foundation/storage/records';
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
    private readonly context: Context,
    private readonly cache: PoolCache,
    private readonly reader: PoolReader,
    private readonly onListed: () => void,
  ) {
    this.poolsKnown = context.records.read(POOLS_KNOWN) ?? false;
    this.job = new Job(context.lifetime, 'list', () =>
      this.list().catch((error: unknown) => {
        this.hasFailed = true;
        context.publish();
        throw error;
      }),
    );
  }

  /** Call after each read. */
  updatePoolsKnown(): void {
    if (this.poolsKnown || !this.listedIds?.every((poolId) => this.cache.view(poolId))) return;
    this.poolsKnown = true;
    this.context.records.saveOrRetryLater(POOLS_KNOWN, true);
  }

  private async list(): Promise<void> {
    const { channel, lifetime } = this.context;
    const { result, serverMs } = await query(channel, 'pools', {});
    this.hasFailed = false;
    this.isNewerAppOffered = isNewerVersion(result.latestAppVersion ?? '', lifetime.ports.appVersion);
    const versions = new Map(result.pools.map(({ id, version }) => [id, version]));
    this.listedIds = [...versions.keys()];
    for (const poolId of new Set([...this.listedIds, ...this.cache.pools.keys()])) {
      // The list may be older than a join, so a pool that it lacks is asked for, not dropped.
      this.reader.compareVersion(poolId, versions.get(poolId), serverMs);
    }
    this.updatePoolsKnown();
    this.onListed();
    this.context.publish();
  }
}
