import { sql, type Kysely } from 'kysely';

const CHANGES = `
create domain bag_kg as smallint check (value between 1 and 1000);
create domain place as text check (length(value) between 1 and 80);
create domain collection as text check (value in ('buyer_collects', 'farmers_deliver'));
alter table pools add column bag_kg bag_kg, add column collection_place place, add column collection collection,
  add column time_zone text;
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(CHANGES).execute(db);
}
