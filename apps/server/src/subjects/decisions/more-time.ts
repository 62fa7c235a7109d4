import { DAY_MS, extendDeadlines, type OpenStage } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { deadlineColumns, deadlinesOf } from '../../foundation/pool/terms';

/** Moves the open stage's deadline and the later ones. After the delivery deadline, it moves the end of the wait. */
export function addDays(pool: LockedPool, days: number): void {
  const { stage, grace_ends_at_ms, extension_count, added_days } = pool.row;
  const byMs = days * DAY_MS;
  if (grace_ends_at_ms !== null) pool.set({ grace_ends_at_ms: grace_ends_at_ms + byMs });
  else pool.set(deadlineColumns(extendDeadlines(deadlinesOf(pool.row), stage as OpenStage, byMs)));
  pool.set({ extension_count: extension_count + 1, added_days: added_days + days });
}
