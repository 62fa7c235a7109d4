import { readdir } from 'node:fs/promises';
import { migrate } from '../../apps/server/src/foundation/db/migrate';
import { newFarmer, termsFrom } from '../../dev/kit';
import { PIN, QUICKLY } from '../client/phones';
import { backUp } from '../support/backups';
import { expect, test } from './village';

const CASES = [
  { order: 'register, delete, back up', photosSurvive: false },
  { order: 'back up, register, delete, other phone hears', photosSurvive: false },
  { order: 'back up, register, delete', photosSurvive: true },
  { order: 'register, back up, delete', photosSurvive: true },
];

for (const { order, photosSurvive } of CASES) {
  test(`a deleted farmer stays deleted: ${order}`, async ({ server, openPhone }) => {
    let backup, phone, otherPhone;
    const steps = {
      async register() {
        const farmer = await newFarmer(server, 'Amina');
        [phone, otherPhone] = [await openPhone(farmer), await openPhone(farmer)];
        await otherPhone.farmer.createPool(termsFrom(server.clock.nowMs()));
        await otherPhone.device.sync();
        otherPhone.foreground.set(false);
      },
      async delete() {
        await phone.farmer.erase(PIN);
        const marks = () => readdir(`${server.photoDir}/pools/deletions`).catch(() => []);
        await expect.poll(marks, QUICKLY).toEqual([expect.stringMatching(/^\w{64}$/)]);
      },
      'back up': async () => (backup = await backUp(server)),
      'other phone hears': () => otherPhone.device.sync(),
    };
    for (const step of order.split(', ')) await steps[step]();

    await backup.restore({ photosSurvive });
    for (const each of [phone, otherPhone]) await (await each.restart()).device.sync();
    expect(otherPhone.state().link).toBe('erased');
    expect(await server.rows('select alias from accounts union select alias from members')).toEqual([]);
  });
}

test('a locked farmer on a shared phone is registered again, and her entry is resent', async ({
  server,
  village,
}) => {
  const backup = await backUp(server);
  await village.playTo('bidding');
  const { phones, poolId } = village;
  const { lot } = village.view();
  const { farmerId } = phones[0]!.farmer;
  await phones[0]!.createIdentity('Her son');
  await village.sync();

  await backup.restore();
  await phones[0]!.restart();
  await village.sync();
  expect(phones[0]!.state().phase).toBe('locked');
  expect(phones[0]!.device.farmer(farmerId).store.getState().pools[poolId]!.view).toMatchObject({ lot });
  expect(village.view(1).stage).toBe('bidding');
});

test('a crash is no restore, and a host can declare one that the server cannot see', async ({
  server,
  village,
}) => {
  await village.playTo('bidding');
  await village.vote((await village.bid()).bidId, [0]);
  async function restartAfter(statement: string) {
    await server.stop();
    await server.rows(statement);
    await migrate(server.db);
    await server.start();
    await village.sync();
    expect(village.view().bids).toMatchObject([{ votedKg: 50 }]);
    return village.phones[0]!.requests(/rejoin/).length;
  }

  // Recovery from a crash empties every unlogged table, and changes nothing else.
  const unlogged = await server.rows(
    `select relname from pg_class where relpersistence = 'u' and relkind = 'r'`,
  );
  expect(await restartAfter(`truncate ${unlogged.map(({ relname }) => relname)}`)).toBe(0);
  expect(await restartAfter('vacuum full freeze not_restored')).toBe(0);
  expect(await restartAfter('delete from not_restored')).toBe(1);
});
