import { joinAppLink } from '@crop-pool/core';
import type { VNode } from 'preact';
import { useVisit } from '../shared/visit';
import { Medallion } from '../ui/icon';
import { Layout } from '../ui/layout';
import { Code } from '../ui/parts';
import { GetApp, offersApp, type SiteProps } from './get-app';
import { SiteLinks } from './site-links';

/** It has no database to ask, so it cannot be used to find out which codes exist. */
export function JoinPage({ site, code }: SiteProps & { code: string }): VNode {
  const { t } = useVisit();
  return (
    <Layout title={t('pages.join.title')} context={t('pages.join.context')} bare>
      {/* The picture would push the download off a small screen. */}
      {!offersApp(site) && <Medallion icon="sack" />}
      <section class="plate">
        <h2>{t('pages.join.code')}</h2>
        <Code id="join-code" code={code} group={3} />
      </section>
      <a class="button solid" href={joinAppLink(code)}>
        {t('pages.join.open')}
      </a>
      <section class="tight">
        <h2>{t('pages.join.noApp')}</h2>
        <GetApp site={site} />
        {offersApp(site) ? (
          <p>{t('pages.join.comeBack')}</p>
        ) : (
          <ol class="steps">
            <li>{t('pages.join.keep')}</li>
            <li>{t('pages.join.install')}</li>
            <li>{t('pages.join.type')}</li>
          </ol>
        )}
      </section>
      <SiteLinks except="home" />
    </Layout>
  );
}
