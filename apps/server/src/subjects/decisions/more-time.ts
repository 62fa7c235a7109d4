import {
  asksNeeded,
  extendDeadlines,
  isBefore,
  isOpenStage,
  isTakingPart,
  LIMITS,
  Refusal,
} from '@crop-pool/core';
import { onSeat } from '../../foundation/db/joins';
import type { Handler } from '../../foundation/handlers/handler';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { deadlineColumns, deadlinesOf } from '../../foundation/pool/terms';

export async function clearAsks(pool: LockedPool): Promise<void> {
  await pool.tx
    .updateTable('members')
    .set({ wants_more_time: false })
    .where('pool_id', '=', pool.id)
    .where('wants_more_time', '=', true)
    .execute();
}

/** Call after each ask, and whenever someone drops out, since the same asks may then be a majority. */
export async function extendIfAgreed(pool: LockedPool): Promise<void> {
  const { stage, extension_count } = pool.row;
  if (!isOpenStage(stage)) return;
  const members = await pool.tx
    .selectFrom('members')
    .leftJoin('entries', onSeat('entries', 'members'))
    .select(['status', 'wants_more_time'])
    .where('members.pool_id', '=', pool.id)
    .where('account_id', 'is not', null)
    .execute();
  const takingPart = members.filter(({ status }) => isTakingPart(stage, status));
  const asks = takingPart.filter((member) => member.wants_more_time);
  if (asks.length < asksNeeded(takingPart.length)) return;

  pool.set({
    ...deadlineColumns(extendDeadlines(deadlinesOf(pool.row), stage)),
    extension_count: extension_count + 1,
  });
  await clearAsks(pool);
  pool.resendWholeView();
}

export const extend: Handler<'extend'> = {
  async run({ pool, me, input }) {
    const { stage, grace_ends_at_ms, extension_count } = pool.row;
    if (isBefore(stage, input.stage)) throw new Refusal('stage_not_open');
    if (stage !== input.stage || grace_ends_at_ms !== null) throw new Refusal('stage_closed');
    if (input.extensionCount !== extension_count) throw new Refusal('already_extended');
    if (extension_count >= LIMITS.extensions) throw new Refusal('no_more_extensions');
    await pool.tx
      .updateTable('members')
      .set({ wants_more_time: input.wanted })
      .where('pool_id', '=', pool.id)
      .where('seat', '=', me.seat)
      .execute();
    if (input.wanted) await extendIfAgreed(pool);
    return {};
  },
};
