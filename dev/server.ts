import { APP_SCHEME } from '@crop-pool/core';
import { layoutOf, migrate, openDatabase, writeMark, type Server } from '@crop-pool/server';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { addControlRoutes } from './control-routes';
import type { Instance } from './instance';
import { createMovableClock, serve } from './kit';
import { startPractice, type Practice } from './practice/practice';
import { loadState, saveState } from './saved-state';

/** The real server with a movable clock, the panel's routes and practice neighbours. */
export async function startDevServer(
  { serverPort, serverUrl, appUrl, appOrigins, dataDir }: Instance,
  databaseUrl: string,
): Promise<Pick<Practice, 'status' | 'stop'>> {
  const [photoDir, stateFile] = [join(dataDir, 'photos'), join(dataDir, 'dev.json')];
  mkdirSync(photoDir, { recursive: true });
  const { secret, clockOffsetMs } = loadState(stateFile);
  const clock = createMovableClock(clockOffsetMs);
  const db = openDatabase(databaseUrl);
  await migrate(db);
  // The database outlives a checkout, so a fresh one starts without the earlier photos.
  await writeMark(layoutOf(photoDir), db.sql);

  function addDevTools({ app, advanceDuePools }: Server): void {
    addControlRoutes(app, appOrigins, {
      status: async (input) => (await practice).status(input),
      addNeighbours: async (input) => (await practice).addNeighbours(input),
      acceptBestBid: async (input) => (await practice).acceptBestBid(input),
      async jumpClock({ toMs }) {
        clock.jumpTo(toMs);
        saveState(stateFile, { secret, clockOffsetMs: clock.offsetMs() });
        await advanceDuePools();
        return {};
      },
    });
    // A browser has no installed app to open, so an invitation's link leads to the app's web address.
    app.addHook('onSend', async (_request, _reply, payload) =>
      typeof payload === 'string' ? payload.replace(`href="${APP_SCHEME}://`, `href="${appUrl}/`) : payload,
    );
  }

  const server = serve({
    db,
    clock,
    photoDir,
    port: serverPort,
    jwtSecret: secret,
    publicUrl: serverUrl,
    corsOrigins: appOrigins,
    beforeListen: addDevTools,
  });
  const practice = server.then(() => startPractice({ serverUrl, secret }));
  const { status, stop } = await practice;

  return {
    status,
    async stop() {
      await stop();
      await (await server).stop();
      await db.close();
    },
  };
}
