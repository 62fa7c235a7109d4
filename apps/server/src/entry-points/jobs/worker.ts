import { COPY_TASKS } from '../../subjects/entries/photo-copies';
import type { Services } from '../../foundation/services/services';
import { startCrew, type Crew } from '../../foundation/jobs/runner';
import { CRONTAB, QUICK_TASKS } from './tasks';

/** Copies have one worker of their own, so that a backlog of photos leaves deadlines and the other cores free. */
const CREWS: Crew[] = [
  { tasks: QUICK_TASKS, concurrency: 4, crontab: CRONTAB },
  { tasks: COPY_TASKS, concurrency: 1, crontab: '# none' },
];

export async function startWorker(services: Services): Promise<{ stop(): Promise<unknown> }> {
  const stops = await Promise.all(CREWS.map((crew) => startCrew(services, crew)));
  return { stop: () => Promise.all(stops.map((stop) => stop())) };
}
