import { SITE_PAGES } from '@crop-pool/core';
import type { Page } from '@playwright/test';
import { saleAt } from '../../dev/kit';
import { runAxe } from '../support/screens/access';
import { expect, test, type TestServer } from '../support/server';
import { SITE } from '../support/site';

/** An address for each kind of page, with long names and large figures. */
async function everyPage(server: TestServer) {
  const terms = { crop: 'W'.repeat(40), currency: 'TZS', bagKg: 90, collectionPlace: 'P'.repeat(80) };
  const open = await saleAt(server, 'bidding', { terms });
  const { farmers, buyerUrl: lot } = open;
  const early = await saleAt(server, 'seal', { terms, farmers });
  const sold = await saleAt(server, 'bidding', { terms, farmers });
  const [won, lost] = [await sold.bid(1_250_000_000n, 'M'.repeat(40)), await sold.bid()];
  await sold.accept(won.bidId);
  const receipt = `${lot}/r/${(await open.bid()).receiptToken}`;
  return {
    waiting: early.buyerUrl,
    lot,
    gallery: `${lot}/photos`,
    photo: `${lot}/photos/${(await open.view()).myEntry!.sackId}`,
    faults: `${lot}/review?amount=5k&kg=1`,
    review: `${lot}/review?amount=1&label=Mill`,
    receipt,
    ownBid: receipt.replace('/r/', '?receipt='),
    forget: `${receipt}/forget`,
    withdraw: `${receipt}/withdraw`,
    find: `${lot}/find?receipt=x`,
    won: `${sold.buyerUrl}/r/${won.receiptToken}`,
    lost: `${sold.buyerUrl}/r/${lost.receiptToken}`,
    closed: `${sold.buyerUrl}/review`,
    trouble: `${server.url}/b/x`,
    join: `${server.url}/j/WWWMMM`,
    ...Object.fromEntries(Object.entries(SITE_PAGES).map(([kind, path]) => [kind, server.url + path])),
  };
}

function layoutFaults(page: Page) {
  return page.evaluate(() => {
    const targets = [...document.querySelectorAll('a, button, summary, input')].filter((node) =>
      node.checkVisibility(),
    );
    const small = targets.filter((node) => {
      const { width, height } = node.getBoundingClientRect();
      return Math.min(width, height) < 48;
    });
    const overflows = document.documentElement.scrollWidth > document.documentElement.clientWidth;
    return [
      ...small.map((node) => `too small: ${node.outerHTML}`),
      ...(overflows ? ['scrolls sideways'] : []),
    ];
  });
}

// Scripts are on here only because axe is one.
for (const { name, fontPx, ...look } of [
  {
    name: 'Swahili at 320 px with 200% text',
    locale: 'sw',
    colorScheme: 'light',
    viewport: { width: 320, height: 568 },
    fontPx: 32,
  },
  {
    name: 'Arabic on a dark desktop',
    locale: 'ar',
    colorScheme: 'dark',
    viewport: { width: 1280, height: 800 },
    fontPx: 16,
  },
] as const) {
  test.describe(name, () => {
    test.use({ ...look, serverOptions: { site: SITE } });

    test('every page fits, has large targets and passes axe', async ({ page, server }) => {
      for (const [kind, url] of Object.entries(await everyPage(server))) {
        await page.goto(url);
        await page.evaluate((px) => (document.documentElement.style.fontSize = `${px}px`), fontPx);
        if (kind === 'trouble') await page.locator('summary').click();
        // It holds only if the security policy let the styles through.
        await expect(page.locator('body')).toHaveCSS('font-size', `${(17 * fontPx) / 16}px`);
        expect.soft(await layoutFaults(page), kind).toEqual([]);
        expect.soft((await runAxe(page)).violations, kind).toEqual([]);
      }
    });
  });
}
