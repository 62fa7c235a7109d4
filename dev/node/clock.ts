import type { ClockPort } from '@crop-pool/client';

export const nodeClock: ClockPort = {
  wallMs: () => Date.now(),
  monotonicMs: () => performance.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Stands still until moved. A wait of 0 ms, which only yields, still ends by itself. */
export interface ManualClock extends ClockPort {
  /** Moves both clocks, and runs the timers that fall due, each at its own time. */
  advance(byMs: number): void;
  /** Changes the phone's date alone, as its owner or a long sleep can. */
  setWall(wallMs: number): void;
}

export function createManualClock(startWallMs = Date.now()): ManualClock {
  const timers = new Set<{ dueMs: number; run(): void }>();
  let nowMs = 0;
  let wallAheadMs = startWallMs;
  return {
    wallMs: () => nowMs + wallAheadMs,
    monotonicMs: () => nowMs,
    setWall: (wallMs) => void (wallAheadMs = wallMs - nowMs),
    after(delayMs, run) {
      if (delayMs <= 0) return nodeClock.after(0, run);
      const timer = { dueMs: nowMs + delayMs, run };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(byMs) {
      const endMs = nowMs + byMs;
      for (;;) {
        const [next] = [...timers].sort((a, b) => a.dueMs - b.dueMs);
        if (!next || next.dueMs > endMs) break;
        timers.delete(next);
        nowMs = next.dueMs;
        next.run();
      }
      nowMs = endMs;
    },
  };
}
