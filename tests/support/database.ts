import { migrate, openDatabase } from '@crop-pool/server';
import { test as base } from '@playwright/test';
import { commitWithoutWaiting, createScratchDatabase, type ScratchDatabase } from '../../dev/kit';

interface WorkerFixtures {
  templateUrl: string;
  /** A drop waits for a checkpoint, which takes longer than most tests, so the next test starts meanwhile. */
  startDropping(database: ScratchDatabase): Promise<void>;
}

/** `databaseUrl` is a migrated database of the test's own. */
export const test = base.extend<{ databaseUrl: string }, WorkerFixtures>({
  templateUrl: [
    async ({}, use) => {
      const template = await createScratchDatabase();
      const db = openDatabase(template.url);
      await migrate(db).finally(db.close);
      await use(template.url);
      await template.drop();
    },
    { scope: 'worker' },
  ],
  startDropping: [
    async ({}, use) => {
      let dropping = Promise.resolve();
      await use(async (database) => {
        await dropping;
        dropping = database.drop();
      });
      await dropping;
    },
    { scope: 'worker' },
  ],
  async databaseUrl({ templateUrl, startDropping }, use) {
    const database = await createScratchDatabase(templateUrl);
    await commitWithoutWaiting(database.url);
    await use(database.url);
    await startDropping(database);
  },
});
