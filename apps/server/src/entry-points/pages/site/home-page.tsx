import type { VNode } from 'preact';
import { useVisit } from '../shared/visit';
import { Layout } from '../ui/layout';
import { Message } from '../ui/parts';
import { Contact } from './contact';
import { GetApp, offersApp, type SiteProps } from './get-app';
import { SiteLinks } from './site-links';

/** The app sends farmers here for an update too, so a host can move the download without a new build. */
export function HomePage({ site }: SiteProps): VNode {
  const { t } = useVisit();
  const version = site.LATEST_APP_VERSION;
  return (
    <Layout title={t('pages.home.title')} bare>
      <Message icon="sack" text={t('pages.home.text')} />
      <section class="tight">
        <h2>{t('pages.home.get.title')}</h2>
        {offersApp(site) ? <GetApp site={site} isMainAction /> : <p>{t('pages.home.get.none')}</p>}
        <p class="note">
          {version && `${t('pages.home.get.version', { version })} `}
          {t('pages.home.get.update')}
        </p>
      </section>
      <section class="tight">
        <h2>{t('pages.home.buyers.title')}</h2>
        <p>{t('pages.home.buyers.text')}</p>
      </section>
      <Contact site={site} />
      <SiteLinks except="home" />
    </Layout>
  );
}
