import type { Invitation, NewPoolTerms } from '@crop-pool/core';
import { toJson } from '../../foundation/runtime/json';
import { newUuid } from '../../foundation/runtime/uuid';
import { pendingActions } from '../../selectors/actions';
import type { FarmerParts } from './parts';

/** Returns the pool's id. A double tap gets the id of the pool that the first tap queued. */
export function createPool({ outbox, lifetime }: FarmerParts, given: NewPoolTerms): string {
  const poolId = newUuid(lifetime.ports);
  const action = outbox.draft('create', { ...given, poolId }, { ...given, poolId });
  const duplicate = outbox.actions.find(
    ({ kind, status, input }) =>
      kind === 'create' && status !== 'refused' && toJson({ ...input, poolId }) === toJson(action.input),
  );
  if (duplicate?.poolId) return duplicate.poolId;
  const { poolId: _, ...terms } = action.input;
  outbox.queueOrThrow(action, { terms: { ...outbox.record.terms, [poolId]: terms } });
  return poolId;
}

export function join({ outbox, cache }: FarmerParts, code: string, invitation: Invitation): void {
  const { poolId, joined, memberCount: _, ...terms } = invitation;
  if (joined && cache.view(poolId) && !pendingActions(outbox.actions, poolId, 'leave').length) return;
  const action = outbox.draft('join', { code }, invitation);
  outbox.queueOrThrow(action, { terms: { ...outbox.record.terms, [poolId]: terms } });
}
