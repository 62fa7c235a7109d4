import { DAY_MS, HOUR_MS, waitEndsAtMs } from '@crop-pool/core';
import { board, expect, test } from './fixtures';

test('a buyer finds their bid by its token, replaces it, withdraws it and bids again', async ({
  buyer,
  page,
  sale,
}) => {
  const receiptToken = await buyer.placeBid({ amount: '9000' });
  const tokenField = page.getByLabel('Receipt token');
  const find = async (typed: string) => {
    await tokenField.fill(typed);
    await buyer.press((words) => words.find.submit);
  };
  await page.context().clearCookies();
  await buyer.openLot();
  await buyer.press((words) => words.find.link);
  await find(receiptToken.slice(1));
  await expect(tokenField).toHaveAccessibleDescription(/^A token has 32 characters/);
  await find('0'.repeat(32));
  await expect(tokenField).toHaveAccessibleDescription(/^No bid for this lot/);
  await expect(tokenField).toHaveValue('0'.repeat(32));
  await find(receiptToken.toUpperCase().replace(/..../g, '$& '));
  await expect(page).toHaveURL(buyer.receiptUrl);

  expect(await buyer.replaceBid({ amount: '9500' })).toBe(receiptToken);
  await buyer.withdrawBid();
  await expect(buyer.status).toHaveText('Withdrawn');
  await buyer.press((words) => words.receipt.again);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Your bid');
  await buyer.review();
  await expect(page.getByText('This replaces')).toBeHidden();
  await buyer.confirm();
  expect(await board(sale)).toEqual(['900000 withdrawn', '950000 withdrawn', '950000 open']);
});

test('the winner alone sees the handover code and the confirmed weight', async ({ buyer, page, sale }) => {
  await buyer.placeBid({ amount: '9000' });
  const rival = await sale.bid();
  await buyer.press((words) => words.receipt.withdraw);
  await sale.accept(1);
  await buyer.press((words) => words.withdraw.confirm);
  await expect(page.getByRole('alert')).toContainText('cannot be withdrawn');
  await expect(buyer.status).toHaveText('Accepted');
  await expect(buyer.handoverCode).toHaveText((await sale.view()).sale!.handoverCode);
  await expect(buyer.confirmedKg).toHaveText('0 kg');
  await expect(page.getByRole('main').getByRole('link')).toHaveText(['Check again']);

  await Promise.all([sale.deliver(0), sale.deliver(1), sale.deliver(2, 100)]);
  await buyer.press((words) => words.checkAgain);
  await expect(buyer.confirmedKg).toHaveText('886 kg');
  await expect(page.getByText('delivery has ended')).toBeVisible();

  await page.goto(`${sale.buyerUrl}/r/${rival.receiptToken}`);
  await expect(buyer.status).toHaveText('Not chosen');
  await expect(page.getByText('The farmers accepted another bid.')).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText(/Handover|886\skg|9,000/);
  await page.context().clearCookies();
  await buyer.openLot();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText('Bidding has closed');
  await expect(page.getByRole('main')).not.toContainText(/\d/);
});

test('a receipt says why its bid ended', async ({ buyer, page, sale, server }) => {
  const ended = async (status: string, why: string) => {
    await buyer.openReceipt();
    await expect(buyer.status).toHaveText(status);
    await expect(page.getByRole('main')).toContainText(why);
  };
  const receiptToken = await buyer.placeBid({ amount: '9000', validDays: 1 });
  const bidAgain = () =>
    sale.buyer.do('bid', { amountMinor: 900_000n, label: 'Mill', validHours: 720, receiptToken });

  // No timer fires here: the page itself must notice.
  server.clock.jumpTo(server.clock.nowMs() + DAY_MS + 2 * HOUR_MS);
  await ended('Expired', '2 hours ago');

  await bidAgain();
  await sale.farmers[2]!.do('erase', {});
  await ended('No longer counts', 'A farmer’s crop left the lot');

  await bidAgain();
  await server.jumpTo(sale.terms.deadlinesMs.bidding);
  await ended('Not chosen', 'The farmers did not choose this bid.');
  await page.context().clearCookies();
  await buyer.openLot();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText('This sale was cancelled');
});

test('a winner is told when the sale is cancelled', async ({ buyer, sale, server }) => {
  await buyer.placeBid({ amount: '9000' });
  await sale.accept(1);
  await server.jumpTo(waitEndsAtMs(sale.terms));
  await buyer.openReceipt();
  await expect(buyer.status).toHaveText('Sale cancelled');
  await expect(buyer.handoverCode).toBeHidden();
});
