import { mkdir, mkdtemp, rmdir } from 'node:fs/promises';
import { join } from 'node:path';
import { SECOND_MS } from '@crop-pool/core';
import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, type Registry } from 'prom-client';
import { buildServer } from './build-server';
import { openDatabase } from './foundation/db/database';
import { migrate } from './foundation/db/migrate';
import { createExpoPush } from './foundation/push/push-sender';
import { readSettings, serverSettings, SettingError, using } from './foundation/settings';

/** Long enough for any command. An upload that is cut after it resumes on another process. */
const DRAIN_MS = 10 * SECOND_MS;

function metricsApp(registry: Registry): FastifyInstance {
  collectDefaultMetrics({ register: registry });
  return Fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}

async function main(): Promise<void> {
  const settings = readSettings(serverSettings, process.env);
  await using('TRUST_PROXY', () => Fastify({ trustProxy: settings.TRUST_PROXY }).close());
  await using('PHOTO_DIR', async () => {
    await mkdir(settings.PHOTO_DIR, { recursive: true, mode: 0o700 });
    await rmdir(await mkdtemp(join(settings.PHOTO_DIR, 'probe-')));
  });
  const db = openDatabase(settings.DATABASE_URL);
  await using('DATABASE_URL', () => migrate(db));

  const { app, services } = await buildServer({
    db,
    clock: { nowMs: Date.now },
    photoDir: settings.PHOTO_DIR,
    push: settings.EXPO_ACCESS_TOKEN ? createExpoPush({ accessToken: settings.EXPO_ACCESS_TOKEN }) : null,
    jwtSecret: settings.JWT_SECRET,
    publicUrl: settings.PUBLIC_URL,
    trustProxy: settings.TRUST_PROXY,
    logger: { level: settings.LOG_LEVEL },
  });
  const { METRICS_PORT: port, METRICS_HOST: host } = settings;
  if (port) {
    const metrics = metricsApp(services.metrics.registry);
    app.addHook('onClose', () => metrics.close());
    await using('METRICS_PORT or METRICS_HOST', () => metrics.listen({ port, host }));
  }
  const signalled = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  await using('PORT or HOST', () => app.listen({ port: settings.PORT, host: settings.HOST }));

  app.log.info({ signal: await signalled }, 'draining');
  setTimeout(() => {
    app.server.closeAllConnections();
    for (const socket of app.websocketServer.clients) socket.terminate();
  }, DRAIN_MS).unref();
  await app.close();
  await db.close();
  app.log.info('stopped');
}

main().catch((error: unknown) => {
  console.error(error instanceof SettingError ? error.message : error);
  process.exit(1);
});
