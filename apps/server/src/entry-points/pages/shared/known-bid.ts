import type { FastifyRequest } from 'fastify';
import type { Sql } from '../../../foundation/db/tables';
import type { Lot } from '../../../sale/views/buyer-view';
import { loadOwnBid, type OwnBid } from '../../../sale/views/receipt-view';
import { readCookie } from './cookies';
import { nullIfRefused } from './submission';
import { receiptInAddress } from './visit';

/** The reader's own bid, by the receipt that the address carries or else the one that the browser remembers. */
export async function knownBid(db: Sql, request: FastifyRequest, lot: Lot): Promise<OwnBid | null> {
  const receiptToken = receiptInAddress(request) ?? readCookie(request, 'receipt');
  return receiptToken ? loadOwnBid(db, lot, receiptToken).catch(nullIfRefused('unknown_receipt')) : null;
}
