import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { newFarmer } from '../support/actors';
import { expect, test } from '../support/browser';
import { saleAt } from '../support/sale';
import { expectAccessible } from '../support/screens/access';
import { atPool } from '../support/screens/at-pool';
import { openPage } from '../support/screens/in-pool';
import { readShare } from '../support/screens/sale';
import { button, field, row, title } from '../support/screens/words';

async function sharedFile(page: Page, label: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), row(page, label).click()]);
  return readFile(await download.path(), 'utf8');
}

test('the share is shown, spoken and checked, and an altered bid is caught', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'settled', { kgs: [100, 300], bidMinor: 101_000n });
  const { page, spoken, setOffline } = await openPhone({
    ...atPool(sale),
    voices: ['en'],
    colorScheme: 'dark',
  });
  expect(await readShare(page)).toEqual({
    keptMinor: 25_000n,
    coreMinor: 22_475n,
    premiumMinor: 2525n,
    transportMinor: 250n,
    totalMinor: 25_250n,
    provisional: false,
  });
  await expect(page.getByRole('main')).toContainText(/899\.00 × your 100\skg ÷ everyone’s 400\skg/);
  await button(page, 'Read aloud').click();
  await expect.poll(spoken).toMatch(/^My share\. Beans\. You keep\. KES\s250\.00/);
  await expectAccessible(page);

  await setOffline(true);
  await openPage(page, 'check');
  await expect(button(page, 'Try again')).toBeVisible();
  await setOffline(false);
  await expect(title(page, 'The sums add up')).toBeVisible();
  await expect(page.getByRole('main')).toContainText(
    /could not check.*The accepted bid.*Checked and right.*Every share/,
  );
  await expectAccessible(page);

  await server.rows('update bids set amount_minor = amount_minor - 1000');
  await button(page, 'Check again').click();
  await expect(title(page, 'Something does not match')).toBeVisible();
  await expect(page.getByRole('main')).toContainText('It is not the bid that this phone saw');
});

test('payday papers hold the amounts, keep names as text, and label a different amount', async ({
  openPhone,
  server,
}) => {
  const farmers = await Promise.all(['<b>Amina</b>', '=1+1'].map((alias) => newFarmer(server, alias)));
  const sale = await saleAt(server, 'settled', {
    farmers,
    kgs: [100, 300],
    bidMinor: 101_000n,
    terms: { crop: '<i>Beans' },
  });
  const { page, shared } = await openPhone(atPool(sale));
  const printed = async () => {
    const { html } = await shared();
    return page.evaluate(
      (markup) => new DOMParser().parseFromString(markup, 'text/html').body.textContent,
      html ?? '',
    );
  };
  await openPage(page, 'payday');
  await row(page, 'My statement as a message').click();
  await expect.poll(async () => (await shared()).text).toContain('You keep KES 250.00');
  await button(page, 'Send my statement (PDF)').click();
  await expect.poll(printed).toMatch(/<i>Beans.*<b>Amina<\/b> keeps KES\s250\.00/s);
  expect(await sharedFile(page, '(CSV)')).toContain("'=1+1,300,750.00,7.50,757.50");
  expect(JSON.parse(await sharedFile(page, 'Figures without names'))).toMatchObject({ bidMinor: '101000' });
  await expectAccessible(page);

  await row(page, 'The buyer paid a different amount').click();
  await field(page, 'Amount the buyer paid').fill('5');
  await button(page, 'Split this amount').click();
  await expect(page.getByRole('alert')).toContainText('too little');
  await field(page, 'Amount the buyer paid').fill('Ksh 810');
  await button(page, 'Split this amount').click();
  await button(page, 'Payout sheet to print (PDF)').click();
  await expect.poll(printed).toMatch(/not the accepted bid.*<b>Amina<\/b>.*200\.00.*600\.00.*810\.00/s);
  expect(await sharedFile(page, '(CSV)')).toContain(
    'Total of the different amount paid,400,800.00,10.00,810.00',
  );
  expect((await sale.view()).myShare!.keptMinor).toBe(25_000n);
});
