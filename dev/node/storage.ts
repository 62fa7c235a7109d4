import type { KeyValueStore, StoragePort } from '@crop-pool/client';

/** A phone's store in memory. It outlives each launch of the app. */
export interface MemoryStorage extends StoragePort {
  values: Map<string, string>;
  /** What `open` gives when nothing is at fault. */
  store: KeyValueStore;
  /** `full` fails every `set`, `key_lost` and `unavailable` the next `open`. */
  fault: 'full' | 'key_lost' | 'unavailable' | null;
  /** Called ahead of each `set` and `remove`. If it throws, the write is not made. */
  beforeWrite: ((key: string) => void) | null;
}

export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  const reserved = new Map<string, string>();
  const store: KeyValueStore = {
    get: (key) => values.get(key),
    keys: () => [...values.keys()],
    set(key, value) {
      storage.beforeWrite?.(key);
      if (storage.fault === 'full') throw new Error('No space is left');
      values.set(key, value);
    },
    remove(key) {
      storage.beforeWrite?.(key);
      values.delete(key);
    },
  };
  const storage: MemoryStorage = {
    values,
    store,
    reserve: {
      get: (key) => reserved.get(key),
      keys: () => [...reserved.keys()],
      set: (key, value) => void reserved.set(key, value),
      remove: (key) => void reserved.delete(key),
    },
    fault: null,
    beforeWrite: null,
    async open() {
      if (storage.fault === 'unavailable') throw new Error('The keystore does not answer');
      return storage.fault === 'key_lost' ? 'key_lost' : store;
    },
    async destroy() {
      values.clear();
      if (storage.fault === 'key_lost') storage.fault = null;
    },
  };
  return storage;
}
