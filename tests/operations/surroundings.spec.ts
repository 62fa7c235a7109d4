import { mkdirSync, openSync } from 'node:fs';
import { migrate, openDatabase } from '@crop-pool/server';
import { launchServer, saleAt } from '../../dev/kit';
import { startServer } from '../support/server';
import { expect, test } from './processes';
import { relayDatabase } from './relay';

test('with PostgreSQL stalled, requests get 503, SIGTERM ends a process, and the other recovers', async ({
  launch,
  databaseUrl,
}) => {
  const link = await relayDatabase(databaseUrl);
  const [staying, leaving] = await Promise.all(
    ['staying', 'leaving'].map(async (name) => (await launch({ DATABASE_URL: link.urlFor(name) })).ready()),
  );
  const { buyer, buyerUrl, farmers, poolId } = await saleAt(staying!, 'bidding');
  const offer = { amountMinor: 5000n, label: 'Buyer 1', validHours: 1 };
  const statuses = async () => {
    const answers = await Promise.all([
      fetch(`${staying!.url}/healthz`),
      fetch(buyerUrl),
      buyer.send('bid', offer),
      ...Array.from({ length: 20 }, () => farmers[0]!.ask('pool', { poolId })),
    ]);
    return [...new Set(answers.map(({ status }) => status))];
  };

  link.stall();
  const exited = leaving!.kill('SIGTERM');
  expect(await statuses()).toEqual([503]);
  expect(await exited).toBe(1);
  expect(leaving!.stdout).toContain('stopped without finishing');
  link.mend();
  await expect.poll(statuses).toEqual([200]);
  link.close();
});

test('a server whose log has filled its disk goes on, and exits', async ({
  databaseUrl,
  photoDir,
}, testInfo) => {
  mkdirSync(testInfo.outputDir, { recursive: true });
  const server = await launchServer({
    settings: { DATABASE_URL: databaseUrl, PHOTO_DIR: photoDir },
    logFd: openSync(testInfo.outputPath('log'), 'w'),
    maxFileBytes: 1024,
  });
  try {
    await saleAt(await server.ready(), 'seal');
  } finally {
    expect(await server.kill('SIGTERM')).toBe(0);
  }
});

for (const fault of ['destroy', 'pause'] as const) {
  test(`a server goes on, and exits, if its log's reader should ${fault} the pipe`, async ({ launch }) => {
    const { child, url } = await (await launch()).ready();
    child.stdout![fault]();
    for (let count = 0; count < 2500; count++) await (await fetch(`${url}/v1/none`)).arrayBuffer();
    expect((await fetch(`${url}/healthz`)).status).toBe(200);
    child.kill('SIGTERM');
    await expect.poll(() => child.exitCode).toBe(0);
    child.stdout!.destroy();
  });
}

test('connections start with only the parameters that PgBouncer takes', async ({ databaseUrl, photoDir }) => {
  const link = await relayDatabase(databaseUrl);
  const server = await startServer(link.urlFor('server'), photoDir);
  await migrate(server.db);
  expect(await server.rows('show idle_in_transaction_session_timeout')).toEqual([
    { idle_in_transaction_session_timeout: '30s' },
  ]);
  await server.close();
  link.close();
  // A startup message is a length, a version, and then names and values that each end in a zero byte.
  const names = link.firstChunks.flatMap((message) =>
    message
      .toString('utf8', 8)
      .split('\0')
      .filter((name, at) => name && at % 2 === 0),
  );
  expect(new Set(names)).toEqual(new Set(['user', 'database', 'application_name', 'client_encoding']));
});

for (const encoding of ['SQL_ASCII', 'LATIN1']) {
  test(`a ${encoding} database is refused before anything is written to it`, async ({ db, databaseUrl }) => {
    const url = new URL(databaseUrl);
    url.pathname += '_other';
    const name = url.pathname.slice(1);
    await db.rows(`create database ${name} template template0 encoding '${encoding}' locale 'C'`);
    const other = openDatabase(url.href);
    try {
      await expect(migrate(other)).rejects.toThrow(`its encoding is ${encoding}`);
      expect((await other.pool.query('select from pg_stat_user_tables')).rows).toEqual([]);
    } finally {
      await other.close();
      await db.rows(`drop database ${name} with (force)`);
    }
  });
}

test("a clock that is minutes from the database's is reported at the start", async ({ launch }) => {
  const slowClock = encodeURIComponent('const { now } = Date; Date.now = () => now() - 300_000;');
  const server = await (await launch({ NODE_OPTIONS: `--import data:text/javascript,${slowClock}` })).ready();
  await expect.poll(() => server.stdout).toMatch(/"event":"clocks_differ","aheadSeconds":-(29\d|300)/);
});
