import { sacksToGrade } from '@crop-pool/client';
import { HEARTBEAT_MS, HOUR_MS, payoutSheet, SECOND_MS } from '@crop-pool/core';
import { saleAt } from '../../dev/kit';
import { httpReply } from '../support/tcp-proxy';
import { expect, test } from './phones';

const POOL_READ = /^GET \/v1\/pools\/[^/]+$/;

test('with no connection the app opens to its pools, share, payout and photos, and their age', async ({
  phoneAt,
  server,
}) => {
  const { phone, poolId, farmers } = await phoneAt('grading');
  const sold = await saleAt(server, 'settled', { farmers });
  await phone.farmer.sync();
  phone.link.sever();
  phone.device.stop();
  phone.clock.setWall(phone.clock.wallMs() + 3 * HOUR_MS);
  await phone.restart();
  await phone.until(({ link }) => link === 'offline');

  expect(phone.state().poolsKnown).toBe(true);
  expect(phone.pool(sold.poolId).view).toEqual(await sold.view());
  expect(payoutSheet(phone.pool(sold.poolId).view!)!.rows).toHaveLength(3);
  expect((phone.farmer.serverNowMs() - phone.pool(poolId).checkedAtMs!) / HOUR_MS).toBeCloseTo(3, 1);
  const sacks = sacksToGrade(phone.pool(poolId), []);
  expect(await Promise.all(sacks.map((sackId) => phone.farmer.photo(poolId, sackId, 'screen')))).toHaveLength(
    2,
  );
  await expect(phone.farmer.photo(poolId, sacks[0]!, 'full')).rejects.toThrow('offline');
});

test("a portal's page never passes for a photo, and a photo stays until it is hidden", async ({
  phoneAt,
}) => {
  const { phone, poolId, farmers, gradeAll } = await phoneAt('grading');
  const [sackId, kept] = sacksToGrade(phone.pool(poolId), []) as [string, string];
  phone.link.fateOf = () => httpReply(200, '<html>Buy a data bundle</html>');
  await expect(phone.farmer.photo(poolId, sackId, 'full')).rejects.toThrow('offline');
  await phone.restart();
  await expect(phone.farmer.photo(poolId, sackId, 'full')).rejects.toThrow('offline');

  await phone.farmer.queue('report', { poolId, sackId, kind: 'unsafe', note: '' });
  await phone.farmer.sync();
  expect(await phone.files.list()).toEqual([expect.stringContaining(kept)]);
  await expect(phone.farmer.photo(poolId, sackId, 'screen')).rejects.toThrow('not_assigned');

  phone.link.mend();
  await gradeAll();
  await phone.farmer.sync();
  expect(await phone.farmer.photo(poolId, kept, 'list')).toContain(`${kept}-screen`);

  // Its owner was not given it, and is refused.
  const report = { poolId, sackId: kept, kind: 'child_safety', note: '' } as const;
  await Promise.any(farmers.slice(1).map((neighbour) => neighbour.do('report', report)));
  await phone.farmer.sync();
  expect(await phone.files.list()).toEqual([]);
});

test('a photo that there is no room for is not blamed on the link', async ({ phoneAt }) => {
  const { phone, poolId } = await phoneAt('grading', { kgs: [100, 100] });
  const [sackId] = sacksToGrade(phone.pool(poolId), []);
  phone.files.full = true;
  await expect(phone.farmer.photo(poolId, sackId!, 'full')).rejects.toThrow('storage_full');
});

test('a dead socket is noticed by heartbeat, and polling stands in until it is back', async ({ phoneAt }) => {
  const { phone, poolId, bid } = await phoneAt('bidding');
  const holdsBids = (count: number) => phone.until(({ pools }) => pools[poolId]!.view!.bids.length === count);
  await bid();
  await holdsBids(1);

  phone.http.close();
  phone.link.stallAll();
  phone.link.fateOf = (request) => (request === 'GET /v1/live' ? 'cut' : 'pass');
  await bid();
  phone.clock.advance(2 * HEARTBEAT_MS);
  await phone.until(({ link }) => link === 'polling');
  for (const count of [2, 3]) {
    phone.clock.advance(30 * SECOND_MS);
    await holdsBids(count);
    await bid();
  }

  phone.link.mend();
  await phone.settle();
  await bid();
  await holdsBids(5);
});

test('in the background nothing is sent, and coming back catches up at once', async ({ phoneAt, server }) => {
  const { phone, poolId, bid } = await phoneAt('bidding');
  phone.foreground.set(false);
  await phone.until(() => server.built.app.websocketServer.clients.size === 0);
  const { sentBytes } = phone.link;
  phone.clock.advance(HOUR_MS);
  await bid();
  expect(phone.link.sentBytes).toBe(sentBytes);
  phone.foreground.set(true);
  await phone.until(({ pools, link }) => link === 'live' && pools[poolId]!.view!.bids.length === 1);
});

test('in a large pool a run of votes costs one read, a bid is read at once, and nothing twice', async ({
  phoneAt,
}) => {
  const { phone, poolId, bid, others } = await phoneAt('bidding', { kgs: Array(11).fill(100) });
  const { bidId } = await bid();
  await phone.until(({ pools }) => pools[poolId]!.view!.bids.length === 1);
  for (const farmer of others.slice(0, 5)) {
    const { receivedBytes } = phone.link;
    await farmer.do('vote', { poolId, bidId });
    await phone.until(() => phone.link.receivedBytes > receivedBytes);
  }
  phone.clock.advance(SECOND_MS);
  await phone.until(({ pools }) => pools[poolId]!.view!.bids[0]!.votedHeads === 5);
  await phone.restart();
  await phone.settle();
  expect(phone.requests(POOL_READ).map((request) => request.includes('since'))).toEqual([false, true, true]);
});

test('an older answer never replaces a newer one, but a restored database is followed', async ({
  phoneAt,
  server,
}) => {
  const { phone, poolId, bid, farmers } = await phoneAt('bidding');
  const { status, headers, body } = await farmers[0]!.ask('pool', { poolId });
  await bid();
  await phone.farmer.sync();
  const old = { status, headers: Object.fromEntries(headers), body: JSON.stringify(body) };
  phone.rewrite((response, url) => (url.includes(poolId) ? old : response));
  await bid();
  await phone.farmer.sync();
  expect(phone.pool(poolId).view!.bids).toHaveLength(1);

  await server.rows('delete from bids');
  await server.rows('update pools set version = $1', body.version);
  phone.rewrite((response) => response);
  await phone.farmer.sync();
  expect(phone.pool(poolId).view).toMatchObject({ version: body.version, bids: [] });
});

test('fields and events from a newer server do no harm', async ({ phoneAt }) => {
  const { phone, poolId, bid } = await phoneAt('bidding');
  const newer = (json: string) =>
    json.replaceAll('{"', '{"added":[1],"').replace('bid-created', 'bid-starred');
  const { open } = phone.sockets;
  phone.sockets.open = (url, on) =>
    open(url, {
      ...on,
      message: (text) => ['{"type":"weather"}', 'not JSON', newer(text)].forEach(on.message),
    });
  phone.rewrite((response) => ({ ...response, body: newer(response.body) }));
  await phone.restart();
  await phone.settle();

  const { bidId } = await bid();
  await phone.until(({ pools }) => pools[poolId]!.view!.bids.length === 1);
  await phone.farmer.queue('vote', { poolId, bidId });
  await phone.farmer.sync();
  expect([phone.pool(poolId).view!.myVoteBidId, phone.state().outbox]).toEqual([bidId, []]);
});

test('a pool that was left goes, but not while an action for it still waits', async ({ phoneAt }) => {
  const { phone, poolId, code, farmers } = await phoneAt('seal');
  phone.link.fateOf = (request) => (request === 'POST /v1/extend' ? 'cut' : 'pass');
  await phone.farmer.queue('extend', { poolId, stage: 'seal', extensionCount: 0, wanted: true });
  await farmers[0]!.do('leave', { poolId });
  await phone.farmer.sync();
  expect(phone.pool(poolId)).toBeDefined();
  // Asking again and again for a pool that is gone would eat the farmer's data.
  for (let turn = 0; turn < 30; turn++) await farmers[1]!.view(poolId);
  expect(phone.requests(/extend/).length).toBeLessThan(8);
  phone.link.mend();
  await phone.farmer.sync();
  expect([phone.state().pools, phone.state().outbox[0]!.lastError]).toEqual([{}, 'unknown_pool']);

  await phone.farmer.join(code, await phone.farmer.invitation(code));
  await phone.farmer.sync();
  expect(phone.pool(poolId).view!.mySeat).toBe(4);
  await phone.farmer.queue('leave', { poolId });
  await phone.farmer.sync();
  expect([...phone.storage.values.keys()].join()).not.toContain(poolId);
  expect(phone.state().pools).toEqual({});
});

test('a pool that was left is not kept by an action that waits for a later stage', async ({ phoneAt }) => {
  const { phone, poolId, farmers } = await phoneAt('seal');
  await phone.farmer.queue('delivery', { poolId, deliveredKg: 90 });
  await phone.farmer.queue('confirm', { poolId, seat: 2, deliveredKg: 90, typed: true });
  await farmers[0]!.do('leave', { poolId });
  await phone.farmer.sync();
  expect(phone.state().pools).toEqual({});
  expect(phone.state().outbox.map(({ lastError }) => lastError)).toEqual(['unknown_pool', 'unknown_pool']);
});

test('after an upgrade a cached pool shows at once, and is read again in full, once', async ({ phoneAt }) => {
  const { phone, poolId, bid } = await phoneAt('bidding');
  const { view } = phone.pool(poolId);
  for (let launches = 0; launches < 2; launches++) {
    await phone.restart('next');
    expect(phone.pool(poolId).view).toEqual(view);
    await phone.settle();
  }
  await bid();
  await phone.until(({ pools }) => pools[poolId]!.view!.bids.length === 1);
  expect(phone.requests(POOL_READ).map((request) => request.includes('since'))).toEqual([false, false, true]);
});
