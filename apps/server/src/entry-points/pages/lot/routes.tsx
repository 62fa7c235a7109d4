import { accessProblem, fields, PHOTO_SIZES, Refusal } from '@crop-pool/core';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Services } from '../../../foundation/services/services';
import { draftForForm } from '../bid/browser-key';
import { newDraft } from '../bid/draft';
import { loadGrades, openLot, shownPhotos, shownSackIds } from '../../../sale/views/buyer-view';
import { knownBid } from '../shared/known-bid';
import { paths, type BuyerRoute } from '../shared/paths';
import { duringBidding, forBuyer } from '../shared/access-rules';
import { sendOn, sendPage, sendRefusal } from '../shared/send-page';
import { LotPage } from './lot-page';
import { GalleryPage, PhotoGonePage, PhotoPage } from './photo-pages';
import { ShutPage } from '../bid/shut-page';
import { showPhoto } from '../../../sale/actions/show-photo';

const pageNumber = z.coerce.number().int().min(1).catch(1);
const copyAddress = z.object({ sackId: fields.sackId, size: z.enum(PHOTO_SIZES) });

export function addLotRoutes(app: FastifyInstance, services: Services): void {
  const { sql } = services.db;

  app.get<BuyerRoute>(paths.lot(':token'), forBuyer('The lot and the bid form'), async (request, reply) => {
    const lot = await openLot(services, request.params.token);
    // The browser sends the lot's cookies only to the link as it was made.
    if (request.params.token !== lot.token) return sendOn(reply, paths.lot(lot.token));
    const bid = await knownBid(sql, request, lot);
    if (lot.stage !== 'bidding') return sendPage(reply, <ShutPage lot={lot} bid={bid} />);
    const [grades, sackIds] = await Promise.all([loadGrades(sql, lot), shownSackIds(sql, lot)]);
    const draft = draftForForm(reply, lot, newDraft(lot, bid));
    return sendPage(reply, <LotPage lot={lot} bid={bid} draft={draft} grades={grades} sackIds={sackIds} />);
  });

  app.get<BuyerRoute>(
    paths.gallery(':token'),
    duringBidding('A page of thumbnails'),
    async (request, reply) => {
      const lot = await openLot(services, request.params.token);
      if (lot.stage !== 'bidding') return sendRefusal(reply, <ShutPage lot={lot} />);
      const page = pageNumber.parse(request.query.page);
      return sendPage(reply, <GalleryPage lot={lot} sackIds={await shownSackIds(sql, lot)} page={page} />);
    },
  );

  app.get<BuyerRoute<'sackId'>>(
    paths.photo(':token', ':sackId'),
    duringBidding('One photo, larger'),
    async (request, reply) => {
      const { token, sackId } = request.params;
      const lot = await openLot(services, token);
      if (lot.stage !== 'bidding') return sendRefusal(reply, <ShutPage lot={lot} />);
      const sackIds = await shownSackIds(sql, lot);
      if (!sackIds.includes(sackId)) return sendPage(reply.code(404), <PhotoGonePage lot={lot} />);
      return sendPage(reply, <PhotoPage lot={lot} sackIds={sackIds} sackId={sackId} />);
    },
  );

  const copyRoute = duringBidding('A WebP copy of a photo that buyers are shown');
  app.get<BuyerRoute>(paths.photoCopy(':token', ':sackId', ':size'), copyRoute, async (request, reply) => {
    const lot = await openLot(services, request.params.token);
    const problem = accessProblem(copyRoute.config.rule, lot.stage, null);
    if (problem) throw new Refusal(problem);
    const asked = copyAddress.safeParse(request.params).data;
    const [photo] = asked ? await shownPhotos(sql, lot, asked.sackId) : [];
    if (!asked || !photo) throw new Refusal('not_found');
    const copy = await showPhoto(services, { poolId: lot.poolId, entryId: photo.entryId }, asked.size);
    // A hidden photo leaves the pages at once, so a browser may keep for a while what it has already paid for.
    return reply.type('image/webp').header('cache-control', 'private, max-age=600').send(copy);
  });
}
