import { Refusal } from '@crop-pool/core';
import type { Handler } from '../../foundation/handlers/handler';
import { takeOutEntry } from '../stages/take-out-entry';
import { limitDepartures } from './limit-departures';

export const withdrawEntry: Handler<'withdrawEntry'> = {
  async run({ pool, me: { seat, entry }, input }) {
    // A delayed request must not withdraw an entry that was sealed after it.
    if (entry?.id !== input.entryId) throw new Refusal('no_entry');
    if (entry.status === 'withdrawn') return {};
    limitDepartures(pool, entry.sealed_at_ms);
    await takeOutEntry(pool, seat, 'by_owner');
    return {};
  },
};
