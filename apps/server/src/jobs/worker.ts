import { Logger, run, type Runner, type Task } from 'graphile-worker';
import { COPY_TASKS } from '../photos/copy-job';
import type { Services } from '../services';
import { CRONTAB, QUICK_TASKS, type JobPayloads, type Tasks } from './tasks';

const POLL_INTERVAL_MS = 1000;

interface Crew {
  tasks: Partial<Tasks<JobPayloads>>;
  concurrency: number;
  crontab: string;
}

/** Copies have one worker of their own, so that a backlog of photos leaves deadlines and the other cores free. */
const CREWS: Crew[] = [
  { tasks: QUICK_TASKS, concurrency: 4, crontab: CRONTAB },
  { tasks: COPY_TASKS, concurrency: 1, crontab: '# none' },
];

function startCrew(services: Services, { tasks, ...options }: Crew): Promise<Runner> {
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
  return run({
    ...options,
    pgPool: services.db.pool,
    taskList: Object.fromEntries(taskList),
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    logger,
  });
}

export async function startWorker(services: Services): Promise<{ stop(): Promise<unknown> }> {
  const runners = await Promise.all(CREWS.map((crew) => startCrew(services, crew)));
  return { stop: () => Promise.all(runners.map((runner) => runner.stop())) };
}
