import { rm, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { saleAt, smallPhoto } from '../../dev/kit';
import type { TestServer } from '../support/server';
import { bytesOnDisk, expect, filesOf, hashOnDisk, junk, test, uploadOf } from './helpers';

async function begun(server: TestServer) {
  const { poolId, farmers } = await saleAt(server, 'seal', { kgs: [1] });
  const farmer = farmers[0]!;
  const photo = await smallPhoto(1000, 750);
  const upload = uploadOf(farmer, poolId, photo);
  await upload.create(0);
  return { poolId, farmer, photo, upload };
}

test('every byte that arrives before a cut is kept', async ({ server }) => {
  const { photo, upload } = await begun(server);
  let offset = 0;
  for (const sentBytes of [1, 1400, 20_000, 70_000, 262_144]) {
    const patch = upload.openPatch(offset);
    await patch.write(photo.subarray(offset, (offset += sentBytes)));
    patch.cut();
    await expect.poll(() => bytesOnDisk(server, upload.entryId)).toBe(offset);
  }
  await upload.patch(await upload.offset());
  expect((await upload.seal()).status).toBe(200);
});

for (const where of ['the same', 'another']) {
  test(`a phone takes over from its stalled request on ${where} server`, async ({ server, twin }) => {
    const { farmer, photo, upload } = await begun(server);
    const stalled = upload.openPatch(0);
    await stalled.write(photo.subarray(0, 30_000));
    await expect.poll(() => bytesOnDisk(server, upload.entryId), { intervals: [50] }).toBe(30_000);

    const resumed = where === 'another' ? upload.by(farmer.via(twin.url)) : upload;
    expect(await resumed.offset()).toBe(30_000);
    expect((await resumed.patch(30_000)).status).toBe(204);

    void stalled.write(junk(photo.length - 30_000));
    expect(await stalled.status).toBe(where === 'another' ? 409 : 204);
    expect((await resumed.seal()).status).toBe(200);
    expect(await hashOnDisk(server, upload.original)).toBe(upload.sealInput.photoHash);
  });
}

test('of two servers racing with different bytes at one offset, exactly one wins', async ({
  server,
  twin,
}) => {
  const { poolId, farmer } = await begun(server);
  for (let round = 0; round < 20; round++) {
    const here = uploadOf(farmer, poolId, junk(50_000));
    const there = uploadOf(farmer.via(twin.url), poolId, junk(50_000), here.entryId);
    if (round % 2) await here.create(0);
    const answers = await Promise.all(
      [here, there].map((each) => (round % 2 ? each.patch(0) : each.create())),
    );

    expect(answers.map(({ status }) => status).sort()).toEqual([round % 2 ? 204 : 201, 409]);
    const [file] = await filesOf(server, here.entryId);
    expect(await hashOnDisk(server, file!)).toBe((answers[0]!.ok ? here : there).sealInput.photoHash);
  }
});

test('more slow uploads than database connections hold none of them', async ({ server }) => {
  const { poolId, farmers, view } = await saleAt(server, 'seal');
  const uploads = farmers.flatMap((farmer) =>
    Array.from({ length: 8 }, () => uploadOf(farmer, poolId, junk(200))),
  );
  expect(uploads.length).toBeGreaterThan(server.db.pool.options.max);
  await Promise.all(uploads.map((upload) => upload.create(0)));
  const patches = uploads.map((upload) => upload.openPatch(0));
  await Promise.all(patches.map((patch) => patch.write(junk(100))));
  for (const { entryId } of uploads) {
    await expect.poll(() => bytesOnDisk(server, entryId), { intervals: [50] }).toBe(100);
  }

  // The job queue listens on two.
  await expect.poll(() => server.db.pool.totalCount - server.db.pool.idleCount).toBeLessThanOrEqual(2);
  expect((await view()).stage).toBe('seal');
  await Promise.all(patches.map((patch) => patch.write(junk(100))));
  for (const patch of patches) expect(await patch.status).toBe(204);
});

test('a full disk is a refusal to retry', async ({ server }) => {
  const { upload } = await begun(server);
  const file = join(server.photoDir, (await filesOf(server))[0]!);
  await rm(file);
  await symlink('/dev/full', file);
  const answer = await upload.patch(0);
  expect([answer.status, await answer.json()]).toMatchObject([503, { code: 'unavailable', retry: true }]);

  await rm(file);
  await upload.create();
  expect((await upload.seal()).status).toBe(200);
});
