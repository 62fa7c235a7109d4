import { HOUR_MS } from '@crop-pool/core';
import { runJobs } from '../../foundation/jobs/runner';
import type { Services } from '../../foundation/services/services';
import { UPTIME_INTERVAL_MS } from '../../foundation/services/uptime';
import { CRONTAB, JOB_HANDLERS } from './handlers';
import { checkMachine } from './machine-checks';

/** Starts all that a process does with nobody connected. Resolves with the function that stops it. */
export async function startWorker(services: Services): Promise<() => Promise<void>> {
  const { log, uptime } = services;
  const recordUptime = (): Promise<void> =>
    uptime
      .record()
      .catch((err: unknown) => log.error({ event: 'cannot_serve', err }, 'deadlines are on hold'));
  const check = (): Promise<void> =>
    checkMachine(services).catch((err: unknown) => log.warn({ err }, 'cannot check the clock and the disk'));
  await recordUptime();
  await check();

  const { copy_photos, ...quickHandlers } = JOB_HANDLERS;
  const stops = await Promise.all([
    runJobs(services, { handlers: quickHandlers, concurrency: 4, crontab: CRONTAB }),
    // Photos are copied one at a time by a runner of their own, so that a backlog delays no deadline.
    runJobs(services, { handlers: { copy_photos }, concurrency: 1, crontab: '# none' }),
  ]);
  // These two concern this process, so they are not jobs, which any process may take.
  const timers = [setInterval(recordUptime, UPTIME_INTERVAL_MS), setInterval(check, HOUR_MS)];

  return async () => {
    timers.forEach(clearInterval);
    await Promise.all([recordUptime(), ...stops.map((stop) => stop())]);
  };
}
