import { DAY_MS, LIMITS, SECOND_MS } from '@crop-pool/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Lot } from '../../../sale/views/buyer-view';
import { paths } from './paths';

/** What a browser keeps for one lot: a random key for its forms, and the token of the last bid placed from it. */
const COOKIES = ['form', 'receipt'] as const;
type CookieName = (typeof COOKIES)[number];

const KEPT_SECONDS = (LIMITS.deadlineDays * DAY_MS) / SECOND_MS;

export function readCookie({ cookies }: FastifyRequest, name: CookieName): string | undefined {
  // A request that fails early gets its page before its cookies are parsed.
  return cookies?.[name];
}

export function keepCookie(reply: FastifyReply, lot: Lot, name: CookieName, value: string): FastifyReply {
  const path = paths.lot(lot.token);
  return reply.setCookie(name, value, { path, httpOnly: true, secure: 'auto', maxAge: KEPT_SECONDS });
}

export function clearCookies(reply: FastifyReply, lot: Lot): void {
  for (const name of COOKIES) reply.clearCookie(name, { path: paths.lot(lot.token) });
}
