import { HOUR_MS, openingKeys } from '@crop-pool/core';
import { saleAt, smallPhoto } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { expectAccessible } from '../support/screens/access';
import { atPool } from '../support/screens/at-pool';
import { reveal, seal, submitEntry, takePhoto } from '../support/screens/entry';
import { unlock } from '../support/screens/identity';
import { dialog, openPage, shown } from '../support/screens/in-pool';
import { button, field, row, title } from '../support/screens/words';

test('a denied camera and a refused photo cost nothing that was typed', async ({ openPhone, server }) => {
  const sale = await saleAt(server, 'seal');
  const { page, state } = await openPhone({ ...atPool(sale), camera: 'denied' });
  await openPage(page, 'seal');
  await field(page, 'How much will you bring?').fill('12.5');
  await button(page, 'Take a photo').click();
  await expect(page.getByRole('alert')).toHaveText([/whole number/, /Choose a grade/]);

  await button(page, 'Count in bags').click();
  await field(page, 'Number of bags').fill('٥');
  await field(page, 'Weight of one bag').fill('90 kg');
  await button(page, 'Use this weight').click();
  await page.getByRole('radio', { name: 'Grade B' }).check();
  await expectAccessible(page);

  await button(page, 'Take a photo').click();
  await button(page, 'Try again').click();
  await expect(title(page, 'The camera is not allowed')).toBeVisible();
  await button(page, 'Open phone settings').click();
  await button(page, 'Try again').click();
  await expect(shown(page, /No people or names/)).toBeVisible();
  await button(page, 'Back').click();

  const buffer = (await smallPhoto(320, 240)).subarray(0, 9000);
  await takePhoto(page, { name: 'cut-short.jpg', mimeType: 'image/jpeg', buffer });
  await submitEntry(page);
  await expect(page.getByRole('alert')).toContainText('could not use your photo');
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

test('an entry made with only a code survives restarts, and one tap with a signal joins and seals', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'seal', { terms: { bagKg: 90 } });
  const { page, setOffline } = await openPhone({ farmer: { alias: 'Amina' }, path: '/join' });
  const restart = () => page.goto('/').then(() => unlock(page));
  await setOffline(true);
  await field(page, 'Pool code').fill(sale.code);
  await button(page, 'Get my entry ready').click();
  await button(page, 'Count in bags').click();
  await field(page, 'Number of bags').fill('7,5');
  await field(page, 'Weight of one bag').fill('90');
  await button(page, 'Use this weight').click();
  await page.getByRole('radio', { name: 'Grade B' }).check();
  await takePhoto(page);
  await expect(shown(page, /7½.*bags/)).toBeVisible();
  await expectAccessible(page);

  await restart();
  await row(page, 'Your entry is waiting').click();
  await expect(shown(page, /You are not in the pool yet/)).toBeVisible();
  await setOffline(false);
  await button(page, 'Join and seal').click();
  await expect(title(page, 'Your entry is sealed')).toBeVisible();
  await expect(page.getByRole('main')).toContainText(/675\skg.*grade .?B.*Find a signal between/);
  await expectAccessible(page);

  await setOffline(true);
  await page.goto('about:blank');
  await page.clock.setSystemTime(sale.terms.deadlinesMs.seal + HOUR_MS);
  await page.goto(`/pool/${sale.poolId}`);
  await unlock(page);
  await expect(shown(page, /Find a signal before/)).toBeVisible();
});

test('a farmer changes 900 kg to 90 with the same photo, and later withdraws', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'seal', { terms: { bagKg: 90 } });
  const { poolId, farmers } = sale;
  const { openingKey } = openingKeys(farmers[1]!.identity.seed, poolId);
  await farmers[1]!.do('publishKey', { poolId, openingKey });
  await farmers[1]!.seal(poolId, 100);
  const { page } = await openPhone(atPool(sale));
  await seal(page, { kg: 900 });
  await expect(shown(page, 'A neighbour’s phone can open it')).toBeVisible();

  await row(page, 'Change or withdraw').click();
  await row(page, 'Change my entry').click();
  await field(page, 'How much will you bring?').fill('90');
  await button(page, 'Continue').click();
  await submitEntry(page);
  await expect(title(page, 'Your entry is sealed')).toBeVisible();
  await farmers[2]!.seal(poolId, 100);
  await expect.poll(async () => (await sale.view()).myEntry!.qtyKg).toBe(90);

  await openPage(page, 'reveal');
  await row(page, 'Withdraw my entry').click();
  for (const circle of await dialog(page).getByRole('checkbox').all()) await circle.click();
  await button(page, 'Yes, withdraw it').click();
  await expect(shown(page, /You withdrew your entry/)).toBeVisible();
});

test('when seal ends early, an unsent reveal asks for a signal from now on', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'seal', { kgs: [120, 100] });
  const { page, setOffline } = await openPhone(atPool(sale));
  await seal(page, { kg: 120, autoReveal: false });
  await sale.farmers[1]!.seal(sale.poolId, 100);
  await openPage(page, 'reveal');
  await button(page, 'Open my entry').waitFor();
  await setOffline(true);
  await button(page, 'Open my entry').click();
  await expect(shown(page, /Find a signal before/)).toBeVisible();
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
