import { sql, type Kysely } from 'kysely';

const CHANGES = `
-- A neighbour can vouch for a weight that has no record, and settlement can fix one that nobody matched.
alter table weights alter column recorded_kg drop not null, drop constraint confirmed_has_confirmer,
  add constraint confirmed_has_time check ((confirmed_kg is null) = (confirmed_at_ms is null));
insert into weights (pool_id, seat) select distinct pool_id, seat from confirmations on conflict do nothing;
alter table confirmations add foreign key (pool_id, seat) references weights on delete cascade;

-- A member's row shows the highest confirmation of their weight. The empty update makes stamp_version run on it.
create function stamp_vouched_weight() returns trigger language plpgsql as $$
begin
  update weights set version = version
  where pool_id = coalesce(new.pool_id, old.pool_id) and seat = coalesce(new.seat, old.seat);
  return null;
end $$;
create trigger stamp_vouched_weight after insert or update or delete on confirmations
  for each row execute function stamp_vouched_weight();

create table earlier_weights (
  pool_id uuid not null,
  round round not null,
  seat integer not null,
  recorded_kg kg,
  confirmed_kg kg,
  primary key (pool_id, seat, round),
  foreign key (pool_id, seat) references entries
);

-- The wait after the delivery deadline grows from 48 hours to 7 days, also where it has begun.
update pools set grace_ends_at_ms = delivery_deadline_ms + 604800000, due_at_ms = delivery_deadline_ms + 604800000
where grace_ends_at_ms is not null;

-- Phones read these pools whole again, to learn of the longer wait and of what neighbours have vouched for.
update pools set version = version + 1, base_version = version + 1
where grace_ends_at_ms is not null or id in (select pool_id from confirmations);
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(CHANGES).execute(db);
}
