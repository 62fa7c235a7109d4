import { MINUTE_MS } from '@crop-pool/core';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { smallPhoto } from '../../dev/kit';
import { expect, PIN, test } from './phones';

const KB = 1024;
/** Noise, which comes to about 3 MB. */
let photo: Buffer;
test.beforeAll(async () => {
  photo = await smallPhoto(2500, 1900);
});

test('the seal goes first, and a good link then takes the photo in two requests', async ({ phoneAt }) => {
  const { phone, poolId } = await phoneAt('seal');
  await phone.seal(poolId, { photo });
  await phone.farmer.sync();
  expect(phone.pool(poolId).view!.myEntry).toMatchObject({ status: 'sealed', photoStored: true });
  expect(phone.link.requests.flatMap((request) => request.match(/seal|uploads|attachPhoto/) ?? [])).toEqual([
    'seal',
    'uploads',
    'uploads',
    'attachPhoto',
  ]);
});

test('a cut every 256 KB costs at most 15% more, and progress shows throughout', async ({ phoneAt }) => {
  const { phone, poolId } = await phoneAt('seal');
  const shown = new Set<number | undefined>();
  phone.farmer.store.subscribe(({ outbox }) => shown.add(outbox[0]?.upload?.sentBytes));
  phone.link.fault = { kind: 'cut', everyBytes: 256 * KB };
  await phone.seal(poolId, { photo });
  // The second is for a cut that falls on a command.
  await phone.farmer.sync();
  await phone.farmer.sync();
  expect(phone.step(poolId)).toBe('sealed');
  expect(phone.link.faultCount).toBeGreaterThanOrEqual(Math.floor(photo.length / (256 * KB)));
  expect(phone.link.sentBytes / photo.length).toBeLessThanOrEqual(1.15);
  expect(shown.size).toBeGreaterThan(50);
});

test('an upload carries on after a stall, an app kill and a server restart', async ({ phoneAt, server }) => {
  const { phone, poolId } = await phoneAt('seal');
  const { link } = phone;
  // A stalled proxy swallows the rest of a slice, so each stall is made to fall within a small one.
  link.fault = { kind: 'stall', everyBytes: 24 * KB };
  await phone.seal(poolId, { photo });
  await phone.until(() => link.faultCount === 1);

  phone.clock.advance(MINUTE_MS);
  await phone.until(() => link.faultCount === 2);

  await phone.restart();
  await phone.until(() => link.faultCount === 3);

  await server.stop();
  link.sever();
  await server.start();
  link.mend();
  await phone.farmer.sync();
  expect(phone.step(poolId)).toBe('sealed');
  expect(phone.requests(/^POST \/v1\/uploads/)).toHaveLength(1);
  expect(link.sentBytes / photo.length).toBeLessThanOrEqual(1.08);
});

test("a stuck upload holds up neither the pool's other actions nor another farmer's seal", async ({
  phoneAt,
  server,
}) => {
  const { phone, poolId, others } = await phoneAt('seal');
  const first = phone.farmer;
  await (await phone.restore(others[0]!.phrase)).settle();
  phone.link.fateOf = (request) => (request.includes('uploads') ? 'stall' : 'pass');
  await phone.seal(poolId);
  await phone.until(() => phone.requests(/uploads/).length);
  await phone.farmer.queue('setAutoReveal', { poolId, autoReveal: false });
  await first.unlock(PIN);
  await phone.seal(poolId);
  await phone.until(({ outbox }) => outbox[0]?.kind === 'attachPhoto');
  await expect
    .poll(() => server.rows('select auto_reveal from entries order by seat'))
    .toEqual([{ auto_reveal: true }, { auto_reveal: false }]);
  expect([phone.step(poolId), phone.requests(/uploads/).length]).toEqual(['photo_awaited', 1]);
});

test('the next slice waits for a small action that is under way', async ({ phoneAt }) => {
  const { phone, poolId } = await phoneAt('seal');
  const { upload } = phone.files;
  const slices: Promise<unknown>[] = [];
  phone.link.fateOf = (request) => (request.includes('setAutoReveal') ? 'stall' : 'pass');
  phone.files.upload = (...parts) => {
    const { response, cancel } = upload(...parts);
    if (slices.length === 0) void phone.farmer.queue('setAutoReveal', { poolId, autoReveal: false });
    const answered = phone.until(() => phone.requests(/setAutoReveal/).length).then(() => response);
    slices.push(answered);
    return { response: answered, cancel };
  };
  await phone.seal(poolId, { photo });
  await phone.until(() => slices.length);
  await slices[0];
  await setImmediate();
  expect(slices).toHaveLength(1);

  phone.link.mend();
  phone.link.cutAll();
  await phone.until(() => phone.pool(poolId).view!.myEntry!.photoStored);
});

test('a photo that the server has lost before it is attached is sent again', async ({ phoneAt, server }) => {
  const { phone, poolId } = await phoneAt('seal');
  phone.link.fateOf = (request) => (request === 'POST /v1/attachPhoto' ? 'cut' : 'pass');
  await phone.seal(poolId);
  await phone.farmer.sync();
  for (const file of await readdir(server.photoDir, { recursive: true, withFileTypes: true })) {
    if (file.isFile()) await rm(join(file.parentPath, file.name));
  }
  phone.link.mend();
  await phone.farmer.sync();
  await phone.farmer.sync();
  expect(phone.step(poolId)).toBe('sealed');
  expect(phone.requests(/^POST \/v1\/uploads/)).toHaveLength(2);
});

test('a lost photo file and a damaged photo are each explained, and the farmer seals again', async ({
  phoneAt,
}) => {
  const { phone, poolId } = await phoneAt('seal');
  phone.link.sever();
  await phone.seal(poolId);
  await phone.farmer.sync();
  phone.files.values.clear();
  phone.link.mend();
  await phone.farmer.sync();
  expect(phone.state().outbox).toMatchObject([{ kind: 'attachPhoto', lastError: 'photo_file_lost' }]);

  await phone.seal(poolId, { photo: photo.subarray(0, 100 * KB), replace: true });
  await phone.farmer.sync();
  expect([phone.step(poolId), phone.pool(poolId).view!.myEntry!.withdrawnReason]).toEqual([
    'seal',
    'photo_refused',
  ]);

  await phone.seal(poolId, { qtyKg: 130 });
  await phone.farmer.sync();
  expect([phone.step(poolId), phone.state().outbox]).toEqual(['sealed', []]);
  expect(phone.pool(poolId).opening).toMatchObject({ qtyKg: 130 });
});

test('a seal applied in time is not called late when its answer was lost', async ({ phoneAt, server }) => {
  const { phone, poolId, terms } = await phoneAt('seal');
  phone.link.fateOf = (request) => (request === 'POST /v1/seal' ? 'lose-reply' : 'pass');
  phone.foreground.set(false);
  await phone.seal(poolId, { autoReveal: false });
  await phone.until(({ outbox }) => outbox[0]!.lastError);
  phone.device.stop();
  await server.jumpTo(terms.deadlinesMs.seal);
  phone.link.mend();
  await phone.restart();
  await phone.farmer.sync();
  expect([phone.state().outbox, phone.step(poolId)]).toEqual([[], 'reveal']);
});
