import { METHODS } from 'node:http';
import { LIMITS, Refusal, UPLOADS_PATH } from '@crop-pool/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const TUS_VERSION = '1.0.0';
const BODY_TYPE = 'application/offset+octet-stream';

/** The two faults for which tus names a status of its own. */
function faultOf({ method, headers }: FastifyRequest): { status: number; message: string } | null {
  if (method === 'OPTIONS') return null;
  if (headers['tus-resumable'] !== TUS_VERSION)
    return { status: 412, message: `tus-resumable: must be ${TUS_VERSION}` };
  const hasBody =
    method === 'PATCH' || Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
  if (!hasBody || headers['content-type'] === BODY_TYPE) return null;
  return { status: 415, message: `content-type: must be ${BODY_TYPE}` };
}

/** What tus asks of every request in this scope, whichever upload it is about. */
export function addTusHandshake(scope: FastifyInstance): void {
  // For clients that cannot send PATCH. The method changes before routing, so the same rules apply.
  scope.server.prependListener('request', (request) => {
    const method = request.headers['x-http-method-override'];
    if (typeof method === 'string' && request.url?.startsWith(UPLOADS_PATH) && METHODS.includes(method)) {
      request.method = method;
    }
  });

  scope.addHook('onRequest', (request, reply, done) => {
    reply.header('tus-resumable', TUS_VERSION);
    const fault = faultOf(request);
    if (!fault) return done();
    reply
      .code(fault.status)
      .header('tus-version', TUS_VERSION)
      .send(new Refusal('invalid_request', fault.message).body);
  });

  const abilities = {
    'tus-version': TUS_VERSION,
    'tus-extension': 'creation,creation-with-upload',
    'tus-max-size': LIMITS.photoBytes,
  };
  scope.options(`${UPLOADS_PATH}*`, (_request, reply) => reply.code(204).headers(abilities).send());
}
