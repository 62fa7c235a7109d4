import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { test } from '@playwright/test';
import { migrate } from '../../apps/server/src/foundation/db/migrate';
import type { TestServer } from './server';

const run = promisify(execFile);

/** Takes a backup with pg_dump. `restore` puts the server back to it, and the photos too unless they are to survive. */
export async function backUp(server: TestServer) {
  const { databaseUrl, photoDir } = server;
  await mkdir(test.info().outputDir, { recursive: true });
  const dir = await mkdtemp(test.info().outputPath('backup-'));
  await server.built.services.uptime.record();
  await run('pg_dump', ['--format=custom', `--file=${dir}/database.dump`, databaseUrl]);
  await cp(join(photoDir, 'pools'), join(dir, 'pools'), { recursive: true });

  async function restore({ photosSurvive = false } = {}) {
    await server.stop();
    await server.rows('drop schema public, graphile_worker cascade; create schema public');
    await run('pg_restore', ['--no-owner', '-1', `--dbname=${databaseUrl}`, `${dir}/database.dump`]);
    if (!photosSurvive) {
      await rm(photoDir, { recursive: true });
      await cp(join(dir, 'pools'), join(photoDir, 'pools'), { recursive: true });
    }
    // As in a new process, no connection may hold statements that were prepared for the dropped tables.
    while (server.db.pool.idleCount > 0) (await server.db.pool.connect()).release(true);
    await migrate(server.db);
    await server.start();
  }
  return { restore };
}
