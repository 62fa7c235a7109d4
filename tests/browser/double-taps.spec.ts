import type { Locator, Page } from '@playwright/test';
import { saleAt } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { atPool } from '../support/screens/at-pool';
import { chooseLanguage } from '../support/screens/identity';
import { dialog, openPage } from '../support/screens/in-pool';
import { button, title } from '../support/screens/words';

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, hasTouch: true };

/** Runs in the page, whose own timer keeps the two taps close together on a busy machine. */
function repeatNextTap() {
  const done = new Promise<void>((resolve) => {
    const repeat = (first: MouseEvent) =>
      setTimeout(() => {
        const [clientX, clientY] = [first.clientX + 6, first.clientY - 4];
        const second = new MouseEvent('click', { bubbles: true, clientX, clientY });
        document.elementFromPoint(clientX, clientY)!.dispatchEvent(second);
        resolve();
      }, 250);
    addEventListener('click', repeat, { capture: true, once: true });
  });
  return { done };
}

/** The second tap lands on whatever the first has brought under the finger. */
async function doubleTap(control: Locator) {
  const secondTap = await control.page().evaluateHandle(repeatNextTap);
  await control.tap();
  await secondTap.evaluate(({ done }) => done);
}

const step = (page: Page, name: string) => page.getByRole('checkbox', { name });

test('erasing the phone survives a double tap, and takes 1, 2 and 3 in order, also by keyboard', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ ...SMALL_PHONE, farmer: { alias: 'Amina' } });
  await page.evaluate(() => localStorage.removeItem('phone-1/key'));
  await page.reload();
  await doubleTap(button(page, 'I have lost my 12 words'));

  const erase = button(page, 'Erase and start again');
  for (const name of ['1', '3', '2', '3']) await step(page, name).tap();
  await expect(erase).toBeDisabled();
  for (const name of '123') await step(page, name).press('Enter');
  await erase.tap();
  await expect(title(page, 'This phone lost its key')).toBeHidden();
  await expect(dialog(page)).toBeHidden();
});

test('a double tap lifts one block, not two', async ({ openPhone, server }) => {
  const sale = await saleAt(server, 'grading');
  const me = sale.farmers[0]!;
  for (const { sackId } of (await sale.view()).mySacks) await me.do('block', { poolId: sale.poolId, sackId });
  const { page } = await openPhone({ ...atPool(sale), ...SMALL_PHONE, path: '/settings/blocked' });
  const unblock = button(page, 'Unblock');
  await expect(unblock).toHaveCount(2);

  await doubleTap(unblock.first());
  await page.evaluate(() => devPhone.farmer.sync());
  expect((await me.read('blocks', {})).blocks).toHaveLength(1);
  await expect(unblock).toHaveCount(1);
});

test('a double tap does not skip the twelve words', async ({ openPhone }) => {
  const { page } = await openPhone(SMALL_PHONE);
  await chooseLanguage(page);
  await button(page, 'Start as a new farmer').tap();
  await page.getByRole('textbox').fill('Amina');
  await doubleTap(button(page, 'Continue'));
  await expect(page.getByRole('listitem')).toHaveCount(12);
});

test('a double tap on a confirmation does not open the next neighbour’s weight', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'delivery', { kgs: [100, 200, 300] });
  for (const farmer of sale.farmers) await farmer.do('delivery', { poolId: sale.poolId, deliveredKg: 100 });
  const { page } = await openPhone({ ...atPool(sale), ...SMALL_PHONE });
  const { t } = await openPage(page, 'delivery');
  const next = (alias: string) => button(page, t('delivery.neighbours.next', { alias }));

  for (const answer of [t('common.cancel'), t('delivery.neighbours.tapYes')]) {
    await next('Farmer 2').tap();
    await doubleTap(button(page, answer));
    await expect(dialog(page)).toBeHidden();
  }
  await expect(next('Farmer 3')).toBeVisible();
});

test('every quick tap of a PIN key counts', async ({ openPhone }) => {
  const { page } = await openPhone({ ...SMALL_PHONE, farmer: { alias: 'Amina', pin: '7788' } });
  await page.reload();
  for (const digit of '78') await doubleTap(button(page, digit));
  await button(page, 'Unlock').tap();
  await expect(button(page, 'Create pool')).toBeVisible();
});
