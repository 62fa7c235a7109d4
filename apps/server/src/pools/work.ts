import { sql } from 'kysely';
import type { Row, Sql } from '../db/tables';
import type { Services } from '../services';
import { advance, isDue } from './advance';
import { LockedPool } from './locked-pool';

/** One transaction, and the pools that it has locked. */
export interface Work {
  readonly services: Services;
  readonly tx: Sql;
  /** Read after the locks are held, so that a pool never sees time run backwards. */
  readonly nowMs: number;
  readonly pools: LockedPool[];
  /** For what must not happen if the transaction fails. A crash can skip it: use a job for what must happen. */
  afterCommit(effect: () => void): void;
}

/** Applies every deadline that has passed. */
export async function applyOverdue(work: Work): Promise<void> {
  for (const pool of work.pools) if (isDue(pool.row, work.nowMs)) await advance(pool);
}

/** The only way that a pool changes: lock, run, advance if complete, raise the version, commit, announce. */
export async function withPools<Result>(
  services: Services,
  findPoolIds: (tx: Sql) => Promise<string[]> | string[],
  run: (work: Work) => Promise<Result>,
): Promise<Result> {
  const effects: (() => void)[] = [];
  const result = await services.db.sql.transaction().execute(async (tx) => {
    const rows: Row<'pools'>[] = [];
    // Always in the same order, so that two transactions cannot wait for each other.
    for (const id of [...new Set(await findPoolIds(tx))].sort()) {
      rows.push(
        ...(await sql<Row<'pools'>>`select * from pools where id = ${id} for no key update`.execute(tx)).rows,
      );
    }
    const work: Work = {
      services,
      tx,
      nowMs: services.clock.nowMs(),
      pools: [],
      afterCommit: (effect) => effects.push(effect),
    };
    work.pools.push(...rows.map((row) => new LockedPool(work, row)));

    const result = await run(work);
    for (const pool of work.pools) {
      if (!pool.changed) continue;
      await advance(pool);
      const announcement = await pool.save();
      effects.push(() => services.announcer.announce(announcement));
    }
    return result;
  });
  for (const effect of effects) effect();
  return result;
}

export function catchUp(services: Services, poolId: string): Promise<void> {
  return withPools(services, () => [poolId], applyOverdue);
}

/** Reads a pool, first applying any deadline that has passed, since timed jobs run a little late. */
export async function readCurrent<Found extends Pick<Row<'pools'>, 'id' | 'due_at_ms'>>(
  services: Services,
  read: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  const found = await read();
  if (!found || !isDue(found, services.clock.nowMs())) return found;
  await catchUp(services, found.id);
  return read();
}
