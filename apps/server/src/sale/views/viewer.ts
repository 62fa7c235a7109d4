import { accessProblem, Refusal, type AccessRule } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Row, Sql } from '../../foundation/db/tables';
import type { Viewer } from '../../foundation/handlers/reader';
import { parsePoolRow, wholePool, type WithPool } from '../../foundation/pool/pool-row';
import { PoolTables } from '../../foundation/pool/pool-tables';
import type { Services } from '../../foundation/services/services';
import type { Session } from '../../foundation/services/tokens';
import { requireAccount } from '../../subjects/accounts/accounts';
import { wholeEntry } from '../../subjects/entries/entries';
import { bringUpToDate } from '../stages/deadlines';
import { isDue } from '../stages/due-time';

type Membership = WithPool &
  Pick<Row<'members'>, 'alias' | 'last_seen_code'> &
  Pick<Viewer, 'entry' | 'seat' | 'removed' | 'joinedAtMs'>;

async function loadViewer(
  { sharedReads }: Services,
  db: Sql,
  session: Session,
  poolId: string,
): Promise<Viewer> {
  const { rows } = await sql<Membership>`
    select ${wholePool}, ${wholeEntry}, seat, removed, last_seen_code, alias, joined_at_ms as "joinedAtMs"
    from members left join entries using (pool_id, seat) join pools on pools.id = pool_id
    where pool_id = ${poolId} and account_id = ${session.accountId} and farmer_id = ${session.farmerId}
  `.execute(db);
  const [found] = rows;
  if (!found) {
    await requireAccount(db, session);
    throw new Refusal('unknown_pool');
  }
  const pool = parsePoolRow(found);
  const code = found.last_seen_code ?? pool.code;
  const shared: Viewer['shared'] = (name, read) => sharedReads(`${pool.id} ${pool.version} ${name}`, read);
  const tables = new PoolTables(db, poolId);
  return { tables, shared, farmerId: session.farmerId, code, ...found, pool, alias: found.alias ?? '' };
}

/** Runs `read` on one snapshot of the pool, with its overdue deadlines applied. Refuses anyone whom the rule shuts out. */
export async function readAsMember<Result extends object>(
  services: Services,
  { caller, poolId, rule }: { caller: Session; poolId: string; rule: AccessRule },
  read: (viewer: Viewer) => Promise<Result>,
): Promise<Result> {
  const snapshot = services.db.sql
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only');
  const readIfAllowed = (viewer: Viewer): Promise<Result> => {
    const problem = accessProblem(rule, viewer.pool.stage, { entryStatus: viewer.entry?.status ?? null });
    if (problem) throw new Refusal(problem);
    return read(viewer);
  };

  const result = await snapshot.execute(async (db) => {
    const viewer = await loadViewer(services, db, caller, poolId);
    return isDue(viewer.pool, services.clock.nowMs()) ? null : readIfAllowed(viewer);
  });
  if (result) return result;
  await bringUpToDate(services, poolId);
  return snapshot.execute(async (db) => readIfAllowed(await loadViewer(services, db, caller, poolId)));
}
