import type { SeatKey, Versioned } from '../../foundation/db/tables';

/** A farmer's own word on how much money they have been handed in this round. */
interface ReceivedMarks extends SeatKey, Versioned {
  /** Null once taken back. The row stays, so that its version tells phones of the change. */
  received_minor: bigint | null;
}

/** A share as it stood when its round ended. It is kept as a record, and nothing reads it. */
interface PastShares extends SeatKey {
  round: number;
  provisional: boolean;
  delivered_kg: number;
  premium_weight: bigint;
  core_minor: bigint;
  premium_minor: bigint;
  transport_minor: bigint;
  received_minor: bigint | null;
}

declare module '../../foundation/db/tables' {
  interface Tables {
    received_marks: ReceivedMarks;
    past_shares: PastShares;
  }
}
