import { commit, Refusal } from '@crop-pool/core';
import type { Handler } from '../../foundation/handlers/handler';
import { extendIfAgreed } from '../decisions/more-time';

export const reveal: Handler<'reveal'> = {
  async run({ pool, caller, me: { seat, entry }, input }) {
    // A second phone whose own seal lost must not get the standing entry rejected.
    if (entry?.id !== input.entryId) throw new Refusal('no_entry');
    if (entry.status !== 'sealed') return { status: entry.status === 'revealed' ? 'revealed' : 'rejected' };

    pool.stepsDone();
    const { version } = pool;
    const context = { poolId: pool.id, farmerId: caller.farmerId, photoHash: entry.photo_hash };
    if (commit(context, input) !== entry.commitment) {
      pool.updateEntry(seat, { status: 'rejected', version });
      await extendIfAgreed(pool);
      return { status: 'rejected' };
    }
    pool.updateEntry(seat, {
      status: 'revealed',
      qty_kg: input.qtyKg,
      grade: input.grade,
      salt: input.salt,
      version,
    });
    return { status: 'revealed' };
  },
};
