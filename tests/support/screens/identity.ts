import { LANGUAGE_NAMES, type Language } from '@crop-pool/core';
import { expect, type Page } from '@playwright/test';
import { button, field, row, title, wordsOf } from './words';

export async function chooseLanguage(page: Page, language: Language = 'en') {
  await page.getByRole('radio', { name: LANGUAGE_NAMES[language] }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', language);
  const { t } = await wordsOf(page);
  await button(page, t('common.continue'))
    .or(button(page, t('common.done')))
    .click();
}

/** From the welcome screen to the check of three words. Returns the twelve words. */
export async function startAsNewFarmer(page: Page, alias: string) {
  const { t } = await wordsOf(page);
  await button(page, t('onboarding.welcome.start')).click();
  await field(page, t('onboarding.name.label')).fill(alias);
  await button(page, t('common.continue')).click();
  const phrase = await readPhrase(page);
  await button(page, t('onboarding.words.written')).click();
  return phrase;
}

export async function readPhrase(page: Page) {
  const lines = page.getByRole('listitem');
  await expect(lines).toHaveCount(12);
  return (await lines.allTextContents()).map((line) => line.replace(/[^a-z]/g, '')).join(' ');
}

/** Answers from `phrase`, right or wrong. */
export async function confirmWords(page: Page, phrase: string) {
  const { t } = await wordsOf(page);
  await expect(page.getByRole('textbox')).toHaveCount(3);
  for (const [index, word] of phrase.split(' ').entries()) {
    const asked = field(page, t('onboarding.confirm.word', { number: index + 1 }));
    if (await asked.count()) await asked.fill(word);
  }
  await button(page, t('common.continue')).click();
}

/** Taps the digits, then the key with this name. */
export async function enterPin(page: Page, pin: string, submit?: string) {
  const { t } = await wordsOf(page);
  for (const key of [...pin, submit ?? t('common.continue')]) await button(page, key).click();
}

export async function choosePin(page: Page, pin: string) {
  const { t } = await wordsOf(page);
  await title(page, t('lock.choose')).waitFor();
  await enterPin(page, pin);
  await enterPin(page, pin);
  await expect(button(page, t('lock.eraseDigit'))).toBeHidden();
}

/** From first launch to the pools. Returns the twelve words. */
export async function onboard(page: Page, farmer: { alias: string; pin?: string; language?: Language }) {
  await chooseLanguage(page, farmer.language);
  const phrase = await startAsNewFarmer(page, farmer.alias);
  await confirmWords(page, phrase);
  await choosePin(page, farmer.pin ?? '2468');
  return phrase;
}

export async function typePhrase(page: Page, phrase: string) {
  const { t } = await wordsOf(page);
  await field(page, t('onboarding.words.title')).fill(phrase);
  await button(page, t('onboarding.restore.submit')).click();
}

/** From first launch to the pools of the farmer who has these words. */
export async function restore(page: Page, farmer: { phrase: string; pin?: string; language?: Language }) {
  await chooseLanguage(page, farmer.language);
  const { t } = await wordsOf(page);
  await button(page, t('onboarding.welcome.restore')).click();
  await typePhrase(page, farmer.phrase);
  await choosePin(page, farmer.pin ?? '2468');
}

export async function unlock(page: Page, pin = '2468') {
  const { t } = await wordsOf(page);
  await enterPin(page, pin, t('lock.unlock'));
  await expect(button(page, t('lock.forgot'))).toBeHidden();
}

/** Puts more farmers on the phone without the screens. The last one ends up unlocked. */
export async function addFarmers(page: Page, farmers: { alias: string; phrase: string }[], pin = '2468') {
  for (const { alias, phrase } of farmers) {
    await page.evaluate(async (farmer) => void (await devPhone.device.createIdentity(farmer)), {
      alias,
      phrase,
      pin,
    });
  }
}

/** From any screen of a shared phone to another farmer's pools. */
export async function handTo(page: Page, alias: string, pin = '2468') {
  const { t } = await wordsOf(page);
  await button(page, t('lock.handOver')).click();
  await row(page, alias).click();
  await unlock(page, pin);
}

/** Present while a phone would refuse screenshots. */
export const screenshotBlock = (page: Page) => page.locator('html[data-secret]');

/** Enables a button that destroys data. */
export async function tapOneTwoThree(page: Page) {
  for (const name of '123') await page.getByRole('checkbox', { name }).check();
}
