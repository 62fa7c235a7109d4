import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Sql } from '../../../foundation/db/tables';
import type { BuyerCaller } from '../../../foundation/services/callers';
import type { Services } from '../../../foundation/services/services';
import type { Lot } from '../../../sale/views/buyer-view';
import { loadOwnBid, type OwnBid } from '../../../sale/views/receipt-view';
import { readCookie } from './cookies';
import { nullIfRefused } from './submission';
import { receiptInAddress } from './visit';

export interface LotRoute {
  /** A route has only those that its path names. */
  Params: Record<'token' | 'receipt' | 'sackId', string>;
  Querystring: Record<string, unknown>;
}

/** What every handler under a buyer's link is given. */
export interface LotRequest {
  services: Services;
  sql: Sql;
  lot: Lot;
  caller: BuyerCaller;
  request: FastifyRequest<LotRoute>;
  reply: FastifyReply;
}

/** The reader's own bid, by the receipt that the address carries or else the one that the browser remembers. */
export async function knownBid({ sql, lot, request }: LotRequest): Promise<OwnBid | null> {
  const receiptToken = receiptInAddress(request) ?? readCookie(request, 'receipt');
  return receiptToken ? loadOwnBid(sql, lot, receiptToken).catch(nullIfRefused('unknown_receipt')) : null;
}
