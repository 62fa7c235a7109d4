import { sql } from 'kysely';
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
