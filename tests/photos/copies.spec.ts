import { rm, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { PHOTO_SIZES, photoPath, type PhotoSize } from '@crop-pool/core';
import sharp from 'sharp';
import { Actor, newFarmer, saleAt, smallPhoto } from '../../dev/kit';
import type { TestServer } from '../support/server';
import { entryOf, expect, filesOf, jobsDone, refusalOf, test } from './helpers';

async function sealed(server: TestServer, photo: Buffer) {
  const { poolId, farmers, terms } = await saleAt(server, 'seal', { kgs: [1] });
  const owner = farmers[0]!;
  await owner.seal(poolId, 1, 'A', photo);
  await server.jumpTo(terms.deadlinesMs.seal);
  const entry = await entryOf(owner, poolId);
  const copy = async (size: PhotoSize) => Buffer.from(await (await entry.fetchAs(owner, size)).arrayBuffer());
  return { poolId, owner, entry, copy };
}

test('a job makes three upright copies without metadata, and a lost one is made again', async ({
  server,
}) => {
  // Stored on its side: the white half is at the left, and belongs at the top.
  const photo = await sharp({ create: { width: 1000, height: 1500, channels: 3, background: 'white' } })
    .extend({ right: 1000, background: 'black' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'MARKER' }, IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '1/1 17/1 0/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">MARKER</x:xmpmeta>')
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();
  expect(photo.includes('MARKER')).toBe(true);
  const { copy } = await sealed(server, Buffer.concat([photo, Buffer.from('MARKER')]));
  await jobsDone(server);
  expect(await filesOf(server, 'copies')).toHaveLength(3);

  const shapes = { list: [240, 320], screen: [960, 1280], full: [1500, 2000] };
  for (const size of PHOTO_SIZES) {
    const webp = await copy(size);
    // The file is one chunk of picture data and nothing else.
    expect([webp.toString('latin1', 8, 16), webp.readUInt32LE(16) + 20]).toEqual(['WEBPVP8 ', webp.length]);
    const { data, info } = await sharp(webp).greyscale().raw().toBuffer({ resolveWithObject: true });
    expect([info.width, info.height]).toEqual(shapes[size]);
    const corners = [0, info.width - 1, -info.width, -1].map((at) => data.at(at)! > 128);
    expect(corners).toEqual([true, true, false, false]);
  }

  const before = await copy('list');
  await rm(join(server.photoDir, 'copies'), { recursive: true });
  expect(await Promise.all([copy('list'), copy('list')])).toEqual([before, before]);
  expect(await filesOf(server, 'copies')).toHaveLength(1);
});

test('a copy that cannot be stored is still served', async ({ server }) => {
  await symlink('nowhere', join(server.photoDir, 'copies'));
  const { owner, entry } = await sealed(server, await smallPhoto());
  expect(await entry.statusFor(owner)).toEqual([200]);
  expect(server.logLines.join()).toContain('could not be kept');
});

test('copies of the busiest picture stay within their budgets', async ({ server }) => {
  const { copy } = await sealed(server, await smallPhoto(1280, 960));
  const screen = await copy('screen');
  expect(screen.length).toBeLessThanOrEqual(100_000);
  expect((await sharp(screen).metadata()).width).toBeGreaterThan(480);
  expect((await copy('list')).length).toBeLessThanOrEqual(12_000);
  expect((await copy('full')).length).toBeLessThanOrEqual(290_000);
});

test('a photo is seen by its owner, and from grading on by its graders alone', async ({ server }) => {
  const sale = await saleAt(server, 'reveal', { kgs: [1, 2, 3, 4, 5, 6] });
  const { poolId, farmers } = sale;
  const [owner, watcher, others] = [farmers[0]!, farmers[1]!, farmers.slice(2)];
  const { sackId, statusFor } = await entryOf(owner, poolId);
  await Promise.all([owner, ...others].map((farmer) => farmer.reveal(poolId)));
  expect(await statusFor(...farmers)).toEqual([200, 404, 404, 404, 404, 404]);

  await server.jumpTo(sale.terms.deadlinesMs.reveal);
  const views = await Promise.all(others.map((farmer) => farmer.view(poolId)));
  const expected = views.map(({ mySacks }) => (mySacks.some((sack) => sack.sackId === sackId) ? 200 : 404));
  expect([...expected].sort()).toEqual([200, 200, 200, 404]);
  expect(await statusFor(...others)).toEqual(expected);
  const strangers = [watcher, await newFarmer(server, 'Outsider'), sale.buyer, new Actor(server.url)];
  expect(await statusFor(...strangers)).toEqual([404, 404, 401, 401]);

  const blocker = others[expected.indexOf(200)]!;
  await blocker.do('block', { poolId, sackId });
  // The photo is all that tells one block from another, and it may still need reporting.
  expect(await statusFor(blocker)).toEqual([200]);
  for (const path of [photoPath(poolId, sackId, 'original' as never), photoPath('%00', sackId, 'list')]) {
    expect(await refusalOf(owner.fetch(path))).toBe('404 not_found');
  }
});

test('a report hides a photo from its reporter, and a child safety report from everyone', async ({
  server,
}) => {
  const { poolId, farmers } = await saleAt(server, 'bidding', { kgs: [1, 2, 3, 4] });
  const { sackId, statusFor } = await entryOf(farmers[0]!, poolId);
  for (const at of [1, 2]) await farmers[at]!.do('report', { poolId, sackId, kind: 'unsafe', note: '' });
  expect(await statusFor(...farmers)).toEqual([200, 404, 404, 200]);
  await farmers[1]!.do('report', { poolId, sackId, kind: 'child_safety', note: '' });
  expect(await statusFor(...farmers)).toEqual([404, 404, 404, 404]);
});

test('deletion leaves no file but its mark, though copies are being made on two servers', async ({
  server,
  twin,
}) => {
  const { poolId, owner, entry } = await sealed(server, await smallPhoto(1280, 960));
  const second = await saleAt(server, 'seal', { farmers: [owner] });
  await owner.prepareSeal(second.poolId, 1);
  const copying = Promise.allSettled(
    PHOTO_SIZES.map((size) => twin.built.services.photos.copy({ poolId, entryId: entry.id }, size)),
  );
  await owner.do('erase', {});
  await copying;
  await jobsDone(server);
  expect(await filesOf(server)).toEqual([expect.stringMatching(/^pools\/deletions\/[0-9a-f]{64}$/)]);
});

test('a backlog of copies takes one worker, and deadlines fire meanwhile', async ({ server }) => {
  let release!: (copy: Buffer) => void;
  const held = new Promise<Buffer>((resolve) => (release = resolve));
  server.built.services.photos.copy = () => held;
  try {
    const sales = await Promise.all(
      Array.from({ length: 6 }, () => saleAt(server, 'reveal', { kgs: [1, 2] })),
    );
    const { poolId, terms } = sales[0]!;
    server.clock.jumpTo(terms.deadlinesMs.reveal);
    await server.rows(`select graphile_worker.add_job('pool_due', $1)`, { poolId });
    await expect
      .poll(() => server.rows('select stage from pools where id = $1', poolId))
      .toEqual([{ stage: 'cancelled' }]);
    const running = `select id from graphile_worker.jobs where task_identifier = 'copy_photos' and locked_at is not null`;
    await expect.poll(() => server.rows(running)).toHaveLength(1);
  } finally {
    release(Buffer.alloc(0));
  }
});
