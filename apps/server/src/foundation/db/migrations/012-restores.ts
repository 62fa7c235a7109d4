import { sql, type Kysely } from 'kysely';

const CHANGES = `
alter table installation add column secret text not null default concat(gen_random_uuid(), gen_random_uuid());

create table restores (backup_at_ms bigint not null, restored_at_ms bigint not null);

create table not_restored (
  written_by xid not null default pg_current_xact_id()::xid,
  table_id oid not null default 'not_restored'::regclass
);
-- It stays empty if this is a dump of an earlier release that has just been loaded.
insert into not_restored select where not exists (select from restore_marker where xmin <> written_by);

alter table accounts add column resends boolean not null default false;
alter table pools add column resend_until_ms bigint;

create table awaited_resends (
  pool_id uuid not null references pools,
  seat integer not null,
  stage text default 'seal',
  primary key (pool_id, seat)
);
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(CHANGES).execute(db);
}
