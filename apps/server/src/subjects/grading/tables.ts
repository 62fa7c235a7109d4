import type { Scores } from '@crop-pool/core';
import type { Generated } from 'kysely';

declare module '../../foundation/db/tables' {
  interface Tables {
    assignments: {
      pool_id: string;
      grader_seat: number;
      sack_seat: number;
      status: Generated<'open' | 'graded' | 'excused'>;
      scores: Scores | null;
      graded_at_ms: number | null;
    };
  }
}
