import { DAY_MS, STAGES } from '@crop-pool/core';
import { saleAt, sealCalls, sendInOrder } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { expectAccessible } from '../support/screens/access';
import { atPool } from '../support/screens/at-pool';
import { askForMoreTime, expectStage, shown, unfold } from '../support/screens/in-pool';
import { createPool, poolRow } from '../support/screens/pools';
import { button, countWords, field, title, wordsOf } from '../support/screens/words';

test('a farmer hears the step, wins another day with a neighbour, and leaves', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'seal');
  const { page, spoken } = await openPhone({ ...atPool(sale, 1), voices: ['en'] });
  await expect(shown(page, 'Seal your entry')).toBeVisible();
  await button(page, 'Read aloud').click();
  await expect.poll(spoken).toContain('Seal your entry. Give your crop’s weight');

  await askForMoreTime(page);
  await expect(shown(page, 'You agree')).toBeVisible();
  await expect(shown(page, 'Farmers who agree: 1 of the 2 needed')).toBeVisible();
  await expectAccessible(page);
  await sale.farmers[0]!.do('extend', {
    poolId: sale.poolId,
    stage: 'seal',
    extensionCount: 0,
    wanted: true,
  });
  await expect(shown(page, 'The farmers agreed')).toBeVisible();
  expect((await sale.view()).deadlinesMs.seal).toBe(sale.terms.deadlinesMs.seal + DAY_MS);

  await button(page, 'Leave this pool').click();
  await button(page, 'Yes, leave').click();
  await page.waitForURL('/');
  await expect.poll(async () => (await sale.view()).members.length).toBe(2);
});

test('a member with no entry watches, and is told why the pool was cancelled', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'seal');
  await sale.farmers[1]!.seal(sale.poolId, 100);
  await server.jumpTo(sale.terms.deadlinesMs.seal);
  const { page } = await openPhone(atPool(sale));
  await expect(title(page, 'You are not selling here')).toBeVisible();
  await unfold(page, 'Something wrong?');
  await expect(page.getByText('Ask for more time')).toBeHidden();

  await server.jumpTo(sale.terms.deadlinesMs.reveal);
  await expect(page.getByRole('main')).toContainText('Fewer than two entries were opened');
});

test('in every stage of a sale that goes well, the pool’s page names the step, in at most 50 words', async ({
  openPhone,
  server,
}) => {
  const sale = await saleAt(server, 'seal', { kgs: [450, 270, 360, 180, 240] });
  const { page, state } = await openPhone({ ...atPool(sale), viewport: { width: 360, height: 640 } });
  const steps = ['seal', 'revealed', 'grade', 'await_bids', 'record', 'settled'] as const;
  const { t } = await wordsOf(page);
  const words: Record<string, number> = {};
  for (const [at, stage] of STAGES.filter((each) => each !== 'cancelled').entries()) {
    // An opening that the phone finds only during reveal would wait for a tap.
    if (stage === 'reveal') {
      const [own, ...others] = await sealCalls(sale);
      await own!();
      await expect.poll(async () => (await state()).pools[sale.poolId]?.opening?.status).toBe('stored');
      await sendInOrder(others);
    }
    // The phone has opened its own entry.
    if (stage === 'grading') for (const other of sale.farmers.slice(1)) await other.reveal(sale.poolId);
    await sale.advanceTo(stage);
    await expectStage(page, stage);
    await expect(title(page, t(`pool.steps.${steps[at]!}.title`))).toBeVisible();
    words[stage] = countWords(await page.getByRole('main').innerText());
  }
  test.info().annotations.push({ type: 'words', description: JSON.stringify(words) });
  expect(Math.max(...Object.values(words)), JSON.stringify(words)).toBeLessThanOrEqual(50);
});

test('a pool that was created offline and sent too late is created again with new dates', async ({
  openPhone,
  server,
}) => {
  const { page, setOffline, state } = await openPhone({ farmer: { alias: 'Amina' } });
  await expect.poll(async () => (await state()).poolsKnown).toBe(true);
  await setOffline(true);
  await createPool(page, { crop: 'Maize' });
  await server.jumpTo(server.clock.nowMs() + 5 * DAY_MS);
  await setOffline(false);
  await expect(title(page, 'Your pool did not start')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('That closing time has already passed');

  await button(page, 'Create it again').click();
  await expect(field(page, 'Crop')).toHaveValue('Maize');
  await button(page, 'Create pool').click();
  await expect(button(page, 'Copy code and buyer link')).toBeVisible();
  await button(page, 'Back').click();
  await expect(poolRow(page, 'Maize')).toContainText('Up to date');
  expect((await state()).outbox).toEqual([]);
});
