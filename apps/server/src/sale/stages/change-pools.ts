import type { Statement } from '../../foundation/db/statements';
import type { Row, Sql } from '../../foundation/db/tables';
import type { Transaction } from '../../foundation/db/transaction';
import type { Services } from '../../foundation/services/services';
import { advance, isDue } from './advance';
import { LockedPool } from '../../foundation/pool/locked-pool';
import { lockPoolRow } from '../../foundation/pool/pool-row';

/** One transaction, and the pools that it has locked. */
export interface Work extends Pick<Transaction, 'send'> {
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

export interface Locking<Found> {
  poolIds(tx: Sql): Promise<string[]> | string[];
  /** Read once the locks are held, in the same round trip. */
  andRead?: Statement<Found>;
}

/** The only way that a pool changes: lock, run, advance if complete, raise the version, commit, announce. */
export async function withPools<Result, Found = never>(
  services: Services,
  locking: Locking<Found>,
  run: (work: Work, found: Found[]) => Promise<Result>,
): Promise<Result> {
  const effects: (() => void)[] = [];
  const result = await services.db.transaction(async (transaction) => {
    // Always in the same order, so that two transactions cannot wait for each other.
    const poolIds = [...new Set(await locking.poolIds(transaction.sql))].sort();
    const [rows, found] = await Promise.all([
      Promise.all(poolIds.map((id) => lockPoolRow(transaction, id))),
      locking.andRead ? transaction.rows(locking.andRead) : [],
    ]);
    const work: Work = {
      services,
      tx: transaction.sql,
      send: (statement) => transaction.send(statement),
      nowMs: services.clock.nowMs(),
      pools: [],
      afterCommit: (effect) => effects.push(effect),
    };
    work.pools.push(...rows.flatMap((row) => (row ? new LockedPool(work, row) : [])));

    const result = await run(work, found);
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

export function withPool<Result>(
  services: Services,
  poolId: string,
  run: (work: Work) => Promise<Result>,
): Promise<Result> {
  return withPools(services, { poolIds: () => [poolId] }, run);
}

export function catchUp(services: Services, poolId: string): Promise<void> {
  return withPool(services, poolId, applyOverdue);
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
