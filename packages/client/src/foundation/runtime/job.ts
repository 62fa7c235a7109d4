import type { Activity, Unsubscribe } from '../../api/ports';
import { backoffMs, MAX_BACKOFF_MS } from './backoff';
import { codeOf, TemporaryFailure } from './failure';
import type { Lifetime } from './lifetime';

/** Waiting does not mend a fault in the app, so after this many in a row only `runNow` tries again. */
const MAX_APP_ERRORS = 5;

export type RunMethod = 'runIfAllowed' | 'runNow';

/** Work that never runs twice at once. When it throws, the error is reported and the work is tried again. */
export class Job {
  /** True from the call that asks for a run until one succeeds. */
  pending = false;
  private running = false;
  private rerun: 'no' | 'after_success' | 'always' = 'no';
  private failures = 0;
  private appErrors = 0;
  private mustWait = false;
  private cancelRetry: Unsubscribe | undefined;

  constructor(
    private readonly lifetime: Lifetime,
    private readonly activity: Activity,
    private readonly work: () => Promise<void>,
  ) {}

  /** Runs now or after the current run. It skips a backoff only if a broken link caused it. */
  runIfAllowed(): void {
    if (this.running && this.rerun === 'no') this.rerun = 'after_success';
    if (!this.mustWait) this.start();
  }

  /** Runs now or after the current run, and skips any backoff. */
  runNow(): void {
    this.rerun = 'always';
    this.start();
  }

  resetBackoff(): void {
    this.failures = 0;
  }

  private start(): void {
    if (this.running || this.lifetime.ended) return;
    this.cancelRetry?.();
    this.running = this.pending = true;
    this.mustWait = false;
    // Starts a turn later, so that several calls in a row make one run.
    this.lifetime.track(Promise.resolve().then(() => this.run()));
  }

  private async run(): Promise<void> {
    if (this.lifetime.ended) return;
    this.rerun = 'no';
    await this.work().then(
      () => this.succeeded(),
      (error: unknown) => this.failed(error),
    );
  }

  private succeeded(): void {
    this.running = this.pending = false;
    this.failures = this.appErrors = 0;
    if (this.rerun !== 'no') this.start();
  }

  private failed(error: unknown): void {
    this.running = false;
    this.appErrors = codeOf(error) === 'unexpected' ? this.appErrors + 1 : 0;
    this.lifetime.report(this.activity, error);
    if (this.rerun === 'always') return this.start();
    this.mustWait = codeOf(error) !== 'offline';
    // Waiting does not bring back a farmer whose data was deleted from another phone, and each try costs data.
    if (this.appErrors >= MAX_APP_ERRORS || codeOf(error) === 'unknown_farmer') return;
    const [byte = 0] = this.lifetime.ports.randomBytes(1);
    const askedMs = error instanceof TemporaryFailure ? Math.min(error.retryAfterMs, MAX_BACKOFF_MS) : 0;
    const waitMs = Math.max(askedMs, backoffMs(++this.failures, byte / 255));
    this.cancelRetry = this.lifetime.after(waitMs, () => this.start());
  }
}

/** One job for each key, made on first use. */
export class JobsByKey {
  private readonly jobs = new Map<string, Job>();

  constructor(
    private readonly lifetime: Lifetime,
    private readonly activity: Activity,
    private readonly work: (key: string) => Promise<void>,
  ) {}

  of(key: string): Job {
    const job = this.jobs.get(key) ?? new Job(this.lifetime, this.activity, () => this.work(key));
    this.jobs.set(key, job);
    return job;
  }
}
