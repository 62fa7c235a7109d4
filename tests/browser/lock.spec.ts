import { saleAt } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { expectAccessible } from '../support/screens/access';
import { choosePin, enterPin, typePhrase, unlock } from '../support/screens/identity';
import { createPool, poolRow } from '../support/screens/pools';
import { button, field, title } from '../support/screens/words';

test('no link or notification gets past the lock, and each is followed after it', async ({
  openPhone,
  server,
}) => {
  const { farmers, poolId, code } = await saleAt(server, 'seal');
  const { alias, phrase } = farmers[0]!;
  const phone = await openPhone({ farmer: { alias, phrase }, viewport: { width: 1024, height: 768 } });
  const { page } = phone;
  const expectLocked = async () => {
    await expect(title(page, 'Enter your PIN')).toBeVisible();
    expect(await page.content()).not.toMatch(new RegExp(`Beans|${alias}|${code}`));
  };
  await expect(poolRow(page, 'Beans')).toBeVisible();

  for (const path of ['/_sitemap', '/no/such/page', `/invite/${poolId}`]) {
    await page.goto(path);
    await expectLocked();
  }
  await expectAccessible(page);
  await page.keyboard.type(`${phone.pin}\n`);
  await expect(page.getByText(code)).toBeVisible();

  await page.evaluate(() => devPhone.device.lock());
  await phone.tapNotification(poolId);
  await expect(page).toHaveURL(`/pool/${poolId}`);
  await expectLocked();
  await unlock(page);
  await expect(title(page, 'Beans')).toBeVisible();
});

test('five wrong PINs shut the keypad, and the twelve words open it with the queue intact', async ({
  openPhone,
}) => {
  const { page, phrase, setOffline } = await openPhone({ farmer: { alias: 'Amina' } });
  await setOffline(true);
  await createPool(page, { crop: 'Maize' });
  await page.goto('/');

  await enterPin(page, '0000', 'Unlock');
  await expect(page.getByRole('alert')).toContainText('4 more tries');
  await page.getByLabel('PIN', { exact: true }).pressSequentially('0000\n'.repeat(4));
  await expect(page.getByText(/Keep the app open for \d+ seconds/)).toBeVisible();
  await expect(button(page, '1')).toBeDisabled();

  await button(page, 'Forgot PIN').click();
  await typePhrase(page, 'legal winner thank year wave sausage worth useful legal winner thank yellow');
  await expect(page.getByRole('alert')).toContainText('Nothing was erased');
  await typePhrase(page, phrase);
  await choosePin(page, '9753');
  await expect(poolRow(page, 'Maize')).toContainText('1 waiting to send');
});

test('with storage full, wrong PINs still count and the right one opens the app', async ({ openPhone }) => {
  const { page } = await openPhone({ farmer: { alias: 'Amina' } });
  await page.evaluate(() => {
    for (let chars = 2 ** 22; chars >= 1; chars /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(chars));
      } catch {
        // Too much: half of it is tried next.
      }
    }
  });
  for (const left of ['4 more tries', '3 more tries']) {
    await page.reload();
    await enterPin(page, '0000', 'Unlock');
    await expect(page.getByRole('alert')).toContainText(left);
  }
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('lockout');
  await unlock(page);
});

test('a half-filled form outlasts the lock, and is not left without a question', async ({ openPhone }) => {
  const { page } = await openPhone({ farmer: { alias: 'Amina' }, path: '/create' });
  await field(page, 'Crop').fill('Maize');
  await page.evaluate(() => devPhone.device.lock());
  await unlock(page);

  await button(page, 'Back').click();
  await button(page, 'Stay here').click();
  await expect(field(page, 'Crop')).toHaveValue('Maize');
  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await button(page, 'Create pool').click();
  await expect(field(page, 'Crop')).toHaveValue('');
});
