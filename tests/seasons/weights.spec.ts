import { awaitingMyConfirmation, backingInput, differingConfirmation, dueReminders } from '@crop-pool/client';
import { DAY_MS, HOUR_MS, waitEndsAtMs } from '@crop-pool/core';
import { saleAt, type Sale } from '../../dev/kit';
import { expect, PIN, test, type Phone } from '../client/phones';
import { expectReadableByRelease } from '../upgrades/released-api';

// With no premium and no transport, 1 kg of what was promised is worth 100.00.
const selling = (...kgs: number[]) => ({
  kgs,
  bidMinor: BigInt(kgs.reduce((sum, kg) => sum + kg)) * 10_000n,
  terms: { premiumRateBp: 0, transportMinor: 0n },
});

async function expectFinalAmounts({ farmers, poolId }: Sale, keptMinor: bigint[]) {
  const reader = farmers[0]!;
  const { rows, provisional } = await reader.read('payout', { poolId });
  expect([provisional, ...rows.sort((a, b) => a.seat - b.seat).map((row) => row.keptMinor)]).toEqual([
    false,
    ...keptMinor,
  ]);
  await expectReadableByRelease(reader, poolId);
}

async function expectOnPhone(phone: Phone, { poolId }: Sale, keptMinor: bigint) {
  await phone.device.sync();
  expect(phone.pool(poolId)!.view!.myShare).toMatchObject({ provisional: false, keptMinor });
  const { checks } = await phone.farmer.checkPool(poolId);
  expect(checks.filter(({ outcome }) => outcome === 'failed')).toEqual([]);
}

/** With no signal, the first two farmers each record 450 kg and confirm the other's. */
async function weighOffline(phones: Phone[], { poolId }: Sale) {
  for (const [at, { link, farmer }] of phones.entries()) {
    link.sever();
    await farmer.queue('delivery', { poolId, deliveredKg: 450 });
    await farmer.queue('confirm', { poolId, seat: 2 - at, deliveredKg: 450, typed: true });
  }
}

async function reconnect(phones: Phone[]) {
  for (const phone of phones) {
    phone.link.mend();
    // A fresh start leaves the phone locked, as it is in a background run.
    await phone.restart();
    await phone.device.sync();
  }
}

test('two farmers who weighed with no signal and reconnect 15 hours late are paid in full', async ({
  server,
  openPhone,
}) => {
  const sale = await saleAt(server, 'delivery', selling(450, 450, 100));
  const phones = [await openPhone(sale.farmers[0]), await openPhone(sale.farmers[1])];
  await weighOffline(phones, sale);
  await sale.deliver(2);
  await server.jumpTo(sale.terms.deadlinesMs.delivery + 15 * HOUR_MS);
  expect(await sale.view()).toMatchObject({ stage: 'delivery', myShare: { provisional: true } });

  await reconnect(phones);
  await expectFinalAmounts(sale, [4_500_000n, 4_500_000n, 1_000_000n]);
  for (const phone of phones) {
    await phone.restart();
    await expectOnPhone(phone, sale, 4_500_000n);
    expect(phone.state().outbox).toEqual([]);
    expect(phone.requests(/lateWeight/)).toHaveLength(1);
  }
});

for (const [when, lateMs, stage] of [
  ['15 hours late, the pool has waited', 15 * HOUR_MS, 'delivery'],
  ['9 days late, the cancelled sale is put right', 9 * DAY_MS, 'cancelled'],
] as const) {
  test(`when everyone was offline and reconnects ${when}`, async ({ server, openPhone }) => {
    const sale = await saleAt(server, 'delivery', selling(450, 450));
    const phones = [await openPhone(sale.farmers[0]), await openPhone(sale.farmers[1])];
    await weighOffline(phones, sale);
    await server.jumpTo(sale.terms.deadlinesMs.delivery + lateMs);
    expect((await sale.view()).stage).toBe(stage);

    await reconnect(phones);
    await expectFinalAmounts(sale, [4_500_000n, 4_500_000n]);
    for (const phone of phones) await expectOnPhone(phone, sale, 4_500_000n);
  });
}

test('weights that arrive after settlement become proposals, which their confirmers already back', async ({
  server,
  openPhone,
}) => {
  const sale = await saleAt(server, 'delivery', selling(450, 450, 50, 50));
  const { poolId, farmers } = sale;
  const phones = [await openPhone(farmers[0]), await openPhone(farmers[1])];
  await weighOffline(phones, sale);
  for (const at of [2, 3]) await sale.deliver(at);
  await server.jumpTo(waitEndsAtMs(sale.terms));
  await reconnect(phones);
  await expectFinalAmounts(sale, [0n, 0n, 5_000_000n, 5_000_000n]);

  const view = await farmers[2]!.view(poolId);
  const corrections = [1, 2].map((seat) => ({ kind: 'correction', seat, deliveredKg: 450 }) as const);
  expect(view.proposals).toMatchObject(corrections.map((proposal) => ({ proposal, heads: 2 })));
  for (const proposal of corrections) await farmers[2]!.do('back', backingInput(view, proposal));
  await expectFinalAmounts(sale, [4_500_000n, 4_500_000n, 500_000n, 500_000n]);
});

test('a phone that is killed before it can save the refusal still sends the weight on', async ({
  server,
  openPhone,
}) => {
  const sale = await saleAt(server, 'delivery', selling(450, 450));
  const phone = await openPhone(sale.farmers[0]);
  await weighOffline([phone], sale);
  await sale.farmers[1]!.do('delivery', { poolId: sale.poolId, deliveredKg: 450 });
  await server.jumpTo(sale.terms.deadlinesMs.delivery);
  const lost = await sale.farmers[0]!.signIn().then((me) =>
    me.json('POST', '/v1/delivery', phone.state().outbox[0]!.body),
  );
  expect(lost.body.code).toBe('stage_closed');

  await reconnect([phone]);
  await sale.farmers[1]!.do('confirm', { poolId: sale.poolId, seat: 1, deliveredKg: 450, typed: false });
  await expectOnPhone(phone, sale, 4_500_000n);
});

test('20 kg corrected to 200 holds the pool open until the correction is confirmed', async ({ phoneAt }) => {
  const sale = await phoneAt('delivery', selling(200, 100, 100));
  const { phone, poolId, farmers } = sale;
  await sale.deliver(0, 20);
  await sale.deliver(1);
  await farmers[2]!.do('delivery', { poolId, deliveredKg: 100 });
  // Sent in this order, the last confirmation would settle the pool ahead of the correction.
  phone.link.sever();
  await phone.farmer.queue('confirm', { poolId, seat: 3, deliveredKg: 100, typed: true });
  await phone.farmer.queue('delivery', { poolId, deliveredKg: 200 });
  await reconnect([phone]);
  expect(await sale.view()).toMatchObject({
    stage: 'delivery',
    members: [{ recordedKg: 200, confirmedKg: 20 }, { confirmedKg: 100 }, { confirmedKg: 100 }],
  });

  await farmers[1]!.do('confirm', { poolId, seat: 1, deliveredKg: 200, typed: false });
  await expectFinalAmounts(sale, [2_000_000n, 1_000_000n, 1_000_000n]);
});

test('a disputed correction is told to its owner, and the neighbour is not asked again', async ({
  phoneAt,
}) => {
  const sale = await phoneAt('delivery');
  const { phone, poolId, farmers } = sale;
  await sale.deliver(1, 20);
  await farmers[1]!.do('delivery', { poolId, deliveredKg: 100 });
  await phone.farmer.queue('confirm', { poolId, seat: 2, deliveredKg: 20, typed: true });
  await phone.settle();
  expect(awaitingMyConfirmation(phone.pool(poolId)!, phone.state().outbox)).toEqual([]);
  expect((await farmers[1]!.view(poolId)).seenByOthers).toEqual([{ seat: 1, deliveredKg: 20 }]);
  expect(await farmers[2]!.view(poolId)).toMatchObject({ seenByOthers: [], myConfirmations: [] });
});

for (const ending of ['the owner agrees', 'the wait ends']) {
  test(`200 against 199 is told to the owner, and pays 199 once ${ending}`, async ({ server, phoneAt }) => {
    const sale = await phoneAt('delivery', selling(200, 200));
    const { phone, poolId, farmers } = sale;
    await sale.deliver(1, 201);
    await phone.farmer.queue('delivery', { poolId, deliveredKg: 200 });
    await phone.settle();
    await farmers[1]!.do('confirm', { poolId, seat: 1, deliveredKg: 199, typed: true });

    await phone.until(() => phone.step(poolId) === 'weights_differ');
    expect(differingConfirmation(phone.pool(poolId)!, phone.state().outbox)).toEqual({
      seat: 2,
      deliveredKg: 199,
    });
    await phone.device.setNotifications(true, null);
    const reminders = dueReminders(phone.device.store.getState(), phone.farmer.serverNowMs());
    expect(new Set(reminders.map(({ kind }) => kind))).toEqual(new Set(['weights_differ']));

    if (ending === 'the wait ends') await server.jumpTo(waitEndsAtMs(sale.terms));
    else await phone.farmer.queue('delivery', { poolId, deliveredKg: 199 });
    await expectOnPhone(phone, sale, 1_990_000n);
    await expectFinalAmounts(sale, [1_990_000n, 2_010_000n]);
  });
}

test('in a pool of two, the record of the farmer who stays counts when the other deletes their data', async ({
  phoneAt,
}) => {
  const sale = await phoneAt('delivery', selling(300, 100));
  await sale.deliver(1);
  await sale.farmers[0]!.do('delivery', { poolId: sale.poolId, deliveredKg: 320 });
  await sale.farmers[1]!.do('erase', {});
  await expectOnPhone(sale.phone, sale, 3_000_000n);
  await expectFinalAmounts(sale, [3_000_000n, 1_000_000n]);
});

test('a farmer who recorded and then deleted their data is paid what an offline neighbour saw', async ({
  phoneAt,
}) => {
  const sale = await phoneAt('delivery', selling(450, 450));
  await weighOffline([sale.phone], sale);
  await sale.farmers[1]!.do('delivery', { poolId: sale.poolId, deliveredKg: 450 });
  await sale.farmers[1]!.do('erase', {});
  await reconnect([sale.phone]);
  await expectFinalAmounts(sale, [4_500_000n, 4_500_000n]);
});

test('two farmers on one phone, which last saw bidding, confirm each other with their own PINs', async ({
  phoneAt,
}) => {
  const sale = await phoneAt('bidding', selling(300, 100));
  const { phone, poolId } = sale;
  const first = phone.farmer;
  const second = await phone.device.restore({ phrase: sale.farmers[1]!.phrase, pin: '7777' });
  await phone.settle();
  const seen = (seat: number, deliveredKg: number) => ({ poolId, round: 1, seat, deliveredKg, typed: false });

  await first.queue('delivery', { poolId, deliveredKg: 300 });
  await second.queue('delivery', { poolId, deliveredKg: 100 });
  await expect(first.confirmWithPin('7777', seen(2, 100))).rejects.toThrow('wrong_pin');
  expect([first, second].map((farmer) => farmer.lockout().triesLeft)).toEqual([4, 5]);
  await first.confirmWithPin(PIN, seen(2, 100));
  await second.confirmWithPin('7777', seen(1, 300));
  expect(phone.state()).toMatchObject({ phase: 'unlocked', currentFarmerId: second.farmerId });
  await phone.device.sync();
  expect(phone.requests(/v1\/(delivery|confirm)/)).toEqual([]);

  await sale.advanceTo('delivery');
  await phone.device.sync();
  await expectFinalAmounts(sale, [3_000_000n, 1_000_000n]);
});
