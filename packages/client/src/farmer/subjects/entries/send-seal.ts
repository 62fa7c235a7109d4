import { isBefore } from '@crop-pool/core';
import { command } from '../../../foundation/net/command';
import { codeOf, FinalFailure } from '../../../foundation/runtime/failure';
import type { ActionOf } from '../../../selectors/actions';
import { without } from '../../outbox/outbox';
import type { SendRule } from '../../outbox/sender';
import type { FarmerParts } from '../parts';

/** Resolves with null once the photo is stored, or with the reason why it can never be of use. */
async function uploadPhoto(
  { cache, outbox, uploader }: FarmerParts,
  action: ActionOf<'seal'>,
  resetBackoff: () => void,
): Promise<FinalFailure | null> {
  const view = cache.view(action.input.poolId);
  if (view?.myEntry) return new FinalFailure('already_sealed');
  if (view && isBefore('seal', view.stage)) return new FinalFailure('stage_closed');
  try {
    await uploader.upload(action.input, {
      progress: (upload) => outbox.setWithoutSaving(outbox.withProgress(action, { upload })),
      advanced: resetBackoff,
    });
    return null;
  } catch (error) {
    if (error instanceof FinalFailure) return error;
    throw error;
  }
}

/** A seal sends its photo first, and then the command. */
export function sealSendRule(parts: FarmerParts): SendRule<ActionOf<'seal'>> {
  return {
    async send(action, resetBackoff) {
      const photoFailure = await uploadPhoto(parts, action, resetBackoff);
      // The command goes even without its photo, because only its answer tells whether an earlier try was applied.
      try {
        await command(parts.channel, action);
      } catch (error) {
        if (codeOf(error) !== 'photo_missing') throw error;
        parts.uploader.startFromZero(action.input.entryId);
        throw photoFailure ?? error;
      }
    },

    changesOnRefusal({ input: { poolId, entryId } }, code) {
      const { openings } = parts.outbox.record;
      const lostToAnotherPhone = code === 'already_sealed' && openings[poolId]?.entryId === entryId;
      return lostToAnotherPhone ? { openings: without(openings, poolId) } : {};
    },
  };
}
