import { HOUR_MS, MINUTE_MS } from '@crop-pool/core';
import { saleAt } from '../../dev/kit';
import { backBy, removal } from '../support/decisions';
import { expect, test } from '../support/server';
import { expectReadableByRelease } from '../upgrades/released-api';
import { sellBy } from './sell';

// A bid of 31,000 for 600 kg, less 1,000 for transport, leaves 50 a kg.
const KGS = [300, 200, 100];
const terms = { transportMinor: 1_000_00n };
const KEPT = [15_000_00n, 10_000_00n, 5_000_00n];

test('900 kg sealed for 90 is withdrawn, and buyers bid again for the crop that exists', async ({
  server,
}) => {
  const sale = await saleAt(server, 'bidding', { kgs: [...KGS, 900], terms });
  const { poolId } = sale;
  const mistaken = sale.farmers[3]!;
  const { bidId } = await sale.bid(76_000_00n);
  await sale.farmers[0]!.do('vote', { poolId, bidId });
  await mistaken.do('withdrawEntry', { poolId, entryId: mistaken.openings.get(poolId)!.entryId });

  expect(await sale.view()).toMatchObject({
    lot: { totalKg: 600 },
    bids: [{ status: 'lapsed' }],
    myVoteBidId: null,
  });
  expect(await mistaken.view(poolId)).toMatchObject({
    myEntry: { status: 'withdrawn', withdrawnReason: 'by_owner' },
    bids: [],
  });
  await expectReadableByRelease(mistaken, poolId);
  expect(await sellBy(sale, [1, 2, 3], 31_000_00n)).toEqual(KEPT);
});

test('a child safety report still counts if its sender has been removed by the time it arrives', async ({
  server,
}) => {
  const sale = await saleAt(server, 'grading', { kgs: [...KGS, 900], terms });
  const { poolId } = sale;
  const reporter = sale.farmers[3]!;
  const { sackId } = (await reporter.view(poolId)).mySacks[0]!;
  await backBy(sale, [1, 2], removal(4));
  await expect(reporter.do('grade', { poolId, sackId, scores: [1, 1, 1] })).rejects.toThrow(
    'removed_from_pool',
  );

  await reporter.do('report', { poolId, sackId, kind: 'child_safety', note: '' });
  expect(await server.rows('select photo_state from entries where sack_id = $1', sackId)).toEqual([
    { photo_state: 'hidden' },
  ]);
});

test('an entry withdrawn during grading is waited for by nobody, and costs its graders nothing', async ({
  server,
}) => {
  const sale = await saleAt(server, 'grading', { kgs: [...KGS, 900], terms });
  const { poolId } = sale;
  const mistaken = sale.farmers[3]!;
  await sale.farmers[0]!.gradeAll(poolId);
  await mistaken.do('withdrawEntry', { poolId, entryId: mistaken.openings.get(poolId)!.entryId });
  for (const at of [1, 2]) await sale.farmers[at]!.gradeAll(poolId);
  expect(await sellBy(sale, [1, 2, 3], 31_000_00n)).toEqual(KEPT);
});

test('an entry cannot be withdrawn once a bid is accepted', async ({ server }) => {
  const { poolId, farmers } = await saleAt(server, 'delivery');
  const { entryId } = farmers[0]!.openings.get(poolId)!;
  await expect(farmers[0]!.do('withdrawEntry', { poolId, entryId })).rejects.toThrow('stage_closed');
});

test('a 1 kg member deletes their data just before bidding closes, and the rest get 48 hours', async ({
  server,
}) => {
  const sale = await saleAt(server, 'bidding', { kgs: [...KGS, 1], terms });
  const { bidding, delivery } = sale.terms.deadlinesMs;
  await sale.bid(31_050_00n);
  await server.jumpTo(bidding - MINUTE_MS);
  await sale.farmers[3]!.do('erase', {});

  const { deadlinesMs } = await sale.view();
  expect((deadlinesMs.bidding - bidding) / HOUR_MS).toBeCloseTo(48, 1);
  expect(deadlinesMs.delivery - deadlinesMs.bidding).toBe(delivery - bidding);
  await server.jumpTo(bidding + 47 * HOUR_MS);
  expect(await sellBy(sale, [1, 2, 3], 31_000_00n)).toEqual(KEPT);
});
