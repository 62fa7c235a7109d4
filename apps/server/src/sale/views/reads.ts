import { accessProblem, Refusal, type AccessRule, type EntryStatus } from '@crop-pool/core';
import type { SelectQueryBuilder } from 'kysely';
import { requireAccount } from '../../entry-points/http/callers';
import type { Session } from '../../foundation/services/tokens';
import type { Row, Sql, Tables } from '../../foundation/db/tables';
import type { Reader } from '../../foundation/handlers/reader';
import type { Services } from '../../foundation/services/services';
import { isDue } from '../stages/advance';
import { loadSnapshot } from './snapshot';
import { visibleUpdate, visibleVersion } from './visibility';
import { catchUp, readCurrent } from '../stages/change-pools';

interface Standing {
  seat: number;
  entryStatus: EntryStatus | null;
}

/** Members, each with their pool and the status of their entry. */
export function memberships(sql: Sql): SelectQueryBuilder<Tables, 'members' | 'pools', Standing> {
  return sql
    .selectFrom('members')
    .innerJoin('pools', 'pools.id', 'members.pool_id')
    .select(({ selectFrom }) => [
      'members.seat',
      selectFrom('entries')
        .select('status')
        .whereRef('entries.pool_id', '=', 'members.pool_id')
        .whereRef('entries.seat', '=', 'members.seat')
        .as('entryStatus'),
    ]);
}

export function membershipsOf(sql: Sql, { accountId, farmerId }: Session): ReturnType<typeof memberships> {
  return memberships(sql).where('account_id', '=', accountId).where('farmer_id', '=', farmerId);
}

async function refuseOutsider(sql: Sql, session: Session): Promise<never> {
  await requireAccount(sql, session);
  throw new Refusal('unknown_pool');
}

/** The pool as of now and the viewer's place in it, or a refusal if the rule shuts them out. */
export async function admit(
  services: Services,
  session: Session,
  poolId: string,
  rule: AccessRule,
): Promise<Row<'pools'> & Standing> {
  const { sql } = services.db;
  const query = membershipsOf(sql, session).selectAll('pools').where('pool_id', '=', poolId);
  const viewer =
    (await readCurrent(services, () => query.executeTakeFirst())) ?? (await refuseOutsider(sql, session));
  const problem = accessProblem(rule, viewer.stage, viewer);
  if (problem) throw new Refusal(problem);
  return viewer;
}

export const pools: Reader<'pools'> = async (services, caller) => {
  const { db, clock } = services;
  const list = membershipsOf(db.sql, caller)
    .select(['pools.id', 'stage', 'pools.version', 'base_version', 'due_at_ms'])
    .orderBy('joined_at_ms', 'desc');
  const listed = await list.execute();
  if (listed.length === 0) await requireAccount(db.sql, caller);
  const due = listed.filter((row) => isDue(row, clock.nowMs()));
  for (const { id } of due) await catchUp(services, id);
  const rows = due.length > 0 ? await list.execute() : listed;
  return { pools: rows.map((row) => ({ id: row.id, version: visibleVersion(row, row.entryStatus) })) };
};

export const pool: Reader<'pool'> = async (services, caller, { poolId, since = 0 }) => {
  const { sql } = services.db;
  const snapshot = await readCurrent(services, () => loadSnapshot(sql, caller, poolId, since));
  return visibleUpdate(snapshot ?? (await refuseOutsider(sql, caller)), services.publicUrl);
};
