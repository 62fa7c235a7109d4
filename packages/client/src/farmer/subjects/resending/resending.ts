/**
 * A server that is restored from a backup loses what it acknowledged since, but the phones still hold it. When sign-in
 * tells of a restore, this phone rejoins each pool and marks its kept actions as waiting. After each read, those whose
 * stage is open go back into the outbox. The server answers any that it still has as repeats.
 */
import { DAY_MS, type BlockView, type FarmerCommandName } from '@crop-pool/core';
import type { QueuedAction } from '../../../api/queued-action';
import { newUuid } from '../../../foundation/runtime/uuid';
import { isWaiting } from '../../../selectors/actions';
import { mayStillChange } from '../../../selectors/pool';
import { withEnvelope } from '../../outbox/action-rules';
import { isOutdatedBy } from '../../outbox/kept-actions';
import type { SendRule, SendRules } from '../../outbox/sender';
import type { FarmerParts } from '../parts';
import { draftRejoin, draftStandingChoices, inLatestRound, toResend, wasAgreed } from './plan';

/** How long an action is kept that belongs to no pool, or to one that the farmer has left. */
const KEPT_WITHOUT_POOL_MS = 30 * DAY_MS;

/** A vote or backing waits for more than its stage. A withdrawal in the outbox would stop its entry's photo and reveal. */
function waitsOutsideOutbox({ kind, madeInStage = 'seal' }: QueuedAction): boolean {
  return kind === 'vote' || kind === 'back' || (kind === 'withdrawEntry' && madeInStage !== 'seal');
}

/** The phone queues these again if the restored pool's view calls for them. */
const QUEUED_FROM_VIEW: FarmerCommandName[] = ['attachPhoto', 'caughtUp'];

/** The kept actions, less those that the farmer has undone or that have lapsed. */
function keptActionsStillValid({ outbox, cache }: FarmerParts, blocks: BlockView[]): QueuedAction[] {
  return outbox.record.kept.flatMap((action) => {
    const view = cache.view(action.poolId ?? '');
    if (isWaiting(action) || !view) return action;
    if (action.kind === 'block' && !blocks.some(({ sackId }) => sackId === action.input.sackId)) return [];
    return action.kind === 'back' && !wasAgreed(action, view) ? [] : inLatestRound(outbox, action, view);
  });
}

function markedForResend({ cache, lifetime }: FarmerParts, action: QueuedAction): QueuedAction {
  if (action.status === 'refused') return action;
  const waiting = toResend(action, cache.view(action.poolId ?? ''));
  if (action.kind !== 'back') return waiting;
  // The restored server drops its backings, and would answer the old requestId without storing one.
  const requestId = newUuid(lifetime.ports);
  return { ...withEnvelope(waiting, { requestId }), requestId };
}

/** Call before anything is read from the restored server. */
export function beginResending(parts: FarmerParts, blocks: BlockView[]): void {
  const { outbox, cache, uploader } = parts;
  const views = cache.changeableViews();
  const moved = outbox.actions.filter(
    (action) => waitsOutsideOutbox(action) && action.status !== 'refused' && cache.view(action.poolId ?? ''),
  );
  const staying = outbox.actions.filter(
    (action) => !moved.includes(action) && !QUEUED_FROM_VIEW.includes(action.kind),
  );
  const acknowledged = [
    ...keptActionsStillValid(parts, blocks),
    ...views.flatMap((view) => draftStandingChoices(outbox, view)),
  ];
  const lost = moved
    .reduce(
      (earlier, later) => [...earlier.filter((each) => !isOutdatedBy(each, later)), later],
      acknowledged,
    )
    .map((action) => markedForResend(parts, action));

  cache.resetWitnesses();
  uploader.forgetOffsets();
  outbox.saveOrRetryLater({
    kept: lost.filter(({ poolId }) => poolId),
    actions: [
      ...views.flatMap((view) => draftRejoin(outbox, view)),
      ...lost.filter(({ poolId }) => !poolId),
      ...staying.map((action) => markedForResend(parts, action)),
    ],
  });
}

/** The farmer did not ask for these just now, and the pool's page says what was lost, so no refusal is shown. */
export function resendingSendRules({ outbox }: FarmerParts): SendRules {
  const hideRefusal: SendRule<QueuedAction> = {
    changesOnRefusal: (action) =>
      action.kind !== 'back' || action.resend?.wasReceived ? outbox.withoutActions([action]) : {},
  };
  return { rejoin: hideRefusal, caughtUp: hideRefusal, back: hideRefusal };
}

/** Drops the actions that were kept for pools that can no longer change. Their photos go with them. */
export function dropExpiredActions({ outbox, cache }: FarmerParts, nowMs: number): void {
  const kept = outbox.record.kept.filter(({ poolId, queuedAtMs }) => {
    const view = cache.view(poolId ?? '');
    return view ? mayStillChange(view, nowMs) : nowMs < queuedAtMs + KEPT_WITHOUT_POOL_MS;
  });
  if (kept.length < outbox.record.kept.length) outbox.saveOrRetryLater({ kept });
}
