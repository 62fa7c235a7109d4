import { isBefore, type PoolView } from '@crop-pool/core';
import { FarmerError } from '../../../api/farmer-error';
import { pendingActions, type ActionOf } from '../../../selectors/actions';
import { ownEntry } from '../../../selectors/entries';
import type { Outbox } from '../../outbox/outbox';
import type { SendRule } from '../../outbox/sender';
import type { FarmerParts } from '../parts';

function draftReveal(outbox: Outbox, poolId: string): ActionOf<'reveal'> {
  const opening = outbox.record.openings[poolId];
  if (!opening) throw new FarmerError('opening_not_found');
  return outbox.draft('reveal', { poolId, ...opening });
}

export function reveal({ outbox, cache }: FarmerParts, poolId: string): void {
  const view = cache.view(poolId);
  const status = view?.myEntry?.status;
  if (status !== 'revealed' && status !== 'rejected') outbox.queueOrThrow(draftReveal(outbox, poolId));
  if (view) closeNeedlessReveals(outbox, view);
}

/** The farmer's latest choice. The pool holds it, except for an entry that release 0.1.0 or another program sealed. */
export function revealsAutomatically({ outbox, cache }: FarmerParts, poolId: string): boolean {
  const pending = pendingActions(outbox.actions, poolId, 'seal', 'setAutoReveal').at(-1);
  const chosen = pending?.input.autoReveal ?? cache.view(poolId)?.myEntry?.autoReveal;
  return chosen ?? outbox.record.autoReveal[poolId] ?? true;
}

/** Queues the reveal once, if the farmer asked for that and the stage has come. */
export function revealAutomatically(parts: FarmerParts, view: PoolView): void {
  const { outbox } = parts;
  const { actions } = outbox;
  const { id, stage, myEntry } = view;
  const wasTried = actions.some((action) => action.kind === 'reveal' && action.input.entryId === myEntry?.id);
  const isPossible = stage === 'reveal' && ownEntry({ id, view }, actions)?.photoStored;
  if (isPossible && !wasTried && revealsAutomatically(parts, id))
    outbox.queueOrRetryLater(draftReveal(outbox, id));
}

/** Drops the queued reveals that the view shows to be done, and refuses those that are too late. Sends nothing. */
export function closeNeedlessReveals(outbox: Outbox, { id, stage, myEntry }: PoolView): void {
  for (const action of pendingActions(outbox.actions, id, 'reveal')) {
    if (action.status !== 'waiting' || (!myEntry && !isBefore('seal', stage))) continue;
    const status = myEntry?.id === action.input.entryId ? myEntry.status : null;
    if (status === null || status === 'revealed' || status === 'rejected' || status === 'withdrawn') {
      outbox.saveOrRetryLater(outbox.withoutActions([action]));
    } else if (isBefore('reveal', stage)) {
      outbox.saveOrRetryLater(outbox.withProgress(action, { status: 'refused', lastError: 'stage_closed' }));
    }
  }
}

/** An opening sent early would tell the server a quantity that is still meant to be secret. */
export function revealSendRule(parts: FarmerParts): SendRule<ActionOf<'reveal'>> {
  return {
    isHeld({ input }) {
      const view = parts.cache.view(input.poolId);
      return view?.stage !== 'reveal' || !view.myEntry?.photoStored;
    },
  };
}
