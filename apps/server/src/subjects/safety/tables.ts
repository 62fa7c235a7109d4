import type { ReportKind } from '@crop-pool/core';
import type { Generated } from 'kysely';

declare module '../../foundation/db/tables' {
  interface Tables {
    reports: {
      id: Generated<number>;
      pool_id: string;
      sack_seat: number;
      reporter_seat: number;
      kind: ReportKind;
      note: string;
      status: Generated<'open' | 'upheld' | 'cleared'>;
      created_at_ms: number;
    };
    blocks: {
      id: Generated<string>;
      account_id: number;
      /** Not an account id, so the block still holds if that farmer deletes their data and comes back. */
      blocked_farmer_id: string;
      /** The sack on which the block was made. It can be null for a block of release 0.1.0. */
      sack_id: string | null;
      crop: string;
      created_at_ms: number;
    };
  }
}
