import type { ApiFarmer } from '../../dev/kit';
import { expect, test } from '../client/phones';
import { expectReadableByRelease } from '../upgrades/released-api';

const SALE = { kgs: [90, 180, 270], bidMinor: 2_700_000n, terms: { transportMinor: 0n } };

function keptBy(farmers: ApiFarmer[], poolId: string) {
  return Promise.all(farmers.map(async (farmer) => (await farmer.view(poolId)).myShare?.keptMinor));
}

test('900 kg sealed for 90 is sealed again, and buyers bid for the crop that exists', async ({ phoneAt }) => {
  const { phone, poolId, farmers, others, advanceTo, view } = await phoneAt('seal', SALE);
  await phone.seal(poolId, { qtyKg: 900 });
  await phone.farmer.sync();
  await others[0]!.seal(poolId, 180);

  phone.link.sever();
  await phone.seal(poolId, { qtyKg: 90, replace: true });
  await phone.restart();
  phone.link.mend();
  await phone.farmer.sync();
  await expectReadableByRelease(others[0]!, poolId);
  await others[1]!.seal(poolId, 270);
  await Promise.all([phone.farmer.sync(), ...others.map((farmer) => farmer.reveal(poolId))]);
  await advanceTo('settled');

  // 27,000.00 for 540 kg of equal quality is 50.00 a kg.
  expect(await view()).toMatchObject({ stage: 'settled', lot: { totalKg: 540 } });
  expect(await keptBy(farmers, poolId)).toEqual([450_000n, 900_000n, 1_350_000n]);
  expect((await phone.farmer.checkPool(poolId)).ok).toBe(true);
});

test('900 kg that is noticed only during bidding is withdrawn, and the others sell theirs', async ({
  phoneAt,
}) => {
  const { phone, poolId, farmers, others, bid } = await phoneAt('bidding', { ...SALE, kgs: [900, 180, 270] });
  await bid(6_750_000n);
  await phone.farmer.queue('withdrawEntry', { poolId, entryId: phone.pool(poolId).view!.myEntry!.id });
  expect(phone.step(poolId)).toBe('withdrawing');
  await phone.farmer.sync();
  expect(phone.step(poolId)).toBe('watching');

  await others[1]!.do('vote', { poolId, bidId: (await bid(2_250_000n)).bidId });
  for (const [at, deliveredKg] of [180, 270].entries()) {
    await others[at]!.do('delivery', { poolId, deliveredKg });
    await others[1 - at]!.do('confirm', { poolId, seat: at + 2, deliveredKg, typed: false });
  }
  expect(await keptBy(farmers, poolId)).toEqual([undefined, 900_000n, 1_350_000n]);
});
