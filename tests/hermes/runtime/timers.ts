const runNext = globalThis.setTimeout;

/** The VM's own `setTimeout` ignores its delay, so a timer goes back in the queue until it is due. */
export const timers = {
  setTimeout(run: () => void, delayMs = 0) {
    const dueAtMs = Date.now() + delayMs;
    const timer = { cleared: false };
    runNext(function runIfDue() {
      if (timer.cleared) return;
      if (Date.now() >= dueAtMs) run();
      else runNext(runIfDue);
    });
    return timer;
  },
  clearTimeout(timer?: { cleared: boolean }) {
    if (timer) timer.cleared = true;
  },
};
