import { Refusal } from '@crop-pool/core';
import type { Handler } from '../commands/handler';
import type { VerifiedPhoto } from '../photos/photo-store';
import { randomHex } from '../random';

export const seal: Handler<'seal', VerifiedPhoto | Refusal> = {
  // Hashing and decoding a photo is slow, so it is done before the pool is locked.
  prepare: ({ services, caller, input }) => services.photos.verify({ ...input, accountId: caller.accountId }),

  async run({ pool, me, input, prepared: photo }) {
    if (me.entry) throw new Refusal('already_sealed');
    if (photo instanceof Refusal) throw photo;
    const sealedAtMs = pool.work.nowMs;
    const added = await pool.tx
      .insertInto('entries')
      .values({
        pool_id: pool.id,
        seat: me.seat,
        id: input.entryId,
        sack_id: randomHex(12),
        commitment: input.commitment,
        photo_hash: input.photoHash,
        sealed_at_ms: sealedAtMs,
        version: pool.version,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .executeTakeFirst();
    if (!added.numInsertedOrUpdatedRows) throw new Refusal('entry_id_taken');
    await photo.keep(pool.work);
    return { sealedAtMs };
  },
};
