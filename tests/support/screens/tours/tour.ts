import type { Language, MoneyTerms } from '@crop-pool/core';
import type { Browser, Page } from '@playwright/test';
import { newFarmer, type ApiFarmer } from '../../../../dev/kit';
import type { Phone, PhoneOptions } from '../../browser';
import { openBuyerPage } from '../../buyer-page';
import type { TestServer } from '../../server';
import { phoneWords } from '../../texts';
import { setTextScale } from '../large-text';

/** Where a tour takes place, and on what. */
export interface Place extends Pick<
  PhoneOptions,
  'viewport' | 'colorScheme' | 'timezoneId' | 'deviceScaleFactor'
> {
  language: Language;
  terms: MoneyTerms & { crop: string };
  /** In whole units of the currency. */
  pricePerKg: number;
  textScale?: number;
}

/** Called on each screen, dialog and state, once it is drawn. */
export type Visit = (page: Page, name: string) => Promise<unknown>;

interface Fixtures {
  server: TestServer;
  browser: Browser;
  openPhone(options: PhoneOptions): Promise<Phone>;
}

/** A tour walks the screens, and leaves it to `visit` to check or to photograph each. */
export function tourOf({ server, openPhone, browser }: Fixtures, place: Place, visit: Visit) {
  const { language, terms, pricePerKg, textScale, ...device } = place;
  const { t, format } = phoneWords(language);
  const aliasOf = (number: number) => `${t('payday.sheet.alias')} ${number}`;
  return {
    ...{ server, language, terms, pricePerKg, t, format, aliasOf, visit },
    farmers: (...numbers: number[]) =>
      Promise.all(numbers.map((number) => newFarmer(server, aliasOf(number)))),
    priceMinor: (kg: number) => BigInt(kg * pricePerKg * 10 ** terms.minorDigits),
    // Scripts are on only because axe is one.
    openBuyer: (lotUrl: string) =>
      openBuyerPage(browser, lotUrl, { ...device, locale: language, javaScriptEnabled: true }),
    /** As this farmer, or else at first launch. */
    async open(farmer?: ApiFarmer, options?: PhoneOptions) {
      const phone = await openPhone({
        ...device,
        locale: language,
        voices: [language],
        farmer: farmer && { alias: farmer.alias, phrase: farmer.phrase, language },
        ...options,
      });
      const { page } = phone;
      if (textScale) await setTextScale(page, textScale);
      const top = async () => ((await page.getByRole('dialog').count()) ? page.getByRole('dialog') : page);
      return {
        ...phone,
        /** Taps the button or row that bears these words, in the dialog if one is open. */
        async tap(words: string) {
          const within = await top();
          const bearing = within.getByRole('button').filter({ has: page.getByText(words, { exact: true }) });
          await within.getByRole('button', { name: words, exact: true }).or(bearing).last().click();
        },
        /** Visits the screen once it shows these words. */
        async see(name: string, words: string) {
          const panes = page.getByRole('main').or(page.getByRole('dialog'));
          await panes.getByText(words).filter({ visible: true }).first().waitFor();
          await visit(page, name);
        },
      };
    },
  };
}

export type Tour = ReturnType<typeof tourOf>;
export type Tourist = Awaited<ReturnType<Tour['open']>>;
