const nextTimerTurn = () => new Promise((resolve) => setTimeout(resolve));

/** The longest that a timer, and so a tap or a frame, had to wait while the work ran. */
export async function longestBlockMs(work: () => Promise<unknown>) {
  let isDone = false;
  let longestMs = 0;
  const working = nextTimerTurn()
    .then(work)
    .finally(() => (isDone = true));
  while (!isDone) {
    const startMs = performance.now();
    await nextTimerTurn();
    longestMs = Math.max(longestMs, performance.now() - startMs);
  }
  await working;
  return longestMs;
}
