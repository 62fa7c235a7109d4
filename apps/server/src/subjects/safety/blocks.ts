import { randomUUID } from 'node:crypto';
import type { BlockView } from '@crop-pool/core';
import { sql } from 'kysely';
import type { Row, Sql } from '../../foundation/db/tables';
import type { Handler } from '../../foundation/handlers/handler';
import type { LockedPool } from '../../foundation/pool/locked-pool';

/** Blocking a farmer again makes a new block, so that a delayed `unblock` of the earlier one does not lift it. */
export async function addBlock(
  pool: LockedPool,
  block: Pick<Row<'blocks'>, 'account_id' | 'blocked_farmer_id' | 'sack_id'>,
): Promise<void> {
  const row = { ...block, id: randomUUID(), crop: pool.row.crop, created_at_ms: pool.nowMs };
  await pool.tx
    .insertInto('blocks')
    .values(row)
    .onConflict((conflict) => conflict.columns(['account_id', 'blocked_farmer_id']).doUpdateSet(row))
    .execute();
}

/** Returns a test of whether one member of the pool has blocked another. */
export async function loadBlocksInPool(
  pool: LockedPool,
): Promise<(seat: number, blockedSeat: number) => boolean> {
  const blockedIds = sql<string[]>`array(
    select blocked_farmer_id::text from blocks where account_id = members.account_id)`;
  const members = await pool
    .selectFrom('members')
    .select(['seat', 'farmer_id', blockedIds.as('blockedIds')])

    .execute();
  const farmerIds = new Map(members.map((member) => [member.seat, member.farmer_id]));
  const blocked = new Map(members.map((member) => [member.seat, new Set(member.blockedIds)]));
  return (seat, blockedSeat) => blocked.get(seat)?.has(farmerIds.get(blockedSeat) ?? '') ?? false;
}

/** Newest first. */
export function listBlocks(db: Sql, accountId: number): Promise<BlockView[]> {
  return db
    .selectFrom('blocks')
    .leftJoin('entries', 'entries.sack_id', 'blocks.sack_id')
    .select([
      'blocks.id',
      'crop',
      'created_at_ms as blockedAtMs',
      'pool_id as poolId',
      'entries.sack_id as sackId',
    ])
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
