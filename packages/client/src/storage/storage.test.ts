import format1 from '../../fixtures/storage-format-1.json';
import type { KeyValueStore } from '../ports';
import { nextStep } from '../selectors/next-step';
import { poolsInOrder } from '../selectors/pool';
import { offlinePhone, PHRASE, PIN } from '../testing/phone';
import { migrate } from './format';
import { SLOTS } from './slots';

function phoneHolding(records: object) {
  const phone = offlinePhone();
  for (const [key, value] of Object.entries(records)) phone.storage.values.set(key, JSON.stringify(value));
  return phone;
}

test('storage of format 1 opens whole', async () => {
  const { farmer, state } = phoneHolding(format1);
  await farmer.start();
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
  expect(created!.opening).toEqual({ status: 'stored', qtyKg: 120, grade: 'A', autoReveal: true });
  expect(nextStep(created!, outbox, farmer.serverNowMs())).toBe('seal_saved');
  expect(sold!.view!.myShare!.bidMinor).toBe(100_001n);
  expect((await farmer.payout(sold!.id)).rows).toHaveLength(2);
});

test('the fixture holds a record of every kind, and each still has its shape', () => {
  const records: Record<string, unknown> = format1;
  const poolId = Object.keys(records)
    .find((key) => key.startsWith('payout:'))!
    .split(':')[1]!;
  for (const slot of Object.values(SLOTS)) {
    const { key, schema } = typeof slot === 'function' ? slot(poolId) : slot;
    expect([key, schema.safeParse(records[key]).error]).toEqual([key, undefined]);
  }
});

test.each([
  ['a newer format', { format: 2 }],
  ['a damaged queue', { outbox: { actions: [{}] } }],
  ['a damaged vault', { vault: null }],
])('%s is reported, and nothing is written over it', async (_, damage) => {
  const { farmer, state, storage, files, clock } = phoneHolding({ ...format1, ...damage });
  files.values.set('own-1.jpg', Uint8Array.of(1));
  const before = new Map(storage.values);
  await farmer.start();
  await farmer.setLanguage('fr');
  await expect(farmer.createIdentity({ phrase: PHRASE, alias: 'Farmer 1', pin: PIN })).rejects.toThrow();
  clock.advance(3_600_000);
  expect(state().phase).toBe('unreadable');
  expect([storage.values, files.values.size]).toEqual([before, 1]);
});

test('a keystore that did not answer is asked again', async () => {
  const { farmer, state, storage } = phoneHolding(format1);
  storage.fault = 'unavailable';
  await farmer.start();
  expect(state().phase).toBe('unreadable');
  storage.fault = null;
  await Promise.all([farmer.start(), farmer.start()]);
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
