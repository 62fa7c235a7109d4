import { sql, type Kysely } from 'kysely';

const CHANGES = `
create table installation (id uuid primary key default gen_random_uuid(), served_at_ms bigint);
insert into installation default values;

alter table pools add column downtime_pending boolean not null default false, add column downtime_deadline_ms bigint;

alter table entries add column withdrawn_at_ms bigint;
create index photos_out_of_sale on entries (pool_id)
  where status in ('rejected', 'unrevealed', 'withdrawn') and photo_state <> 'removed';

-- It now counts photo bytes too.
alter table rate_counts alter column count type bigint;
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(CHANGES).execute(db);
}
