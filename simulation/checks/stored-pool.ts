import type { BidStatus, CancelReason, DeadlinesMs, EntryStatus, Scores, Stage } from '@crop-pool/core';
import type { Database } from '@crop-pool/server';

export interface Member {
  seat: number;
  /** Null after deletion, unless shares rest on it. */
  farmerId: string | null;
  isErased: boolean;
  wantsMoreTime: boolean;
  sealed: { entryId: string; commitment: string; photoHash: string } | null;
  status: EntryStatus | null;
  revealedKg: number | null;
  voteBidId: number | null;
  recordedKg: number | null;
  confirmedKg: number | null;
}

export interface Bid {
  id: number;
  amountMinor: string;
  receiptToken: string;
  validUntilMs: number;
  status: BidStatus;
  votedKg: number;
}

/** All that commands and time do to a pool. The model works it out, and the database must hold the same. */
export interface Facts {
  stage: Stage;
  cancelReason: CancelReason | null;
  deadlinesMs: DeadlinesMs;
  members: Member[];
  bids: Bid[];
  // The keys of these four are "<actor's seat>><other's seat>". A report adds its kind; a block ends in a farmerId.
  grades: Map<string, Scores>;
  confirmations: Map<string, number>;
  reports: Set<string>;
  blocks: Set<string>;
}

/** A pool as the database holds it. */
export interface StoredPool {
  facts: Facts;
  code: string;
  buyerToken: string;
  dueAtMs: number | null;
  assignments: { grader: number; sack: number; sackId: string; status: 'open' | 'graded' | 'excused' }[];
  blocksById: Map<string, string>;
  shares: { id: string; core: string; premium: string; transport: string; total: string }[];
}

const STORED_POOL = `
  select stage, cancel_reason as "cancelReason", code, buyer_token as "buyerToken", due_at_ms as "dueAtMs",
    json_build_object('seal', seal_deadline_ms, 'reveal', reveal_deadline_ms, 'grading', grading_deadline_ms,
      'bidding', bidding_deadline_ms, 'delivery', delivery_deadline_ms) as "deadlinesMs",
    to_json(array(select r from (
      select seat, farmer_id as "farmerId", account_id is null as "isErased", 
        account_id is not null and exists (
          select from backings b where b.pool_id = $1 and b.seat = members.seat and proposal is not null
            and b.state = concat_ws(' ', pools.round, stage, extension_count)) as "wantsMoreTime",
        case when id is not null
          then json_build_object('entryId', id, 'commitment', commitment, 'photoHash', photo_hash) end as sealed,
        status, qty_kg as "revealedKg",
        (select id from bids where pool_id = $1 and id = bid_id and status in ('open', 'accepted')) as "voteBidId",
        recorded_kg as "recordedKg",
        confirmed_kg as "confirmedKg"
      from members left join entries using (pool_id, seat)
        left join votes using (pool_id, seat) left join weights using (pool_id, seat)
      where pool_id = $1 order by seat) r)) as members,
    to_json(array(select r from (
      select id, amount_minor::text as "amountMinor", receipt_token as "receiptToken",
        valid_until_ms as "validUntilMs", status,
        (select coalesce(sum(qty_kg), 0) from votes join entries using (pool_id, seat)
          where pool_id = $1 and bid_id = bids.id and bids.status in ('open', 'accepted')) as "votedKg"
      from bids where pool_id = $1 order by id) r)) as bids,
    to_json(array(select r from (
      select grader_seat as grader, sack_seat as sack, sack_id as "sackId", a.status
      from assignments a join entries e on e.pool_id = $1 and e.seat = sack_seat where a.pool_id = $1) r)) as assignments,
    to_json(array(select r from (
      select farmer_id as id, core_minor::text as core, premium_minor::text as premium,
        s.transport_minor::text as transport, total_minor::text as total
      from shares s join members using (pool_id, seat) where pool_id = $1 order by farmer_id) r)) as shares,
    (select json_agg(json_build_array(grader_seat || '>' || sack_seat, scores))
      from assignments where pool_id = $1 and scores is not null) as grades,
    (select json_agg(json_build_array(confirmer_seat || '>' || seat, delivered_kg))
      from confirmations where pool_id = $1) as confirmations,
    (select json_agg(reporter_seat || '>' || sack_seat || ' ' || kind) from reports where pool_id = $1) as reports,
    (select json_agg(json_build_array(blocks.id, seat || '>' || blocked_farmer_id))
      from blocks join members using (account_id) where pool_id = $1) as blocks
  from pools where id = $1`;

export async function readStoredPool(db: Database, poolId: string): Promise<StoredPool | null> {
  const [row] = (await db.pool.query({ name: 'stored pool', text: STORED_POOL, values: [poolId] })).rows;
  if (!row) return null;
  const { code, buyerToken, dueAtMs, assignments, shares, ...plain } = row;
  const blocksById = new Map<string, string>(row.blocks);
  const facts: Facts = {
    ...plain,
    grades: new Map(row.grades),
    confirmations: new Map(row.confirmations),
    reports: new Set(row.reports),
    blocks: new Set(blocksById.values()),
  };
  return { facts, code, buyerToken, dueAtMs, assignments, blocksById, shares };
}
