import { CONFIRMATION_GRACE_MS } from '@crop-pool/core';
import { saleAt, type Sale } from '../support/sale';
import { expect, test, type TestServer } from '../support/server';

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

async function inGrace(server: TestServer) {
  const sale = await saleAt(server, 'delivery');
  await sale.deliver(0);
  await record(sale, 2, 100);
  await server.jumpTo(sale.terms.deadlinesMs.delivery);
  return { sale, graceEndsAtMs: sale.terms.deadlinesMs.delivery + CONFIRMATION_GRACE_MS };
}

test('at the deadline records close, and a late confirmation still counts', async ({ server }) => {
  const { sale, graceEndsAtMs } = await inGrace(server);
  expect(await sale.view()).toMatchObject({ stage: 'delivery', graceEndsAtMs });
  await expect(record(sale, 3, 100)).rejects.toThrow('stage_closed');

  await confirm(sale, 3, 2, 100);
  expect(await sale.view()).toMatchObject({
    stage: 'settled',
    graceEndsAtMs: null,
    myShare: { provisional: false },
  });
  const rows = await sheet(sale);
  expect(rows.map((row) => row.deliveredKg)).toEqual([100, 100, 0]);
  expect(rows.reduce((sum, row) => sum + row.totalMinor, 0n)).toBe(100_001n);
});

test('after 48 hours an unconfirmed weight counts as nothing, and the sheet lists it', async ({ server }) => {
  const { sale, graceEndsAtMs } = await inGrace(server);
  await server.jumpTo(graceEndsAtMs);
  await expect(confirm(sale, 3, 2, 100)).rejects.toThrow('stage_closed');
  expect(await sheet(sale)).toMatchObject([
    { alias: 'Farmer 1', totalMinor: 100_001n, keptMinor: 99_001n, unconfirmedKg: null },
    { alias: 'Farmer 2', totalMinor: 0n, deliveredKg: 0, unconfirmedKg: 100 },
    { alias: 'Farmer 3', totalMinor: 0n, unconfirmedKg: null },
  ]);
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
