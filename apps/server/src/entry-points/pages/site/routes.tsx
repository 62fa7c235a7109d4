import { joinPagePath, parseJoinCode, Refusal, SITE_PAGES } from '@crop-pool/core';
import type { FastifyInstance } from 'fastify';
import type { SiteSettings } from '../../../foundation/site-settings';
import { forAnyone } from '../shared/access-rules';
import { sendPage } from '../shared/send-page';
import { appleAppSiteAssociation, assetLinks } from './app-links';
import { HomePage } from './home-page';
import { JoinPage } from './join-page';
import { DeletionPage, PrivacyPage, TermsPage } from './policy-pages';

const PAGES = [
  [SITE_PAGES.home, HomePage, 'Say what the service is, and where to get the app'],
  [SITE_PAGES.privacy, PrivacyPage, 'Say what is stored, who sees it and for how long'],
  [SITE_PAGES.terms, TermsPage, 'Show the terms of use'],
  [SITE_PAGES.deletion, DeletionPage, "Say how to delete one's data, and what stays"],
] as const;

/** The pages and files that belong to no pool. */
export function addSiteRoutes(app: FastifyInstance, site: SiteSettings): void {
  for (const [path, Page, summary] of PAGES) {
    app.get(path, forAnyone(summary), async (_request, reply) => sendPage(reply, <Page site={site} />));
  }
  app.get<{ Params: { code: string } }>(
    joinPagePath(':code'),
    forAnyone('Show a join code, and open the app with it'),
    async ({ params }, reply) => {
      const code = parseJoinCode(params.code);
      if (!code.ok) throw new Refusal('not_found');
      return sendPage(reply, <JoinPage site={site} code={code.value} />);
    },
  );
  app.get('/.well-known/assetlinks.json', forAnyone('Let the Android app open invitations'), async () =>
    assetLinks(site),
  );
  app.get(
    '/.well-known/apple-app-site-association',
    forAnyone('Let the iOS app open invitations'),
    async () => appleAppSiteAssociation(site),
  );
}
