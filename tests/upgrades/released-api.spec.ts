import { randomUUID } from 'node:crypto';
import { DAY_MS, signNonce } from '@crop-pool/core';
import { Actor, newFarmer, saleAt, type ApiFarmer } from '../../dev/kit';
import { expect, test } from '../support/server';
import { asReleasedProgram, expectReadableByRelease, RELEASED_OPERATIONS } from './released-api';

test('a sale played with the requests of 0.1.0 settles, and every answer fits its schemas', async ({
  server,
}) => {
  const used = new Set<string>();
  const everyone = await Promise.all(
    [1, 2, 3, 4].map(async (number) => asReleasedProgram(await newFarmer(server, `Farmer ${number}`), used)),
  );
  const [first, second, third, watcher] = everyone as [ApiFarmer, ApiFarmer, ApiFarmer, ApiFarmer];
  const sale = await saleAt(server, 'seal', { farmers: [first, second, third] });
  const { poolId, code } = sale;
  const buyer = asReleasedProgram(sale.buyer, used);
  const everyoneReads = async (stage: string) => {
    for (const farmer of everyone) await expectReadableByRelease(farmer, poolId);
    expect((await sale.view()).stage).toBe(stage);
  };

  const { nonce } = await first.read('nonce', {});
  const signature = signNonce(first.identity.seed, nonce);
  await first.read('session', { farmerId: first.farmerId, nonce, signature });
  await first.do('notify', { pushToken: 'ExponentPushToken[first]', language: 'sw', enabled: true });
  expect(await watcher.read('invitation', { code })).toMatchObject({ poolId, joined: false });
  await watcher.do('join', { code });
  await watcher.do('leave', { poolId });
  await watcher.do('join', { code });
  await sale.sealAll();
  for (const farmer of sale.farmers)
    await farmer.do('extend', { poolId, stage: 'seal', extensionCount: 0, wanted: true });
  const { deadlinesMs } = await sale.view();
  expect(deadlinesMs.seal).toBe(sale.terms.deadlinesMs.seal + DAY_MS);
  await everyoneReads('seal');

  await server.jumpTo(deadlinesMs.seal);
  await everyoneReads('reveal');
  await sale.revealAll();
  await everyoneReads('grading');
  const { sackId } = (await sale.view()).mySacks[0]!;
  await sale.gradeAll();
  await first.do('report', { poolId, sackId, kind: 'unsafe', note: '' });
  await first.do('block', { poolId, sackId });
  await first.do('unblock', { blockId: (await first.read('blocks', {})).blocks[0]!.id });

  const bid = { amountMinor: 90_000n, label: 'Buyer 1', validHours: 24 * 30 };
  await buyer.do('withdraw', await buyer.do('bid', bid));
  const { receiptToken } = await buyer.do('bid', bid);
  const { version } = await sale.view();
  await buyer.do('bid', { ...bid, amountMinor: 100_001n, receiptToken, lotKg: 300 });
  const { bids } = await first.read('pool', { poolId, since: version });
  const vote = { poolId, bidId: bids.find(({ status }) => status === 'open')!.id };
  const requestId = randomUUID();
  expect((await first.send('vote', vote, requestId)).status).toBe(200);
  await everyoneReads('bidding');
  await second.do('vote', vote);
  expect((await first.send('vote', vote, requestId)).status).toBe(409);
  expect((await third.send('vote', vote)).body).toMatchObject({ code: 'stage_closed', retry: false });

  await sale.deliver(0);
  await sale.deliver(1);
  await third.do('delivery', { poolId, deliveredKg: 100 });
  expect((await first.do('allocate', { poolId })).share.provisional).toBe(true);
  await everyoneReads('delivery');
  await server.jumpTo(deadlinesMs.delivery);
  await everyoneReads('delivery');
  await first.do('confirm', { poolId, seat: 3, deliveredKg: 100, typed: false });
  await everyoneReads('settled');
  await everyone.splice(2, 1)[0]!.do('erase', {});
  await everyoneReads('settled');

  const { rows } = await first.read('payout', { poolId });
  expect(rows.map((row) => row.totalMinor)).toEqual([33_335n, 33_333n, 33_333n]);
  const unused = RELEASED_OPERATIONS.filter(({ name, responses }) => responses[200] && !used.has(name));
  expect(unused.map(({ name }) => name)).toEqual([]);
});

test('every operation of 0.1.0 is still offered, takes its old fields, and requires no new one', async ({
  server,
}) => {
  const { paths } = (await new Actor(server.url).json('GET', '/openapi.json')).body;
  for (const { name, path, method, requestBody } of RELEASED_OPERATIONS) {
    expect(paths[path]?.[method], name).toBeDefined();
    if (!requestBody) continue;
    const [then, now] = [requestBody, paths[path][method].requestBody].map(
      (body) => body.content['application/json'].schema,
    );
    expect(Object.keys(now.properties), name).toEqual(expect.arrayContaining(Object.keys(then.properties)));
    expect(then.required ?? [], name).toEqual(expect.arrayContaining(now.required ?? []));
  }
});
