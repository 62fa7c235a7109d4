import { DAY_MS } from '@crop-pool/core';
import { saleAt } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { atPool } from '../support/screens/at-pool';
import { fillEntry, reveal, seal, submitEntry } from '../support/screens/entry';
import {
  chooseLanguage,
  confirmWords,
  onboard,
  restore,
  startAsNewFarmer,
  unlock,
} from '../support/screens/identity';
import { backToPool, expectStage, shown, unfold } from '../support/screens/in-pool';
import { createPool, join, openPool, poolRow } from '../support/screens/pools';
import { title, wordsOf } from '../support/screens/words';

test('check 1: wrong words at confirmation block progress, and the right ones lead to the PIN', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  await chooseLanguage(page);
  const phrase = await startAsNewFarmer(page, 'Farmer 1');
  const { t } = await wordsOf(page);

  await confirmWords(
    page,
    phrase.replace(/\w+/g, (word) => (word === 'zoo' ? 'zone' : 'zoo')),
  );
  await expect(shown(page, /This is not word/)).toHaveCount(3);
  await expect(title(page, t('lock.choose'))).toBeHidden();

  await confirmWords(page, phrase);
  await expect(title(page, t('lock.choose'))).toBeVisible();
});

test('check 2: an entry sealed in airplane mode shows as pending, then syncs exactly once', async ({
  server,
  openPhone,
}) => {
  const sale = await saleAt(server, 'seal', { kgs: [120, 80] });
  const { page, setOffline } = await openPhone(atPool(sale));
  await expectStage(page, 'seal');

  await setOffline(true);
  await seal(page, { kg: 120, grade: 'A' });
  await expect(shown(page, 'Saved on this phone').first()).toBeVisible();
  expect(await server.rows('select from entries')).toEqual([]);

  await setOffline(false);
  await expect(title(page, 'Your entry is sealed')).toBeVisible();
  await expect(shown(page, 'Saved on this phone')).toHaveCount(0);
  expect(await server.rows('select seat from entries')).toEqual([{ seat: 1 }]);
  expect(server.logLines.filter((line) => line.includes('POST /v1/seal'))).toHaveLength(1);

  await sale.farmers[1]!.seal(sale.poolId, 80);
  await expect
    .poll(() => server.rows('select qty_kg, grade from entries where seat = 1'))
    .toEqual([{ qty_kg: 120, grade: 'A' }]);
});

test('check 3: an opening tampered from 120 kg to 150 kg is rejected', async ({ server, openPhone }) => {
  const sale = await saleAt(server, 'seal', { kgs: [120, 80] });
  await sale.farmers[1]!.seal(sale.poolId, 80);
  const { page } = await openPhone(atPool(sale));
  await seal(page, { kg: 120, autoReveal: false });
  await expectStage(page, 'reveal');

  await page.addInitScript(() => {
    for (const [key, value] of Object.entries(localStorage))
      localStorage.setItem(key, value.replace('"qtyKg":120', '"qtyKg":150'));
  });
  await page.reload();
  await unlock(page);
  await expect(shown(page, /150\skg/).first()).toBeVisible();

  expect(await reveal(page)).toBe('rejected');
  expect(await server.rows('select status, qty_kg from entries where seat = 1')).toEqual([
    { status: 'rejected', qty_kg: null },
  ]);
});

test("check 4: during seal, farmer A cannot see farmer B's quantity", async ({ server, openPhone }) => {
  const sale = await saleAt(server, 'seal', { kgs: [120, 7319] });
  const [a, b] = [await openPhone(atPool(sale, 0)), await openPhone(atPool(sale, 1))];
  const received: Promise<string>[] = [];
  a.page.on(
    'response',
    (response) => response.url().includes('/v1/') && received.push(response.text().catch(() => '')),
  );
  const quantity = /(?<![\w-])7,?319(?![\w-])/;

  await seal(b.page, { kg: 7319 });
  await expect(shown(a.page, /Entries sealed: \W?1\W? of \W?2/)).toBeVisible();
  await unfold(a.page, 'Farmers');
  await expect(a.page.locator('body')).not.toContainText(quantity, { useInnerText: true });
  const answers = (await Promise.all(received)).join();
  expect(answers).toContain('"sealed"');
  expect(answers).not.toMatch(quantity);

  await seal(a.page, { kg: 120 });
  await expectStage(a.page, 'grading');
  await expect(a.page.locator('body')).toContainText(quantity, { useInnerText: true });
});

test('check 10: with the phone two days ahead, a submission after the deadline gets "stage closed"', async ({
  server,
  openPhone,
}) => {
  const sale = await saleAt(server, 'seal', { kgs: [120, 80] });
  const [inTime, late] = [await openPhone(atPool(sale, 0)), await openPhone(atPool(sale, 1))];
  for (const { page } of [inTime, late]) {
    await page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
    await page.reload();
    await unlock(page);
  }
  // By its own clock this phone is a day late too, but only the server's clock counts.
  await seal(inTime.page, { kg: 120 });
  await expect(title(inTime.page, 'Your entry is sealed')).toBeVisible();

  // A phone that had heard of the deadline would not offer the form, so this one is out of reach as it passes.
  await fillEntry(late.page, { kg: 80 });
  await late.setOffline(true);
  await server.jumpTo(sale.terms.deadlinesMs.seal);
  await submitEntry(late.page);
  await late.setOffline(false);

  await backToPool(late.page);
  await expect(shown(late.page, 'Refused')).toBeVisible();
  await expect(shown(late.page, /Stage closed/)).toBeVisible();
  expect(await server.rows('select seat from entries')).toEqual([{ seat: 1 }]);
});

test('check 12: a second phone restored from the phrase lists the same pools, and reveals', async ({
  server,
  openPhone,
}) => {
  const sale = await saleAt(server, 'seal', { kgs: [80] });
  await sale.sealAll();
  const first = await openPhone();
  const phrase = await onboard(first.page, { alias: 'Farmer 2' });
  await createPool(first.page, { crop: 'Maize' });
  await first.page.getByRole('button', { name: 'Back', exact: true }).click();
  await join(first.page, sale.code);
  await seal(first.page, { kg: 1234, grade: 'B', autoReveal: false });
  await expectStage(first.page, 'reveal');
  await first.context.close();

  const { page } = await openPhone();
  await restore(page, { phrase });
  await expect(poolRow(page, 'Maize')).toBeVisible();
  await openPool(page, 'Beans');

  expect(await reveal(page)).toBe('verified');
  expect(await server.rows('select qty_kg, grade from entries where seat = 2')).toEqual([
    { qty_kg: 1234, grade: 'B' },
  ]);
});
