import { DAY_MS, HOUR_MS, LIMITS, type PoolView } from '@crop-pool/core';
import type { Session } from '../farmer/session';
import { hasEnded, mayStillChange } from '../selectors/pool';

/** How old a farmer's view may get while another farmer on the phone would notice a new stage or deadline. */
const WATCHED_MAX_AGE_MS = 2 * HOUR_MS;
/** An ended pool seldom changes, and a proposal or a new round in it stays open for days. */
const ENDED_MAX_AGE_MS = DAY_MS;

/** Whether news that only this farmer gets could give their phone copies to leave or entries to open. */
function awaitsOwnNews({ stage, myCopySeats }: PoolView): boolean {
  return stage === 'reveal' || (!!myCopySeats && myCopySeats.length < LIMITS.openingCopies);
}

/**
 * The farmers whose view of some pool is too old. Of those who share a pool, the first in `sessions` watches it
 * for the rest, and so is the only one held to `maxAgeMs`.
 */
export function dueForList(sessions: Session[], nowMs: number, maxAgeMs: number): Session[] {
  const allowedAgeMs = (session: Session, view: PoolView): number => {
    if (hasEnded(view)) return ENDED_MAX_AGE_MS;
    const isWatched = session !== sessions.find(({ cache }) => cache.view(view.id)?.stage === view.stage);
    return isWatched && !awaitsOwnNews(view) ? WATCHED_MAX_AGE_MS : maxAgeMs;
  };
  return sessions.filter((session) =>
    [...session.cache.pools.values()].some(
      ({ view, checkedAtMs }) =>
        mayStillChange(view, checkedAtMs) && Math.abs(nowMs - checkedAtMs) >= allowedAgeMs(session, view),
    ),
  );
}
