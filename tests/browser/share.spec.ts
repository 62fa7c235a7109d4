import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { newFarmer, saleAt } from '../../dev/kit';
import { expect, test, type Phone } from '../support/browser';
import { expectAccessible } from '../support/screens/access';
import { atPool } from '../support/screens/at-pool';
import { backToPool, dialog, openPage } from '../support/screens/in-pool';
import { readShare } from '../support/screens/sale';
import { button, field, row, title } from '../support/screens/words';
import { phoneWords } from '../support/texts';

const { t } = phoneWords('en');
const paper = (page: Page, name: string) => dialog(page).getByRole('button', { name });

async function printed({ page, shared }: Phone) {
  const { html } = await shared();
  return page.evaluate(
    (markup) => new DOMParser().parseFromString(markup, 'text/html').body.textContent,
    html ?? '',
  );
}

async function sharedFile(page: Page, label: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), paper(page, label).click()]);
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
    viewport: { width: 360, height: 640 },
  });
  expect(await readShare(page)).toEqual({
    keptMinor: 25_000n,
    coreMinor: 22_475n,
    premiumMinor: 2525n,
    transportMinor: 250n,
    totalMinor: 25_250n,
    provisional: false,
  });
  await row(page, 'How was this worked out?').click();
  await expect(page.getByText('Take out transport')).toBeInViewport();
  await expect(page.getByRole('main')).toContainText(/899\.00 × your 100\skg ÷ everyone’s 400\skg/);
  await button(page, 'Read aloud').click();
  await expect.poll(spoken).toMatch(/^My share\. Beans\. You keep\. KES\s250\.00/);
  await expectAccessible(page);

  await setOffline(true);
  await openPage(page, 'check');
  await expect(button(page, 'Try again')).toBeVisible();
  await setOffline(false);
  await expect(title(page, 'The sums add up')).toBeVisible();
  for (const outcome of ['not_seen', 'passed'] as const)
    await row(page, t(`check.outcomes.${outcome}`)).click();
  await expect(page.getByRole('main')).toContainText(
    /could not check.*The accepted bid.*Checked and right.*Every share/,
  );
  await expectAccessible(page);

  await server.rows('update bids set amount_minor = amount_minor - 1000');
  await button(page, 'Check again').click();
  await expect(title(page, 'Something does not match')).toBeVisible();
  await expect(page.getByRole('main')).toContainText('It is not the bid that this phone saw');
});

test('payday papers need no signal, keep names as text, and set a held-back part apart', async ({
  openPhone,
  server,
}) => {
  const farmers = await Promise.all(
    ['<b>Amina</b>', '=1+1', 'Juma'].map((alias) => newFarmer(server, alias)),
  );
  const sale = await saleAt(server, 'delivery', {
    farmers,
    kgs: [100, 300, 600],
    bidMinor: 251_000n,
    terms: { crop: '<i>Beans' },
  });
  for (const at of [0, 1]) await sale.deliver(at);
  await farmers[2]!.do('delivery', { poolId: sale.poolId, deliveredKg: 420 });
  const phone = await openPhone(atPool(sale));
  const { page, shared, setOffline } = phone;
  await openPage(page, 'share');
  await setOffline(true);
  await openPage(page, 'payday');
  await button(page, 'Send or print').click();
  await paper(page, 'My statement as a message').click();
  await expect.poll(async () => (await shared()).text).toContain('You keep KES 250.00');
  await paper(page, 'My statement to print').click();
  await expect.poll(() => printed(phone)).toMatch(/<i>Beans.*<b>Amina<\/b> keeps KES\s250\.00/s);
  await paper(page, 'Payout sheet to print').click();
  await expect
    .poll(() => printed(phone))
    .toMatch(/Buyer 1.*Figures as of.*=1\+1.*not to be paid yet\s+Juma\s+420\skg was recorded.*1,500\.00/s);
  expect(await printed(phone)).not.toContain('600');
  expect(await sharedFile(page, '(CSV)')).toContain("'=1+1,300,750.00,,3.00,753.00");
  expect(JSON.parse(await sharedFile(page, 'Figures without names'))).toMatchObject({ bidMinor: '251000' });
  await expectAccessible(page);
});

test('two farmers agree a payout, and one marks her money as received with no signal', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'delivery', { kgs: [100, 300], bidMinor: 1_001_000n });
  await sale.deliver(0, 70);
  await sale.deliver(1, 210);
  const first = await openPhone(atPool(sale));
  const second = await openPhone({ ...atPool(sale, 1), viewport: { width: 360, height: 600 } });
  const { page } = first;
  const main = page.getByRole('main');
  await openPage(page, 'payday');
  await expect(main).toContainText(/2,500\.00FinalOnly 280\skg of the lot’s 400\skg arrived/);
  await row(page, 'Agree the payout').click();
  await field(page, 'Amount the buyer paid').fill('7k');
  await button(page, t('proposals.propose')).click();
  await expect(dialog(page).getByRole('alert')).toBeVisible();
  await field(page, 'Amount the buyer paid').fill('Ksh 7,007');
  await field(page, 'Transport paid').fill('250');
  await field(page, 'Smallest coin or note').fill('5');
  await expect(dialog(page)).toContainText(/You would keepKES\s1,690\.00/);
  await button(page, t('proposals.propose')).click();
  await expect(main).toContainText(/You keepKES\s2,500\.00Can change.*has been proposed/);

  const agree = row(second.page, t('proposals.agree'));
  await expect(agree).toBeInViewport({ ratio: 1 });
  await openPage(second.page, 'payday');
  await expect(agree).toBeInViewport({ ratio: 1 });
  await button(second.page, 'Send or print').click();
  expect(await sharedFile(second.page, '(CSV)')).toContain('has been proposed');
  await button(second.page, 'Close').click();
  await agree.click();
  await expect(main).toContainText(/You keepKES\s1,690\.00Agreed payout/);
  await expect(second.page.getByRole('main')).toContainText(/You keepKES\s5,065\.00Agreed payout/);

  await first.setOffline(true);
  await button(page, 'I have my money').click();
  await button(page, 'Mark as received').click();
  await expect(row(page, 'Received KES')).toContainText(t('common.savedOnPhone'));
  await first.setOffline(false);
  await expect(second.page.getByRole('main')).toContainText(/Farmer 170\skgKES\s1,690\.00Received/);
  await expectAccessible(second.page);
  await button(second.page, 'Send or print').click();
  await paper(second.page, 'Payout sheet to print').click();
  await expect
    .poll(() => printed(second))
    .toMatch(/1,690\.00\s+1,690\.00.*5,065\.00.*Left over\s+KES\s2\.00.*7,007\.00.*on record.*2,500\.00/s);

  expect(await readShare(page)).toMatchObject({ keptMinor: 169_000n, totalMinor: 175_250n });
  await expect(main).toContainText(/whole lot of 400\skg.*you would keepKES\s2,500\.00/);
  await backToPool(page);
  await expect(main).toContainText('1,690.00');
});
