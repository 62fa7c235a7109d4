import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, type Runner, type Task, type WorkerEvents } from 'graphile-worker';
import { sql } from 'kysely';
import type { Services } from '../services/services';
import type { JobName, JobPayloads } from './job-types';

const POLL_INTERVAL_MS = 1000;

// Without batching, graphile-worker ends the process if a job finishes while the database is out of reach.
// With it, only the runner fails, and `runJobs` starts another.
const BATCHED = { worker: { completeJobBatchDelay: 20, failJobBatchDelay: 20 } };

/** A handler must be safe to run twice, or on two processes at once. */
export type JobHandlers = {
  [Name in JobName]: (services: Services, payload: JobPayloads[Name]) => Promise<void>;
};

export interface RunnerOptions {
  handlers: Partial<JobHandlers>;
  concurrency: number;
  crontab: string;
}

interface StartedRunner {
  runner: Runner;
  /** Resolves if the runner fails, with the worker id that still holds its jobs' locks. */
  failed: Promise<string>;
}

async function startRunner(
  services: Services,
  { handlers, ...options }: RunnerOptions,
): Promise<StartedRunner> {
  const taskList = Object.entries(handlers).map(([name, handler]): [string, Task] => [
    name,
    (payload) => handler(services, payload as never),
  ]);
  // Only the message is logged, because the details include job payloads.
  const logger = new Logger(() => (level, message) => {
    services.log[level === 'error' ? 'error' : level === 'warning' ? 'warn' : 'debug'](
      { source: 'jobs' },
      message,
    );
  });
  const events: WorkerEvents = new EventEmitter();
  return {
    failed: new Promise((resolve) =>
      events.once('pool:fatalError', ({ workerPool }) => resolve(workerPool.id)),
    ),
    runner: await run({
      ...options,
      pgPool: services.db.pool,
      taskList: Object.fromEntries(taskList),
      pollInterval: POLL_INTERVAL_MS,
      noHandleSignals: true,
      preset: BATCHED,
      logger,
      events,
    }),
  };
}

/**
 * Frees the jobs of a killed process, which graphile-worker would leave locked for four hours. A job that is still
 * running after this long is freed too, and may run twice.
 */
export async function unlockAbandonedJobs({ db }: Services): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs where locked_at < now() - interval '2 minutes'))
  `.execute(db.sql);
}

/** Runs jobs, and starts again after any loss of the database. Resolves with the function that stops it. */
export async function runJobs(services: Services, options: RunnerOptions): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  const stopped = once(stopping.signal, 'abort').then(() => null);

  async function restart(failedWorkerId: string): Promise<StartedRunner | null> {
    while (!stopping.signal.aborted) {
      try {
        await sql`select graphile_worker.force_unlock_workers(array[${failedWorkerId}])`.execute(
          services.db.sql,
        );
        return await startRunner(services, options);
      } catch (err) {
        services.log.warn({ source: 'jobs', err }, 'waiting for the database');
        await sleep(POLL_INTERVAL_MS);
      }
    }
    return null;
  }

  async function runUntilStopped(current: StartedRunner | null): Promise<void> {
    while (current) {
      const failedWorkerId = await Promise.race([current.failed, stopped]);
      // A runner that has failed may never finish stopping.
      await Promise.race([current.failed, current.runner.stop()]);
      current = failedWorkerId ? await restart(failedWorkerId) : null;
    }
  }

  const ended = runUntilStopped(await startRunner(services, options));
  return () => {
    stopping.abort();
    return ended;
  };
}
