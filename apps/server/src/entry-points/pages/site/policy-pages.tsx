// These pages state what the code stores, shows and deletes. A change to any of that must change their texts too.
import type { VNode } from 'preact';
import { useVisit } from '../shared/visit';
import { Layout } from '../ui/layout';
import { Contact } from './contact';
import type { SiteProps } from './get-app';
import { SiteLinks } from './site-links';

const SECTIONS = {
  privacy: [
    'privacy.farmers',
    'privacy.seen',
    'privacy.buyers',
    'privacy.reminders',
    'privacy.logs',
    'privacy.kept',
  ],
  terms: ['terms.photos', 'terms.forbidden', 'terms.reports', 'terms.service'],
  deletion: ['deletion.steps', 'deletion.noPhone', 'deletion.goes', 'deletion.stays', 'deletion.buyers'],
} as const;

export function PolicyPage({ site, page }: SiteProps & { page: keyof typeof SECTIONS }): VNode {
  const { t } = useVisit();
  return (
    <Layout title={t(`pages.${page}.title`)} context={t(`pages.${page}.context`)} bare>
      {SECTIONS[page].map((section) => {
        const lines = t(`pages.${section}.text`).split('\n');
        const rows = lines.map((line) => <li>{line}</li>);
        return (
          <section class="tight">
            <h2>{t(`pages.${section}.title`)}</h2>
            {section === 'deletion.steps' ? <ol class="steps">{rows}</ol> : <ul class="points">{rows}</ul>}
          </section>
        );
      })}
      <Contact site={site} />
      <SiteLinks except={page} />
    </Layout>
  );
}
