import { DAY_MS } from '@crop-pool/core';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import { postponedDeadlines } from '../../foundation/pool/terms';

export function addDays(pool: LockedPool, days: number): void {
  const { extension_count, added_days } = pool.row;
  pool.set(postponedDeadlines(pool.row, days * DAY_MS));
  pool.set({ extension_count: extension_count + 1, added_days: added_days + days });
}
