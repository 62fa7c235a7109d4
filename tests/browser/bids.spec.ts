import { saleAt } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { expectAccessible } from '../support/screens/access';
import { atPool } from '../support/screens/at-pool';
import { backToPool, dialog, openPage } from '../support/screens/in-pool';
import { bidRow, preview, vote } from '../support/screens/sale';
import { button, field, row, title } from '../support/screens/words';

const SMALL = { width: 360, height: 640 };

test('three bids fit a small phone, and so does a preview beside its switch', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'bidding', { kgs: [100, 150, 150], terms: { bagKg: 50 } });
  const { page } = await openPhone({ ...atPool(sale), viewport: SMALL });
  await openPage(page, 'bids');
  await expect(button(page, 'Send to a buyer')).toBeVisible();
  await sale.bid(500n, 'Cheap');
  const amounts = { Store: 71_000n, Mill: 81_000n, Depot: 101_000n };
  for (const [label, amountMinor] of Object.entries(amounts)) await sale.bid(amountMinor, label);
  await expect(bidRow(page, 'Depot')).toContainText(/126\.25 a bag.*2\.53 per kg.*keep aboutKES\s250\.00/);
  for (const label of Object.keys(amounts)) await expect(bidRow(page, label)).toBeInViewport({ ratio: 1 });
  await expect(bidRow(page, 'Cheap')).toContainText('too low to cover the bonus and transport');

  await preview(page, 50);
  await expect(bidRow(page, 'Depot')).toContainText(
    /whole bid.*5\.05.*250\.00.*what arrives.*505\.00.*123\.74/,
  );
  await expect(bidRow(page, 'Depot')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('radiogroup')).toBeInViewport({ ratio: 1 });
  await page.getByRole('switch', { name: 'Only my delivery is short' }).check();
  await expect(page.getByRole('main')).toContainText(/350\skg arrive, and 50\skg/);
  await expectAccessible(page);
});

test('a vote is cast, moved and taken back, and none without a word that it can decide', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'bidding', { kgs: [100, 150, 150] });
  const [mill, depot] = [await sale.bid(81_000n, 'Mill'), await sale.bid(101_000n, 'Depot')];
  const { page } = await openPhone({ ...atPool(sale), viewport: SMALL });
  const myVote = async () => (await sale.view()).myVoteBidId;

  await vote(page, 'Mill');
  await expect.poll(myVote).toBe(mill.bidId);
  await vote(page, 'Depot');
  await expect(bidRow(page, 'Depot')).toContainText(/100\skg from 1 farmer/);
  await bidRow(page, 'Depot').click();
  await button(page, 'Take back my vote').click();
  await expect.poll(myVote).toBeNull();

  await bidRow(page, 'Depot').click();
  await expect(dialog(page)).toContainText(/Name not checked.*Your vote may decide the sale/);
  await sale.farmers[1]!.do('vote', { poolId: sale.poolId, bidId: depot.bidId });
  await expect(dialog(page).getByText('Your vote decides the sale')).toBeInViewport();
  await page.getByRole('button', { name: 'Vote for' }).click();
  await expect(title(page, 'The pool has accepted a bid')).toBeVisible();
});

test('a farmer is told that their vote has gone, and sees a bid expire on time with no signal', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'bidding');
  const { receiptToken } = await sale.bid(81_000n, 'Mill');
  const { page, setOffline } = await openPhone(atPool(sale));
  const board = page.getByRole('main');
  await vote(page, 'Mill');
  await expect(bidRow(page, 'Mill')).toContainText('from 1 farmer');
  await sale.buyer.bid(70_000n, { receiptToken, label: 'Depot', validHours: 1 });
  await expect(board).toContainText(/Your vote for KES\s810.00 has gone.*replaced this bid/);

  await vote(page, 'Depot');
  await expect(bidRow(page, 'Depot')).toContainText('from 1 farmer');
  await expect(board).not.toContainText('has gone');
  const validUntilMs = server.clock.nowMs() + 4000;
  await server.rows('update bids set valid_until_ms = $1 where id = 2', validUntilMs);
  await sale.bid(60_000n, 'Store');
  await bidRow(page, 'Store').waitFor();
  await setOffline(true);
  // It runs after the app's own timer, and one frame later.
  const shownAtExpiry = await page.evaluate(async (atMs) => {
    await new Promise((done) => setTimeout(done, atMs + 100 - devPhone.farmer.serverNowMs()));
    await new Promise((done) => requestAnimationFrame(() => setTimeout(done)));
    return document.body.innerText;
  }, validUntilMs);
  expect(shownAtExpiry).toMatch(/Your vote for KES\s700.00 has gone\s+This bid ran out of time/);
  await backToPool(page);
  await expect(page.getByRole('main')).toContainText('has gone');
});

test('a farmer passes on a phoned bid offline and corrects it, and a neighbour calls the buyer', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'bidding', { terms: { bagKg: 50 } });
  const { page, setOffline } = await openPhone({ ...atPool(sale), viewport: SMALL });
  await button(page, 'Add a bid by phone').click();
  await setOffline(true);
  await page.getByRole('radio', { name: 'Per bag' }).check();
  await field(page, 'Price').fill('35,000');
  await expect(page.getByRole('main')).toContainText(/210,000.00 for all 300\skg/);
  await field(page, 'Buyer’s name').fill('Mill');
  await field(page, 'Buyer’s number (optional)').fill('000-111-222');
  await expectAccessible(page);
  await button(page, 'Pass this bid on').click();
  await row(page, 'Saved on this phone').click();
  await field(page, 'Price').fill('21,000');
  await button(page, 'Pass this bid on').click();
  await expect(row(page, 'Saved on this phone')).toContainText('21,000.00');
  await setOffline(false);

  const neighbour = await openPhone(atPool(sale, 1));
  await openPage(neighbour.page, 'bids');
  await expect(bidRow(neighbour.page, 'Mill')).toContainText(/3,500.00 a bag.*passed on by Farmer 1/);
  await bidRow(neighbour.page, 'Mill').click();
  await expect(button(neighbour.page, 'Change or withdraw')).toBeHidden();
  await button(neighbour.page, 'Call the buyer').click();
  await expect.poll(neighbour.shared).toMatchObject({ text: 'Calling 000 111 222' });

  await bidRow(page, 'Mill').click();
  await button(page, 'Change or withdraw').click();
  await button(page, 'Withdraw this bid').click();
  await dialog(page).getByRole('button', { name: 'Withdraw this bid' }).click();
  await expect.poll(sale.view).toMatchObject({ bids: [{ amountMinor: 2_100_000n, status: 'withdrawn' }] });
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
  const sale = await saleAt(server, 'bidding', { kgs: [100, 300, 100] });
  for (let step = 1n; step <= 40n; step++) await sale.bid(100_000n + step, `Buyer ${step}`);
  const { page } = await openPhone(atPool(sale));
  await openPage(page, 'bids');
  await expect(page.getByRole('main')).toContainText('Farmer 2 holds more than half of the lot');
  await expect(button(page, 'Not one of you?')).toBeVisible();
  await expect(bidRow(page, 'Buyer 40')).toBeVisible();
  expect(await bidRow(page, 'Buyer').count()).toBeLessThan(20);
});
