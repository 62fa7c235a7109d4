/**
 * After a restore, the quickest phones could end a stage before the others have sent their lost actions again. So the
 * pool waits for every member, until their phone says that it has caught up. The phone then names the next stage for
 * which it holds something, and that stage waits for it in the same way. A phone that lets one wait run out is not
 * waited for again.
 */
import { DAY_MS, downtimeAllowanceMs, isBefore, isOpenStage, OPEN_STAGES } from '@crop-pool/core';
import type { OpenStage, Stage } from '@crop-pool/core';
import type { Handler } from '../../foundation/handlers/handler';
import type { Viewer } from '../../foundation/handlers/reader';
import type { LockedPool } from '../../foundation/pool/locked-pool';

/** Long enough for a farmer who has a signal only on market day. */
export const RESEND_WAIT_MS = 7 * DAY_MS;

const stagesUpTo = (stage: Stage): OpenStage[] => OPEN_STAGES.filter((each) => !isBefore(stage, each));

/** Returns the seats that had never been waited for. */
export async function awaitSeats(pool: LockedPool, seats: number[]): Promise<number[]> {
  const rows = seats.map((seat) => ({ seat }));
  const added = await pool
    .insertInto('awaited_resends', rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning('seat')
    .execute();
  return added.map(({ seat }) => seat);
}

/** With null, the pool stops waiting for this seat for good. */
export async function setAwaitedStage(
  pool: LockedPool,
  seat: number,
  stage: OpenStage | null,
): Promise<void> {
  await pool.updateTable('awaited_resends', { seat }).set({ stage }).where('stage', 'is not', null).execute();
}

/** The next `updateResendWait` ends it at once if nobody is awaited in this stage. */
export function beginResendWait(pool: LockedPool): void {
  if (pool.services.restores.latestAtMs === null) return;
  pool.set({ resend_until_ms: isOpenStage(pool.row.stage) ? pool.nowMs + RESEND_WAIT_MS : null });
  pool.resendWholeView();
}

/** Ends the wait once every phone has caught up, or its time has run out. */
export async function updateResendWait(pool: LockedPool): Promise<void> {
  const { row, nowMs } = pool;
  if (row.resend_until_ms === null) return;
  const awaited = await pool
    .selectFrom('awaited_resends')
    .select('seat')
    .where('stage', 'in', stagesUpTo(row.stage))
    .execute();
  if (awaited.length > 0 && nowMs < row.resend_until_ms) return;
  for (const { seat } of awaited) await setAwaitedStage(pool, seat, null);
  pool.set({ resend_until_ms: null });
  pool.resendWholeView();
}

/** Downtime must not use up the wait, any more than a deadline. */
export function makeUpResendWait(pool: LockedPool): void {
  const untilMs = pool.row.resend_until_ms;
  if (untilMs === null) return;
  pool.set({ resend_until_ms: untilMs + downtimeAllowanceMs(untilMs, pool.nowMs) });
  pool.resendWholeView();
}

export async function awaitsResendView({ tables, pool, seat }: Viewer): Promise<true | undefined> {
  if (pool.resend_until_ms === null) return undefined;
  const awaited = await tables
    .selectFrom('awaited_resends', { seat })
    .select('seat')
    .where('stage', 'in', stagesUpTo(pool.stage))
    .executeTakeFirst();
  return awaited && true;
}

export const caughtUp: Handler<'caughtUp'> = {
  seenByActorAlone: true,
  async run({ pool, me, input }) {
    await setAwaitedStage(pool, me.seat, input.nextStage);
    return {};
  },
};
