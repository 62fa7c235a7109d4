// The requests through which neighbours' phones reveal each other's entries. They are not in the outbox: the farmer
// did not ask for them, and the pool's view always says which are still needed.
import { decryptOpening, encryptOpening, oneTimeKeys, openingKeys } from '@crop-pool/core';
import type { CommandInput, PoolView, UnpromptedCommandName } from '@crop-pool/core';
import { FarmerError } from '../../../api/farmer-error';
import { query } from '../../../foundation/net/answers';
import { command, commandBody } from '../../../foundation/net/command';
import { newUuid } from '../../../foundation/runtime/uuid';
import type { StoredOpening } from '../../outbox/stored-outbox';
import type { FarmerParts } from '../parts';
import type { Holder } from './copy-holders';

function send<Kind extends UnpromptedCommandName>(
  { channel, lifetime }: FarmerParts,
  kind: Kind,
  input: CommandInput<Kind>,
): Promise<unknown> {
  return command(channel, { kind, body: commandBody(newUuid(lifetime.ports), input) });
}

export async function publishKey(parts: FarmerParts, poolId: string): Promise<void> {
  await parts.lifetime.yieldToScreen();
  const { openingKey } = openingKeys(parts.vault.seed, poolId);
  await send(parts, 'publishKey', { poolId, openingKey });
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
  await send(parts, 'leaveCopies', { poolId, entryId, keepSeats, copies });
}

export async function revealForNeighbours(parts: FarmerParts, poolId: string): Promise<void> {
  const { copies } = (await query(parts.channel, 'heldCopies', { poolId })).result;
  // This phone's estimate of the server's clock was ahead.
  if (!copies) throw new FarmerError('unavailable');
  const keys = openingKeys(parts.vault.seed, poolId);
  for (const { seat, commitment, copy } of copies) {
    await parts.lifetime.yieldToScreen();
    const opening = decryptOpening({ poolId, commitment }, copy, keys);
    if (opening) await send(parts, 'revealFor', { poolId, seat, ...opening });
  }
}
