import { sql } from 'kysely';
import type { Sql } from '../db/tables';
import type { JobPayloads } from '../../entry-points/jobs/tasks';

export interface JobOptions {
  delayMs?: number;
  /** A waiting job with the same key is replaced. */
  key?: string;
  /** Lower runs first. Deadlines have 0. */
  priority?: number;
}

/** Adds a job in the caller's transaction, so that it exists exactly when the change that needs it does. */
export async function enqueue<Name extends keyof JobPayloads>(
  tx: Sql,
  name: Name,
  payload: JobPayloads[Name],
  { delayMs = 0, key, priority = 0 }: JobOptions = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, job_key => ${key ?? null},
      priority => ${priority}, run_at => clock_timestamp() + ${delayMs} * interval '1 millisecond')`.execute(
    tx,
  );
}
