import type { Services } from '../../foundation/services/services';
import { applyOverdue, catchUp, withPool } from './change-pools';

/** The job that fires at a pool's deadline, with nobody connected. */
export function poolDue(services: Services, { poolId }: { poolId: string }): Promise<void> {
  return withPool(services, poolId, async (work) => {
    await applyOverdue(work);
    // Nothing changed if it fired early: the database's clock, which times jobs, can run ahead of the server's.
    for (const pool of work.pools) if (!pool.changed) await pool.setTimer();
  });
}

/** Covers for timers that were lost: a killed process leaves the job that it was running locked for hours. */
export async function advanceDuePools(services: Services): Promise<void> {
  const { db, clock, log } = services;
  const due = await db.sql
    .selectFrom('pools')
    .select('id')
    .where('due_at_ms', '<=', clock.nowMs())
    .orderBy('due_at_ms')
    .execute();
  for (const { id } of due) {
    await catchUp(services, id).catch((err: unknown) =>
      log.error({ err, poolId: id }, 'an overdue pool did not advance'),
    );
  }
}
