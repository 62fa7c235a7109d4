import { formatAmount, LANGUAGES, LIMITS, parseMoney } from '@crop-pool/core';
import { board, expect, test } from './fixtures';

test("the browser's languages choose the page's, and its region reads the amount", async ({ sale }) => {
  const get = async (path: string, languages: string) =>
    (await fetch(sale.buyerUrl + path, { headers: { 'accept-language': languages } })).text();
  for (const [header, start] of Object.entries({
    'sw-KE,sw;q=0.9,en;q=0.8': 'lang="sw" dir="ltr"',
    'de, en;q=0.3, AR-eg;q=0.7': 'lang="ar" dir="rtl"',
    'fr;q=0, hi-Latn-IN': 'lang="hi"',
    'zh, *;q=0.1': 'lang="en"',
    ';;,=': 'lang="en"',
  })) {
    expect(await get('', header), header).toContain(`<html ${start}`);
  }
  expect(await get('/review?amount=15.000&label=Mill', 'es-CO')).toContain('minor=1500000&');
  expect(await get('/review?amount=15,000&label=Mill', 'es-MX')).toContain('minor=1500000&');
});

test('an amount that the form shows again reads back the same', () => {
  for (const locale of [
    ...LANGUAGES,
    'en-in',
    'en-za',
    'es-mx',
    'es-419',
    'fr-ch',
    'fr-ma',
    'ar-ma',
    'sw-cd',
  ]) {
    for (let digits = 0; digits <= LIMITS.minorDigits; digits++) {
      for (const value of [1n, 1500n, 15_000n, 150_000n, 1_500_000n, 123_456_789n, LIMITS.amountMinor]) {
        const shown = formatAmount(value, digits, locale);
        expect(parseMoney(shown, digits, locale), `${shown} in ${locale}`).toEqual({ ok: true, value });
      }
    }
  }
});

test.describe('from a Spanish browser', () => {
  test.use({ locale: 'es-CO' });

  test('a chosen language lasts through the whole flow, and never changes the amount', async ({
    buyer,
    page,
    sale,
  }) => {
    await buyer.review({ amount: '15.000', label: 'مطحنة 0100 123 4567' });
    await buyer.chooseLanguage('en');
    await expect(page.locator('.lead')).toHaveText('KES 15,000.00');
    await buyer.press((words) => words.review.change);
    await buyer.chooseLanguage('ar');
    await buyer.review();
    const receiptToken = await buyer.confirm();
    await expect(page.locator('bdi [dir=ltr]')).toHaveText('0100 123 4567');
    await buyer.withdrawBid();
    await buyer.press((words) => words.toLot);
    await buyer.press((words) => words.forget.link);
    await buyer.press((words) => words.forget.confirm);
    await buyer.press((words) => words.find.link);
    await page.getByRole('textbox').fill(receiptToken);
    await buyer.press((words) => words.find.submit);
    await expect(buyer.status).toHaveText('مسحوب');
    expect(await board(sale)).toEqual(['1500000 withdrawn']);
  });
});
