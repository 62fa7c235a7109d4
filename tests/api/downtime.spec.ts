import { DAY_MS, HOUR_MS, isBefore, MINUTE_MS, OPEN_STAGES } from '@crop-pool/core';
import { createMovableClock, saleAt } from '../../dev/kit';
import { relayDatabase } from '../operations/relay';
import { expect, startServer, test } from '../support/server';
import { expectReadableByRelease } from '../upgrades/released-api';

test('weights that wait out a stop count, though the server is back after the deadline', async ({
  server,
}) => {
  const terms = { premiumRateBp: 0, transportMinor: 0n };
  const sale = await saleAt(server, 'delivery', { kgs: [50, 100, 100, 100, 200], bidMinor: 165_000n, terms });
  await sale.deliver(0);
  await server.downUntil(sale.terms.deadlinesMs.delivery + MINUTE_MS);

  for (const at of [1, 2, 3, 4]) await sale.deliver(at);
  const { rows, provisional } = await sale.farmers[0]!.read('payout', { poolId: sale.poolId });
  expect(provisional).toBe(false);
  expect(rows.map((row) => row.totalMinor).sort()).toEqual([15_000n, 30_000n, 30_000n, 30_000n, 60_000n]);
});

test('in every stage, whole days are added to that deadline and the later ones', async ({ server }) => {
  const sales = await Promise.all(OPEN_STAGES.map((stage) => saleAt(server, stage)));
  await sales[3]!.buyer.bid(5000n, { validHours: 24 });
  await server.downUntil(server.clock.nowMs() + 9 * DAY_MS);
  expect(server.logLines.join()).toContain('"event":"downtime"');

  const addedDays = { seal: 9, reveal: 8, grading: 7, bidding: 5, delivery: 2 };
  for (const [at, stage] of OPEN_STAGES.entries()) {
    const { terms, view, farmers, poolId } = sales[at]!;
    const deadlinesMs = { ...terms.deadlinesMs };
    for (const each of OPEN_STAGES)
      if (!isBefore(each, stage)) deadlinesMs[each] += addedDays[stage] * DAY_MS;
    expect(await view()).toMatchObject({
      stage,
      deadlinesMs,
      downtimeDeadlineMs: deadlinesMs[stage],
      addedDays: 0,
      extensionCount: 0,
    });
    await expectReadableByRelease(farmers[0]!, poolId);
  }
  expect(await server.rows('select status from bids where pool_id = $1', sales[3]!.poolId)).toEqual([
    { status: 'expired' },
  ]);
});

test('a deadline moves if under an hour is left, and not for a short stop or a distant one', async ({
  server,
}) => {
  const { terms, view } = await saleAt(server, 'grading');
  const { grading, bidding } = terms.deadlinesMs;
  await server.downUntil(grading - HOUR_MS - 5 * MINUTE_MS);
  expect(await view()).toMatchObject({ deadlinesMs: { grading }, downtimeDeadlineMs: null });
  await server.downUntil(grading - HOUR_MS + MINUTE_MS);
  expect((await view()).deadlinesMs.grading).toBe(grading + DAY_MS);

  await server.jumpTo(grading + DAY_MS - MINUTE_MS);
  await server.downUntil(grading + DAY_MS);
  expect(await view()).toMatchObject({ stage: 'bidding', deadlinesMs: { bidding: bidding + DAY_MS } });
});

test('the wait for weights gets its days, and delivery stays closed', async ({ server }) => {
  const { terms, view, farmers, poolId } = await saleAt(server, 'delivery');
  await farmers[0]!.do('delivery', { poolId, deliveredKg: 100 });
  await server.jumpTo(terms.deadlinesMs.delivery);
  const endsAtMs = (await view()).graceEndsAtMs!;
  await server.downUntil(endsAtMs + 13 * HOUR_MS);
  expect(await view()).toMatchObject({
    deadlinesMs: terms.deadlinesMs,
    graceEndsAtMs: endsAtMs + 2 * DAY_MS,
  });
});

test('the days for late decisions are made up too, unless they had run out before', async ({ server }) => {
  const [early, late] = await Promise.all([saleAt(server, 'delivery'), saleAt(server, 'delivery')]);
  await early.advanceTo('settled');
  const startMs = server.clock.nowMs();
  await server.jumpTo(startMs + 2 * DAY_MS);
  await late.advanceTo('settled');
  const proposePayout = ({ farmers, poolId }: typeof late) =>
    farmers[0]!.do('back', {
      poolId,
      proposal: { kind: 'payout', receivedMinor: 90_000n, transportMinor: 0n, cashUnitMinor: 1n },
      backed: true,
      seen: { round: 1, stage: 'settled', extensionCount: 0, payoutCount: 0 },
    });

  await server.jumpTo(startMs + 31 * DAY_MS);
  await server.downUntil(startMs + 33 * DAY_MS + HOUR_MS);
  await server.downUntil(startMs + 35 * DAY_MS + HOUR_MS);
  await proposePayout(late);
  await expect(proposePayout(early)).rejects.toThrow('proposal_closed');
  await server.jumpTo(startMs + 36 * DAY_MS + HOUR_MS);
  await expect(proposePayout(late)).rejects.toThrow('proposal_closed');
});

test('a database with no record of uptime has had no downtime', async ({ server }) => {
  const { terms, view } = await saleAt(server, 'seal');
  await server.stop();
  await server.rows('update installation set served_at_ms = null');
  server.clock.jumpTo(terms.deadlinesMs.seal);
  await server.start();
  expect((await view()).stage).toBe('cancelled');
});

test('processes that start together add the days once, and a stop of one alone adds none', async ({
  server,
}) => {
  const { terms, farmers, poolId } = await saleAt(server, 'seal');
  const { databaseUrl, photoDir, clock } = server;
  const movedMs = terms.deadlinesMs.seal + DAY_MS;
  await server.stop();
  clock.jumpTo(terms.deadlinesMs.seal);
  const others = await Promise.all(farmers.map(() => startServer(databaseUrl, photoDir, { clock })));
  try {
    const views = await Promise.all(others.map(({ url }, at) => farmers[at]!.via(url).view(poolId)));
    expect(views.map(({ deadlinesMs }) => deadlinesMs.seal)).toEqual([movedMs, movedMs, movedMs]);
    expect(others.filter(({ logLines }) => logLines.join().includes('"downtime"'))).toHaveLength(1);

    clock.jumpTo(movedMs - MINUTE_MS);
    await others[0]!.built.services.uptime.record();
    await server.start();
    expect((await farmers[0]!.view(poolId)).deadlinesMs.seal).toBe(movedMs);
  } finally {
    await Promise.all(others.map((other) => other.close()));
  }
});

for (const first of ['command', 'upload', 'read', 'job'] as const) {
  test(`an unreachable database is downtime, when the first to meet the pool is its ${first}`, async ({
    databaseUrl,
    photoDir,
  }) => {
    const link = await relayDatabase(databaseUrl);
    const clock = createMovableClock();
    const server = await startServer(link.urlFor('server'), photoDir, { clock });
    try {
      const { terms, view, farmers, poolId } = await saleAt(server, 'seal');
      const sealInput = await farmers[0]!.prepareSeal(poolId, 10);
      link.cut();
      await expect(server.built.services.uptime.record()).rejects.toThrow();
      clock.jumpTo(terms.deadlinesMs.seal);
      link.mend();

      if (first === 'command') await farmers[0]!.do('seal', sealInput);
      if (first === 'upload') await farmers[1]!.seal(poolId, 10);
      if (first === 'job') await server.built.advanceDuePools();
      expect(await view()).toMatchObject({
        stage: 'seal',
        downtimeDeadlineMs: terms.deadlinesMs.seal + DAY_MS,
      });
    } finally {
      await server.close();
      link.close();
    }
  });
}
