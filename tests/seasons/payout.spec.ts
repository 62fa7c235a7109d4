import { backingInput, myReceived, ownSheet } from '@crop-pool/client';
import { DAY_MS, groupRows, payoutSheet, type PayoutTerms } from '@crop-pool/core';
import { saleAt, type Sale } from '../../dev/kit';
import { expect, test, type Phone } from '../client/phones';
import { expectReadableByRelease } from '../upgrades/released-api';

const terms = { transportMinor: 50_000n };

function group({ poolId, farmers }: Sale, phones: Phone[]) {
  const sheetOn = (phone: Phone) => payoutSheet(phone.pool(poolId)!.view!)!;
  const sync = () => Promise.all(phones.map((phone) => phone.farmer.sync()));
  const bySeat = (rows: { seat: number; toPayMinor: bigint | null }[]) =>
    rows.toSorted((a, b) => a.seat - b.seat).map(({ toPayMinor }) => toPayMinor);
  return {
    sheetOn,
    async back(at: number, payout: PayoutTerms) {
      await sync();
      const phone = phones[at]!;
      await phone.farmer.queue(
        'back',
        backingInput(phone.pool(poolId)!.view!, { kind: 'payout', ...payout }),
      );
      await phone.farmer.sync();
    },
    /** On each farmer's own phone, on everyone's sheet, and from the server. */
    async expectPaid(amountsMinor: bigint[]) {
      await sync();
      expect(phones.map((phone) => sheetOn(phone).mine.toPayMinor)).toEqual(amountsMinor);
      for (const phone of phones) {
        expect(bySeat(sheetOn(phone).rows)).toEqual(amountsMinor);
        expect((await phone.farmer.checkPool(poolId)).ok).toBe(true);
      }
      expect(bySeat((await farmers[0]!.read('payout', { poolId })).rows)).toEqual(amountsMinor);
    },
  };
}

test('70% arrives and is paid for, and then the lorry costs more', async ({ server, openPhone }) => {
  const sale = await saleAt(server, 'delivery', { kgs: [100, 300, 600], bidMinor: 1_000_000n, terms });
  const { poolId, farmers } = sale;
  const phones = await Promise.all(farmers.map(openPhone));
  const { sheetOn, back, expectPaid } = group(sale, phones);
  for (const [at, kg] of [70, 210, 420].entries()) await sale.deliver(at, kg);

  const paid = { receivedMinor: 700_000n, transportMinor: 50_000n, cashUnitMinor: 1n };
  await back(2, paid);
  await expectPaid([95_000n, 285_000n, 570_000n]);
  await back(1, paid);
  await expectPaid([65_000n, 195_000n, 390_000n]);

  const first = phones[0]!;
  first.link.sever();
  await first.farmer.queue('markReceived', { poolId, receivedMinor: 65_000n });
  expect(myReceived(first.pool(poolId)!, first.state().outbox)).toEqual({
    receivedMinor: 65_000n,
    waiting: true,
  });
  for (const at of [1, 2]) await back(at, { ...paid, transportMinor: 80_030n, cashUnitMinor: 500n });
  first.link.mend();
  await first.farmer.sync();

  await expectPaid([62_000n, 186_000n, 371_500n]);
  const sheet = sheetOn(phones[2]!);
  expect(sheet).toMatchObject({ final: true, leftOverMinor: 470n });
  expect(groupRows(sheet).payable.rows[0]).toMatchObject({
    toPayMinor: 62_000n,
    receivedMinor: 65_000n,
    ofBid: { keptMinor: 95_000n },
  });
  expect(phones.flatMap((phone) => phone.requests(/payout/))).toEqual([]);
  await expectReadableByRelease(farmers[0]!, poolId);
});

test('a farmer who brings and records nothing is held back, and then the others share all', async ({
  server,
  openPhone,
}) => {
  const sale = await saleAt(server, 'delivery', { kgs: [100, 300, 450], bidMinor: 900_000n, terms });
  const phones = await Promise.all(sale.farmers.map(openPhone));
  const { sheetOn, expectPaid } = group(sale, phones);
  for (const at of [0, 1]) await sale.deliver(at);

  await expectPaid([100_000n, 300_000n, 450_000n]);
  expect(phones.map((phone) => sheetOn(phone).mine.heldBack)).toEqual([false, false, true]);
  for (const phone of phones) {
    expect(groupRows(sheetOn(phone))).toMatchObject({
      payable: { totalMinor: 400_000n },
      heldBack: { rows: [{ seat: 3, weighedKg: null }] },
    });
  }

  await server.jumpTo(sale.terms.deadlinesMs.delivery + 7 * DAY_MS);
  await expectPaid([212_500n, 637_500n, 0n]);
  expect(phones.map((phone) => sheetOn(phone).final)).toEqual([true, true, true]);
});

test('a farmer who has recorded 0 kg is told of no money, even before the pool hears of it', async ({
  phoneAt,
}) => {
  const { phone, poolId } = await phoneAt('delivery');
  phone.link.sever();
  await phone.farmer.queue('delivery', { poolId, deliveredKg: 0 });
  const { mine } = ownSheet(phone.pool(poolId)!, phone.state().outbox)!;
  expect(mine).toMatchObject({ toPayMinor: 0n, deliveredKg: 0, heldBack: true });
});

test('only sellers see a received mark, and it can be taken back', async ({ server, openPhone }) => {
  const sale = await saleAt(server, 'reveal');
  const { poolId, farmers } = sale;
  const watcher = farmers.pop()!;
  sale.sellers.pop();
  await sale.revealAll();
  await server.jumpTo(sale.terms.deadlinesMs.reveal);
  await sale.advanceTo('settled');
  const phone = await openPhone(farmers[1]);
  const isMarked = () => phone.pool(poolId)!.view!.members[0]!.receivedMinor === 49_000n;

  const watched = await watcher.view(poolId);
  await farmers[0]!.do('markReceived', { poolId, receivedMinor: 49_000n });
  await phone.until(isMarked);
  expect(await watcher.view(poolId)).toEqual(watched);
  await farmers[0]!.do('markReceived', { poolId, receivedMinor: null });
  await phone.until(() => !isMarked());
});
