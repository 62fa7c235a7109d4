import type { Row } from '../../foundation/db/tables';
import { parsePoolRow, wholePool } from '../../foundation/pool/pool-row';
import type { Services } from '../../foundation/services/services';
import { changePool } from './change-pools';
import { isDue, setTimer } from './due-time';

/** Applies a pool's overdue deadlines in a transaction of their own. */
export async function bringUpToDate(services: Services, poolId: string): Promise<void> {
  await changePool(services, poolId, async () => {});
}

/** Timed jobs run a little late. If `read` finds its pool overdue, this applies the deadline and reads again. */
export async function readCurrent<Found extends Pick<Row<'pools'>, 'id' | 'due_at_ms'>>(
  services: Services,
  read: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  const found = await read();
  if (!found || !isDue(found, services.clock.nowMs())) return found;
  await bringUpToDate(services, found.id);
  return read();
}

export function readCurrentPool(
  services: Services,
  match: { id: string } | { buyer_token: string },
): Promise<Row<'pools'> | undefined> {
  const query = services.db.sql
    .selectFrom('pools')
    .select(wholePool)
    .where((where) => where.and(match));
  return readCurrent(services, async () => (await query.execute()).map(parsePoolRow)[0]);
}

/** The job that runs at a pool's deadline, so that it advances with nobody connected. */
export async function onPoolDue(services: Services, { poolId }: { poolId: string }): Promise<void> {
  await changePool(services, poolId, async (pool) => {
    // The job ran early: jobs are timed by the database's clock, which can be ahead of the server's.
    if (!pool.changed) await setTimer(pool);
  });
}

/** Applies whatever is overdue, for pools whose timer a killed process held, or that downtime has made due. */
export async function advanceDuePools(services: Services): Promise<void> {
  const { db, clock, log } = services;
  const due = await db.sql
    .selectFrom('pools')
    .select('id')
    .where('due_at_ms', '<=', clock.nowMs())
    .orderBy('due_at_ms')
    .execute();
  for (const { id } of due) {
    await bringUpToDate(services, id).catch((err: unknown) =>
      log.error({ err, poolId: id }, 'an overdue pool did not advance'),
    );
  }
}

/** How long the most overdue pool has waited. */
export async function deadlineLagMs({ db, clock }: Services): Promise<number> {
  const { atMs } = await db.sql
    .selectFrom('pools')
    .select(({ fn }) => fn.min('due_at_ms').as('atMs'))
    .executeTakeFirstOrThrow();
  return Math.max(0, clock.nowMs() - (atMs ?? Infinity));
}
