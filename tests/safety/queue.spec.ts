import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { runQueueCommand } from '../../apps/server/src/entry-points/cli/safety-command';
import { freePort, saleAt } from '../../dev/kit';
import { entryOf, filesOf, jobsDone } from '../photos/helpers';
import { expect, test, type TestServer } from '../support/server';

const settingsOf = (server: TestServer) => ({ DATABASE_URL: server.databaseUrl, PHOTO_DIR: server.photoDir });

function safety(server: TestServer, words: string[] = [], settings = {}) {
  return runQueueCommand(words, { ...process.env, ...settingsOf(server), ...settings });
}

/** A pool of four in which the first farmer's photo has a child safety report for each note. */
async function reported(server: TestServer, ...notes: string[]) {
  const { poolId, farmers } = await saleAt(server, 'bidding', { kgs: [1, 2, 3, 4] });
  const entry = await entryOf(farmers[0]!, poolId);
  for (const [at, note] of notes.entries()) {
    await farmers[at + 1]!.do('report', { poolId, sackId: entry.sackId, kind: 'child_safety', note });
  }
  await jobsDone(server);
  return { poolId, farmers, entry };
}

test('the queue lists child safety reports as plain text, and says where the photo is', async ({
  server,
}) => {
  const { poolId, farmers, entry } = await reported(server, 'बच्चा दिख रहा है', '');
  await farmers[3]!.do('report', { poolId, sackId: entry.sackId, kind: 'unsafe', note: 'blurred' });
  await server.rows('update reports set note = $1 where id = 2', '\x1b[2J\x9b\u202e\nReport 9, %s');

  const [list, shown] = await Promise.all([safety(server), safety(server, ['show', '1'])]);
  expect(list.match(/^Report \d+/gm)).toEqual(['Report 1', 'Report 2']);
  expect(list).toContain('"बच्चा दिख रहा है"');
  expect(list).toContain(String.raw`"\u001b[2J\u009b\u202e\nReport 9, %s"`);
  expect(list + shown).not.toContain('Farmer');
  expect(shown).toContain(`${join(server.photoDir, 'pools', poolId, entry.id)}.jpg`);
});

test('a photo comes back when its last report is cleared, but not for the reporters', async ({ server }) => {
  const { poolId, farmers, entry } = await reported(server, '', '');
  expect(await safety(server, ['clear', '1'])).toContain('stays hidden');
  expect(await entry.statusFor(...farmers)).toEqual([404, 404, 404, 404]);

  const { version } = await farmers[3]!.view(poolId);
  expect(await safety(server, ['clear', '2'])).toContain('shown again');
  expect(await entry.statusFor(...farmers)).toEqual([200, 404, 404, 200]);
  expect((await farmers[3]!.view(poolId)).version).toBeGreaterThan(version);
});

test('removal works with no server running, closes all its reports and changes no kg', async ({ server }) => {
  const { poolId, farmers, entry } = await reported(server, '', '');
  expect(await filesOf(server, entry.id)).toHaveLength(4);
  await server.stop();
  const env = { ...process.env, ...settingsOf(server) };
  const { stdout } = await promisify(execFile)('npm', ['run', '-s', 'safety', '--', 'remove', '2'], { env });
  expect(stdout).toBe('Report 2 is upheld. The photo and its copies are deleted.\n');
  expect(await filesOf(server, entry.id)).toEqual([]);
  expect(await filesOf(server, 'pools')).toHaveLength(3);

  await server.start();
  expect(await safety(server, ['list'])).toBe('The safety queue is empty.');
  expect(await entry.statusFor(...farmers)).toEqual([404, 404, 404, 404]);
  expect((await farmers[0]!.view(poolId)).lot?.totalKg).toBe(10);
});

test("a reported photo outlasts its owner's deletion until the report is cleared", async ({ server }) => {
  const { farmers, entry } = await reported(server, '');
  await farmers[0]!.do('erase', {});
  await jobsDone(server);
  expect(await filesOf(server, `${entry.id}.jpg`)).toHaveLength(1);
  expect(await safety(server, ['clear', '1'])).toContain('had deleted their data');
  expect(await filesOf(server, entry.id)).toEqual([]);
});

test('a mistake gets a message that names it, and changes nothing', async ({ server }) => {
  await reported(server, '');
  const mistyped = { PHOTO_DIR: join(server.photoDir, 'mistyped') };
  await expect(safety(server, ['remove'])).rejects.toThrow('remove <number>');
  await expect(safety(server, ['remove', '7'])).rejects.toThrow('No open report has the number 7');
  await expect(safety(server, ['remove', '1'], mistyped)).rejects.toThrow('PHOTO_DIR cannot be used');
  await expect(safety(server, [], { DATABASE_URL: '' })).rejects.toThrow('DATABASE_URL is not set');
  const noDatabase = { DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/none` };
  await expect(safety(server, [], noDatabase)).rejects.toThrow('DATABASE_URL cannot be used');
  expect(await server.rows('select status from reports')).toEqual([{ status: 'open' }]);
});
