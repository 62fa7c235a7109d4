import { openDatabase, type Database } from '@crop-pool/server';
import { launchServer, type ServerProcess } from '../../dev/kit';
import { test as base, expect } from '../support/server';

export { expect };

interface Fixtures {
  /** The compiled server in a process of its own. All of a test's processes share a database and photos. */
  launch(settings?: NodeJS.ProcessEnv, maxFileBytes?: number): Promise<ServerProcess>;
  db: Database & { rows(text: string, ...values: unknown[]): Promise<any[]> };
}

export const test = base.extend<Fixtures>({
  async launch({ databaseUrl, photoDir }, use, testInfo) {
    const launched: ServerProcess[] = [];
    await use(async (settings, maxFileBytes) => {
      const server = await launchServer({
        settings: { DATABASE_URL: databaseUrl, PHOTO_DIR: photoDir, ...settings },
        maxFileBytes,
      });
      launched.push(server);
      return server;
    });
    await Promise.all(launched.map((each) => each.kill('SIGKILL')));
    if (testInfo.errors.length > 0) for (const { stderr } of launched) console.error(stderr);
  },
  async db({ databaseUrl }, use) {
    const db = openDatabase(databaseUrl);
    await use({ ...db, rows: async (text, ...values) => (await db.pool.query(text, values)).rows });
    await db.close();
  },
});

export const LOCK_WAITERS = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** Stops every command just short of its commit, with its changes written, until released. */
export async function holdCommands(db: Fixtures['db']) {
  const holder = await db.pool.connect();
  await holder.query('begin; lock table requests in exclusive mode');
  const held = (applicationName: string) =>
    db.rows(
      `${LOCK_WAITERS} and application_name like $1 and query like 'insert into "requests"%'`,
      applicationName,
    );
  return {
    caught: (applicationName = '%') =>
      expect.poll(() => held(applicationName), { intervals: [10] }).not.toEqual([]),
    release: () => holder.query('commit').finally(() => holder.release()),
  };
}
