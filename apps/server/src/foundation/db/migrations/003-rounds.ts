import { sql, type Kysely } from 'kysely';

const CHANGES = `
create domain round as smallint check (value between 1 and 10);
alter table pools add column round round not null default 1;
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(CHANGES).execute(db);
}
