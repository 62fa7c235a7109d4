import cookie from '@fastify/cookie';
import formbody from '@fastify/formbody';
import { joinPagePath, Refusal } from '@crop-pool/core';
import type { FastifyInstance } from 'fastify';
import { buyerPagePath } from '../../foundation/pool/terms';
import type { Services } from '../../foundation/services/services';
import { sendErrorPage } from './error-page';
import { addPageHeaders } from './headers';
import { addLotRoutes } from './lot-routes';
import { redirectTo } from './shared/send-page';
import { addSiteRoutes } from './site/routes';

async function answerStrayLinks(scope: FastifyInstance): Promise<void> {
  scope.setNotFoundHandler(({ url }, reply) => {
    const withoutEndSlash = url.replace(/^([^?]*\w)\/(?=\?|$)/, '$1');
    return withoutEndSlash === url
      ? sendErrorPage(reply, new Refusal('not_found'))
      : redirectTo(reply, withoutEndSlash);
  });
}

/** The web pages, in a scope of their own: their headers, form parser and error pages stay off the API. */
export async function addPages(app: FastifyInstance, services: Services): Promise<void> {
  await app.register(async (scope) => {
    await addPageHeaders(scope);
    await scope.register(cookie);
    await scope.register(formbody);
    scope.setErrorHandler((error, _request, reply) => sendErrorPage(reply, error));
    for (const path of [buyerPagePath, joinPagePath]) {
      await scope.register(answerStrayLinks, { prefix: path('').slice(0, -1) });
    }
    addLotRoutes(scope, services);
    addSiteRoutes(scope, services.site);
  });
}
