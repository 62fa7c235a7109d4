import type { Stage } from '@crop-pool/core';
import { STAGES } from '@crop-pool/core';
import { expect, type Page } from '@playwright/test';
import { button, row, wordsOf } from './words';

export const dialog = (page: Page) => page.getByRole('dialog');
/** Text on the screen that is on top. Earlier screens stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

const pathOf = (page: Page) => new URL(page.url()).pathname;

const fold = (page: Page, label: string) =>
  row(page, label)
    .and(page.locator('[aria-expanded]'))
    .filter({ has: page.getByText(label, { exact: true }) });

/** Opens a fold, unless it is open. */
export async function unfold(page: Page, label: string) {
  if ((await fold(page, label).getAttribute('aria-expanded')) === 'false')
    await fold(page, label).press('Enter');
}

/** From any page of a pool to the pool itself. */
export async function backToPool(page: Page) {
  const { t } = await wordsOf(page);
  for (let path = pathOf(page); /^\/pool\/[^/]+\/./.test(path); path = pathOf(page)) {
    await button(page, t('common.back')).click();
    await page.waitForURL(({ pathname }) => pathname !== path);
  }
}

/** From anywhere in a pool to one of its pages, as soon as the stage offers it. */
export async function openPage(
  page: Page,
  name: 'seal' | 'reveal' | 'grade' | 'bids' | 'delivery' | 'share' | 'check' | 'payday',
) {
  const words = await wordsOf(page);
  const { t } = words;
  if (pathOf(page).endsWith(`/${name}`)) return words;
  if (name === 'check' || name === 'payday') await openPage(page, 'share');
  else await backToPool(page);
  // "My entry" leads to the seal for as long as the pool shows its code.
  if (name === 'reveal') await expect(shown(page, t('join.code'))).toBeHidden();
  const label = {
    seal: t('pool.go.seal'),
    reveal: t('pool.myEntry'),
    grade: t('stages.grading'),
    bids: t('bids.title'),
    delivery: t('stages.delivery'),
    share: t('share.title'),
    check: t('check.title'),
    payday: t('payday.title'),
  }[name];
  const link = row(page, label).filter({ has: page.getByText(label, { exact: true }) });
  await link
    .or(fold(page, t('pool.pages')))
    .first()
    .waitFor();
  if (!(await link.count())) await unfold(page, t('pool.pages'));
  await link.first().click();
  await page.waitForURL(`**/${name}`);
  return words;
}

/** Goes back to the pool, and waits until its stepper stands at this stage. */
export async function expectStage(page: Page, stage: Exclude<Stage, 'cancelled'>) {
  await backToPool(page);
  const { t } = await wordsOf(page);
  const name = t('pool.stepper', {
    number: STAGES.indexOf(stage) + 1,
    total: 6,
    stage: t(`stages.${stage}`),
  });
  await expect(page.getByRole('img', { name })).toBeVisible();
}

export async function askForMoreTime(page: Page) {
  await backToPool(page);
  const { t } = await wordsOf(page);
  await unfold(page, t('pool.trouble'));
  await button(page, t('proposals.more_time.ask')).click();
  await button(page, t('proposals.propose')).click();
}
