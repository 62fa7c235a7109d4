import compress from '@fastify/compress';
import cors from '@fastify/cors';
import { LIMITS, MINUTE_MS, Refusal, SECOND_MS, SERVER_TIME_HEADER } from '@crop-pool/core';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import type { Services } from '../../foundation/services/services';
import { refuse } from './refusals';
import { limitBodyTime } from './body-time-limit';

export interface HttpOptions {
  /** Origins whose pages may call the API. Phones need none. */
  corsOrigins?: (string | RegExp)[];
  /** Addresses or ranges, parted by commas, whose X-Forwarded-For is believed. */
  trustProxy?: string;
  /** How long a request's headers may take to arrive, and then its body, unless it is a photo. */
  arrivalLimitMs?: number;
}

const EXPOSED_HEADERS = [SERVER_TIME_HEADER, 'retry-after', 'location', 'upload-offset', 'upload-length'];

/** Fastify with what every route shares, and no routes yet. */
export async function createApp(
  { clock, metrics, log }: Services,
  options: HttpOptions,
): Promise<FastifyInstance> {
  const { arrivalLimitMs = 30 * SECOND_MS } = options;
  const app = Fastify({
    http: { headersTimeout: arrivalLimitMs, connectionsCheckingInterval: arrivalLimitMs / 10 },
    loggerInstance: log,
    // Fastify's own log lines include the URL, and buyers' URLs include tokens.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustProxy ?? 'loopback',
    bodyLimit: LIMITS.bodyBytes,
    exposeHeadRoutes: false,
    // This limits idle time and not total time, since an upload over 2G can take many minutes.
    connectionTimeout: 2 * MINUTE_MS,
    frameworkErrors: (_error, _request, reply) => refuse(reply, new Refusal('not_found')),
  });
  // Reading the address makes Node cache it. Otherwise rate limits could not get it once the sender has hung up.
  app.server.on('connection', (socket) => void socket.remoteAddress);
  limitBodyTime(app, arrivalLimitMs);
  app.setErrorHandler((error, _request, reply) => refuse(reply, error));
  app.setNotFoundHandler((_request, reply) => refuse(reply, new Refusal('not_found')));

  app.addHook('onRequest', (_request, reply, done) => {
    reply.header(SERVER_TIME_HEADER, clock.nowMs()).header('cache-control', 'no-store');
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    const line = {
      route: `${request.method} ${request.routeOptions.url ?? '(none)'}`,
      status: reply.statusCode,
    };
    metrics.requestSeconds.observe(line, reply.elapsedTime / SECOND_MS);
    request.log.info({ ...line, elapsedMs: Math.round(reply.elapsedTime) }, 'answered');
    done();
  });

  // Most of a pool's updates are under the default threshold of 1 KB, and still shrink by about a third.
  await app.register(compress, { encodings: ['br', 'gzip'], threshold: 256, globalDecompression: false });
  if (options.corsOrigins?.length) {
    const methods = ['GET', 'HEAD', 'POST', 'PATCH'];
    await app.register(cors, {
      origin: options.corsOrigins,
      methods,
      exposedHeaders: EXPOSED_HEADERS,
      maxAge: 7200,
      // The upload routes give their own answer to OPTIONS.
      strictPreflight: false,
      preflightContinue: true,
    });
  }
  return app;
}
