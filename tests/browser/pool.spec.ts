import { DAY_MS } from '@crop-pool/core';
import { expect, test } from '../support/browser';
import { saleAt } from '../support/sale';
import { expectAccessible } from '../support/screens/access';
import { atPool } from '../support/screens/at-pool';
import { askForMoreTime, shown } from '../support/screens/in-pool';
import { button, title } from '../support/screens/words';

test('a farmer hears the step, wins another day with a neighbour, and leaves', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'seal');
  const { page, spoken } = await openPhone({ ...atPool(sale, 1), voices: ['en'] });
  await button(page, 'Read aloud').click();
  await expect.poll(spoken).toContain('Seal your entry. Give your crop’s weight');

  await askForMoreTime(page);
  await expect(shown(page, 'You agree')).toBeVisible();
  await expect(shown(page, 'Farmers who agree: 1 of the 2 needed')).toBeVisible();
  await expectAccessible(page);
  await sale.farmers[0]!.do('extend', {
    poolId: sale.poolId,
    stage: 'seal',
    extensionCount: 0,
    wanted: true,
  });
  await expect(shown(page, 'The farmers agreed')).toBeVisible();
  expect((await sale.view()).deadlinesMs.seal).toBe(sale.terms.deadlinesMs.seal + DAY_MS);

  await button(page, 'Leave this pool').click();
  await button(page, 'Yes, leave').click();
  await page.waitForURL('/');
  await expect.poll(async () => (await sale.view()).members.length).toBe(2);
});

test('a member with no entry watches, and is told why the pool was cancelled', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'seal');
  await sale.farmers[1]!.seal(sale.poolId, 100);
  await server.jumpTo(sale.terms.deadlinesMs.seal);
  const { page } = await openPhone(atPool(sale));
  await expect(title(page, 'You are watching this sale')).toBeVisible();
  await expect(button(page, 'Ask for more time')).toBeHidden();

  await server.jumpTo(sale.terms.deadlinesMs.reveal);
  await expect(page.getByRole('main')).toContainText('Fewer than two entries were opened');
});
