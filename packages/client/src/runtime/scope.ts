import type { FarmerPorts, Signal, Unsubscribe } from '../ports';

/** Owns timers, listeners and transfers, so that one call ends them all. */
export class Scope {
  ended = false;
  private readonly cleanups = new Set<() => void>();
  private readonly tasks = new Set<Promise<unknown>>();

  constructor(readonly ports: FarmerPorts) {}

  /** Runs `cleanup` once: when the result is called, or when the scope ends. */
  own(cleanup: () => void): Unsubscribe {
    const release = (): void => {
      if (this.cleanups.delete(release)) cleanup();
    };
    this.cleanups.add(release);
    if (this.ended) release();
    return release;
  }

  after(delayMs: number, run: () => void): Unsubscribe {
    const cancel = this.own(
      this.ports.clock.after(delayMs, () => {
        cancel();
        run();
      }),
    );
    return cancel;
  }

  /** Reports changes only. */
  watch<Value>(signal: Signal<Value>, listener: (value: Value) => void): Unsubscribe {
    let last = signal.get();
    return this.own(
      signal.subscribe((value) => {
        if (value === last) return;
        last = value;
        listener(value);
      }),
    );
  }

  /** `task` must not reject. */
  track(task: Promise<unknown>): void {
    const tracked: Promise<unknown> = task.then(() => this.tasks.delete(tracked));
    this.tasks.add(tracked);
  }

  /** Resolves when the tracked tasks, and those that they start, have ended. */
  async idle(): Promise<void> {
    while (this.tasks.size) await Promise.all(this.tasks);
  }

  /** Gives the screen a turn. */
  pause(): Promise<void> {
    return new Promise((resolve) => this.after(0, this.own(resolve)));
  }

  end(): void {
    this.ended = true;
    for (const release of this.cleanups) release();
  }
}
