import { CHANNEL_PREFIX, CLOSE_CODES, HEARTBEAT_MS, phoneMessage, Refusal } from '@crop-pool/core';
import type { PhoneMessage, ProblemCode, ServerMessage } from '@crop-pool/core';
import type { WebSocket } from '@fastify/websocket';
import { requireAccount } from '../../subjects/accounts/accounts';
import { asRefusal } from '../http/refusals';
import type { Services } from '../../foundation/services/services';
import type { Hub, Subscriber } from './hub';

const SILENCE_LIMIT_MS = 3 * HEARTBEAT_MS;
const TRY_AGAIN_LATER = 1013;
const CLOSE_CODE_FOR: Partial<Record<ProblemCode, number>> = {
  invalid_request: CLOSE_CODES.malformed,
  unauthenticated: CLOSE_CODES.unauthenticated,
  rate_limited: CLOSE_CODES.rateLimited,
};

function readMessage(text: string): PhoneMessage {
  try {
    return phoneMessage.parse(JSON.parse(text));
  } catch {
    throw new Refusal('invalid_request');
  }
}

/** Serves one phone's socket. Returns a check to run now and then, which closes it if it is silent or expired. */
export function serveSocket(services: Services, hub: Hub, socket: WebSocket): () => void {
  const { clock, db, limiter, log, tokens } = services;
  const poolIds = new Set<string>();
  let subscriber: Subscriber | null = null;
  let expiresAtMs = Infinity;
  let heardAtMs = performance.now();

  function fail(error: unknown): void {
    const { code } = asRefusal(error, log);
    socket.close(CLOSE_CODE_FOR[code] ?? TRY_AGAIN_LATER, code);
  }

  function closeIfExpired(): boolean {
    const expired = expiresAtMs <= clock.nowMs();
    if (expired) fail(new Refusal('unauthenticated'));
    return expired;
  }

  function send(message: ServerMessage): void {
    if (closeIfExpired()) return;
    socket.send(JSON.stringify(message));
    if (message.type !== 'unsubscribed' || !subscriber) return;
    poolIds.delete(message.poolId);
    // The membership may have ended because the account was deleted. If so, close the socket.
    requireAccount(db.sql, subscriber).catch(fail);
  }

  async function receive(text: string): Promise<void> {
    const message = readMessage(text);
    heardAtMs = performance.now();
    if (message.type === 'hello') {
      if (subscriber) throw new Refusal('invalid_request');
      const session = tokens.read(message.token);
      limiter.take('socketsByFarmer', session.accountId);
      expiresAtMs = session.expiresAtMs;
      subscriber = { accountId: session.accountId, farmerId: session.farmerId, send };
      return requireAccount(db.sql, session);
    }
    if (!subscriber) throw new Refusal('unauthenticated');
    limiter.take('requestsByFarmer', subscriber.accountId);
    if (message.type === 'ping') return send({ type: 'pong' });
    const poolId = message.channel.slice(CHANNEL_PREFIX.length);
    poolIds.add(poolId);
    await hub.subscribe(poolId, subscriber);
  }

  socket.on('message', (data) => void receive(String(data)).catch(fail));
  socket.on('close', () => {
    if (subscriber) for (const poolId of poolIds) hub.unsubscribe(poolId, subscriber);
  });
  return () => {
    if (performance.now() - heardAtMs > SILENCE_LIMIT_MS) socket.terminate();
    else closeIfExpired();
  };
}
