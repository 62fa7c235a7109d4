import { saleAt } from '../../dev/kit';
import { backUp } from '../support/backups';
import { expect, test } from '../support/browser';
import { expectAccessible } from '../support/screens/access';
import { button, row } from '../support/screens/words';

test('after a restore the pool names the lost bid, and the final sheet can still be read and sent', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'bidding');
  const backup = await backUp(server);
  await sale.advanceTo('settled');
  const { page, shared } = await openPhone({
    farmer: { alias: 'Farmer 1', phrase: sale.farmers[0]!.phrase },
    path: `/pool/${sale.poolId}`,
    viewport: { width: 360, height: 640 },
  });
  const screen = page.getByRole('main');
  await page.evaluate(() => devPhone.device.sync());

  await backup.restore();
  await page.evaluate(() => devPhone.device.sync());
  await expect(screen).toContainText(/These bids were lost.*1,000\.01.*Buyer 1/);
  await expectAccessible(page);
  await button(page, 'Earlier payout sheet').click();
  await expect(screen).toContainText(/kept these figures.*Final.*Farmer 2/);
  await expectAccessible(page);
  await button(page, 'Send or print').click();
  await page.getByRole('dialog').getByRole('button', { name: 'My statement to print' }).click();
  await expect.poll(async () => JSON.stringify(await shared())).toContain('1,000.01');
});

test('a pool that cannot be rebuilt stays on the list, with its final sheet', async ({
  openPhone,
  server,
}) => {
  // As with a backup by release 0.1.0, the restored server cannot check what it signed afterwards.
  await server.rows(`update installation set secret = 'another'`);
  const backup = await backUp(server);
  const sale = await saleAt(server, 'settled');
  const { page } = await openPhone({
    farmer: { alias: 'Farmer 1', phrase: sale.farmers[0]!.phrase },
    viewport: { width: 360, height: 640 },
  });
  await page.evaluate(() => devPhone.device.sync());

  await backup.restore();
  await page.evaluate(() => devPhone.device.sync());
  await row(page, 'The service lost its newest records').click();
  await expect(page.getByRole('main')).toContainText(/could not be brought back.*Final.*Farmer 2/);
});
