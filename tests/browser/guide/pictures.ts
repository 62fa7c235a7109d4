import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { test } from '../../support/browser';
import { PLACES } from '../../support/screens/tours/places';
import { tourOf, type Place, type Tour, type Visit } from '../../support/screens/tours/tour';
import { saleInBags } from './sale-in-bags';
import { creatingAPool, duringDelivery, firstLaunch, puttingItRight, sharingAPhone } from './scenes';
import { strip } from './strip';

const PHONE = { viewport: { width: 375, height: 780 }, deviceScaleFactor: 1.4 };
const TABLET = { ...PHONE, viewport: { ...PHONE.viewport, width: 770 } };
const KENYA: Place = {
  ...PHONE,
  language: 'en',
  timezoneId: 'Africa/Nairobi',
  terms: { crop: 'Red beans', currency: 'KES', minorDigits: 2 },
  pricePerKg: 120,
};

interface Scene {
  play(tourIn: (place: Place) => Tour): Promise<void>;
  /** Each file of docs/images, and the stops that it shows. */
  pictures: Record<string, string[]>;
}

const SCENES: Record<string, Scene> = {
  'first launch': {
    play: (tourIn) => firstLaunch(tourIn(KENYA)),
    pictures: { 'start.webp': ['language', 'welcome', 'words'] },
  },
  'creating a pool': {
    play: (tourIn) => creatingAPool(tourIn(KENYA)),
    pictures: { 'join.webp': ['create', 'invite', 'join-terms'] },
  },
  'a sale in bags': {
    play: (tourIn) => saleInBags(tourIn(KENYA)),
    pictures: {
      'overview.png': ['entry-review', 'grading', 'bids', 'share', 'buyer-lot'],
      'offline.webp': ['join-offline', 'entry-saved', 'sealed'],
      'seal.webp': ['entry', 'entry-review', 'grading'],
      'vote.webp': ['pool-bidding', 'bids', 'deciding-vote'],
      'deliver.webp': ['delivery', 'tally', 'confirm-weight'],
      'payday.webp': ['share', 'check', 'payday'],
      'buyer.webp': ['buyer-lot', 'buyer-review', 'buyer-accepted'],
    },
  },
  'sharing a phone': {
    play: (tourIn) => sharingAPhone(tourIn(KENYA)),
    pictures: { 'shared.webp': ['who', 'shared-pool', 'confirm-pin'] },
  },
  'putting it right': {
    play: (tourIn) => puttingItRight(tourIn(KENYA)),
    pictures: { 'decide.webp': ['removal', 'another-buyer', 'agree-payout'] },
  },
  'other languages': {
    async play(tourIn) {
      await duringDelivery(tourIn({ ...PLACES['Swahili at 320 px'], ...PHONE, colorScheme: 'dark' }), '');
      await duringDelivery(tourIn({ ...PLACES['Arabic on a tablet'], ...TABLET }), '/share');
    },
    pictures: { 'languages.webp': ['sw', 'ar'] },
  },
};

async function photograph(page: Page) {
  // Long enough for a scroll to end and a photo to be drawn.
  await page.waitForTimeout(800);
  await page.mouse.move(0, 0);
  await page.evaluate(() => {
    (document.activeElement as HTMLElement).blur();
    for (const element of document.querySelectorAll('html, div')) element.scrollTop = 0;
  });
  return page.screenshot();
}

async function save(file: string, screenshots: Buffer[]) {
  const picture = await strip(screenshots);
  const small = file.endsWith('.png')
    ? picture.png({ palette: true })
    : picture.webp({ quality: 70, smartSubsample: true });
  await small.toFile(fileURLToPath(new URL(`../../../docs/images/${file}`, import.meta.url)));
}

for (const [title, { play, pictures }] of Object.entries(SCENES)) {
  test(title, async ({ server, openPhone, browser }) => {
    const taken = new Map<string, Buffer>();
    const take: Visit = async (page, stop) => taken.set(stop, await photograph(page));
    await play((place) => tourOf({ server, openPhone, browser }, place, take));
    for (const [file, stops] of Object.entries(pictures)) {
      const screenshots = stops.map((stop) => taken.get(stop)!);
      await save(file, screenshots);
    }
  });
}
