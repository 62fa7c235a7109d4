import { cpSync } from 'node:fs';
import { ApiFarmer, createMovableClock, createScratchDatabase, type MovableClock } from '../../dev/kit';
import { test as base, type Phone } from '../client/phones';
import { FIXTURE_DIR, loadDump, readFixture, stored } from './stored-data';

export { expect } from '../client/phones';

export const storedPhone: {
  pin: string;
  /** The requestId of a weight that the server applied, though the phone never heard so. */
  answerLost: string;
  /** The requestId of a vote that a later one in the queue overrules. */
  overruled: string;
  storage: Record<string, string>;
  /** In base64. */
  files: Record<string, string>;
} = readFixture('phone.json');

// A loaded dump looks like a restored backup. These make it a database whose server has just stopped for the upgrade.
const AS_IF_JUST_STOPPED = [
  'delete from public.lineage',
  'insert into public.lineage default values',
  `update graphile_worker._private_jobs set run_at = run_at + (now() - to_timestamp(${stored.savedAtMs / 1000}))`,
];

interface Fixtures {
  serverClock: MovableClock;
  /** By number, signed in. The deleted ones are left out. */
  farmers: Record<number, ApiFarmer>;
  /** Farmer 1's stored phone, just launched, with its link cut. */
  phone: Phone;
}

/** Here `server` is today's code on the database and photos of 0.1.0, at the time when they were saved. */
export const test = base.extend<Fixtures>({
  async databaseUrl({}, use) {
    const database = await createScratchDatabase();
    try {
      await loadDump(database.url, `${FIXTURE_DIR}/database.sql`, AS_IF_JUST_STOPPED);
      await use(database.url);
    } finally {
      await database.drop();
    }
  },
  async photoDir({ photoDir }, use) {
    cpSync(`${FIXTURE_DIR}/photos`, photoDir, { recursive: true });
    await use(photoDir);
  },
  serverClock: ({}, use) => use(createMovableClock(stored.savedAtMs - Date.now())),
  serverOptions: ({ serverClock }, use) =>
    use({ clock: serverClock, jwtSecret: stored.jwtSecret, publicUrl: stored.publicUrl }),
  async farmers({ server }, use) {
    const farmers: Fixtures['farmers'] = {};
    for (const [number, { alias, phrase, deleted }] of Object.entries(stored.farmers)) {
      if (!deleted)
        farmers[+number] = await new ApiFarmer(server.url, alias, phrase).signIn({ register: false });
    }
    await use(farmers);
  },
  async phone({ openPhone }, use) {
    const phone = await openPhone();
    phone.link.sever();
    phone.clock.setWall(stored.savedAtMs);
    phone.storage.values.clear();
    for (const [key, text] of Object.entries(storedPhone.storage)) phone.storage.values.set(key, text);
    for (const [name, base64] of Object.entries(storedPhone.files)) {
      phone.files.values.set(name, Buffer.from(base64, 'base64'));
    }
    await phone.restart();
    await use(phone);
  },
});
