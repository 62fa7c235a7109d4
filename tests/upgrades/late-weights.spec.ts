import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@crop-pool/core';
import { stored } from './stored-data';
import { expect, storedPhone, test } from './upgraded';

test('a 48-hour wait of 0.1.0 lasts 7 days, and weights that its phone queued or saw refused are sent on', async ({
  server,
  farmers,
  phone,
}) => {
  const [waiting, delivering] = [stored.pools.waiting!.id, stored.pools.delivery!.id];
  const outbox = JSON.parse(storedPhone.storage.outbox!);
  const queued = outbox.actions.find(({ kind }: { kind: string }) => kind === 'delivery');
  const weight = (poolId: string, deliveredKg: number) => ({
    ...queued,
    requestId: randomUUID(),
    poolId,
    input: { poolId, deliveredKg },
  });
  outbox.actions = [
    weight(waiting, 355),
    { ...weight(delivering, 147), status: 'refused', lastError: 'stage_closed' },
  ];
  phone.stop();
  phone.storage.values.clear();
  for (const [key, text] of Object.entries({ ...storedPhone.storage, outbox: JSON.stringify(outbox) })) {
    phone.storage.values.set(key, text);
  }

  const { deadlinesMs, graceEndsAtMs } = await farmers[1]!.view(waiting);
  expect(graceEndsAtMs).toBe(deadlinesMs.delivery + 7 * DAY_MS);
  await server.jumpTo(deadlinesMs.delivery + 3 * DAY_MS);
  phone.link.mend();
  await phone.restart();
  await phone.device.sync();

  for (const [poolId, deliveredKg] of [
    [waiting, 355],
    [delivering, 147],
  ] as const) {
    const { mySeat: seat } = await farmers[1]!.view(poolId);
    await farmers[2]!.do('confirm', { poolId, seat, deliveredKg, typed: false });
    expect((await farmers[1]!.view(poolId)).myShare).toMatchObject({ deliveredKg });
  }
});
