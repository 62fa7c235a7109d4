import { HOUR_MS } from '@crop-pool/core';
import { closeBids, coversCosts, hasMajority, placeBid } from '../model/bids';
import { during, sells, type Rules } from './rule';

const isInTime = during('bidding');

export const BIDS: Rules<'bid' | 'withdraw' | 'phonedBid' | 'vote'> = {
  bid: {
    isInTime,
    isAllowed: ({ model, input }) => input.lotKg === model.lotKg(),
    apply: ({ model, input, address, result }) =>
      placeBid(model, address, {
        amountMinor: String(input.amountMinor),
        owner: input.receiptToken ?? result.receiptToken ?? '',
        validUntilMs: model.nowMs + input.validHours * HOUR_MS,
      }),
  },
  withdraw: {
    isInTime,
    isAllowed: ({ model, input }) => model.openBids().some(({ owner }) => owner === input.receiptToken),
    apply: ({ model, input }) => closeBids(model, 'withdrawn', ({ owner }) => owner === input.receiptToken),
  },
  phonedBid: {
    isInTime,
    isAllowed: ({ model, me, input: { offer } }) =>
      sells({ model, me }) && (!offer || offer.lotKg === model.lotKg()),
    apply({ model, me, input: { phonedId, offer } }) {
      const owner = `${me.seat} ${phonedId}`;
      if (!offer) return closeBids(model, 'withdrawn', (bid) => bid.owner === owner);
      const { amountMinor, validUntilMs } = offer;
      placeBid(model, `seat ${me.seat}`, { amountMinor: String(amountMinor), owner, validUntilMs });
    },
  },
  vote: {
    isInTime,
    isAllowed: ({ model, me, input: { bidId } }) =>
      sells({ model, me }) &&
      (bidId === null || model.openBids().some((bid) => bid.id === bidId && coversCosts(model, bid))),
    apply({ model, me, input: { bidId } }) {
      me.voteBidId = bidId;
      const bid = model.openBids().find(({ id }) => id === bidId);
      if (bid && hasMajority(model, bid)) bid.status = 'accepted';
    },
  },
};
