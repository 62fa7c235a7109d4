import type { IncomingMessage } from 'node:http';
import type { FastifyInstance } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route checks its caller before it reads the body, which may then take any time. */
    takesSlowBody?: true;
  }
}

/** Cuts a request whose body is still arriving after `limitMs`. Node's own `requestTimeout` would cut uploads too. */
export function limitBodyTime(app: FastifyInstance, limitMs: number): void {
  function cutIfUnfinished(request: IncomingMessage): void {
    const timer = setTimeout(() => request.complete || request.socket.destroy(), limitMs).unref();
    request.once('close', () => clearTimeout(timer));
  }

  app.addHook('preParsing', ({ raw, routeOptions }, _reply, _body, done) => {
    if (raw.method !== 'GET' && !routeOptions.config.takesSlowBody) cutIfUnfinished(raw);
    done();
  });
  // After an early answer, such as a refusal, Node goes on reading the body.
  app.server.on('request', (request, response) =>
    response.once('finish', () => request.complete || request.destroyed || cutIfUnfinished(request)),
  );
}
