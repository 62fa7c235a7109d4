import type { FastifyInstance } from 'fastify';
import { addMonitoring } from './entry-points/api/monitoring';
import { closeServices, createServices, type ServiceOptions } from './foundation/services/create-services';
import { addApiRoutes } from './entry-points/api/routes';
import { createApp, type HttpOptions } from './entry-points/http/app';
import { openApiDocument } from './entry-points/api/openapi';
import { collectRoutes, type Route } from './entry-points/http/route-rules';
import { startWorker } from './entry-points/jobs/worker';
import { addLiveRoute } from './entry-points/socket/routes';
import { addPages } from './entry-points/pages/routes';
import { addPhotoRoutes } from './entry-points/photos/routes';
import { advanceDuePools } from './sale/stages/deadlines';
import type { Services } from './foundation/services/services';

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
  addMonitoring(app, services);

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
