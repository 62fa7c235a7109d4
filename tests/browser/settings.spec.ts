import { saleAt } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { expectAccessible } from '../support/screens/access';
import {
  choosePin,
  enterPin,
  readPhrase,
  screenshotBlock,
  tapOneTwoThree,
  unlock,
} from '../support/screens/identity';
import { button, row, title } from '../support/screens/words';

test('the twelve words and a change of PIN are behind the PIN', async ({ openPhone }) => {
  const { page, phrase, pin } = await openPhone({ farmer: { alias: 'Amina' }, path: '/settings' });
  await row(page, 'Show my 12 words').click();
  await enterPin(page, '0000');
  await expect(page.getByRole('alert')).toContainText('Wrong PIN');
  await enterPin(page, pin);
  expect(await readPhrase(page)).toBe(phrase);
  await expect(screenshotBlock(page)).toBeAttached();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(screenshotBlock(page)).not.toBeAttached();

  await row(page, 'Change PIN').click();
  await enterPin(page, pin);
  await choosePin(page, '97531');
  await button(page, 'Done').click();
  await button(page, 'Lock the app now').click();
  await unlock(page, '97531');
  await expectAccessible(page);
});

test('reminders follow the switch and what the farmer still owes', async ({ openPhone, server }) => {
  const { farmers, poolId } = await saleAt(server, 'seal');
  const { alias, phrase } = farmers[0]!;
  const phone = await openPhone({ farmer: { alias, phrase }, path: '/settings', notifications: 'denied' });
  const toggle = phone.page.getByRole('switch', { name: 'Reminders' });
  const reminders = async () => (await phone.reminders()).map(({ title, body }) => `${title}. ${body}`);
  const toSeal = expect.stringMatching(/^Beans: before .*\d:\d\d.*\. Seal your entry to be in the sale\.$/);

  await toggle.click();
  await expect(button(phone.page, 'Open phone settings')).toBeVisible();
  await expect(toggle).not.toBeChecked();

  await phone.setDevice({ notificationsAllowed: true });
  await toggle.click();
  await expect.poll(reminders).toContainEqual(toSeal);
  await farmers[0]!.seal(poolId, 100);
  await expect.poll(reminders).not.toContainEqual(toSeal);
  expect(await reminders()).not.toEqual([]);
  await toggle.click();
  await expect.poll(reminders).toEqual([]);
});

test('a block can be undone', async ({ openPhone, server }) => {
  const { farmers, poolId, view } = await saleAt(server, 'grading');
  const me = farmers[0]!;
  await me.do('block', { poolId, sackId: (await view()).mySacks[0]!.sackId });
  const { page } = await openPhone({
    farmer: { alias: me.alias, phrase: me.phrase },
    path: '/settings/blocked',
  });
  await button(page, 'Unblock').click();
  await expect(title(page, 'Nobody is blocked')).toBeVisible();
  await expect.poll(() => me.read('blocks', {})).toEqual({ blocks: [] });
});

test('deletion warns first, needs a connection, and then clears server and phone', async ({
  openPhone,
  server,
}) => {
  const { farmers, poolId } = await saleAt(server, 'bidding');
  const { alias, phrase } = farmers[0]!;
  const { page, pin, setOffline } = await openPhone({ farmer: { alias, phrase }, path: '/settings/delete' });
  await expect(page.getByText('You are in 1 pool that has not ended')).toBeVisible();
  await expectAccessible(page);
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await tapOneTwoThree(page);
  await button(page, 'Delete for good').click();

  await setOffline(true);
  await enterPin(page, pin, 'Delete for good');
  await expect(page.getByRole('alert')).toContainText('No signal');
  await setOffline(false);
  await enterPin(page, pin, 'Delete for good');

  await expect(title(page, 'Your data is deleted')).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, 'Start as a new farmer')).toBeVisible();
  await expect(page).toHaveURL('/');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Farmer 1|Beans/);
  expect((await farmers[1]!.view(poolId)).members[0]).toMatchObject({
    alias: null,
    entryStatus: 'withdrawn',
  });
});
