import { LIMITS } from '@crop-pool/core';
import type { SealInput } from '../../api/farmer';
import { onboardedPhone, type Phone } from '../../testing/phone';
import { TERMS } from '../../testing/samples';

let phone: Phone;
let poolId: string;
let seal: SealInput;
beforeEach(async () => {
  phone = await onboardedPhone();
  poolId = await phone.farmer.createPool(TERMS);
  seal = {
    poolId,
    qtyKg: 120,
    grade: 'A',
    autoReveal: true,
    photoUri: phone.files.capture(Uint8Array.of(1)),
  };
});

const kinds = () => phone.state().outbox.map(({ kind }) => kind);

test('a double tap queues once', async () => {
  const { farmer } = phone;
  expect(await farmer.createPool(TERMS)).toBe(poolId);
  await Promise.all([farmer.seal(seal), farmer.seal(seal)]);
  await Promise.all([farmer.reveal(poolId), farmer.reveal(poolId)]);
  await farmer.sync();
  expect(kinds()).toEqual(['create', 'seal', 'reveal']);
  expect(phone.files.values.size).toBe(1);
});

test('after a change of mind and a change back, one vote waits, and it names the two that it replaces', async () => {
  const ids = [];
  for (const bidId of [1, 1, 2, 1]) ids.push(await phone.farmer.queue('vote', { poolId, bidId }));
  expect(kinds()).toEqual(['create', 'vote']);
  expect(JSON.parse(phone.state().outbox[1]!.body)).toEqual({
    requestId: ids[3],
    poolId,
    bidId: 1,
    replaces: [ids[0], ids[2]],
  });
});

test('a new seal replaces a waiting choice about automatic reveal, and such a choice leaves the seal', async () => {
  const turnOff = () => phone.farmer.queue('setAutoReveal', { poolId, autoReveal: false });
  await phone.farmer.seal(seal);
  const firstId = await turnOff();
  await phone.farmer.seal({ ...seal, qtyKg: 90, replace: true });
  expect(kinds()).toEqual(['create', 'seal']);
  expect(JSON.parse(phone.state().outbox[1]!.body).replaces).toContain(firstId);
  await Promise.all([turnOff(), turnOff()]);
  expect(kinds()).toEqual(['create', 'seal', 'setAutoReveal']);
});

test('a second, different seal leaves the first opening alone', async () => {
  await phone.farmer.seal(seal);
  await expect(phone.farmer.seal({ ...seal, qtyKg: 150 })).rejects.toThrow('already_sealed');
  expect(phone.state().pools[poolId]!.opening).toMatchObject({ qtyKg: 120 });
});

test('what the server would refuse is refused before it is queued', async () => {
  const { farmer, files } = phone;
  await expect(farmer.seal({ ...seal, qtyKg: 1.5 })).rejects.toThrow('invalid_request');
  await expect(farmer.queue('delivery', { poolId, deliveredKg: -1 })).rejects.toThrow('invalid_request');
  const photoUri = files.capture(new Uint8Array(LIMITS.photoBytes + 1));
  await expect(farmer.seal({ ...seal, photoUri })).rejects.toThrow('photo_too_large');
  await farmer.sync();
  expect([kinds(), files.values.size]).toEqual([['create'], 0]);
});

test('of the changes to notifications made with no signal, only the last waits', async () => {
  const { device } = phone;
  const pushToken = 'ExponentPushToken[abc]';
  await device.setNotifications(true, pushToken);
  await device.setLanguage('sw');
  await device.setNotifications(true, pushToken);
  await device.setNotifications(false, null);
  await phone.restart();
  expect(
    phone
      .state()
      .outbox.slice(1)
      .map(({ input }) => input),
  ).toMatchObject([{ pushToken, language: 'sw', enabled: false }]);
});

test('parts of the state that did not change keep their identity', async () => {
  await phone.farmer.seal(seal);
  const { pools, profile } = phone.state();
  await phone.farmer.queue('vote', { poolId, bidId: 1 });
  expect(phone.state().pools).toBe(pools);
  expect(phone.state().profile).toBe(profile);
});
