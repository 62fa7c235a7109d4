import type { Invitation, NewPoolTerms } from '@crop-pool/core';
import { query } from '../../foundation/net/answers';
import { toJson } from '../../foundation/runtime/json';
import { newUuid } from '../../foundation/runtime/uuid';
import { pendingActions } from '../../selectors/actions';
import type { FarmerParts } from './parts';

/** Returns the pool's id. A double tap gets the id of the pool that the first tap queued. */
export function createPool({ outbox, lifetime }: FarmerParts, given: NewPoolTerms): string {
  const poolId = newUuid(lifetime.ports);
  const action = outbox.draft('create', { ...given, poolId }, poolId, given);
  const duplicate = outbox.actions.find(
    ({ kind, status, input }) =>
      kind === 'create' && status !== 'refused' && toJson({ ...input, poolId }) === toJson(action.input),
  );
  if (duplicate?.poolId) return duplicate.poolId;
  const { poolId: _, ...terms } = action.input;
  outbox.queueOrThrow(action, { terms: { ...outbox.record.terms, [poolId]: terms } });
  return poolId;
}

export async function readInvitation({ channel }: FarmerParts, code: string): Promise<Invitation> {
  return (await query(channel, 'invitation', { code })).result;
}

export function join({ outbox, cache }: FarmerParts, code: string, invitation: Invitation): void {
  const { poolId, joined, memberCount: _, ...terms } = invitation;
  if (joined && cache.view(poolId) && !pendingActions(outbox.actions, poolId, 'leave').length) return;
  outbox.queueOrThrow(outbox.draft('join', { code }, poolId, terms), {
    terms: { ...outbox.record.terms, [poolId]: terms },
  });
}
