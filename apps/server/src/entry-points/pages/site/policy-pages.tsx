// These pages state what the code stores, shows and deletes. A change to any of that must change their texts too.
import type { VNode } from 'preact';
import { useVisit } from '../shared/visit';
import { Layout } from '../ui/layout';
import { Contact } from './contact';
import type { SiteProps } from './get-app';
import { SiteLinks } from './site-links';

const PRIVACY = ['farmers', 'seen', 'buyers', 'reminders', 'logs', 'kept'] as const;
const TERMS = ['photos', 'forbidden', 'reports', 'service'] as const;
const DELETION = ['steps', 'noPhone', 'goes', 'stays', 'buyers'] as const;

/** The keys of each section's title and text. Each line of a text is one ruled row. */
const SECTIONS = {
  privacy: PRIVACY.map((part) => [`pages.privacy.${part}.title`, `pages.privacy.${part}.text`] as const),
  terms: TERMS.map((part) => [`pages.terms.${part}.title`, `pages.terms.${part}.text`] as const),
  deletion: DELETION.map((part) => [`pages.deletion.${part}.title`, `pages.deletion.${part}.text`] as const),
};

export function PolicyPage({ site, page }: SiteProps & { page: keyof typeof SECTIONS }): VNode {
  const { t } = useVisit();
  return (
    <Layout title={t(`pages.${page}.title`)} context={t(`pages.${page}.context`)} bare>
      {SECTIONS[page].map(([title, text]) => {
        const lines = t(text).split('\n');
        const rows = lines.map((line) => <li>{line}</li>);
        const isNumbered = text === 'pages.deletion.steps.text';
        return (
          <section class="tight">
            <h2>{t(title)}</h2>
            {isNumbered ? <ol class="steps">{rows}</ol> : <ul class="points">{rows}</ul>}
          </section>
        );
      })}
      <Contact site={site} />
      <SiteLinks except={page} />
    </Layout>
  );
}
