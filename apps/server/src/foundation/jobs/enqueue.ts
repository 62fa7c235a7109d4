import { sql } from 'kysely';
import type { Sql } from '../db/tables';
import { JOB_PRIORITIES, type JobName, type JobPayloads } from './job-types';

interface JobOptions {
  delayMs?: number;
  /** A waiting job with the same key is replaced. */
  key?: string;
}

/** Adds a job in the caller's transaction: it never runs after a rollback, and survives a crash after commit. */
export async function enqueue<Name extends JobName>(
  tx: Sql,
  name: Name,
  payload: JobPayloads[Name],
  { delayMs = 0, key }: JobOptions = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json,
      job_key => ${key ?? null}, priority => ${JOB_PRIORITIES[name]},
      run_at => clock_timestamp() + ${delayMs} * interval '1 millisecond')`.execute(tx);
}
