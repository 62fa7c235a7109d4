import type { BidStatus } from '@crop-pool/core';
import type { Generated } from 'kysely';
import type { SeatKey, Versioned } from '../../foundation/db/tables';

interface Bids extends Versioned {
  pool_id: string;
  id: number;
  round: number;
  amount_minor: bigint;
  label: string;
  receipt_token: string;
  /** What the lot weighed when the bid was placed. */
  lot_kg: number;
  created_at_ms: number;
  valid_until_ms: number;
  status: Generated<BidStatus>;
}

interface Votes extends SeatKey {
  bid_id: number;
}

declare module '../../foundation/db/tables' {
  interface Tables {
    bids: Bids;
    votes: Votes;
  }
}
