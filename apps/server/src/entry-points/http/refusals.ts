import { PROBLEMS, Refusal } from '@crop-pool/core';
import type { FastifyBaseLogger, FastifyReply } from 'fastify';
import { RateLimited } from '../../foundation/services/limiter';

// PostgreSQL's classes for a lost connection, a deadlock, a lack of resources and a shutdown, and its code for a
// statement that a migration has outdated; then the system's.
const PASSING_CODE =
  /^(08|25P03|40|53|57|0A000|E(CONN|PIPE|TIMEDOUT|HOST|NET|NOSPC|DQUOT|FBIG|MFILE|ROFS|IO))/;
// pg gives these no code.
const PASSING_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

/** What to tell the caller about any failure. One that is the server's own is logged. */
export function asRefusal(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) return error;
  const {
    statusCode = 500,
    code = '',
    message = '',
    constraint = '',
  } = error as { statusCode?: number; code?: string; message?: string; constraint?: string };
  // The farmer deleted their data while this request was under way.
  if (constraint.endsWith('account_id_fkey')) return new Refusal('unauthenticated');
  if (statusCode === 413) return new Refusal('body_too_large');
  if (statusCode < 500) return new Refusal('invalid_request', message);
  log.error({ err: error }, 'a request failed');
  return new Refusal(PASSING_CODE.test(code) || PASSING_MESSAGE.test(message) ? 'unavailable' : 'internal');
}

export function setRefusalStatus(reply: FastifyReply, refusal: Refusal): FastifyReply {
  if (refusal instanceof RateLimited) reply.header('retry-after', refusal.retryAfterSeconds);
  return reply.code(PROBLEMS[refusal.code].status);
}

export function refuse(reply: FastifyReply, error: unknown): void {
  const refusal = asRefusal(error, reply.log);
  setRefusalStatus(reply, refusal).type('application/json').send(refusal.body);
}
