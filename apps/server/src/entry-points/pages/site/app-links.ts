// The two files by which Android and iOS learn that this host lets the app open its links. Without the settings, each
// names no app.
import { joinPagePath } from '@crop-pool/core';
import type { SiteSettings } from '../../../foundation/site-settings';

/** It names no path. The app's own intent filter keeps it to invitations. */
export function assetLinks({ APP_ID, ANDROID_CERT_SHA256 }: SiteSettings): object[] {
  if (!ANDROID_CERT_SHA256) return [];
  const target = {
    namespace: 'android_app',
    package_name: APP_ID,
    sha256_cert_fingerprints: ANDROID_CERT_SHA256,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

export function appleAppSiteAssociation({ APP_ID, APPLE_TEAM_ID }: SiteSettings): object {
  const details = APPLE_TEAM_ID
    ? [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{ '/': joinPagePath('*') }] }]
    : [];
  return { applinks: { details } };
}
