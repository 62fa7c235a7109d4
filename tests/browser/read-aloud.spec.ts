import { saleAt } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { atPool } from '../support/screens/at-pool';
import { fillEntry } from '../support/screens/entry';
import { chooseLanguage, confirmWords, readPhrase } from '../support/screens/identity';
import { openPage } from '../support/screens/in-pool';
import { listen } from '../support/screens/listen';
import { bidRow } from '../support/screens/sale';
import { button, title, wordsOf } from '../support/screens/words';

test('the terms and an entry are read aloud with their figures', async ({ openPhone, server }) => {
  const { code } = await saleAt(server, 'seal');
  const phone = await openPhone({ farmer: { alias: 'Amina' }, path: `/join?code=${code}`, voices: ['en'] });
  const { page } = phone;
  await button(page, 'Join this pool').waitFor();
  expect(await listen(phone)).toMatch(/^Beans\. 3 farmers.* 10%\..* KES 10\.00\..* Join this pool\.$/);
  await button(page, 'Join this pool').click();

  await fillEntry(page, { kg: 120, grade: 'B' });
  expect(await listen(phone)).toMatch(/^Is this right\? 120 kg\. Grade B.* On: Open my entry/);
  await button(page, 'Change').click();
  expect(await listen(phone)).toMatch(/bring\? 120 kg\..* Chosen: Grade B/);
});

test('grading, bids, delivery and payday are read aloud as they stand', async ({ openPhone, server }) => {
  const sale = await saleAt(server, 'grading', { kgs: [100, 300] });
  const phone = await openPhone({ ...atPool(sale), viewport: { width: 360, height: 1400 }, voices: ['en'] });
  const { page } = phone;
  const hear = (pattern: RegExp) => expect.poll(() => listen(phone)).toMatch(pattern);

  await openPage(page, 'grade');
  await page.getByRole('radio', { name: '4 of 5' }).click();
  await hear(/Even size: 4 of 5\. Free of damage\. 1 of 5: Much damage\./);

  await sale.gradeAll();
  await sale.bid(81_000n, 'Mill');
  await openPage(page, 'bids');
  await bidRow(page, 'Mill').waitFor();
  // This row is drawn last, and shown first.
  const { bidId } = await sale.bid(101_000n, 'Depot');
  await hear(/KES 1,010\.00\..* Depot\..* KES 250\.00\..* KES 810\.00\..* Mill\..* KES 200\.00\./);

  await sale.accept(bidId);
  await sale.deliver(1);
  await openPage(page, 'delivery');
  await hear(/You promised\. 100 kg\..* Farmer 2\. 300 kg\./);
  expect((await listen(phone)).replace(/\D/g, '')).not.toContain((await sale.view()).sale!.handoverCode);

  await sale.deliver(0);
  await openPage(page, 'payday');
  await hear(/You keep\. KES 250\.00\..* Farmer 2\. 300 kg\. KES 750\.00\./);
});

test('the twelve words, typed words and a PIN are never read aloud', async ({ openPhone }) => {
  const phone = await openPhone({ voices: ['en'] });
  const { page } = phone;
  await chooseLanguage(page);
  const { t } = await wordsOf(page);

  await button(page, t('onboarding.welcome.restore')).click();
  await page.getByRole('textbox').fill('legal winer saus');
  await expect(page.getByRole('alert')).toContainText('winer');
  await expect(button(page, 'sausage')).toBeVisible();
  const restoring = await listen(phone);
  expect(restoring).toContain(t('onboarding.restore.intro'));
  expect(restoring).not.toMatch(/legal|winer|saus/);

  await page.reload();
  await button(page, t('onboarding.welcome.start')).click();
  await page.getByRole('textbox').fill('Amina');
  await button(page, t('common.continue')).click();
  const phrase = await readPhrase(page);
  // The words are drawn between these two sentences.
  expect(await listen(phone)).toContain(`${t('onboarding.words.intro')} ${t('onboarding.words.written')}`);

  await button(page, t('onboarding.words.written')).click();
  const withNoWords = await listen(phone);
  for (const box of await page.getByRole('textbox').all()) await box.fill('sausage');
  expect(await listen(phone)).toBe(withNoWords);

  await confirmWords(page, phrase);
  await title(page, t('lock.choose')).waitFor();
  const withNoPin = await listen(phone);
  for (const digit of '9753') await button(page, digit).click();
  expect(await listen(phone)).toBe(withNoPin);
  expect(withNoPin).not.toMatch(/[9753]/);
});
