import type { Generated } from 'kysely';
import type { SeatKey, Versioned } from '../../foundation/db/tables';

/** When a farmer deletes their data, the account and alias become null. So does the farmerId, unless shares need it. */
interface Members extends SeatKey, Versioned {
  account_id: number | null;
  farmer_id: string | null;
  alias: string | null;
  /** Equal for aliases that look the same. */
  alias_key: string | null;
  joined_at_ms: number;
  wants_more_time: Generated<boolean>;
}

declare module '../../foundation/db/tables' {
  interface Tables {
    members: Members;
  }
}
