import type { Row } from '../../foundation/db/tables';
import { enqueue } from '../../foundation/jobs/enqueue';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { openDeadlineMs } from '../../foundation/pool/terms';
import { openBidFacts } from '../../subjects/bids/facts';

/** Whether a deadline or a bid's expiry has passed and is yet to be applied. */
export function isDue({ due_at_ms }: Pick<Row<'pools'>, 'due_at_ms'>, nowMs: number): boolean {
  return due_at_ms !== null && due_at_ms <= nowMs;
}

async function nextDueAtMs(pool: LockedPool): Promise<number | null> {
  const deadlineMs = openDeadlineMs(pool.row);
  if (deadlineMs === null) return null;
  const expiryMs = pool.row.stage === 'bidding' ? (await openBidFacts(pool)).nextExpiryMs : null;
  return Math.min(deadlineMs, expiryMs ?? Infinity, pool.row.resend_until_ms ?? Infinity);
}

/** Queues the job that runs when the pool is next due, in place of any queued before. */
export async function setTimer({ tx, id: poolId, row, nowMs }: LockedPool): Promise<void> {
  if (row.due_at_ms === null) return;
  await enqueue(tx, 'pool_due', { poolId }, { delayMs: row.due_at_ms - nowMs, key: `due:${poolId}` });
}

export async function updateDueTime(pool: LockedPool): Promise<void> {
  const dueAtMs = await nextDueAtMs(pool);
  if (dueAtMs === pool.row.due_at_ms) return;
  pool.set({ due_at_ms: dueAtMs });
  await setTimer(pool);
}
