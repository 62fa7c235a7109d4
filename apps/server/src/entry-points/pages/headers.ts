import { hash } from 'node:crypto';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import { STYLES } from './ui/styles';

/** A buyer's address is their key, so it must reach no script, no other site and no search engine. */
export async function addPageHeaders(scope: FastifyInstance): Promise<void> {
  await scope.register(helmet, {
    // Helmet's default policy upgrades requests to HTTPS, which breaks a plain-HTTP host.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: [`'sha256-${hash('sha256', STYLES, 'base64')}'`],
        imgSrc: ["'self'", 'data:'],
        formAction: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    xFrameOptions: { action: 'deny' },
    // These mean something only over TLS, which is the proxy's business. Without it, browsers log errors for them.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  scope.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-robots-tag', 'noindex, nofollow');
    done();
  });
}
