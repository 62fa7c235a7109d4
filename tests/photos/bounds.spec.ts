import { setImmediate } from 'node:timers/promises';
import { DAY_MS, LIMITS } from '@crop-pool/core';
import sharp from 'sharp';
import { render } from '../../apps/server/src/foundation/photos/render';
import { createRenderQueue } from '../../apps/server/src/foundation/photos/render-queue';
import { QUOTAS } from '../../apps/server/src/foundation/services/rate-limits';
import { saleAt } from '../../dev/kit';
import { cleanUp, entryOf, expect, filesOf, junk, refusalOf, test, uploadOf } from './helpers';

test("large photos render one at a time, and one pool's backlog does not hold up another", async () => {
  const queue = createRenderQueue();
  const running = new Map<string, () => void>();
  const ask = (poolId: string, photo: string) =>
    void queue.inTurn(poolId, () =>
      queue.run(photo.startsWith('large'), () => new Promise<void>((done) => running.set(photo, done))),
    );
  const finish = async (photo: string) => {
    running.get(photo)?.();
    running.delete(photo);
    await setImmediate();
    return [...running.keys()].sort();
  };
  ask('A', 'large A');
  ask('B', 'large B');
  expect(await finish('none')).toEqual(['large A']);
  for (const photo of ['C1', 'C2', 'C3']) ask('C', photo);
  ask('D', 'D1');
  expect(await finish('none')).toEqual(['C1', 'large A']);
  expect(await finish('C1')).toEqual(['D1', 'large A']);
});

test('a stored progressive photo that is over the limit for new ones still shows', async () => {
  const create = { width: 5200, height: 5000, channels: 3, background: 'brown' } as const;
  const photo = await sharp({ create }).jpeg({ progressive: true }).toBuffer();
  expect((await sharp(await render(photo, 'list')).metadata()).width).toBe(320);
});

test('photo bytes are bounded by farmer and by address, and a first photo still gets through', async ({
  server,
}) => {
  const { byFarmer, byAddress, reserve } = QUOTAS.photoBytes;
  expect(byAddress.max).toBeGreaterThan(LIMITS.members * LIMITS.photoBytes);
  const { poolId, farmers } = await saleAt(server, 'seal');
  const [heavy, neighbour] = [farmers[0]!, farmers[1]!];
  const setCount = (of: string, count: number) =>
    server.rows('update rate_counts set count = $1 where key like $2', count, `photoBytes ${of} %`);
  const upload = uploadOf(heavy, poolId, junk(3000));
  await upload.create(1000);

  await setCount('farmer', byFarmer.max - 1000);
  expect((await upload.patch(1000, junk(1000))).status).toBe(204);
  await server.stop();
  await server.start();
  await expect.poll(() => upload.head().then(({ status }) => status, String)).toBe(429);
  expect(await refusalOf(upload.patch(2000))).toBe('429 rate_limited');

  await setCount('farmer', LIMITS.photoBytes);
  await setCount('address', byAddress.max);
  expect(await refusalOf(upload.patch(2000))).toBe('429 rate_limited');
  await neighbour.seal(poolId, 10);
  await setCount('reserve', reserve.max);
  expect(await refusalOf(upload.by(farmers[2]!).create())).toBe('429 rate_limited');
  heavy.headers = { 'x-forwarded-for': '127.0.0.2' };
  expect((await upload.patch(2000)).status).toBe(204);
});

test('photos that left the sale go after 30 days, unless a safety report holds them', async ({ server }) => {
  const cancelled = await saleAt(server, 'reveal');
  await cancelled.farmers[0]!.reveal(cancelled.poolId);
  const { poolId, farmers, terms } = await saleAt(server, 'reveal', { kgs: [1, 2, 3, 4, 5] });
  const entries = await Promise.all(farmers.map((farmer) => entryOf(farmer, poolId)));
  for (const farmer of farmers.slice(0, 4)) await farmer.reveal(poolId);
  const leftAtMs = terms.deadlinesMs.reveal;
  await server.jumpTo(leftAtMs);
  await farmers[0]!.do('report', { poolId, sackId: entries[2]!.sackId, kind: 'child_safety', note: '' });
  await server.jumpTo(leftAtMs + 2 * DAY_MS);
  for (const at of [2, 3]) await farmers[at]!.do('withdrawEntry', { poolId, entryId: entries[at]!.id });

  async function keptAfter(days: number) {
    await server.jumpTo(leftAtMs + days * DAY_MS);
    await cleanUp(server);
    const files = (await filesOf(server)).join();
    return [cancelled.poolId, ...entries.map(({ id }) => id)].map((id) => files.includes(id));
  }
  expect(await keptAfter(29)).toEqual([true, true, true, true, true, true]);
  expect(await keptAfter(31)).toEqual([false, true, true, true, true, false]);
  expect(await keptAfter(33)).toEqual([false, true, true, true, false, false]);
});
