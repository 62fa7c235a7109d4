import type { CommandInput } from '@crop-pool/core';
import { newUuid } from '../../foundation/runtime/uuid';
import type { FarmerParts } from './parts';

export function passOnBid(
  { outbox, lifetime }: FarmerParts,
  given: Omit<CommandInput<'phonedBid'>, 'phonedId'>,
): string {
  const input = { ...given, phonedId: newUuid(lifetime.ports) };
  return outbox.queueOrThrow(outbox.draft('phonedBid', input, input.poolId));
}
