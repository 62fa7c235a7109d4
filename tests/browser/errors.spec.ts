import { saleAt } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { expectAccessible } from '../support/screens/access';
import { atPool } from '../support/screens/at-pool';
import { unlock } from '../support/screens/identity';
import { vote } from '../support/screens/sale';
import { button, row, title } from '../support/screens/words';

test('a saved vote that cannot be read is shown until it is dismissed', async ({ openPhone, server }) => {
  const sale = await saleAt(server, 'bidding');
  await sale.bid(81_000n, 'Mill');
  const { page, setOffline } = await openPhone({ ...atPool(sale), viewport: { width: 360, height: 640 } });
  await title(page, 'Beans').waitFor();
  await setOffline(true);
  await vote(page, 'Mill');
  await page.addInitScript(() => {
    for (const [key, value] of Object.entries(localStorage))
      if (key.endsWith(':outbox')) localStorage.setItem(key, value.replace('"bidId"', '"bid"'));
  });
  await page.goto('/');
  await unlock(page);

  await row(page, 'Cannot be sent').click();
  await expect(page.getByRole('main')).toContainText(/Your vote for a bid.*Beans.*do it again/);
  await expectAccessible(page);
  await button(page, 'Got it').click();
  await expect(title(page, 'Everything is sent')).toBeVisible();
});

test('a crash goes into a log that outlasts a restart, and is shared without names', async ({
  openPhone,
}) => {
  const { page, shared } = await openPhone({
    farmer: { alias: 'Amina' },
    path: '/settings',
    viewport: { width: 360, height: 640 },
  });
  await expect(row(page, 'Send the error list')).not.toContainText('had an error');
  // React cannot draw an object, and its error quotes the object's keys.
  await page.evaluate('devPhone.farmer.store.setState({ profile: { alias: { Amina: 1 } } })');
  await expect(title(page, 'That did not work')).toBeVisible();

  await page.goto('/settings');
  await unlock(page);
  await row(page, 'Send the error list').click();
  await expect.poll(async () => (await shared()).text).toMatch(/^Version .*screen: Error/s);
  expect((await shared()).text).not.toContain('Amina');
});
