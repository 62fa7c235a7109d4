import { PROBLEMS, Refusal } from '@crop-pool/core';
import type { FastifyBaseLogger, FastifyReply } from 'fastify';
import { RateLimited } from '../../foundation/services/limiter';

// PostgreSQL's codes for a lost connection, a read-only database, a deadlock, a lack of resources, a lock's timeout
// and a shutdown, then the operating system's codes for network and disk faults.
const TEMPORARY_CODE =
  /^(08|25P03|25006|40|53|55P03|57|E(CONN|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_AGAIN|NODEV|NOSPC|DQUOT|FBIG|MFILE|ROFS|IO))/;
// pg raises these errors without a code.
const TEMPORARY_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

/** Turns any error into the refusal that the caller gets, and logs it if the fault is the server's. */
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
  return new Refusal(
    TEMPORARY_CODE.test(code) || TEMPORARY_MESSAGE.test(message) ? 'unavailable' : 'internal',
  );
}

export function setRefusalStatus(reply: FastifyReply, refusal: Refusal): FastifyReply {
  if (refusal instanceof RateLimited) reply.header('retry-after', refusal.retryAfterSeconds);
  return reply.code(PROBLEMS[refusal.code].status);
}

export function refuse(reply: FastifyReply, error: unknown): void {
  const refusal = asRefusal(error, reply.log);
  setRefusalStatus(reply, refusal).type('application/json').send(refusal.body);
}
