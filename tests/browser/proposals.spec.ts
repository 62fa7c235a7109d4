import { saleAt } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { backBy, moreTime, NEW_ROUND, removal } from '../support/decisions';
import { expectAccessible } from '../support/screens/access';
import { atPool } from '../support/screens/at-pool';
import { unlock } from '../support/screens/identity';
import { shown } from '../support/screens/in-pool';
import { button, row, title } from '../support/screens/words';
import { sellBy } from '../seasons/sell';

test('with no signal, a farmer proposes to remove the stranger who holds most of the lot', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'bidding', { kgs: [100, 300, 100_000] });
  const { page, setOffline } = await openPhone(atPool(sale));
  await button(page, 'Not one of you?').click();
  await expect(page.getByRole('dialog')).toContainText(/Your part of the lot.*0\.1%.*25%/);
  await setOffline(true);
  await button(page, 'Ask the others').click();
  const card = page.getByRole('group', { name: /Remove/ });
  await expect(card).toContainText(/1 of the 2 needed.*Saved on this phone/);
  await expect(card).toBeInViewport();
  await expectAccessible(page);

  await setOffline(false);
  await backBy(sale, [2], removal(3));
  await expect(shown(page, 'The farmers agreed')).toBeInViewport();
  await sellBy(sale, [1, 2], 40_010_00n);
  await expect(page.getByRole('main')).toContainText('10,000.00');

  const stranger = await openPhone(atPool(sale, 2));
  await expect(title(stranger.page, 'You were removed from this pool')).toBeVisible();
});

test('a cancelled pool looks for another buyer, and a farmer agrees to a payout and a late weight', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'bidding', { kgs: [100, 300, 100] });
  await server.jumpTo(sale.terms.deadlinesMs.bidding);
  const { page } = await openPhone(atPool(sale));
  await button(page, 'Look for another buyer').click();
  await button(page, 'Ask the others').click();
  await expect(shown(page, 'You agree')).toBeVisible();
  await backBy(sale, [2], NEW_ROUND);
  await expect(title(page, 'Waiting for bids')).toBeVisible();

  await sellBy(sale, [1, 2, 3], 50_010_00n);
  await backBy(sale, [2], {
    kind: 'payout',
    receivedMinor: 36_000_00n,
    transportMinor: 1_000_00n,
    cashUnitMinor: 1n,
  });
  const card = page.getByRole('group', { name: /Share out/ });
  await expect(card).toContainText(/You would keep.*10,000\.00.*7,000\.00/);
  await card.getByRole('button', { name: 'I agree' }).click();
  await expect(card).toBeHidden();
  await expect(page.getByRole('main')).toContainText(/You keep KES.7,000\.00/);

  await sale.farmers[1]!.do('lateWeight', { poolId: sale.poolId, deliveredKg: 150 });
  const correction = page.getByRole('group', { name: /Count/ });
  await expect(correction).toContainText(/You would keep.*7,000\.00.*10,000\.00/);
  await correction.getByRole('button', { name: 'I agree' }).click();
  await expect(page.getByRole('main')).toContainText(/You keep KES.10,000\.00/);
});

test('of two proposals one shows at a time, and "Not now" folds each away for good', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'bidding', { kgs: [100, 100, 100, 100] });
  await backBy(sale, [2], moreTime(2));
  await backBy(sale, [2], removal(3));
  const { page } = await openPhone(atPool(sale));
  await expect(row(page, 'More news')).toContainText('1');
  await row(page, 'Not now').click();
  await row(page, 'Not now').click();
  await expect(page.getByRole('group')).toHaveCount(0);

  await page.goto('/');
  await unlock(page);
  await row(page, 'Waiting for bids').click();
  await row(page, 'More news').click();
  await expect(row(page, 'I agree')).toHaveCount(2);
});
