import type {
  BidStatus,
  CancelReason,
  EntryStatus,
  Grade,
  Language,
  Marks,
  OpenStage,
  Portion,
  ProblemCode,
  ReportKind,
  Scores,
  Stage,
} from '@crop-pool/core';
import type { Generated, Kysely, Selectable } from 'kysely';

export type DeadlineColumns = Record<`${OpenStage}_deadline_ms`, number>;

interface Pools extends DeadlineColumns {
  id: string;
  code: string;
  buyer_token: string;
  shuffle_seed: Buffer;
  crop: string;
  currency: string;
  minor_digits: number;
  premium_rate_bp: number;
  transport_minor: bigint;
  expected_farmers: number;
  created_at_ms: number;
  stage: Generated<Stage>;
  cancel_reason: CancelReason | null;
  grace_ends_at_ms: number | null;
  extension_count: Generated<number>;
  /** The stage cannot be complete before so many more steps, so until then nothing need be counted. */
  steps_left: Generated<number>;
  /** Seats are never reused. The initiator has the first. */
  last_seat: Generated<number>;
  last_bid_id: Generated<number>;
  /** The revealed kg, from the end of grading. */
  lot_kg: Generated<number>;
  /** No open bid expires before this. */
  next_expiry_ms: number | null;
  accepted_bid_id: number | null;
  handover_code: string | null;
  /** When time alone will next change the pool. */
  due_at_ms: number | null;
  version: Generated<number>;
  /** A phone that holds an older version needs the whole view. */
  base_version: Generated<number>;
}

interface Seated {
  pool_id: string;
  seat: number;
}

interface Versioned {
  /** The pool's version when other members' view of this row last changed. */
  version: number;
}

/** Deletion empties the account and alias, and the farmerId too unless shares rest on it. */
interface Members extends Seated, Versioned {
  account_id: number | null;
  farmer_id: string | null;
  alias: string | null;
  alias_key: string | null;
  joined_at_ms: number;
  wants_more_time: Generated<boolean>;
}

export type PhotoState = 'shown' | 'hidden_from_buyers' | 'hidden' | 'removed';

interface Entries extends Seated, Versioned {
  id: string;
  sack_id: string;
  commitment: string;
  photo_hash: string;
  photo_state: Generated<PhotoState>;
  sealed_at_ms: number;
  status: Generated<EntryStatus>;
  qty_kg: number | null;
  grade: Grade | null;
  salt: string | null;
  shuffle_place: number | null;
  marks: Marks | null;
  vote_bid_id: number | null;
  recorded_kg: number | null;
  confirmed_kg: number | null;
  confirmer_seat: number | null;
  confirmed_at_ms: number | null;
}

interface Bids extends Versioned {
  pool_id: string;
  id: number;
  amount_minor: bigint;
  label: string;
  receipt_token: string;
  lot_kg: number;
  created_at_ms: number;
  valid_until_ms: number;
  status: Generated<BidStatus>;
  voted_kg: Generated<number>;
  voted_heads: Generated<number>;
}

export type Remainders = Record<'core' | 'premium' | 'transport', Omit<Portion, 'amountMinor'>>;

export interface Tables {
  accounts: { id: Generated<number>; farmer_id: string; alias: string; created_at_ms: number };
  requests: {
    actor: string;
    request_id: string;
    fingerprint: Buffer;
    /** As it went over the wire. */
    result: object | null;
    refusal: ProblemCode | null;
    received_at_ms: number;
  };
  pools: Pools;
  members: Members;
  entries: Entries;
  bids: Bids;
  assignments: {
    pool_id: string;
    grader_seat: number;
    sack_seat: number;
    status: Generated<'open' | 'graded' | 'excused'>;
    scores: Scores | null;
    graded_at_ms: number | null;
  };
  /** Those that no record matches yet. */
  confirmations: Seated & { confirmer_seat: number; delivered_kg: number };
  allocations: {
    pool_id: string;
    version: Generated<number>;
    provisional: boolean;
    bid_minor: bigint;
    core_pot_minor: bigint;
    premium_pot_minor: bigint;
    transport_pot_minor: bigint;
    total_kg: number;
    total_weight: bigint;
  };
  shares: Seated & {
    tie_order: number;
    delivered_kg: number;
    premium_weight: bigint;
    core_minor: bigint;
    premium_minor: bigint;
    transport_minor: bigint;
    total_minor: bigint;
    remainders: Remainders;
  };
  reports: {
    id: Generated<number>;
    pool_id: string;
    sack_seat: number;
    reporter_seat: number;
    kind: ReportKind;
    note: string;
    status: Generated<'open' | 'upheld' | 'cleared'>;
    created_at_ms: number;
  };
  /** By farmerId, so that deleting one's data and coming back does not shake a block off. */
  blocks: {
    id: Generated<string>;
    account_id: number;
    blocked_farmer_id: string;
    crop: string;
    created_at_ms: number;
  };
  push_tokens: {
    id: Generated<number>;
    token: string;
    account_id: number;
    language: Language;
    registered_at_ms: number;
  };
  nonces: { nonce: string; expires_at_ms: number };
  rate_counts: { key: string; count: number; resets_at_ms: number };
}

/** The database, or a transaction on it. */
export type Sql = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
