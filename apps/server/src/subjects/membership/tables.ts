import type { Generated } from 'kysely';
import type { SeatKey, Versioned } from '../../foundation/db/tables';

/** When a farmer deletes their data, the account and alias become null. So does the farmerId, unless shares need it. */
interface Members extends SeatKey, Versioned {
  account_id: number | null;
  farmer_id: string | null;
  alias: string | null;
  joined_at_ms: number;
  /** The public key to which neighbours encrypt copies of their openings. Kept only during seal. */
  opening_key: string | null;
  /** The others have put this member out. The row stays, so that they cannot join again and can read why. */
  removed: Generated<boolean>;
  /** The pool's code when the member was removed. They are shown this one, and never the new one. */
  last_seen_code: string | null;
}

declare module '../../foundation/db/tables' {
  interface Tables {
    members: Members;
  }
}
