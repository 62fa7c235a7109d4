import { PHRASE_ENTROPY_BYTES, phraseFromEntropy, type Language } from '@crop-pool/core';
import type { BrowserContext, BrowserContextOptions, Locator, Page } from '@playwright/test';
import { randomBytes } from 'node:crypto';
import { BROWSER_KEYS } from '../../dev/shared/browser-keys';
import type {} from '../../dev/phone/handle';
import type { DeviceSettings } from '../../dev/phone/stand-ins/device';
import { test as base, expect } from './server';
import { METRO_URL, serveWebBuild } from './web-build';

export { expect };

export interface PhoneOptions extends BrowserContextOptions {
  /** The address that the app is opened at. */
  path?: string;
  /** Another way to the test's server, such as a proxy that cuts the link. */
  serverUrl?: string;
  camera?: 'denied';
  notifications?: 'denied';
  /** The languages that the phone can speak. */
  voices?: Language[];
  /** Opens the phone onboarded and unlocked. A known phrase brings that farmer's pools. */
  farmer?: { alias: string; phrase?: string; pin?: string; language?: Language };
}

export type Phone = ReturnType<typeof phoneOn>;

function phoneOn(page: Page, farmer: PhoneOptions['farmer']) {
  const setDevice = (settings: Partial<DeviceSettings>) =>
    page.evaluate((changed) => void devPhone.settings.setState(changed), settings);
  return {
    page,
    context: page.context(),
    /** These two are the phone's own only if it was opened with `farmer`. */
    phrase: farmer?.phrase ?? phraseFromEntropy(randomBytes(PHRASE_ENTROPY_BYTES)),
    pin: farmer?.pin ?? '2468',
    setDevice,
    /** Airplane mode. It outlasts a reload, and the app itself still loads. */
    setOffline: (offline: boolean) => setDevice({ offline }),
    /** While the viewfinder is open: the next photo is this file, byte for byte. */
    pointCameraAt: (file: Parameters<Locator['setInputFiles']>[0]) =>
      page.locator('.viewfinder input').setInputFiles(file),
    state: () => page.evaluate(() => devPhone.farmer.store.getState()),
    /** The last text shared or copied, and the last PDF's HTML. A shared file is a download. */
    shared: () => page.evaluate(() => devPhone.shared.getState()),
    spoken: () => page.evaluate(() => sessionStorage.getItem('spoken')),
    reminders: () => page.evaluate(() => devPhone.reminders.getState().scheduled),
    tapNotification: (poolId: string, shortFarmerIds?: string[]) =>
      page.evaluate((target) => devPhone.tapNotification(target), { poolId, shortFarmerIds }),
  };
}

/** Runs in the page: which voices a machine has must not decide a test. */
function installVoices(languages: string[]) {
  speechSynthesis.getVoices = () => languages.map((lang) => ({ lang }) as SpeechSynthesisVoice);
  speechSynthesis.speak = (utterance) => {
    sessionStorage.setItem('spoken', utterance.text);
    utterance.dispatchEvent(new Event('end'));
  };
}

/** Runs in the page. */
async function onboard({
  language,
  ...identity
}: {
  alias: string;
  phrase: string;
  pin: string;
  language?: Language;
}) {
  await devPhone.device.start();
  await devPhone.device.setLanguage(language ?? 'en');
  await devPhone.device.createIdentity(identity);
}

export const test = base.extend<{ openPhone(options?: PhoneOptions): Promise<Phone> }, { appUrl: string }>({
  appUrl: [
    async ({}, use) => {
      if (METRO_URL) return use(METRO_URL);
      const site = await serveWebBuild();
      await use(site.url);
      site.close();
    },
    { scope: 'worker' },
  ],

  async openPhone({ browser, appUrl, server }, use) {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await use(async ({ path = '/', serverUrl, camera, notifications, voices = [], farmer, ...rest } = {}) => {
      const localStorage = [
        { name: BROWSER_KEYS.serverUrl, value: serverUrl ?? server.url },
        { name: BROWSER_KEYS.appOnly, value: 'true' },
      ];
      const context = await browser.newContext({
        baseURL: appUrl,
        viewport: { width: 390, height: 844 },
        permissions: ['clipboard-read', 'clipboard-write'],
        storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
        ...rest,
      });
      contexts.push(context);
      context.on('weberror', (failure) => pageErrors.push(failure.error().stack || String(failure.error())));
      context.on('response', (response) => {
        const isBrokenScript = response.request().resourceType() === 'script' && response.status() >= 400;
        if (isBrokenScript) pageErrors.push(`The app did not bundle: see ${response.url()}`);
      });
      await context.addInitScript(installVoices, voices);
      // Metro's sockets would reload the page in mid-test whenever a source file is saved.
      if (METRO_URL)
        await context.routeWebSocket(
          ({ host }) => host === new URL(appUrl).host,
          () => undefined,
        );

      const phone = phoneOn(await context.newPage(), farmer);
      await phone.page.goto(path);
      expect(pageErrors, 'uncaught errors while loading').toEqual([]);
      await phone.setDevice({ cameraAllowed: !camera, notificationsAllowed: !notifications });
      if (farmer) {
        const { alias, language } = farmer;
        await phone.page.evaluate(onboard, { alias, language, phrase: phone.phrase, pin: phone.pin });
      }
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
