import { SITE_PAGES, type SitePage } from '@crop-pool/core';
import type { VNode } from 'preact';
import { useVisit } from '../shared/visit';
import { Icon } from '../ui/icon';

export function SiteLinks({ except }: { except: SitePage }): VNode {
  const { t, link } = useVisit();
  const pages = (Object.keys(SITE_PAGES) as SitePage[]).filter((page) => page !== except);
  return (
    <nav>
      {pages.map((page) => (
        <a class="row" href={link(SITE_PAGES[page])}>
          {page === 'home' ? t('pages.home.get.title') : t(`pages.${page}.title`)}
          <Icon name="next" />
        </a>
      ))}
    </nav>
  );
}
