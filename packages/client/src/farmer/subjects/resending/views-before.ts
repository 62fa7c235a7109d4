import { DECISIONS_AFTER_END_MS, poolView } from '@crop-pool/core';
import * as z from 'zod';
import type { FarmerState, ViewBeforeRestore } from '../../../api/state';
import { defineRecord } from '../../../foundation/storage/records';
import { waitingActions } from '../../../selectors/actions';
import { mayStillChange } from '../../../selectors/pool';
import { restoreLosses } from '../../../selectors/restore';
import { without } from '../../outbox/outbox';
import type { FarmerParts } from '../parts';

// The key does not end in `:POOL`, because the record must outlast a pool that the server has lost.
const PREFIX = 'beforeRestore-';
const stored = z.object({ view: poolView, checkedAtMs: z.number() });

/** Each pool's last view from before a restore, for as long as it shows something that the pool has not got back. */
export class ViewsBeforeRestore {
  byPool: FarmerState['beforeRestore'] = {};

  constructor(private readonly parts: FarmerParts) {
    for (const record of parts.records.readAll(PREFIX, stored)) this.byPool[record.view.id] = record;
  }

  /** Call on hearing of a restore. A view from an earlier one stays if the pool has yet to catch up with it. */
  keepAll(): void {
    for (const { view, checkedAtMs } of this.parts.cache.pools.values()) {
      if (view.stage === 'settled' || !this.hasLosses(view.id)) this.set(view.id, { view, checkedAtMs });
    }
  }

  /** Call after each read. */
  followView(poolId: string, isMember: boolean): void {
    if (!(poolId in this.byPool)) return;
    const { kept, actions } = this.parts.outbox.record;
    const hasLeft = kept.some((action) => action.poolId === poolId && action.kind === 'leave');
    const isResending =
      waitingActions(kept, poolId).length > 0 ||
      actions.some((action) => action.poolId === poolId && action.resend?.wasReceived);
    if (isMember ? !isResending && !this.hasLosses(poolId) : hasLeft) this.set(poolId, undefined);
  }

  /** Drops the views of pools that can no longer change. One with a sheet that the pool no longer gives stays. */
  dropExpired(nowMs: number): void {
    for (const { view: before } of Object.values(this.byPool)) {
      const view = this.parts.cache.view(before.id) ?? null;
      const isOver = view
        ? !mayStillChange(view, nowMs)
        : nowMs > before.deadlinesMs.delivery + DECISIONS_AFTER_END_MS;
      if (isOver && !restoreLosses(before, view).earlierSheet) this.set(before.id, undefined);
    }
  }

  private hasLosses(poolId: string): boolean {
    const before = this.byPool[poolId];
    if (!before) return false;
    const losses = restoreLosses(before.view, this.parts.cache.view(poolId) ?? null);
    return losses.lostBids.length > 0 || losses.reopenedBids.length > 0 || losses.earlierSheet !== null;
  }

  private set(poolId: string, before: ViewBeforeRestore | undefined): void {
    this.byPool = before ? { ...this.byPool, [poolId]: before } : without(this.byPool, poolId);
    this.parts.records.saveOrRetryLater(defineRecord(PREFIX + poolId, stored), before);
  }
}
