import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { test } from '../../support/browser';
import { saleAt } from '../../support/sale';
import { sealingTooLate } from '../../support/screens/tours/mishaps';
import { PLACES } from '../../support/screens/tours/places';
import { tourOf, type Place, type Visit } from '../../support/screens/tours/tour';
import { wholeSale } from '../../support/screens/tours/whole-sale';
import { strip } from './strip';

const PHONE = { viewport: { width: 375, height: 780 }, deviceScaleFactor: 1.4 };
const KENYA: Place = {
  ...PHONE,
  language: 'en',
  timezoneId: 'Africa/Nairobi',
  terms: { crop: 'Red beans', currency: 'KES', minorDigits: 2 },
  pricePerKg: 120,
};

/** Each file of docs/images, and the stops of the tours that it shows. */
const PICTURES = {
  'overview.png': ['pool-seal', 'grading', 'bids', 'share', 'buyer-lot'],
  'start.webp': ['language', 'welcome', 'words'],
  'join.webp': ['create', 'invite', 'join-terms'],
  'seal.webp': ['entry', 'verified', 'grading'],
  'vote.webp': ['pool-bidding', 'bids', 'deciding-vote'],
  'deliver.webp': ['my-weight', 'delivery', 'confirm-weight'],
  'payday.webp': ['share', 'check', 'payday'],
  'offline.webp': ['entry-saved', 'pools-offline', 'outbox-refused'],
  'buyer.webp': ['buyer-lot', 'buyer-review', 'buyer-accepted'],
  'languages.webp': ['sw', 'ar'],
};

async function photograph(page: Page) {
  await page.evaluate(() => {
    (document.activeElement as HTMLElement).blur();
    for (const element of document.querySelectorAll('html, div')) element.scrollTop = 0;
  });
  return page.screenshot();
}

test('the pictures of the guide', async ({ server, openPhone, browser }) => {
  const taken = new Map<string, Buffer>();
  const take: Visit = async (page, name) => {
    // Long enough for a scroll to end and a photo to be drawn.
    await page.waitForTimeout(400);
    taken.set(name, await photograph(page));
  };
  const tourIn = (place: Place) => tourOf({ server, openPhone, browser }, place, take);

  await wholeSale(tourIn(KENYA));
  const tablet = { ...PHONE, viewport: { ...PHONE.viewport, width: 770 } };
  for (const [place, page] of [
    [{ ...PLACES['Swahili at 320 px'], ...PHONE, colorScheme: 'dark' }, ''],
    [{ ...PLACES['Arabic on a tablet'], ...tablet }, '/share'],
  ] as const) {
    const { language, terms, priceMinor, farmers, open } = tourIn(place);
    const sale = await saleAt(server, 'delivery', {
      terms: { ...terms, transportMinor: priceMinor(12) },
      bidMinor: priceMinor(300),
      farmers: await farmers(1, 2, 3),
    });
    await sale.deliver(0);
    const { see } = await open(sale.farmers[0], { path: `/pool/${sale.poolId}${page}` });
    await see(language, terms.crop);
  }
  await sealingTooLate(tourIn(KENYA));

  for (const [file, names] of Object.entries(PICTURES)) {
    const picture = await strip(names.map((name) => taken.get(name)!));
    const small = file.endsWith('.png')
      ? picture.png({ palette: true })
      : picture.webp({ quality: 70, smartSubsample: true });
    await small.toFile(fileURLToPath(new URL(`../../../docs/images/${file}`, import.meta.url)));
  }
});
