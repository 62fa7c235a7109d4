import { loadCatalogue } from '../../apps/server/src/foundation/texts/translator';
import { saleAt } from '../../dev/kit';
import { jobsDone } from '../photos/helpers';
import { backBy, moreTime, NEW_ROUND } from '../support/decisions';
import { expect } from '../support/server';
import { test } from './mock-expo';

test('a new proposal is announced, at most once an hour, and so is a new round', async ({ server, expo }) => {
  const words = loadCatalogue('en').push;
  const sale = await saleAt(server, 'delivery');
  await jobsDone(server);
  await sale.farmers[2]!.do('notify', {
    pushToken: 'ExponentPushToken[third]',
    language: 'en',
    enabled: true,
  });
  for (const proposal of [moreTime(1), moreTime(2), NEW_ROUND]) {
    await backBy(sale, [1], proposal);
    await jobsDone(server);
  }
  await backBy(sale, [2], NEW_ROUND);
  await jobsDone(server);
  expect(expo.delivered.map(({ body }) => body)).toEqual([words.proposal, words.new_round]);
});
