import { randomUUID } from 'node:crypto';
import {
  COMMAND_NAMES,
  commandPath,
  DAY_MS,
  MINUTE_MS,
  SERVER_TIME_HEADER,
  signNonce,
} from '@crop-pool/core';
import { Actor, ApiFarmer, newFarmer, saleAt } from '../../dev/kit';
import { expect, test } from '../support/server';

test('a nonce signs in once, for five minutes, and only with its own key', async ({ server }) => {
  const door = new Actor(server.url);
  const [farmer, other] = [new ApiFarmer(server.url, 'Farmer 1'), new ApiFarmer(server.url, 'Farmer 2')];
  const proof = async (signer = farmer) => {
    const { nonce } = await door.read('nonce', {});
    return { farmerId: farmer.farmerId, nonce, signature: signNonce(signer.identity.seed, nonce) };
  };

  await expect(door.read('session', await proof())).rejects.toThrow('unknown_farmer');
  await expect(door.read('session', { ...(await proof(other)), alias: 'x' })).rejects.toThrow(
    'bad_signature',
  );

  const first = { ...(await proof()), alias: '  Farmer   1 ' };
  const { token, alias } = await door.read('session', first);
  expect(alias).toBe('Farmer 1');
  expect(JSON.parse(Buffer.from(token.split('.')[1]!, 'base64url').toString()).farmerId).toBe(
    farmer.farmerId,
  );
  await expect(door.read('session', first)).rejects.toThrow('bad_nonce');

  const stale = await proof();
  server.clock.jumpTo(server.clock.nowMs() + 5 * MINUTE_MS);
  await expect(door.read('session', stale)).rejects.toThrow('bad_nonce');
});

test('a token expires, and an altered one is refused', async ({ server }) => {
  const farmer = Object.assign(await newFarmer(server, 'Farmer 1'), { renews: false });
  const [header, claims] = farmer.token!.split('.');
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`;
  for (const token of [unsigned, `${header}.${claims}.${'A'.repeat(43)}`]) {
    await expect(new Actor(server.url, token).read('pools', {})).rejects.toThrow('unauthenticated');
  }
  expect(await farmer.read('pools', {})).toEqual({ pools: [] });
  server.clock.jumpTo(server.clock.nowMs() + DAY_MS);
  await expect(farmer.read('pools', {})).rejects.toThrow('unauthenticated');
});

test('a repeat gets 409 and the first result, even after the deadline', async ({ server }) => {
  const { farmers, poolId, terms } = await saleAt(server, 'seal');
  const input = await farmers[0]!.prepareSeal(poolId, 120);
  const requestId = randomUUID();
  const first = await farmers[0]!.send('seal', input, requestId);
  expect(first.status).toBe(200);

  await server.jumpTo(terms.deadlinesMs.seal);
  const again = await farmers[0]!.send('seal', input, requestId);
  expect([again.status, again.body]).toEqual([409, { code: 'already_applied', result: first.body.result }]);
  const altered = await farmers[0]!.send('seal', { ...input, commitment: '0'.repeat(64) }, requestId);
  expect([altered.status, altered.body.code]).toEqual([422, 'request_id_reused']);
  expect((await farmers[0]!.send('seal', input)).body).toEqual({
    code: 'stage_closed',
    message: 'stage closed',
    retry: false,
  });
});

test('a refused request stays refused when a delayed copy of it arrives', async ({ server }) => {
  const sale = await saleAt(server, 'bidding');
  const vote = () => sale.farmers[0]!.send('vote', { poolId: sale.poolId, bidId: 1 }, sale.poolId);
  expect((await vote()).body.code).toBe('unknown_bid');
  await sale.bid();
  expect((await vote()).body.code).toBe('unknown_bid');
  expect((await sale.view()).myVoteBidId).toBeNull();
});

test("one farmer's requestId does not use up another's", async ({ server }) => {
  const sale = await saleAt(server, 'bidding', { kgs: [1, 1, 5] });
  const { bidId } = await sale.bid();
  const requestId = randomUUID();
  for (const farmer of sale.farmers.slice(0, 2))
    await farmer.send('vote', { poolId: sale.poolId, bidId }, requestId);
  expect((await sale.view()).bids[0]).toMatchObject({ votedHeads: 2 });
});

test('health, the server time and the OpenAPI file are public', async ({ server }) => {
  const anyone = new Actor(server.url);
  const health = await anyone.json('GET', '/healthz');
  expect([health.status, health.body]).toEqual([200, { status: 'ok' }]);
  expect(Number(health.headers.get(SERVER_TIME_HEADER))).toBeLessThanOrEqual(server.clock.nowMs());

  const { paths } = (await anyone.json('GET', '/openapi.json')).body;
  for (const name of COMMAND_NAMES) {
    const { requestBody, responses } = paths[commandPath(name)].post;
    expect(requestBody.content['application/json'].schema.required).toContain('requestId');
    expect(Object.keys(responses)).toEqual(['200', '409', 'default']);
  }
  expect(
    paths['/v1/bid'].post.requestBody.content['application/json'].schema.properties.amountMinor.type,
  ).toBe('string');
  expect(paths['/v1/pools/{poolId}'].get.parameters).toMatchObject([
    { name: 'poolId', in: 'path' },
    { name: 'since', in: 'query' },
  ]);
});
