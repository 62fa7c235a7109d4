import { readSettings } from '../../apps/server/src/foundation/settings';
import { siteSettings } from '../../apps/server/src/foundation/site-settings';

/** Every setting of the public pages. No test follows these links. */
export const SITE_ENV = {
  PLAY_STORE_URL: 'https://play.example/details?id=org.example.pool&hl=sw',
  APP_STORE_URL: 'https://apps.example/id1',
  APK_URL: 'https://pool.example/app.apk',
  LATEST_APP_VERSION: '90.10.0',
  APP_ID: 'org.example.pool',
  ANDROID_CERT_SHA256: `${'ab'.repeat(32)}, ${Array(32).fill('0F').join(':')}`,
  APPLE_TEAM_ID: 'ABCDE12345',
  CONTACT_NAME: 'Hill & Valley <Growers>',
  CONTACT_EMAIL: 'help@pool.example',
  CONTACT_PHONE: '+00 111 222 333',
};

export const SITE = readSettings(siteSettings, SITE_ENV);
