import { shortFarmerId } from '@crop-pool/core';
import { randomUUID } from 'node:crypto';
import { newFarmer, saleAt, type ApiFarmer } from '../../dev/kit';
import { jobsDone } from '../photos/helpers';
import { expect, type TestServer } from '../support/server';
import { test } from './mock-expo';

const pushToken = 'ExponentPushToken[shared]';

function notify(farmers: ApiFarmer[], phone?: { id: string; removals: number }) {
  return Promise.all(
    farmers.map((farmer) => farmer.do('notify', { pushToken, language: 'en', enabled: true, phone })),
  );
}

async function holders(server: TestServer) {
  const rows = await server.rows(
    'select alias from push_tokens join accounts a on a.id = account_id order by alias',
  );
  return rows.map(({ alias }) => alias.at(-1)).join('');
}

test('a shared phone rings once, and names those whom the news concerns', async ({ server, expo }) => {
  const { farmers, poolId, terms } = await saleAt(server, 'seal', { kgs: Array(6).fill(100) });
  await notify([await newFarmer(server, 'Outsider'), ...farmers], { id: randomUUID(), removals: 0 });
  const sealed = farmers.slice(1);
  for (const farmer of sealed) await farmer.seal(poolId, 100);
  await server.jumpTo(terms.deadlinesMs.seal);
  await jobsDone(server);
  expect(expo.delivered).toMatchObject([
    {
      title: 'Beans',
      data: { poolId, shortFarmerIds: sealed.map(({ farmerId }) => shortFarmerId(farmerId)) },
    },
  ]);
  expect(expo.delivered[0]!.body!.replace(/\p{Cf}/gu, '')).toBe(
    'Farmer 2 · Farmer 3 · Farmer 4 +2: Open your entry now to stay in the sale.',
  );

  expo.ticketErrors = { [pushToken]: 'DeviceNotRegistered' };
  await server.jumpTo(terms.deadlinesMs.reveal);
  await jobsDone(server);
  expect(await holders(server)).toBe('');
});

test('a token leaves the farmers who have left its phone, in whatever order the others register', async ({
  server,
}) => {
  const { farmers } = await saleAt(server, 'seal', { kgs: Array(5).fill(100) });
  const id = randomUUID();
  await notify(farmers, { id, removals: 0 });
  expect(await holders(server)).toBe('12345');
  await notify(farmers.slice(1), { id, removals: 1 });
  expect(await holders(server)).toBe('2345');
  await notify([farmers[1]!], { id, removals: 0 });
  expect(await holders(server)).toBe('2345');

  await notify(farmers.slice(0, 2), { id: randomUUID(), removals: 0 });
  expect(await holders(server)).toBe('12');
  await notify([farmers[4]!]);
  expect(await holders(server)).toBe('5');
});
