import type { Viewer } from '../../foundation/handlers/reader';

/** Empty until a bid is accepted. */
export async function seatsInTieOrder({ db, pool }: Viewer): Promise<number[]> {
  if (pool.accepted_bid_id === null) return [];
  const rows = await db
    .selectFrom('shares')
    .select('seat')
    .where('pool_id', '=', pool.id)
    .orderBy('tie_order')
    .execute();
  return rows.map(({ seat }) => seat);
}
