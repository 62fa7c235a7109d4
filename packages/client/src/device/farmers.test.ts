import { LIMITS } from '@crop-pool/core';
import * as z from 'zod';
import type { Farmer } from '../api/farmer';
import { namesOnPhone, unsentWork } from '../selectors/device';
import { phoneReminders } from '../selectors/phone-reminders';
import { dueReminders } from '../selectors/reminders';
import { onboardedPhone, OTHER_PHRASE, PHRASE, PIN, type Phone } from '../testing/phone';
import { START_MS } from '../testing/samples';
import { TERMS } from '../testing/samples';

const SECOND = { phrase: OTHER_PHRASE, alias: 'Farmer 2', pin: '1357' };
let phone: Phone;
let first: Farmer;
let second: Farmer;

beforeEach(async () => {
  phone = await onboardedPhone();
  first = phone.farmer;
  second = await phone.device.createIdentity(SECOND);
  for (const [at, farmer] of [first, second].entries()) {
    const photoUri = phone.files.capture(Uint8Array.of(at));
    const poolId = await farmer.createPool(TERMS);
    await farmer.seal({ poolId, qtyKg: 100 + at, grade: 'A', autoReveal: true, photoUri });
  }
  await phone.device.sync();
});

const keysOf = ({ farmerId }: Farmer) =>
  [...phone.storage.values.keys()].filter((key) => key.includes(farmerId));
const photos = () => [...phone.files.values.values()].map(([byte]) => byte);
const sealed = () =>
  phone.state().farmers.map(({ profile, pools, outbox }) => ({
    alias: profile.alias,
    kgs: Object.values(pools).map(({ opening }: any) => opening.qtyKg),
    queued: outbox.length,
  }));
const FIRST_WHOLE = { alias: 'Farmer 1', kgs: [100], queued: 2 };
const SECOND_WHOLE = { alias: 'Farmer 2', kgs: [101], queued: 2 };

test('each farmer has their own queue, opening and photo, and the last one unlocked stays current', async () => {
  await phone.restart();
  await phone.device.sync();
  expect([sealed(), photos()]).toEqual([
    [FIRST_WHOLE, SECOND_WHOLE],
    [0, 1],
  ]);
  expect(phone.state()).toMatchObject({ phase: 'locked', currentFarmerId: second.farmerId });
});

test('a PIN opens its own farmer alone, and wrong tries do not lock the others out', async () => {
  for (let tries = 0; tries < 5; tries++) await expect(second.showPhrase(PIN)).rejects.toThrow('wrong_pin');
  await first.unlock(PIN);
  await expect(second.unlock(SECOND.pin)).rejects.toThrow('locked_out');
  expect(phone.state()).toMatchObject({ phase: 'unlocked', currentFarmerId: first.farmerId });
});

test('a neighbour can give their PIN without taking the phone over', async () => {
  await first.checkPin(PIN);
  expect(phone.state()).toMatchObject({ phase: 'unlocked', currentFarmerId: second.farmerId });
});

test('restoring a farmer who is on the phone needs no network and changes only their PIN', async () => {
  expect(await phone.device.restore({ phrase: PHRASE, pin: '9753' })).toBe(first);
  await Promise.all([first.checkPin('9753'), second.checkPin(SECOND.pin)]);
  expect(sealed()).toEqual([FIRST_WHOLE, SECOND_WHOLE]);
});

test('removing the unlocked farmer leaves the other whole, and never unlocked', async () => {
  const unlocked: unknown[] = [];
  phone.device.store.subscribe((state) => state.phase === 'unlocked' && unlocked.push(state.currentFarmerId));
  await phone.device.removeFarmer(second.farmerId);
  await expect(second.createPool({ ...TERMS, crop: 'Maize' })).rejects.toThrow();
  expect([sealed(), photos()]).toEqual([[FIRST_WHOLE], [0]]);
  expect([...phone.storage.values].join()).not.toContain(second.farmerId);
  expect(unlocked).not.toContain(first.farmerId);

  await phone.device.removeFarmer(first.farmerId);
  expect([phone.state().phase, phone.storage.values.size, photos()]).toEqual(['new', 0, []]);
});

test.each([1, 2, 3, 4, 5])(
  'a kill before write %d of a removal leaves the farmer whole or gone',
  async (fatalWrite) => {
    let writes = 0;
    phone.storage.beforeWrite = () => {
      if (++writes < fatalWrite) return;
      phone.device.stop();
      throw new Error('Killed');
    };
    await phone.device.removeFarmer(second.farmerId).catch(() => {});
    phone.storage.beforeWrite = null;
    await phone.restart();
    if (fatalWrite <= 2)
      expect([sealed(), photos()]).toEqual([
        [FIRST_WHOLE, SECOND_WHOLE],
        [0, 1],
      ]);
    else expect([sealed(), photos(), keysOf(second)]).toEqual([[FIRST_WHOLE], [0], []]);
  },
);

test("a damaged vault stops no other farmer, and the phrase brings its farmer's work back", async () => {
  phone.storage.values.set(`farmer:${first.farmerId}:vault`, '{');
  await phone.restart();
  expect([sealed(), phone.state().damagedFarmers]).toEqual([
    [SECOND_WHOLE],
    { [first.farmerId]: 'Farmer 1' },
  ]);
  await phone.device.removeFarmer(phone.farmer.farmerId);
  expect(phone.state().phase).toBe('key_lost');

  await phone.device.createIdentity({ phrase: PHRASE, alias: 'Farmer 1', pin: PIN });
  await phone.device.sync();
  expect([sealed(), photos(), phone.state().damagedFarmers]).toEqual([[FIRST_WHOLE], [0], {}]);
});

test('the phrase can be read when every other record is damaged', async () => {
  await expect(second.checkPin(PIN)).rejects.toThrow('wrong_pin');
  for (const key of keysOf(second)) if (!key.endsWith(':vault')) phone.storage.values.set(key, '{');
  await phone.restart();
  await expect(phone.farmer.showPhrase(SECOND.pin)).rejects.toThrow('locked_out');
  phone.clock.advance(phone.farmer.lockout().waitMs);
  expect(await phone.farmer.showPhrase(SECOND.pin)).toBe(OTHER_PHRASE);
});

test('pushes and reminders are set up for every farmer', async () => {
  await phone.device.setNotifications(true, 'ExponentPushToken[abc]');
  expect(phone.state().farmers.map(({ outbox }) => outbox.at(-1)!.kind)).toEqual(['notify', 'notify']);
  const farmerIds = dueReminders(phone.state(), START_MS).map(({ farmerId }) => farmerId);
  expect(new Set(farmerIds)).toEqual(new Set([first.farmerId, second.farmerId]));
});

test('ten farmers in a pool ring the phone as often as one, and many pools stay within what iOS keeps', () => {
  const one = first.store.getState();
  const [pool] = Object.values(one.pools);
  const remindersFor = (farmerCount: number, poolCount: number) => {
    const pools = Object.fromEntries(Array.from({ length: poolCount }, (_, id) => [id, { ...pool, id }]));
    const outbox = Object.values(pools).map(({ id }) => ({ ...one.outbox[0], poolId: id }));
    const farmers = Array.from({ length: farmerCount }, (_, farmerId) => ({
      pools,
      outbox,
      profile: { farmerId },
    }));
    return phoneReminders({ farmers, preferences: { notifications: true } } as never, START_MS);
  };
  expect(remindersFor(10, 1).map(({ duties }) => duties.length)).toEqual(remindersFor(1, 1).map(() => 10));
  expect(remindersFor(40, 20)).toHaveLength(60);
});

test('a removal has those who stay register for pushes anew, in place of what they had queued', async () => {
  await phone.device.setNotifications(true, 'ExponentPushToken[abc]');
  await phone.device.removeFarmer(second.farmerId);
  expect(phone.state().outbox.slice(2)).toMatchObject([
    { kind: 'notify', input: { phone: { removals: 1 } } },
  ]);
  expect(unsentWork(phone.state())).toHaveLength(2);
});

test('two farmers of one name are told apart', () => {
  const farmers = ['Amina', 'Amina (2)', 'AMÍNA'].map((alias, farmerId) => ({
    profile: { farmerId, alias },
  }));
  expect(Object.values(namesOnPhone(farmers as never))).toEqual(['Amina', 'Amina (2)', 'AMÍNA (3)']);
});

test('a full phone refuses one more farmer', async () => {
  const vault = phone.storage.values.get(`farmer:${first.farmerId}:vault`)!;
  for (let count = 2; count < LIMITS.farmersPerPhone - 1; count++) {
    const farmerId = String(count).padStart(64, '0');
    phone.storage.values.set(`farmer:${farmerId}:vault`, vault.replace(first.farmerId, farmerId));
  }
  await phone.restart();
  const { device } = phone;
  await device.createIdentity({ ...SECOND, phrase: device.newPhrase() });
  for (const add of [device.saveNewcomer, device.createIdentity, device.restore]) {
    await expect(add({ ...SECOND, phrase: device.newPhrase() })).rejects.toThrow('too_many_farmers');
  }
  expect(phone.state().farmers).toHaveLength(LIMITS.farmersPerPhone);
});

test('the language outlasts a wipe', async () => {
  await phone.device.setLanguage('sw');
  await phone.device.startOver();
  await phone.device.createIdentity(SECOND);
  await phone.restart();
  expect(phone.state().preferences.language).toBe('sw');
});

test('a draft outlives a restart, for its own farmer alone, and goes with them', async () => {
  const draftOf = ({ farmerId }: Farmer) => phone.device.farmer(farmerId)!.drafts.read('pool', z.string());
  second.drafts.save('pool', 'Sorghum');
  await phone.restart();
  expect([draftOf(first), draftOf(second)]).toEqual([undefined, 'Sorghum']);
  await phone.device.removeFarmer(phone.farmer.farmerId);
  expect([...phone.storage.values].join()).not.toContain('Sorghum');
});
