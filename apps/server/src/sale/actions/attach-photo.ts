import { PROBLEMS, Refusal } from '@crop-pool/core';
import type { Handler } from '../../foundation/handlers/handler';
import type { VerifiedPhoto } from '../../foundation/photos/photo-store';
import { sealedEntryOrThrow } from '../../subjects/entries/entries';
import { queueCopies } from '../photos/copies';
import { takeOutEntry } from '../stages/take-out-entry';

export const attachPhoto: Handler<'attachPhoto', VerifiedPhoto | Refusal> = {
  prepare: ({ services, caller, input }) => services.photos.verify({ ...input, accountId: caller.accountId }),

  async run({ pool, me, input, prepared: photo, afterCommit }) {
    const { seat, photo_hash, photo_stored } = sealedEntryOrThrow(me.entry, input.entryId);
    if (photo_hash !== input.photoHash) throw new Refusal('photo_mismatch');
    if (photo_stored) return { problem: null };
    if (photo instanceof Refusal) {
      if (PROBLEMS[photo.code].retry) throw photo;
      // Throwing would roll the withdrawal back.
      await takeOutEntry(pool, seat, 'photo_refused');
      return { problem: photo.code };
    }
    await pool.update('entries', { seat }, { photo_stored: true });
    await photo.storeOriginal();
    afterCommit(photo.deleteUpload);
    if (pool.row.stage === 'reveal') await queueCopies(pool.tx, pool.id, seat);
    return { problem: null };
  },
};
