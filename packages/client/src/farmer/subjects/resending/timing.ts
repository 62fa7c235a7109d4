// Decides when each action that a restore has lost goes back into the outbox.
import { isBefore, OPEN_STAGES, type PoolView } from '@crop-pool/core';
import type { QueuedAction } from '../../../api/queued-action';
import { isWaiting, pendingActions } from '../../../selectors/actions';
import { hasEnded } from '../../../selectors/pool';
import { bidKey, isRejoining } from '../../../selectors/restore';
import { envelopeOf } from '../../outbox/action-rules';
import { isOutdatedBy } from '../../outbox/kept-actions';
import type { Outbox } from '../../outbox/outbox';
import type { FarmerParts } from '../parts';

function awaitsStage({ resend }: QueuedAction, view: PoolView): boolean {
  return !!resend && !hasEnded(view) && isBefore(view.stage, resend.stage);
}

/** Sent too early, an action would be refused for good. */
export function isHeldByRestore({ outbox, cache }: FarmerParts, action: QueuedAction): boolean {
  const view = cache.view(action.poolId ?? '');
  if (!view || action.kind === 'rejoin') return false;
  // A photo is sent beside the other actions, and so could overtake its seal.
  const awaitsSeal =
    action.kind === 'attachPhoto' &&
    pendingActions(outbox.actions, view.id, 'seal').some(({ resend }) => resend);
  return awaitsSeal || isRejoining(outbox.actions, view.id) || awaitsStage(action, view);
}

/** The action to queue now, `wait` if its turn has yet to come, or `drop` if it never will. */
function turnOf(outbox: Outbox, action: QueuedAction, view: PoolView): QueuedAction | 'wait' | 'drop' {
  const { kind, input, resend } = action;
  const round = (kind === 'back' ? input.seen.round : envelopeOf(action).round) ?? view.round;
  if (outbox.actions.some((later) => later.status !== 'refused' && isOutdatedBy(action, later)))
    return 'drop';
  if (round < view.round) return resend?.wasReceived ? 'drop' : action;
  if (round > view.round || awaitsStage(action, view)) return 'wait';

  if (kind === 'vote' && input.bidId !== null) {
    if (view.stage !== 'bidding') return 'drop';
    const bid = view.bids.find((each) => each.status === 'open' && bidKey(each) === resend?.bidKey);
    if (!bid) return 'wait';
    return { ...outbox.draft('vote', { ...input, bidId: bid.id }), resend };
  }
  if (kind === 'phonedBid' && input.offer && view.stage === 'bidding') {
    // A withdrawal or removal that came before it has yet to be sent again.
    if (input.offer.lotKg < (view.lot?.totalKg ?? 0)) return 'wait';
  }
  if (kind === 'back') {
    const { proposal, seen } = input;
    if (proposal.kind === 'payout' && view.payoutCount < seen.payoutCount) return 'wait';
    // The member may have yet to return, and a removal of nobody counts as done.
    const isAbsent = proposal.kind === 'remove' && !view.members.some(({ seat }) => seat === proposal.seat);
    if (isAbsent && view.stage === 'seal') return 'wait';
  }
  return action;
}

/** Puts the actions whose turn has come ahead of whatever the farmer has done since. */
export function queueDueResends(outbox: Outbox, view: PoolView): void {
  const kept: QueuedAction[] = [];
  const due: QueuedAction[] = [];
  for (const action of outbox.record.kept) {
    const turn = action.poolId === view.id && isWaiting(action) ? turnOf(outbox, action, view) : 'wait';
    if (turn === 'wait') kept.push(action);
    else if (turn !== 'drop') due.push(turn);
  }
  if (kept.length < outbox.record.kept.length)
    outbox.saveOrRetryLater({ kept, actions: [...due, ...outbox.actions] });
}

/** Tells a pool that waits for this farmer, once all that they have for its stage has arrived. */
export function queueCaughtUp(outbox: Outbox, view: PoolView, neighbourCanOpen: boolean): void {
  const { id: poolId, stage, myEntry } = view;
  if (!view.awaitsMyResend) return;
  const unfinished = outbox.actions.filter(
    (action) => action.poolId === poolId && action.status !== 'refused',
  );
  const isForThisStage = (action: QueuedAction): boolean =>
    action.resend ? !awaitsStage(action, view) : ['rejoin', 'attachPhoto', 'caughtUp'].includes(action.kind);
  if (unfinished.some(isForThisStage)) return;

  const later = [...unfinished, ...outbox.record.kept.filter((action) => action.poolId === poolId)];
  const stages = later.filter(isWaiting).map(({ resend }) => resend?.stage);
  // The copies from which a neighbour was to open the entry may have been lost.
  if (myEntry?.status === 'sealed' && !neighbourCanOpen) stages.push('reveal');
  const nextStage = OPEN_STAGES.find((each) => isBefore(stage, each) && stages.includes(each)) ?? null;
  outbox.queueOrRetryLater(outbox.draft('caughtUp', { poolId, nextStage }));
}
