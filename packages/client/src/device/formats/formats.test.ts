import { payoutSheet } from '@crop-pool/core';
import format1 from '../../../fixtures/storage-format-1.json';
import type { KeyValueStore } from '../../api/ports';
import { nextStep } from '../../selectors/standing';
import { poolsInOrder } from '../../selectors/pool';
import { OTHER_PHRASE, phoneHolding, PHRASE, PIN } from '../../testing/phone';
import { witnessRecordOf } from '../../farmer/pools/cache';
import { migrate } from './migrate';

const OWN_PHOTO = `own-${format1.outbox.actions.at(-1)!.input.entryId}.jpg`;

test('storage of format 1 opens whole', async () => {
  const { device, state, errors } = phoneHolding(format1);
  await device.start();
  const farmer = device.currentFarmer()!;
  expect(await farmer.showPhrase(PIN)).toBe(PHRASE);
  const { outbox, pools, preferences } = state();
  expect(preferences).toEqual({ language: 'sw', notifications: true });
  expect(outbox).toMatchObject([
    { kind: 'vote', status: 'refused', lastError: 'stage_closed' },
    { kind: 'notify' },
    { kind: 'delivery', input: { deliveredKg: 95 } },
    { kind: 'create', input: { transportMinor: 1000n } },
    { kind: 'seal' },
  ]);
  const [created, sold] = poolsInOrder(pools);
  expect(created!.opening).toMatchObject({ status: 'stored', qtyKg: 120, grade: 'A', autoReveal: true });
  expect(nextStep(created!, outbox, farmer.serverNowMs())).toBe('seal_saved');
  expect(sold!.view!.myShare!.bidMinor).toBe(100_001n);
  expect(payoutSheet(sold!.view!)!.rows).toHaveLength(2);
  const { key, schema } = witnessRecordOf(sold!.id);
  expect(schema.parse(format1[key as keyof typeof format1]).acceptedBidId).toBe(1);
  // A record that no longer fits its schema, as after a new field with no default, would be reported.
  expect(errors).toEqual([]);
});

test('the farmer of format 1 becomes the first, and keeps an unsent photo', async () => {
  const phone = phoneHolding(format1);
  phone.files.values.set(OWN_PHOTO, Uint8Array.of(1));
  await phone.device.start();
  await phone.device.createIdentity({ phrase: OTHER_PHRASE, alias: 'Farmer 2', pin: PIN });
  await phone.restart();
  await phone.device.sync();
  const [first, second] = phone.state().farmers;
  expect([first!.profile.alias, second!.profile.alias]).toEqual(['Farmer 1', 'Farmer 2']);
  expect(await phone.files.list()).toEqual([OWN_PHOTO]);
  await phone.device.removeFarmer(first!.profile.farmerId);
  expect(await phone.files.list()).toEqual([]);
});

test('a kill before any one write of the migration from format 1 changes nothing in its result', () => {
  const whole = phoneHolding(format1).storage;
  const countWrite = (whole.beforeWrite = jest.fn());
  migrate(whole.store);
  expect(countWrite.mock.calls.length).toBeGreaterThan(Object.keys(format1).length);
  for (let fatalWrite = 1; fatalWrite <= countWrite.mock.calls.length; fatalWrite++) {
    const { storage } = phoneHolding(format1);
    let writes = 0;
    storage.beforeWrite = () => {
      if (++writes === fatalWrite) throw new Error('Killed');
    };
    expect(() => migrate(storage.store)).toThrow('Killed');
    migrate(storage.store);
    expect(Object.fromEntries(storage.values)).toEqual(Object.fromEntries(whole.values));
  }
});

test.each([
  ['a newer format', { format: 999 }],
  ['a damaged vault of format 1', { vault: null }],
])('%s is reported, and nothing is written over it', async (_, damage) => {
  const { device, state, storage, files, clock } = phoneHolding({ ...format1, ...damage });
  files.values.set('own-1.jpg', Uint8Array.of(1));
  const before = new Map(storage.values);
  await device.start();
  await device.setLanguage('fr');
  await expect(device.createIdentity({ phrase: PHRASE, alias: 'Farmer 1', pin: PIN })).rejects.toThrow();
  clock.advance(3_600_000);
  expect(state().phase).toBe('unreadable');
  expect([storage.values, files.values.size]).toEqual([before, 1]);
});

test('a keystore that did not answer is asked again', async () => {
  const { device, state, storage } = phoneHolding(format1);
  storage.fault = 'unavailable';
  await device.start();
  expect(state().phase).toBe('unreadable');
  storage.fault = null;
  await Promise.all([device.start(), device.start()]);
  expect(state().phase).toBe('locked');
});

test('a migration that was cut short carries on from the last whole step', async () => {
  const store = (await phoneHolding({ format: 1 }).storage.open()) as KeyValueStore;
  const first = jest.fn();
  const killed = () => {
    throw new Error('Killed');
  };
  expect(() => migrate(store, [first, killed])).toThrow();
  expect(migrate(store, [first, () => store.set('added', '1')])).toBe(true);
  expect([first.mock.calls.length, store.get('format'), store.get('added')]).toEqual([1, '3', '1']);
});
