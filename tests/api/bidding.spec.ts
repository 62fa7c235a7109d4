import { HOUR_MS, LIMITS } from '@crop-pool/core';
import { saleAt, type Sale } from '../../dev/kit';
import { expect, test } from '../support/server';

const vote = (sale: Sale, at: number, bidId: number | null) =>
  sale.farmers[at]!.do('vote', { poolId: sale.poolId, bidId });
const board = async (sale: Sale) =>
  (await sale.view()).bids.map((bid) => [bid.status, bid.votedKg, bid.votedHeads]);

test('a vote can move and be taken back, and exactly half is not a majority', async ({ server }) => {
  const sale = await saleAt(server, 'bidding', { kgs: [100, 99, 1] });
  await sale.bid(50_000n);
  const { receiptToken } = await sale.bid(60_000n);

  expect(await vote(sale, 0, 1)).toEqual({ accepted: false });
  await vote(sale, 0, 1);
  expect(await board(sale)).toEqual([
    ['open', 100, 1],
    ['open', 0, 0],
  ]);
  await vote(sale, 0, null);
  await vote(sale, 1, 1);
  await vote(sale, 2, 1);
  await vote(sale, 0, 2);
  expect(await board(sale)).toEqual([
    ['open', 100, 2],
    ['open', 100, 1],
  ]);

  expect(await vote(sale, 2, 2)).toEqual({ accepted: true });
  expect(await board(sale)).toEqual([
    ['passed_over', 0, 0],
    ['accepted', 101, 2],
  ]);
  expect(await sale.view()).toMatchObject({
    stage: 'delivery',
    sale: { bidId: 2 },
    myShare: { version: 1, provisional: true },
  });
  await expect(sale.buyer.do('withdraw', { receiptToken })).rejects.toThrow('stage_closed');
});

test('replacing, withdrawing and expiry each release the votes', async ({ server }) => {
  const sale = await saleAt(server, 'bidding');
  const offer = { amountMinor: 90_000n, label: 'Buyer 1', validHours: 1 };
  const { receiptToken } = await sale.buyer.do('bid', offer);
  await vote(sale, 0, 1);
  expect(await sale.buyer.do('bid', { ...offer, amountMinor: 2000n, receiptToken })).toEqual({
    receiptToken,
  });
  expect((await sale.view()).myVoteBidId).toBeNull();
  await expect(vote(sale, 1, 1)).rejects.toThrow('bid_closed');

  await vote(sale, 0, 2);
  await sale.buyer.do('withdraw', { receiptToken });
  await expect(sale.buyer.do('withdraw', { receiptToken })).rejects.toThrow('bid_closed');

  await sale.buyer.do('bid', { ...offer, receiptToken });
  await sale.buyer.do('bid', { ...offer, validHours: 2 });
  await vote(sale, 0, 3);
  await vote(sale, 1, 4);
  server.clock.jumpTo(server.clock.nowMs() + HOUR_MS);
  await expect(vote(sale, 1, 3)).rejects.toThrow('bid_closed');
  expect(await board(sale)).toEqual([
    ['withdrawn', 0, 0],
    ['withdrawn', 0, 0],
    ['expired', 0, 0],
    ['open', 100, 1],
  ]);

  await vote(sale, 0, 4);
  await server.jumpTo(server.clock.nowMs() + 2 * HOUR_MS);
  expect((await board(sale))[3]).toEqual(['accepted', 200, 2]);
});

test('a bid that does not cover premium and transport is listed and takes no votes', async ({ server }) => {
  const sale = await saleAt(server, 'bidding', { terms: { transportMinor: 901n } });
  await sale.bid(1000n);
  await expect(vote(sale, 0, 1)).rejects.toThrow('bid_too_low');
  expect(await board(sale)).toEqual([['open', 0, 0]]);
});

test("a receipt from another pool, another lot's weight and too large an amount are refused", async ({
  server,
}) => {
  const [sale, other] = [await saleAt(server, 'bidding'), await saleAt(server, 'bidding')];
  const { receiptToken } = await other.bid();
  const offer = { amountMinor: LIMITS.amountMinor, label: 'Buyer 1', validHours: 1 };
  await expect(sale.buyer.do('bid', { ...offer, receiptToken })).rejects.toThrow('unknown_receipt');
  await expect(sale.buyer.do('withdraw', { receiptToken })).rejects.toThrow('unknown_receipt');
  await expect(sale.buyer.do('bid', { ...offer, lotKg: 400 })).rejects.toThrow('lot_changed');
  await expect(sale.bid(LIMITS.amountMinor + 1n)).rejects.toThrow(
    /invalid_request.*amountMinor.*1000000000000000/,
  );

  await sale.buyer.do('bid', { ...offer, lotKg: 300 });
  await sale.accept(1);
  const views = await Promise.all(sale.farmers.map((farmer) => farmer.view(sale.poolId)));
  expect(views.reduce((sum, view) => sum + view.myShare!.totalMinor, 0n)).toBe(LIMITS.amountMinor);
});

test('neither a watcher nor a buyer can count the bids', async ({ server }) => {
  const sale = await saleAt(server, 'reveal');
  const { poolId, farmers, terms } = sale;
  const watcher = farmers[2]!;
  for (const farmer of farmers.slice(0, 2)) await farmer.reveal(poolId);
  server.clock.jumpTo(terms.deadlinesMs.grading);
  // The list applies the deadlines that have passed, as any read does.
  const { version } = (await watcher.read('pools', {})).pools[0]!;
  expect(await watcher.view(poolId)).toMatchObject({ stage: 'bidding', version });

  const probe = () =>
    Promise.all([0, 1, 2].map((step) => watcher.read('pool', { poolId, since: version + step })));
  const before = await probe();
  const placed = await sale.buyer.send('bid', { amountMinor: 100_001n, label: 'Buyer 1', validHours: 24 });
  expect(Object.keys(placed.body.result)).toEqual(['receiptToken']);
  expect(await probe()).toEqual(before);
});
