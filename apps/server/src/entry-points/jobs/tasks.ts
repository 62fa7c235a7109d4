import type { CopyJobs } from '../../subjects/entries/photo-copies';
import { PHOTO_TASKS, type PhotoJobs } from './photo-tasks';
import { advanceDuePools, poolDue } from '../../sale/stages/deadlines';
import { PUSH_TASKS, type PushJobs } from '../../sale/push/send';
import type { Services } from '../../foundation/services/services';

interface QuickJobs extends PhotoJobs, PushJobs {
  pool_due: { poolId: string };
  sweep: object;
}

export type JobPayloads = QuickJobs & CopyJobs;

/** Each may run twice, or on two processes at once. */
export type Tasks<Payloads> = {
  [Name in keyof Payloads]: (services: Services, payload: Payloads[Name]) => Promise<void>;
};

async function sweep(services: Services): Promise<void> {
  const { db, clock } = services;
  await db.sql.deleteFrom('nonces').where('expires_at_ms', '<=', clock.nowMs()).execute();
  await db.sql.deleteFrom('rate_counts').where('resets_at_ms', '<=', clock.nowMs()).execute();
  await advanceDuePools(services);
}

export const QUICK_TASKS: Tasks<QuickJobs> = { pool_due: poolDue, sweep, ...PHOTO_TASKS, ...PUSH_TASKS };

export const CRONTAB = `
* * * * * sweep ?max=1
17 * * * * clean_photos ?max=1
`;
