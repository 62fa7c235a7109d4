// The requests through which neighbours' phones reveal each other's entries. They are not in the outbox: the farmer
// did not ask for them, and the pool's view always says which are still needed.
import { decryptOpening, encryptOpening, oneTimeKeys, openingKeys, type PoolView } from '@crop-pool/core';
import { FarmerError } from '../../../api/farmer-error';
import { query } from '../../../foundation/net/answers';
import { unqueuedCommand } from '../../../foundation/net/command';
import type { StoredOpening } from '../../outbox/stored-outbox';
import type { FarmerParts } from '../parts';
import type { Holder } from './copy-holders';

export async function publishKey(parts: FarmerParts, poolId: string): Promise<void> {
  await parts.lifetime.yieldToScreen();
  const { openingKey } = openingKeys(parts.vault.seed, poolId);
  await unqueuedCommand(parts, 'publishKey', { poolId, openingKey });
}

export async function leaveCopies(
  parts: FarmerParts,
  { id: poolId, myCopySeats = [] }: PoolView,
  { entryId, commitment, ...opening }: StoredOpening & { commitment: string },
  holders: Holder[],
): Promise<void> {
  const { lifetime } = parts;
  const keepSeats = myCopySeats.filter((seat) => holders.some((holder) => holder.seat === seat));
  const copies = [];
  for (const { seat, openingKey } of holders.filter(({ seat }) => !keepSeats.includes(seat))) {
    await lifetime.yieldToScreen();
    const oneTime = oneTimeKeys(lifetime.ports.randomBytes);
    await lifetime.yieldToScreen();
    const copy = encryptOpening({ poolId, commitment }, opening, openingKey, oneTime);
    if (copy) copies.push({ seat, copy });
  }
  await unqueuedCommand(parts, 'leaveCopies', { poolId, entryId, keepSeats, copies });
}

export async function revealForNeighbours(parts: FarmerParts, poolId: string): Promise<void> {
  const { copies } = (await query(parts.channel, 'heldCopies', { poolId })).result;
  // This phone's estimate of the server's clock was ahead.
  if (!copies) throw new FarmerError('unavailable');
  const keys = openingKeys(parts.vault.seed, poolId);
  for (const { seat, commitment, copy } of copies) {
    await parts.lifetime.yieldToScreen();
    const opening = decryptOpening({ poolId, commitment }, copy, keys);
    if (opening) await unqueuedCommand(parts, 'revealFor', { poolId, seat, ...opening });
  }
}
