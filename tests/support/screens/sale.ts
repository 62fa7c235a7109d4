import { parseMoney, type MoneyTerms, type Scenario } from '@crop-pool/core';
import { expect, type Locator, type Page } from '@playwright/test';
import { dialog, openPage, shown } from './in-pool';
import { button, field } from './words';

/** A bid, by its buyer's label. */
export const bidRow = (page: Page, label: string) =>
  page.getByRole('main').getByRole('button', { name: label });

/** Votes, or moves the vote. */
export async function vote(page: Page, label: string) {
  const { t } = await openPage(page, 'bids');
  await bidRow(page, label).click();
  const amount = await dialog(page).getByRole('heading').innerText();
  await button(page, t('bids.vote', { amount })).click();
  await expect(dialog(page)).toBeHidden();
}

export async function preview(page: Page, percent: Scenario['percent']) {
  const { format } = await openPage(page, 'bids');
  await page.getByRole('radio', { name: format.percentBp(100 * percent), exact: true }).check();
}

/** Records or corrects the farmer's weight. A heavy one leaves the dialog open on its warning. */
export async function recordDelivery(page: Page, kg: number | string) {
  const { t } = await openPage(page, 'delivery');
  await button(page, t('delivery.mine.record'))
    .or(button(page, t('delivery.mine.correct')))
    .click();
  await field(page, t('delivery.mine.field')).fill(String(kg));
  await dialog(page)
    .getByRole('button', { name: t('delivery.mine.save') })
    .click();
}

/** Confirms by tapping, once the neighbour's record of this weight has arrived. */
export async function confirm(page: Page, alias: string, kg: number) {
  const { t, format } = await openPage(page, 'delivery');
  await button(page, t('delivery.neighbours.confirmFor', { alias, kg: format.kg(kg) })).click();
  await button(page, t('delivery.neighbours.tapYes')).click();
  await expect(dialog(page)).toBeHidden();
}

/** Types a weight that is heavy, or not recorded yet. A heavy one leaves the dialog open on its warning. */
export async function confirmByTyping(page: Page, alias: string, kg: number | string) {
  const { t } = await openPage(page, 'delivery');
  await button(page, t('delivery.neighbours.typeFor', { alias })).click();
  await field(page, t('delivery.neighbours.field')).fill(String(kg));
  await button(page, t('delivery.neighbours.save')).click();
}

/** The amounts that "My share" shows, read back into minor units. */
export async function readShare(
  page: Page,
  { currency, minorDigits }: MoneyTerms = { currency: 'KES', minorDigits: 2 },
) {
  const { t } = await openPage(page, 'share');
  const language = (await page.locator('html').getAttribute('lang'))!;
  const amountAfter = async (label: Locator) => {
    const figure = label.first().locator('xpath=following::*[not(*)]').filter({ hasText: /\d/ }).first();
    const text = await figure.innerText();
    const reading = parseMoney(text, minorDigits, language, currency);
    if (!reading.ok) throw new Error(`"${text}" is not an amount: ${reading.cause}`);
    return reading.value;
  };
  return {
    keptMinor: await amountAfter(page.getByRole('main').getByRole('heading', { level: 2 })),
    coreMinor: await amountAfter(shown(page, t('share.parts.core.name'))),
    premiumMinor: await amountAfter(shown(page, t('share.parts.premium.name'))),
    transportMinor: await amountAfter(shown(page, t('share.parts.transport.name'))),
    totalMinor: await amountAfter(shown(page, t('share.total'))),
    provisional: await page.getByRole('main').getByText(t('share.final'), { exact: true }).isHidden(),
  };
}
