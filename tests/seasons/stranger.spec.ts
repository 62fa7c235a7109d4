import { DAY_MS, photoPath, type Stage } from '@crop-pool/core';
import { saleAt } from '../../dev/kit';
import { backBy, NEW_ROUND, removal } from '../support/decisions';
import { expect, test, type TestServer } from '../support/server';
import { expectReadableByRelease } from '../upgrades/released-api';
import { sellBy } from './sell';

// Five farmers have 875 kg. A bid of 87,500, less 3,500 for transport, leaves them 96 a kg.
const FIVE = [1, 2, 3, 4, 5];
const STRANGER = 6;
const FAIR_BID = 87_500_00n;
const KEPT = [9_600_00n, 14_400_00n, 16_800_00n, 19_200_00n, 24_000_00n];

async function saleWithStranger(server: TestServer, stage: Stage) {
  const kgs = [100, 150, 175, 200, 250, 100_000];
  const sale = await saleAt(server, stage, { kgs, terms: { transportMinor: 3_500_00n } });
  return { sale, poolId: sale.poolId, stranger: sale.farmers[STRANGER - 1]! };
}

async function soldByStranger(server: TestServer, earlyBackers: number[] = []) {
  const { sale, poolId, stranger } = await saleWithStranger(server, 'bidding');
  const fair = await sale.bid(FAIR_BID);
  for (const farmer of sale.farmers.slice(0, 5)) await farmer.do('vote', { poolId, bidId: fair.bidId });
  await backBy(sale, earlyBackers, removal(STRANGER));
  const { bidId } = await sale.bid(40_000_00n);
  expect(await stranger.do('vote', { poolId, bidId })).toMatchObject({ accepted: true });
  return { sale, poolId, stranger };
}

test('a stranger with 100,000 kg is removed before voting, and the five sell for 87,500', async ({
  server,
}) => {
  const { sale, poolId, stranger } = await saleWithStranger(server, 'bidding');
  const { bidId } = await sale.bid(40_000_00n);
  await backBy(sale, [1, 2, 3], removal(STRANGER));
  expect((await sale.view()).lot!.totalKg).toBe(100_875);
  await backBy(sale, [4], removal(STRANGER));

  await expect(stranger.do('vote', { poolId, bidId })).rejects.toThrow('removed_from_pool');
  expect(await stranger.view(poolId)).toMatchObject({
    myEntry: { status: 'withdrawn', withdrawnReason: 'removed' },
    members: [{ seat: STRANGER, removed: true }],
    bids: [],
    buyerUrl: null,
  });
  await expectReadableByRelease(stranger, poolId);
  expect(await sale.view()).toMatchObject({ round: 1, lot: { totalKg: 875 }, bids: [{ status: 'lapsed' }] });
  expect(await sellBy(sale, FIVE, FAIR_BID)).toEqual(KEPT);
});

test('a stranger who accepts 40,000 to outrun their removal is still removed, and bidding opens again', async ({
  server,
}) => {
  const { sale } = await soldByStranger(server, [1, 2, 3]);
  await backBy(sale, [4], removal(STRANGER));
  expect(await sale.view()).toMatchObject({
    round: 2,
    stage: 'bidding',
    sale: null,
    bids: [],
    myShare: null,
  });
  expect(await sellBy(sale, FIVE, FAIR_BID)).toEqual(KEPT);
});

test("a stranger cannot end the time for removals by confirming a farmer's weight", async ({ server }) => {
  const { sale, poolId, stranger } = await soldByStranger(server);
  await sale.farmers[0]!.do('delivery', { poolId, deliveredKg: 100 });
  await stranger.do('confirm', { poolId, seat: 1, deliveredKg: 100, typed: true });
  await expect(sale.farmers[1]!.back(poolId, removal(1))).rejects.toThrow('proposal_closed');
  await backBy(sale, [1, 2, 3, 4], removal(STRANGER));
  expect(await sellBy(sale, FIVE, FAIR_BID)).toEqual(KEPT);
});

test('a stranger cannot escape by deleting their data after accepting', async ({ server }) => {
  const { sale, stranger } = await soldByStranger(server, [1]);
  await stranger.do('erase', {});
  await backBy(sale, [2, 3, 4], removal(STRANGER));
  expect(await sellBy(sale, FIVE, FAIR_BID)).toEqual(KEPT);
  expect(await server.rows('select from members where farmer_id = $1', stranger.farmerId)).toEqual([]);
});

test('a stranger cannot end the sale by never voting', async ({ server }) => {
  const { sale } = await saleWithStranger(server, 'bidding');
  await server.jumpTo(sale.terms.deadlinesMs.bidding + DAY_MS);
  await backBy(sale, FIVE, NEW_ROUND);
  expect(await sale.view()).toMatchObject({ stage: 'cancelled', proposals: [{ heads: 5 }] });
  // Without the stranger's kg, the backing already given is enough.
  await backBy(sale, [1, 2, 3, 4], removal(STRANGER));
  expect(await sellBy(sale, FIVE, FAIR_BID)).toEqual(KEPT);
});

test('a bid that those who remain voted for stands, and is shared among them', async ({ server }) => {
  const sale = await saleAt(server, 'delivery', { kgs: [300, 100, 100, 200], bidMinor: 51_000n });
  await backBy(sale, [1, 2], removal(4));
  for (const at of [0, 1]) await sale.deliver(at);
  await sale.farmers[2]!.do('delivery', { poolId: sale.poolId, deliveredKg: 100 });
  await sale.farmers[0]!.do('confirm', { poolId: sale.poolId, seat: 3, deliveredKg: 100, typed: false });
  expect(await sale.view()).toMatchObject({ round: 1, stage: 'settled', myShare: { keptMinor: 30_000n } });
});

test('a weight that only a removed member confirmed must be confirmed again', async ({ server }) => {
  const sale = await saleAt(server, 'delivery', { kgs: [500, 100, 100, 100] });
  const { poolId, farmers } = sale;
  await farmers[2]!.do('delivery', { poolId, deliveredKg: 9000 });
  await farmers[3]!.do('confirm', { poolId, seat: 3, deliveredKg: 9000, typed: true });
  await backBy(sale, [1, 2], removal(4));
  expect(await sale.view()).toMatchObject({
    round: 1,
    myShare: { totalKg: 700 },
    members: [{}, {}, { recordedKg: 9000, confirmedKg: null }, {}],
  });
});

test('a weight that a second neighbour confirms too ends the time for removals', async ({ server }) => {
  const { poolId, farmers } = await saleAt(server, 'delivery');
  await farmers[0]!.do('delivery', { poolId, deliveredKg: 100 });
  for (const farmer of farmers.slice(1))
    await farmer.do('confirm', { poolId, seat: 1, deliveredKg: 100, typed: true });
  await expect(farmers[0]!.back(poolId, removal(2))).rejects.toThrow('proposal_closed');
});

test('a weight that two neighbours confirmed ahead of its record ends the time for removals', async ({
  server,
}) => {
  const { poolId, farmers } = await saleAt(server, 'delivery');
  for (const farmer of farmers.slice(1))
    await farmer.do('confirm', { poolId, seat: 1, deliveredKg: 100, typed: true });
  await farmers[0]!.do('delivery', { poolId, deliveredKg: 100 });
  await expect(farmers[0]!.back(poolId, removal(2))).rejects.toThrow('proposal_closed');
});

test('a removal while every other weight stands at 0 kg leaves the sheet right', async ({ server }) => {
  const sale = await saleAt(server, 'delivery', { kgs: [500, 100, 100] });
  const { poolId, farmers } = sale;
  for (const [at, farmer] of farmers.slice(0, 2).entries()) {
    await farmer.do('delivery', { poolId, deliveredKg: 0 });
    await farmer.do('confirm', { poolId, seat: 2 - at, deliveredKg: 0, typed: true });
  }
  await farmers[0]!.do('delivery', { poolId, deliveredKg: 500 });
  await backBy(sale, [1, 2], removal(3));
  expect((await sale.view()).seatsInTieOrder.toSorted()).toEqual([1, 2]);
});

test('a removed member can no longer fetch the photos that they were given to grade', async ({ server }) => {
  const { sale, poolId, stranger } = await saleWithStranger(server, 'grading');
  const path = photoPath(poolId, (await stranger.view(poolId)).assignedSackIds[0]!, 'list');
  expect((await stranger.fetch(path)).status).toBe(200);
  await backBy(sale, [1, 2, 3, 4], removal(STRANGER));
  expect((await stranger.fetch(path)).status).toBe(404);
});
