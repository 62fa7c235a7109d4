import { DAY_MS, OWNER_FIRST_MS, payoutSheet } from '@crop-pool/core';
import { newFarmer } from '../../dev/kit';
import { backUp } from '../support/backups';
import { expect, test } from './village';

test('a pool does not settle on an old weight while its correction is on a slow phone', async ({
  server,
  village,
}) => {
  await village.playTo('delivery');
  await village.weigh(0, 0);
  await village.sync();
  const backup = await backUp(server);
  await village.weigh(0);
  await village.sync();
  await village.deliver([1, 2, 3, 4]);
  const sheet = village.sheet();

  await backup.restore();
  village.leaves(0);
  await village.sync();
  await server.jumpTo(server.clock.nowMs() + 6.5 * DAY_MS);
  await village.sync();
  expect(village.view(1)).toMatchObject({ stage: 'delivery', resendUntilMs: expect.any(Number) });
  await village.returns(0);
  expect([village.view().stage, village.sheet()]).toEqual(['settled', sheet]);
});

test('actions that were never sent wait for their stage, and a newcomer takes nobody’s seat', async ({
  server,
  village,
}) => {
  const backup = await backUp(server);
  await village.playTo('grading');
  const [slow] = village.phones;
  slow!.link.sever();
  village.leaves(0);
  await village.grade();

  await backup.restore();
  await village.sync();
  const newcomer = await newFarmer(server, 'Newcomer');
  await newcomer.do('join', { code: village.view().code });
  expect((await newcomer.view(village.poolId)).mySeat).toBeGreaterThan(5);
  await newcomer.do('leave', { poolId: village.poolId });
  await server.jumpTo(server.clock.nowMs() + 6 * DAY_MS);
  slow!.link.mend();
  await village.returns(0);
  expect(village.view()).toMatchObject({ stage: 'bidding', mySeat: 1, lot: { totalKg: 550 } });
  village.expectNothingQueuedOrRefused();
});

test('a neighbour opens the entry again for a farmer who connects only once', async ({ server, village }) => {
  await village.playTo('seal');
  const backup = await backUp(server);
  for (const phone of village.phones) await phone.seal(village.poolId);
  await village.sync();

  await backup.restore();
  village.leaves(0, 1);
  await village.sync();
  await village.returns(0);
  village.leaves(0);
  await village.returns(1);
  await server.jumpTo(server.clock.nowMs() + OWNER_FIRST_MS);
  await village.sync();
  await server.jumpTo(village.view(1).resendUntilMs!);
  await village.sync();
  expect(village.view(1).stage).toBe('grading');
  expect(village.view(1).members[0]).toMatchObject({ entryStatus: 'revealed' });
});

test('after a week the pool goes on, and the farmer who missed it keeps her final sheet', async ({
  server,
  village,
}) => {
  const backup = await backUp(server);
  await village.playTo('settled');
  const { phones, poolId } = village;
  const { mine } = payoutSheet(village.view())!;

  await backup.restore();
  village.leaves(0);
  await village.sync();
  await server.jumpTo(village.view(1).resendUntilMs!);
  await village.returns(0);
  expect(village.view(1).members).toHaveLength(4);
  await phones[0]!.restart();
  await phones[0]!.device.sync();
  const { pools, beforeRestore, outbox } = phones[0]!.state();
  expect([pools, outbox]).toEqual([{}, []]);
  expect(payoutSheet(beforeRestore[poolId]!.view)).toMatchObject({ final: true, mine });
});

test('a place cannot be altered, or taken by another farmer', async ({ server, village }) => {
  const backup = await backUp(server);
  await village.playTo('seal');
  const { poolId } = village;
  const member = await newFarmer(server, 'Member');
  await member.do('join', { code: village.view().code });
  const view = await member.view(poolId);
  const place = { ...view, ...view.members.at(-1) };
  const rejoin = { poolId, place, placeProof: view.placeProof, seats: [] };

  await backup.restore();
  await member.signIn();
  const outsider = await newFarmer(server, 'Outsider');
  await expect(outsider.do('rejoin', rejoin)).rejects.toThrow('unknown_pool');
  for (const change of [{ seat: 1 }, { premiumRateBp: 0 }, { round: 2 }])
    await expect(member.do('rejoin', { ...rejoin, place: { ...place, ...change } })).rejects.toThrow(
      'unknown_pool',
    );
  await member.do('rejoin', rejoin);
  expect(await member.view(poolId)).toMatchObject({ mySeat: 6, code: view.code });
});
