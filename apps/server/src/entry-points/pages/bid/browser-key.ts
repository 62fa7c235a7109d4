import { DAY_MS, SECOND_MS } from '@crop-pool/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { randomHex } from '../../../foundation/random';
import type { Lot } from '../../../sale/views/buyer-view';
import { paths } from '../shared/paths';
import type { Draft } from './draft';

// A draft leads to its receipt, and its id is in the address, where whoever passed the link on could have chosen
// it. So a draft counts only together with this random cookie, which by itself leads to nothing.
const COOKIE = 'form';
const KEPT_SECONDS = (30 * DAY_MS) / SECOND_MS;

export function draftSecret({ cookies }: FastifyRequest, draft: Draft): string {
  return `${draft.id} ${cookies[COOKIE] ?? ''}`;
}

/** Readies an answer that holds the bid form, and gives the draft to draw into it. */
export function draftForForm(reply: FastifyReply, lot: Lot, draft: Draft): Draft {
  // Back must find this same copy: one with a new draft id would make a second bid.
  reply.header('cache-control', 'private, max-age=0');
  if (reply.request.cookies[COOKIE]) return draft;
  const path = paths.lot(lot.token);
  reply.setCookie(COOKIE, randomHex(16), { path, httpOnly: true, secure: 'auto', maxAge: KEPT_SECONDS });
  // The browser may refuse the cookie, and then the id alone has to be secret.
  return { ...draft, id: randomHex(16) };
}
