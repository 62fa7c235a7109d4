import { sql, type Kysely } from 'kysely';

const CHANGES = `
-- These totals are now taken from the rows that they summed.
alter table pools drop column steps_left, drop column lot_kg, drop column next_expiry_ms;
alter table bids drop column voted_kg, drop column voted_heads;

-- Votes and weights move out of entries, into tables of their own subjects.
create table votes (
  pool_id uuid not null,
  seat integer not null,
  bid_id integer not null,
  primary key (pool_id, seat),
  foreign key (pool_id, seat) references entries,
  foreign key (pool_id, bid_id) references bids
);
insert into votes select pool_id, seat, vote_bid_id from entries where vote_bid_id is not null;

create table weights (
  pool_id uuid not null,
  seat integer not null,
  recorded_kg kg not null,
  confirmed_kg kg,
  confirmer_seat integer check (confirmer_seat <> seat),
  confirmed_at_ms bigint,
  version bigint not null,
  primary key (pool_id, seat),
  foreign key (pool_id, seat) references entries,
  constraint confirmed_has_confirmer check (num_nulls(confirmed_kg, confirmer_seat, confirmed_at_ms) in (0, 3))
) with (fillfactor = 70);
insert into weights
  select pool_id, seat, recorded_kg, confirmed_kg, confirmer_seat, confirmed_at_ms, version
  from entries where recorded_kg is not null;

alter table entries drop column vote_bid_id, drop column recorded_kg, drop column confirmed_kg,
  drop column confirmer_seat, drop column confirmed_at_ms;

alter table lineage rename to restore_marker;

-- Gives a row the version that its pool will have when this transaction commits. The trigger's arguments name
-- secret columns: a change to those alone keeps the version, since sending the row again would show whose it was.
create function stamp_version() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' or tg_nargs = 0 or to_jsonb(new) - tg_argv <> to_jsonb(old) - tg_argv then
    new.version := (select version + 1 from pools where id = new.pool_id);
  end if;
  return new;
end $$;
create trigger stamp_version before insert or update on members for each row execute function stamp_version();
create trigger stamp_version before insert or update on bids for each row execute function stamp_version();
create trigger stamp_version before insert or update on weights for each row execute function stamp_version();
create trigger stamp_version before insert or update on entries
  for each row execute function stamp_version('photo_state');

-- Phones see votes only as each bid's totals. The empty update makes stamp_version run on those bids.
create function stamp_voted_bids() returns trigger language plpgsql as $$
begin
  update bids set version = version
  where pool_id = coalesce(new.pool_id, old.pool_id) and id in (old.bid_id, new.bid_id);
  return null;
end $$;
create trigger stamp_voted_bids after insert or update or delete on votes
  for each row execute function stamp_voted_bids();
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(CHANGES).execute(db);
}
