import { Refusal } from '@crop-pool/core';
import type { Handler } from '../../foundation/handlers/handler';
import { revealIfMatching } from '../../subjects/entries/reveal';
import { carryOutDecisions } from '../stages/carry-out-decisions';

export const reveal: Handler<'reveal'> = {
  async run({ pool, caller, me: { entry }, input }) {
    // If two of a farmer's phones sealed, the opening of the refused seal must not get the accepted one rejected.
    if (entry?.id !== input.entryId) throw new Refusal('no_entry');
    if (entry.status !== 'sealed') return { status: entry.status === 'revealed' ? 'revealed' : 'rejected' };
    if (!entry.photo_stored) throw new Refusal('photo_missing');

    if (await revealIfMatching(pool, entry, caller.farmerId, input)) return { status: 'revealed' };
    await pool.update('entries', { seat: entry.seat }, { status: 'rejected' });
    await carryOutDecisions(pool);
    return { status: 'rejected' };
  },
};
