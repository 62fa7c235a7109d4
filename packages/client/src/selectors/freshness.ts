import { MINUTE_MS } from '@crop-pool/core';
import type { FarmerState, PoolState } from '../api/state';
import { mayStillChange } from './pool';

/** A heartbeat or a poll vouches for a pool twice in this time, so an older view means that the link hangs. */
const CURRENT_FOR_MS = MINUTE_MS;

/**
 * How far a pool's view can be trusted. With anything but `current`, screens give its age.
 * - `unconfirmed`: the phone is waiting for an answer.
 * - `failing`: the phone has a signal, and its reads fail.
 */
export type Freshness = 'current' | 'unconfirmed' | 'failing' | 'offline';

export function freshnessOf(
  { view, checkedAtMs, lastCheck }: PoolState,
  link: FarmerState['link'],
  nowMs: number,
): Freshness {
  if (link === 'offline') return 'offline';
  if (lastCheck === 'failed') return 'failing';
  if (lastCheck === 'none' || !view || checkedAtMs === null) return 'unconfirmed';
  const isOld = mayStillChange(view, checkedAtMs) && nowMs - checkedAtMs >= CURRENT_FOR_MS;
  return isOld ? 'unconfirmed' : 'current';
}
