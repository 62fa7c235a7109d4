import type { Locator } from '@playwright/test';
import { saleAt } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { atPool } from '../support/screens/at-pool';
import { button } from '../support/screens/words';
import { SITE } from '../support/site';

test.use({ serverOptions: { site: SITE } });

test("the app leads to its update and to the server's pages", async ({ openPhone, server }) => {
  const sale = await saleAt(server, 'seal');
  const { page, context } = await openPhone({ ...atPool(sale), path: '/' });
  const named = (name: string) => page.getByRole('button', { name });
  async function expectOpens(link: Locator, path: string) {
    const [opened] = await Promise.all([context.waitForEvent('page'), link.click()]);
    await expect(opened).toHaveURL(`${server.url}${path}?lang=en`);
    await opened.close();
  }

  await expectOpens(named('Get the new app'), '/');
  await button(page, 'Settings').click();
  await expectOpens(named('Privacy'), '/privacy');
  await expectOpens(named('Terms of use'), '/terms');
  await named('Delete my data').click();
  await expectOpens(named('Read the full list'), '/delete-data');
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await page.route(`**/v1/pools/${sale.poolId}*`, async (route) => {
    const response = await route.fetch({ url: route.request().url().split('?')[0] });
    const body = (await response.text()).replace('"stage":"seal"', '"stage":"pledge"');
    await route.fulfill({ response, body });
  });
  await sale.farmers[1]!.seal(sale.poolId, 100);
  await named('Update the app').click();
  await expectOpens(button(page, 'Get the new app'), '/');
});
