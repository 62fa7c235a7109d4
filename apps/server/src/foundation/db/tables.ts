import type { CancelReason, Collection, OpenStage, ProblemCode, Stage } from '@crop-pool/core';
import type { Generated, GeneratedAlways, Kysely, Selectable } from 'kysely';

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
  bag_kg: number | null;
  collection_place: string | null;
  collection: Collection | null;
  time_zone: string | null;
  created_at_ms: number;
  stage: Generated<Stage>;
  round: Generated<number>;
  cancel_reason: CancelReason | null;
  /** Null before reveal, and if release 0.1.0 began it. */
  reveal_began_at_ms: number | null;
  grace_ends_at_ms: number | null;
  extension_count: Generated<number>;
  /** The days of more time agreed in this round. */
  added_days: Generated<number>;
  /** When the pool settled or was cancelled. */
  ended_at_ms: number | null;
  /** When the latest notification of a proposal was due, or will be. */
  proposal_news_at_ms: number | null;
  /** Set when the server is back from downtime, until any time that the pool lost has been added. */
  downtime_pending: Generated<boolean>;
  /** The deadline that downtime last moved, after the move. */
  downtime_deadline_ms: number | null;
  /** After a restore, set while the stage is kept open for phones that have yet to resend. */
  resend_until_ms: number | null;
  /** The highest seat given out. Seats are never reused, even when a member leaves. */
  last_seat: Generated<number>;
  /** The highest bid id given out. Ids are never reused, even after a restore. */
  last_bid_id: Generated<number>;
  accepted_bid_id: number | null;
  handover_code: string | null;
  /** When the next deadline passes or the next bid expires. Null once the pool has ended. */
  due_at_ms: number | null;
  /** Rises by one with each transaction that changes the pool. */
  version: Generated<number>;
  /** A phone that holds an older version than this is sent the whole view. */
  base_version: Generated<number>;
}

interface Requests {
  actor: string;
  request_id: string;
  fingerprint: Buffer;
  /** In the form in which it was sent to the caller. */
  result: object | null;
  refusal: ProblemCode | null;
  received_at_ms: number;
}

/** Each subject adds its own tables to this interface, in its `tables.ts`. */
export interface Tables {
  pools: Pools;
  requests: Requests;
  /** One row. `served_at_ms` is when a process last could serve, or null if none has. */
  installation: { id: string; secret: string; served_at_ms: number | null };
  restores: { backup_at_ms: number; restored_at_ms: number };
  rate_counts: { key: string; count: number; resets_at_ms: number };
}

/** The key of a row that belongs to one member. A seat is a member's number within the pool. */
export interface SeatKey {
  pool_id: string;
  seat: number;
}

/** A row that phones are sent again only when it has changed. */
export interface Versioned {
  /** The pool's version when the row last changed. The `stamp_version` trigger writes it. */
  version: GeneratedAlways<number>;
}

/** The database, or a transaction on it. */
export type Sql = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
