import { LIMITS } from '@crop-pool/core';
import pMap from 'p-map';
import { saleAt } from '../../dev/kit';
import { expect, test } from '../support/server';
import { expectReadableByRelease } from '../upgrades/released-api';

test('1,000 bids of 0.01 neither push a real bid out nor keep one from being placed', async ({ server }) => {
  test.slow();
  // With no transport to cover, even 0.01 could be accepted, so being too low does not mark the flood out.
  const sale = await saleAt(server, 'bidding', { kgs: [500, 300, 200], terms: { transportMinor: 0n } });
  const { poolId, farmers, buyer } = sale;
  const early = await sale.bid(8_750_000n, 'Early');
  const flood = await pMap(
    Array(LIMITS.openBids).keys(),
    (at) => {
      const headers = { 'x-forwarded-for': `127.1.${at >> 8}.${at & 255}` };
      return Object.assign(buyer.via(server.url), { headers }).do('bid', {
        amountMinor: 1n,
        label: 'Flood',
        validHours: 720,
      });
    },
    { concurrency: 4 },
  );
  const late = await sale.bid(8_000_000n, 'Late');
  await buyer.bid(8_100_000n, { label: 'Late', receiptToken: late.receiptToken });

  const open = (await sale.view()).bids.filter(({ status }) => status === 'open');
  expect(open).toHaveLength(LIMITS.openBids);
  expect(open.map(({ amountMinor }) => amountMinor).filter((amount) => amount > 1n)).toEqual([
    8_750_000n,
    8_100_000n,
  ]);
  const pushedOut = await server.rows("select receipt_token from bids where end_reason = 'pushed_out'");
  expect(pushedOut).toHaveLength(flood.length + 2 - LIMITS.openBids);
  const receipt = await fetch(`${sale.buyerUrl}/r/${pushedOut[0].receipt_token}`);
  expect(await receipt.text()).toMatch(/made room for a newer one.*Bid again/);
  await expectReadableByRelease(farmers[0]!, poolId);

  await sale.accept(early.bidId);
  await sale.advanceTo('settled');
  const views = await Promise.all(farmers.map((farmer) => farmer.view(poolId)));
  expect(views.map(({ myShare }) => myShare!.keptMinor)).toEqual([4_375_000n, 2_625_000n, 1_750_000n]);
});
