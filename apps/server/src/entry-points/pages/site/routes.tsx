import { joinPagePath, parseJoinCode, Refusal, SITE_PAGES } from '@crop-pool/core';
import type { FastifyInstance, RouteHandlerMethod } from 'fastify';
import type { SiteSettings } from '../../../foundation/site-settings';
import { sendPage } from '../shared/send-page';
import { appleAppSiteAssociation, assetLinks } from './app-links';
import { HomePage } from './home-page';
import { JoinPage } from './join-page';
import { PolicyPage } from './policy-pages';

const PAGES = [
  ['home', 'Say what the service is, and where to get the app'],
  ['privacy', 'Say what is stored, who sees it and for how long'],
  ['terms', 'Show the terms of use'],
  ['deletion', "Say how to delete one's data, and what stays"],
] as const;

/** The pages and files that belong to no pool. */
export function addSiteRoutes(app: FastifyInstance, site: SiteSettings): void {
  const add = (path: string, summary: string, handler: RouteHandlerMethod): FastifyInstance =>
    app.get(path, { config: { rule: { who: 'anyone', summary } } }, handler);

  for (const [page, summary] of PAGES) {
    add(SITE_PAGES[page], summary, async (_request, reply) =>
      sendPage(reply, page === 'home' ? <HomePage site={site} /> : <PolicyPage site={site} page={page} />),
    );
  }
  add(joinPagePath(':code'), 'Show a join code, and open the app with it', async ({ params }, reply) => {
    const code = parseJoinCode((params as { code: string }).code);
    if (!code.ok) throw new Refusal('not_found');
    return sendPage(reply, <JoinPage site={site} code={code.value} />);
  });
  add('/.well-known/assetlinks.json', 'Let the Android app open invitations', async () => assetLinks(site));
  add('/.well-known/apple-app-site-association', 'Let the iOS app open invitations', async () =>
    appleAppSiteAssociation(site),
  );
}
