import { randomUUID } from 'node:crypto';
import { DAY_MS, waitEndsAtMs } from '@crop-pool/core';
import { newFarmer, saleAt, termsFrom, type ApiFarmer } from '../../dev/kit';
import { expect, test } from '../support/server';

test('deadlines must lie ahead, in order, and within 366 days', async ({ server }) => {
  const farmer = await newFarmer(server, 'Farmer 1');
  const terms = termsFrom(server.clock.nowMs());
  const create = (change: object, poolId = randomUUID()) =>
    farmer.do('create', { poolId, ...terms, deadlinesMs: { ...terms.deadlinesMs, ...change } });
  await expect(create({ seal: server.clock.nowMs() })).rejects.toThrow('deadline_past');
  await expect(create({ grading: terms.deadlinesMs.reveal })).rejects.toThrow('deadlines_out_of_order');
  await expect(create({ delivery: server.clock.nowMs() + 367 * DAY_MS })).rejects.toThrow(
    /deadline_too_far.*366/,
  );
  const poolId = randomUUID();
  expect((await create({}, poolId)).code).toMatch(/^[A-Z2-9]{6}$/);
  await expect(create({}, poolId)).rejects.toThrow('pool_id_taken');
});

test('seal ends early only once the expected number have joined and all have sealed', async ({ server }) => {
  const sale = await saleAt(server, 'seal', { kgs: [10, 20], terms: { expectedFarmers: 3 } });
  const { poolId, code } = sale;
  await sale.sealAll();
  expect((await sale.view()).stage).toBe('seal');

  const [third, fourth] = [await newFarmer(server, 'Farmer 3'), await newFarmer(server, 'Farmer 4')];
  for (const farmer of [third, fourth]) await farmer.do('join', { code });
  await third.seal(poolId, 30);
  expect((await sale.view()).stage).toBe('seal');
  await expect(third.do('leave', { poolId })).rejects.toThrow('already_sealed');

  await fourth.do('leave', { poolId });
  expect((await sale.view()).stage).toBe('reveal');
  await expect(fourth.read('invitation', { code })).rejects.toThrow('stage_closed');
  await expect(fourth.do('join', { code })).rejects.toThrow('stage_closed');
  expect(await third.do('join', { code })).toEqual({ poolId, alias: 'Farmer 3' });
});

test("the first seal stands, and the loser's opening cannot get it rejected", async ({ server }) => {
  const { farmers, poolId } = await saleAt(server, 'seal', { kgs: [1, 1] });
  const [farmer, other] = farmers as [ApiFarmer, ApiFarmer];
  const losing = await farmer.prepareSeal(poolId, 50);
  const losingOpening = farmer.openings.get(poolId)!;
  await farmer.seal(poolId, 120);
  await expect(farmer.do('seal', losing)).rejects.toThrow('already_sealed');
  await expect(farmer.reveal(poolId)).rejects.toThrow('stage_not_open');

  await other.seal(poolId, 10);
  await expect(farmer.do('reveal', losingOpening)).rejects.toThrow('no_entry');
  expect(await farmer.reveal(poolId)).toEqual({ status: 'revealed' });
  expect(await farmer.do('reveal', { ...farmer.openings.get(poolId)!, qtyKg: 150 })).toEqual({
    status: 'revealed',
  });
  expect((await farmer.view(poolId)).myEntry).toMatchObject({ status: 'revealed', qtyKg: 120 });
});

test('rejected and unrevealed entries are left out, and their farmers only watch', async ({ server }) => {
  const { farmers, poolId, terms } = await saleAt(server, 'reveal', { kgs: [10, 20, 30, 40] });
  const [first, second, tamperer, absent] = farmers as [ApiFarmer, ApiFarmer, ApiFarmer, ApiFarmer];
  await Promise.all([first.reveal(poolId), second.reveal(poolId)]);
  expect(await tamperer.do('reveal', { ...tamperer.openings.get(poolId)!, grade: 'B' })).toEqual({
    status: 'rejected',
  });
  expect(await tamperer.reveal(poolId)).toEqual({ status: 'rejected' });

  await server.jumpTo(terms.deadlinesMs.grading);
  const view = await first.view(poolId);
  expect(view.members.map(({ entryStatus }) => entryStatus)).toEqual([
    'revealed',
    'revealed',
    'rejected',
    'unrevealed',
  ]);
  expect(view).toMatchObject({ stage: 'bidding', lot: { totalKg: 30, gradeMixKg: { ungraded: 30 } } });
  expect(await absent.view(poolId)).toMatchObject({ stage: 'bidding', lot: null, buyerUrl: null });
  await expect(absent.do('vote', { poolId, bidId: null })).rejects.toThrow('not_taking_part');
});

test('a deadline puts a farmer out of the sale before their own command is checked', async ({ server }) => {
  const { farmers, poolId, terms } = await saleAt(server, 'reveal', { kgs: [10, 20, 30] });
  const [first, second, absent] = farmers as [ApiFarmer, ApiFarmer, ApiFarmer];
  await Promise.all([first.reveal(poolId), second.reveal(poolId)]);
  server.clock.jumpTo(terms.deadlinesMs.reveal);
  const moreTime = { poolId, stage: 'grading', extensionCount: 0, wanted: false } as const;
  await expect(absent.do('extend', moreTime)).rejects.toThrow('not_taking_part');
});

for (const [stage, cancelReason] of [
  ['seal', 'no_entries'],
  ['reveal', 'too_few_revealed'],
  ['grading', 'no_bid_accepted'],
  ['delivery', 'nothing_delivered'],
] as const) {
  test(`a pool left alone from ${stage} catches up to cancelled: ${cancelReason}`, async ({ server }) => {
    const sale = await saleAt(server, stage);
    server.clock.jumpTo(waitEndsAtMs(sale.terms));
    expect(await sale.view()).toMatchObject({ stage: 'cancelled', cancelReason, myShare: null });
  });
}

test('a deadline fires with nobody connected, and across a restart', async ({ server }) => {
  const farmer = await newFarmer(server, 'Farmer 1');
  const terms = termsFrom(server.clock.nowMs());
  terms.deadlinesMs.seal = server.clock.nowMs() + 2500;
  await farmer.do('create', { poolId: randomUUID(), ...terms });
  await server.stop();
  await server.start();
  await expect.poll(() => server.rows('select stage from pools')).toEqual([{ stage: 'cancelled' }]);
});
