import type { Page } from '@playwright/test';
import { saleAt, smallPhoto } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { expectAccessible } from '../support/screens/access';
import { atPool } from '../support/screens/at-pool';
import { gradeAll, raiseConcern, scoreSack } from '../support/screens/entry';
import { backToPool, dialog, openPage } from '../support/screens/in-pool';
import { button, row, title } from '../support/screens/words';

const SMALL_PHONE = { viewport: { width: 360, height: 640 } };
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

test('a sack is graded unnamed, at full width, and its full photo is fetched only on zoom', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'seal');
  for (const farmer of sale.farmers) await farmer.seal(sale.poolId, 777, 'A', await smallPhoto(48, 64));
  await sale.revealAll();
  const { page } = await openPhone({ ...atPool(sale), ...SMALL_PHONE, hasTouch: true });
  const fullFetches = () =>
    page.evaluate(
      () => performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('/full')).length,
    );
  const photoWidth = async () => (await photoOn(page).locator('img').first().boundingBox())!.width;
  await openPage(page, 'grade');
  await expect.poll(photoWidth).toBeGreaterThan(360);
  // The image's box has the frame's shape, and the upright photo is fitted inside it.
  const { width, height } = (await photoOn(page).locator('img').first().boundingBox())!;
  expect((height * 48) / 64).toBeCloseTo(360, 0);
  await expect(page.getByRole('radiogroup')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Save the scores')).toBeHidden();
  await expect(page.getByRole('main')).not.toContainText(/Farmer \d|777/);
  await expectAccessible(page);
  expect(await fullFetches()).toBe(0);

  await pinch(page, 60, 180);
  await expect.poll(photoWidth).toBeCloseTo(3 * width, 0);
  await expect(photoOn(page).locator('img')).toHaveCount(2);
  await button(page, 'Zoom out').click();
  await expect.poll(photoWidth).toBeCloseTo(1.5 * width, 0);

  await scoreSack(page, [5, 1, 3]);
  await button(page, 'Free of damage: 1 of 5').click();
  await page.getByRole('radio', { name: '4 of 5' }).click();
  await expect(page.getByText('guess your scores')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await button(page, 'Save the scores').click();

  expect(await gradeAll(page)).toBe(1);
  expect(await fullFetches()).toBe(1);
  await expect
    .poll(() =>
      server.rows(
        'select scores from assignments where pool_id = $1 and grader_seat = 1 order by 1',
        sale.poolId,
      ),
    )
    .toEqual([{ scores: [4, 4, 4] }, { scores: [5, 4, 3] }]);
});

test('the sack on screen stays, for a report and a block in either order, and when a neighbour hides it', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'grading', { kgs: [100, 100, 100, 100] });
  const { poolId, farmers } = sale;
  const [first, second, third] = (await sale.view()).assignedSackIds;
  const { page, setOffline } = await openPhone(atPool(sale));
  const goOnFrom = async (photo: string) => {
    await expect(title(page, photo)).toBeVisible();
    await button(page, 'Continue').click();
  };
  await openPage(page, 'grade');
  await photoOn(page).waitFor();
  await setOffline(true);
  await raiseConcern(page, 'child_safety', 'A child is in the photo');
  await expect(dialog(page)).toContainText(/police or a child helpline.*Saved on this phone/);
  await expectAccessible(page);
  await raiseConcern(page, 'block');
  await button(page, 'Close').click();
  await expect(photoOn(page)).toBeHidden();
  await goOnFrom('Photo 1 of 3');

  await setOffline(false);
  for (const concern of ['block', 'unsafe'] as const) await raiseConcern(page, concern);
  await expect(dialog(page).getByText('Received by the pool')).toHaveCount(2);
  await button(page, 'Close').click();
  await goOnFrom('Photo 2 of 3');
  const { blocks } = await farmers[0]!.read('blocks', {});
  expect(blocks.map(({ sackId }) => sackId).sort()).toEqual([first, second]);
  expect((await sale.view()).hiddenSacks).toEqual([
    { sackId: first, myReports: ['child_safety'] },
    { sackId: second, myReports: ['unsafe'] },
  ]);
  expect(await server.rows("select note from reports where note <> ''")).toEqual([
    { note: 'A child is in the photo' },
  ]);

  await scoreSack(page);
  const report = { poolId, sackId: third!, kind: 'child_safety', note: '' } as const;
  await Promise.any(farmers.slice(1).map((neighbour) => neighbour.do('report', report)));
  await expect(page.getByText('You no longer need to grade this photo.')).toBeVisible();
  await expectAccessible(page);
  await goOnFrom('Photo 3 of 3');
  await expect(title(page, 'Your grading is done')).toBeVisible();
});

test('after grading and offline, sacks and blocks still show their photos', async ({ openPhone, server }) => {
  const sale = await saleAt(server, 'grading');
  const { page, setOffline } = await openPhone({ ...atPool(sale), ...SMALL_PHONE });
  const thumbnails = page.getByRole('main').locator('img');
  await gradeAll(page);
  await page.evaluate(() => devPhone.farmer.sync());
  await sale.gradeAll();
  await title(page, 'Grading has ended').waitFor();
  await row(page, 'Report or block').click();
  await row(page, 'Photo 1 of 2').click();
  await raiseConcern(page, 'block');
  await expect(dialog(page)).toContainText('Received by the pool');
  await button(page, 'Close').click();

  await setOffline(true);
  await backToPool(page);
  await openPage(page, 'grade');
  await expect(thumbnails).toHaveCount(2);
  await expectAccessible(page);
  await row(page, 'Photo 2 of 2').click();
  await raiseConcern(page, 'block');
  await button(page, 'Close').click();

  await backToPool(page);
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await row(page, 'Blocked farmers').click();
  await expect(page.getByRole('main')).toContainText(
    /Photo 2 of 2.*Saved on this phone.*Photo 1 of 2.*Unblock/,
  );
  await expect(thumbnails).toHaveCount(2);
  await expectAccessible(page);
});
