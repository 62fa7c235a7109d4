import { sql, type Kysely } from 'kysely';

const CHANGES = `
alter table bids add column round round not null default 1, add column phone text, add column end_reason text,
  add column sender_tag integer;
drop index one_accepted_bid;
create unique index one_accepted_bid_a_round on bids (pool_id, round) where status = 'accepted';

-- A phoned bid has no receipt. It belongs to the farmer who entered it, under an id that their phone made.
alter table bids alter column receipt_token drop not null, add column phoned_id uuid,
  add column passed_on_by_seat integer,
  add foreign key (pool_id, passed_on_by_seat) references members,
  add constraint has_one_owner check (
    num_nonnulls(phoned_id, passed_on_by_seat) = case when receipt_token is null then 2 else 0 end);
create unique index one_open_bid_a_phoned_id on bids (pool_id, passed_on_by_seat, phoned_id) where status = 'open';
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(CHANGES).execute(db);
}
