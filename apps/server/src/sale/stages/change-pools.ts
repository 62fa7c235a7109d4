import type { Row, Sql } from '../../foundation/db/tables';
import { LockedPool, type TransactionContext } from '../../foundation/pool/locked-pool';
import { parsePoolRow, wholePool } from '../../foundation/pool/pool-row';
import type { Services } from '../../foundation/services/services';
import { advance, applyOverdue } from './advance';

/** Always in the order of their ids, so that two transactions cannot wait for each other. */
async function lockRows(tx: Sql, poolIds: string[]): Promise<Row<'pools'>[]> {
  if (poolIds.length === 0) return [];
  const query = tx.selectFrom('pools').select(wholePool).where('id', 'in', poolIds);
  return (await query.orderBy('id').forNoKeyUpdate().execute()).map(parsePoolRow);
}

/**
 * The only way that a pool changes. Locks the pools and runs `change`. Each pool that changed then moves on if its
 * stage is complete, and gets its next version, which is announced after commit.
 */
export async function changePools<Result>(
  services: Services,
  poolIds: (tx: Sql) => Promise<string[]>,
  change: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  await services.uptime.recordIfStale();
  const effects: (() => void)[] = [];
  const afterCommit = (effect: () => void): void => void effects.push(effect);
  const committed = await services.db.sql.transaction().execute(async (tx) => {
    const rows = await lockRows(tx, await poolIds(tx));
    const lockedPools: LockedPool[] = [];
    const context = { services, tx, nowMs: services.uptime.nowMs(), lockedPools, afterCommit };
    lockedPools.push(...rows.map((row) => new LockedPool(context, row)));

    const result = await change(context);
    for (const pool of lockedPools.filter(({ changed }) => changed)) {
      await advance(pool);
      const announcement = await pool.save();
      afterCommit(() => services.announcer.announce(announcement));
    }
    return result;
  });
  for (const effect of effects) effect();
  return committed;
}

/** `changePools` for a job or a tool, with overdue deadlines applied first. Null if there is no such pool. */
export function changePool<Result>(
  services: Services,
  poolId: string,
  change: (pool: LockedPool) => Promise<Result>,
): Promise<Result | null> {
  const poolIds = async (): Promise<string[]> => [poolId];
  return changePools(services, poolIds, async ({ lockedPools: [pool] }) => {
    if (!pool) return null;
    await applyOverdue(pool);
    return change(pool);
  });
}
