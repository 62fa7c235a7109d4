import { wordNumber } from '@crop-pool/core';
import type { Locator } from '@playwright/test';
import { saleAt } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { confirmWords, enterPin, readPhrase } from '../support/screens/identity';
import { button, countWords, field, title, wordsOf } from '../support/screens/words';

test('from install, by an invitation, to a sealed entry takes at most 12 screens and 280 words', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'seal');
  const { page } = await openPhone({ path: `/join?code=${sale.code}` });
  const { t } = await wordsOf(page);
  const wordsByScreen: number[] = [];

  /** Counts all of the screen or dialog that shows `sign`, in view or not. Figures and PIN keys count as words. */
  async function count(sign: Locator) {
    await sign.waitFor();
    const text = await page.getByRole('main').or(page.getByRole('dialog')).last().innerText();
    wordsByScreen.push(countWords(text));
    return sign;
  }
  const countAndTap = async (name: string) => (await count(button(page, name))).click();

  await countAndTap(t('common.continue'));
  await countAndTap(t('onboarding.welcome.start'));
  await field(page, t('onboarding.name.label')).fill('Amina');
  await countAndTap(t('common.continue'));
  const numbers = (await readPhrase(page)).split(' ').map(wordNumber);
  await expect(page.getByRole('listitem')).toContainText(numbers);
  await countAndTap(t('onboarding.words.written'));
  await count(title(page, t('onboarding.confirm.title')));
  await confirmWords(page, numbers.join(' '));
  for (const prompt of [t('lock.choose'), t('lock.repeat')]) {
    await count(title(page, prompt));
    await enterPin(page, '2468');
  }

  await countAndTap(t('join.submit'));
  await field(page, t('seal.quantity')).fill('120');
  await page.getByRole('radio').first().click();
  await countAndTap(t('seal.photo.take'));
  await countAndTap(t('seal.camera.shutter'));
  await countAndTap(t('seal.action'));
  await expect
    .poll(async () => (await sale.view()).members.at(-1))
    .toMatchObject({ alias: 'Amina', entryStatus: 'sealed' });
  await page.evaluate(() => devPhone.farmer.sync());
  await count(page.getByRole('switch', { name: t('reminders.remindMe') }));

  expect(wordsByScreen.length).toBeLessThanOrEqual(12);
  expect(
    wordsByScreen.reduce((sum, words) => sum + words),
    wordsByScreen.join(' + '),
  ).toBeLessThanOrEqual(280);
});
