import {
  asksNeeded,
  extendDeadlines,
  isBefore,
  isOpenStage,
  isTakingPart,
  LIMITS,
  Refusal,
  type EntryStatus,
} from '@crop-pool/core';
import { sql } from 'kysely';
import type { Handler } from '../../foundation/handlers/handler';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { deadlineColumns, deadlinesOf } from '../../foundation/pool/terms';

/** The caller rebases the pool, which is how phones learn of this. */
export async function clearAsks(pool: LockedPool): Promise<void> {
  await sql`update members set wants_more_time = false where pool_id = ${pool.id} and wants_more_time`.execute(
    pool.tx,
  );
}

/** Run after each ask, and whenever someone drops out, since the same asks may then be a majority. */
export async function extendIfAgreed(pool: LockedPool): Promise<void> {
  const { stage, extension_count } = pool.row;
  if (!isOpenStage(stage)) return;
  const { rows } = await sql<{ status: EntryStatus | null; heads: number; asks: number }>`
    select status, count(*) as heads, count(*) filter (where wants_more_time) as asks
    from members left join entries using (pool_id, seat)
    where pool_id = ${pool.id} and account_id is not null
    group by status`.execute(pool.tx);
  const takingPart = rows.filter(({ status }) => isTakingPart(stage, status));
  const total = (column: 'heads' | 'asks'): number => takingPart.reduce((sum, row) => sum + row[column], 0);
  if (total('asks') < asksNeeded(total('heads'))) return;

  pool.set({
    ...deadlineColumns(extendDeadlines(deadlinesOf(pool.row), stage)),
    extension_count: extension_count + 1,
  });
  await clearAsks(pool);
  pool.rebase();
}

export const extend: Handler<'extend'> = {
  async run({ pool, me, input }) {
    const { stage, grace_ends_at_ms, extension_count } = pool.row;
    if (isBefore(stage, input.stage)) throw new Refusal('stage_not_open');
    if (stage !== input.stage || grace_ends_at_ms !== null) throw new Refusal('stage_closed');
    if (input.extensionCount !== extension_count) throw new Refusal('already_extended');
    if (extension_count >= LIMITS.extensions) throw new Refusal('no_more_extensions');
    pool.updateMember(me.seat, { wants_more_time: input.wanted, version: pool.version });
    if (input.wanted) await extendIfAgreed(pool);
    return {};
  },
};
