import type { KeyValueStore, StoragePort } from '@crop-pool/client';
import { assert } from 'chai';
import type { Contract } from './contract';

export interface StorageRig {
  /** The port as a new launch of the app has it. */
  launch(): StoragePort;
  loseKey(): void;
}

export async function opened(storage: StoragePort) {
  const store = await storage.open();
  assert.notEqual(store, 'key_lost');
  return store as KeyValueStore;
}

export const storageContract: Contract<StorageRig> = {
  async 'starts empty'({ launch }) {
    const store = await opened(launch());
    assert.deepEqual(store.keys(), []);
    assert.isUndefined(store.get('outbox'));
  },

  async 'keeps writes and removals across a launch'({ launch }) {
    const store = await opened(launch());
    store.set('alias', 'first');
    store.set('alias', 'गीता 🌾');
    store.set('empty', '');
    store.set('pool/1', '{}');
    store.remove('pool/1');
    store.remove('never set');

    const later = await opened(launch());
    assert.sameMembers(later.keys(), ['alias', 'empty']);
    assert.deepEqual([later.get('alias'), later.get('empty')], ['गीता 🌾', '']);
  },

  async 'gives two first callers the same store'({ launch }) {
    const storage = launch();
    const [screen, task] = await Promise.all([opened(storage), opened(storage)]);
    screen.set('a', '1');
    task.set('b', '2');
    assert.sameMembers((await opened(launch())).keys(), ['a', 'b']);
  },

  async 'reports a lost key at every launch, until it is destroyed'({ launch, loseKey }) {
    (await opened(launch())).set('vault', 'secret');
    loseKey();
    assert.equal(await launch().open(), 'key_lost');

    const storage = launch();
    assert.equal(await storage.open(), 'key_lost');
    await storage.destroy();
    assert.deepEqual((await opened(storage)).keys(), []);
  },

  async 'keeps the reserve apart from the store, and readable without the key'({ launch, loseKey }) {
    const storage = launch();
    const store = await opened(storage);
    store.set('vault', 'secret');
    storage.reserve.set('language', '"hi"; ');
    storage.reserve.set('farmer:1:lockout', '{}');
    storage.reserve.remove('farmer:1:lockout');
    assert.deepEqual(store.keys(), ['vault']);
    loseKey();

    const { reserve } = launch();
    assert.deepEqual([reserve.keys(), reserve.get('language')], [['language'], '"hi"; ']);
  },

  async 'is empty and usable after it is destroyed'({ launch }) {
    const storage = launch();
    (await opened(storage)).set('old', '1');
    await storage.destroy();
    (await opened(storage)).set('new', '2');
    assert.deepEqual((await opened(launch())).keys(), ['new']);
  },
};
