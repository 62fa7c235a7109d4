import type { Handler } from '../../foundation/handlers/handler';
import { closeBids, expireBids } from './close-bids';
import { placeBid } from './place-bid';

export const phonedBid: Handler<'phonedBid'> = {
  async run({ pool, me: { seat }, input: { phonedId, offer } }) {
    const owner = { phoned_id: phonedId, passed_on_by_seat: seat };
    if (offer) {
      await placeBid(pool, owner, `seat ${seat}`, offer);
      // It may have run out while it waited on the phone.
      await expireBids(pool);
    } else {
      // Finding none is no fault: a bid that was entered and withdrawn offline was never sent.
      await closeBids(pool, 'withdrawn', (where) => where.and(owner));
    }
    return {};
  },
};
