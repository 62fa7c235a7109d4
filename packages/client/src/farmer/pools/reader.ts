import { SECOND_MS, type PoolView } from '@crop-pool/core';
import { FarmerError } from '../../api/farmer-error';
import type { Unsubscribe } from '../../api/ports';
import type { QueuedAction } from '../../api/queued-action';
import type { Context } from '../../foundation/context';
import { query } from '../../foundation/net/answers';
import { codeOf } from '../../foundation/runtime/failure';
import { JobsByKey, type Job, type RunMethod } from '../../foundation/runtime/job';
import { isEntering } from '../../selectors/actions';
import type { Outbox } from '../outbox/outbox';
import type { PoolCache } from './cache';

/** Every member causes these, so a read for each would cost the square of a pool's size. */
const ROUTINE_EVENTS = ['pool-changed', 'vote-changed'];
const SMALL_POOL_MEMBERS = 10;
/** With more, parsing an answer and storing it are too much to do without drawing in between. */
const MANY_MEMBERS = 100;
const GAP_PER_MEMBER_MS = 30;
const MAX_GAP_MS = 5 * SECOND_MS;

/** The newest version that events have named, and the newest of those that should be read at once. */
interface Announced {
  version: number;
  urgentVersion: number;
  cancelWait?: Unsubscribe;
}

/** Reads pools into the cache: one request at a time for each, and none for a version already held. */
export class PoolReader {
  /** The pools whose last read failed, and that nothing has shown to be current since. */
  readonly failedIds = new Set<string>();
  private readonly jobs: JobsByKey;
  private readonly announced = new Map<string, Announced>();
  private readonly inFlight = new Set<string>();
  private readonly waiting = new Map<string, ((read: Promise<void>) => void)[]>();
  private readonly readAtMonotonicMs = new Map<string, number>();

  constructor(
    private readonly context: Context,
    private readonly cache: PoolCache,
    private readonly outbox: Outbox,
    private readonly onRead: (poolId: string, view: PoolView | null) => void,
    private readonly isHeld: (action: QueuedAction) => boolean,
  ) {
    this.jobs = new JobsByKey(context.lifetime, 'read', async (poolId) => {
      this.announced.get(poolId)?.cancelWait?.();
      this.announced.delete(poolId);
      this.inFlight.add(poolId);
      this.readAtMonotonicMs.set(poolId, context.lifetime.ports.clock.monotonicMs());
      const read = this.read(poolId).finally(() => this.inFlight.delete(poolId));
      for (const resolve of this.waiting.get(poolId) ?? []) resolve(read);
      this.waiting.delete(poolId);
      await read;
      this.readIfAnnounced(poolId);
    });
  }

  job(poolId: string): Job {
    return this.jobs.of(poolId);
  }

  /** Ends, or fails, with a read that starts after this call. */
  readNow(poolId: string): Promise<void> {
    return new Promise((resolve) => {
      this.waiting.set(poolId, [...(this.waiting.get(poolId) ?? []), resolve]);
      this.job(poolId).runNow();
    });
  }

  /** Reads again where a read has failed, or where the view has yet to show an action that the server has received. */
  retry(run: RunMethod): void {
    const acknowledged = this.outbox.actions.flatMap(
      ({ status, poolId }) => (status === 'received' && poolId) || [],
    );
    const failed = [...this.readAtMonotonicMs.keys()].filter((poolId) => this.job(poolId).pending);
    for (const poolId of [...acknowledged, ...failed]) {
      if (run === 'runNow' || !this.inFlight.has(poolId)) this.job(poolId)[run]();
    }
  }

  isBehind(poolId: string): boolean {
    return this.job(poolId).pending || this.announced.has(poolId);
  }

  /** An event without a version, or of an unknown type, is read at once. */
  onEvent(poolId: string, type: string, version = Infinity): void {
    const announced = this.announced.get(poolId) ?? { version, urgentVersion: -1 };
    announced.version = Math.max(announced.version, version);
    if (!ROUTINE_EVENTS.includes(type)) announced.urgentVersion = Math.max(announced.urgentVersion, version);
    this.announced.set(poolId, announced);
    this.readIfAnnounced(poolId);
  }

  /** `version` is the server's at `atMs`, or undefined if it listed no such pool. Reads the pool if it differs. */
  compareVersion(poolId: string, version: number | undefined, atMs: number): void {
    const held = this.cache.pools.get(poolId);
    const heldVersion = this.cache.usableVersion(poolId) ?? -1;
    if (version === heldVersion) {
      this.cache.markCurrent(poolId, atMs);
      this.failedIds.delete(poolId);
    } else if (version !== undefined && version > heldVersion) this.onEvent(poolId, 'listed', version);
    else if (!held || atMs >= held.answeredAtMs) this.job(poolId).runIfAllowed();
  }

  private readIfAnnounced(poolId: string): void {
    const announced = this.announced.get(poolId);
    // The answer under way may already hold what was announced.
    if (!announced || this.inFlight.has(poolId)) return;
    const version = this.cache.usableVersion(poolId) ?? -1;
    const members = this.cache.view(poolId)?.members ?? [];
    if (announced.version <= version) return void this.announced.delete(poolId);
    const gapMs = Math.min(MAX_GAP_MS, (members.length - SMALL_POOL_MEMBERS) * GAP_PER_MEMBER_MS);
    const dueAtMs = (this.readAtMonotonicMs.get(poolId) ?? -Infinity) + gapMs;
    const waitMs = dueAtMs - this.context.lifetime.ports.clock.monotonicMs();
    if (announced.urgentVersion > version || waitMs <= 0) this.job(poolId).runIfAllowed();
    else announced.cancelWait ??= this.context.lifetime.after(waitMs, () => this.job(poolId).runIfAllowed());
  }

  private async read(poolId: string): Promise<void> {
    // Only a view asked for after an acknowledgement is sure to show its effect.
    const received = this.outbox.actions.filter(
      (action) => action.poolId === poolId && action.status === 'received',
    );
    const hasNewSeat = received.some(({ kind }) => kind === 'join');
    try {
      await this.fetch(poolId, hasNewSeat ? undefined : this.cache.usableVersion(poolId), received);
    } catch (error) {
      if (codeOf(error) === 'unknown_pool') return this.drop(poolId, received);
      this.failedIds.add(poolId);
      this.context.publish();
      throw error;
    }
  }

  private async fetch(poolId: string, since: number | undefined, received: QueuedAction[]): Promise<void> {
    const { result, serverMs } = await query(this.context.channel, 'pool', { poolId, since });
    if (result.members.length > MANY_MEMBERS) await this.context.lifetime.yieldToScreen();
    const view = this.cache.apply(result, serverMs, this.outbox.record.terms[poolId]);
    if (view === 'partial' && since !== undefined) return this.fetch(poolId, undefined, received);
    if (typeof view === 'string') throw new FarmerError('unavailable');
    this.failedIds.delete(poolId);
    if (received.length) this.cache.flush();
    this.outbox.followView(view, received);
    this.onRead(poolId, view);
  }

  private drop(poolId: string, received: QueuedAction[]): void {
    this.failedIds.delete(poolId);
    const others = this.outbox.withoutActions(received).actions.filter((action) => action.poolId === poolId);
    // A held action would wait for ever, as the stage that it needs can no longer come.
    const isAwaited = others.some((action) => action.status !== 'refused' && !this.isHeld(action));
    const showsRefusal = others.some(isEntering) && !this.cache.view(poolId);
    if (received.length) this.outbox.saveOrRetryLater(this.outbox.withReceivedKept(received));
    if (!isAwaited && !showsRefusal) {
      this.cache.forget(poolId);
      this.outbox.saveOrRetryLater(this.outbox.withoutPool(poolId));
    }
    this.onRead(poolId, null);
  }
}
