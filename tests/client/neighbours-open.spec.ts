import { dueReminders } from '@crop-pool/client';
import { OWNER_FIRST_MS, SECOND_MS } from '@crop-pool/core';
import { expect, PIN, test, type Phone } from './phones';

const neighbourCanOpen = (phone: Phone, poolId: string) => phone.pool(poolId).opening.neighbourCanOpen;

async function sealAndSync(phone: Phone, poolId: string, qtyKg = 100) {
  await phone.seal(poolId, { qtyKg });
  await phone.device.sync();
}

test('a neighbour can open it only with the photo stored, and a copy left for a sealed member on another phone', async ({
  phoneAt,
  openPhone,
}) => {
  const { phone, poolId, others } = await phoneAt('seal', { kgs: [100, 100, 100, 100] });
  const owner = phone.farmer;
  const canOpen = () => phone.device.sync().then(() => neighbourCanOpen(phone, poolId));
  await (await phone.restore(others[0]!.phrase)).settle();
  await sealAndSync(phone, poolId);
  await owner.unlock(PIN);
  await phone.seal(poolId);
  expect([await canOpen(), phone.pool(poolId).view!.myCopySeats]).toEqual([false, []]);

  const neighbour = await openPhone(others[1]);
  expect([await canOpen(), phone.pool(poolId).view!.myCopySeats]).toEqual([false, [3]]);
  neighbour.link.fateOf = (request) => (request.includes('uploads') ? 'cut' : 'pass');
  await sealAndSync(neighbour, poolId);
  await neighbour.device.sync();
  expect([neighbourCanOpen(neighbour, poolId), neighbour.pool(poolId).view!.myCopySeats]).toEqual([
    false,
    [1, 2],
  ]);
  expect(await canOpen()).toBe(true);

  for (const autoReveal of [false, true]) {
    await owner.queue('setAutoReveal', { poolId, autoReveal });
    expect(await canOpen()).toBe(autoReveal);
  }
});

for (const where of ['in front', 'in the background']) {
  test(`a locked farmer's phone opens an absent neighbour's entry after ten minutes, ${where}`, async ({
    phoneAt,
    openPhone,
    server,
  }) => {
    const { phone: absent, poolId, others } = await phoneAt('seal', { kgs: [720, 100] });
    const phone = await openPhone(others[0]);
    // The first to seal has only a neighbour who has joined.
    await sealAndSync(absent, poolId, 720);
    absent.device.stop();
    await sealAndSync(phone, poolId);
    await (await phone.createIdentity('Not in this pool')).settle();
    const absentKg = async () => (await server.rows('select qty_kg from entries where seat = 1'))[0].qty_kg;
    expect([await absentKg(), phone.requests(/\/copies/)]).toEqual([null, []]);
    await phone.device.setNotifications(true, null);
    expect(dueReminders(phone.state(), server.clock.nowMs())[0]).toMatchObject({
      kind: 'reveal_for',
      poolId,
    });

    await server.jumpTo(server.clock.nowMs() + OWNER_FIRST_MS);
    if (where === 'in front') phone.clock.advance(OWNER_FIRST_MS + 5 * SECOND_MS);
    else {
      phone.foreground.set(false);
      await (await phone.restart()).device.sync();
    }
    await expect.poll(absentKg).toBe(720);
  });
}

test('a copy or a key that is of no use is tried once', async ({ phoneAt, server }) => {
  const { phone, poolId, others } = await phoneAt('seal');
  const other = others[0]!;
  await other.do('publishKey', { poolId, openingKey: '0'.repeat(64) });
  await sealAndSync(phone, poolId);
  const input = await other.prepareSeal(poolId, 100);
  await other.do('seal', input);
  await other.do('leaveCopies', { ...input, keepSeats: [], copies: [{ seat: 1, copy: 'a'.repeat(170) }] });
  await phone.device.sync();
  await server.jumpTo(phone.pool(poolId).terms.deadlinesMs.seal);
  await server.jumpTo(server.clock.nowMs() + OWNER_FIRST_MS);
  for (let run = 0; run < 3; run++) await phone.device.sync();
  expect([phone.requests(/leaveCopies/).length, phone.requests(/\/copies/).length]).toEqual([1, 1]);
});
