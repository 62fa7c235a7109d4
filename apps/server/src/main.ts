import { mkdtemp, rmdir } from 'node:fs/promises';
import { join } from 'node:path';
import { SECOND_MS } from '@crop-pool/core';
import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, type Registry } from 'prom-client';
import { buildServer } from './build-server';
import { openDatabase } from './foundation/db/database';
import { migrate } from './foundation/db/migrate';
import { createExpoPush } from './foundation/push/push-sender';
import { readSettings, serverSettings, SettingError, using } from './foundation/settings';
import { siteSettings } from './foundation/site-settings';

/** Long enough for any command. An upload that is cut after it resumes on another process. */
const DRAIN_MS = 10 * SECOND_MS;
/** A stalled database would hold a shutdown for ever. Ending at any point loses nothing that was acknowledged. */
const EXIT_MS = DRAIN_MS + 4 * SECOND_MS;

function metricsApp(registry: Registry): FastifyInstance {
  collectDefaultMetrics({ register: registry });
  return Fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}

async function main(): Promise<void> {
  const settings = readSettings(serverSettings, process.env);
  const site = readSettings(siteSettings, process.env);
  await using('TRUST_PROXY', () => Fastify({ trustProxy: settings.TRUST_PROXY }).close());
  const db = openDatabase(settings.DATABASE_URL);
  await using('DATABASE_URL', () => migrate(db));

  const { app, services, listen } = await buildServer({
    db,
    clock: { nowMs: Date.now },
    photoDir: settings.PHOTO_DIR,
    push: settings.EXPO_ACCESS_TOKEN ? createExpoPush({ accessToken: settings.EXPO_ACCESS_TOKEN }) : null,
    jwtSecret: settings.JWT_SECRET,
    publicUrl: settings.PUBLIC_URL,
    site,
    trustProxy: settings.TRUST_PROXY,
    logger: { level: settings.LOG_LEVEL },
  });
  await using('PHOTO_DIR', async () => rmdir(await mkdtemp(join(settings.PHOTO_DIR, 'probe-'))));
  const { METRICS_PORT: port, METRICS_HOST: host } = settings;
  if (port) {
    const metrics = metricsApp(services.metrics.registry);
    app.addHook('onClose', () => metrics.close());
    await using('METRICS_PORT or METRICS_HOST', () => metrics.listen({ port, host }));
  }
  const signalled = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const listening = listen({ port: settings.PORT, host: settings.HOST });

  const signal = await Promise.race([signalled, listening.then(() => signalled)]);
  app.log.info({ signal }, 'draining');
  setTimeout(() => {
    app.server.closeAllConnections();
    for (const socket of app.websocketServer.clients) socket.terminate();
  }, DRAIN_MS).unref();
  setTimeout(() => {
    app.log.error('stopped without finishing');
    process.exit(1);
  }, EXIT_MS).unref();
  await listening;
  await app.close();
  await db.close();
  app.log.info('stopped');
  // Log lines that nobody is reading would keep the process alive.
  setTimeout(() => process.exit(), SECOND_MS).unref();
}

main().catch((error: unknown) => {
  console.error(error instanceof SettingError ? error.message : error);
  process.exit(1);
});
