import { expect, test } from '../support/browser';
import { saleAt } from '../support/sale';
import { expectAccessible } from '../support/screens/access';
import { atPool } from '../support/screens/at-pool';
import { dialog, openPage } from '../support/screens/in-pool';
import { bidRow, preview, vote } from '../support/screens/sale';
import { button, row, title } from '../support/screens/words';

test('a vote is cast, moved and taken back, and the deciding one is asked about first', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'bidding', { kgs: [100, 150, 150] });
  const { page } = await openPhone({ ...atPool(sale), viewport: { width: 320, height: 1400 } });
  const myVote = async () => (await sale.view()).myVoteBidId;
  await openPage(page, 'bids');
  await expect(button(page, 'Send to a buyer')).toBeVisible();
  await sale.bid(500n, 'Cheap');
  const mill = await sale.bid(81_000n, 'Mill');
  const depot = await sale.bid(101_000n, 'Depot');
  await expect(bidRow(page, 'Depot')).toContainText(
    /2\.53 per kg.*Name not checked.*keep aboutKES\s250\.00.*Wins at 201/,
  );
  await expect(page.getByRole('main')).toContainText('too low to cover the bonus and transport');
  await expect(bidRow(page, 'Cheap')).toBeHidden();

  await preview(page, 50);
  await expect(bidRow(page, 'Depot')).toContainText(
    /whole bid.*5\.05.*250\.00.*what arrives.*505\.00.*123\.74/,
  );
  await page.getByRole('switch', { name: 'Only my delivery is short' }).check();
  await expect(page.getByRole('main')).toContainText(/350\skg arrive, and 50\skg/);
  await expectAccessible(page);
  await preview(page, 100);

  await vote(page, 'Mill');
  await expect.poll(myVote).toBe(mill.bidId);
  await vote(page, 'Depot');
  await expect(bidRow(page, 'Depot')).toContainText(/100\skg from 1 farmer/);
  await button(page, 'Take back my vote').click();
  await expect.poll(myVote).toBeNull();

  await sale.farmers[1]!.do('vote', { poolId: sale.poolId, bidId: depot.bidId });
  await expect(bidRow(page, 'Depot')).toContainText(/150\skg from 1 farmer/);
  await row(page, 'Vote for').click();
  await expect(dialog(page)).toContainText('Your vote decides the sale');
  expect(await myVote()).toBeNull();
  await button(page, 'Yes, accept this bid').click();
  await expect(title(page, 'The pool has accepted a bid')).toBeVisible();
});

test('in Arabic, the groups of a buyer’s phone number stay in order', async ({ openPhone, server }) => {
  const sale = await saleAt(server, 'bidding');
  const labels = ['+00 111 222 3333', 'مطحنة 000-444-5555', 'مخزن ٠٠٠ ٦٦٦ ٧٧٧٧'];
  for (const label of labels) await sale.bid(100_000n, label);
  const { page } = await openPhone({ ...atPool(sale), viewport: { width: 600, height: 1400 } });
  await openPage(page, 'bids');
  await page.evaluate(() => devPhone.device.setLanguage('ar'));
  await expect(page.locator('html')).toHaveAttribute('lang', 'ar');

  for (const label of labels) {
    const lefts = await page.getByText(label.slice(-4)).evaluate(({ firstChild: text }) =>
      [...text!.textContent!.matchAll(/\p{Nd}/gu)].map(({ index }) => {
        const digit = new Range();
        digit.setStart(text!, index);
        digit.setEnd(text!, index + 1);
        return digit.getBoundingClientRect().left;
      }),
    );
    expect(lefts, label).toEqual(lefts.toSorted((a, b) => a - b));
  }
});

test('the board names a farmer who holds the majority alone, and draws only the bids in sight', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'bidding', { kgs: [100, 300] });
  for (let step = 1n; step <= 20n; step++) await sale.bid(100_000n + step, `Buyer ${step}`);
  const { page } = await openPhone(atPool(sale));
  await openPage(page, 'bids');
  await expect(page.getByRole('main')).toContainText('Farmer 2 holds more than half of the lot');
  await expect(bidRow(page, 'Buyer 20')).toBeVisible();
  expect(await bidRow(page, 'Buyer').count()).toBeLessThan(10);
});
