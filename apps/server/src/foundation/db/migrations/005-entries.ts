import { sql, type Kysely } from 'kysely';

const CHANGES = `
-- Release 0.1.0 stored each photo with its seal, and kept the choice of automatic reveal on the phone.
alter table entries add column photo_stored boolean not null default true, add column auto_reveal boolean,
  add column seal_count integer not null default 1;
alter table members add column opening_key hash;
alter table pools add column reveal_began_at_ms bigint;

create table opening_copies (
  pool_id uuid not null,
  seat integer not null,
  holder_seat integer not null check (holder_seat <> seat),
  copy text not null,
  primary key (pool_id, seat, holder_seat),
  foreign key (pool_id, seat) references entries on delete cascade,
  foreign key (pool_id, holder_seat) references members on delete cascade
);
create index opening_copies_by_holder on opening_copies (pool_id, holder_seat);

-- Many things end a sealed entry, so the database deletes its copies and no handler has to remember to.
create function delete_opening_copies() returns trigger language plpgsql as $$
begin
  delete from opening_copies where pool_id = new.pool_id and seat = new.seat;
  return null;
end $$;
create trigger delete_opening_copies after update of status, auto_reveal on entries for each row
  when (old.status = 'sealed' and (new.status <> 'sealed' or not new.auto_reveal))
  execute function delete_opening_copies();
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(CHANGES).execute(db);
}
