import { MINUTE_MS } from '@crop-pool/core';
import type { Lifetime } from '../foundation/runtime/lifetime';

const AUTO_LOCK_MS = 5 * MINUTE_MS;

/** Either clock can lock, since the monotonic one may skip sleep and the date can be set back. */
export function watchAutoLock(lifetime: Lifetime, lock: () => void): void {
  const { clock, foreground } = lifetime.ports;
  let leftAtWallMs = clock.wallMs();
  let leftAtMonotonicMs = clock.monotonicMs();
  lifetime.watch(foreground, (isInFront) => {
    const byWallMs = clock.wallMs() - leftAtWallMs;
    const byMonotonicMs = clock.monotonicMs() - leftAtMonotonicMs;
    leftAtWallMs += byWallMs;
    leftAtMonotonicMs += byMonotonicMs;
    if (isInFront && (byWallMs < 0 || Math.max(byWallMs, byMonotonicMs) >= AUTO_LOCK_MS)) lock();
  });
}
