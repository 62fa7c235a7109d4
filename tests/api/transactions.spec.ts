import { randomUUID } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import { newFarmer, saleAt } from '../../dev/kit';
import { expect, test, type TestServer } from '../support/server';

const insert = (nonce: unknown) => sql`insert into nonces values (${nonce}, ${Number.MAX_SAFE_INTEGER})`;

async function inOneTransaction(server: TestServer, statements: RawBuilder<unknown>[]) {
  await server.db.sql.transaction().execute(async (tx) => {
    for (const statement of statements) await statement.execute(tx);
  });
}

test('a write that fails undoes its whole transaction, and leaves the connection usable', async ({
  server,
}) => {
  const faults = { 'duplicate key': insert('first'), 'serialize a BigInt': insert({ unsendable: 1n }) };
  for (const [message, fault] of Object.entries(faults)) {
    await expect(inOneTransaction(server, [insert('first'), fault, insert('last')])).rejects.toThrow(message);
    expect(await server.rows('select nonce from nonces')).toEqual([]);
  }

  await inOneTransaction(server, [insert('sound')]);
  expect(await server.rows('select nonce from nonces')).toEqual([{ nonce: 'sound' }]);
});

test('a transaction whose connection is lost fails, and the next one gets a new connection', async ({
  server,
}) => {
  const hangUp = sql`select pg_terminate_backend(pg_backend_pid())`;
  await expect(inOneTransaction(server, [insert('lost'), hangUp])).rejects.toThrow(/terminat/);
  await inOneTransaction(server, [insert('next')]);
  expect(await server.rows('select nonce from nonces')).toEqual([{ nonce: 'next' }]);
});

test('a running server gets over a column that a newer one has added', async ({ server }) => {
  const sale = await saleAt(server, 'bidding');
  await sale.bid();
  for (const [at, request] of [sale.view, sale.bid].entries()) {
    await server.rows(`alter table pools add column later_${at} integer`);
    await request();
    await Promise.all(Array.from({ length: 10 }, () => sale.bid()));
  }
});

test('a command that races the deletion of its farmer is applied or turned away', async ({ server }) => {
  const { code, terms } = await saleAt(server, 'seal');
  for (let round = 0; round < 5; round++) {
    const farmer = Object.assign(await newFarmer(server, 'Farmer 4'), { renews: false });
    const answers = await Promise.all([
      farmer.send('erase', {}),
      farmer.send('join', { code }),
      farmer.send('create', { poolId: randomUUID(), ...terms }),
      farmer.send('notify', { pushToken: 'ExpoPushToken[x]', language: 'en', enabled: true }),
    ]);
    for (const { status } of answers) expect([200, 401]).toContain(status);
  }
  expect(
    await server.rows(`select from members where alias like 'Farmer 4%' union all select from push_tokens`),
  ).toEqual([]);
});
