import { MINUTE_MS } from '@crop-pool/core';
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createScratchDatabase } from '../dev/kit/database';
import type { SaleTask, SaleResult } from './sale';

/** In real time. On a busy machine the largest pool takes minutes. */
const STUCK_AFTER_MS = 15 * MINUTE_MS;

/** Null if the worker ends, or has to be ended, before it answers. */
async function answerOf<Answer>(worker: ChildProcess, exited: Promise<unknown>): Promise<Answer | null> {
  const watchdog = setTimeout(() => worker.kill('SIGKILL'), STUCK_AFTER_MS);
  const [answer] = await Promise.race([once(worker, 'message'), exited.then(() => [null])]);
  clearTimeout(watchdog);
  return answer;
}

/** Runs tasks on a new process and database, and removes both. Several workers can share one source of tasks. */
export async function work(
  nextTask: () => SaleTask | undefined,
  onResult: (result: SaleResult) => void,
  interrupted: AbortSignal,
): Promise<void> {
  const database = await createScratchDatabase();
  const photoDir = await mkdtemp(join(tmpdir(), 'crop-pool-simulation-'));
  const worker = fork(new URL('worker.ts', import.meta.url), {
    env: { ...process.env, DATABASE_URL: database.url, PHOTO_DIR: photoDir },
  });
  const exited = once(worker, 'exit');
  interrupted.addEventListener('abort', () => worker.kill());
  try {
    if (!(await answerOf(worker, exited))) return;
    for (let task; worker.connected && (task = nextTask());) {
      worker.send(task);
      const result = await answerOf<SaleResult>(worker, exited);
      if (interrupted.aborted) return;
      const breach = 'The process that ran it crashed or hung.';
      onResult(result ?? { pool: task.pool, farmerCount: 0, counts: {}, fingerprint: 'none', breach });
    }
  } finally {
    worker.kill();
    await exited;
    await Promise.all([database.drop(), rm(photoDir, { recursive: true, force: true })]);
  }
}
