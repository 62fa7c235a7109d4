import { fields, LIMITS, Refusal, uploadPath } from '@crop-pool/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { parseInput } from '../http/parse-input';
import { byteCount } from '../../foundation/photos/disk';
import type { BodyReader } from './body-reader';
import type { PhotoKey, PhotoStorage, UploadKey } from '../../foundation/photos/layout';
import { findUpload, withProgress, type Progress, type Upload } from '../../foundation/photos/uploads';
import { appendToUpload, createUpload } from '../../sale/photos/receive';

// tus 1.0 with creation-with-upload: https://tus.io/protocols/resumable-upload

const bytes = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);
const unsupported = z.never('is not supported').optional();
const continuation = z.object({ 'upload-offset': bytes });
const creation = z.object({
  'upload-length': bytes,
  'upload-defer-length': unsupported,
  'upload-concat': unsupported,
});
const photoKey = z.object({ poolId: fields.uuid, entryId: fields.uuid });

/** A creation names its photo in its metadata, and later requests in their address. */
export function namedPhoto({ method, headers, params }: FastifyRequest): PhotoKey {
  if (method !== 'POST') return parseInput(photoKey, params);
  const pairs = [...String(headers['upload-metadata']).matchAll(/([^\s,]+) ([^,]*)/g)];
  const metadata = pairs.map(([, name, base64 = '']) => [name, String(Buffer.from(base64, 'base64'))]);
  return parseInput(photoKey, Object.fromEntries(metadata));
}

/** A request that has been authorised. */
interface TusCall extends Pick<BodyReader, 'pieces'> {
  storage: PhotoStorage;
  key: UploadKey;
  reply: FastifyReply;
  /** Counts bytes against the farmer's quota. Throws if it is used up. */
  spend(bytes: number): Promise<void>;
}

/** In tus this status means "ask for the offset again". */
const CONFLICT = 409;

async function receive(
  { storage, pieces, reply, spend }: TusCall,
  upload: Upload,
  offset: number,
): Promise<void> {
  for await (const piece of pieces) {
    const end = offset + byteCount(piece);
    if (end > upload.lengthBytes) throw new Refusal('invalid_request', 'more bytes than upload-length');
    await spend(end - offset);
    if (!(await appendToUpload(storage, upload, offset, piece))) return void reply.code(CONFLICT);
    offset = end;
  }
  reply.header('upload-offset', offset);
}

async function existingUpload({ storage, key }: TusCall): Promise<Upload & Progress> {
  const named = await findUpload(storage.paths, key);
  const upload = named && (await withProgress(named));
  if (!upload) throw new Refusal('not_found');
  return upload;
}

/** Each sets the status and headers of its answer. */
export const TUS_METHODS = {
  async POST(call: TusCall): Promise<void> {
    const { storage, key, reply } = call;
    const lengthBytes = parseInput(creation, reply.request.headers)['upload-length'];
    if (lengthBytes > LIMITS.photoBytes) throw new Refusal('photo_too_large');
    const upload = await createUpload(storage, key, lengthBytes);
    if (!upload) return void reply.code(CONFLICT);
    reply.code(201).header('location', uploadPath(key.poolId, key.entryId));
    await receive(call, upload, 0);
  },

  async HEAD(call: TusCall): Promise<void> {
    const { reply } = call;
    const upload = await existingUpload(call);
    // A phone asks this before it tries again, so it hears of a quota without paying for another slice.
    if (upload.receivedBytes < upload.lengthBytes) await call.spend(0);
    reply.headers({ 'upload-offset': upload.receivedBytes, 'upload-length': upload.lengthBytes });
  },

  async PATCH(call: TusCall): Promise<void> {
    const offset = parseInput(continuation, call.reply.request.headers)['upload-offset'];
    const upload = await existingUpload(call);
    if (offset !== upload.receivedBytes) return void call.reply.code(CONFLICT);
    call.reply.code(204);
    await receive(call, upload, offset);
  },
};
