import { sql, type Kysely } from 'kysely';

const CHANGES = `
create domain round as smallint check (value between 1 and 10);
alter table pools add column round round not null default 1;

-- More time is now limited by the days added in a round, and not by how often it is agreed.
create domain added_days as smallint check (value between 0 and 60);
alter table pools alter column extension_count type smallint, add column added_days added_days not null default 0;
drop domain extension_count;
update pools set added_days = extension_count where extension_count > 0;

-- When a pool ended was not stored, so the latest time at which it can have ended stands in.
alter table pools add column ended_at_ms bigint;
update pools set ended_at_ms = case
    when cancel_reason = 'no_entries' then seal_deadline_ms
    when cancel_reason = 'too_few_revealed' then reveal_deadline_ms
    when accepted_bid_id is null then bidding_deadline_ms
    else delivery_deadline_ms + 48 * 3600000
  end
where stage in ('settled', 'cancelled');

alter table members add column removed boolean not null default false, add column last_seen_code join_code,
  add constraint removed_has_code check (removed = (last_seen_code is not null));

alter table entries add column withdrawn_reason text;

alter table pools add column proposal_news_at_ms bigint;

create table backings (
  pool_id uuid not null,
  seat integer not null,
  question text not null,
  state text not null,
  proposal jsonb,
  version bigint not null,
  primary key (pool_id, seat, question),
  foreign key (pool_id, seat) references members on delete cascade
);
insert into backings
  select pool_id, seat, 'more_time', concat_ws(' ', round, stage, extension_count),
    '{"kind": "more_time", "days": 1}', members.version
  from members join pools on pools.id = pool_id where wants_more_time;
alter table members drop column wants_more_time;
create trigger stamp_version before insert or update on backings for each row execute function stamp_version();

create table decisions (
  id bigint generated always as identity,
  pool_id uuid not null references pools,
  round round not null,
  proposal jsonb not null,
  decided_at_ms bigint not null,
  primary key (pool_id, id)
);
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(CHANGES).execute(db);
}
