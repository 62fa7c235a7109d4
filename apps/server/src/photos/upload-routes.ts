import { COMMANDS, fields, Refusal, uploadPath, UPLOADS_PATH } from '@crop-pool/core';
import { Metadata, TUS_RESUMABLE } from '@tus/server';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { farmerCaller, type FarmerCaller } from '../accounts/callers';
import type { Services } from '../services';
import { uploadProblem } from './access';
import { takeIn, type Intake } from './intake';
import type { PhotoKey } from './layout';
import { createTus } from './tus';

const ROUTES = [
  { method: 'POST', url: UPLOADS_PATH, summary: "Start a photo's upload (tus 1.0)" },
  { method: 'HEAD', url: uploadPath(':poolId', ':entryId'), summary: 'How much of an upload has arrived' },
  { method: 'PATCH', url: uploadPath(':poolId', ':entryId'), summary: 'Carry on with an upload' },
] as const;

// The library's other headers are CORS for every origin, and bytes that a phone would pay for with each slice.
const ANSWER_HEADERS = ['location', 'upload-offset', 'upload-length'];

const photoKey = z.object({ poolId: fields.uuid, entryId: fields.uuid });

function namedPhoto({ method, headers, params }: FastifyRequest): PhotoKey {
  try {
    return photoKey.parse(method === 'POST' ? Metadata.parse(String(headers['upload-metadata'])) : params);
  } catch {
    throw new Refusal('invalid_request', 'an upload is named by its poolId and entryId');
  }
}

/** Call in a scope of its own: it turns the parsing of bodies off. */
export function addUploadRoutes(scope: FastifyInstance, services: Services): void {
  const { db, clock, limiter, photos, publicUrl } = services;
  const tus = createTus(photos);

  async function answer(request: FastifyRequest, caller: FarmerCaller, intake: Intake): Promise<Response> {
    const { method, headers } = request;
    const key = { ...namedPhoto(request), accountId: caller.accountId };
    const problem = await uploadProblem(db.sql, key, clock.nowMs());
    if (problem) throw new Refusal(problem);
    if (method === 'POST') {
      limiter.take('uploadsByFarmer', caller.accountId);
      limiter.take('uploadsByAddress', caller.address);
    }
    const body = method === 'HEAD' ? null : intake.pieces;
    const init = { method, headers: headers as Record<string, string>, body, duplex: 'half' as const };
    return tus(new Request(publicUrl + UPLOADS_PATH, init), { key, giveWay: intake.stop });
  }

  async function handler(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
    reply.header('tus-resumable', TUS_RESUMABLE);
    const caller = farmerCaller(services, request);
    const intake = takeIn(request.raw);
    const { status, headers } = await answer(request, caller, intake).finally(intake.stop);
    for (const name of ANSWER_HEADERS) if (headers.has(name)) reply.header(name, headers.get(name));
    return reply.code(status).send();
  }

  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _body, done) => done(null));
  const { who, stages } = COMMANDS.seal;
  for (const { method, url, summary } of ROUTES) {
    scope.route({ method, url, handler, config: { rule: { who, stages, summary } } });
  }
}
