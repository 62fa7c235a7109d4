import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { closeServices, createServices, type ServiceOptions } from './create-services';
import { addApiRoutes } from './http/api-routes';
import { createApp, type HttpOptions } from './http/app';
import { openApiDocument } from './http/openapi';
import { collectRoutes, type Route } from './http/route-rules';
import { startWorker } from './jobs/worker';
import { addLiveRoute } from './live/routes';
import { addPages } from './pages/routes';
import { addPhotoRoutes } from './photos/routes';
import { advanceDuePools } from './pools/deadlines';
import type { Services } from './services';

export type ServerOptions = ServiceOptions & HttpOptions;

export interface Server {
  /** Not yet listening. Closing it stops the jobs and live updates too. */
  app: FastifyInstance;
  services: Services;
  routes: Route[];
  /** Applies every deadline that has passed, without waiting for its timer. */
  advanceDuePools(): Promise<void>;
}

export async function buildServer(options: ServerOptions): Promise<Server> {
  const services = await createServices(options);
  const app = await createApp(services, options);
  const routes = collectRoutes(app);

  await addLiveRoute(app, services);
  addApiRoutes(app, services);
  await addPhotoRoutes(app, services);
  await addPages(app, services);

  app.get(
    '/healthz',
    { config: { rule: { who: 'anyone', summary: 'Whether the database answers' } } },
    async () => {
      await sql`select`.execute(services.db.sql);
      return { status: 'ok' };
    },
  );
  const document = openApiDocument(routes, services.publicUrl);
  app.get(
    '/openapi.json',
    { config: { rule: { who: 'anyone', summary: 'This API' } } },
    async () => document,
  );

  const worker = await startWorker(services);
  app.addHook('onClose', async () => {
    await worker.stop();
    await closeServices(services);
  });
  return { app, services, routes, advanceDuePools: () => advanceDuePools(services) };
}
