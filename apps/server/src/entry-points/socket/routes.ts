import { LIVE_PATH, SECOND_MS } from '@crop-pool/core';
import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { addressOf } from '../http/callers';
import type { Services } from '../../foundation/services/services';
import { serveSocket } from './connection';
import { Hub } from './hub';
import { listen } from './listener';

const CHECK_INTERVAL_MS = 10 * SECOND_MS;
const MAX_MESSAGE_BYTES = 2048;

export async function addLiveRoute(app: FastifyInstance, services: Services): Promise<void> {
  const { limiter, log, metrics } = services;
  const hub = new Hub(services);
  const socketChecks = new Set<() => void>();
  const deliverMissed = (): void =>
    void hub.deliverMissed().catch((err: unknown) => log.warn({ err }, 'cannot check for missed updates'));

  const stopListening = listen(services, {
    announcement: (each) => hub.deliver(each),
    listening: deliverMissed,
  });
  const timer = setInterval(() => {
    for (const check of socketChecks) check();
    deliverMissed();
  }, CHECK_INTERVAL_MS);
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await stopListening();
  });

  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
  });
  app.get(
    LIVE_PATH,
    {
      websocket: true,
      config: {
        rule: { who: 'member', summary: 'WebSocket: say hello with a token, then subscribe to pool-{id}' },
      },
      onRequest: async (request) => limiter.take('socketsByAddress', addressOf(request)),
    },
    (socket) => {
      const check = serveSocket(services, hub, socket);
      metrics.openSockets.set(socketChecks.add(check).size);
      socket.on('close', () => {
        socketChecks.delete(check);
        metrics.openSockets.set(socketChecks.size);
      });
    },
  );
}
