import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createScratchDatabase, freePort, saleAt, termsFrom } from '../../dev/kit';
import { loadCatalogue } from '../../apps/server/src/foundation/texts/translator';
import { subscribe } from '../support/socket';
import { expect, holdCommands, test } from './processes';

test('the compiled server needs production dependencies alone', () => {
  const dependenciesOf = (dir: string) =>
    Object.keys(JSON.parse(readFileSync(`${dir}/package.json`, 'utf8')).dependencies);
  const installed = ['apps/server', 'packages/core']
    .flatMap(dependenciesOf)
    .filter((name) => !name.startsWith('@crop-pool'));
  const imports = [
    ...readFileSync('apps/server/dist/main.js', 'utf8').matchAll(/ from "((?:@[^/]+\/)?[^/"]+)[^"]*";$/gm),
  ];
  const packages = imports.map(([, name]) => name!).filter((name) => !name.startsWith('node:'));
  expect(packages).toContain('fastify');
  expect(packages.filter((name) => !installed.includes(name))).toEqual([]);
});

test('the compiled server finds its texts', async ({ launch }) => {
  const { url } = await (await launch()).ready();
  const page = await fetch(`${url}/j/K7MQO2?lang=sw`);
  expect(await page.text()).toContain(loadCatalogue('sw').pages.join.title);
});

test('a missing or bad setting stops the server with its name, and without its value', async ({ launch }) => {
  const refusal = async (settings: Record<string, string>) => {
    const server = await launch(settings);
    expect(await server.exitCode).toBe(1);
    expect(server.stderr).not.toMatch(/hunter2|\n\s+at /);
    return server.stderr
      .trim()
      .split('\n')
      .map((line) => line.split(' ')[0]);
  };
  const taken = await (await launch()).ready();
  for (const settings of [
    { DATABASE_URL: '', PHOTO_DIR: ' ', JWT_SECRET: '', PUBLIC_URL: '' },
    {
      DATABASE_URL: 'mysql://u:hunter2@localhost/x',
      JWT_SECRET: 'hunter2',
      PUBLIC_URL: 'pool.example.org',
      PORT: '80a',
    },
    { JWT_SECRET: 'hunter2-abcdef'.repeat(3), PUBLIC_URL: 'https://example.org/pool', PORT: '70000' },
    { DATABASE_URL: `postgres://u:hunter2@127.0.0.1:${await freePort()}/x` },
    { PHOTO_DIR: 'package.json' },
    { TRUST_PROXY: '1' },
    { PORT: String(taken.port) },
  ] as Record<string, string>[]) {
    expect(await refusal(settings)).toEqual(Object.keys(settings));
  }
});

test('processes that start together on an empty database migrate it once, and share a sale', async ({
  launch,
}) => {
  const empty = await createScratchDatabase();
  const [first, second, third] = await Promise.all(
    [1, 2, 3].map(async () => (await launch({ DATABASE_URL: empty.url })).ready()),
  );
  try {
    const sale = await saleAt(first!, 'bidding');
    const heard = await subscribe(sale.farmers[0]!.via(second!.url), sale.poolId);
    await sale.buyer.via(third!.url).do('bid', { amountMinor: 5000n, label: 'Buyer 1', validHours: 1 });
    await expect.poll(heard.types).toContain('bid-created');
  } finally {
    await empty.drop();
  }
});

test('metrics have their own port, the log is JSON, and SIGTERM lets a command finish', async ({
  launch,
  db,
}) => {
  const metricsPort = await freePort();
  const server = await (await launch({ METRICS_PORT: String(metricsPort) })).ready();
  const sale = await saleAt(server, 'grading');
  const farmer = sale.farmers[0]!;
  const heard = await subscribe(farmer, sale.poolId);
  const { sackId } = (await sale.view()).mySacks[0]!;
  await farmer.do('report', { poolId: sale.poolId, sackId, kind: 'child_safety', note: '' });

  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  const metrics = (await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text()).split('\n');
  for (const line of [
    'open_sockets 1',
    'safety_reports_total 1',
    'safety_queue_items 1',
    'request_seconds_count{route="POST /v1/seal",status="200"} 3',
  ]) {
    expect(metrics).toContain(`crop_pool_${line}`);
  }

  const hold = await holdCommands(db);
  const creating = farmer.send('create', { poolId: randomUUID(), ...termsFrom(Date.now()) });
  await hold.caught();
  const exited = server.kill('SIGTERM');
  await expect.poll(() => heard.closeCode).not.toBeNull();
  await hold.release();
  expect([(await creating).status, await exited, server.stderr]).toEqual([200, 0, '']);

  const lines = server.stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(expect.objectContaining({ level: 40, event: 'safety_report' }));
  expect(lines.at(-1).msg).toBe('stopped');
});
