import { expect, test } from '../support/browser';
import { saleAt } from '../support/sale';
import { expectAccessible } from '../support/screens/access';
import { atPool } from '../support/screens/at-pool';
import { dialog } from '../support/screens/in-pool';
import { confirm, confirmByTyping, recordDelivery } from '../support/screens/sale';
import { button } from '../support/screens/words';

test('a heavy weight is warned of and typed unseen, and confirmations outlast the deadline', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'delivery', { kgs: [450, 130, 888, 200] });
  const { poolId, farmers } = sale;
  const { page } = await openPhone({ ...atPool(sale), viewport: { width: 320, height: 1400 } });
  const weights = async () =>
    (await sale.view()).members.map(({ recordedKg, confirmedKg }) => [recordedKg, confirmedKg]);

  await recordDelivery(page, '4,500');
  await expect(page.getByRole('alert')).toContainText(/much more than the 450\skg you promised/);
  await button(page, 'Cancel').click();
  await recordDelivery(page, 440);
  await confirmByTyping(page, 'Farmer 4', 190);

  for (const [at, deliveredKg] of [1300, 444, 190].entries())
    await farmers[at + 1]!.do('delivery', { poolId, deliveredKg });
  for (const line of [/must be typed/, /Recorded 444\skg/, /190\skgConfirmed/]) {
    await expect(page.getByRole('main')).toContainText(line);
  }
  await expect(page.getByRole('main')).not.toContainText(/1,300|888\skg/);
  await expectAccessible(page);

  await server.jumpTo(sale.terms.deadlinesMs.delivery);
  await expect(page.getByRole('main')).toContainText('No new weights can be recorded');
  await expect(button(page, 'Correct my weight')).toBeHidden();
  await confirm(page, 'Farmer 3', 444);
  await confirmByTyping(page, 'Farmer 2', 1300);
  await dialog(page).getByRole('button', { name: 'Yes, 1,300' }).click();
  await expect.poll(weights).toEqual([
    [440, null],
    [1300, 1300],
    [444, 444],
    [190, 190],
  ]);
});
