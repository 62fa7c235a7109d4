import type { EntryStatus } from '@crop-pool/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Row, Sql, Tables } from '../../foundation/db/tables';
import type { Reader } from '../../foundation/handlers/reader';
import type { Session } from '../../foundation/services/tokens';
import { requireAccount } from '../../subjects/accounts/accounts';
import { bringUpToDate } from '../stages/deadlines';
import { isDue } from '../stages/due-time';
import { visibilityOf } from './visibility';

/** A member and their pool, with what `visibilityOf` needs to know of both. */
interface Membership extends Pick<Row<'pools'>, 'stage' | 'version' | 'base_version' | 'due_at_ms'> {
  pool_id: string;
  account_id: number | null;
  removed: boolean;
  entryStatus: EntryStatus | null;
}

type MembershipQuery = SelectQueryBuilder<Tables, 'members' | 'pools', Membership>;

export function memberships(db: Sql): MembershipQuery {
  return db
    .selectFrom('members')
    .innerJoin('pools', 'pools.id', 'members.pool_id')
    .select(['pool_id', 'account_id', 'removed', 'stage', 'pools.version', 'base_version', 'due_at_ms'])
    .select(({ selectFrom }) =>
      selectFrom('entries')
        .select('status')
        .whereRef('entries.pool_id', '=', 'members.pool_id')
        .whereRef('entries.seat', '=', 'members.seat')
        .as('entryStatus'),
    );
}

export function membershipsOf(db: Sql, { accountId, farmerId }: Session): MembershipQuery {
  return memberships(db).where('account_id', '=', accountId).where('farmer_id', '=', farmerId);
}

export const pools: Reader<'pools'> = async (services, caller) => {
  const { db, clock } = services;
  const query = membershipsOf(db.sql, caller).orderBy('joined_at_ms', 'desc');
  const listed = await query.execute();
  if (listed.length === 0) await requireAccount(db.sql, caller);
  const due = listed.filter((row) => isDue(row, clock.nowMs()));
  for (const row of due) await bringUpToDate(services, row.pool_id);
  const rows = due.length > 0 ? await query.execute() : listed;
  return {
    pools: rows.map((row) => ({ id: row.pool_id, version: visibilityOf(row, row).version })),
    latestAppVersion: services.site.LATEST_APP_VERSION,
  };
};
