import { proposalSchema } from '@crop-pool/core';
import type { Database } from '@crop-pool/server';
import type { ServerDraws } from '../commands/rule';
import type { Facts } from '../model/facts';

/** A pool as the database holds it. */
export interface StoredPool extends ServerDraws {
  facts: Facts;
  buyerToken: string;
  dueAtMs: number | null;
  /** By ascending farmerId: "<seat>: <kg> <core> <premium> <transport> <total>". */
  shares: string[];
}

const MEMBERS = `
  select m.seat, farmer_id as "farmerId", account_id is null as "isErased", removed as "isRemoved",
    case when id is not null then json_build_object('entryId', id, 'commitment', commitment, 'photoHash', photo_hash,
      'hasPhoto', photo_stored, 'autoReveal', auto_reveal) end as sealed,
    status, withdrawn_reason as "withdrawnReason", qty_kg as "revealedKg",
    array(select holder_seat from opening_copies where pool_id = $1 and seat = m.seat order by 1) as "copyHolders",
    (select coalesce(json_object_agg(sack_seat, coalesce(to_json(scores), to_json(status))), '{}')
      from assignments where pool_id = $1 and grader_seat = m.seat) as assignments,
    (select id from bids where pool_id = $1 and id = bid_id and status in ('open', 'accepted')) as "voteBidId",
    recorded_kg as "recordedKg", confirmed_kg as "confirmedKg", confirmer_seat as "confirmerSeat",
    (select coalesce(json_object_agg(confirmer_seat, delivered_kg), '{}')
      from confirmations where pool_id = $1 and seat = m.seat) as "seenKg",
    received_minor::text as "receivedMinor"
  from members m left join entries using (pool_id, seat) left join votes using (pool_id, seat)
    left join weights using (pool_id, seat) left join received_marks using (pool_id, seat)
  where pool_id = $1 order by seat`;

const BIDS = `
  select id, round, amount_minor::text as "amountMinor", valid_until_ms as "validUntilMs", status,
    coalesce(receipt_token, passed_on_by_seat || ' ' || phoned_id) as owner
  from bids where pool_id = $1 order by id`;

const STORED_POOL = `
  select stage, round, cancel_reason as "cancelReason", grace_ends_at_ms as "waitEndsAtMs",
    code, buyer_token as "buyerToken", due_at_ms as "dueAtMs",
    json_build_object('seal', seal_deadline_ms, 'reveal', reveal_deadline_ms, 'grading', grading_deadline_ms,
      'bidding', bidding_deadline_ms, 'delivery', delivery_deadline_ms) as "deadlinesMs",
    to_json(array(select r from (${MEMBERS}) r)) as members,
    to_json(array(select r from (${BIDS}) r)) as bids,
    array(select json_build_object('round', round, 'proposal', proposal)
      from decisions where pool_id = $1 order by id) as decisions,
    array(select concat_ws(' ', seat || ':', delivered_kg, core_minor, premium_minor, s.transport_minor, total_minor)
      from shares s join members using (pool_id, seat) where pool_id = $1 order by farmer_id) as shares,
    (select json_agg(reporter_seat || '>' || sack_seat || ' ' || kind) from reports where pool_id = $1) as reports,
    (select json_agg(json_build_array(blocks.id, seat || '>' || blocked_farmer_id))
      from blocks join members using (account_id) where pool_id = $1) as blocks
  from pools where id = $1`;

export async function readStoredPool(db: Database, poolId: string): Promise<StoredPool | null> {
  const [row] = (await db.pool.query({ name: 'stored pool', text: STORED_POOL, values: [poolId] })).rows;
  if (!row) return null;
  const { code, buyerToken, dueAtMs, shares, ...plain } = row;
  const blocksById = new Map<string, string>(row.blocks);
  const facts: Facts = { ...plain, reports: new Set(row.reports), blocks: new Set(blocksById.values()) };
  for (const decision of facts.decisions) decision.proposal = proposalSchema.parse(decision.proposal);
  return { facts, code, buyerToken, dueAtMs, blocksById, shares };
}
