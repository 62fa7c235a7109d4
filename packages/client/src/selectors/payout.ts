import { payoutSheet, sheetIfAgreed, type PayoutSheet } from '@crop-pool/core';
import type { PoolState } from '../api/state';
import { isWaiting, pendingActions, type Outbox } from './actions';
import { myWeight } from './delivery';

/**
 * The sheet from which to tell a farmer their own amount. It is the pool's, unless they have recorded a weight that
 * does not count yet. Then it shows what that weight would bring, as held back.
 */
export function ownSheet(pool: PoolState, outbox: Outbox): PayoutSheet | null {
  const { view } = pool;
  const sheet = view && payoutSheet(view);
  const { recordedKg } = myWeight(pool, outbox);
  if (!sheet || sheet.final || recordedKg === null || recordedKg === sheet.mine.deliveredKg) return sheet;
  const expected = sheetIfAgreed(view, { seat: view.mySeat, deliveredKg: recordedKg });
  return expected && { ...expected, mine: { ...expected.mine, heldBack: true } };
}

/** `waiting`: the pool has not received the farmer's latest word. */
export function myReceived(
  { id, view }: PoolState,
  outbox: Outbox,
): { receivedMinor: bigint | null; waiting: boolean } {
  const queued = pendingActions(outbox, id, 'markReceived').at(-1);
  if (queued) return { receivedMinor: queued.input.receivedMinor, waiting: isWaiting(queued) };
  return { receivedMinor: (view && payoutSheet(view)?.mine.receivedMinor) ?? null, waiting: false };
}
