import { HOUR_MS } from '@crop-pool/core';
import { saleAt } from '../../dev/kit';
import { expect, test } from '../support/browser';
import { addFarmers, handTo } from '../support/screens/identity';
import { gradeAll, seal } from '../support/screens/entry';
import { shown } from '../support/screens/in-pool';
import { openPool } from '../support/screens/pools';
import { confirm, confirmByTyping, readShare, recordDelivery, vote } from '../support/screens/sale';

const KGS = [100, 200, 300, 150, 250];
// 786,500 goes by weight. The bonus is 100 a kg, and 50 for the fifth farmer, who grades nothing.
const BID_MINOR = 875_000n;
const KEPT_MINOR = [88_650n, 177_300n, 265_950n, 132_975n, 209_125n];

test('four farmers share one phone, a fifth connects only twice, and all five are paid rightly', async ({
  openPhone,
  server,
}) => {
  test.slow();
  const sale = await saleAt(server, 'seal', { kgs: KGS, terms: { expectedFarmers: 6 } });
  const { farmers, terms } = sale;
  const { page } = await openPhone({ farmer: farmers[0] });
  await addFarmers(page, farmers.slice(1, 4));

  async function inTurn(indexes: number[], act: (at: number) => Promise<unknown>) {
    for (const at of indexes) {
      await handTo(page, farmers[at]!.alias);
      await openPool(page, 'Beans');
      await act(at);
    }
  }
  const untilStage = (stage: string) => expect.poll(async () => (await sale.view()).stage).toBe(stage);

  await inTurn([0, 1, 2, 3], (at) => seal(page, { kg: KGS[at]! }));
  const fifth = await openPhone({ farmer: farmers[4], path: `/pool/${sale.poolId}` });
  await seal(fifth.page, { kg: KGS[4]! });
  await expect(shown(fifth.page, 'A neighbour’s phone can open it')).toBeVisible();
  await fifth.setOffline(true);

  await server.jumpTo(terms.deadlinesMs.seal);
  await server.jumpTo(terms.deadlinesMs.seal + HOUR_MS);
  await page.evaluate(() => devPhone.device.sync());
  await untilStage('grading');
  await inTurn([0, 1, 2, 3], () => gradeAll(page));
  await page.evaluate(() => devPhone.device.sync());

  await server.jumpTo(terms.deadlinesMs.grading);
  await sale.bid(BID_MINOR);
  await inTurn([0, 1, 2], () => vote(page, 'Buyer 1'));
  await untilStage('delivery');
  await inTurn([0, 1, 2, 3], async (at) => {
    await recordDelivery(page, KGS[at]!);
    if (at > 0) await confirm(page, farmers[at - 1]!.alias, KGS[at - 1]!);
    else for (const later of [3, 4]) await confirmByTyping(page, farmers[later]!.alias, KGS[later]!);
  });

  await fifth.setOffline(false);
  await recordDelivery(fifth.page, KGS[4]!);
  await untilStage('settled');
  const expectPaid = (on: typeof page, at: number) =>
    expect.poll(() => readShare(on)).toMatchObject({ keptMinor: KEPT_MINOR[at], provisional: false });
  await expectPaid(fifth.page, 4);
  await inTurn([0, 1, 2, 3], (at) => expectPaid(page, at));
});
