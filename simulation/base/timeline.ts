import { setImmediate as turn } from 'node:timers/promises';

interface Timer {
  atMs: number;
  run: (() => unknown) | null;
}

/** Virtual time. It jumps from one event to the next, and stands still while an event waits for the real server. */
export class Timeline {
  /** Latest first. */
  private readonly timers: Timer[] = [];
  private readonly failures: unknown[] = [];

  constructor(public nowMs: number) {}

  /** Time stops until a promise that `run` returns has settled, so that promise must not wait for virtual time. */
  after(delayMs: number, run: () => unknown): () => void {
    const timer: Timer = { atMs: this.nowMs + Math.max(0, Math.ceil(delayMs)), run };
    this.timers.splice(this.timers.findLastIndex(({ atMs }) => atMs > timer.atMs) + 1, 0, timer);
    return () => void (timer.run = null);
  }

  sleep(delayMs: number): Promise<void> {
    return new Promise((resolve) => this.after(delayMs, resolve));
  }

  /** Lets a task wait for the real server. */
  withTimeStopped<Result>(work: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => this.after(0, () => work().then(resolve, reject)));
  }

  /** For a task that nobody awaits. If it fails, so does `run`. */
  track(task: Promise<unknown>): void {
    task.catch((error: unknown) => this.fail(error));
  }

  fail(error: unknown): void {
    this.failures.push(error);
  }

  /** Runs a task, and fires timers in order until none is left. */
  async run(task: Promise<unknown>): Promise<void> {
    let isDone = false;
    this.track(task.then(() => (isDone = true)));
    await turn();
    for (let timer; !this.failures.length && (timer = this.timers.pop());) {
      if (!timer.run) continue;
      this.nowMs = timer.atMs;
      await timer.run();
      await turn();
    }
    if (this.failures.length) throw this.failures[0];
    if (!isDone) throw new Error('A call never returned, though nothing is left for it to wait for');
  }
}
