import { DAY_MS, LANGUAGES, SECOND_MS, type Language } from '@crop-pool/core';
import { loadCatalogue } from '../../apps/server/src/foundation/texts/translator';
import { newFarmer, saleAt, type ApiFarmer } from '../../dev/kit';
import { jobsDone } from '../photos/helpers';
import { expect, test as withoutPush, type TestServer } from '../support/server';
import { test } from './mock-expo';

const words = loadCatalogue('en').push;
const token = (name: string | number) => `ExponentPushToken[${name}]`;

function notify(farmer: ApiFarmer, name: string | number, language: Language = 'en', enabled = true) {
  return farmer.do('notify', { pushToken: token(name), language, enabled });
}

async function storedTokens(server: TestServer) {
  return (await server.rows('select token from push_tokens order by token')).map((row) => row.token);
}

const PUSH_JOBS = `select id from graphile_worker.jobs where task_identifier like 'push%'`;

/** Runs the push jobs that are set for later. */
async function skipTheWait(server: TestServer) {
  await jobsDone(server);
  await server.rows(`select graphile_worker.reschedule_jobs(array(${PUSH_JOBS}), run_at => now())`);
  await jobsDone(server);
}

test("a stage change reaches each phone in its language, with nothing but the crop's name", async ({
  server,
  expo,
}) => {
  const sale = await saleAt(server, 'seal', { kgs: LANGUAGES.map(() => 4321) });
  for (const [at, language] of LANGUAGES.entries()) await notify(sale.farmers[at]!, language, language);
  await notify(await newFarmer(server, 'Outsider'), 'outsider');
  await sale.sealAll();
  await jobsDone(server);

  expect(expo.authorization).toBe('Bearer access-token');
  expect(expo.delivered).toHaveLength(LANGUAGES.length);
  for (const language of LANGUAGES) {
    expect(expo.delivered).toContainEqual({
      to: token(language),
      title: 'Beans',
      body: loadCatalogue(language).push.reveal,
      data: { poolId: sale.poolId },
      channelId: 'default',
      sound: 'default',
      priority: 'high',
      tag: sale.poolId,
      ttl: expect.closeTo((2 * DAY_MS) / SECOND_MS, -3),
    });
    expect(Object.values(loadCatalogue(language).push).join()).not.toMatch(/\p{N}|\{\{/u);
  }
});

test('sellers hear of every stage and of the wait for confirmations, and watchers do not', async ({
  server,
  expo,
}) => {
  const sale = await saleAt(server, 'reveal');
  const { poolId, farmers, terms } = sale;
  await jobsDone(server);
  await notify(farmers[0]!, 'seller');
  await notify(farmers[2]!, 'watcher');
  for (const step of [
    () => Promise.all(farmers.slice(0, 2).map((farmer) => farmer.reveal(poolId))),
    () => server.jumpTo(terms.deadlinesMs.reveal),
    () => server.jumpTo(terms.deadlinesMs.grading),
    async () => sale.accept((await sale.bid()).bidId),
    () => sale.deliver(0),
    () => farmers[1]!.do('delivery', { poolId, deliveredKg: 90 }),
    () => server.jumpTo(terms.deadlinesMs.delivery),
    () => farmers[0]!.do('confirm', { poolId, seat: 2, deliveredKg: 90, typed: true }),
  ]) {
    await step();
    await jobsDone(server);
  }
  expect(expo.delivered).toMatchObject(
    [words.grading, words.bidding, words.delivery, words.confirm, words.settled].map((body) => ({
      to: token('seller'),
      body,
    })),
  );
});

test('a pool that catches up through several stages sends one notification', async ({ server, expo }) => {
  const { farmers, terms } = await saleAt(server, 'grading');
  await jobsDone(server);
  await notify(farmers[0]!, 'a');
  await server.jumpTo(terms.deadlinesMs.delivery);
  await jobsDone(server);
  expect(expo.delivered).toMatchObject([{ body: words.cancelled }]);
});

test('a failed request is sent again after a restart, and the others are not repeated', async ({
  server,
  expo,
}) => {
  const { farmers, terms } = await saleAt(server, 'seal', { kgs: Array(21).fill(1) });
  await Promise.all(
    farmers.flatMap((farmer, at) => [1, 2, 3, 4, 5].map((phone) => notify(farmer, `${at}-${phone}`))),
  );
  expo.failedRequests = 1;
  await server.jumpTo(terms.deadlinesMs.seal);
  await jobsDone(server);
  expect([5, 100]).toContain(expo.delivered.length);
  const stored = await server.rows('select last_error from graphile_worker.jobs');
  for (const text of [server.logLines.join(), JSON.stringify(stored)]) {
    expect(text).toContain('the push service failed');
    expect(text).not.toContain('PushToken');
  }

  await server.stop();
  await server.start();
  await skipTheWait(server);
  expect(expo.delivered).toHaveLength(105);
  expect(new Set(expo.delivered.map(({ to }) => to)).size).toBe(105);
});

test('tickets and receipts drop dead tokens, retry a busy phone and log the rest', async ({
  server,
  expo,
}) => {
  const { farmers, terms } = await saleAt(server, 'seal');
  for (const name of ['back', 'busy', 'dead', 'dying', 'unlucky']) await notify(farmers[0]!, name);
  expo.ticketErrors = { [token('dead')]: 'DeviceNotRegistered', [token('busy')]: 'MessageRateExceeded' };
  expo.receiptErrors = {
    [token('back')]: 'DeviceNotRegistered',
    [token('dying')]: 'DeviceNotRegistered',
    [token('unlucky')]: 'InvalidCredentials',
  };
  await server.jumpTo(terms.deadlinesMs.seal);
  await jobsDone(server);
  expect(expo.delivered).toHaveLength(3);

  expo.ticketErrors = {};
  expo.receiptsReady = false;
  await skipTheWait(server);
  expect(expo.delivered.slice(3)).toMatchObject([{ to: token('busy') }]);
  expect(await storedTokens(server)).toEqual(['back', 'busy', 'dying', 'unlucky'].map(token));

  await notify(farmers[0]!, 'back');
  expo.receiptsReady = true;
  await skipTheWait(server);
  expect(await storedTokens(server)).toEqual(['back', 'busy', 'unlucky'].map(token));
  expect(await server.rows(PUSH_JOBS)).toEqual([]);
  expect(server.logLines.join()).toContain('InvalidCredentials');
  expect(server.logLines.join()).not.toContain('PushToken');
});

test('a farmer keeps five phones at most, and a phone belongs to its latest farmer', async ({ server }) => {
  const [first, second] = [await newFarmer(server, 'First'), await newFarmer(server, 'Second')];
  for (const phone of [1, 2, 3, 4, 5, 1, 6]) {
    server.clock.jumpTo(server.clock.nowMs() + SECOND_MS);
    await notify(first, phone);
  }
  expect(await storedTokens(server)).toEqual([1, 3, 4, 5, 6].map(token));

  await notify(first, 3, 'en', false);
  await notify(second, 4, 'en', false);
  expect(await storedTokens(server)).toEqual([1, 4, 5, 6].map(token));
  await notify(second, 5);
  await first.do('erase', {});
  expect(await storedTokens(server)).toEqual([token(5)]);
});

test('a token of another Expo project does not stop its batch', async ({ server, expo }) => {
  const { farmers, terms } = await saleAt(server, 'seal');
  for (const [at, name] of ['first', 'foreign', 'last'].entries()) await notify(farmers[at]!, name);
  expo.failedRequests = 1;
  await server.jumpTo(terms.deadlinesMs.seal);
  for (let tries = 0; tries < 2; tries++) await skipTheWait(server);
  expect(expo.delivered.map(({ to }) => to).sort()).toEqual(['first', 'last'].map(token));
});

test('a push that a killed process held is sent by the next sweep', async ({ server, expo }) => {
  const { farmers, terms } = await saleAt(server, 'seal');
  await notify(farmers[0]!, 'a');
  await server.stop();
  await server.jumpTo(terms.deadlinesMs.seal);
  await server.rows(
    `update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now() - interval '3 minutes'`,
  );
  await server.start();
  await server.rows(`select graphile_worker.add_job('sweep')`);
  await expect.poll(() => expo.delivered).toHaveLength(1);
});

withoutPush('a server without push queues nothing', async ({ server }) => {
  const { farmers, terms } = await saleAt(server, 'seal');
  await notify(farmers[0]!, 'a');
  // With the workers stopped, a job would still be there to see.
  await server.stop();
  await server.jumpTo(terms.deadlinesMs.seal);
  expect(await server.rows('select stage from pools')).toEqual([{ stage: 'cancelled' }]);
  expect(await server.rows(PUSH_JOBS)).toEqual([]);
  await server.start();
});
