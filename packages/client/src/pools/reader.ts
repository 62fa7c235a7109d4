import { SECOND_MS } from '@crop-pool/core';
import { FarmerError } from '../farmer-error';
import { query, type Channel } from '../net/answers';
import type { Outbox } from '../outbox/outbox';
import type { Unsubscribe } from '../ports';
import { codeOf } from '../runtime/failure';
import { Jobs, type Job } from '../runtime/job';
import type { Scope } from '../runtime/scope';
import type { QueuedAction } from '../state';
import type { PoolCache } from './cache';

/** Every member causes these, so read one by one their cost would grow with the square of a pool. */
const ROUTINE_EVENTS = ['pool-changed', 'vote-changed'];
const SMALL_POOL_MEMBERS = 10;
const GAP_PER_MEMBER_MS = 30;
const MAX_GAP_MS = 5 * SECOND_MS;

/** The newest version that events have named, and the newest of those that should be read at once. */
interface News {
  version: number;
  urgentVersion: number;
  cancelWait?: Unsubscribe;
}

/** Reads pools into the cache: one request at a time for each, and none for a version already held. */
export class PoolReader {
  private readonly jobs: Jobs<string>;
  private readonly news = new Map<string, News>();
  private readonly inFlight = new Set<string>();
  private readonly readAtMonotonicMs = new Map<string, number>();

  constructor(
    private readonly scope: Scope,
    private readonly channel: Channel,
    private readonly cache: PoolCache,
    private readonly outbox: Outbox,
    private readonly onRead: (poolId: string, isMember: boolean) => void,
  ) {
    this.jobs = new Jobs(scope, async (poolId) => {
      this.news.get(poolId)?.cancelWait?.();
      this.news.delete(poolId);
      this.inFlight.add(poolId);
      this.readAtMonotonicMs.set(poolId, scope.ports.clock.monotonicMs());
      await this.read(poolId).finally(() => this.inFlight.delete(poolId));
      this.follow(poolId);
    });
  }

  job(poolId: string): Job {
    return this.jobs.of(poolId);
  }

  /** Reads again where a read has failed, or where an acknowledged action waits to be shown. */
  retry(how: 'nudge' | 'force'): void {
    const acknowledged = this.outbox.actions.flatMap(
      ({ status, poolId }) => (status === 'received' && poolId) || [],
    );
    const failed = [...this.readAtMonotonicMs.keys()].filter((poolId) => this.job(poolId).pending);
    for (const poolId of [...acknowledged, ...failed]) {
      if (how === 'force' || !this.inFlight.has(poolId)) this.job(poolId)[how]();
    }
  }

  isBehind(poolId: string): boolean {
    return this.job(poolId).pending || this.news.has(poolId);
  }

  /** An event without a version, or of an unknown type, is read at once. */
  hear(poolId: string, type: string, version = Infinity): void {
    const news = this.news.get(poolId) ?? { version, urgentVersion: -1 };
    news.version = Math.max(news.version, version);
    if (!ROUTINE_EVENTS.includes(type)) news.urgentVersion = Math.max(news.urgentVersion, version);
    this.news.set(poolId, news);
    this.follow(poolId);
  }

  /** Takes the server's word for a pool's version at some time. Undefined means that it has no such pool. */
  compare(poolId: string, version: number | undefined, atMs: number): void {
    const held = this.cache.pools.get(poolId);
    if (held && version === held.view.version) this.cache.confirm(poolId, atMs);
    else if (version !== undefined && version > (held?.view.version ?? -1))
      this.hear(poolId, 'listed', version);
    else if (!held || atMs >= held.answeredAtMs) this.job(poolId).nudge();
  }

  private follow(poolId: string): void {
    const news = this.news.get(poolId);
    // The answer under way may already hold what was announced.
    if (!news || this.inFlight.has(poolId)) return;
    const { version = -1, members = [] } = this.cache.view(poolId) ?? {};
    if (news.version <= version) return void this.news.delete(poolId);
    const gapMs = Math.min(MAX_GAP_MS, (members.length - SMALL_POOL_MEMBERS) * GAP_PER_MEMBER_MS);
    const waitMs =
      (this.readAtMonotonicMs.get(poolId) ?? -Infinity) + gapMs - this.scope.ports.clock.monotonicMs();
    if (news.urgentVersion > version || waitMs <= 0) this.job(poolId).nudge();
    else news.cancelWait ??= this.scope.after(waitMs, () => this.job(poolId).nudge());
  }

  private async read(poolId: string): Promise<void> {
    // Only a view asked for after an acknowledgement is sure to show its effect.
    const shown = this.outbox.actions.filter(
      (action) => action.poolId === poolId && action.status === 'received',
    );
    const hasNewSeat = shown.some(({ kind }) => kind === 'join');
    try {
      await this.fetch(poolId, hasNewSeat ? undefined : this.cache.view(poolId)?.version, shown);
    } catch (error) {
      if (codeOf(error) !== 'unknown_pool') throw error;
      this.drop(poolId, shown);
    }
  }

  private async fetch(poolId: string, since: number | undefined, shown: QueuedAction[]): Promise<void> {
    const { result, serverMs } = await query(this.channel, 'pool', { poolId, since });
    const view = this.cache.apply(result, serverMs, this.outbox.record.terms[poolId]);
    if (view === 'partial' && since !== undefined) return this.fetch(poolId, undefined, shown);
    if (typeof view === 'string') throw new FarmerError('unavailable');
    if (shown.length) this.cache.flush();
    this.outbox.catchUp(view, shown);
    this.onRead(poolId, true);
  }

  private drop(poolId: string, shown: QueuedAction[]): void {
    const others = this.outbox.withoutActions(shown).actions.filter((action) => action.poolId === poolId);
    // A reveal would wait for ever, as its stage can no longer come.
    const isAwaited = others.some(({ kind, status }) => status !== 'refused' && kind !== 'reveal');
    const showsRefusal =
      others.some(({ kind }) => kind === 'create' || kind === 'join') && !this.cache.view(poolId);
    if (isAwaited || showsRefusal) {
      if (shown.length) this.outbox.note(this.outbox.withoutActions(shown));
    } else {
      this.cache.forget(poolId);
      this.outbox.note(this.outbox.withoutPool(poolId));
    }
    this.onRead(poolId, false);
  }
}
