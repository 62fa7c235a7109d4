import { accessProblem, COMMANDS, fields, PHOTO_SIZES, Refusal } from '@crop-pool/core';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { showPhoto } from '../../../sale/actions/show-photo';
import { loadGrades, shownPhotos, shownSackIds } from '../../../sale/views/buyer-view';
import { draftForForm } from '../bid/browser-key';
import { newDraft } from '../bid/draft';
import { NoBiddingPage } from '../bid/no-bidding-page';
import { knownBid, type LotRequest } from '../shared/lot-request';
import { paths } from '../shared/paths';
import { redirectTo, sendPage, sendRefusal } from '../shared/send-page';
import { LotPage } from './lot-page';
import { GalleryPage, PhotoGonePage, PhotoPage } from './photo-pages';

const pageNumber = z.coerce.number().int().min(1).catch(1);
const copyAddress = z.object({ sackId: fields.sackId, size: z.enum(PHOTO_SIZES) });

export async function showLot(call: LotRequest): Promise<FastifyReply> {
  const { sql, lot, request, reply } = call;
  // The browser sends the lot's cookies only to the link as it was made.
  if (request.params.token !== lot.token) return redirectTo(reply, paths.lot(lot.token));
  const bid = await knownBid(call);
  if (lot.stage !== 'bidding') return sendPage(reply, <NoBiddingPage lot={lot} bid={bid} />);
  const [grades, sackIds] = await Promise.all([loadGrades(sql, lot), shownSackIds(sql, lot)]);
  const draft = draftForForm(reply, lot, newDraft(lot, bid));
  return sendPage(reply, <LotPage lot={lot} bid={bid} draft={draft} grades={grades} sackIds={sackIds} />);
}

export async function showGallery({ sql, lot, request, reply }: LotRequest): Promise<FastifyReply> {
  if (lot.stage !== 'bidding') return sendRefusal(reply, <NoBiddingPage lot={lot} />);
  const page = pageNumber.parse(request.query.page);
  return sendPage(reply, <GalleryPage lot={lot} sackIds={await shownSackIds(sql, lot)} page={page} />);
}

export async function showOnePhoto({ sql, lot, request, reply }: LotRequest): Promise<FastifyReply> {
  if (lot.stage !== 'bidding') return sendRefusal(reply, <NoBiddingPage lot={lot} />);
  const { sackId } = request.params;
  const sackIds = await shownSackIds(sql, lot);
  if (!sackIds.includes(sackId)) return sendPage(reply.code(404), <PhotoGonePage lot={lot} />);
  return sendPage(reply, <PhotoPage lot={lot} sackIds={sackIds} sackId={sackId} />);
}

export async function sendPhotoCopy(call: LotRequest): Promise<FastifyReply> {
  const { services, sql, lot, request, reply } = call;
  // Buyers see the photos for as long as they can bid.
  const problem = accessProblem(COMMANDS.bid, lot.stage, null);
  if (problem) throw new Refusal(problem);
  const asked = copyAddress.safeParse(request.params).data;
  const [photo] = asked ? await shownPhotos(sql, lot, asked.sackId) : [];
  if (!asked || !photo) throw new Refusal('not_found');
  const copy = await showPhoto(services, { poolId: lot.poolId, entryId: photo.entryId }, asked.size);
  // A hidden photo leaves the pages at once, so a browser may keep for a while what it has already paid for.
  return reply.type('image/webp').header('cache-control', 'private, max-age=600').send(copy);
}
