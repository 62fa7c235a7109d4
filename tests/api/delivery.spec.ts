import { backingInput } from '@crop-pool/client';
import { DAY_MS } from '@crop-pool/core';
import { saleAt, type Sale } from '../../dev/kit';
import { expect, test } from '../support/server';
import { expectReadableByRelease } from '../upgrades/released-api';

const record = (sale: Sale, seat: number, deliveredKg: number) =>
  sale.farmers[seat - 1]!.do('delivery', { poolId: sale.poolId, deliveredKg });
const confirm = (sale: Sale, bySeat: number, seat: number, deliveredKg: number, typed = false) =>
  sale.farmers[bySeat - 1]!.do('confirm', { poolId: sale.poolId, seat, deliveredKg, typed });
const sheet = async (sale: Sale) =>
  (await sale.farmers[0]!.read('payout', { poolId: sale.poolId })).rows.sort((a, b) => a.seat - b.seat);

test('a weight counts once another farmer gives the same number, in either order', async ({ server }) => {
  const sale = await saleAt(server, 'delivery');
  expect(await record(sale, 1, 90)).toEqual({ confirmed: false });
  await expect(confirm(sale, 1, 1, 90)).rejects.toThrow('own_weight');
  await expect(confirm(sale, 1, 9, 90)).rejects.toThrow('unknown_neighbour');
  expect(await confirm(sale, 2, 1, 80)).toEqual({ confirmed: false });
  expect((await sale.view()).myShare).toMatchObject({ version: 1, deliveredKg: 100 });
  expect(await confirm(sale, 3, 1, 90)).toEqual({ confirmed: true });
  expect((await sale.view()).myShare).toMatchObject({
    version: 2,
    deliveredKg: 90,
    totalKg: 290,
    provisional: true,
  });

  await confirm(sale, 1, 2, 70);
  expect((await sale.view()).myConfirmations).toEqual([{ seat: 2, deliveredKg: 70 }]);
  expect(await record(sale, 2, 70)).toEqual({ confirmed: true });
  const { myShare, myConfirmations } = await sale.view();
  expect([myShare!.version, myShare!.totalKg, myConfirmations]).toEqual([3, 260, []]);
  expect(await sale.farmers[0]!.do('allocate', { poolId: sale.poolId })).toEqual({ share: myShare });
});

test('a confirmed weight stands until its correction is confirmed afresh', async ({ server }) => {
  const sale = await saleAt(server, 'delivery');
  await sale.deliver(0, 100);
  await record(sale, 1, 60);
  expect((await sale.view()).myShare!.deliveredKg).toBe(100);
  await confirm(sale, 3, 1, 60);
  expect(await record(sale, 1, 100)).toEqual({ confirmed: false });
  expect((await sale.view()).myShare!.deliveredKg).toBe(60);
});

test('above 110% of the promise, the confirmer must type the weight', async ({ server }) => {
  const sale = await saleAt(server, 'delivery');
  await record(sale, 1, 110);
  expect(await confirm(sale, 2, 1, 110)).toEqual({ confirmed: true });
  await record(sale, 2, 111);
  expect((await sheet(sale))[1]!.unconfirmedKg).toBeNull();
  await expect(confirm(sale, 1, 2, 111)).rejects.toThrow('type_the_weight');
  expect(await confirm(sale, 1, 2, 111, true)).toEqual({ confirmed: true });
});

test('a confirmation of a correction that is still on its way outlasts that of the first figure', async ({
  server,
}) => {
  const sale = await saleAt(server, 'delivery');
  await record(sale, 1, 10);
  await confirm(sale, 2, 1, 100);
  await confirm(sale, 3, 1, 10);
  expect(await record(sale, 1, 100)).toEqual({ confirmed: true });
});

test('after the deadline `delivery` is closed, and the pool settles once the last confirmation arrives', async ({
  server,
}) => {
  const sale = await saleAt(server, 'delivery', { kgs: [100, 100] });
  const { delivery: deadlineMs } = sale.terms.deadlinesMs;
  await sale.deliver(0);
  await record(sale, 2, 100);
  await server.jumpTo(deadlineMs + 6 * DAY_MS);
  expect(await sale.view()).toMatchObject({ stage: 'delivery', graceEndsAtMs: deadlineMs + 7 * DAY_MS });
  await expect(record(sale, 2, 90)).rejects.toThrow('stage_closed');

  await confirm(sale, 1, 2, 100);
  expect(await sale.view()).toMatchObject({ stage: 'settled', graceEndsAtMs: null });
  expect((await sheet(sale)).map((row) => row.deliveredKg)).toEqual([100, 100]);
});

test('when the wait ends, each weight is the smaller of its record and the most that a neighbour saw', async ({
  server,
}) => {
  const sale = await saleAt(server, 'delivery', { kgs: Array(7).fill(100) });
  await record(sale, 1, 100);
  await confirm(sale, 2, 1, 90);
  await confirm(sale, 3, 1, 95);
  await confirm(sale, 1, 2, 70);
  await confirm(sale, 1, 3, 900, true);
  await sale.deliver(3, 100);
  await record(sale, 4, 60);
  await sale.deliver(4, 10);
  await record(sale, 5, 100);
  await record(sale, 6, 100);

  await server.jumpTo(sale.terms.deadlinesMs.delivery + 7 * DAY_MS);
  await expect(confirm(sale, 1, 6, 100)).rejects.toThrow('stage_closed');
  const rows = await sheet(sale);
  expect(rows.map((row) => row.deliveredKg)).toEqual([95, 70, 100, 60, 10, 0, 0]);
  expect(rows.map((row) => row.unconfirmedKg)).toEqual([100, null, null, null, 100, 100, null]);
  expect(rows.reduce((sum, row) => sum + row.totalMinor, 0n)).toBe(100_001n);
  await expectReadableByRelease(sale.farmers[1]!, sale.poolId);

  const late = () => sale.farmers[6]!.do('lateWeight', { poolId: sale.poolId, deliveredKg: 80 });
  expect(await late()).toEqual({ confirmed: false });
  expect((await sheet(sale))[6]).toMatchObject({ deliveredKg: 0, unconfirmedKg: 80 });
  await server.jumpTo(sale.terms.deadlinesMs.delivery + 38 * DAY_MS);
  await expect(late()).rejects.toThrow('stage_closed');
});

test('a pool in which every weight is confirmed at 0 kg is cancelled', async ({ server }) => {
  const sale = await saleAt(server, 'delivery', { kgs: [10, 20] });
  for (const at of [0, 1]) await sale.deliver(at, 0);
  expect(await sale.view()).toMatchObject({
    stage: 'cancelled',
    cancelReason: 'nothing_delivered',
    myShare: null,
  });
});

test('a member who is not in the sale learns nothing of a disputed weight', async ({ server }) => {
  const sale = await saleAt(server, 'reveal', { kgs: [100, 100, 100] });
  const { poolId, farmers, terms } = sale;
  for (const farmer of farmers.slice(0, 2)) await farmer.reveal(poolId);
  await server.jumpTo(terms.deadlinesMs.grading);
  await sale.accept((await sale.bid()).bidId);
  const before = await farmers[2]!.view(poolId);
  await record(sale, 1, 90);
  await confirm(sale, 2, 1, 80);
  expect(await farmers[2]!.view(poolId)).toEqual(before);
});

test('a late weight or confirmation does not bring back a backing that was taken back', async ({
  server,
}) => {
  const { poolId, farmers, view } = await saleAt(server, 'settled', { kgs: Array(5).fill(100) });
  const [owner, neighbour] = [farmers[0]!, farmers[1]!];
  const correction = { kind: 'correction', seat: 1, deliveredKg: 110 } as const;
  const lateWeight = () => owner.do('lateWeight', { poolId, deliveredKg: 110 });
  const lateConfirm = (deliveredKg: number) =>
    neighbour.do('lateConfirm', { poolId, seat: 1, deliveredKg, typed: true });
  const heads = async () => (await view()).proposals[0]?.heads;
  await lateWeight();
  await lateConfirm(110);
  await neighbour.do('back', backingInput(await view(), correction, false));
  await lateWeight();
  expect(await heads()).toBe(1);

  await lateConfirm(110);
  expect(await heads()).toBe(2);
  await lateConfirm(100);
  expect(await heads()).toBe(1);

  await owner.do('back', backingInput(await view(), correction, false));
  await lateConfirm(105);
  expect(await heads()).toBeUndefined();
});

test('the one farmer left in a pool that was cancelled for want of deliveries settles it with a late weight', async ({
  server,
}) => {
  const { poolId, farmers, terms, view } = await saleAt(server, 'delivery', { kgs: [100, 100] });
  await farmers[1]!.do('erase', {});
  await server.jumpTo(terms.deadlinesMs.delivery + 7 * DAY_MS);
  await farmers[0]!.do('lateWeight', { poolId, deliveredKg: 90 });
  expect(await view()).toMatchObject({ stage: 'settled', myShare: { deliveredKg: 90 } });
});
