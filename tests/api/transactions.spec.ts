import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { newFarmer } from '../support/actors';
import { saleAt } from '../support/sale';
import { expect, test } from '../support/server';

const insert = (nonce: unknown) => sql`insert into nonces values (${nonce}, ${Number.MAX_SAFE_INTEGER})`;

test('a write that nobody waits for still fails its whole transaction', async ({ server }) => {
  const faults = { 'duplicate key': insert('first'), 'serialize a BigInt': insert({ unsendable: 1n }) };
  for (const [message, fault] of Object.entries(faults)) {
    for (const readsAfterwards of [false, true]) {
      const work = server.db.transaction(async (tx) => {
        for (const statement of [insert('first'), fault, insert('last')]) tx.send(statement);
        if (readsAfterwards) await tx.sql.selectFrom('nonces').selectAll().execute();
      });
      await expect(work).rejects.toThrow(message);
      expect(await server.rows('select nonce from nonces')).toEqual([]);
    }
  }

  await server.db.transaction(async (tx) => tx.send(insert('sound')));
  expect(await server.rows('select nonce from nonces')).toEqual([{ nonce: 'sound' }]);
});

test('a transaction whose connection is lost fails, and the next one gets a new connection', async ({
  server,
}) => {
  const work = server.db.transaction(async (tx) => {
    tx.send(insert('lost'));
    tx.send(sql`select pg_terminate_backend(pg_backend_pid())`);
  });
  await expect(work).rejects.toThrow('terminating connection');
  expect(await server.db.transaction((tx) => tx.rows(sql`select nonce from nonces`))).toEqual([]);
});

test('a running server gets over a column that a newer one has added', async ({ server }) => {
  const sale = await saleAt(server, 'bidding');
  await sale.bid();
  for (const [at, request] of [sale.view, sale.bid].entries()) {
    await server.rows(`alter table pools add column later_${at} integer`);
    await request().catch((error) => expect(error.message).toContain('unavailable'));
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
