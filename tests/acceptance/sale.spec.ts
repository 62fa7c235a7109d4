import { markFarmers, type Scores } from '@crop-pool/core';
import { saleAt } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { openBuyerPage } from '../support/buyer-page';
import { dumpTables } from '../support/dump';
import { atPool } from '../support/screens/at-pool';
import { gradeAll } from '../support/screens/entry';
import { expectStage, openPage, shown } from '../support/screens/in-pool';
import { bidRow, confirm, preview, readShare, recordDelivery } from '../support/screens/sale';

test('check 5: with five entries, each farmer grades three and never their own', async ({
  server,
  openPhone,
}) => {
  const sale = await saleAt(server, 'grading', { kgs: [100, 200, 300, 400, 500] });
  for (const [at, farmer] of sale.farmers.entries()) {
    const { page, context } = await openPhone(atPool(sale, at));
    const graded = new Set<string>();
    page.on('response', (response) => {
      if (response.url().endsWith('/v1/grade') && response.status() === 200)
        graded.add(response.request().postDataJSON().sackId);
    });

    expect(await gradeAll(page)).toBe(3);
    await expect.poll(() => graded.size).toBe(3);
    expect(graded).not.toContain((await farmer.view(sale.poolId)).myEntry!.sackId);
    await context.close();
  }
  expect((await sale.view()).stage).toBe('bidding');
});

// A pool gives a sack three graders, so five grades can be had only below the screens.
test('check 6: grades of 5, 5, 5, 5 and 1 have a consensus of 5', () => {
  const grades = [5, 5, 5, 5, 1].map((size, grader) => ({ grader, sack: 9, scores: [size, 3, 3] as Scores }));
  expect(markFarmers(grades)(9).medianHalves[0] / 2).toBe(5);
});

test('check 7: 100001 among three equal deliveries adds up, and ties go to the lowest farmerId', async ({
  server,
}) => {
  const terms = { premiumRateBp: 1000, transportMinor: 1000n };
  const { farmers, poolId } = await saleAt(server, 'settled', {
    kgs: [100, 100, 100],
    bidMinor: 100_001n,
    terms,
  });
  const byId = farmers.toSorted((a, b) => (a.farmerId < b.farmerId ? -1 : 1));
  const totals = await Promise.all(
    byId.map(async (farmer) => (await farmer.view(poolId)).myShare!.totalMinor),
  );
  expect(totals).toEqual([33_335n, 33_333n, 33_333n]);
});

test("check 8: a half delivery earns core by its kg, lowers nobody else's total, and the sum holds", async ({
  server,
  openPhone,
}) => {
  const sale = await saleAt(server, 'delivery', { kgs: [100, 100, 100], bidMinor: 100_001n });
  const pages = [];
  for (const at of sale.farmers.keys()) pages.push((await openPhone(atPool(sale, at))).page);
  const before = await Promise.all(pages.map((page) => readShare(page)));

  await recordDelivery(pages[0]!, 50);
  await confirm(pages[1]!, 'Farmer 1', 50);
  for (const at of [1, 2]) await sale.deliver(at);
  for (const page of pages) await expectStage(page, 'settled');

  const after = await Promise.all(pages.map((page) => readShare(page)));
  expect(after[0]).toMatchObject({ coreMinor: (89_001n * 50n) / 250n, provisional: false });
  for (const at of [1, 2]) expect(after[at]!.totalMinor).toBeGreaterThan(before[at]!.totalMinor);
  for (const shares of [before, after])
    expect(shares.reduce((sum, share) => sum + share.totalMinor, 0n)).toBe(100_001n);
});

test('check 9: the 75% preview recalculates, and nothing stored changes', async ({ server, openPhone }) => {
  const sale = await saleAt(server, 'bidding', {
    kgs: [6, 100],
    bidMinor: 10_000_000n,
    terms: { transportMinor: 0n },
  });
  const { bidId } = await sale.bid();
  const { page } = await openPhone(atPool(sale));
  await openPage(page, 'bids');
  const board = page.getByRole('main');
  // 6 of 106 kg, and then 4 of 79 kg.
  await expect(board).toContainText('5,660.38');
  const stored = await dumpTables(server);

  await preview(page, 75);
  await expect(shown(page, /Preview: \W?79\skg\W? arrive, and \W?4\skg/)).toBeVisible();
  await expect(board).toContainText('5,063.29');
  expect(await dumpTables(server)).toEqual(stored);

  await sale.accept(bidId);
  expect((await readShare(page)).totalMinor).toBe(566_038n);
});

test("check 11: a bid reaches the farmers' phones within 5 seconds, and the buyer sees no alias", async ({
  server,
  openPhone,
  browser,
}) => {
  const sale = await saleAt(server, 'bidding');
  const phones = [await openPhone(atPool(sale, 0)), await openPhone(atPool(sale, 1))];
  for (const { page, state } of phones) {
    await openPage(page, 'bids');
    await expect.poll(async () => (await state()).link).toBe('live');
  }
  const buyer = await openBuyerPage(browser, sale.buyerUrl);
  const lotPage = await buyer.page.content();

  await buyer.placeBid({ amount: '45,000', label: 'Buyer 1' });

  await Promise.all(
    phones.map(({ page }) => expect(bidRow(page, 'Buyer 1')).toContainText('45,000', { timeout: 5000 })),
  );
  expect(lotPage).toMatch(/300\skg|300&nbsp;kg/);
  expect(lotPage + (await buyer.page.content())).not.toMatch(/Farmer \d/);
  await buyer.page.context().close();
});
