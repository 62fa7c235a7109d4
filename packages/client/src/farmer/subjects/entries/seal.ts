import { commit, entrySalt, fields } from '@crop-pool/core';
import type { SealInput } from '../../../api/farmer';
import { FarmerError } from '../../../api/farmer-error';
import { newUuid } from '../../../foundation/runtime/uuid';
import { pendingActions } from '../../../selectors/actions';
import type { FarmerParts } from '../parts';

/** True when this same entry is sealed already. Throws `already_sealed` when a different one is. */
function isRepeat({ outbox, cache }: FarmerParts, { poolId, qtyKg, grade }: SealInput): boolean {
  if (!cache.view(poolId)?.myEntry && !pendingActions(outbox.actions, poolId, 'seal').length) return false;
  const stored = outbox.record.openings[poolId];
  if (stored?.qtyKg === qtyKg && stored.grade === grade) return true;
  throw new FarmerError('already_sealed');
}

/** Keeps the photo, then saves the `seal` action and its opening in one write. */
export async function seal(parts: FarmerParts, input: SealInput): Promise<void> {
  const { poolId, qtyKg, grade, photoUri, autoReveal } = input;
  const { outbox, photos, lifetime, uploader, vault } = parts;
  if (!fields.qtyKg.safeParse(qtyKg).success || !fields.grade.safeParse(grade).success) {
    throw new FarmerError('invalid_request');
  }
  if (isRepeat(parts, input)) return;
  const entryId = newUuid(lifetime.ports);
  await photos.keepOwn(entryId, photoUri, (photoHash) => {
    // A second tap may have overtaken this one while the photo was being copied.
    if (isRepeat(parts, input)) return;
    const opening = { qtyKg, grade, salt: entrySalt(vault.seed, poolId, entryId) };
    const commitment = commit({ poolId, farmerId: vault.record.farmerId, photoHash }, opening);
    uploader.startFromZero(entryId);
    outbox.queueOrThrow(outbox.draft('seal', { poolId, entryId, commitment, photoHash }, poolId), {
      openings: { ...outbox.record.openings, [poolId]: { entryId, ...opening } },
      autoReveal: { ...outbox.record.autoReveal, [poolId]: autoReveal },
    });
  });
}
