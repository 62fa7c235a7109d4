import { APP_VERSION_PATTERN, DEFAULT_APP_ID } from '@crop-pool/core';
import * as z from 'zod';
import { textSetting } from './settings';

const FINGERPRINT = /^[\dA-F]{2}(:?[\dA-F]{2}){31}$/;

const listed = (text: string): string[] => text.toUpperCase().split(/\s*,\s*/);

const appLink = textSetting('an address that starts with https:// and holds no password', (value) => {
  const url = URL.parse(value);
  return url?.protocol === 'https:' && !url.username && !url.password;
})
  .transform((value) => new URL(value).href)
  .optional();

/** What a host makes public: where to get the app, which app may open invitations, and whom to contact. */
export const siteSettings = z.object({
  PLAY_STORE_URL: appLink,
  APP_STORE_URL: appLink,
  APK_URL: appLink,
  LATEST_APP_VERSION: textSetting('three numbers, such as 0.2.0', (value) =>
    APP_VERSION_PATTERN.test(value),
  ).optional(),
  APP_ID: textSetting(`the id that the app was built with, such as ${DEFAULT_APP_ID}`, (value) =>
    /^[a-z][\w-]*(\.[\w-]+)+$/i.test(value),
  ).default(DEFAULT_APP_ID),
  ANDROID_CERT_SHA256: textSetting(
    "the SHA-256 fingerprints of the app's signing certificates, parted by commas",
    (value) => listed(value).every((fingerprint) => FINGERPRINT.test(fingerprint)),
  )
    // Android wants capitals and colons, and apksigner prints neither.
    .transform((value) => listed(value).map((fingerprint) => fingerprint.replace(/(\w\w):?(?!$)/g, '$1:')))
    .optional(),
  APPLE_TEAM_ID: textSetting('10 capital letters or digits', (value) =>
    /^[A-Z\d]{10}$/.test(value),
  ).optional(),
  CONTACT_NAME: textSetting('at most 100 characters', (value) => value.length <= 100).optional(),
  CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
  CONTACT_PHONE: textSetting('a phone number that starts with + and its country code', (value) =>
    /^\+\d([ -]?\d){6,14}$/.test(value),
  ).optional(),
});

export type SiteSettings = z.output<typeof siteSettings>;
