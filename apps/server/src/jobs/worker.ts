import { Logger, run, type Runner, type Task } from 'graphile-worker';
import type { Services } from '../services';
import { CRONTAB, TASKS } from './tasks';

const CONCURRENCY = 4;
const POLL_INTERVAL_MS = 1000;

export function startWorker(services: Services): Promise<Runner> {
  const tasks = Object.entries(TASKS).map(([name, task]): [string, Task] => [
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
  return run({
    pgPool: services.db.pool,
    taskList: Object.fromEntries(tasks),
    crontab: CRONTAB,
    concurrency: CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    logger,
  });
}
