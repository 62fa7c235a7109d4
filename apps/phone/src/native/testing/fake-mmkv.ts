// react-native-mmkv with the ways in which it can lose data, which the library's own Jest mock lacks.
import type { Configuration } from 'react-native-mmkv';

interface StoreFile {
  /** What the data is really encrypted with. Empty for plain text. */
  cipherKey: string;
  values: Map<string, string>;
}

export const disk = { files: new Map<string, StoreFile>(), isFull: false };
const instances = new Map<string, ReturnType<typeof openFile>>();
let hasFreedInstance = false;

function openFile({ id, encryptionKey = '', encryptionType }: Configuration) {
  const cipherKey = encryptionKey.slice(0, encryptionType === 'AES-256' ? 32 : 16);
  // A wrong key raises nothing, and the data is gone.
  if (disk.files.get(id)?.cipherKey !== cipherKey) disk.files.set(id, { cipherKey, values: new Map() });
  const { values } = disk.files.get(id)!;
  // A file starts with one page of 4 KB, and doubles when about half of it is in use.
  const cannotGrow = () => disk.isFull && [...values].join().length > 2048;
  return {
    getString: (key: string) => values.get(key),
    set(key: string, value: string) {
      if (cannotGrow()) throw new Error(`Failed to set value for key "${key}"!`);
      values.set(key, value);
    },
    remove: (key: string) => !cannotGrow() && values.delete(key),
    contains: (key: string) => values.has(key),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
  };
}

/** An id that is open gives the same instance again, whatever the key. */
export function createMMKV(configuration: Configuration) {
  if (!instances.has(configuration.id)) instances.set(configuration.id, openFile(configuration));
  return instances.get(configuration.id)!;
}

export const existsMMKV = (id: string) => disk.files.has(id);

export function deleteMMKV(id: string) {
  if (instances.delete(id)) hasFreedInstance = true;
  return disk.files.delete(id);
}

export function comeToForeground() {
  if (hasFreedInstance) throw new Error('checkContentChanged() ran on a freed instance.');
}

export function endProcess() {
  instances.clear();
  hasFreedInstance = false;
}
