import { HOUR_MS, LIMITS, type PoolView } from '@crop-pool/core';
import type { Session } from '../farmer/session';

/** How old a farmer's view may get while another farmer on the phone would notice a new stage or deadline. */
const WATCHED_MAX_AGE_MS = 2 * HOUR_MS;

/** Whether news that only this farmer gets could give their phone copies to leave or entries to open. */
function awaitsOwnNews({ stage, myCopySeats }: PoolView): boolean {
  return stage === 'reveal' || (!!myCopySeats && myCopySeats.length < LIMITS.openingCopies);
}

/**
 * The farmers who have a running pool that is too old. Of those who share a pool, the first in `sessions` watches it
 * for the rest, and so is the only one held to `maxAgeMs`.
 */
export function dueForList(sessions: Session[], nowMs: number, maxAgeMs: number): Session[] {
  return sessions.filter((session) =>
    session.cache.running().some(({ view, checkedAtMs }) => {
      const isWatched = session !== sessions.find(({ cache }) => cache.view(view.id)?.stage === view.stage);
      return (
        Math.abs(nowMs - checkedAtMs) >= (isWatched && !awaitsOwnNews(view) ? WATCHED_MAX_AGE_MS : maxAgeMs)
      );
    }),
  );
}
