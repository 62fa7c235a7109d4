import type { Language } from '@crop-pool/core';
import type { Generated } from 'kysely';

declare module '../../foundation/db/tables' {
  interface Tables {
    accounts: {
      id: Generated<number>;
      farmer_id: string;
      alias: string;
      created_at_ms: number;
      /** The farmer has signed in with a program that sends its actions again after a restore. */
      resends: Generated<boolean>;
    };
    nonces: { nonce: string; expires_at_ms: number };
    /** One row for each farmer on each phone. */
    push_tokens: {
      id: Generated<number>;
      token: string;
      account_id: number;
      language: Language;
      registered_at_ms: number;
      phone_id: string | null;
      phone_removals: number;
    };
  }
}
