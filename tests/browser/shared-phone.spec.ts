import { shortFarmerId } from '@crop-pool/core';
import { newFarmer, saleAt } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { expectAccessible } from '../support/screens/access';
import { atPool } from '../support/screens/at-pool';
import {
  addFarmers,
  choosePin,
  confirmWords,
  enterPin,
  handTo,
  readPhrase,
  tapOneTwoThree,
  typePhrase,
  unlock,
} from '../support/screens/identity';
import { createPool, poolRow } from '../support/screens/pools';
import { button, field, row, title } from '../support/screens/words';

test('a second farmer gets in without the first, sees nothing of theirs, and is warned before erasing their work', async ({
  openPhone,
}) => {
  const { page, pin, setOffline } = await openPhone({
    farmer: { alias: 'Amina' },
    viewport: { width: 320, height: 568 },
  });
  await setOffline(true);
  await createPool(page, { crop: 'Maize' });
  await page.evaluate(() => devPhone.device.lock());
  await expect(button(page, 'Forgot PIN')).toBeInViewport({ ratio: 1 });

  await button(page, 'Add a farmer').click();
  await button(page, 'Start as a new farmer').click();
  await page.getByRole('textbox').fill('amina');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('Someone on this phone has that name');
  await page.getByRole('textbox').fill('Baraka');
  await button(page, 'Continue').click();
  const phrase = await readPhrase(page);
  await expect(page.getByText('Keep them secret')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('listitem').last()).toBeInViewport({ ratio: 1 });

  // The app is killed with the words half copied.
  await page.reload();
  await row(page, 'Baraka').click();
  await field(page, 'Word 1').fill('maize');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('This is not word 1');
  await field(page, 'Word 1').fill(phrase.split(' ')[0]!);
  await button(page, 'Continue').click();
  expect(await readPhrase(page)).toBe(phrase);
  await button(page, 'I have copied them').click();
  await confirmWords(page, phrase);
  await choosePin(page, '1357');
  await expect(page).toHaveURL('/');
  await expect(page.getByRole('main')).toContainText('Baraka');
  expect(await page.content()).not.toMatch(/Amina|Maize/);
  await expectAccessible(page);

  await button(page, 'Change farmer').click();
  await expectAccessible(page);
  await row(page, 'Amina').click();
  await enterPin(page, '1357', 'Unlock');
  await expect(page.getByRole('alert')).toContainText('Wrong PIN');
  await expect(button(page, 'Forgot PIN')).toBeInViewport({ ratio: 1 });
  await unlock(page, pin);
  await expect(poolRow(page, 'Maize')).toBeVisible();

  await button(page, 'Change farmer').click();
  await row(page, 'Amina').click();
  await button(page, 'Forgot PIN').click();
  await button(page, 'I have lost my 12 words').click();
  await expect(page.getByRole('dialog')).toContainText(/Amina.* has work that is not sent yet/);
  await tapOneTwoThree(page);
  await button(page, 'Take off this phone').click();
  await unlock(page, '1357');
  await expect(button(page, 'Change farmer')).toBeHidden();
});

test("a reminder names its farmers, and leads through that farmer's PIN to the pool", async ({
  openPhone,
  server,
}) => {
  const { farmers, poolId } = await saleAt(server, 'seal');
  const { alias, phrase } = farmers[0]!;
  const phone = await openPhone({ farmer: { alias, phrase }, viewport: { width: 360, height: 640 } });
  const { page } = phone;
  await addFarmers(page, farmers.slice(1));
  await page.getByRole('switch', { name: 'Reminders' }).click();
  await expect
    .poll(async () => (await phone.reminders())[0]?.body.replace(/\p{Cf}/gu, ''))
    .toBe('Farmer 1 · Farmer 2 · Farmer 3: Seal your entry to be in the sale.');

  await phone.tapNotification(poolId, [shortFarmerId(farmers[1]!.farmerId)]);
  await expect(title(page, 'Farmer 2')).toBeVisible();
  await unlock(page);
  await expect(title(page, 'Beans')).toBeVisible();
  await handTo(page, 'Farmer 3');
  await expect(page).toHaveURL('/');

  await page.evaluate(
    (id) => localStorage.setItem(`phone-1/store/farmer:${id}:vault`, '{'),
    farmers[0]!.farmerId,
  );
  await page.reload();
  await expect(row(page, 'Farmer 1')).toContainText('Needs the 12 words');
  await row(page, 'Farmer 1').click();
  await typePhrase(page, phrase);
  await choosePin(page, '2468');
  await expect(poolRow(page, 'Beans')).toBeVisible();
});

test('a farmer invites the next on the phone, who needs no code, and nobody else hears of the pool', async ({
  server,
  openPhone,
}) => {
  const sale = await saleAt(server, 'seal');
  const { page } = await openPhone(atPool(sale));
  await addFarmers(page, [await newFarmer(server, 'Baraka'), await newFarmer(server, 'Chiku')]);
  await handTo(page, sale.farmers[0]!.alias);
  const { crop } = await sale.view();
  await poolRow(page, crop).click();
  await row(page, 'Pool code').click();
  await button(page, 'Invite a farmer on this phone').click();
  await row(page, 'Baraka').click();
  expect(await page.locator('body').textContent()).not.toMatch(new RegExp(`${sale.code}|${crop}`));
  await unlock(page);
  await expect(page.getByText('Transport for the whole lot')).toBeVisible();
  await button(page, 'Join this pool').click();
  await expect.poll(async () => (await sale.view()).members.at(-1)?.alias).toBe('Baraka');

  await handTo(page, 'Chiku');
  await expect(page).toHaveURL('/');
  expect(await page.locator('body').textContent()).not.toContain(crop);
});
