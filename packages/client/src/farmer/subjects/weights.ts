/**
 * A weight or confirmation that arrives late is refused as "stage closed", like any late request. But the crop has
 * left the farm, so the phone sends the same figure on by itself, as `lateWeight` or `lateConfirm`.
 */
import { isBefore } from '@crop-pool/core';
import type { QueuedAction } from '../../api/queued-action';
import { isWaiting, pendingActions, type ActionOf } from '../../selectors/actions';
import { withEnvelope, envelopeOf } from '../outbox/action-rules';
import type { SendRules } from '../outbox/sender';
import type { OutboxRecord } from '../outbox/stored-outbox';
import type { FarmerParts } from './parts';

/** A request that names no round was made by release 0.1.0, which knew only the first. */
function roundOf(action: QueuedAction): number {
  return envelopeOf(action).round ?? 1;
}

function isRefusedAsLate(action: QueuedAction): action is ActionOf<'delivery' | 'confirm'> {
  const { kind, status, lastError, sentOn } = action;
  const isWeight = kind === 'delivery' || kind === 'confirm';
  return isWeight && status === 'refused' && lastError === 'stage_closed' && !sentOn;
}

/** Each late copy takes its original's place in the queue, so that the order of the farmer's actions holds. */
function withLateCopies({ outbox }: FarmerParts, queued: QueuedAction[]): Pick<OutboxRecord, 'actions'> {
  const actions = queued.flatMap((action): QueuedAction[] => {
    if (!isRefusedAsLate(action)) return [action];
    const draft = outbox.draft(action.kind === 'confirm' ? 'lateConfirm' : 'lateWeight', action.input);
    // It is an old choice, so it must replace nothing that the farmer has queued since.
    const late = withEnvelope(draft, { round: roundOf(action), replaces: undefined });
    return action.kind === 'confirm' ? [late] : [{ ...action, sentOn: true }, late];
  });
  return { actions };
}

export function weightSendRules(parts: FarmerParts): SendRules {
  const { outbox, cache } = parts;
  const changesOnRefusal = (action: QueuedAction, lastError: string): Partial<OutboxRecord> =>
    withLateCopies(parts, outbox.withProgress(action, { status: 'refused', lastError }).actions);

  /** It was saved before the phone heard that delivery had begun. Sent too early, it would be refused for good. */
  function isEarly(action: ActionOf<'delivery' | 'confirm'>): boolean {
    const view = cache.view(action.input.poolId);
    return !!view && view.round === roundOf(action) && isBefore(view.stage, 'delivery');
  }

  /** The last confirmation settles the pool, so the farmer's own correction must arrive before it. */
  function followsOwnRecord({ input }: ActionOf<'confirm'>): boolean {
    return pendingActions(outbox.actions, input.poolId, 'delivery', 'lateWeight').some(isWaiting);
  }

  return {
    delivery: { changesOnRefusal, isHeld: isEarly },
    confirm: { changesOnRefusal, isHeld: (action) => isEarly(action) || followsOwnRecord(action) },
  };
}

/** For the refusals that an earlier release stored, and did not send on. */
export function sendOnStoredRefusals(parts: FarmerParts): void {
  const { outbox } = parts;
  if (outbox.actions.some(isRefusedAsLate)) outbox.saveOrRetryLater(withLateCopies(parts, outbox.actions));
}
