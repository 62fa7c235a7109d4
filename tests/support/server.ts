import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabase, type ServerOptions } from '@crop-pool/server';
import { createMovableClock, freePort, serve } from '../../dev/kit';
import { test as base } from './database';

export { expect } from '@playwright/test';
export { JWT_SECRET } from '../../dev/kit';

/** The real server in this process, on a migrated database, with a clock that the test can move. */
export async function startServer(
  databaseUrl: string,
  photoDir: string,
  options: Partial<ServerOptions> = {},
) {
  const db = openDatabase(databaseUrl);
  const clock = createMovableClock();
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const logLines: string[] = [];

  const start = () =>
    serve({
      db,
      clock,
      photoDir,
      port,
      corsOrigins: [/^http:\/\/(localhost|127\.0\.0\.1):\d+$/],
      logger: { level: 'debug', stream: { write: (line) => void logLines.push(line) } },
      ...options,
    });

  const server = {
    url,
    port,
    databaseUrl,
    photoDir,
    db,
    clock,
    logLines,
    built: await start(),
    /** Runs SQL and returns its rows. */
    rows: async (text: string, ...values: unknown[]) => (await db.pool.query(text, values)).rows,
    /** Moves the clock and lets every deadline up to there fire. */
    async jumpTo(atMs: number) {
      clock.jumpTo(atMs);
      await server.built.advanceDuePools();
    },
    stop: (): Promise<void> => server.built.stop(),
    /** After `stop`: the same address, database and photos. */
    async start() {
      server.built = await start();
    },
    /** Unlike `jumpTo`, this is downtime. */
    async downUntil(atMs: number) {
      await server.stop();
      clock.jumpTo(atMs);
      await server.start();
    },
    async close() {
      await server.stop();
      await db.close();
    },
  };
  return server;
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

interface Fixtures {
  photoDir: string;
  serverOptions: Partial<ServerOptions>;
  server: TestServer;
}

export const test = base.extend<Fixtures>({
  async photoDir({}, use) {
    const dir = await mkdtemp(join(tmpdir(), 'crop-pool-photos-'));
    await use(dir);
    // A stopping server does not wait for a copy whose caller has gone, so one may still be written.
    await rm(dir, { recursive: true, force: true, maxRetries: 5 });
  },
  serverOptions: [{}, { option: true }],
  async server({ databaseUrl, photoDir, serverOptions }, use, testInfo) {
    const server = await startServer(databaseUrl, photoDir, serverOptions);
    await use(server);
    const errors = server.logLines.filter((line) => JSON.parse(line).level >= 50);
    if (testInfo.status !== testInfo.expectedStatus && errors.length)
      console.error(errors.slice(0, 5).join(''));
    await server.close();
  },
});
