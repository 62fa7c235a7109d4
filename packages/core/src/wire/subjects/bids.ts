import * as z from 'zod';
import { BID_STATUSES } from '../../pool/votes';
import { fields } from '../basics/fields';
import { openEnum } from '../basics/open-enum';
import { inPool, nothing, type WireSubject } from '../basics/rules';

const { count, serial, timeMs, token } = fields;

const bidView = z.object({
  id: serial,
  amountMinor: fields.bidMinor,
  label: z.string(),
  status: openEnum(BID_STATUSES),
  createdAtMs: timeMs,
  validUntilMs: timeMs,
  votedKg: count,
  votedHeads: count,
});
export type BidView = z.output<typeof bidView>;

export const BIDS = {
  commands: {
    bid: {
      summary: 'Bid for the whole lot, or with a receipt token replace that bid',
      who: 'buyer',
      stages: ['bidding'],
      input: z.object({
        amountMinor: fields.bidMinor,
        label: fields.buyerLabel,
        validHours: fields.validHours,
        receiptToken: token.optional(),
        /** The weight that the buyer was shown. */
        lotKg: fields.count.optional(),
      }),
      // The bid's number would tell a buyer how many rivals came first.
      result: z.object({ receiptToken: token }),
    },
    withdraw: {
      summary: 'Withdraw an open bid',
      who: 'buyer',
      stages: ['bidding'],
      input: z.object({ receiptToken: token }),
      result: nothing,
    },
    vote: {
      summary: "Give the farmer's one vote to a bid, or with null take it back",
      who: 'seller',
      stages: ['bidding'],
      inRound: true,
      question: () => 'vote',
      input: inPool.extend({ bidId: serial.nullable() }),
      result: z.object({ accepted: z.boolean() }),
    },
  },
  baseFields: {
    /** From acceptance. The winning buyer holds the same handover code. */
    sale: z.object({ bidId: serial, handoverCode: z.string() }).nullable(),
  },
  updateFields: {
    bids: z.array(bidView),
    myVoteBidId: serial.nullable(),
  },
} as const satisfies WireSubject;
