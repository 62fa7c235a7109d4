import type { QueryResult } from '@crop-pool/core';
import type { Sql } from '../../foundation/db/tables';
import type { Handler } from '../../foundation/handlers/handler';
import type { LockedPool } from '../../foundation/pool/locked-pool';

export async function addBlock(pool: LockedPool, accountId: number, blockedFarmerId: string): Promise<void> {
  await pool.tx
    .insertInto('blocks')
    .values({
      account_id: accountId,
      blocked_farmer_id: blockedFarmerId,
      crop: pool.row.crop,
      created_at_ms: pool.nowMs,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns a test of whether one member of the pool has blocked another. */
export async function loadBlocksInPool(
  pool: LockedPool,
): Promise<(seat: number, blockedSeat: number) => boolean> {
  const rows = await pool.tx
    .selectFrom('members as blocker')
    .innerJoin('blocks', 'blocks.account_id', 'blocker.account_id')
    .innerJoin('members as blocked', 'blocked.farmer_id', 'blocks.blocked_farmer_id')
    .select(['blocker.seat', 'blocked.seat as blockedSeat'])
    .where('blocker.pool_id', '=', pool.id)
    .where('blocked.pool_id', '=', pool.id)
    .execute();
  const pairs = new Set(rows.map(({ seat, blockedSeat }) => `${seat} ${blockedSeat}`));
  return (seat, blockedSeat) => pairs.has(`${seat} ${blockedSeat}`);
}

/** Newest first. */
export function listBlocks(db: Sql, accountId: number): Promise<QueryResult<'blocks'>['blocks']> {
  return db
    .selectFrom('blocks')
    .select(['id', 'crop', 'created_at_ms as blockedAtMs'])
    .where('account_id', '=', accountId)
    .orderBy('created_at_ms', 'desc')
    .execute();
}

export const unblock: Handler<'unblock'> = {
  async run({ tx, caller, input }) {
    await tx
      .deleteFrom('blocks')
      .where('id', '=', input.blockId)
      .where('account_id', '=', caller.accountId)
      .execute();
    return {};
  },
};
