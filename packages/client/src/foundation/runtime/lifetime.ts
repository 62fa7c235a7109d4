import type { Activity, DevicePorts, Signal, Unsubscribe } from '../../api/ports';

export type ReportError = (activity: Activity, error: unknown) => void;

/** Owns timers, listeners and transfers, so that one call ends them all. */
export class Lifetime {
  ended = false;
  private readonly cleanups = new Set<() => void>();
  private readonly tasks = new Set<Promise<unknown>>();

  constructor(
    readonly ports: DevicePorts,
    private readonly reportError: ReportError,
    private readonly parent?: Lifetime,
  ) {}

  /** A lifetime that ends with this one, or earlier. Its tasks count as this one's too. */
  child(ports: DevicePorts): Lifetime {
    const child = new Lifetime(ports, this.reportError, this);
    child.onEnd(this.onEnd(() => child.end()));
    return child;
  }

  /** Does nothing after the end, since work that is cut short is bound to fail. */
  readonly report: ReportError = (activity, error) => {
    if (!this.ended) this.reportError(activity, error);
  };

  /** Runs `cleanup` once: when the result is called, or when the lifetime ends. */
  onEnd(cleanup: () => void): Unsubscribe {
    const release = (): void => {
      if (this.cleanups.delete(release)) cleanup();
    };
    this.cleanups.add(release);
    if (this.ended) release();
    return release;
  }

  after(delayMs: number, run: () => void): Unsubscribe {
    const cancel = this.onEnd(
      this.ports.clock.after(delayMs, () => {
        cancel();
        run();
      }),
    );
    return cancel;
  }

  /** Calls `listener` only when the value changes. */
  watch<Value>(signal: Signal<Value>, listener: (value: Value) => void): Unsubscribe {
    let last = signal.get();
    return this.onEnd(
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
    this.parent?.track(task);
  }

  /** Resolves when the tracked tasks, and those that they start, have ended. */
  async whenIdle(): Promise<void> {
    while (this.tasks.size) await Promise.all(this.tasks);
  }

  /** For long work, which may wait until the app is back: Android fires no timer for an app that is off screen. */
  nextTimerTurn(): Promise<void> {
    return new Promise((resolve) => this.after(0, this.onEnd(resolve)));
  }

  /** For short work that must also finish off screen, where this does not wait. */
  yieldToScreen(): Promise<void> {
    const { foreground } = this.ports;
    if (!foreground.get()) return Promise.resolve();
    return new Promise((resolve) => {
      const stopWatching = this.watch(foreground, () => resolve());
      void this.nextTimerTurn().then(stopWatching).then(resolve);
    });
  }

  end(): void {
    this.ended = true;
    for (const release of this.cleanups) release();
  }
}
