import type { FarmerCommandName } from '@crop-pool/core';
import type { QueuedAction } from '../../api/queued-action';
import { isReplacedBy } from './action-rules';

/** Twice what a farmer needs who confirms every weight of a full pool. Past it, the oldest go. */
const MAX_KEPT_ACTIONS = 1000;

/** The last view of the pool says all that these did. */
const NOT_KEPT: FarmerCommandName[] = [
  'create',
  'join',
  'attachPhoto',
  'vote',
  'extend',
  'allocate',
  'rejoin',
  'caughtUp',
];

/** Whether the earlier action need never be sent again, now that the farmer has made the later one. */
export function isOutdatedBy(earlier: QueuedAction, later: QueuedAction): boolean {
  // An action that is sent again is older than those that still wait for their turn.
  if (earlier.poolId !== later.poolId || later.resend?.wasReceived) return false;
  if (later.kind === 'join') return true;
  if (later.kind === 'notify')
    return earlier.kind === 'notify' && earlier.input.pushToken === later.input.pushToken;
  // Each seal names the one before it, and each payout is backed as the successor of the last one agreed.
  if (later.kind === 'seal') return false;
  if (earlier.kind === 'back' && later.kind === 'back' && later.input.proposal.kind === 'payout') {
    if (earlier.input.seen.payoutCount < later.input.seen.payoutCount) return false;
  }
  // A late weight may be only a proposal, while the weight before it is the one that counts.
  const isLate = later.kind === 'lateWeight' || later.kind === 'lateConfirm';
  return isReplacedBy(earlier, later) && (!isLate || earlier.kind === later.kind);
}

/** Adds actions that the server has acknowledged to those that are kept in case it is restored from a backup. */
export function withKept(kept: QueuedAction[], received: readonly QueuedAction[]): QueuedAction[] {
  return received.reduce((earlier, action) => {
    const rest = earlier.filter((other) => !isOutdatedBy(other, action));
    return NOT_KEPT.includes(action.kind)
      ? rest
      : [...rest, { ...action, status: 'received' as const }].slice(-MAX_KEPT_ACTIONS);
  }, kept);
}
