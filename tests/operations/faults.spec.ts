import { hash, randomUUID } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { uploadPath, UPLOADS_PATH } from '@crop-pool/core';
import { creationHeaders, saleAt, smallPhoto, TUS_HEADERS, type ServerProcess } from '../../dev/kit';
import { subscribe } from '../support/socket';
import { KGS, startLoad, type Load } from './load';
import { test as base, expect, holdCommands, LOCK_WAITERS } from './processes';
import { relayDatabase, startRelay } from './relay';

interface Cluster {
  first: ServerProcess;
  second: ServerProcess;
  databaseLink: { cut(): void; mend(): void };
  load: Load;
  /** Kills a process, if it is alive, and starts another in its place. */
  replace(name: 'first' | 'second', maxFileBytes?: number): Promise<void>;
}

/** Two processes under load. Whatever the test did to them, afterwards nothing acknowledged may be missing. */
const test = base.extend<{ cluster: Cluster }>({
  async cluster({ launch, databaseUrl, photoDir, db }, use) {
    const databaseLink = await relayDatabase(databaseUrl);
    const start = async (name: string, settings = {}, maxFileBytes?: number) =>
      (await launch({ DATABASE_URL: databaseLink.urlFor(name), ...settings }, maxFileBytes)).ready();
    const [first, second] = await Promise.all([start('first'), start('second')]);
    const balancer = await startRelay([first, second].map(({ port }) => ({ host: '127.0.0.1', port })));
    const load = startLoad(`http://127.0.0.1:${balancer.port}`);
    await expect.poll(() => load.acknowledgedIds.length, { intervals: [10] }).toBeGreaterThan(20);
    const cluster: Cluster = {
      first,
      second,
      databaseLink,
      load,
      async replace(name, maxFileBytes) {
        await cluster[name].kill('SIGKILL');
        cluster[name] = await start(name, { PORT: String(cluster[name].port) }, maxFileBytes);
      },
    };

    await use(cluster);

    await load.finish();
    // Copies of an opening can be on their way when the last seal ends the stage.
    expect(load.problems.filter(({ retry, url }) => !retry && !url.endsWith('/leaveCopies'))).toEqual([]);
    const applied = await db.rows('select request_id from requests where result is not null');
    expect(applied.map((row) => row.request_id)).toEqual(expect.arrayContaining(load.acknowledgedIds));
    const entries = await db.rows(
      'select pool_id, id from entries where pool_id = any($1)',
      load.settledPoolIds,
    );
    expect(entries).toHaveLength(KGS.length * load.settledPoolIds.length);
    const kept = entries.map(async (entry) =>
      hash('sha256', await readFile(`${photoDir}/pools/${entry.pool_id}/${entry.id}.jpg`)),
    );
    expect((await Promise.all(kept)).sort()).toEqual(load.photoHashes.sort());
    for (const relay of [balancer, databaseLink]) relay.close();
  },
});

test.describe.configure({ timeout: 180_000 });

test('SIGKILL in mid-command and mid-upload loses nothing', async ({ cluster, db, photoDir }) => {
  const { poolId, farmers } = await saleAt(cluster.first, 'seal');
  const sealing = { input: await farmers[0]!.prepareSeal(poolId, 120), requestId: randomUUID() };
  const [photo, entryId, sentBytes] = [await smallPhoto(800, 600), randomUUID(), 100_000];
  const headers = {
    ...creationHeaders(poolId, entryId, photo.length),
    'content-length': photo.length,
    authorization: `Bearer ${farmers[1]!.token}`,
  };
  request(cluster.first.url + UPLOADS_PATH, { method: 'POST', headers })
    .on('error', () => {})
    .write(photo.subarray(0, sentBytes));
  const fileSizes = async () =>
    Promise.all(
      (await readdir(photoDir, { recursive: true })).map((path) =>
        stat(join(photoDir, path)).then(
          ({ size }) => size,
          () => 0,
        ),
      ),
    );
  await expect.poll(() => fileSizes().catch(() => [])).toContain(sentBytes);

  const hold = await holdCommands(db);
  const doomed = farmers[0]!.send('seal', sealing.input, sealing.requestId).catch(() => 'no answer');
  await expect
    .poll(() => readdir(`${photoDir}/pools/${poolId}`).catch(() => []))
    .toContain(`${sealing.input.entryId}.jpg`);
  await hold.caught('first');
  await cluster.first.kill('SIGKILL');
  await hold.release();
  expect([await doomed, await db.rows('select from entries where pool_id = $1', poolId)]).toEqual([
    'no answer',
    [],
  ]);

  const [sealer, uploader] = farmers.map((farmer) => farmer.via(cluster.second.url));
  expect((await sealer!.send('seal', sealing.input, sealing.requestId)).status).toBe(200);
  const head = await uploader!.fetch(uploadPath(poolId, entryId), { method: 'HEAD', headers: TUS_HEADERS });
  expect(head.headers.get('upload-offset')).toBe(String(sentBytes));
  await uploader!.uploadRest(poolId, entryId, photo, sentBytes);
  await uploader!.do('seal', {
    poolId,
    entryId,
    photoHash: hash('sha256', photo),
    commitment: '0'.repeat(64),
  });
  await cluster.replace('first');
});

test('with PostgreSQL cut off, callers are told to retry, and live updates resume by themselves', async ({
  cluster,
  launch,
}) => {
  const { first, second, databaseLink, load } = cluster;
  const uncut = await (await launch()).ready();
  const sale = await saleAt(first, 'bidding');
  const heard = await subscribe(sale.farmers[0]!.via(second.url), sale.poolId);
  const offer = { amountMinor: 5000n, label: 'Buyer 1', validHours: 1 };
  const requestId = randomUUID();

  databaseLink.cut();
  const refused = await sale.buyer.send('bid', offer, requestId);
  expect([refused.status, refused.body.code, refused.body.retry]).toEqual([503, 'unavailable', true]);
  expect((await fetch(`${second.url}/healthz`)).status).toBe(503);
  await sale.buyer.via(uncut.url).do('bid', offer);
  const missed = await sale.farmers[0]!.via(uncut.url).view(sale.poolId);
  databaseLink.mend();

  await heard.reaches(missed.version);
  expect((await sale.buyer.send('bid', offer, requestId)).status).toBe(200);
  await heard.reaches(missed.version + 1);
  expect(heard.closeCode).toBeNull();
  expect(load.problems.map(({ code }) => code)).not.toContain('internal');
});

test('jobs that lose PostgreSQL in mid-run are done when it is back, by the same process', async ({
  launch,
  databaseUrl,
  db,
}) => {
  const link = await relayDatabase(databaseUrl);
  const server = await (await launch({ DATABASE_URL: link.urlFor('server') })).ready();
  const { poolId } = await saleAt(server, 'seal');
  const jobs = () => db.rows(`select locked_by from graphile_worker.jobs where key like 'held %'`);
  async function cutInMidJob() {
    const holder = await db.pool.connect();
    await holder.query('begin; select from pools for update');
    await db.rows(
      `select graphile_worker.add_job('pool_due', $1, job_key => 'held ' || n) from generate_series(1, 3) n`,
      { poolId },
    );
    await expect.poll(jobs).toEqual(Array(3).fill({ locked_by: expect.any(String) }));
    // A job is marked as taken a moment before the server hears of it and starts it.
    await expect.poll(() => db.rows(LOCK_WAITERS)).toHaveLength(3);
    server.stdout = '';
    link.cut();
    await expect.poll(() => server.stdout + server.stderr).toContain('waiting for the database');
    await holder.query('commit').finally(() => holder.release());
  }

  for (let outages = 0; outages < 2; outages++) {
    await cutInMidJob();
    link.mend();
    await expect.poll(jobs).toEqual([]);
  }
  await cutInMidJob();
  expect(await server.kill('SIGTERM')).toBe(0);
  link.close();
});

test('when photo writes fail, seals wait and nothing is acknowledged that is not stored', async ({
  cluster,
}) => {
  const names = ['first', 'second'] as const;
  await Promise.all(names.map((name) => cluster.replace(name, 50_000)));
  const { poolId, farmers } = await saleAt(cluster.first, 'seal');
  const photo = await smallPhoto(800, 600);
  const input = await farmers[0]!.prepareSeal(poolId, 120, 'A', photo);
  const requestId = randomUUID();

  const upload = await farmers[1]!.upload(poolId, randomUUID(), photo);
  expect([upload.status, await upload.json()]).toMatchObject([503, { code: 'unavailable', retry: true }]);
  expect((await farmers[0]!.send('seal', input, requestId)).body).toMatchObject({
    code: 'photo_missing',
    retry: true,
  });
  const failedWrites = () =>
    names.flatMap((name) => cluster[name].stdout.match(/uploads[^"]*","status":503/g) ?? []).length;
  await expect.poll(failedWrites, { timeout: 60_000 }).toBeGreaterThan(4);

  await Promise.all(names.map((name) => cluster.replace(name)));
});
