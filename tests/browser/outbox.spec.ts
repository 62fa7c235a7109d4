import { HOUR_MS } from '@crop-pool/core';
import { saleAt } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { expectAccessible } from '../support/screens/access';
import { createPool, poolRow } from '../support/screens/pools';
import { button, row, title } from '../support/screens/words';

test('unsent work is shown and warned of, and a refusal stays until dismissed', async ({
  openPhone,
  server,
}) => {
  const { code, terms } = await saleAt(server, 'seal');
  await server.jumpTo(terms.deadlinesMs.seal - 2 * HOUR_MS);
  const { page, setOffline } = await openPhone({ farmer: { alias: 'Amina' }, path: `/join?code=${code}` });
  const screen = page.getByRole('main');
  await button(page, 'Join this pool').waitFor();
  await setOffline(true);
  await button(page, 'Join this pool').click();
  await page.waitForURL('**/seal');
  await button(page, 'Back').click();
  await page.waitForURL('/pool/*');
  await button(page, 'Back').click();
  await createPool(page, { crop: 'Maize' });
  await button(page, 'Back').click();

  await expect(poolRow(page, 'Maize')).toContainText('1 waiting to send');
  await expectAccessible(page);
  await row(page, 'A closing time is near').click();
  await expect(screen).toContainText(/Join the pool.*Beans.*This must arrive within.*Create the pool.*Maize/);
  await button(page, 'Try now').click();
  await expect(screen).toContainText('Still no signal');
  await expectAccessible(page);

  await server.jumpTo(terms.deadlinesMs.seal);
  await setOffline(false);
  await expect(page.getByRole('alert')).toContainText('Stage closed');
  await button(page, 'Got it').click();
  await expect(title(page, 'Everything is sent')).toBeVisible();
  await button(page, 'Done').click();
  await expect(poolRow(page, 'Maize')).toContainText('Up to date');
  await expect(poolRow(page, 'Beans')).toBeHidden();
});
