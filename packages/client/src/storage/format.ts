import type { KeyValueStore } from '../ports';

export const FORMAT_KEY = 'format';

/** Turns one format into the next. It must be safe to run twice, since the app can be killed halfway. */
export type Migration = (store: KeyValueStore) => void;

/** The first leads from format 1 to 2. */
const MIGRATIONS: readonly Migration[] = [];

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

export const FORMAT = MIGRATIONS.length + 1;
