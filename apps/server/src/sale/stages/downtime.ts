import { decisionsCloseAtMs, downtimeAllowanceMs } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { openDeadlineMs, postponedDeadlines } from '../../foundation/pool/terms';

/**
 * Moves the open stage's deadline, or an ended pool's last day for decisions, if downtime has left too little of it.
 * The days do not count towards those that the farmers may agree on, and their proposals stand.
 */
export function makeUpDowntime(pool: LockedPool): void {
  const { row, nowMs } = pool;
  const stageEndsAtMs = openDeadlineMs(row);
  const deadlineMs =
    stageEndsAtMs ??
    decisionsCloseAtMs({ endedAtMs: row.ended_at_ms, downtimeDeadlineMs: row.downtime_deadline_ms });
  const addedMs = downtimeAllowanceMs(deadlineMs, nowMs);
  pool.set({ downtime_pending: false });
  if (addedMs === 0) return;
  if (stageEndsAtMs !== null) pool.set(postponedDeadlines(row, addedMs));
  pool.set({ downtime_deadline_ms: deadlineMs + addedMs });
  pool.resendWholeView();
}
