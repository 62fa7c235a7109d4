import { NEW_ROUND } from '../support/decisions';
import { expectPaidExactly, finishSale } from './finish-sale';
import { stored } from './stored-data';
import { expect, test } from './upgraded';

test('a pool that 0.1.0 cancelled for want of a bid is sold in a second round', async ({
  farmers,
  phone,
}) => {
  const sale = stored.pools.cancelled!;
  for (const farmer of [2, 3, 7]) await farmers[farmer]!.back(sale.id, NEW_ROUND);
  phone.link.mend();
  await finishSale(sale, farmers, phone);
  await expectPaidExactly(sale, farmers);
  expect(phone.pool(sale.id).view).toMatchObject({ round: 2, stage: 'settled' });
});
