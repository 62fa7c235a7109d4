import type { Language, PriceUnit } from '@crop-pool/core';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import type { Catalogue } from '../../apps/server/src/foundation/texts/catalogue';
import { loadCatalogue } from '../../apps/server/src/foundation/texts/translator';

export interface TypedBid {
  /** As a person would type it, in ordinary units. */
  amount?: string;
  per?: PriceUnit;
  label?: string;
  phone?: string;
  validDays?: 1 | 3 | 7 | 30;
}

type Words = Catalogue['pages'];

/** A buyer at the web pages, in whichever language they are showing. */
export class BuyerPage {
  page: Page;
  lotUrl: string;
  /** Of the last bid placed. */
  receiptUrl = '';

  constructor(page: Page, lotUrl: string) {
    this.page = page;
    this.lotUrl = lotUrl;
  }

  get amountField() {
    return this.page.locator('#amount');
  }

  get labelField() {
    return this.page.locator('#label');
  }

  /** The stamp on a review or a receipt. */
  get status() {
    return this.page.getByRole('status');
  }

  get handoverCode() {
    return this.page.locator('#handover-code');
  }

  get confirmedKg() {
    return this.page.locator('#delivered .figure');
  }

  async words(): Promise<Words> {
    return loadCatalogue((await this.page.locator('html').getAttribute('lang')) as Language).pages;
  }

  /** Presses the link or button that has these words, and waits for the page that it leads to. */
  async press(pick: (words: Words) => string) {
    const named = { name: pick(await this.words()), exact: true };
    const control = this.page.getByRole('link', named).or(this.page.getByRole('button', named));
    await Promise.all([this.page.waitForEvent('domcontentloaded'), control.click()]);
  }

  async openLot() {
    await this.page.goto(this.lotUrl);
  }

  /** The pages never update by themselves, so this is also how to see a new status. */
  async openReceipt() {
    await this.page.goto(this.receiptUrl);
  }

  async chooseLanguage(language: Language) {
    await this.page.locator('summary').click();
    await this.page.locator(`a[lang=${language}]`).click();
    await this.page.locator(`html[lang=${language}] main`).waitFor();
  }

  /** Fills in the form that is on show, and sends it for review. */
  async review({ amount, per, label, phone, validDays }: TypedBid = {}) {
    if (per) await this.page.locator(`[name=per][value=${per}]`).check();
    if (phone !== undefined) await this.page.locator('#phone').fill(phone);
    if (amount !== undefined) await this.amountField.fill(amount);
    if (label !== undefined) await this.labelField.fill(label);
    if (validDays) await this.page.locator(`[name=hours][value="${24 * validDays}"]`).check();
    await this.press((words) => words.form.submit);
  }

  /** Confirms the review that is on show, even of a bid that is too low, and returns the receipt token. */
  async confirm() {
    await this.page.locator('form[method=post] button').click();
    const receiptToken = await this.page.locator('#receipt-token').innerText();
    this.receiptUrl = this.page.url();
    return receiptToken;
  }

  /** A new bid, from the link to the receipt. It outlasts jumps of the clock unless told otherwise. */
  async placeBid(bid: TypedBid & { amount: string }) {
    await this.openLot();
    await this.review({ label: 'Buyer 1', validDays: 30, ...bid });
    return this.confirm();
  }

  async replaceBid(bid: TypedBid) {
    await this.openReceipt();
    await this.press((words) => words.receipt.replace);
    await this.review(bid);
    return this.confirm();
  }

  async withdrawBid() {
    await this.openReceipt();
    await this.press((words) => words.receipt.withdraw);
    await this.press((words) => words.withdraw.confirm);
  }
}

/** Opens the link in a browser context of its own, with JavaScript off. Close it with `page.context().close()`. */
export async function openBuyerPage(browser: Browser, lotUrl: string, options: BrowserContextOptions = {}) {
  const context = await browser.newContext({ javaScriptEnabled: false, ...options });
  const buyer = new BuyerPage(await context.newPage(), lotUrl);
  await buyer.openLot();
  return buyer;
}
