import type { Viewer } from '../../foundation/handlers/reader';

/** Empty until a bid is accepted. */
export async function seatsInTieOrder({ tables, pool }: Viewer): Promise<number[]> {
  if (pool.accepted_bid_id === null) return [];
  const rows = await tables.selectFrom('shares').select('seat').orderBy('tie_order').execute();
  return rows.map(({ seat }) => seat);
}
