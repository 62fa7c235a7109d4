import { Refusal } from '@crop-pool/core';
import type { Handler } from '../../foundation/handlers/handler';
import type { VerifiedPhoto } from '../../foundation/photos/photo-store';
import { randomHex } from '../../foundation/random';

export const seal: Handler<'seal', VerifiedPhoto | Refusal> = {
  // Hashing and decoding a photo is slow, so it is done before the pool is locked.
  prepare: ({ services, caller, input }) => services.photos.verify({ ...input, accountId: caller.accountId }),

  async run({ pool, me, input, prepared: photo, afterCommit }) {
    if (me.entry) throw new Refusal('already_sealed');
    if (photo instanceof Refusal) throw photo;
    const { numInsertedOrUpdatedRows } = await pool.tx
      .insertInto('entries')
      .values({
        pool_id: pool.id,
        seat: me.seat,
        id: input.entryId,
        sack_id: randomHex(12),
        commitment: input.commitment,
        photo_hash: input.photoHash,
        sealed_at_ms: pool.nowMs,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) throw new Refusal('entry_id_taken');
    await photo.storeOriginal();
    afterCommit(photo.deleteUpload);
    return { sealedAtMs: pool.nowMs };
  },
};
