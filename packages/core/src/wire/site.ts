/** The server's pages that belong to no pool. Installed apps and store listings link to these paths. */
export const SITE_PAGES = {
  home: '/',
  privacy: '/privacy',
  terms: '/terms',
  deletion: '/delete-data',
} as const;
export type SitePage = keyof typeof SITE_PAGES;

/** The Android package and iOS bundle identifier, unless `APP_ID` names another. */
export const DEFAULT_APP_ID = 'org.croppool.app';

export const APP_VERSION_PATTERN = /^(\d{1,9})\.(\d{1,9})\.(\d{1,9})$/;

/** False if either is not three numbers, since no update could then end the offer. */
export function isNewerVersion(offered: string, installed: string): boolean {
  const [next, own] = [offered, installed].map((version) => APP_VERSION_PATTERN.exec(version));
  if (!next || !own) return false;
  const firstDifference = [1, 2, 3].map((at) => Number(next[at]) - Number(own[at])).find(Boolean);
  return (firstDifference ?? 0) > 0;
}
