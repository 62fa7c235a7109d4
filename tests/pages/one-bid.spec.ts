import { BuyerPage } from '../support/buyer-page';
import { board, expect, test } from './fixtures';

for (const cookies of ['on', 'off']) {
  test(`with cookies ${cookies}, a second bid after "Back to the lot" replaces the first`, async ({
    page,
    sale,
    server,
  }) => {
    if (cookies === 'off')
      server.built.app.server.prependListener('request', ({ headers }) => delete headers.cookie);
    const buyer = new BuyerPage(page, sale.buyerUrl);
    await buyer.openLot();
    await buyer.review({ amount: '95,000', label: 'Mill' });
    await expect(page.getByText('This browser remembers no bids')).toBeVisible({
      visible: cookies === 'off',
    });
    await buyer.confirm();
    await buyer.press((words) => words.toLot);
    await page.getByRole('link', { name: 'Photo 1 of 3' }).click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Photo 1 of 3');
    await buyer.press((words) => words.toLot);
    await expect(page.locator('main > :first-child')).toContainText(/Your bid.*95,000.00Open/);
    expect(page.url() === sale.buyerUrl, 'an address that is safe to pass on').toBe(cookies === 'on');

    await buyer.review({ amount: '80,000' });
    await expect(page.getByText('This replaces your bid of KES 95,000.00.')).toBeVisible();
    await buyer.confirm();
    expect(await board(sale)).toEqual(['9500000 withdrawn', '8000000 open']);
  });
}

test('with cookies off, no other copy of a changed form places a second bid', async ({
  buyer,
  page,
  sale,
  server,
}) => {
  server.built.app.server.prependListener('request', ({ headers }) => delete headers.cookie);
  await buyer.review({ amount: '9000', label: 'Mill' });
  await sale.farmers[2]!.do('erase', {});
  await buyer.press((words) => words.review.place);
  await expect(page.getByRole('alert'), 'a refused bid does not use the form up').toContainText('786 kg');

  await buyer.review();
  const [olderUrl, requestId] = [page.url(), await page.locator('[name=requestId]').inputValue()];
  await buyer.press((words) => words.review.change);
  const formUrl = page.url();
  await buyer.review();
  const receiptToken = await buyer.confirm();

  const resent = await (await page.request.post(olderUrl, { form: { requestId } })).text();
  expect(resent).toContain('already been placed from this form');
  expect(resent).not.toContain(receiptToken);
  await page.goto(formUrl);
  await buyer.review();
  await expect(page.getByRole('main')).toContainText('already been placed from this form');
  expect(await board(sale)).toEqual(['900000 open']);
});

test('a review left open in another tab asks before it replaces the bid', async ({
  buyer,
  context,
  sale,
}) => {
  const otherTab = new BuyerPage(await context.newPage(), `${sale.buyerUrl}.`);
  await otherTab.openLot();
  await otherTab.review({ amount: '8000', label: 'Mill' });
  await buyer.placeBid({ amount: '9500' });
  await otherTab.press((words) => words.review.place);
  await expect(otherTab.page.getByText('This replaces your bid of KES 9,500.00.')).toBeVisible();
  expect(await board(sale)).toEqual(['950000 open']);

  await otherTab.openLot();
  await expect(otherTab.status, 'by a link with a full stop').toHaveText('Open');
});

test('a browser forgets its bid when asked, and the bid stands', async ({ buyer, page, sale }) => {
  const receiptToken = await buyer.placeBid({ amount: '9500' });
  await buyer.openLot();
  await buyer.press((words) => words.forget.link);
  await expect(page.locator('#receipt-token')).toHaveText(receiptToken);
  await buyer.press((words) => words.forget.confirm);
  await expect(page).toHaveURL(sale.buyerUrl);
  expect(await page.content()).not.toContain(receiptToken);

  await buyer.openReceipt();
  expect(await buyer.placeBid({ amount: '8000' }), 'opening a receipt does not adopt it').not.toBe(
    receiptToken,
  );
  expect(await board(sale)).toEqual(['950000 open', '800000 open']);
});

test('a Withdraw page left open does not withdraw a newer bid', async ({ buyer, page, sale }) => {
  const receiptToken = await buyer.placeBid({ amount: '9000' });
  await buyer.press((words) => words.receipt.withdraw);
  await sale.buyer.bid(950_000n, { receiptToken });
  await buyer.press((words) => words.withdraw.confirm);
  await expect(page.getByRole('main')).toContainText(/Nothing was withdrawn.*9,500.00/);
  expect(await board(sale)).toEqual(['900000 withdrawn', '950000 open']);

  await buyer.press((words) => words.withdraw.confirm);
  await expect(buyer.status).toHaveText('Withdrawn');
});
