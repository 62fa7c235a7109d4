import { randomUUID } from 'node:crypto';
import { newFarmer, saleAt, termsFrom, type Actor, type Answer } from '../../dev/kit';
import { test as base, expect, startServer, type TestServer } from '../support/server';
import { LOCK_WAITERS } from './processes';

const test = base.extend<{ second: TestServer }>({
  async second({ server }, use) {
    const second = await startServer(server.databaseUrl, server.photoDir, { clock: server.clock });
    await use(second);
    await second.close();
  },
});

/** Holds the pool's lock until every request is waiting for it, in the order given, so that they truly overlap. */
async function race(
  server: TestServer,
  poolId: string,
  requests: (() => Promise<Answer>)[],
  meanwhile = () => {},
) {
  const holder = await server.db.pool.connect();
  await holder.query('begin');
  await holder.query('select from pools where id = $1 for update', [poolId]);
  const answers = [];
  for (const request of requests) {
    answers.push(request());
    await expect.poll(() => server.rows(LOCK_WAITERS), { intervals: [5] }).toHaveLength(answers.length);
  }
  meanwhile();
  await holder.query('commit');
  holder.release();
  return (await Promise.all(answers)).map(({ body }) => body.code ?? body.result);
}

test('the same requestId, sent 50 times at once to two processes, takes effect once', async ({
  server,
  second,
}) => {
  const fifty = async (actor: Actor, name: 'create' | 'seal' | 'bid', input: any) => {
    const requestId = randomUUID();
    const answers = await Promise.all(
      Array.from({ length: 50 }, (_, at) =>
        actor.via((at % 2 ? server : second).url).send(name, input, requestId),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(409)]);
    expect(new Set(answers.map(({ body }) => JSON.stringify(body.result))).size).toBe(1);
  };
  const sealing = await saleAt(server, 'seal');
  const farmer = sealing.farmers[0]!;
  await fifty(farmer, 'create', { poolId: randomUUID(), ...termsFrom(server.clock.nowMs()) });
  await fifty(farmer, 'seal', await farmer.prepareSeal(sealing.poolId, 120));
  expect(
    await server.rows('select (select count(*) from pools) pools, count(*) entries from entries'),
  ).toEqual([{ pools: 2, entries: 1 }]);

  const bidding = await saleAt(server, 'bidding');
  await fifty(bidding.buyer, 'bid', { amountMinor: 5000n, label: 'Buyer 1', validHours: 1 });
  expect((await bidding.view()).bids).toHaveLength(1);
});

for (const rival of ['replacement', 'withdrawal', "rival's deciding vote"] as const) {
  test(`the deciding vote against a ${rival}: whichever is first wins whole`, async ({ server, second }) => {
    for (const voteFirst of [true, false]) {
      const sale = await saleAt(server, 'bidding');
      const { poolId, farmers } = sale;
      const { receiptToken } = await sale.bid(90_000n);
      await sale.bid(80_000n);
      await farmers[0]!.do('vote', { poolId, bidId: 1 });
      await farmers[1]!.do('vote', { poolId, bidId: 2 });
      const buyer = sale.buyer.via(second.url);
      const vote = () => farmers[2]!.send('vote', { poolId, bidId: 1 });
      const other = {
        replacement: () =>
          buyer.send('bid', { amountMinor: 2000n, label: 'Buyer 1', validHours: 1, receiptToken }),
        withdrawal: () => buyer.send('withdraw', { receiptToken }),
        "rival's deciding vote": () => farmers[2]!.via(second.url).send('vote', { poolId, bidId: 2 }),
      }[rival];

      const [, loser] = await race(server, poolId, voteFirst ? [vote, other] : [other, vote]);

      const soldMinor = voteFirst ? 90_000n : rival === "rival's deciding vote" ? 80_000n : undefined;
      const { bids, myShare } = await sale.view();
      expect(loser).toBe(soldMinor ? 'stage_closed' : 'bid_closed');
      expect(bids.filter(({ status }) => status === 'accepted').map((bid) => bid.amountMinor)).toEqual(
        soldMinor ? [soldMinor] : [],
      );
      expect(myShare?.bidMinor).toBe(soldMinor);
    }
  });
}

test('the last seal against a join: the newcomer is either in with time to seal, or out', async ({
  server,
  second,
}) => {
  for (const sealFirst of [true, false]) {
    const sale = await saleAt(server, 'seal', { kgs: [10, 20] });
    const { poolId, code, farmers } = sale;
    await farmers[0]!.seal(poolId, 10);
    const input = await farmers[1]!.prepareSeal(poolId, 20);
    const newcomer = await newFarmer(second, 'Farmer 3');
    const requests = [() => farmers[1]!.send('seal', input), () => newcomer.send('join', { code })];

    const answers = await race(server, poolId, sealFirst ? requests : requests.reverse());

    const { stage, members } = await sale.view();
    expect([stage, members.length, answers.includes('stage_closed')]).toEqual(
      sealFirst ? ['reveal', 2, true] : ['seal', 3, false],
    );
  }
});

test('a command that is still waiting when its deadline passes has no effect', async ({ server, second }) => {
  const nowMs = server.clock.nowMs();
  const [seal, reveal, grading, bidding, delivery] = [1, 2, 3, 4, 5].map(
    (hours) => nowMs + hours * 3_600_000,
  );
  const sale = await saleAt(server, 'bidding', {
    kgs: [90, 10],
    terms: { deadlinesMs: { seal, reveal, grading, bidding, delivery } as never },
  });
  const { poolId } = sale;
  const { bidId } = await sale.bid();
  const votes = [server, second].map(
    ({ url }) =>
      () =>
        sale.farmers[0]!.via(url).send('vote', { poolId, bidId }),
  );

  expect(await race(server, poolId, votes, () => server.clock.jumpTo(bidding!))).toEqual([
    'stage_closed',
    'stage_closed',
  ]);
  expect(await sale.view()).toMatchObject({
    stage: 'cancelled',
    bids: [{ status: 'passed_over', votedKg: 0 }],
  });
});
