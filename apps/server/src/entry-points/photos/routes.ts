import { fields, PHOTO_SIZES, photoPath, Refusal } from '@crop-pool/core';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { requireAccount } from '../../subjects/accounts/accounts';
import { farmerCaller } from '../http/callers';
import type { RouteRule } from '../http/route-rules';
import type { Services } from '../../foundation/services/services';
import { showPhoto } from '../../sale/actions/show-photo';
import { visiblePhoto } from '../../sale/photos/access';
import { addUploadRoutes } from './upload-routes';

const address = z.object({ poolId: fields.uuid, sackId: fields.sackId, size: z.enum(PHOTO_SIZES) });
const rule: RouteRule = {
  who: 'member',
  summary: 'A WebP copy of your own photo, or of one given to you to grade',
};

export async function addPhotoRoutes(app: FastifyInstance, services: Services): Promise<void> {
  await app.register(async (scope) => addUploadRoutes(scope, services));

  app.get(photoPath(':poolId', ':sackId', ':size'), { config: { rule } }, async (request, reply) => {
    const caller = farmerCaller(services, request);
    await requireAccount(services.db.sql, caller);
    const asked = address.safeParse(request.params).data;
    const photo = asked && (await visiblePhoto(services.db.sql, { ...caller, ...asked }, asked.sackId));
    // One answer for "no such sack" and "not for you", so that it tells nothing.
    if (!photo) throw new Refusal('not_found');
    const copy = await showPhoto(services, photo, asked.size);
    return reply.type('image/webp').send(copy);
  });
}
