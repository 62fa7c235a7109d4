import { DAY_MS, LIMITS, MINUTE_MS } from '@crop-pool/core';
import { migrate } from '@crop-pool/server';
import { saleAt } from '../../dev/kit';
import { backBy, moreTime, NEW_ROUND } from '../support/decisions';
import { expect, test } from '../support/server';
import { sellBy } from './sell';

// A bid of 52,000 for 1,000 kg, less 2,000 for transport, leaves 50 a kg.
const POOL = { kgs: [400, 300, 200, 100], bidMinor: 60_000_00n, terms: { transportMinor: 2_000_00n } };
const ALL = [1, 2, 3, 4];
const SECOND_BID = 52_000_00n;
const KEPT = [20_000_00n, 15_000_00n, 10_000_00n, 5_000_00n];

test('the buyer never comes: the farmers look for another while they wait', async ({ server }) => {
  const sale = await saleAt(server, 'delivery', POOL);
  await backBy(sale, [1], NEW_ROUND);
  await sale.deliver(0, 390);
  await server.jumpTo(sale.terms.deadlinesMs.delivery + DAY_MS);
  await backBy(sale, [2, 3], NEW_ROUND);

  const view = await sale.view();
  expect(view).toMatchObject({
    round: 2,
    stage: 'bidding',
    graceEndsAtMs: null,
    myVoteBidId: null,
    bids: [],
  });
  expect(view.members[0]).toMatchObject({ revealedKg: 400, recordedKg: null, confirmedKg: null });
  expect((view.deadlinesMs.bidding - server.clock.nowMs()) / DAY_MS).toBeCloseTo(7, 1);
  expect(await sellBy(sale, ALL, SECOND_BID)).toEqual(KEPT);
});

test('the buyer never comes, and the pool is cancelled before enough have agreed', async ({ server }) => {
  const sale = await saleAt(server, 'delivery', POOL);
  await backBy(sale, [1, 2], NEW_ROUND);
  await server.jumpTo(sale.terms.deadlinesMs.delivery + 8 * DAY_MS);
  expect((await sale.view()).cancelReason).toBe('nothing_delivered');
  await backBy(sale, [4], NEW_ROUND);
  expect(await sellBy(sale, ALL, SECOND_BID)).toEqual(KEPT);
});

test('weighing settled a sale that never happened: a new round undoes it, and its payout', async ({
  server,
}) => {
  const sale = await saleAt(server, 'delivery', POOL);
  await backBy(sale, [1, 2], NEW_ROUND);
  await sale.advanceTo('settled');
  expect((await sale.view()).proposals).toEqual([]);
  await backBy(sale, ALL, {
    kind: 'payout',
    receivedMinor: 9_000_00n,
    transportMinor: 0n,
    cashUnitMinor: 1n,
  });
  await backBy(sale, [1, 2, 3], NEW_ROUND);

  expect(await sellBy(sale, ALL, SECOND_BID)).toEqual(KEPT);
  expect(
    await server.rows(`select round, amount_minor from bids where status = 'accepted' order by id`),
  ).toEqual([
    { round: 1, amount_minor: POOL.bidMinor },
    { round: 2, amount_minor: SECOND_BID },
  ]);
});

test('no bid is good enough: one more week takes one ask each', async ({ server }) => {
  const sale = await saleAt(server, 'bidding', POOL);
  await sale.bid(20_000_00n);
  await backBy(sale, [2, 3, 4], moreTime(7));
  await server.jumpTo(sale.terms.deadlinesMs.bidding + 7 * DAY_MS - 10 * MINUTE_MS);
  expect(await sellBy(sale, ALL, SECOND_BID)).toEqual(KEPT);
});

test('no bid was good enough: a cancelled pool can try again for 30 days', async ({ server }) => {
  const [sale, late] = [await saleAt(server, 'bidding', POOL), await saleAt(server, 'bidding', POOL)];
  await server.jumpTo(late.terms.deadlinesMs.bidding);
  await server.jumpTo(late.terms.deadlinesMs.bidding + 29 * DAY_MS);
  await backBy(late, [1, 2], NEW_ROUND);
  await backBy(sale, [2, 3, 4], NEW_ROUND);
  expect(await sellBy(sale, ALL, SECOND_BID)).toEqual(KEPT);

  await server.jumpTo((await late.view()).endedAtMs! + 30 * DAY_MS);
  await expect(backBy(late, [3], NEW_ROUND)).rejects.toThrow('proposal_closed');
  expect(await late.view()).toMatchObject({ stage: 'cancelled', proposals: [] });
});

test('a farmer who deleted their data has no say, and a new round withdraws their entry', async ({
  server,
}) => {
  const sale = await saleAt(server, 'delivery', { ...POOL, kgs: [...POOL.kgs, 5000] });
  await sale.farmers[4]!.do('erase', {});
  await backBy(sale, [1, 2, 3], NEW_ROUND);
  expect((await sale.view()).lot!.totalKg).toBe(1000);
  expect(await sellBy(sale, ALL, SECOND_BID)).toEqual(KEPT);
});

test('the tenth round is the last', async ({ server }) => {
  const sale = await saleAt(server, 'delivery', { kgs: [60, 40] });
  for (let round = 2; round <= LIMITS.rounds; round++) {
    await backBy(sale, [1, 2], NEW_ROUND);
    await sale.advanceTo('delivery');
  }
  await expect(backBy(sale, [1], NEW_ROUND)).rejects.toThrow('proposal_closed');
  expect(await sale.view()).toMatchObject({ round: 10, stage: 'delivery' });
});

test('after a restore, a vote queued in a round that was lost cannot land on a new bid', async ({
  server,
}) => {
  const sale = await saleAt(server, 'delivery', POOL);
  await server.rows('delete from restore_marker');
  await migrate(server.db);
  await backBy(sale, [1, 2, 3], NEW_ROUND);
  await sale.bid(20_000_00n);
  await expect(sale.farmers[0]!.do('vote', { poolId: sale.poolId, bidId: 2 })).rejects.toThrow('bid_closed');
});
