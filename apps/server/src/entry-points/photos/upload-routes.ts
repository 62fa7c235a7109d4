import { COMMANDS, Refusal, uploadPath, UPLOADS_PATH } from '@crop-pool/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { farmerCaller } from '../http/callers';
import type { Services } from '../../foundation/services/services';
import { findUploader, uploadProblem } from '../../sale/photos/access';
import { readCurrent } from '../../sale/stages/deadlines';
import { readBody, type BodyReader } from './body-reader';
import { namedPhoto, TUS_METHODS } from './tus';
import { addTusHandshake } from './tus-handshake';

const ROUTES = [
  { method: 'POST', url: UPLOADS_PATH, summary: "Start a photo's upload (tus 1.0)" },
  { method: 'HEAD', url: uploadPath(':poolId', ':entryId'), summary: 'How much of an upload has arrived' },
  { method: 'PATCH', url: uploadPath(':poolId', ':entryId'), summary: 'Carry on with an upload' },
] as const;

/** Call in a scope of its own: it turns the parsing of bodies off. */
export function addUploadRoutes(scope: FastifyInstance, services: Services): void {
  const { db, limiter, photos: storage } = services;
  const newest = new Map<string, { body: BodyReader; done: Promise<void> }>();

  /** Stops any earlier request for the same upload, which may have stalled, lets it save its bytes, then serves this one. */
  async function replaceEarlierRequest(
    name: string,
    body: BodyReader,
    serve: () => Promise<void>,
  ): Promise<void> {
    const before = newest.get(name);
    before?.body.stop();
    const done = before ? before.done.then(serve, serve) : serve();
    newest.set(name, { body, done });
    await done.finally(() => {
      body.stop();
      if (newest.get(name)?.done === done) newest.delete(name);
    });
  }

  async function handler(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
    const caller = farmerCaller(services, request);
    const { accountId, address } = caller;
    const key = { ...namedPhoto(request), accountId };
    const body = readBody(request.raw);
    await replaceEarlierRequest(JSON.stringify(key), body, async () => {
      const problem = uploadProblem(await readCurrent(services, () => findUploader(db.sql, key)));
      if (problem) throw new Refusal(problem);
      if (request.method === 'POST') {
        limiter.take('uploadsByFarmer', accountId);
        limiter.take('uploadsByAddress', address);
      }
      await TUS_METHODS[request.method as keyof typeof TUS_METHODS]({
        storage,
        key,
        reply,
        pieces: body.pieces,
        spend: (bytes) => limiter.spend('photoBytes', caller, bytes),
      });
    });
    return reply.send();
  }

  addTusHandshake(scope);
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _body, done) => done(null));
  const { who, stages } = COMMANDS.attachPhoto;
  for (const { method, url, summary } of ROUTES) {
    scope.route({ method, url, handler, config: { takesSlowBody: true, rule: { who, stages, summary } } });
  }
}
