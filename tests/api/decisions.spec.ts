import { backingInput } from '@crop-pool/client';
import { DAY_MS } from '@crop-pool/core';
import { newFarmer, saleAt } from '../../dev/kit';
import { backBy, moreTime, NEW_ROUND, removal } from '../support/decisions';
import { expect, test } from '../support/server';
import { expectReadableByRelease } from '../upgrades/released-api';

const payout = (receivedMinor: bigint) =>
  ({ kind: 'payout', receivedMinor, transportMinor: 0n, cashUnitMinor: 1n }) as const;

test('equal proposals are one, a farmer backs one figure, and over half of the heads move the deadlines', async ({
  server,
}) => {
  const sale = await saleAt(server, 'grading', { kgs: [900, 1, 1, 1] });
  await backBy(sale, [1, 1, 2], moreTime(3));
  await backBy(sale, [2, 3], moreTime(5));
  await sale.farmers[2]!.back(sale.poolId, moreTime(14), false);
  await backBy(sale, [4], moreTime(5));
  expect((await sale.view()).proposals).toEqual([
    { proposal: moreTime(5), heads: 2, mine: false },
    { proposal: moreTime(3), heads: 1, mine: true },
  ]);

  await backBy(sale, [3], moreTime(5));
  const { reveal, grading, delivery } = sale.terms.deadlinesMs;
  expect(await sale.view()).toMatchObject({
    deadlinesMs: { reveal, grading: grading + 5 * DAY_MS, delivery: delivery + 5 * DAY_MS },
    proposals: [],
    decisions: [{ proposal: moreTime(5) }],
  });
});

test('a round gains 60 days at most, the wait included, and a new round starts afresh', async ({
  server,
}) => {
  const sale = await saleAt(server, 'delivery');
  for (let times = 0; times < 3; times++) await backBy(sale, [1, 2], moreTime(14));
  await server.jumpTo((await sale.view()).deadlinesMs.delivery);
  const { graceEndsAtMs } = await sale.view();
  await backBy(sale, [1, 2], moreTime(14));
  await server.jumpTo(graceEndsAtMs! + 13 * DAY_MS);
  await expect(backBy(sale, [1], moreTime(5))).rejects.toThrow(/no_more_extensions.*60/);
  await backBy(sale, [1, 2], moreTime(4));
  expect((await sale.view()).graceEndsAtMs).toBe(graceEndsAtMs! + 18 * DAY_MS);

  await backBy(sale, [1, 2], NEW_ROUND);
  await backBy(sale, [1, 2], moreTime(14));
  expect(await sale.view()).toMatchObject({ round: 2, addedDays: 14 });
});

test('`extend` backs one more day, and no answer shows who else did', async ({ server }) => {
  const sale = await saleAt(server, 'bidding', { kgs: [10, 20, 30, 40, 50] });
  const { poolId, farmers } = sale;
  const { version: since } = await sale.view();
  const ask = { poolId, stage: 'bidding', extensionCount: 0, wanted: true } as const;
  await farmers[1]!.do('extend', ask);

  const changes = await farmers[0]!.read('pool', { poolId, since });
  expect([changes.members, changes.proposals]).toEqual([
    [],
    [{ proposal: moreTime(1), heads: 1, mine: false }],
  ]);
  expect((await sale.view()).members.filter(({ wantsMoreTime }) => wantsMoreTime)).toEqual([]);
  expect((await farmers[1]!.read('pool', { poolId, since })).members).toMatchObject([
    { seat: 2, wantsMoreTime: true },
  ]);
  await farmers[1]!.do('extend', { ...ask, wanted: false });
  expect(await farmers[1]!.read('pool', { poolId, since: changes.version })).toMatchObject({
    members: [{ seat: 2, wantsMoreTime: false }],
    proposals: [],
  });
  await expect(farmers[1]!.do('extend', { ...ask, stage: 'reveal' })).rejects.toThrow('stage_closed');
});

test('a backing that arrives after the others have won it is not refused, and starts nothing', async ({
  server,
}) => {
  const sale = await saleAt(server, 'delivery', { kgs: [300, 300, 300, 100, 100] });
  for (const proposal of [moreTime(2), removal(5), payout(70_000n), NEW_ROUND]) {
    const queuedOffline = backingInput(await sale.view(), proposal);
    await backBy(sale, [1, 2, 3], proposal);
    await sale.farmers[3]!.do('back', queuedOffline);
    const { proposals, decisions } = await sale.view();
    expect([proposals, decisions.at(-1)!.proposal]).toEqual([[], proposal]);
  }
});

test('a proposal lapses with its state or round, and a late backing for it is refused', async ({
  server,
}) => {
  const sale = await saleAt(server, 'bidding');
  const late = sale.farmers[2]!;
  const inBidding = await sale.view();
  await backBy(sale, [1], moreTime(2));
  await sale.advanceTo('delivery');
  await expect(late.do('back', backingInput(inBidding, moreTime(2)))).rejects.toThrow('stage_closed');

  const inDelivery = await sale.view();
  expect(inDelivery.proposals).toEqual([]);
  await backBy(sale, [1, 2], payout(70_000n));
  await backBy(sale, [1, 2], payout(80_000n));
  await expect(late.do('back', backingInput(inDelivery, payout(70_000n)))).rejects.toThrow('proposal_closed');

  await backBy(sale, [1], removal(2));
  await backBy(sale, [1, 2], NEW_ROUND);
  await expect(late.do('back', backingInput(inDelivery, removal(2)))).rejects.toThrow('round_over');
  expect((await sale.view()).proposals).toEqual([]);
});

test('backing is counted again when heads drop out, but one farmer never decides before acceptance', async ({
  server,
}) => {
  const sale = await saleAt(server, 'seal', { kgs: [1, 1, 1, 1] });
  const { poolId, farmers } = sale;
  await backBy(sale, [1, 2], moreTime(2));
  await farmers[3]!.do('leave', { poolId });
  expect((await sale.view()).addedDays).toBe(2);

  await farmers[2]!.back(poolId, moreTime(3));
  await farmers[2]!.do('erase', {});
  await farmers[0]!.back(poolId, moreTime(3));
  await farmers[1]!.do('leave', { poolId });
  expect(await sale.view()).toMatchObject({ addedDays: 2, proposals: [{ heads: 1 }] });
});

test('the one farmer left after acceptance agrees the payout alone', async ({ server }) => {
  const sale = await saleAt(server, 'settled', { kgs: [10, 90] });
  await backBy(sale, [1], payout(70_000n));
  expect((await sale.view()).payoutCount).toBe(0);
  await sale.farmers[1]!.do('erase', {});
  expect((await sale.view()).payoutCount).toBe(1);
});

test('a removal during seal changes the code, hides it from the removed, and bars them', async ({
  server,
}) => {
  const sale = await saleAt(server, 'seal');
  const { poolId, code } = sale;
  const removed = sale.farmers[2]!;
  await removed.seal(poolId, 100_000);
  await expect(removed.back(poolId, removal(3))).rejects.toThrow('proposal_closed');
  await backBy(sale, [1, 2], removal(3));

  const newCode = (await sale.view()).code;
  const seen = (await removed.ask('pool', { poolId })).body;
  expect(seen).toMatchObject({ base: { code }, members: [{ removed: true }] });
  expect(JSON.stringify(seen)).not.toContain(newCode);
  await expectReadableByRelease(removed, poolId);
  await expect(removed.do('leave', { poolId })).rejects.toThrow('removed_from_pool');
  await expect(removed.seal(poolId, 5)).rejects.toThrow('removed_from_pool');
  await expect(removed.do('join', { code: newCode })).rejects.toThrow('removed_from_pool');

  const newcomer = await newFarmer(server, 'Farmer 4');
  await expect(newcomer.do('join', { code })).rejects.toThrow('unknown_code');
  await newcomer.do('join', { code: newCode });
  for (const farmer of [sale.farmers[0]!, sale.farmers[1]!, newcomer]) await farmer.seal(poolId, 50);
  expect((await sale.view()).stage).toBe('reveal');
});

test('a pool that everyone has left is no longer offered by its code', async ({ server }) => {
  const { poolId, code, farmers } = await saleAt(server, 'seal', { kgs: [10] });
  const farmer = farmers[0]!;
  await farmer.seal(poolId, 10);
  await farmer.do('withdrawEntry', { poolId, entryId: farmer.openings.get(poolId)!.entryId });
  await farmer.do('leave', { poolId });
  await expect(farmer.read('invitation', { code })).rejects.toThrow('unknown_code');
  await expect(farmer.do('join', { code })).rejects.toThrow('unknown_code');
});

test('one member cannot fill the others’ phones with proposals', async ({ server }) => {
  const sale = await saleAt(server, 'seal', { kgs: [1, 1, 1, 1, 1, 1, 1] });
  for (const seat of [2, 3, 4, 5, 6]) await backBy(sale, [1], removal(seat));
  await expect(backBy(sale, [1], removal(7))).rejects.toThrow(/too_many_proposals.*5/);
  await backBy(sale, [2, 1], removal(7));
  expect((await sale.view()).proposals[0]).toEqual({ proposal: removal(7), heads: 2, mine: true });
});

test('a member who is out of the sale has no say, and sees neither proposals nor an agreed payout', async ({
  server,
}) => {
  const sale = await saleAt(server, 'bidding');
  const { poolId } = sale;
  const watcher = sale.farmers[2]!;
  await watcher.do('withdrawEntry', { poolId, entryId: watcher.openings.get(poolId)!.entryId });
  await sale.advanceTo('delivery');
  await backBy(sale, [1, 2], payout(70_000n));
  await backBy(sale, [1], payout(80_000n));
  expect(await watcher.view(poolId)).toMatchObject({ proposals: [], decisions: [] });
  await expect(watcher.back(poolId, payout(80_000n))).rejects.toThrow('not_taking_part');
});
