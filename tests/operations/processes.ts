import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openDatabase, type Database } from '@crop-pool/server';
import { freePort } from '../../dev/free-port';
import { test as base, expect, JWT_SECRET } from '../support/server';

export { expect };

type Settings = Record<string, string | undefined>;

/** `maxFileBytes` makes the system refuse longer files, as a full disk does. */
function launch(settings: Settings, maxFileBytes?: number) {
  const limit = maxFileBytes ? `ulimit -f ${Math.floor(maxFileBytes / 1024)}; ` : '';
  const child = spawn('sh', ['-c', `${limit}exec node apps/server/dist/main.js`], {
    env: { ...process.env, ...settings },
  });
  const running = {
    port: Number(settings.PORT),
    url: `http://127.0.0.1:${settings.PORT}`,
    stdout: '',
    stderr: '',
    exitCode: once(child, 'close').then(([code]) => code as number | null),
    async ready() {
      await expect
        .poll(() => running.stdout + running.stderr, { intervals: [20], timeout: 60_000 })
        .toContain('Server listening');
      return running;
    },
    kill(signal: NodeJS.Signals) {
      child.kill(signal);
      return running.exitCode;
    },
  };
  child.stdout.on('data', (data) => (running.stdout += data));
  child.stderr.on('data', (data) => (running.stderr += data));
  return running;
}

export type ServerProcess = ReturnType<typeof launch>;

interface Fixtures {
  /** The compiled server in a process of its own. All of a test's processes share a database and photos. */
  launch(settings?: Settings, maxFileBytes?: number): Promise<ServerProcess>;
  db: Database & { rows(text: string, ...values: unknown[]): Promise<any[]> };
}

export const test = base.extend<Fixtures>({
  async launch({ databaseUrl, photoDir }, use, testInfo) {
    const launched: ServerProcess[] = [];
    await use(async (settings, maxFileBytes) => {
      const PORT = String(await freePort());
      const usual = {
        DATABASE_URL: databaseUrl,
        PHOTO_DIR: photoDir,
        JWT_SECRET,
        PUBLIC_URL: `http://127.0.0.1:${PORT}`,
      };
      launched.push(
        launch({ ...usual, PORT, HOST: '127.0.0.1', EXPO_ACCESS_TOKEN: '', ...settings }, maxFileBytes),
      );
      return launched.at(-1)!;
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

/** Stops every command just short of its commit, with its changes written, until released. */
export async function holdCommands(db: Fixtures['db']) {
  const holder = await db.pool.connect();
  await holder.query('begin; lock table requests in exclusive mode');
  const held = (applicationName: string) =>
    db.rows(
      `select from pg_stat_activity where datname = current_database() and application_name like $1
        and wait_event_type = 'Lock' and query like '%insert into requests%'`,
      applicationName,
    );
  return {
    caught: (applicationName = '%') =>
      expect.poll(() => held(applicationName), { intervals: [10] }).not.toEqual([]),
    release: () => holder.query('commit').finally(() => holder.release()),
  };
}
