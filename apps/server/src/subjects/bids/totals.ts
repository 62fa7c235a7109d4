import { hasMajority } from '@crop-pool/core';
import { sql } from 'kysely';
import { onSeat } from '../../foundation/db/joins';
import type { Sql } from '../../foundation/db/tables';
import type { LockedPool } from '../../foundation/pool/locked-pool';

/** The weight that buyers bid for. It is 0 until grading ends and the entries have their marks. */
export async function offeredKg(db: Sql, poolId: string): Promise<number> {
  const { kg } = await db
    .selectFrom('entries')
    .select(({ fn }) => fn.sum<number | null>('qty_kg').as('kg'))
    .where('pool_id', '=', poolId)
    .where('marks', 'is not', null)
    .executeTakeFirstOrThrow();
  return kg ?? 0;
}

export interface VoteTotal {
  votedKg: number;
  voterSeats: number[];
}

/** By bid id. A closed bid's votes are among them, though they no longer count. */
export async function voteTotals(db: Sql, poolId: string): Promise<Map<number | null, VoteTotal>> {
  const totals = await db
    .selectFrom('votes')
    .innerJoin('entries', onSeat('entries', 'votes'))
    .select(['bid_id', db.fn.sum<number>('qty_kg').as('votedKg')])
    .select(sql<number[]>`array_agg(votes.seat)`.as('voterSeats'))
    .where('votes.pool_id', '=', poolId)
    .groupBy('bid_id')
    .execute();
  return new Map(totals.map((total) => [total.bid_id, total]));
}

/** Whether over half of the lot's kg has voted for the bid. */
export async function hasEnoughVotes({ tx, id }: LockedPool, bidId: number | null): Promise<boolean> {
  const total = (await voteTotals(tx, id)).get(bidId);
  return hasMajority(total?.votedKg ?? 0, await offeredKg(tx, id));
}
