import { randomBytes, randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { CLOSE_CODES, commandPath, HOUR_MS, identityFromSeed, LIMITS } from '@crop-pool/core';
import { LOAD_LIMITS, QUOTAS } from '../../apps/server/src/foundation/services/rate-limits';
import { Actor, ApiFarmer, newFarmer, saleAt, smallPhoto, termsFrom, type Answer } from '../../dev/kit';
import pMap from 'p-map';
import { expect, startServer, test } from '../support/server';
import { subscribe } from '../support/socket';

const times = <Result>(count: number, act: (at: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, at) => act(at)));
const countOf = (answers: Answer[], code: string) => answers.filter(({ body }) => body.code === code).length;

test('wrong join codes are counted across processes, even when sent all at once', async ({ server }) => {
  const other = await startServer(server.databaseUrl, server.photoDir);
  const { code } = await saleAt(server, 'seal');
  const guesser = await newFarmer(server, 'Farmer 4');
  const answers = await times(40, (at) =>
    at % 2
      ? guesser.ask('invitation', { code: 'AAAAAA' })
      : guesser.via(other.url).send('join', { code: 'BBBBBB' }),
  );
  await other.close();
  expect(countOf(answers, 'unknown_code')).toBe(QUOTAS.wrongCodes.byFarmer.max);

  const blocked = await guesser.ask('invitation', { code });
  expect([blocked.status, blocked.body.retry]).toEqual([429, true]);
  server.clock.jumpTo(server.clock.nowMs() + 1000 * Number(blocked.headers.get('retry-after')));
  expect(await guesser.read('invitation', { code })).toMatchObject({
    crop: 'Beans',
    memberCount: 3,
    joined: false,
  });
});

test("others' wrong codes do not shut a neighbour out, and fresh identities buy few more guesses", async ({
  server,
}) => {
  const { byAddress, reserve } = QUOTAS.wrongCodes;
  const { code } = await saleAt(server, 'seal');
  const guesser = await newFarmer(server, 'Farmer 4');
  await times(3, () => guesser.ask('invitation', { code: 'AAAAAA' }));
  await server.rows(`update rate_counts set count = $1 where key like 'wrongCodes address%'`, byAddress.max);
  await expect(guesser.read('invitation', { code })).rejects.toThrow('rate_limited');

  const neighbour = await newFarmer(server, 'Farmer 5');
  await expect(neighbour.read('invitation', { code: 'AAAAAA' })).rejects.toThrow('unknown_code');
  await neighbour.do('join', { code });

  const fresh = await times(reserve.max + 5, () => newFarmer(server, 'Stranger'));
  const answers = await Promise.all(fresh.map((farmer) => farmer.ask('invitation', { code: 'AAAAAA' })));
  expect(countOf(answers, 'unknown_code')).toBe(reserve.max - 1);
  guesser.headers = { 'x-forwarded-for': '127.0.0.2' };
  await expect(guesser.read('invitation', { code: 'AAAAAA' })).rejects.toThrow('unknown_code');
  server.clock.jumpTo(server.clock.nowMs() + reserve.windowMs);
  await (await newFarmer(server, 'Farmer 6')).do('join', { code });
});

for (const name of ['create', 'bid'] as const) {
  test(`a ${name} counts against its own address, though its sender hangs up`, async ({ server }) => {
    const { farmers, buyer, terms } = await saleAt(server, 'bidding');
    const [{ token }, input] =
      name === 'create'
        ? [farmers[0]!, { poolId: randomUUID(), ...terms, transportMinor: '0' }]
        : [buyer, { amountMinor: '5000', label: 'Buyer 1', validHours: 24 }];
    const { app, services } = server.built;
    const countedKeys: unknown[] = [];
    services.limiter.take = (_limit, key) => void countedKeys.push(key);

    const holder = await server.db.pool.connect();
    await holder.query('begin; lock table pools');
    const hungUp = new Promise((resolve) =>
      app.server.once('request', (arrived) => {
        arrived.on('end', () => sent.destroy());
        arrived.socket.on('close', resolve);
      }),
    );
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'x-forwarded-for': '127.0.0.2',
    };
    const sent = request(server.url + commandPath(name), { method: 'POST', headers, agent: false });
    sent.on('error', () => {}).end(JSON.stringify({ requestId: randomUUID(), ...input }));
    await hungUp;
    await holder.query('commit').finally(() => holder.release());

    await expect.poll(() => countedKeys.join()).toContain('127.0.0.2');
  });
}

test('sign-ins, new pools and sockets are limited, and the limits lift', async ({ server }) => {
  const farmer = await newFarmer(server, 'Farmer 1');
  const create = (requestId?: string) =>
    farmer.send('create', { poolId: randomUUID(), ...termsFrom(server.clock.nowMs()) }, requestId);
  const [{ body }] = (await times(LOAD_LIMITS.poolsByFarmer.max, () => create())) as [Answer];
  const requestId = randomUUID();
  expect((await create(requestId)).status).toBe(429);

  const sockets = await times(LOAD_LIMITS.socketsByFarmer.max + 1, () =>
    subscribe(farmer, body.result.poolId),
  );
  expect(sockets.map(({ closeCode }) => closeCode).filter(Boolean)).toEqual([CLOSE_CODES.rateLimited]);

  for (let used = 2; used < LOAD_LIMITS.signInsByAddress.max; used++)
    server.built.services.limiter.take('signInsByAddress', '127.0.0.1');
  await expect(new Actor(server.url).read('nonce', {})).rejects.toThrow('rate_limited');

  server.clock.jumpTo(server.clock.nowMs() + HOUR_MS);
  await farmer.signIn();
  expect((await create(requestId)).status).toBe(200);
});

test('one address cannot fill the bid board, and its repeats and withdrawals do not count', async ({
  server,
}) => {
  const { buyer } = await saleAt(server, 'bidding');
  const offer = { amountMinor: 5000n, label: 'Buyer 1', validHours: 1 };
  const { max } = LOAD_LIMITS.bidsByAddressAndPool;
  const requestId = randomUUID();
  const repeats = await times(max + 3, () => buyer.send('bid', offer, requestId));
  expect(countOf(repeats, 'already_applied')).toBe(max + 2);
  expect(countOf(await times(max + 2, () => buyer.send('bid', offer)), 'rate_limited')).toBe(3);

  const { status, body } = await buyer.send('bid', offer, requestId);
  expect(status).toBe(409);
  expect(await buyer.do('withdraw', body.result)).toEqual({});
});

test('a full pool behind one address meets no limit, and the next farmer is told that it is full', async ({
  server,
}) => {
  test.slow();
  const farmers = await times(LIMITS.members, (at) =>
    new ApiFarmer(server.url, `Farmer ${at + 1}`, '', identityFromSeed(randomBytes(64))).signIn(),
  );
  const sale = await saleAt(server, 'seal', { farmers: farmers.slice(0, 1) });
  const { poolId, code } = sale;
  const everyone = <Result>(act: (farmer: ApiFarmer) => Promise<Result>) =>
    pMap(farmers, act, { concurrency: 50 });

  expect(
    countOf(await everyone((farmer) => farmer.ask('invitation', { code: 'AAAAAA' })), 'unknown_code'),
  ).toBe(LIMITS.members);
  await everyone((farmer) => farmer.do('join', { code }));
  await expect((await newFarmer(server, 'Farmer 501')).do('join', { code })).rejects.toThrow(
    /pool_full.*500/,
  );

  const photo = await smallPhoto(16, 16);
  await everyone((farmer) => farmer.seal(poolId, 50, 'A', photo));
  await everyone((farmer) => farmer.reveal(poolId));
  const sockets = await everyone((farmer) => subscribe(farmer, poolId));
  expect(sockets.filter(({ messages }) => messages[0]?.type === 'subscribed')).toHaveLength(LIMITS.members);
  expect(await server.rows('select distinct count(*) from assignments group by sack_seat')).toEqual([
    { count: 3 },
  ]);
});
