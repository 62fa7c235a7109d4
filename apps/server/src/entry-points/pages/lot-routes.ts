import type { AccessRule } from '@crop-pool/core';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../../foundation/services/services';
import { openLot } from '../../sale/views/buyer-view';
import { addressOf } from '../http/callers';
import { placeBid, showForm, showReview } from './bid/handlers';
import { sendPhotoCopy, showGallery, showLot, showOnePhoto } from './lot/handlers';
import { askToForget, askToWithdraw, findReceipt, forget, showReceipt, withdraw } from './receipt/handlers';
import type { LotRoute } from './shared/lot-request';
import { paths } from './shared/paths';

const ANY_STAGE: AccessRule = { who: 'buyer' };
const BIDDING: AccessRule = { who: 'buyer', stages: ['bidding'] };
const [TOKEN, RECEIPT, SACK] = [':token', ':receipt', ':sackId'];

/** Each handler checks the stage by itself, since the pages differ in what they say outside it. */
const ROUTES = [
  ['get', paths.lot(TOKEN), ANY_STAGE, showLot, 'The lot and the bid form'],
  ['get', paths.gallery(TOKEN), BIDDING, showGallery, 'A page of thumbnails'],
  ['get', paths.photo(TOKEN, SACK), BIDDING, showOnePhoto, 'One photo, larger'],
  ['get', paths.photoCopy(TOKEN, SACK, ':size'), BIDDING, sendPhotoCopy, 'A WebP copy of a photo'],
  ['get', paths.form(TOKEN), BIDDING, showForm, 'The bid form by itself'],
  ['get', paths.review(TOKEN), BIDDING, showReview, 'A bid as it was read, before it counts'],
  ['post', paths.review(TOKEN), BIDDING, placeBid, 'Place the reviewed bid'],
  ['get', paths.find(TOKEN), ANY_STAGE, findReceipt, 'Find a bid by its token'],
  ['get', paths.receipt(TOKEN, RECEIPT), ANY_STAGE, showReceipt, "A buyer's own bid"],
  ['get', paths.withdraw(TOKEN, RECEIPT), ANY_STAGE, askToWithdraw, 'Ask before withdrawing'],
  ['post', paths.withdraw(TOKEN, RECEIPT), BIDDING, withdraw, 'Withdraw the bid'],
  ['get', paths.forget(TOKEN, RECEIPT), ANY_STAGE, askToForget, 'Ask before forgetting a receipt'],
  ['post', paths.forget(TOKEN, RECEIPT), ANY_STAGE, forget, 'Make the browser forget its receipt'],
] as const;

/** The pages under a buyer's link. */
export function addLotRoutes(app: FastifyInstance, services: Services): void {
  for (const [method, path, access, handle, summary] of ROUTES) {
    app[method]<LotRoute>(path, { config: { rule: { ...access, summary } } }, async (request, reply) => {
      const lot = await openLot(services, request.params.token);
      const caller = { kind: 'buyer', poolId: lot.poolId, address: addressOf(request) } as const;
      return handle({ services, sql: services.db.sql, lot, caller, request, reply });
    });
  }
}
