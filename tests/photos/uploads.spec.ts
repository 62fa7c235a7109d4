import { randomUUID } from 'node:crypto';
import { LIMITS, SERVER_TIME_HEADER } from '@crop-pool/core';
import { LOAD_LIMITS } from '../../apps/server/src/foundation/services/rate-limits';
import { Actor, newFarmer, saleAt, smallPhoto } from '../../dev/kit';
import { expect, filesOf, hashOnDisk, junk, refusalOf, test, uploadOf } from './helpers';

test('an upload goes in slices, and outlasts a restart and a repeated creation', async ({ server }) => {
  const { poolId, farmers } = await saleAt(server, 'seal');
  const photo = await smallPhoto(320, 240);
  const upload = uploadOf(farmers[0]!, poolId, photo);
  expect((await upload.head()).status).toBe(404);

  const created = await upload.create(1000);
  expect([created.status, created.headers.get('location')]).toEqual([201, upload.path]);
  expect((await upload.patch(1000, photo.subarray(1000, 5000))).headers.get('upload-offset')).toBe('5000');
  expect((await upload.create(10)).status).toBe(409);
  expect((await upload.create(10, { 'upload-length': '99' })).status).toBe(409);
  expect((await upload.patch(1000)).status).toBe(409);
  expect(await refusalOf(upload.patch(5000, photo))).toBe('400 invalid_request');

  await server.stop();
  await server.start();
  await expect.poll(() => upload.offset().catch(() => null)).toBe(5000);
  expect((await upload.patch(5000)).status).toBe(204);
  expect(await upload.offset()).toBe(photo.length);
  expect((await upload.seal()).status).toBe(200);
  expect(await hashOnDisk(server, upload.original)).toBe(upload.sealInput.photoHash);
  await expect.poll(() => filesOf(server, 'uploads')).toEqual([]);
});

test('only a member who can still seal may upload, and only to their own upload', async ({ server }) => {
  const { poolId, farmers, buyer, terms } = await saleAt(server, 'seal');
  const [owner, neighbour] = [farmers[0]!, farmers[1]!];
  const upload = uploadOf(owner, poolId, junk(2000));
  await upload.create(1000);

  expect(await refusalOf(upload.by(new Actor(server.url)).create())).toBe('401 unauthenticated');
  expect(await refusalOf(upload.by(buyer).patch(1000))).toBe('401 unauthenticated');
  expect(await refusalOf(upload.by(await newFarmer(server, 'Outsider')).create())).toBe('404 unknown_pool');
  expect((await upload.by(neighbour).head()).status).toBe(404);
  expect(await refusalOf(upload.by(neighbour).patch(1000))).toBe('404 not_found');
  expect((await upload.by(neighbour).create()).status).toBe(201);
  for (const method of ['GET', 'DELETE']) {
    expect(await refusalOf(owner.fetch(upload.path, { method }))).toBe('404 not_found');
  }
  expect(await upload.offset()).toBe(1000);

  await neighbour.seal(poolId, 10);
  const sealed = uploadOf(neighbour, poolId, junk(10), neighbour.openings.get(poolId)!.entryId);
  expect(await refusalOf(sealed.create())).toBe('422 already_sealed');
  server.clock.jumpTo(terms.deadlinesMs.seal);
  expect(await refusalOf(upload.patch(1000))).toBe('422 stage_closed');
});

test('a malformed or oversized creation is refused and stores nothing', async ({ server }) => {
  const { poolId, farmers } = await saleAt(server, 'seal');
  const upload = uploadOf(farmers[0]!, poolId, junk(100));
  for (const length of [String(LIMITS.photoBytes + 1), '9'.repeat(15)]) {
    expect(await refusalOf(upload.create(100, { 'upload-length': length }))).toBe('413 photo_too_large');
  }
  const malformed = [
    ...['-1', '1.5', 'many', ''].map((length) => ({ 'upload-length': length })),
    ...['', '***', `poolId ${btoa(poolId)}`, `poolId ${btoa(poolId)},entryId ${btoa('../x')}`].map(
      (metadata) => ({
        'upload-metadata': metadata,
      }),
    ),
    { 'upload-defer-length': '1' },
    { 'upload-concat': 'partial' },
  ] as Record<string, string>[];
  for (const headers of malformed) {
    expect(await refusalOf(upload.create(100, headers)), JSON.stringify(headers)).toBe('400 invalid_request');
  }
  expect(await filesOf(server)).toEqual([]);
});

test("answers carry the server's time, and are open to the allowed origins alone", async ({ server }) => {
  const { poolId, farmers } = await saleAt(server, 'seal');
  const farmer = farmers[0]!;
  for (const [origin, allowed] of [
    ['http://localhost:8081', 'http://localhost:8081'],
    ['https://elsewhere.example', null],
  ] as const) {
    farmer.headers = { origin };
    const upload = uploadOf(farmer, poolId, junk(100));
    const answers = [
      await upload.head(),
      await upload.create(10),
      await upload.patch(5),
      await upload.patch(10),
    ];
    expect(answers.map(({ status }) => status)).toEqual([404, 201, 409, 204]);
    for (const { headers } of answers) {
      expect(Number(headers.get(SERVER_TIME_HEADER))).toBeGreaterThan(0);
      expect(headers.get('tus-resumable')).toBe('1.0.0');
      expect(headers.get('access-control-allow-origin')).toBe(allowed);
      expect(headers.get('access-control-expose-headers')).toMatch(/x-server-time.*upload-offset/);
    }
  }
});

test('a farmer holds a bounded number and size of uploads, and starts only so many an hour', async ({
  server,
}) => {
  const { poolId, farmers } = await saleAt(server, 'seal');
  const [eager, bulky] = [farmers[0]!, farmers[1]!];
  for (let count = 0; count < LOAD_LIMITS.uploadsByFarmer.max; count++) {
    expect((await eager.upload(poolId, randomUUID(), junk(10))).status).toBe(201);
  }
  const oneMore = eager.upload(poolId, randomUUID(), junk(10));
  expect(await refusalOf(oneMore)).toBe('429 rate_limited');
  expect(Number((await oneMore).headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await filesOf(server)).toHaveLength(16);

  for (let count = 0; count < 6; count++) {
    await uploadOf(bulky, poolId, junk(10)).create(10, { 'upload-length': String(LIMITS.photoBytes) });
  }
  expect(await filesOf(server, `.${LIMITS.photoBytes}.`)).toHaveLength(4);
});
