import type { KeyValueStore } from '../../api/ports';
import { toFormat2 } from './to-format-2';

const FORMAT_KEY = 'format';

/** Turns one format into the next. It must be safe to run twice, since the app can be killed halfway. */
type Migration = (store: KeyValueStore) => void;

/** The first leads from format 1 to 2. */
const MIGRATIONS: readonly Migration[] = [toFormat2];

/** Brings a store up to this app's format. False, with nothing touched, when a newer app wrote it. */
export function migrate(store: KeyValueStore, migrations = MIGRATIONS): boolean {
  const current = migrations.length + 1;
  if (store.keys().length === 0) return true;
  const stored = Number(store.get(FORMAT_KEY));
  if (!(stored >= 1 && stored <= current)) return false;
  migrations.slice(stored - 1).forEach((migration, done) => {
    migration(store);
    store.set(FORMAT_KEY, String(stored + done + 1));
  });
  return true;
}

/** Stores the format's number ahead of the first record, so that a wiped phone stays empty until it is used. */
export function withFormatStamp(store: KeyValueStore): KeyValueStore {
  return {
    get: (key) => store.get(key),
    keys: () => store.keys(),
    remove: (key) => store.remove(key),
    set(key, value) {
      if (!store.get(FORMAT_KEY)) store.set(FORMAT_KEY, String(MIGRATIONS.length + 1));
      store.set(key, value);
    },
  };
}
