import type { Generated } from 'kysely';
import type { SeatKey, Versioned } from '../../foundation/db/tables';

/** What one member backs on one question. A proposal has no row of its own: it is the backings that are equal. */
interface Backings extends SeatKey, Versioned {
  question: string;
  /** The `proposalState` that it was given in. */
  state: string;
  /** In its wire form. Null once taken back: the row stays, so that its version can tell the member's own phones. */
  proposal: object | null;
}

/** The record of what was agreed. It does not say who backed it. */
interface Decisions {
  id: Generated<number>;
  pool_id: string;
  /** The round in which it was agreed. */
  round: number;
  /** In its wire form. */
  proposal: object;
  decided_at_ms: number;
}

declare module '../../foundation/db/tables' {
  interface Tables {
    backings: Backings;
    decisions: Decisions;
  }
}
