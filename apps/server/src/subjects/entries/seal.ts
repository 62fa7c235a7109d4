import { Refusal, type CommandInput } from '@crop-pool/core';
import type { Row } from '../../foundation/db/tables';
import type { Handler } from '../../foundation/handlers/handler';
import { enqueue } from '../../foundation/jobs/enqueue';
import { shareOriginal } from '../../foundation/photos/originals';
import type { VerifiedPhoto } from '../../foundation/photos/photo-store';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { derivedBytes } from '../../foundation/random';

/** Deletes the entry that a seal replaces. A seal that does not name it was made on a phone that never saw it. */
async function deleteReplaced(
  pool: LockedPool,
  old: Row<'entries'>,
  input: CommandInput<'seal'>,
): Promise<void> {
  if (old.status !== 'withdrawn' && !input.replacesEntryIds?.includes(old.id))
    throw new Refusal('already_sealed');
  if (old.id === input.entryId) throw new Refusal('entry_id_taken');
  await pool.delete('entries', { seat: old.seat });
  await enqueue(pool.tx, 'remove_photo', { poolId: pool.id, entryId: old.id });
}

/** Gives the new entry the old one's photo if it is the same, so that it need not be sent again. */
async function keepPhoto(
  pool: LockedPool,
  old: Row<'entries'>,
  input: CommandInput<'seal'>,
): Promise<boolean> {
  const isSame = old.photo_stored && old.photo_hash === input.photoHash;
  return isSame && shareOriginal(pool.services.photos.paths, { poolId: pool.id, entryId: old.id }, input);
}

export const seal: Handler<'seal', VerifiedPhoto | Refusal> = {
  // Hashing and decoding a photo is slow, so it is done before the pool is locked.
  prepare: ({ services, caller, input }) => services.photos.verify({ ...input, accountId: caller.accountId }),

  async run({ pool, me: { seat, entry: old }, input, prepared: photo, afterCommit }) {
    if (old) await deleteReplaced(pool, old, input);
    const isUploaded = !(photo instanceof Refusal);
    const { numInsertedOrUpdatedRows } = await pool
      .insertInto('entries', {
        seat,
        id: input.entryId,
        sack_id: derivedBytes(pool.row.shuffle_seed, `sack ${input.entryId}`).toString('hex', 0, 12),
        commitment: input.commitment,
        photo_hash: input.photoHash,
        photo_stored: isUploaded,
        auto_reveal: input.autoReveal,
        seal_count: (old?.seal_count ?? 0) + 1,
        sealed_at_ms: pool.nowMs,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) throw new Refusal('entry_id_taken');

    if (isUploaded) {
      await photo.storeOriginal();
      afterCommit(photo.deleteUpload);
    } else if (old && (await keepPhoto(pool, old, input))) {
      await pool.update('entries', { seat }, { photo_stored: true });
    } else if (!input.photoFollows || photo.code !== 'photo_missing') {
      throw photo;
    }
    return { sealedAtMs: pool.nowMs };
  },
};
