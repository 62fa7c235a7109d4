import { saleAt } from '../../dev/kit';
import { BuyerPage } from '../support/buyer-page';
import { backBy, NEW_ROUND } from '../support/decisions';
import { board, expect, test } from './fixtures';

const terms = {
  crop: 'Maize',
  bagKg: 90,
  collectionPlace: 'The market store',
  collection: 'buyer_collects',
  timeZone: 'Africa/Lagos',
} as const;

for (const { per, amount, prices } of [
  { per: 'kg', amount: '39/kg', prices: ['491,400.00', '39.00', '3,510.00'] },
  { per: 'bag', amount: '3,500', prices: ['490,000.00', '38.89', '3,500.00'] },
  { per: 'lot', amount: '500 000', prices: ['500,000.00', '39.68', '3,571.43'] },
] as const) {
  test(`a buyer who prices by the ${per} goes from the link to collection`, async ({ page, server }) => {
    const sale = await saleAt(server, 'bidding', { kgs: [5400, 4500, 2700], terms });
    const buyer = new BuyerPage(page, sale.buyerUrl);
    const main = page.getByRole('main');
    await buyer.openLot();
    await expect(main).toContainText(
      /12,600\skg.*140 bags.*Farmers3.*market store.*buyer collects.*West Africa/,
    );

    await buyer.review({ per, amount, label: 'Mill' });
    await expect(page.locator('.lead, dd')).toContainText(prices);
    await expect(main).toContainText('no way to call you');
    await buyer.press((words) => words.review.change);
    await buyer.review({ phone: '000-111-222' });
    await expect(page.locator('.lead, dd')).toContainText(prices);
    await expect(main).not.toContainText('no way to call you');
    await buyer.confirm();
    expect((await sale.view()).bids).toMatchObject([
      { amountMinor: BigInt(prices[0].replace(/\D/g, '')), label: 'Mill', phone: '000 111 222' },
    ]);

    await sale.accept(1);
    await buyer.openLot();
    await expect(main).toContainText('The farmers accepted your bid.');
    await buyer.press((words) => words.toReceipt);
    await expect(page.locator('#next')).toContainText(/call you on000 111 222.*market store.*Delivery by/);
    await expect(buyer.handoverCode.locator('span')).toHaveText(
      (await sale.view()).sale!.handoverCode.match(/.../g)!,
    );
    const printed = await page.pdf({ format: 'Letter' });
    expect(printed.toString('latin1').match(/\/Type \/Page\b/g), 'sheets').toHaveLength(1);

    await sale.deliver(0);
    await buyer.press((words) => words.checkAgain);
    await expect(buyer.confirmedKg, 'four tenths, and not one farmer’s 5,400').toHaveText('5,040 kg');
    await sale.deliver(1);
    await sale.deliver(2, 2611);
    await buyer.press((words) => words.checkAgain);
    await expect(page.locator('#delivered')).toContainText(/Of 12,600\skg promised 12,511\skg/);
  });
}

test('a chat’s preview of the link says as much as the stage allows', async ({ server }) => {
  const sale = await saleAt(server, 'grading', { kgs: [5400, 4500, 2700], terms });
  const preview = async () => {
    const html = await (await fetch(sale.buyerUrl)).text();
    return [...html.matchAll(/"og:\w+" content="(.*?)"/g)].map(([, content]) => content).join(' | ');
  };
  expect(await preview()).toMatch(/^Maize \| The market store · Bidding closes: .*\(West Africa/);
  await sale.advanceTo('bidding');
  expect(await preview()).toMatch(/^Maize · 12,600\skg · 140 bags \| The market store · Bidding closes: /);
  await sale.advanceTo('delivery');
  expect(await preview()).toBe('Maize | Bidding has closed');
});

test('in a new round, the released buyer and the others bid again in one step', async ({
  buyer,
  page,
  sale,
  server,
}) => {
  await buyer.placeBid({ amount: '9000', phone: '000 111 222' });
  const rival = await sale.bid(800_000n);
  await sale.accept(1);
  await backBy(sale, [1, 2], NEW_ROUND);
  expect(await board(sale)).toEqual([]);

  await buyer.openReceipt();
  await expect(page.getByRole('main')).toContainText('Do not come to collect. Bidding is open now.');
  await page.goto(`${sale.buyerUrl}/r/${rival.receiptToken}`);
  await expect(page.getByRole('main')).toContainText('did not choose this bid. Bidding is open now.');
  await buyer.press((words) => words.receipt.again);
  await expect(buyer.status).toHaveText('Open');
  await sale.accept(3);

  await buyer.openReceipt();
  await expect(buyer.status).toHaveText('Called off');
  await expect(buyer.handoverCode).toBeHidden();
  expect(await server.rows('select round, status from bids order by id')).toEqual([
    { round: 1, status: 'accepted' },
    { round: 1, status: 'passed_over' },
    { round: 2, status: 'accepted' },
  ]);
});

test('a lapsed bid keeps its own price per kg, and one step renews it for the smaller lot', async ({
  buyer,
  page,
  sale,
}) => {
  await buyer.placeBid({ per: 'kg', amount: '9', phone: '000 111 222' });
  await sale.farmers[2]!.do('erase', {});
  await buyer.openReceipt();
  await expect(page.locator('#bid-again')).toContainText(/786\skg come toKES\s7,074.00.*KES\s9.00/);
  await buyer.press((words) => words.receipt.again);
  expect((await sale.view()).bids).toMatchObject([
    { amountMinor: 900_000n, lotKg: 1000, status: 'lapsed' },
    { amountMinor: 707_400n, lotKg: 786, status: 'open', phone: '000 111 222' },
  ]);
});
