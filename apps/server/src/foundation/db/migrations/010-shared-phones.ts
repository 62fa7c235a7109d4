import { sql, type Kysely } from 'kysely';

const CHANGES = `
alter table push_tokens drop constraint push_tokens_token_key, add unique (token, account_id),
  add column phone_id uuid, add column phone_removals integer not null default 0;
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(CHANGES).execute(db);
}
