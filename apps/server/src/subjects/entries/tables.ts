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
  /** False until the photo that follows a seal has arrived. */
  photo_stored: Generated<boolean>;
  /** Null if the seal did not say. */
  auto_reveal: boolean | null;
  /** Counts the entries that this one replaced, and itself. */
  seal_count: Generated<number>;
  sealed_at_ms: number;
  status: Generated<EntryStatus>;
  withdrawn_reason: WithdrawnReason | null;
  withdrawn_at_ms: number | null;
  /** This, the grade and the salt are set only while the status is `revealed`. */
  qty_kg: number | null;
  grade: Grade | null;
  salt: string | null;
  /** Set when grading ends. */
  marks: Marks | null;
}

/** The opening of the entry at `seat`, encrypted to one other member. It exists only while that entry is sealed. */
interface OpeningCopies extends SeatKey {
  holder_seat: number;
  copy: string;
}

declare module '../../foundation/db/tables' {
  interface Tables {
    entries: Entries;
    opening_copies: OpeningCopies;
  }
}
