import {
  isOpenStage,
  isSold,
  isUnsold,
  takesDecisions,
  UNKNOWN,
  type MemberView,
  type PoolView,
} from '@crop-pool/core';
import type { PoolState } from '../api/state';

export function hasEnded({ stage }: PoolView): boolean {
  return stage === 'settled' || stage === 'cancelled';
}

/** An ended pool can still be corrected, paid out or opened again for 30 days. */
export function mayStillChange(view: PoolView, nowMs: number): boolean {
  return !hasEnded(view) || ((isSold(view) || isUnsold(view)) && takesDecisions(view, nowMs));
}

/** Whether this app can tell which stage the pool is in, and whose entries are in the sale. */
export function isUnderstood({ stage, members }: PoolView): boolean {
  return stage !== UNKNOWN && members.every(({ entryStatus }) => entryStatus !== UNKNOWN);
}

/** A pool that has not been read yet was created or joined just now, so it is at seal. */
export function stageOf({ view }: PoolState): PoolView['stage'] {
  return view?.stage ?? 'seal';
}

/** Null once the pool has ended, and in a stage that this app does not know. */
export function currentDeadlineMs(pool: PoolState): number | null {
  const stage = stageOf(pool);
  return isOpenStage(stage) ? (pool.view?.graceEndsAtMs ?? pool.terms.deadlinesMs[stage]) : null;
}

/** Running pools first, by nearest deadline, then ended ones, newest first. */
export function poolsInOrder(pools: Record<string, PoolState>): PoolState[] {
  const dueMs = (pool: PoolState): number => currentDeadlineMs(pool) ?? Number.MAX_SAFE_INTEGER;
  const createdMs = (pool: PoolState): number => pool.view?.createdAtMs ?? Number.MAX_SAFE_INTEGER;
  return Object.values(pools).sort((a, b) => dueMs(a) - dueMs(b) || createdMs(b) - createdMs(a));
}

export function myMember({ view }: PoolState): MemberView | undefined {
  return view?.members.find(({ seat }) => seat === view.mySeat);
}
