import { hash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import { randomHex } from '../../../foundation/random';
import type { Lot } from '../../../sale/views/buyer-view';
import { keepCookie, readCookie } from '../shared/cookies';
import type { Draft } from './draft';

// A draft leads to its receipt, and its id is in the address, where whoever passed the link on could have chosen
// it. So a draft counts only together with the random `form` cookie, which by itself leads to nothing.
export function draftSecret(draftId: string, formCookie = ''): string {
  return `${draftId} ${formCookie}`;
}

export function formIdOf({ id, formId }: Draft): string {
  return formId ?? hash('sha256', id).slice(0, 32);
}

/** Returns whether the browser had the cookie already. */
export function ensureFormCookie(reply: FastifyReply, lot: Lot): boolean {
  const hasCookie = Boolean(readCookie(reply.request, 'form'));
  if (!hasCookie) keepCookie(reply, lot, 'form', randomHex(16));
  return hasCookie;
}

/** Readies an answer that holds the bid form, and gives the draft to draw into it. */
export function draftForForm(reply: FastifyReply, lot: Lot, draft: Draft): Draft {
  // Back must find this same copy: one with a new draft id would make a second bid.
  reply.header('cache-control', 'private, max-age=0');
  if (ensureFormCookie(reply, lot)) return draft;
  // The browser may refuse the cookie, and then the id alone has to be secret.
  return { ...draft, id: randomHex(16), formId: formIdOf(draft) };
}
