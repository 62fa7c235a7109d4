import type { Handler } from '../../foundation/handlers/handler';
import { someEntryLacksCopies } from '../../subjects/entries/leave-copies';
import { storeOpeningKey } from '../../subjects/membership/opening-key';

export const publishKey: Handler<'publishKey'> = {
  seenByActorAlone: true,
  async run({ pool, me, input }) {
    await storeOpeningKey(pool, me.seat, input.openingKey);
    // Unless a phone may want to leave a copy with this member now, the key can wait for each one's next read.
    if (me.entry || (await someEntryLacksCopies(pool))) pool.announce();
    return {};
  },
};
