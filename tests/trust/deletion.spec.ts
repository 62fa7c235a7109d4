import { readdir } from 'node:fs/promises';
import { photoPath, type Stage } from '@crop-pool/core';
import { newFarmer, saleAt, type ApiFarmer } from '../../dev/kit';
import { dumpTables } from '../support/dump';
import { expect, test, type TestServer } from '../support/server';

const ALIAS = 'Marker-alias';
const NOTE = 'Marker-note';
const PUSH_TOKEN = 'ExpoPushToken[marker-push]';

const filesOf = async (server: TestServer, entryId: string) =>
  (await readdir(server.photoDir, { recursive: true })).filter((path) => path.includes(entryId));

async function saleWithLeaver(server: TestServer, stage: Stage, kgs = [777, 100, 200]) {
  const farmers = await Promise.all(kgs.map((_kg, at) => newFarmer(server, at ? `Farmer ${at + 1}` : ALIAS)));
  const [leaver, ...rest] = farmers as [ApiFarmer, ApiFarmer, ...ApiFarmer[]];
  return { ...(await saleAt(server, stage, { farmers, kgs })), leaver, rest };
}

for (const stage of ['seal', 'reveal', 'grading', 'bidding', 'delivery', 'settled'] as const) {
  test(`deleting at ${stage} leaves nothing personal behind, and the pool still settles`, async ({
    server,
  }) => {
    const sale = await saleWithLeaver(server, stage);
    const { poolId, leaver, rest } = sale;
    const sold = stage === 'delivery' || stage === 'settled';
    const stageNow = async () => (await rest[0].view(poolId)).stage;
    if (stage === 'seal') await leaver.seal(poolId, 777);
    if (stage === 'reveal') await leaver.reveal(poolId);
    if (stage === 'delivery') await sale.deliver(0);
    if (stage !== 'seal' && stage !== 'reveal') {
      const { sackId } = (await rest[0].view(poolId)).myEntry!;
      await leaver.do('report', { poolId, sackId, kind: 'unsafe', note: NOTE });
      await leaver.do('block', { poolId, sackId });
    }
    await leaver.do('notify', { pushToken: PUSH_TOKEN, language: 'sw', enabled: true });
    const entry = (await leaver.view(poolId)).myEntry!;
    await leaver.fetch(photoPath(poolId, entry.sackId, 'screen'));
    expect((await filesOf(server, entry.id)).length).toBeGreaterThan(1);
    const before = sold && (await rest[0].read('payout', { poolId }));

    await leaver.do('erase', {});

    await expect(leaver.read('pools', {})).rejects.toThrow('unauthenticated');
    await expect(leaver.signIn({ register: false })).rejects.toThrow('unknown_farmer');
    await expect.poll(() => filesOf(server, entry.id)).toEqual([]);
    const tables = await dumpTables(server);
    const { salt } = leaver.openings.get(poolId)!;
    for (const marker of [ALIAS, NOTE, PUSH_TOKEN, ...(sold ? [] : [leaver.farmerId, salt])]) {
      expect(JSON.stringify(tables).toLowerCase()).not.toContain(marker.toLowerCase());
    }
    expect(tables.blocks).toEqual([]);
    if (before) {
      const rows = before.rows.map((row) => (row.seat === 1 ? { ...row, alias: null } : row));
      expect(await rest[0].read('payout', { poolId })).toEqual({ ...before, rows });
    }

    if (stage === 'seal') {
      for (const farmer of rest) await farmer.seal(poolId, 100);
      await server.jumpTo(sale.terms.deadlinesMs.seal);
    }
    if ((await stageNow()) === 'reveal') for (const farmer of rest) await farmer.reveal(poolId);
    if ((await stageNow()) === 'grading') for (const farmer of rest) await farmer.gradeAll(poolId);
    if (!sold) {
      const { bidId } = await sale.bid();
      for (const farmer of rest) await farmer.do('vote', { poolId, bidId });
    }
    if (stage !== 'settled') {
      for (const [at, farmer] of rest.entries()) {
        await farmer.do('delivery', { poolId, deliveredKg: 100 });
        await rest[1 - at]!.do('confirm', { poolId, seat: at + 2, deliveredKg: 100, typed: true });
      }
    }
    const { rows, provisional } = await rest[0].read('payout', { poolId });
    expect([provisional, rows.length]).toEqual([false, sold ? 3 : 2]);
    expect(rows.reduce((sum, row) => sum + row.totalMinor, 0n)).toBe(100_001n);
  });
}

test('deleting during bidding lapses the open bids, with their votes, and shrinks the lot', async ({
  server,
}) => {
  const { poolId, leaver, rest, bid } = await saleWithLeaver(server, 'bidding');
  await rest[0].do('vote', { poolId, bidId: (await bid()).bidId });
  await leaver.do('erase', {});
  expect(await rest[0].view(poolId)).toMatchObject({
    stage: 'bidding',
    lot: { totalKg: 300, myMarks: { assignmentCount: 1 } },
    bids: [{ status: 'lapsed', votedKg: 0 }],
    myVoteBidId: null,
    members: [{ alias: null, entryStatus: 'withdrawn', revealedKg: null }, {}, {}],
  });
});

test('a pool past reveal that is left with one entry is cancelled', async ({ server }) => {
  const { poolId, leaver, rest } = await saleWithLeaver(server, 'grading', [10, 20]);
  await leaver.do('erase', {});
  expect(await rest[0].view(poolId)).toMatchObject({ stage: 'cancelled', cancelReason: 'too_few_left' });
});

test("a photo under an open child safety report outlasts its owner's deletion", async ({ server }) => {
  const { poolId, leaver, rest } = await saleWithLeaver(server, 'grading');
  const { id, sackId } = (await leaver.view(poolId)).myEntry!;
  await rest[0].do('report', { poolId, sackId, kind: 'child_safety', note: '' });
  await leaver.do('erase', {});
  await expect.poll(() => server.rows('select from graphile_worker.jobs where run_at <= now()')).toEqual([]);
  expect(await filesOf(server, id)).toContain(`pools/${poolId}/${id}.jpg`);
});

test('the same phrase can start afresh, but its old token stays dead and its old pools stay gone', async ({
  server,
}) => {
  const { poolId, leaver } = await saleWithLeaver(server, 'settled');
  const oldPhone = Object.assign(leaver.via(server.url), { renews: false });
  await leaver.do('erase', {});
  await leaver.signIn();
  await expect(oldPhone.read('pools', {})).rejects.toThrow('unauthenticated');
  await expect(leaver.view(poolId)).rejects.toThrow('unknown_pool');
});

test('deleting in a later round also deletes the figures of earlier rounds', async ({ server }) => {
  const { poolId, leaver, rest } = await saleWithLeaver(server, 'settled');
  await leaver.do('markReceived', { poolId, receivedMinor: 5000n });
  for (const farmer of [leaver, rest[0]]) await farmer.back(poolId, { kind: 'new_round' });
  await leaver.do('erase', {});
  for (const table of ['earlier_weights', 'past_shares']) {
    expect(await server.rows(`select seat from ${table} order by seat`)).toEqual([{ seat: 2 }, { seat: 3 }]);
  }
});
