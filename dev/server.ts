import { APP_SCHEME } from '@crop-pool/core';
import { buildServer, migrate, openDatabase } from '@crop-pool/server';
import { APP_ORIGINS, APP_URL, SERVER_PORT, SERVER_URL } from './addresses';
import { addControlRoutes } from './control-routes';
import { createMovableClock } from './movable-clock';
import { startPractice, type Practice } from './practice/practice';
import { loadState, PHOTO_DIR, saveState } from './saved-state';

/** The real server with a movable clock, the panel's routes and practice neighbours. */
export async function startDevServer(databaseUrl: string): Promise<Pick<Practice, 'status' | 'stop'>> {
  const { secret, clockOffsetMs } = loadState();
  const clock = createMovableClock(clockOffsetMs);
  const db = openDatabase(databaseUrl);
  await migrate(db);
  const { app, advanceDuePools } = await buildServer({
    db,
    clock,
    photoDir: PHOTO_DIR,
    push: null,
    jwtSecret: secret,
    publicUrl: SERVER_URL,
    corsOrigins: APP_ORIGINS,
    logger: { level: 'warn' },
  });

  addControlRoutes(app, {
    status: async (input) => (await practice).status(input),
    addNeighbours: async (input) => (await practice).addNeighbours(input),
    acceptBestBid: async (input) => (await practice).acceptBestBid(input),
    async jumpClock({ toMs }) {
      clock.jumpTo(toMs);
      saveState({ secret, clockOffsetMs: clock.offsetMs() });
      await advanceDuePools();
      return {};
    },
  });

  // A browser has no app to hand an invitation's link to, so the link leads to the app's web address.
  app.addHook('onSend', async (_request, _reply, payload) =>
    typeof payload === 'string' ? payload.replace(`href="${APP_SCHEME}://`, `href="${APP_URL}/`) : payload,
  );

  const practice = app
    .listen({ port: SERVER_PORT, host: '127.0.0.1' })
    .then(() => startPractice({ serverUrl: SERVER_URL, secret }));
  const { status, stop } = await practice;

  return {
    status,
    async stop() {
      await stop();
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await db.close();
    },
  };
}
