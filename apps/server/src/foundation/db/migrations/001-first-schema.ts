import { sql, type Kysely } from 'kysely';

// Times are milliseconds from the server's clock, never the database's. Money is numeric, which is read as BigInt.
// A domain is checked only when its column is written, whereas every update pays for all of a table's checks.
const SCHEMA = `
create domain hash as text check (length(value) = 64 and value !~ '[^0-9a-f]');
create domain alias as text check (length(value) between 1 and 24);
create domain minor as numeric(16, 0) check (value between 0 and 1e15);
create domain kg as integer check (value between 0 and 100000);
create domain revealed_kg as kg check (value > 0);
create domain join_code as text check (value ~ '^[A-Z2-9]{6}$');
create domain label as text check (length(value) between 1 and 40);
create domain minor_digits as smallint check (value between 0 and 4);
create domain premium_rate_bp as integer check (value between 0 and 3000);
create domain farmer_count as integer check (value between 2 and 500);
create domain extension_count as smallint check (value <= 14);
create domain stage as text
  check (value in ('seal', 'reveal', 'grading', 'bidding', 'delivery', 'settled', 'cancelled'));
create domain bid_status as text
  check (value in ('open', 'accepted', 'expired', 'withdrawn', 'lapsed', 'passed_over'));
create domain entry_status as text check (value in ('sealed', 'revealed', 'rejected', 'unrevealed', 'withdrawn'));
create domain photo_state as text check (value in ('shown', 'hidden_from_buyers', 'hidden', 'removed'));
create domain grade as text check (value in ('A', 'B', 'C'));

create table accounts (
  id bigint generated always as identity primary key,
  farmer_id hash not null unique,
  alias alias not null,
  created_at_ms bigint not null
);

create table requests (
  actor text not null,
  request_id uuid not null,
  fingerprint bytea not null,
  result jsonb,
  refusal text,
  received_at_ms bigint not null,
  primary key (actor, request_id),
  check ((result is null) <> (refusal is null))
);

create table pools (
  id uuid primary key,
  code join_code not null unique,
  buyer_token text not null unique,
  shuffle_seed bytea not null,
  crop label not null,
  currency char(3) not null,
  minor_digits minor_digits not null,
  premium_rate_bp premium_rate_bp not null,
  transport_minor minor not null,
  expected_farmers farmer_count not null,
  created_at_ms bigint not null,
  seal_deadline_ms bigint not null,
  reveal_deadline_ms bigint not null,
  grading_deadline_ms bigint not null,
  bidding_deadline_ms bigint not null,
  delivery_deadline_ms bigint not null,
  stage stage not null default 'seal',
  cancel_reason text,
  grace_ends_at_ms bigint,
  extension_count extension_count not null default 0,
  steps_left integer not null default 0,
  last_seat integer not null default 0,
  last_bid_id integer not null default 0,
  lot_kg integer not null default 0,
  next_expiry_ms bigint,
  accepted_bid_id integer,
  handover_code text,
  due_at_ms bigint,
  version bigint not null default 0,
  base_version bigint not null default 1,
  constraint deadlines_increase check (
    seal_deadline_ms < reveal_deadline_ms and reveal_deadline_ms < grading_deadline_ms
    and grading_deadline_ms < bidding_deadline_ms and bidding_deadline_ms < delivery_deadline_ms),
  constraint cancelled_has_reason check ((stage = 'cancelled') = (cancel_reason is not null)),
  constraint sold_has_bid check (stage not in ('delivery', 'settled') or accepted_bid_id is not null)
) with (fillfactor = 80);
create index pools_due on pools (due_at_ms) where due_at_ms is not null;

create table members (
  pool_id uuid not null references pools,
  seat integer not null,
  account_id bigint references accounts,
  farmer_id hash,
  alias alias,
  alias_key text,
  joined_at_ms bigint not null,
  wants_more_time boolean not null default false,
  version bigint not null,
  primary key (pool_id, seat),
  unique (account_id, pool_id),
  unique (alias_key, pool_id),
  constraint erased_has_no_name check (num_nulls(account_id, alias, alias_key) in (0, 3))
);

create table bids (
  pool_id uuid not null references pools,
  id integer not null,
  amount_minor minor not null check (amount_minor > 0),
  label label not null,
  receipt_token text not null,
  lot_kg integer not null,
  created_at_ms bigint not null,
  valid_until_ms bigint not null,
  status bid_status not null default 'open',
  voted_kg integer not null default 0 check (voted_kg >= 0),
  voted_heads integer not null default 0,
  version bigint not null,
  primary key (pool_id, id)
);
create index bids_by_receipt on bids (receipt_token, id);
create unique index one_open_bid_a_receipt on bids (receipt_token) where status = 'open';
create unique index one_accepted_bid on bids (pool_id) where status = 'accepted';
alter table pools add foreign key (id, accepted_bid_id) references bids;

create table entries (
  pool_id uuid not null,
  seat integer not null,
  id uuid not null unique,
  sack_id text not null unique,
  commitment hash not null,
  photo_hash hash not null,
  photo_state photo_state not null default 'shown',
  sealed_at_ms bigint not null,
  status entry_status not null default 'sealed',
  qty_kg revealed_kg,
  grade grade,
  salt hash,
  shuffle_place integer,
  marks jsonb,
  vote_bid_id integer,
  recorded_kg kg,
  confirmed_kg kg,
  confirmer_seat integer check (confirmer_seat <> seat),
  confirmed_at_ms bigint,
  version bigint not null,
  primary key (pool_id, seat),
  foreign key (pool_id, seat) references members,
  foreign key (pool_id, vote_bid_id) references bids,
  constraint only_revealed_has_opening check (
    num_nonnulls(qty_kg, grade, salt) = case when status = 'revealed' then 3 else 0 end),
  constraint confirmed_has_confirmer check (num_nulls(confirmed_kg, confirmer_seat, confirmed_at_ms) in (0, 3))
) with (fillfactor = 70);

create table assignments (
  pool_id uuid not null,
  grader_seat integer not null,
  sack_seat integer not null check (sack_seat <> grader_seat),
  status text not null default 'open' check (status in ('open', 'graded', 'excused')),
  scores smallint[] check (cardinality(scores) = 3 and scores <@ '{1,2,3,4,5}'),
  graded_at_ms bigint,
  primary key (pool_id, grader_seat, sack_seat),
  foreign key (pool_id, grader_seat) references entries,
  foreign key (pool_id, sack_seat) references entries,
  constraint only_graded_has_scores check ((status = 'graded') = (scores is not null))
);

create table confirmations (
  pool_id uuid not null,
  seat integer not null,
  confirmer_seat integer not null check (confirmer_seat <> seat),
  delivered_kg kg not null,
  primary key (pool_id, seat, confirmer_seat),
  foreign key (pool_id, seat) references entries,
  foreign key (pool_id, confirmer_seat) references entries
);

create table allocations (
  pool_id uuid primary key references pools,
  version integer not null default 1,
  provisional boolean not null,
  bid_minor minor not null,
  core_pot_minor minor not null,
  premium_pot_minor minor not null,
  transport_pot_minor minor not null,
  total_kg integer not null check (total_kg > 0),
  total_weight numeric not null,
  constraint pots_sum_to_bid check (core_pot_minor + premium_pot_minor + transport_pot_minor = bid_minor)
);

create table shares (
  pool_id uuid not null references allocations on delete cascade,
  seat integer not null,
  tie_order integer not null,
  delivered_kg kg not null,
  premium_weight numeric not null,
  core_minor minor not null,
  premium_minor minor not null,
  transport_minor minor not null,
  total_minor minor not null,
  remainders jsonb not null,
  primary key (pool_id, seat),
  foreign key (pool_id, seat) references entries,
  constraint parts_sum_to_total check (core_minor + premium_minor + transport_minor = total_minor)
) with (fillfactor = 45);

create table reports (
  id bigint generated always as identity primary key,
  pool_id uuid not null,
  sack_seat integer not null,
  reporter_seat integer not null,
  kind text not null check (kind in ('unsafe', 'child_safety')),
  note text not null check (length(note) <= 300),
  status text not null default 'open' check (status in ('open', 'upheld', 'cleared')),
  created_at_ms bigint not null,
  unique (pool_id, sack_seat, reporter_seat, kind),
  foreign key (pool_id, reporter_seat, sack_seat) references assignments
);
create index safety_queue on reports (id) where kind = 'child_safety' and status = 'open';

create table blocks (
  id uuid primary key default gen_random_uuid(),
  account_id bigint not null references accounts on delete cascade,
  blocked_farmer_id hash not null,
  crop text not null,
  created_at_ms bigint not null,
  unique (account_id, blocked_farmer_id)
);

create table push_tokens (
  id bigint generated always as identity primary key,
  token text not null unique,
  account_id bigint not null references accounts on delete cascade,
  language text not null,
  registered_at_ms bigint not null
);
create index push_tokens_by_account on push_tokens (account_id);

-- A crash may empty these two: it costs a phone one more sign-in, and a guesser gains one window.
create unlogged table nonces (nonce text primary key, expires_at_ms bigint not null);
create unlogged table rate_counts (key text primary key, count integer not null, resets_at_ms bigint not null);

create unlogged table lineage (written_by xid not null default pg_current_xact_id()::xid);
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(SCHEMA).execute(db);
}
