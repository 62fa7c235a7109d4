import type { Language } from '@crop-pool/core';
import type { Page } from '@playwright/test';
import { phoneWords } from '../texts';

/** The catalogue and formats of the language that is on screen. */
export async function wordsOf(page: Page) {
  // The page names its language only once the app has drawn its first screen.
  await page.getByRole('heading', { level: 1 }).waitFor();
  const language = (await page.locator('html').getAttribute('lang')) as Language;
  return phoneWords(language);
}

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
/** A `Row`, whose name also holds its note and figure. */
export const row = (page: Page, name: string) => page.getByRole('main').getByRole('button', { name });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const title = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

/** Figures count as words. */
export const countWords = (text: string) =>
  text.split(/\s+/).filter((word) => /[\p{L}\p{N}]/u.test(word)).length;
