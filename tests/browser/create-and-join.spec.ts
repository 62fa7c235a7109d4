import { DAY_MS, HOUR_MS } from '@crop-pool/core';
import { newFarmer, saleAt } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { expectAccessible } from '../support/screens/access';
import { atPool } from '../support/screens/at-pool';
import { unlock } from '../support/screens/identity';
import { fillPoolForm, join, openPool, poolRow } from '../support/screens/pools';
import { button, field, row, title } from '../support/screens/words';

test('a pool is created from figures as people type them, on the server’s calendar', async ({
  openPhone,
  server,
}) => {
  await server.jumpTo(server.clock.nowMs() + 40 * DAY_MS);
  const me = await newFarmer(server, 'Amina');
  const phone = await openPhone({
    farmer: { alias: me.alias, phrase: me.phrase },
    path: '/create',
    timezoneId: 'Africa/Nairobi',
  });
  const { page } = phone;
  await expect.poll(async () => (await phone.state()).link).toBe('live');

  await fillPoolForm(page, {
    crop: ' White  maize ',
    currency: 'kenya',
    transport: '1,500/=',
    premium: '31',
    expected: '1',
  });
  await expect(row(page, 'Bonus and transport')).toContainText('KES 1,500.00');
  await button(page, 'Create pool').click();
  await expect(page.getByRole('alert')).toContainText(['The least is 2', 'The most is 30']);
  await expectAccessible(page);
  await field(page, 'Quality bonus').fill('12,5 %');
  await field(page, 'Farmers expected, with you').fill('٥');

  await row(page, 'Dates and market day').click();
  await row(page, 'Opening').click();
  await button(page, '1 day earlier').click({ clickCount: 2 });
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('after the one before');
  await expect(button(page, 'Set this time')).toBeDisabled();
  await expectAccessible(page);
  await button(page, '1 hour later').click();
  await button(page, 'Set this time').click();
  await button(page, 'Create pool').click();

  await expect(title(page, 'White maize')).toBeVisible();
  await expect.poll(async () => (await me.read('pools', {})).pools).toHaveLength(1);
  const pool = await me.view(page.url().split('/').at(-1)!);
  expect(pool).toMatchObject({
    currency: 'KES',
    minorDigits: 2,
    transportMinor: 150_000n,
    premiumRateBp: 1250,
    expectedFarmers: 5,
  });
  const { seal, reveal, grading } = pool.deadlinesMs;
  // Six in the evening in Nairobi.
  expect([seal % DAY_MS, reveal - seal, grading - reveal]).toEqual([15 * HOUR_MS, HOUR_MS, 2 * DAY_MS]);
});

test('selling again starts from the old terms, outlives a kill, and can follow the market day', async ({
  openPhone,
  server,
}) => {
  const terms = { crop: 'Maize', bagKg: 90, collection: 'buyer_collects', transportMinor: 4500n } as const;
  const sale = await saleAt(server, 'settled', { terms });
  const me = sale.farmers[0]!;
  const { page, pin } = await openPhone({ ...atPool(sale), timezoneId: 'Africa/Nairobi' });
  await row(page, 'Sell again').click();
  await expect(field(page, 'Crop')).toHaveValue('Maize');
  await expectAccessible(page);
  await row(page, 'Dates and market day').click();
  await page.getByRole('radio', { name: 'Signal only on market day' }).click();
  await page.getByRole('radio', { name: 'Friday' }).click();
  await expectAccessible(page);
  await row(page, 'Bags and collection').click();
  await field(page, 'Collection place').fill('Call 0712 345 678');

  await page.reload();
  await unlock(page, pin);
  await button(page, 'Create pool').click();
  await expect(page.getByText('Buyers see this, so leave out phone numbers')).toBeInViewport();
  await expectAccessible(page);
  await field(page, 'Collection place').fill('Plot 12, km 45');
  await button(page, 'Create pool').click();

  await expect.poll(async () => (await me.read('pools', {})).pools).toHaveLength(2);
  const pool = await me.view(page.url().split('/').at(-1)!);
  expect(pool).toMatchObject({ ...terms, collectionPlace: 'Plot 12, km 45', timeZone: 'Africa/Nairobi' });
  expect(Object.values(pool.deadlinesMs).map((atMs) => new Date(atMs).getUTCDay())).toEqual([5, 5, 5, 5, 5]);

  await page.goto(`/create?like=${sale.poolId}`);
  await unlock(page, pin);
  await expect(row(page, 'Bags and collection')).not.toContainText('Plot 12');
});

test('joining names a bad, unknown or closed code, and shows the terms first', async ({
  openPhone,
  server,
}) => {
  const [open, closed] = await Promise.all([saleAt(server, 'seal'), saleAt(server, 'reveal')]);
  const { page } = await openPhone({ farmer: { alias: 'Amina' }, path: '/join' });
  const lookUp = async (code: string) => {
    await field(page, 'Pool code').fill(code);
    await button(page, 'See the terms').click();
  };
  for (const [code, answer] of Object.entries({
    K7M: '6 letters',
    K7MQO2: 'No pool has this code',
    [closed.code]: 'Stage closed',
  })) {
    await lookUp(code);
    await expect(page.getByRole('alert')).toContainText(answer);
  }

  await lookUp(` ${open.code.slice(0, 3)}-${open.code.slice(3)} `.toLowerCase());
  await expect(page.getByRole('main')).toContainText(/10%.*KES\s10\.00/);
  await expectAccessible(page);
  expect((await open.view()).members).toHaveLength(3);
  await button(page, 'Join this pool').click();
  await expect.poll(async () => (await open.view()).members).toHaveLength(4);
});

test('farmers are sent the code, and a buyer never is', async ({ openPhone, server }) => {
  const { farmers, poolId, code, buyerUrl } = await saleAt(server, 'seal');
  const { alias, phrase } = farmers[0]!;
  const { page, shared } = await openPhone({ farmer: { alias, phrase }, path: `/invite/${poolId}` });
  const sentBy = async (label: string) => {
    await button(page, label).click();
    const { text } = await shared();
    return { code: text!.includes(code), buyerLink: text!.includes(buyerUrl) };
  };
  expect(await sentBy('Invite farmers')).toEqual({ code: true, buyerLink: false });
  expect(await sentBy('Send to a buyer')).toEqual({ code: false, buyerLink: true });
  expect(await sentBy('Copy code and buyer link')).toEqual({ code: true, buyerLink: true });
  await expectAccessible(page);
});

test('on a tablet the list stays beside the pool, on the side where reading starts', async ({
  openPhone,
  server,
}) => {
  const { alias, phrase } = (await saleAt(server, 'seal')).farmers[0]!;
  const maize = await saleAt(server, 'seal', { terms: { crop: 'Maize' } });
  const { page } = await openPhone({ farmer: { alias, phrase }, viewport: { width: 1024, height: 768 } });
  await expect(poolRow(page, 'Beans')).toBeVisible();
  await expectAccessible(page);
  await join(page, maize.code);
  await button(page, 'Back').click();
  await expect(title(page, 'Maize')).toBeVisible();
  await openPool(page, 'Beans');
  await expect(title(page, 'Beans')).toBeVisible();

  const listX = async () => (await page.getByRole('navigation').boundingBox())!.x;
  expect(await listX()).toBe(0);
  await page.evaluate(() => devPhone.device.setLanguage('ar'));
  await expect.poll(listX).toBeGreaterThan(700);
});
