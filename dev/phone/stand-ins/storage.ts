import type { StoragePort } from '@crop-pool/client';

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
    async open() {
      if (backing.getItem(keyMarker) === null && keys().length > 0) return 'key_lost';
      backing.setItem(keyMarker, 'present');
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
