import { wordNumber } from '@crop-pool/core';
import { saleAt } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { expectAccessible } from '../support/screens/access';
import {
  chooseLanguage,
  choosePin,
  confirmWords,
  enterPin,
  readPhrase,
  screenshotBlock,
  startAsNewFarmer,
  typePhrase,
} from '../support/screens/identity';
import { poolRow } from '../support/screens/pools';
import { button, field, title } from '../support/screens/words';

test('an invitation on a fresh install leads through onboarding to its terms', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'seal');
  const { page } = await openPhone({
    path: `/join?code=${sale.code}`,
    viewport: { width: 320, height: 568 },
  });
  await chooseLanguage(page);
  await expectAccessible(page);
  const phrase = await startAsNewFarmer(page, '  Amina ');

  await confirmWords(page, 'maize '.repeat(12));
  await expect(page.getByRole('alert')).toHaveCount(3);
  await expect(screenshotBlock(page)).toBeAttached();
  await expectAccessible(page);
  await confirmWords(page, phrase.toUpperCase());

  await enterPin(page, '1357');
  await enterPin(page, '1358');
  await expect(page.getByRole('alert')).toContainText('not the same');
  await choosePin(page, '135790');
  await expect(screenshotBlock(page)).not.toBeAttached();

  await button(page, 'Join this pool').click();
  await expect.poll(async () => (await sale.view()).members.at(-1)?.alias).toBe('Amina');
});

test('restoring suggests words, names a wrong one and takes numbers', async ({ openPhone, server }) => {
  const { farmers } = await saleAt(server, 'seal');
  const { page, phrase: strangers } = await openPhone({ colorScheme: 'dark' });
  await chooseLanguage(page);
  await button(page, 'I have my 12 words').click();

  const words = field(page, 'Your 12 words');
  await words.fill('legal winer saus');
  await expect(screenshotBlock(page)).toBeAttached();
  await expect(page.getByRole('alert')).toContainText('“winer” is not in the word list');
  await expectAccessible(page);
  await button(page, 'sausage').click();
  await expect(words).toHaveValue('legal winer sausage ');

  await typePhrase(page, strangers);
  await expect(title(page, 'These words have no pools')).toBeVisible();
  await button(page, 'Back').click();
  await expect(words).toHaveValue(strangers);

  const numbered = farmers[0]!.phrase
    .split(' ')
    .map((word, index) => `${index + 1}. ${index % 2 ? wordNumber(word) : word}`);
  await typePhrase(page, numbered.join('\n'));
  await expect(page.getByText('Welcome back, Farmer 1')).toBeVisible();
  await choosePin(page, '2468');
  await expect(poolRow(page, 'Beans')).toContainText('Seal your entry');
});

test('a farmer whose phone was wiped before it ever connected goes on with their words', async ({
  openPhone,
  server,
}) => {
  const { page, phrase } = await openPhone();
  await chooseLanguage(page);
  await button(page, 'I have my 12 words').click();
  await typePhrase(page, phrase);
  await button(page, 'Start afresh with them').click();
  expect(await readPhrase(page)).toBe(phrase);
  await button(page, 'They are the same').click();
  await page.getByRole('textbox').fill('Amina');
  await button(page, 'Continue').click();
  await choosePin(page, '2468');
  expect(await page.evaluate(() => devPhone.farmer.showPhrase('2468'))).toBe(phrase);
  await expect.poll(() => server.rows('select alias from accounts')).toEqual([{ alias: 'Amina' }]);
});

test('a lost key is explained in the chosen language, and the twelve words lead back to the pools', async ({
  openPhone,
  server,
}) => {
  const { alias, phrase } = (await saleAt(server, 'seal')).farmers[0]!;
  const { page } = await openPhone({ farmer: { alias, phrase, language: 'sw' } });
  await page.evaluate(() => localStorage.removeItem('phone-1/key'));
  await page.reload();
  await expect(title(page, 'Simu hii imepoteza ufunguo wake')).toBeVisible();
  await button(page, 'Nina maneno yangu 12').click();
  await typePhrase(page, phrase);
  await choosePin(page, '2468');
  await expect(poolRow(page, 'Beans')).toBeVisible();
});
