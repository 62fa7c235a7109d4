import { sql, type Kysely } from 'kysely';

const CHANGES = `
create table received_marks (
  pool_id uuid not null,
  seat integer not null,
  received_minor minor,
  version bigint not null,
  primary key (pool_id, seat),
  foreign key (pool_id, seat) references entries
);
create trigger stamp_version before insert or update on received_marks for each row execute function stamp_version();

create table past_shares (
  pool_id uuid not null,
  round round not null,
  seat integer not null,
  provisional boolean not null,
  delivered_kg kg not null,
  premium_weight numeric not null,
  core_minor minor not null,
  premium_minor minor not null,
  transport_minor minor not null,
  received_minor minor,
  primary key (pool_id, round, seat),
  foreign key (pool_id, seat) references entries
);
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(CHANGES).execute(db);
}
