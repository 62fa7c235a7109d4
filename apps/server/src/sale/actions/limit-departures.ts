import type { LockedPool } from '../../foundation/pool/locked-pool';
import { LOAD_LIMITS } from '../../foundation/services/rate-limits';

/**
 * Call before a member or an entry goes during seal. That makes every phone fetch the whole pool, so nobody may come
 * and go in a loop. It is counted by pool, since identities are free. Whoever has stayed an hour can always go.
 */
export function limitDepartures({ id, row, nowMs, services }: LockedPool, arrivedAtMs: number): void {
  const isQuick = nowMs - arrivedAtMs < LOAD_LIMITS.quickDeparturesByPool.windowMs;
  if (row.stage === 'seal' && isQuick) services.limiter.take('quickDeparturesByPool', id);
}
