import { HOUR_MS, type FarmerCommandName } from '@crop-pool/core';
import type { QueuedAction } from '../api/queued-action';

export type Outbox = readonly QueuedAction[];
export type ActionOf<Kind extends FarmerCommandName> = Extract<QueuedAction, { kind: Kind }>;

/** Long enough to walk to where there is a signal. */
export const NEAR_DEADLINE_MS = 6 * HOUR_MS;

/** Saved on this phone, and not yet received by the pool. */
export function isWaiting({ status }: QueuedAction): boolean {
  return status === 'waiting' || status === 'sending';
}

/** With no `poolId`, those of every pool. */
export function waitingActions(outbox: Outbox, poolId?: string): QueuedAction[] {
  return outbox.filter((action) => isWaiting(action) && (!poolId || action.poolId === poolId));
}

export function isEntering({ kind }: QueuedAction): boolean {
  return kind === 'create' || kind === 'join';
}

/** A refused create or join stands for all that was queued behind it, which could only be refused too. */
export function refusedActions(outbox: Outbox, poolId?: string): QueuedAction[] {
  const refused = outbox.filter(
    (action) => action.status === 'refused' && (!poolId || action.poolId === poolId),
  );
  const notEnteredIds = refused.filter(isEntering).map((action) => action.poolId);
  return refused.filter((action) => isEntering(action) || !notEnteredIds.includes(action.poolId));
}

/** What the farmer has done in a pool that its view may not show yet, oldest first. */
export function pendingActions<Kind extends FarmerCommandName>(
  outbox: Outbox,
  poolId: string,
  ...kinds: Kind[]
): ActionOf<Kind>[] {
  return outbox.filter(
    (action): action is ActionOf<Kind> =>
      action.poolId === poolId && action.status !== 'refused' && kinds.includes(action.kind as Kind),
  );
}

/** Also true once the deadline has passed, since only the server can say that it was missed. */
export function isDeadlineNear(action: QueuedAction, nowMs: number): boolean {
  return isWaiting(action) && action.deadlineMs !== null && action.deadlineMs - nowMs < NEAR_DEADLINE_MS;
}
