import { gzipSync } from 'node:zlib';
import { LANGUAGES, SITE_PAGES } from '@crop-pool/core';
import type { Page } from '@playwright/test';
import { readSettings } from '../../apps/server/src/foundation/settings';
import { siteSettings } from '../../apps/server/src/foundation/site-settings';
import { loadCatalogue } from '../../apps/server/src/foundation/texts/translator';
import { SITE, SITE_ENV } from '../support/site';
import { phoneWords } from '../support/texts';
import { expect, test } from './fixtures';

const linksTo = (page: Page, scheme: string) =>
  page
    .locator(`a[href^="${scheme}:"]`)
    .evaluateAll((links) => links.map((link) => link.getAttribute('href')));

/** Both systems want JSON, with no redirect. */
async function wellKnown(origin: string, name: string) {
  const answer = await fetch(`${origin}/.well-known/${name}`, { redirect: 'error' });
  expect([answer.status, answer.headers.get('content-type')]).toEqual([
    200,
    'application/json; charset=utf-8',
  ]);
  return answer.json();
}

test('with no setting, the pages say whom to ask, and no app is vouched for', async ({ page, server }) => {
  await page.goto(server.url);
  await expect(page.getByRole('main')).toContainText('This page has no download');
  await expect(page.getByRole('main')).toContainText('no phone number or e-mail');
  await page.goto(`${server.url}/j/K7MQO2`);
  await expect(page.getByRole('main')).toContainText('Ask the person who invited you');
  expect(await wellKnown(server.url, 'assetlinks.json')).toEqual([]);
  expect(await wellKnown(server.url, 'apple-app-site-association')).toEqual({ applinks: { details: [] } });
});

test('a bad setting is refused by name', () => {
  for (const [name, value] of [
    ['PLAY_STORE_URL', 'play.example/app'],
    ['APP_STORE_URL', 'javascript:void(0)'],
    ['APK_URL', 'http://pool.example/app.apk'],
    ['APK_URL', 'https://user:secret@pool.example/app.apk'],
    ['LATEST_APP_VERSION', '0.3'],
    ['APP_ID', 'croppool'],
    ['ANDROID_CERT_SHA256', Array(20).fill('0F').join(':')],
    ['APPLE_TEAM_ID', 'ABCDE12345.org.example.pool'],
    ['CONTACT_NAME', 'x'.repeat(101)],
    ['CONTACT_EMAIL', 'help@pool.example?body=x'],
    ['CONTACT_PHONE', '0111 222 333'],
  ] as const) {
    expect(() => readSettings(siteSettings, { [name]: value }), value).toThrow(`${name} must be`);
  }
});

test("the pages quote the app's own buttons", () => {
  for (const language of LANGUAGES) {
    const { t } = phoneWords(language);
    const { deletion, privacy } = loadCatalogue(language).pages;
    expect(deletion.steps.text).toContain(t('settings.title'));
    expect(deletion.steps.text).toContain(t('settings.delete.title'));
    expect(deletion.noPhone.text).toContain(t('onboarding.welcome.restore'));
    expect(privacy.seen.text).toContain(t('seal.autoReveal'));
  }
});

test.describe('with every setting', () => {
  test.use({ serverOptions: { site: SITE } });

  test('the home page and an invitation lead to the app', async ({ page, server }) => {
    for (const path of ['/', '/j/K7MQO2']) {
      await page.goto(server.url + path);
      expect(await linksTo(page, 'https')).toEqual([
        SITE_ENV.PLAY_STORE_URL,
        SITE_ENV.APK_URL,
        SITE_ENV.APP_STORE_URL,
      ]);
    }
  });

  test('a buyer reaches each page from the lot, and each names the host', async ({ page, sale }) => {
    await page.goto(sale.buyerUrl);
    for (const name of ['Privacy', 'Deleting your data', 'Terms of use', 'Get the app']) {
      await page.getByRole('link', { name }).click();
      await expect(page.getByRole('heading', { name })).toBeVisible();
      await expect(page.getByRole('main')).toContainText(SITE_ENV.CONTACT_NAME);
      expect(await linksTo(page, 'mailto')).toEqual(['mailto:help@pool.example']);
      expect(await linksTo(page, 'tel')).toEqual(['tel:+00111222333']);
    }
  });

  test('each page is small in every language, with no script or cookie', async ({ server }) => {
    for (const path of Object.values(SITE_PAGES)) {
      for (const language of LANGUAGES) {
        const answer = await fetch(server.url + path, { headers: { 'accept-language': language } });
        const html = await answer.text();
        expect([answer.status, answer.headers.get('set-cookie')]).toEqual([200, null]);
        expect(html).toContain(`<html lang="${language}"`);
        expect(html).not.toMatch(/<script|pages\.\w|\{\{/);
        expect(gzipSync(html).length, `${path} ${language}`).toBeLessThan(7000);
      }
    }
  });

  test('Android and iOS are told which app may open invitations', async ({ server }) => {
    expect(await wellKnown(server.url, 'assetlinks.json')).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'org.example.pool',
          sha256_cert_fingerprints: ['AB', '0F'].map((byte) => Array(32).fill(byte).join(':')),
        },
      },
    ]);
    expect(await wellKnown(server.url, 'apple-app-site-association')).toEqual({
      applinks: { details: [{ appIDs: ['ABCDE12345.org.example.pool'], components: [{ '/': '/j/*' }] }] },
    });
  });
});
