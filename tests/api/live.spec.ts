import { applyPoolUpdate, CLOSE_CODES, HOUR_MS, type PoolView } from '@crop-pool/core';
import { newFarmer, saleAt, type ApiFarmer } from '../../dev/kit';
import { expect, test } from '../support/server';
import { subscribe } from '../support/socket';

test('sellers hear of bids, votes and stages; a watcher hears of stages alone', async ({ server }) => {
  const sale = await saleAt(server, 'reveal');
  const { poolId } = sale;
  const [first, second, watcher] = sale.farmers as [ApiFarmer, ApiFarmer, ApiFarmer];
  await watcher.do('reveal', { ...watcher.openings.get(poolId)!, qtyKg: 1 });
  // Announcements go in batches, so the last of the set-up's could reach these sockets.
  await server.built.services.announcer.drained();
  const [seller, watching] = [await subscribe(first, poolId), await subscribe(watcher, poolId)];
  const step = async (action: Promise<unknown>) => {
    await action;
    await seller.reaches((await sale.view()).version);
  };
  await step(first.reveal(poolId));
  await step(second.reveal(poolId));
  await second.gradeAll(poolId);
  await step(first.gradeAll(poolId));
  const atBidding = await watcher.view(poolId);
  await step(sale.bid());
  await step(first.do('vote', { poolId, bidId: 1 }));
  expect(await watcher.view(poolId)).toEqual(atBidding);
  await step(second.do('vote', { poolId, bidId: 1 }));

  const { version } = await sale.view();
  await watching.reaches(version);
  expect(seller.types()).toEqual([
    'subscribed',
    'pool-changed',
    'stage-changed',
    'stage-changed',
    'bid-created',
    'vote-changed',
    'stage-changed',
  ]);
  expect(watching.types()).toEqual([
    'subscribed',
    'pool-changed',
    'stage-changed',
    'stage-changed',
    'stage-changed',
  ]);
  expect(seller.messages.at(-1)).toEqual({ type: 'stage-changed', poolId, version });
});

test('a new key is announced only when some entry could use another neighbour', async ({ server }) => {
  const { farmers, poolId, view } = await saleAt(server, 'seal');
  const { announcer } = server.built.services;
  await announcer.drained();
  const socket = await subscribe(farmers[0]!, poolId);
  const key = { poolId, openingKey: '1'.repeat(64) };
  const { version } = await view();
  for (const step of [
    () => farmers[1]!.do('publishKey', key),
    () => farmers[0]!.seal(poolId, 100),
    () => farmers[2]!.do('publishKey', key),
  ]) {
    await step();
    await announcer.drained();
  }
  await socket.reaches(version + 3);
  expect(socket.messages).toMatchObject([0, 2, 3].map((gain) => ({ version: version + gain })));
});

test('a socket ends with its membership, its token or its account', async ({ server }) => {
  const { farmers, poolId, code } = await saleAt(server, 'seal');
  await server.built.services.announcer.drained();
  const [stays, leaves, erases] = await Promise.all(farmers.map((farmer) => subscribe(farmer, poolId)));
  const outsider = await newFarmer(server, 'Farmer 4');
  expect((await subscribe(outsider, poolId)).messages).toEqual([{ type: 'unsubscribed', poolId }]);

  await farmers[1]!.do('leave', { poolId });
  await expect.poll(leaves!.types).toEqual(['subscribed', 'unsubscribed']);
  await farmers[2]!.do('erase', {});
  await expect.poll(() => erases!.closeCode).toBe(CLOSE_CODES.unauthenticated);

  await stays!.reaches((await farmers[0]!.view(poolId)).version);
  const heardCount = stays!.messages.length;
  server.clock.jumpTo(server.clock.nowMs() + 13 * HOUR_MS);
  await outsider.do('join', { code });
  await expect.poll(() => stays!.closeCode).toBe(CLOSE_CODES.unauthenticated);
  expect(stays!.messages).toHaveLength(heardCount);
});

test('applying changes gives the same view as reading it whole, after every step of a sale', async ({
  server,
}) => {
  const sale = await saleAt(server, 'seal', { kgs: [10, 20, 30, 40, 50] });
  const { poolId } = sale;
  const [a, b, c, erased, rejected] = sale.farmers as [ApiFarmer, ApiFarmer, ApiFarmer, ApiFarmer, ApiFarmer];
  const extend = (farmer: ApiFarmer) => () =>
    farmer.do('extend', { poolId, stage: 'seal', extensionCount: 0, wanted: true });
  const steps = [
    ...[a, b, c].map(extend),
    ...sale.farmers.map((farmer, at) => () => farmer.seal(poolId, sale.kgs[at]!)),
    () => rejected.do('reveal', { ...rejected.openings.get(poolId)!, qtyKg: 1 }),
    ...[a, b, c, erased].map((farmer) => () => farmer.reveal(poolId)),
    async () =>
      a.do('report', {
        poolId,
        sackId: (await a.view(poolId)).mySacks[0]!.sackId,
        kind: 'child_safety',
        note: '',
      }),
    ...[a, b, c, erased].map((farmer) => () => farmer.gradeAll(poolId)),
    () => sale.bid(),
    () => a.do('vote', { poolId, bidId: 1 }),
    () => erased.do('erase', {}),
    async () => sale.buyer.do('withdraw', await sale.bid()),
    () => sale.bid(),
    ...[a, c].map((farmer) => () => farmer.do('vote', { poolId, bidId: 3 })),
    () => a.do('confirm', { poolId, seat: 3, deliveredKg: 30, typed: true }),
    () => c.do('delivery', { poolId, deliveredKg: 30 }),
    ...[0, 1].map((at) => () => sale.deliver(at, 5)),
  ];
  const held = new Map<ApiFarmer, PoolView>();
  let partCount = 0;
  for (const step of steps) {
    await step();
    for (const farmer of [a, b, rejected]) {
      const update = await farmer.read('pool', { poolId, since: held.get(farmer)?.version });
      if (!update.base) partCount++;
      held.set(farmer, applyPoolUpdate(held.get(farmer), update)!);
      expect(held.get(farmer)).toEqual(await farmer.view(poolId));
    }
  }
  expect(held.get(a)!.stage).toBe('settled');
  expect(partCount).toBeGreaterThan(steps.length);
});

test('a vote or a hidden photo sends no member again, which would show whose it was', async ({ server }) => {
  const sale = await saleAt(server, 'grading', { kgs: [10, 20, 30] });
  const { poolId } = sale;
  const [voter, neighbour] = sale.farmers as [ApiFarmer, ApiFarmer];
  const { sackId } = (await voter.view(poolId)).mySacks[0]!;
  await sale.gradeAll();
  const { bidId } = await sale.bid();
  await sale.bid();
  const { version } = await neighbour.view(poolId);

  await voter.do('vote', { poolId, bidId });
  await voter.do('report', { poolId, sackId, kind: 'child_safety', note: '' });
  expect(await neighbour.read('pool', { poolId, since: version })).toMatchObject({
    base: null,
    members: [],
    bids: [{ id: bidId, votedKg: 10, votedHeads: 1 }],
  });
});

test('a photo that is hidden after grading is announced to its other graders', async ({ server }) => {
  const { poolId, farmers } = await saleAt(server, 'settled', { kgs: [10, 20, 30] });
  const [owner, reporter, grader] = farmers as [ApiFarmer, ApiFarmer, ApiFarmer];
  const { version, myEntry } = await owner.view(poolId);
  const heard = await subscribe(grader, poolId);
  await reporter.do('report', { poolId, sackId: myEntry!.sackId, kind: 'child_safety', note: '' });
  await expect
    .poll(() => heard.messages)
    .toContainEqual({ type: 'pool-changed', poolId, version: version + 1 });
});
