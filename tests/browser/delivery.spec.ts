import { HOUR_MS } from '@crop-pool/core';
import { saleAt } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { expectAccessible } from '../support/screens/access';
import { atPool } from '../support/screens/at-pool';
import { addFarmers, unlock } from '../support/screens/identity';
import { dialog, openPage, shown } from '../support/screens/in-pool';
import { confirm, confirmByTyping, recordDelivery } from '../support/screens/sale';
import { button, field, row } from '../support/screens/words';

test('a mistyped weight is warned of, a heavy one is typed unseen, and confirmations outlast the deadline', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'delivery', { kgs: [450, 130, 888, 200] });
  const { poolId, farmers } = sale;
  const { page } = await openPhone({ ...atPool(sale), viewport: { width: 320, height: 1400 } });
  const weights = async () =>
    (await sale.view()).members.map(({ recordedKg, confirmedKg }) => [recordedKg, confirmedKg]);

  await recordDelivery(page, '4,500');
  await expect(page.getByRole('alert')).toContainText(/much more than the 450\skg you promised/);
  await button(page, 'Cancel').click();
  await recordDelivery(page, 44);
  await expect(page.getByRole('alert')).toContainText(/much less than the 450\skg you promised/);
  await dialog(page).getByRole('button', { name: 'Yes, 44' }).click();
  await expect(page.getByRole('main')).toContainText(/You recorded44\skg/);
  await recordDelivery(page, 440);
  await confirmByTyping(page, 'Farmer 4', 190);

  for (const [at, deliveredKg] of [1300, 444, 190].entries())
    await farmers[at + 1]!.do('delivery', { poolId, deliveredKg });
  for (const line of [/type what you saw/, /Recorded 444\skg/, /190\skgConfirmed/]) {
    await expect(page.getByRole('main')).toContainText(line);
  }
  await expect(page.getByRole('main')).not.toContainText(/1,300|888\skg/);
  await expectAccessible(page);

  await server.jumpTo(sale.terms.deadlinesMs.delivery);
  await expect(page.getByRole('main')).toContainText('Late weights and confirmations still count');
  await expect(button(page, 'Look for another buyer')).toBeVisible();
  await confirm(page, 'Farmer 3', 444);
  await confirmByTyping(page, 'Farmer 2', 13_000);
  await expect(page.getByRole('alert')).toContainText('much more than was promised');
  await button(page, 'Cancel').click();
  await confirmByTyping(page, 'Farmer 2', 1300);
  await expect.poll(weights).toEqual([
    [440, null],
    [1300, 1300],
    [444, 444],
    [190, 190],
  ]);
});

const viewport = { width: 360, height: 640 };

test('a tally survives a restart, arrives late, and ends on the figure that a neighbour saw', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'delivery', { kgs: [270, 180, 90], terms: { bagKg: 90 } });
  const { page, setOffline } = await openPhone({ ...atPool(sale), viewport });
  await sale.deliver(1);
  await sale.farmers[2]!.do('delivery', { poolId: sale.poolId, deliveredKg: 88 });
  await openPage(page, 'delivery');
  await expect(page.getByRole('main')).toContainText(/\d{3}\s\d{3}/);
  await setOffline(true);
  await button(page, 'Record my weight').click();
  await field(page, 'Weight on the scale').fill('87.5');
  await expect(dialog(page)).toContainText(/87.5\skg, rounded to 88\skg/);
  await button(page, 'Add up bags').click();
  for (const [at, typed] of ['87.5', '875', '٩٠٫٢٥'].entries()) {
    await expect(field(page, `Bag ${at + 1}`)).toBeFocused();
    await page.keyboard.type(`${typed}\n`);
  }

  await page.reload();
  await unlock(page);
  await expect(row(page, 'Bag 2')).toContainText('Check this number');
  for (const [label, typed] of [
    ['Bag 2', '87,5'],
    ['Take off empty bags', '0.2'],
  ] as const) {
    await row(page, label).click();
    await field(page, 'Weight on the scale').fill(typed);
    await button(page, 'Use this weight').click();
  }
  await expect(page.getByRole('main')).toContainText(/264.65\skg, rounded to 265\skg/);
  await expectAccessible(page);
  await page.getByRole('button', { name: /Save my weight: 265/ }).click();

  await server.jumpTo(sale.terms.deadlinesMs.delivery + 15 * HOUR_MS);
  await sale.farmers[1]!.do('confirm', { poolId: sale.poolId, seat: 1, deliveredKg: 264, typed: true });
  await setOffline(false);
  await expect(shown(page, /Stage closed/)).toBeVisible();
  await expect(shown(page, /passes it on as a late weight/)).toBeVisible();
  await button(page, 'Got it').click();
  await expect(page.getByRole('main')).toContainText(/You recorded.*265\skg.*Farmer 2 saw264\skg/);
  await page.getByRole('button', { name: /Agree on 264/ }).click();
  await expect.poll(async () => (await sale.view()).members[0]!.confirmedKg).toBe(264);
});

test('with no signal, a neighbour confirms on the same phone with their own PIN', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'delivery');
  const { page, setOffline } = await openPhone({
    farmer: { ...atPool(sale, 1).farmer!, pin: '7777' },
    viewport,
  });
  await expect(row(page, sale.terms.crop)).toBeVisible();
  await addFarmers(page, [sale.farmers[0]!], '2468');
  await row(page, sale.terms.crop).click();
  await setOffline(true);
  await recordDelivery(page, 98);
  await button(page, 'Confirm on this phone').click();
  await page.getByRole('button', { name: 'Farmer 2' }).click();
  await button(page, 'Yes, I saw it').click();
  const enter = async (digits: string) => {
    for (const digit of digits) await button(page, digit).click();
    await button(page, 'Confirm this weight').click();
  };
  await enter('2468');
  await expect(page.getByRole('alert')).toContainText('4');
  await enter('7777');

  await expect(page.getByRole('main')).toContainText(/Farmer 2 saw98\skgSaved on this phone/);
  expect(await page.evaluate(() => devPhone.farmer.lockout().triesLeft)).toBe(5);
  await setOffline(false);
  await expect(shown(page, 'You delivered')).toBeVisible();
  expect(await server.rows('select seat, confirmer_seat from weights')).toEqual([
    { seat: 1, confirmer_seat: 2 },
  ]);
});

test('a phone with no signal since the entries were opened takes weights at the scale', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'reveal');
  const { page, setOffline } = await openPhone({ ...atPool(sale), viewport });
  await expect(button(page, 'Go to my entry')).toBeVisible();
  await setOffline(true);
  await sale.advanceTo('delivery');
  // Days pass while the app is closed.
  await page.goto('about:blank');
  await page.clock.setSystemTime(sale.terms.deadlinesMs.bidding);
  await page.goto(`/pool/${sale.poolId}`);
  await unlock(page);

  await button(page, 'Record my weight').click();
  await expect(page.getByRole('main')).toContainText('no news of the sale');
  await recordDelivery(page, 97);
  await confirmByTyping(page, 'Farmer 2', 99);
  await setOffline(false);
  await expect
    .poll(async () => (await sale.view()).members)
    .toMatchObject([{ recordedKg: 97 }, { vouchedKg: 99 }, {}]);
});
