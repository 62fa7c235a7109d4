import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser';
import { saleAt } from '../support/sale';
import { expectAccessible } from '../support/screens/access';
import { atPool } from '../support/screens/at-pool';
import { gradeAll, raiseConcern } from '../support/screens/entry';
import { dialog, openPage } from '../support/screens/in-pool';
import { button, title } from '../support/screens/words';

const photoOn = (page: Page) => page.getByRole('img', { name: 'Photo of the crop' });

async function pinch(page: Page, fromPx: number, toPx: number) {
  const { x, y, width, height } = (await photoOn(page).boundingBox())!;
  const fingers = (apartPx: number) =>
    [-1, 1].map((side, id) => ({ id, x: x + (width + side * apartPx) / 2, y: y + height / 2 }));
  const input = await page.context().newCDPSession(page);
  await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(fromPx) });
  await input.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(toPx) });
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a sack is graded unnamed, and its full photo is fetched only on zoom', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'grading', { kgs: [100, 777, 777] });
  const { page } = await openPhone({ ...atPool(sale), hasTouch: true });
  const fullFetches = () =>
    page.evaluate(
      () => performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('/full')).length,
    );
  const photoWidth = async () => (await photoOn(page).locator('img').first().boundingBox())!.width;
  await openPage(page, 'grade');
  await button(page, 'Save the scores').click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await expect(page.getByRole('main')).toContainText('guess your scores');
  await expect(page.getByRole('main')).not.toContainText(/Farmer \d|777/);
  await expectAccessible(page);
  expect(await fullFetches()).toBe(0);

  await pinch(page, 60, 180);
  await expect.poll(photoWidth).toBeCloseTo(3 * 320);
  await expect(photoOn(page).locator('img')).toHaveCount(2);
  await button(page, 'Zoom out').click();
  await expect.poll(photoWidth).toBeCloseTo(1.5 * 320);

  const fours = page.getByRole('radio', { name: '4 of 5' });
  await fours.nth(0).check();
  await fours.nth(1).check();
  await expect(fours.nth(2)).toBeInViewport({ ratio: 1 });

  expect(await gradeAll(page)).toBe(2);
  expect(await fullFetches()).toBe(1);
  await expect
    .poll(async () => (await sale.view()).mySacks.map(({ graded }) => graded))
    .toEqual([true, true]);
});

test('reports and a block take their sacks away at once, even with no connection', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'grading', { kgs: [100, 100, 100, 100] });
  const { page, setOffline } = await openPhone(atPool(sale));
  await openPage(page, 'grade');
  await photoOn(page).waitFor();
  await setOffline(true);
  await raiseConcern(page, 'child_safety', 'A child is in the photo');
  await expect(dialog(page)).toContainText(/Saved on this phone.*police or a child helpline/);
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expect(title(page, 'Photo 1 of 2')).toBeVisible();

  await setOffline(false);
  for (const concern of ['unsafe', 'block'] as const) {
    await raiseConcern(page, concern);
    await expect(dialog(page)).toContainText('Received by the pool');
    await button(page, 'Close').click();
  }
  await expect(title(page, 'Your grading is done')).toBeVisible();
  expect((await sale.farmers[0]!.read('blocks', {})).blocks).toHaveLength(1);
  expect(await server.rows('select kind, note from reports order by kind::text')).toEqual([
    { kind: 'child_safety', note: 'A child is in the photo' },
    { kind: 'unsafe', note: '' },
  ]);
});
