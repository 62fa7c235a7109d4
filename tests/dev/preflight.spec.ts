import { spawnSync } from 'node:child_process';
import { requireFreePort } from '../../dev/preflight';
import { freePort } from '../../dev/free-port';
import { expect, test } from '../support/server';

test('with no database, npm run dev says in one sentence what to do', async () => {
  const DATABASE_URL = `postgres://farmer:hidden-word@127.0.0.1:${await freePort()}/crop_pool`;
  const run = spawnSync('npm', ['run', '--silent', 'dev'], {
    env: { ...process.env, DATABASE_URL },
    encoding: 'utf8',
  });

  expect(run.status).toBe(1);
  expect(run.stdout + run.stderr).toMatch(
    /^PostgreSQL cannot be reached [^.\n]+ set DATABASE_URL[^.\n]+\.\n$/,
  );
  expect(run.stderr).not.toContain('hidden-word');
});

test('a port that is taken is named', async ({ server }) => {
  await expect(requireFreePort(server.port)).rejects.toThrow(`Port ${server.port} is taken`);
});
