import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { photoPath } from '@crop-pool/core';
import { ApiFarmer, createScratchDatabase, newFarmer, saleAt } from '../../dev/kit';
import { startServer } from '../support/server';
import { loadDump } from '../upgrades/stored-data';
import { test as base, expect } from './processes';

const FIXTURES = 'tests/operations/fixtures';

const test = base.extend<{ emptyUrl: string }>({
  async emptyUrl({}, use) {
    const empty = await createScratchDatabase();
    await use(empty.url);
    await empty.drop();
  },
});

/** Runs the first shell block under a heading of the operations page, exactly as it is written there. */
function runAsDocumented(heading: string, cwd: string, env: Record<string, string>) {
  const section = readFileSync('docs/operations.md', 'utf8').split(`## ${heading}\n`)[1]!;
  execFileSync('sh', ['-ec', /```sh\n([^`]+)```/.exec(section)![1]!], {
    cwd,
    env: { ...process.env, ...env },
  });
}

test('a sale backed up at grading is restored into an empty database and directory, and settles', async ({
  launch,
  databaseUrl,
  photoDir,
  emptyUrl,
}, testInfo) => {
  const lost = await (await launch()).ready();
  const sale = await saleAt(lost, 'grading');
  const { poolId, farmers } = sale;
  await farmers[1]!.gradeAll(poolId);
  mkdirSync(testInfo.outputDir, { recursive: true });
  runAsDocumented('Backup', testInfo.outputDir, { DATABASE_URL: databaseUrl, PHOTO_DIR: photoDir });

  await sale.gradeAll();
  const lostBid = await sale.bid(7777n);
  const ahead = await sale.view();
  const latecomer = Object.assign(await newFarmer(lost, 'Farmer 4'), { renews: false });
  await lost.kill('SIGKILL');

  const places = { DATABASE_URL: emptyUrl, PHOTO_DIR: testInfo.outputPath('restored-photos') };
  runAsDocumented('Restore', testInfo.outputDir, places);
  const restored = await (await launch({ ...places, PORT: String(lost.port) })).ready();

  await newFarmer(restored, 'Farmer 5');
  await expect(latecomer.read('pools', {})).rejects.toThrow('unauthenticated');
  const update = await farmers[0]!.read('pool', { poolId, since: ahead.version });
  expect(update).toMatchObject({ base: { stage: 'grading' }, bids: [] });
  expect(update.version).toBeGreaterThan(ahead.version);
  expect((await farmers[1]!.view(poolId)).mySacks.map(({ graded }) => graded)).toEqual([true, true]);
  expect((await farmers[0]!.fetch(photoPath(poolId, update.mySacks[0]!.sackId, 'full'))).status).toBe(200);

  await sale.gradeAll();
  const { bidId } = await sale.bid();
  await expect(farmers[0]!.do('vote', { poolId, bidId: lostBid.bidId })).rejects.toThrow('bid_closed');
  await sale.accept(bidId);
  for (const at of farmers.keys()) await sale.deliver(at);
  const { rows, provisional } = await farmers[0]!.read('payout', { poolId });
  expect([provisional, rows.map((row) => row.totalMinor)]).toEqual([false, [33_335n, 33_333n, 33_333n]]);
});

// A fixture is what a release wrote. It is never made again: a change that cannot open it needs a migration.
for (const format of readdirSync(FIXTURES)) {
  test(`the database and photos of ${format} open whole, and their sales go on`, async ({
    emptyUrl,
    photoDir,
  }) => {
    const { savedAtMs, phrases, pools } = JSON.parse(
      readFileSync(`${FIXTURES}/${format}/expected.json`, 'utf8'),
    );
    await loadDump(emptyUrl, `${FIXTURES}/${format}/database.sql`);
    cpSync(`${FIXTURES}/${format}/photos`, photoDir, { recursive: true });
    const server = await startServer(emptyUrl, photoDir, { clock: { nowMs: () => savedAtMs } });
    try {
      const farmers: ApiFarmer[] = await Promise.all(
        phrases.map((phrase: string) => new ApiFarmer(server.url, '', phrase).signIn({ register: false })),
      );
      const first = farmers[0]!;
      for (const view of Object.values<any>(pools)) {
        expect((await first.ask('pool', { poolId: view.id })).body).toMatchObject(view);
        expect((await first.fetch(photoPath(view.id, view.base.myEntry.sackId, 'full'))).status).toBe(200);
      }
      expect((await first.read('blocks', {})).blocks).toHaveLength(1);

      const poolId = pools.bidding.id;
      expect((await first.send('vote', { poolId, bidId: 1 }, poolId)).status).toBe(409);
      expect(await farmers[1]!.do('vote', { poolId, bidId: 1 })).toEqual({ accepted: true });
      for (const farmer of farmers) await farmer.gradeAll(pools.grading.id);
      expect((await first.view(pools.grading.id)).stage).toBe('bidding');
    } finally {
      await server.close();
    }
  });
}
