import type { BidEndReason, BidStatus } from '@crop-pool/core';
import type { Generated } from 'kysely';
import type { SeatKey, Versioned } from '../../foundation/db/tables';

interface Bids extends Versioned {
  pool_id: string;
  id: number;
  round: number;
  amount_minor: bigint;
  label: string;
  phone: string | null;
  /** Null for a phoned bid, which has the next two instead. */
  receipt_token: string | null;
  phoned_id: string | null;
  /** Only the seat is stored, so the farmer's name goes when they delete their data. */
  passed_on_by_seat: number | null;
  /** Equal for bids from one address, or from one farmer. */
  sender_tag: number | null;
  /** What the lot weighed when the bid was placed. */
  lot_kg: number;
  created_at_ms: number;
  valid_until_ms: number;
  status: Generated<BidStatus>;
  end_reason: BidEndReason | null;
}

/** A vote counts only while its bid is open or accepted. */
interface Votes extends SeatKey {
  bid_id: number;
}

declare module '../../foundation/db/tables' {
  interface Tables {
    bids: Bids;
    votes: Votes;
  }
}
