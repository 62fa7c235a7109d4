import { isAmong, onSeat } from '../../foundation/db/joins';
import type { Sql } from '../../foundation/db/tables';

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

interface VoteTotal {
  bidId: number;
  votedKg: number;
  votedHeads: number;
  hasMyVote: boolean;
}

/** One row for each open or accepted bid that has votes. */
export function voteTotals(db: Sql, poolId: string, mySeat: number): Promise<VoteTotal[]> {
  const standing = db
    .selectFrom('bids')
    .select('id')
    .where('pool_id', '=', poolId)
    .where('status', 'in', ['open', 'accepted']);
  return db
    .selectFrom('votes')
    .innerJoin('entries', onSeat('entries', 'votes'))
    .select(({ eb, fn }) => [
      'bid_id as bidId',
      fn.sum<number>('qty_kg').as('votedKg'),
      fn.countAll<number>().as('votedHeads'),
      fn.agg<boolean>('bool_or', [eb('votes.seat', '=', mySeat)]).as('hasMyVote'),
    ])
    .where('votes.pool_id', '=', poolId)
    .where(isAmong('bid_id', standing))
    .groupBy('bid_id')
    .execute();
}
