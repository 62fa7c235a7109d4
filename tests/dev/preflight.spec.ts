import { spawnSync } from 'node:child_process';
import { readInstance } from '../../dev/instance';
import { freePort } from '../../dev/kit';
import { requireFreePort } from '../../dev/preflight';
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

test('an instance on another PORT shares no address and no data with the usual one', () => {
  const [usual, other] = [readInstance({}), readInstance({ PORT: '3001' })];
  expect(usual).toMatchObject({ serverPort: 3000, appPort: 8081, databaseName: 'crop_pool' });
  for (const [key, value] of Object.entries(usual)) expect(other, key).not.toHaveProperty(key, value);
  expect(readInstance({ APP_PORT: '9000' })).toMatchObject({ appPort: 9000, dataDir: usual.dataDir });
});

test('a bad port is named', () => {
  expect(() => readInstance({ PORT: '80a' })).toThrow('Set PORT to a whole number');
  expect(() => readInstance({ PORT: '65000' })).toThrow('Set APP_PORT to a whole number');
  expect(() => readInstance({ APP_PORT: '3000' })).toThrow('different ports');
});
