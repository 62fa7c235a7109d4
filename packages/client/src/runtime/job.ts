import type { Unsubscribe } from '../ports';
import { backoffMs, MAX_BACKOFF_MS } from './backoff';
import { codeOf, PassingFailure } from './failure';
import type { Scope } from './scope';

/** Work that never runs twice at once, and that is tried again for as long as it throws. */
export class Job {
  /** From the call that asks for a run until one succeeds. */
  pending = false;
  private running = false;
  private rerun: 'no' | 'after_success' | 'always' = 'no';
  private failures = 0;
  private serverSaidWait = false;
  private cancelRetry: Unsubscribe | undefined;

  constructor(
    private readonly scope: Scope,
    private readonly work: () => Promise<void>,
  ) {}

  /** Runs now or after the current run, unless the server's last answer was "not now". */
  nudge(): void {
    if (this.running && this.rerun === 'no') this.rerun = 'after_success';
    if (!this.serverSaidWait) this.start();
  }

  /** Runs now or after the current run, whatever that ends in. */
  force(): void {
    this.rerun = 'always';
    this.start();
  }

  resetBackoff(): void {
    this.failures = 0;
  }

  private start(): void {
    if (this.running || this.scope.ended) return;
    this.cancelRetry?.();
    this.running = this.pending = true;
    this.serverSaidWait = false;
    // A turn later, so that several calls in a row make one run.
    this.scope.track(Promise.resolve().then(() => this.run()));
  }

  private async run(): Promise<void> {
    if (this.scope.ended) return;
    this.rerun = 'no';
    await this.work().then(
      () => this.succeeded(),
      (error: unknown) => this.failed(error),
    );
  }

  private succeeded(): void {
    this.running = this.pending = false;
    this.failures = 0;
    if (this.rerun !== 'no') this.start();
  }

  private failed(error: unknown): void {
    this.running = false;
    if (this.rerun === 'always') return this.start();
    const [byte = 0] = this.scope.ports.randomBytes(1);
    const askedMs = error instanceof PassingFailure ? Math.min(error.retryAfterMs, MAX_BACKOFF_MS) : 0;
    const waitMs = Math.max(askedMs, backoffMs(++this.failures, byte / 255));
    this.serverSaidWait = codeOf(error) !== 'offline';
    this.cancelRetry = this.scope.after(waitMs, () => this.start());
  }
}

/** One job for each key, made on first use. */
export class Jobs<Key> {
  private readonly jobs = new Map<Key, Job>();

  constructor(
    private readonly scope: Scope,
    private readonly work: (key: Key) => Promise<void>,
  ) {}

  of(key: Key): Job {
    const job = this.jobs.get(key) ?? new Job(this.scope, () => this.work(key));
    this.jobs.set(key, job);
    return job;
  }
}
