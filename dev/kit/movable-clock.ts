import type { Clock } from '@crop-pool/server';

export interface MovableClock extends Clock {
  offsetMs(): number;
  /** Never goes back. Time runs on from the new moment. */
  jumpTo(atMs: number): void;
}

export function createMovableClock(offsetMs = 0): MovableClock {
  return {
    nowMs: () => Date.now() + offsetMs,
    offsetMs: () => offsetMs,
    jumpTo(atMs) {
      offsetMs = Math.max(offsetMs, atMs - Date.now());
    },
  };
}
