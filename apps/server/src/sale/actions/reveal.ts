import { Refusal } from '@crop-pool/core';
import type { Handler } from '../../foundation/handlers/handler';
import { revealEntry } from '../../subjects/entries/reveal';
import { carryOutDecisions } from '../stages/carry-out-decisions';

export const reveal: Handler<'reveal'> = {
  async run({ pool, caller, me: { entry }, input }) {
    // If two of a farmer's phones sealed, the opening of the refused seal must not get the accepted one rejected.
    if (entry?.id !== input.entryId) throw new Refusal('no_entry');
    if (entry.status !== 'sealed') return { status: entry.status === 'revealed' ? 'revealed' : 'rejected' };

    const status = await revealEntry(pool, entry, caller.farmerId, input);
    if (status === 'rejected') await carryOutDecisions(pool);
    return { status };
  },
};
