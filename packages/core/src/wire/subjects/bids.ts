import * as z from 'zod';
import { PHONE_PATTERN } from '../../input/phone';
import { BID_END_REASONS, BID_STATUSES } from '../../pool/votes';
import { fields } from '../basics/fields';
import { openEnum } from '../basics/open-enum';
import { inPool, nothing, type WireSubject } from '../basics/rules';

const { count, serial, timeMs, token } = fields;

/** What a buyer offers, whether on the page or by phone. */
const offer = z.object({
  amountMinor: fields.bidMinor,
  label: fields.buyerLabel,
  phone: z.string().regex(PHONE_PATTERN).optional(),
});

// A board can hold 1,000 bids, so a field that does not apply to one is left out of it.
const bidView = z.object({
  id: serial,
  amountMinor: fields.bidMinor,
  label: z.string(),
  status: openEnum(BID_STATUSES),
  createdAtMs: timeMs,
  validUntilMs: timeMs,
  votedKg: count,
  votedHeads: count,
  /** What the lot weighed when the bid was placed. */
  lotKg: serial.optional(),
  phone: offer.shape.phone,
  endReason: openEnum(BID_END_REASONS).optional(),
  /** The viewer's vote ended with this bid, and they have not voted since. */
  hadMyVote: z.boolean().optional(),
  /** Who entered a phoned bid. */
  passedOnBySeat: serial.optional(),
  /** Sent only to that farmer. */
  phonedId: fields.uuid.optional(),
});
export type BidView = z.output<typeof bidView>;

export const BIDS = {
  commands: {
    bid: {
      summary: 'Bid for the whole lot, or with a receipt token replace that bid',
      who: 'buyer',
      stages: ['bidding'],
      input: offer.extend({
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
      input: z.object({
        receiptToken: token,
        /** When the bid that the buyer was shown was placed. One that has replaced it is then left alone. */
        placedAtMs: timeMs.optional(),
      }),
      result: nothing,
    },
    phonedBid: {
      summary: 'Enter or replace a bid that a buyer made by phone, or with null withdraw it',
      who: 'seller',
      stages: ['bidding'],
      inRound: true,
      questions: ({ phonedId }) => [`phonedBid ${phonedId}`],
      input: inPool.extend({
        /** Made by the phone, so that the bid can be changed before the server has seen it. */
        phonedId: fields.uuid,
        /** Its end is a moment, since it may wait on the phone for days. */
        offer: offer.extend({ validUntilMs: timeMs, lotKg: count }).nullable(),
      }),
      result: nothing,
    },
    vote: {
      summary: "Give the farmer's one vote to a bid, or with null take it back",
      who: 'seller',
      stages: ['bidding'],
      inRound: true,
      questions: () => ['vote'],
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
