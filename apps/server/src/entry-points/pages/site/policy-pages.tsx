// These pages state what the code stores, shows and deletes. A change to any of that must change their texts too.
import type { SitePage } from '@crop-pool/core';
import type { ComponentChildren, VNode } from 'preact';
import { useVisit } from '../shared/visit';
import { Layout } from '../ui/layout';
import { Contact } from './contact';
import type { SiteProps } from './get-app';
import { SiteLinks } from './site-links';

interface PolicyProps extends SiteProps {
  page: Exclude<SitePage, 'home'>;
  children: ComponentChildren;
}

function Policy({ site, page, children }: PolicyProps): VNode {
  const { t } = useVisit();
  return (
    <Layout title={t(`pages.${page}.title`)} context={t(`pages.${page}.context`)} bare>
      {children}
      <Contact site={site} />
      <SiteLinks except={page} />
    </Layout>
  );
}

/** Each line of `text` is one ruled row. */
function Points({ title, text, numbered }: { title: string; text: string; numbered?: boolean }): VNode {
  const rows = text.split('\n').map((line) => <li>{line}</li>);
  return (
    <section class="tight">
      <h2>{title}</h2>
      {numbered ? <ol class="steps">{rows}</ol> : <ul class="points">{rows}</ul>}
    </section>
  );
}

export function PrivacyPage({ site }: SiteProps): VNode {
  const { t } = useVisit();
  return (
    <Policy site={site} page="privacy">
      {(['farmers', 'seen', 'buyers', 'reminders', 'logs', 'kept'] as const).map((part) => (
        <Points title={t(`pages.privacy.${part}.title`)} text={t(`pages.privacy.${part}.text`)} />
      ))}
    </Policy>
  );
}

export function TermsPage({ site }: SiteProps): VNode {
  const { t } = useVisit();
  return (
    <Policy site={site} page="terms">
      {(['photos', 'forbidden', 'reports', 'service'] as const).map((part) => (
        <Points title={t(`pages.terms.${part}.title`)} text={t(`pages.terms.${part}.text`)} />
      ))}
    </Policy>
  );
}

export function DeletionPage({ site }: SiteProps): VNode {
  const { t } = useVisit();
  return (
    <Policy site={site} page="deletion">
      {(['steps', 'noPhone', 'goes', 'stays', 'buyers'] as const).map((part) => (
        <Points
          title={t(`pages.deletion.${part}.title`)}
          text={t(`pages.deletion.${part}.text`)}
          numbered={part === 'steps'}
        />
      ))}
    </Policy>
  );
}
