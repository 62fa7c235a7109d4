import { testContracts } from '../../../../tests/contracts/suites';
import { opened } from '../../../../tests/contracts/suites/storage';
import { randomBytes } from './random';
import { createStorage } from './storage';
import { comeToForeground, disk, endProcess } from './testing/fake-mmkv';
import { keystore, setItem } from './testing/fake-secure-store';

jest.mock('react-native-mmkv', () => jest.requireActual('./testing/fake-mmkv'));
jest.mock('expo-secure-store', () => jest.requireActual('./testing/fake-secure-store'));
jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').randomFillSync }));

function launch() {
  endProcess();
  return createStorage();
}

const sealed = async () => (await opened(launch())).set('opening', '120 kg');
const fileWithOpening = () => [...disk.files.values()].find(({ values }) => values.has('opening'));

beforeEach(() => {
  disk.files.clear();
  disk.isFull = false;
  keystore.items.clear();
  keystore.phone = 'unlocked';
});

testContracts(test, {
  storage: () => ({ launch, loseKey: () => keystore.items.clear() }),
  random: () => ({ randomBytes }),
});

test('encrypts with the whole of a key that only the keystore holds', async () => {
  await sealed();
  const [{ value: key }] = keystore.items.values();
  expect(Buffer.from(key, 'base64')).toHaveLength(24);
  expect(fileWithOpening()!.cipherKey).toBe(key);
  expect(JSON.stringify([...disk.files].map(([id, { values }]) => [id, ...values]))).not.toContain(key);
});

test('opens what the first release stored', async () => {
  const key = 'AAECAwQFBgcICQoLDA0ODxAREhMUFRYX';
  const id = 'vault-1-bffcb3cc4ae9b1be';
  setItem('vault-key-1', key);
  disk.files.set('vault-label-1', { cipherKey: '', values: new Map([['id', id]]) });
  disk.files.set(id, { cipherKey: key, values: new Map([['opening', '120 kg']]) });
  expect((await opened(launch())).get('opening')).toBe('120 kg');
});

test('opens for the background task while the phone is locked', async () => {
  await sealed();
  keystore.phone = 'locked';
  expect((await opened(launch())).get('opening')).toBe('120 kg');
});

test('does not take a keystore that cannot answer for a lost key', async () => {
  await sealed();
  keystore.phone = 'not unlocked since boot';
  const storage = launch();
  await expect(storage.open()).rejects.toThrow('not allowed');
  keystore.phone = 'unlocked';
  expect((await opened(storage)).get('opening')).toBe('120 kg');
});

test('makes no vault when its key cannot be saved', async () => {
  keystore.phone = 'not unlocked since boot';
  await expect(launch().open()).rejects.toThrow('not allowed');
  keystore.phone = 'unlocked';
  expect((await opened(launch())).keys()).toEqual([]);
});

test('leaves data alone when the keystore holds another key', async () => {
  await sealed();
  for (const item of keystore.items.values()) item.value = 'x'.repeat(32);
  expect(await launch().open()).toBe('key_lost');
  expect(fileWithOpening()).toBeDefined();
});

test('starts afresh, with a new key, when a key has outlived a reinstall', async () => {
  await sealed();
  const oldKey = fileWithOpening()!.cipherKey;
  disk.files.clear();
  await sealed();
  expect(fileWithOpening()!.cipherKey).not.toBe(oldKey);
});

test('opens a vault whose label is lost, and labels it again', async () => {
  await sealed();
  disk.files.delete('vault-label-1');
  expect((await opened(launch())).get('opening')).toBe('120 kg');
  keystore.items.clear();
  expect(await launch().open()).toBe('key_lost');
});

test('throws on a write or a removal that a full disk refuses, but has room in the reserve', async () => {
  (await opened(launch())).set('opening', '120 kg'.repeat(500));
  disk.isFull = true;
  const store = await opened(launch());
  expect(() => store.set('outbox', '[]')).toThrow();
  expect(() => store.remove('opening')).toThrow();
  expect(store.keys()).toEqual(['opening']);
  launch().reserve.set('tries', '1');
  expect(launch().reserve.get('tries')).toBe('1');
});

test.each([true, false])('destroys data and key without a later crash (open: %s)', async (isOpen) => {
  await sealed();
  const storage = launch();
  if (isOpen) await storage.open();
  await storage.destroy();
  expect(comeToForeground).not.toThrow();
  expect(fileWithOpening()).toBeUndefined();
  expect(keystore.items.size).toBe(0);
  expect((await opened(launch())).keys()).toEqual([]);
});
