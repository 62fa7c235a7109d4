import { smallPhoto } from '../support/actors';
import { expect, test } from '../support/browser';
import { saleAt } from '../support/sale';
import { expectAccessible } from '../support/screens/access';
import { atPool } from '../support/screens/at-pool';
import { reveal, submitEntry, takePhoto } from '../support/screens/entry';
import { openPage, shown } from '../support/screens/in-pool';
import { button, field, title } from '../support/screens/words';

test('a denied camera and a refused photo cost nothing that was typed', async ({ openPhone, server }) => {
  const sale = await saleAt(server, 'seal');
  const { page, state } = await openPhone({ ...atPool(sale), camera: 'denied' });
  await openPage(page, 'seal');
  await field(page, 'How much will you bring?').fill('12.5');
  await button(page, 'Seal my entry').click();
  await expect(page.getByRole('alert')).toHaveText([/whole number/, /Choose a grade/, /Take a photo/]);

  await button(page, 'Count in bags').click();
  await field(page, 'Number of bags').fill('٥');
  await field(page, 'Weight of one bag').fill('90 kg');
  await button(page, 'Use this weight').click();
  await page.getByRole('radio', { name: 'Grade B' }).check();
  await expectAccessible(page);

  await button(page, 'Take a photo').click();
  await button(page, 'Try again').click();
  await expect(title(page, 'The camera is not allowed')).toBeVisible();
  await button(page, 'Open Settings').click();
  await button(page, 'Try again').click();
  await expect(shown(page, /No people or names/)).toBeVisible();
  await button(page, 'Back').click();

  const buffer = (await smallPhoto(320, 240)).subarray(0, 9000);
  await takePhoto(page, { name: 'cut-short.jpg', mimeType: 'image/jpeg', buffer });
  await submitEntry(page);
  await expect(page.getByRole('alert')).toContainText('The photo is damaged');
  await takePhoto(page);
  await submitEntry(page);
  await expect(title(page, 'Your entry is sealed')).toBeVisible();
  await expect.poll(async () => (await state()).outbox).toEqual([]);
  expect((await state()).pools[sale.poolId]!.opening).toMatchObject({
    qtyKg: 450,
    grade: 'B',
    autoReveal: true,
  });
});

test('a second phone skips the search when the farmer types the sealed weight', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'reveal', { kgs: [100_000, 100] });
  const { page } = await openPhone(atPool(sale));
  await openPage(page, 'reveal');
  await expect(page.getByRole('progressbar', { name: 'Tried up to' })).toBeVisible();
  await field(page, 'Do you remember the weight?').fill('100,000');
  await page.keyboard.press('Enter');
  expect(await reveal(page)).toBe('verified');
  await expectAccessible(page);
});
