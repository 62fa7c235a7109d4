import type { OpenStage } from '@crop-pool/core';
import type { Generated } from 'kysely';
import type { SeatKey } from '../../foundation/db/tables';

/** A seat whose phone may hold actions that a restore has lost. Its member may have been lost too. */
interface AwaitedResends extends SeatKey {
  /** From this stage on the pool waits for it. Null once it is not waited for again. */
  stage: Generated<OpenStage | null>;
}

declare module '../../foundation/db/tables' {
  interface Tables {
    awaited_resends: AwaitedResends;
  }
}
