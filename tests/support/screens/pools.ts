import type { Page } from '@playwright/test';
import { button, field, row, wordsOf } from './words';

/** Each as it is typed. */
export interface PoolForm {
  crop: string;
  currency?: string;
  transport?: string;
  premium?: string;
  expected?: string;
}

async function shownPoolId(page: Page) {
  await page.waitForURL(/\/pool\/[\da-f-]{36}/);
  return new URL(page.url()).pathname.split('/')[2]!;
}

export async function fillPoolForm(page: Page, form: PoolForm) {
  const { crop, currency = 'KES', transport = '10', premium = '10', expected = '2' } = form;
  const { t } = await wordsOf(page);
  await field(page, t('create.crop')).fill(crop);
  await row(page, t('create.currency')).click();
  await field(page, t('create.currencySearch')).fill(currency);
  await row(page, currency).first().click();
  await row(page, t('create.bonusAndTransport')).click();
  await field(page, t('terms.transport')).fill(transport);
  await field(page, t('terms.premium')).fill(premium);
  await field(page, t('create.expected')).fill(expected);
}

/** From the pools list to the new pool. Returns its id. */
export async function createPool(page: Page, form: PoolForm) {
  const { t } = await wordsOf(page);
  await button(page, t('pools.create')).click();
  await fillPoolForm(page, form);
  await row(page, t('create.submit')).click();
  return shownPoolId(page);
}

/** From the pools list to the farmer's empty entry in the joined pool. Returns the pool's id. */
export async function join(page: Page, code: string) {
  const { t } = await wordsOf(page);
  await button(page, t('pools.join')).click();
  await field(page, t('join.code')).fill(code);
  await button(page, t('join.find')).click();
  await button(page, t('join.submit')).click();
  await page.waitForURL('**/seal');
  return shownPoolId(page);
}

export const poolRow = (page: Page, crop: string) =>
  page.getByRole('button').filter({ has: page.getByText(crop, { exact: true }) });

export async function openPool(page: Page, crop: string) {
  await poolRow(page, crop).click();
  return shownPoolId(page);
}
