import { runJobs } from '../../foundation/jobs/runner';
import type { Services } from '../../foundation/services/services';
import { CRONTAB, JOB_HANDLERS } from './handlers';

export async function startWorker(services: Services): Promise<{ stop(): Promise<unknown> }> {
  const { copy_photos, ...quickHandlers } = JOB_HANDLERS;
  const stops = await Promise.all([
    runJobs(services, { handlers: quickHandlers, concurrency: 4, crontab: CRONTAB }),
    // Photos are copied one at a time by a runner of their own, so that a backlog delays no deadline.
    runJobs(services, { handlers: { copy_photos }, concurrency: 1, crontab: '# none' }),
  ]);
  return { stop: () => Promise.all(stops.map((stop) => stop())) };
}
