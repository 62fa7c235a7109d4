import type { KeyValueStore, StoragePort } from '@crop-pool/client';

const YEAR_SECONDS = 365 * 24 * 60 * 60;

/** One cookie, which has room of its own when `localStorage` is full. */
function createReserve(name: string): KeyValueStore {
  const start = `${name}-reserve=`;
  function read(): URLSearchParams {
    const cookie = document.cookie.split('; ').find((each) => each.startsWith(start));
    return new URLSearchParams(cookie?.slice(start.length));
  }
  function change(edit: (values: URLSearchParams) => void): void {
    const values = read();
    edit(values);
    document.cookie = `${start}${values}; path=/; max-age=${YEAR_SECONDS}`;
  }
  return {
    get: (key) => read().get(key) ?? undefined,
    set: (key, value) => change((values) => values.set(key, value)),
    remove: (key) => change((values) => values.delete(key)),
    keys: () => [...read().keys()],
  };
}

/**
 * Unencrypted, so that the browser's inspector can read and edit each value under `<name>/store/`.
 * Deleting `<name>/key` plays a lost keystore key.
 */
export function createStorage(backing: Storage, name: string): StoragePort {
  const keyMarker = `${name}/key`;
  const prefix = `${name}/store/`;
  const keys = (): string[] =>
    Object.keys(backing)
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));

  return {
    reserve: createReserve(name),
    async open() {
      if (backing.getItem(keyMarker) === null) {
        if (keys().length > 0) return 'key_lost';
        backing.setItem(keyMarker, 'present');
      }
      return {
        get: (key) => backing.getItem(prefix + key) ?? undefined,
        set: (key, value) => backing.setItem(prefix + key, value),
        remove: (key) => backing.removeItem(prefix + key),
        keys,
      };
    },
    async destroy() {
      for (const key of keys()) backing.removeItem(prefix + key);
      backing.removeItem(keyMarker);
    },
  };
}
