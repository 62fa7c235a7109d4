import { hasMajority } from '@crop-pool/core';
import { sql } from 'kysely';
import { onSeat } from '../../foundation/db/joins';
import type { PoolTables } from '../../foundation/pool/pool-tables';

/** The weight that buyers bid for. It is 0 until grading ends and the entries have their marks. */
export async function offeredKg(pool: PoolTables): Promise<number> {
  const { kg } = await pool
    .selectFrom('entries')
    .select(({ fn }) => fn.sum<number | null>('qty_kg').as('kg'))
    .where('marks', 'is not', null)
    .executeTakeFirstOrThrow();
  return kg ?? 0;
}

export interface VoteTotal {
  votedKg: number;
  voterSeats: number[];
}

/** By bid id. A closed bid's votes are among them, though they no longer count. */
export async function voteTotals(pool: PoolTables): Promise<Map<number | null, VoteTotal>> {
  const totals = await pool
    .selectFrom('votes')
    .innerJoin('entries', onSeat('entries', 'votes'))
    .select(['bid_id', pool.tx.fn.sum<number>('qty_kg').as('votedKg')])
    .select(sql<number[]>`array_agg(votes.seat)`.as('voterSeats'))
    .groupBy('bid_id')
    .execute();
  return new Map(totals.map((total) => [total.bid_id, total]));
}

/** Whether over half of the lot's kg has voted for the bid. */
export async function hasEnoughVotes(pool: PoolTables, bidId: number | null): Promise<boolean> {
  const total = (await voteTotals(pool)).get(bidId);
  return hasMajority(total?.votedKg ?? 0, await offeredKg(pool));
}
