import { DAY_MS, MINUTE_MS } from '@crop-pool/core';
import type { Page } from '@playwright/test';
import { LOAD_LIMITS } from '../../apps/server/src/foundation/services/rate-limits';
import { board, expect, test } from './fixtures';

/** Sends the review on show as a browser would from a copy that it kept, as often as a test likes. */
async function keepReview(page: Page) {
  const url = new URL((await page.locator('form').getAttribute('action'))!, page.url()).href;
  const form = { requestId: await page.locator('[name=requestId]').inputValue() };
  return () => page.request.post(url, { form });
}

test('a bid is echoed before it counts, and then reaches the farmers', async ({ buyer, page, sale }) => {
  await buyer.review({ amount: 'Ksh 1,20,500/=', label: '  Mill  0712 345 678 ', validDays: 3 });
  await expect(buyer.status).toHaveText('Not placed yet');
  await expect(page.locator('.lead')).toHaveText('KES 120,500.00');
  await expect(page.locator('dd')).toContainText(['KES 120.50', '1,000 kg', 'Mill 0712 345 678']);
  await expect(page.getByText('Your bid expires before bidding closes.')).toBeVisible();
  expect(await board(sale)).toEqual([]);

  expect(await buyer.confirm()).toMatch(/^[0-9a-f]{32}$/);
  await expect(buyer.status).toHaveText('Open');
  const [bid] = (await sale.view()).bids;
  expect(bid).toMatchObject({ amountMinor: 12_050_000n, label: 'Mill 0712 345 678' });
  expect(bid!.validUntilMs - bid!.createdAtMs).toBe(3 * DAY_MS);
});

test('on a small phone the button needs no scroll, unless a warning has pushed the figures down', async ({
  buyer,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const [figures, place] = [page.locator('.review dl'), page.locator('.review form')];
  async function expectFiguresUncovered() {
    const { y, height } = (await figures.boundingBox())!;
    expect(y + height).toBeLessThanOrEqual((await place.boundingBox())!.y);
  }
  await buyer.review({ amount: '9000', label: 'Mill' });
  await expectFiguresUncovered();
  await page.goBack();
  await buyer.review({ amount: '9000', label: 'Mill', phone: '+254 700 000 000' });
  await expectFiguresUncovered();
  await expect(place.getByRole('button')).toBeInViewport({ ratio: 1 });
});

test('each fault is named beside its field, and nothing typed is lost', async ({ buyer, page }) => {
  await buyer.review({ validDays: 1 });
  await expect(buyer.amountField).toHaveAccessibleDescription(/^Type the amount/);
  await expect(buyer.labelField).toHaveAccessibleDescription(/^Type a name/);

  const label = 'x'.repeat(41);
  await buyer.review({ amount: '500 USD', label, phone: '*000#' });
  await expect(page.locator('#phone')).toHaveAccessibleDescription(/^Type one phone number/);
  await expect(buyer.amountField).toHaveAccessibleDescription(/in KES\..* without “USD”/);
  await expect(buyer.labelField).toHaveAccessibleDescription(/40 characters, and this has 41/);
  await expect(buyer.amountField).toHaveValue('500 USD');
  await expect(buyer.labelField).toHaveValue(label);
  await expect(page.getByRole('radio', { name: '1 day' })).toBeChecked();

  for (const [amount, words] of Object.entries({
    '120k': 'in full, without “k”',
    '12.345': '“12.345” is unclear',
    '1,000.555': 'The most is 2.',
    '-5': 'less than zero',
    '1e5': 'using digits',
    '0': 'The least is 0.01.',
    '10000000000001': 'The most is 10,000,000,000,000.',
  })) {
    const answer = await page.request.get(`${buyer.lotUrl}/review`, { params: { amount, label: 'Mill' } });
    expect(await answer.text(), amount).toContain(words);
  }

  await buyer.review({ amount: '120', label: 'Mill', phone: '' });
  await expect(page.getByRole('alert')).toContainText('too low to be accepted');
  await buyer.press((words) => words.review.change);
  await expect(buyer.amountField).toHaveValue('120.00');
  await expect(buyer.labelField).toHaveValue('Mill');
});

test('a double submit, a reload or Back makes one bid, and a change after Back replaces it', async ({
  buyer,
  page,
  sale,
}) => {
  await buyer.review({ amount: '9000', label: 'Mill' });
  const resend = await keepReview(page);
  await Promise.all([buyer.confirm(), resend(), resend()]);
  await page.reload();
  await page.goBack();
  await expect(buyer.status).toHaveText('Already placed');
  await page.goBack();
  await expect(buyer.amountField).toHaveValue('9000');
  await buyer.review();
  await expect(buyer.status).toHaveText('Already placed');
  expect(await board(sale)).toEqual(['900000 open']);

  const { receiptUrl } = buyer;
  await page.goBack();
  await expect(buyer.amountField).toHaveValue('9000');
  await buyer.review({ amount: '9500' });
  await expect(page.getByText('This replaces your bid of KES 9,000.00.')).toBeVisible();
  await buyer.confirm();
  expect(buyer.receiptUrl).toBe(receiptUrl);

  expect((await resend()).url()).toBe(receiptUrl);
  expect(await board(sale)).toEqual(['900000 withdrawn', '950000 open']);
});

test('an older review from the same form asks before it replaces the bid', async ({ buyer, page, sale }) => {
  await buyer.review({ amount: '9000', label: 'Mill' });
  const sendOlder = await keepReview(page);
  await buyer.press((words) => words.review.change);
  await buyer.review({ amount: '9500' });
  await buyer.confirm();

  expect(await (await sendOlder()).text()).toMatch(/This replaces your bid of KES\s9,500.00/);
  expect(await board(sale)).toEqual(['950000 open']);
});

test('the address of a form or review does not lead anyone else to the receipt', async ({ buyer, page }) => {
  const passedOn = `${buyer.lotUrl}/bid?draft=${'a'.repeat(32)}`;
  await page.goto(passedOn);
  await buyer.review({ amount: '9000', label: 'Mill' });
  const reviewUrl = page.url();
  const receiptToken = await buyer.confirm();

  expect(await (await fetch(reviewUrl)).text()).not.toContain(receiptToken);
  expect(await (await fetch(passedOn)).text(), 'with cookies off').not.toContain('a'.repeat(32));
});

test('a review that was passed on does not lead its sender to the receipt', async ({ buyer, page, sale }) => {
  const passedOn = `${buyer.lotUrl}/review?amount=9000&label=Mill&draft=${'a'.repeat(32)}`;
  await page.context().clearCookies();
  await page.goto(passedOn);
  const resend = await keepReview(page);
  const receiptToken = await buyer.confirm();
  expect((await resend()).url()).toBe(buyer.receiptUrl);
  expect(await (await fetch(passedOn)).text()).not.toContain(receiptToken);
  expect(await board(sale)).toEqual(['900000 open']);
});

test('a lot that changes or closes under a review takes no bid, and says why', async ({
  buyer,
  page,
  sale,
}) => {
  await buyer.review({ amount: '9000', label: 'Mill' });
  await sale.farmers[2]!.do('erase', {});
  await buyer.press((words) => words.review.place);
  await expect(page.getByRole('alert')).toContainText('changed from 1,000 kg to 786 kg');
  expect(await board(sale)).toEqual([]);

  await buyer.review();
  await buyer.confirm();
  await buyer.press((words) => words.receipt.replace);
  await buyer.review({ amount: '8000' });
  await sale.accept(1);
  await buyer.press((words) => words.review.place);
  await expect(page.getByRole('alert')).toContainText('This bid was not placed');
  await buyer.press((words) => words.toReceipt);
  await expect(buyer.status).toHaveText('Accepted');
  expect(await board(sale)).toEqual(['900000 accepted']);
});

test('after a limit or a server fault, trying again finds the bid as it was typed', async ({
  buyer,
  page,
  sale,
  server,
}) => {
  const failsWith = async (words: RegExp) => {
    await buyer.press(({ review }) => review.place);
    await expect(page.locator('body')).toContainText(words);
    await buyer.press(({ trouble }) => trouble.retry);
  };
  await buyer.review({ amount: '9000', label: 'Mill' });

  await server.rows('alter table bids add constraint broken check (false)');
  await failsWith(/Something went wrong on our side/);
  await server.rows('alter table bids drop constraint broken');

  const { max, windowMs } = LOAD_LIMITS.bidsByAddressAndPool;
  for (let used = 1; used < max; used++)
    server.built.services.limiter.take('bidsByAddressAndPool', `127.0.0.1 ${sale.poolId}`);
  await failsWith(/Too many tries.*Wait \d+ minutes/);
  await server.jumpTo(server.clock.nowMs() + windowMs + MINUTE_MS);

  await buyer.confirm();
  expect(await board(sale)).toEqual(['900000 open']);
});
