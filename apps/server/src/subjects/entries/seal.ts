import { Refusal } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Handler } from '../../foundation/handlers/handler';
import type { VerifiedPhoto } from '../../foundation/photos/photo-store';
import { randomHex } from '../../foundation/random';

export const seal: Handler<'seal', VerifiedPhoto | Refusal> = {
  // Hashing and decoding a photo is slow, so it is done before the pool is locked.
  prepare: ({ services, caller, input }) => services.photos.verify({ ...input, accountId: caller.accountId }),

  async run({ pool, me, input, prepared: photo }) {
    if (me.entry) throw new Refusal('already_sealed');
    if (photo instanceof Refusal) throw photo;
    const sealedAtMs = pool.work.nowMs;
    const { numAffectedRows } = await sql`
      insert into entries (pool_id, seat, id, sack_id, commitment, photo_hash, sealed_at_ms, version)
      values (${pool.id}, ${me.seat}, ${input.entryId}, ${randomHex(12)}, ${input.commitment}, ${input.photoHash},
        ${sealedAtMs}, ${pool.version})
      on conflict (id) do nothing`.execute(pool.tx);
    if (!numAffectedRows) throw new Refusal('entry_id_taken');
    pool.stepsDone();
    await photo.keep(pool.work);
    return { sealedAtMs };
  },
};
