import {
  applyPoolUpdate,
  MINUTE_MS,
  SECOND_MS,
  witnessTerms,
  witnessView,
  type PoolTerms,
  type PoolUpdate,
  type PoolView,
  type Witness,
} from '@crop-pool/core';
import type { Unsubscribe } from '../ports';
import type { Scope } from '../runtime/scope';
import type { Records } from '../storage/records';
import { POOL_PREFIX, SLOTS, type PoolRecord } from '../storage/slots';

/** A view with more rows is not written out again for every vote. */
const MANY_ROWS = 100;
const SAVE_LARGE_AFTER_MS = 10 * SECOND_MS;
const SAVE_AGE_AFTER_MS = 5 * MINUTE_MS;

/** The server's last word on each pool, and what this phone saw of it along the way. */
export class PoolCache {
  readonly pools = new Map<string, PoolRecord>();
  private readonly witnesses = new Map<string, Witness>();
  private readonly unsaved = new Map<string, { delayMs: number; cancel: Unsubscribe }>();

  constructor(
    private readonly scope: Scope,
    private readonly records: Records,
  ) {
    for (const key of records.keys().filter((key) => key.startsWith(POOL_PREFIX))) {
      const record = records.read(SLOTS.pool(key.slice(POOL_PREFIX.length)));
      if (record) this.pools.set(record.view.id, record);
    }
  }

  view(poolId: string): PoolView | undefined {
    return this.pools.get(poolId)?.view;
  }

  witness(poolId: string): Witness | undefined {
    return this.witnesses.get(poolId) ?? this.records.read(SLOTS.witness(poolId));
  }

  /**
   * - `stale`: an older answer than the one held.
   * - `partial`: changes that fit no view held here.
   * A lower version given later is believed: the server has been restored from a backup.
   */
  apply(update: PoolUpdate, serverMs: number, agreed: PoolTerms | undefined): PoolView | 'stale' | 'partial' {
    const held = this.pools.get(update.id);
    const gain = update.version - (held?.view.version ?? -1);
    const laterByMs = serverMs - (held?.answeredAtMs ?? 0);
    if ((gain === 0 && laterByMs < 0) || (gain < 0 && laterByMs <= 0)) return 'stale';
    const view = applyPoolUpdate(gain < 0 ? undefined : held?.view, update);
    if (!view) return 'partial';

    const seen = this.witness(view.id);
    const witness = witnessView(seen ?? (agreed && witnessTerms(agreed)), view);
    this.witnesses.set(view.id, witness);
    if (witness !== seen) this.records.saveWhenPossible(SLOTS.witness(view.id), witness);

    this.pools.set(view.id, { view, answeredAtMs: serverMs, checkedAtMs: serverMs });
    if (update.base || view.members.length + view.bids.length <= MANY_ROWS) this.save(view.id);
    else this.saveWithin(view.id, SAVE_LARGE_AFTER_MS);
    return view;
  }

  confirm(poolId: string, checkedAtMs: number): void {
    const held = this.pools.get(poolId);
    if (!held) return;
    this.pools.set(poolId, { ...held, checkedAtMs });
    this.saveWithin(poolId, SAVE_AGE_AFTER_MS);
  }

  forget(poolId: string): void {
    this.pools.delete(poolId);
    this.witnesses.delete(poolId);
    this.records.saveWhenPossible(SLOTS.payout(poolId), undefined);
    this.records.saveWhenPossible(SLOTS.witness(poolId), undefined);
    this.save(poolId);
  }

  /** Makes the writes that were put off. */
  flush(): void {
    for (const poolId of this.unsaved.keys()) this.save(poolId);
  }

  private saveWithin(poolId: string, delayMs: number): void {
    const planned = this.unsaved.get(poolId);
    if (planned && planned.delayMs <= delayMs) return;
    planned?.cancel();
    this.unsaved.set(poolId, { delayMs, cancel: this.scope.after(delayMs, () => this.save(poolId)) });
  }

  private save(poolId: string): void {
    this.unsaved.get(poolId)?.cancel();
    this.unsaved.delete(poolId);
    this.records.saveWhenPossible(SLOTS.pool(poolId), this.pools.get(poolId));
  }
}
