import type { EntryStatus, Grade, Marks, WithdrawnReason } from '@crop-pool/core';
import type { Generated } from 'kysely';
import type { SeatKey, Versioned } from '../../foundation/db/tables';

export type PhotoState = 'shown' | 'hidden_from_buyers' | 'hidden' | 'removed';

interface Entries extends SeatKey, Versioned {
  id: string;
  /** The name that graders and buyers know the photo by. It is random, so it does not lead to the owner. */
  sack_id: string;
  commitment: string;
  photo_hash: string;
  photo_state: Generated<PhotoState>;
  sealed_at_ms: number;
  status: Generated<EntryStatus>;
  withdrawn_reason: WithdrawnReason | null;
  /** This, the grade and the salt are set only while the status is `revealed`. */
  qty_kg: number | null;
  grade: Grade | null;
  salt: string | null;
  /** Set when grading ends. */
  marks: Marks | null;
}

declare module '../../foundation/db/tables' {
  interface Tables {
    entries: Entries;
  }
}
