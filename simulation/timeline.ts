import { setImmediate as turn } from 'node:timers/promises';

interface Moment {
  atMs: number;
  run: (() => unknown) | null;
}

/** Virtual time. It jumps from one event to the next, and stands still while an event waits for the real server. */
export class Timeline {
  /** Latest first. */
  private readonly moments: Moment[] = [];
  private readonly failures: unknown[] = [];

  constructor(public nowMs: number) {}

  /** A promise that `run` returns holds time still, so it must not wait for time to pass. */
  after(delayMs: number, run: () => unknown): () => void {
    const moment: Moment = { atMs: this.nowMs + Math.max(0, Math.ceil(delayMs)), run };
    this.moments.splice(this.moments.findLastIndex(({ atMs }) => atMs > moment.atMs) + 1, 0, moment);
    return () => void (moment.run = null);
  }

  sleep(delayMs: number): Promise<void> {
    return new Promise((resolve) => this.after(delayMs, resolve));
  }

  /** Lets a story wait for the real server. */
  still<Result>(work: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => this.after(0, () => work().then(resolve, reject)));
  }

  /** For a story that unfolds over time. If it fails, so does `run`. */
  follow(story: Promise<unknown>): void {
    story.catch((error: unknown) => this.fail(error));
  }

  fail(error: unknown): void {
    this.failures.push(error);
  }

  /** Plays a story, and all that it sets off, until nothing is left to happen. */
  async run(story: Promise<unknown>): Promise<void> {
    let isTold = false;
    this.follow(story.then(() => (isTold = true)));
    await turn();
    for (let moment; !this.failures.length && (moment = this.moments.pop());) {
      if (!moment.run) continue;
      this.nowMs = moment.atMs;
      await moment.run();
      await turn();
    }
    if (this.failures.length) throw this.failures[0];
    if (!isTold) throw new Error('A call never returned, though nothing is left for it to wait for');
  }
}
