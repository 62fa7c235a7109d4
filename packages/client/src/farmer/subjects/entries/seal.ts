import { commit, entrySalt, fields, LIMITS } from '@crop-pool/core';
import type { SealInput } from '../../../api/farmer';
import { FarmerError } from '../../../api/farmer-error';
import { newUuid } from '../../../foundation/runtime/uuid';
import { validOrThrow } from '../../../foundation/runtime/valid-input';
import { pendingActions, type ActionOf } from '../../../selectors/actions';
import { ownEntry } from '../../../selectors/entries';
import type { SendRule } from '../../outbox/sender';
import type { FarmerParts } from '../parts';
import { revealsAutomatically } from './reveal';
import { knownOpenings, withOpenings } from './stored-openings';

/**
 * True when this same entry is sealed already, as after a double tap. Throws `already_sealed` when a different one
 * is, unless the farmer means to replace it.
 */
function isRepeat(parts: FarmerParts, input: SealInput, photoHash?: string): boolean {
  const { outbox, cache } = parts;
  const { poolId, qtyKg, grade, autoReveal, replace } = input;
  const entry = ownEntry({ id: poolId, view: cache.view(poolId) ?? null }, outbox.actions);
  if (!entry) return false;
  const stored = outbox.record.openings[poolId];
  const hasSameFigures = stored?.qtyKg === qtyKg && stored.grade === grade;
  if (!replace && !hasSameFigures) throw new FarmerError('already_sealed');
  if (!replace) return true;
  return (
    hasSameFigures && entry.photoHash === photoHash && revealsAutomatically(parts, poolId) === autoReveal
  );
}

/** The entry that the pool was last known to hold, and each sealed here since, since any of those may have arrived. */
function entriesToReplace({ outbox, cache }: FarmerParts, poolId: string): string[] | undefined {
  const ids = [
    cache.view(poolId)?.myEntry?.id ?? [],
    knownOpenings(outbox, poolId).map(({ entryId }) => entryId),
  ].flat();
  return ids.length ? [...new Set(ids)].slice(0, LIMITS.replacedRequests) : undefined;
}

/** Keeps the photo, then saves the `seal` action and its opening in one write. */
export async function seal(parts: FarmerParts, input: SealInput): Promise<void> {
  const { poolId, qtyKg, grade, photoUri, autoReveal } = input;
  const { outbox, photos, lifetime, uploader, vault } = parts;
  validOrThrow(fields.qtyKg, qtyKg);
  validOrThrow(fields.grade, grade);
  if (isRepeat(parts, input)) return;
  const entryId = newUuid(lifetime.ports);
  await photos.keepOwn(entryId, photoUri, (photoHash) => {
    // A second tap may have overtaken this one while the photo was being copied.
    if (isRepeat(parts, input, photoHash)) return;
    const opening = { entryId, qtyKg, grade, salt: entrySalt(vault.seed, poolId, entryId), sealedHere: true };
    const commitment = commit({ poolId, farmerId: vault.record.farmerId, photoHash }, opening);
    const request = { poolId, entryId, commitment, photoHash, photoFollows: true, autoReveal };
    uploader.startFromZero(entryId);
    outbox.queueOrThrow(
      outbox.draft('seal', { ...request, replacesEntryIds: entriesToReplace(parts, poolId) }),
      withOpenings(outbox, poolId, opening, knownOpenings(outbox, poolId)),
    );
  });
}

/** A queued seal that is replaced is never sent, so a withdrawal of it finds no entry. That refusal is not shown. */
export function withdrawalSendRule({ outbox }: FarmerParts): SendRule<ActionOf<'withdrawEntry'>> {
  return {
    changesOnRefusal(action, code) {
      const isReplaced = pendingActions(outbox.actions, action.input.poolId, 'seal').length > 0;
      return code === 'no_entry' && isReplaced ? outbox.withoutActions([action]) : {};
    },
  };
}
