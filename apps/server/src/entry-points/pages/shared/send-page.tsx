import type { FastifyReply } from 'fastify';
import type { VNode } from 'preact';
import { render } from 'preact-render-to-string';
import { VisitContext, visitOf, type Query } from './visit';

export function sendPage(reply: FastifyReply, page: VNode): FastifyReply {
  const html = render(<VisitContext.Provider value={visitOf(reply.request)}>{page}</VisitContext.Provider>);
  return reply
    .type('text/html; charset=utf-8')
    .header('vary', 'accept-language')
    .send(`<!doctype html>${html}`);
}

/** For a page that says why what was asked for cannot be done. */
export function sendRefusal(reply: FastifyReply, page: VNode): FastifyReply {
  return sendPage(reply.code(422), page);
}

/** A POST that took effect ends here, so that a reload or Back repeats a GET. */
export function redirectTo(reply: FastifyReply, url: string, query?: Query): FastifyReply {
  return reply.redirect(visitOf(reply.request).link(url, query), 303);
}
