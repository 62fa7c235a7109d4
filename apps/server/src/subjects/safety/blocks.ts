import { sql } from 'kysely';
import { requireAccount } from '../../entry-points/http/callers';
import type { Handler } from '../../foundation/handlers/handler';
import { findAssignment, replaceSack } from '../grading/assignments';
import type { Reader } from '../../foundation/handlers/reader';

export const block: Handler<'block'> = {
  seenByActorAlone: true,

  // Pools at reveal are held too, or one could hand out sacks without seeing this block.
  async otherPoolIds({ tx, caller, input }) {
    const { rows } = await sql<{ id: string }>`
      select p.id from members mine join pools p on p.id = mine.pool_id
      where mine.account_id = ${caller.accountId} and p.stage in ('reveal', 'grading') and p.id <> ${input.poolId}`.execute(
      tx,
    );
    return rows.map(({ id }) => id);
  },

  async run({ work, pool, caller, me, input }) {
    const { sack_seat } = await findAssignment(pool, me.seat, input.sackId);
    const owner = await pool.tx
      .selectFrom('members')
      .select('farmer_id')
      .where((where) => where.and({ pool_id: pool.id, seat: sack_seat }))
      .executeTakeFirstOrThrow();
    if (owner.farmer_id === null) return {};
    await pool.tx
      .insertInto('blocks')
      .values({
        account_id: caller.accountId,
        blocked_farmer_id: owner.farmer_id,
        crop: pool.row.crop,
        created_at_ms: work.nowMs,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();

    for (const shared of work.pools) {
      const { rows } = await sql<{ grader_seat: number; sack_seat: number }>`
        select grader_seat, sack_seat from members mine
        join assignments a on a.pool_id = mine.pool_id and a.grader_seat = mine.seat
        join members owner on owner.pool_id = a.pool_id and owner.seat = a.sack_seat
        where mine.pool_id = ${shared.id} and mine.account_id = ${caller.accountId}
          and owner.farmer_id = ${owner.farmer_id}`.execute(work.tx);
      for (const assignment of rows) {
        await replaceSack(shared, assignment.grader_seat, assignment.sack_seat);
        shared.announceTo(caller.accountId);
      }
    }
    return {};
  },
};

export const unblock: Handler<'unblock'> = {
  async run({ work, caller, input }) {
    await work.tx
      .deleteFrom('blocks')
      .where('id', '=', input.blockId)
      .where('account_id', '=', caller.accountId)
      .execute();
    return {};
  },
};

export const blocks: Reader<'blocks'> = async ({ db }, caller) => {
  await requireAccount(db.sql, caller);
  const own = db.sql
    .selectFrom('blocks')
    .where('account_id', '=', caller.accountId)
    .orderBy('created_at_ms', 'desc');
  return { blocks: await own.select(['id', 'crop', 'created_at_ms as blockedAtMs']).execute() };
};
