import type { VNode } from 'preact';
import type { SiteSettings } from '../../../foundation/site-settings';
import { useVisit } from '../shared/visit';
import { Icon } from '../ui/icon';

export interface SiteProps {
  site: SiteSettings;
}

const SOURCES = [
  ['playStore', 'PLAY_STORE_URL'],
  ['apk', 'APK_URL'],
  ['appStore', 'APP_STORE_URL'],
] as const;

export function offersApp(site: SiteSettings): boolean {
  return SOURCES.some(([, setting]) => site[setting]);
}

/** A button for each place where the host offers the app. With `isMainAction`, the first is solid. */
export function GetApp({ site, isMainAction }: SiteProps & { isMainAction?: boolean }): VNode {
  const { t } = useVisit();
  return (
    <>
      {SOURCES.filter(([, setting]) => site[setting]).map(([source, setting], at) => (
        <a class={isMainAction && at === 0 ? 'button solid' : 'button'} href={site[setting]}>
          <Icon name="download" />
          {t(`pages.home.get.${source}`)}
        </a>
      ))}
    </>
  );
}
