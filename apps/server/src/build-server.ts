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
import { loadRestores } from './foundation/services/restores';
import { noticeRestore } from './sale/restore/notice-restore';
import { repeatDeletions } from './sale/restore/repeat-deletions';
import { advanceDuePools } from './sale/stages/deadlines';
import type { Services } from './foundation/services/services';
import { claimDirectory } from './foundation/photos/directory-mark';
import { using } from './foundation/settings';

export type ServerOptions = Omit<ServiceOptions, 'restores'> & HttpOptions;

export interface Server {
  /** Closing it stops the jobs and live updates too. */
  app: FastifyInstance;
  services: Services;
  routes: Route[];
  /** Resolves with its address. Only then do jobs and uptime start, since a process that cannot listen serves nobody. */
  listen(address: { port: number; host: string }): Promise<string>;
  /** Applies every deadline that has passed, without waiting for its timer. */
  advanceDuePools(): Promise<void>;
}

export async function buildServer(options: ServerOptions): Promise<Server> {
  const backupAtMs = await noticeRestore(options.db, options.clock.nowMs());
  const services = createServices({ ...options, restores: await loadRestores(options.db.sql) });
  if (backupAtMs !== null) {
    const details = { event: 'restored', backupAt: new Date(backupAtMs) };
    services.log.warn(
      details,
      'the database was restored from a backup. Phones will resend what came after it',
    );
  }
  await using('PHOTO_DIR', () => claimDirectory(services.photos.paths, services.db.sql));
  await repeatDeletions(services);
  const app = await createApp(services, options);
  const routes = collectRoutes(app);

  await addLiveRoute(app, services);
  addApiRoutes(app, services);
  await addPhotoRoutes(app, services);
  await addPages(app, services);
  addMonitoring(app, services);

  // Made when first asked for, since it takes longer than the rest of the start.
  let document: object | undefined;
  app.get(
    '/openapi.json',
    { config: { rule: { who: 'anyone', summary: 'This API' } } },
    async () => (document ??= openApiDocument(routes, services.publicUrl)),
  );

  let stopWorker: (() => Promise<void>) | undefined;
  const listen: Server['listen'] = async (address) => {
    const url = await using('PORT or HOST', () => app.listen(address));
    stopWorker = await startWorker(services);
    return url;
  };
  app.addHook('onClose', async () => {
    await stopWorker?.();
    await closeServices(services);
  });
  return { app, services, routes, listen, advanceDuePools: () => advanceDuePools(services) };
}
