import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, type Runner, type Task, type WorkerEvents } from 'graphile-worker';
import { sql } from 'kysely';
import type { Services } from '../services/services';
import type { JobPayloads, Tasks } from '../../entry-points/jobs/tasks';

const POLL_INTERVAL_MS = 1000;

// Unbatched, graphile-worker ends the process if a job finishes while the database is out of reach.
// Batched, it only gives up its runner.
const BATCHED = { worker: { completeJobBatchDelay: 20, failJobBatchDelay: 20 } };

export interface Crew {
  tasks: Partial<Tasks<JobPayloads>>;
  concurrency: number;
  crontab: string;
}

interface Shift {
  runner: Runner;
  /** Resolves if the runner gives up, with the name under which its jobs stay locked. */
  givenUp: Promise<string>;
}

async function startShift(services: Services, { tasks, ...options }: Crew): Promise<Shift> {
  const taskList = Object.entries(tasks).map(([name, task]): [string, Task] => [
    name,
    (payload) => task(services, payload as never),
  ]);
  // The message alone: the details hold jobs' payloads.
  const logger = new Logger(() => (level, message) => {
    services.log[level === 'error' ? 'error' : level === 'warning' ? 'warn' : 'debug'](
      { source: 'jobs' },
      message,
    );
  });
  const events: WorkerEvents = new EventEmitter();
  return {
    givenUp: new Promise((resolve) =>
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

/** Runs a crew's jobs, through any loss of the database. Resolves with the function that stops it. */
export async function startCrew(services: Services, crew: Crew): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  const stopped = once(stopping.signal, 'abort').then(() => null);

  async function takeOverFrom(lockedBy: string): Promise<Shift | null> {
    while (!stopping.signal.aborted) {
      try {
        await sql`select graphile_worker.force_unlock_workers(array[${lockedBy}])`.execute(services.db.sql);
        return await startShift(services, crew);
      } catch (err) {
        services.log.warn({ source: 'jobs', err }, 'waiting for the database');
        await sleep(POLL_INTERVAL_MS);
      }
    }
    return null;
  }

  async function oversee(shift: Shift | null): Promise<void> {
    while (shift) {
      const lockedBy = await Promise.race([shift.givenUp, stopped]);
      // A runner that has given up may never finish stopping.
      await Promise.race([shift.givenUp, shift.runner.stop()]);
      shift = lockedBy ? await takeOverFrom(lockedBy) : null;
    }
  }

  const ended = oversee(await startShift(services, crew));
  return () => {
    stopping.abort();
    return ended;
  };
}
