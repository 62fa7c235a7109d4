import { mayBeInDelivery, weightCommands } from '@crop-pool/client';
import { DAY_MS, OWNER_FIRST_MS } from '@crop-pool/core';
import { deadlinesFrom } from '../../dev/kit';
import { expect, test } from '../client/phones';
import { backBy, moreTime } from '../support/decisions';

test('a farmer who has a signal on two Fridays only is paid for her 720 kg', async ({
  phoneAt,
  openPhone,
  server,
}) => {
  const fridayMs = server.clock.nowMs();
  const deadlinesMs = deadlinesFrom(fridayMs, { seal: 2, reveal: 3, grading: 4, bidding: 5, delivery: 6 });
  const terms = { deadlinesMs, transportMinor: 0n };
  const {
    phone: absent,
    poolId,
    others,
    buyer,
  } = await phoneAt('seal', { kgs: [720, 360, 360, 360], terms });
  const neighbour = await openPhone(others[0]);
  await neighbour.seal(poolId, { qtyKg: 360 });
  await neighbour.device.sync();

  await absent.seal(poolId, { qtyKg: 720 });
  await absent.device.sync();
  expect(absent.pool(poolId).opening).toMatchObject({ neighbourCanOpen: true });
  absent.link.sever();

  for (const farmer of others.slice(1)) await farmer.seal(poolId, 360);
  for (const farmer of others.slice(1)) await farmer.reveal(poolId);
  await server.jumpTo(server.clock.nowMs() + OWNER_FIRST_MS);
  await neighbour.device.sync();
  for (const farmer of others) await farmer.gradeAll(poolId);
  await server.jumpTo(deadlinesMs.grading);
  await buyer.bid(9_000_000n);
  const [{ id: bidId }] = (await others[0]!.view(poolId)).bids;
  for (const farmer of others) await farmer.do('vote', { poolId, bidId });

  // At the scale her phone still shows the seal stage. She is the only one to confirm the last farmer's weight.
  expect([
    absent.pool(poolId).view!.stage,
    mayBeInDelivery(absent.pool(poolId), server.clock.nowMs()),
  ]).toEqual(['seal', true]);
  await absent.farmer.queue('delivery', { poolId, deliveredKg: 720 });
  await absent.farmer.queue('confirm', { poolId, seat: 4, deliveredKg: 360, typed: true });
  for (const [at, farmer] of others.entries()) {
    await farmer.do('delivery', { poolId, deliveredKg: 360 });
    await farmer.do('confirm', { poolId, seat: at + 1, deliveredKg: at === 0 ? 720 : 360, typed: true });
  }

  await server.jumpTo(fridayMs + 7 * DAY_MS);
  absent.link.mend();
  await absent.device.sync();

  // Of 90,000.00, weight pays 45.00 a kg. She graded nobody, so her kg count half towards the bonus of 9,000.00,
  // which then falls into four equal parts.
  expect(absent.pool(poolId).view).toMatchObject({ stage: 'settled', myShare: { keptMinor: 3_465_000n } });
  for (const farmer of others) expect((await farmer.view(poolId)).myShare!.keptMinor).toBe(1_845_000n);
  expect((await absent.farmer.checkPool(poolId)).ok).toBe(true);
});

test('weights that are saved before the sale stay on the phone, and count once delivery begins', async ({
  phoneAt,
  server,
}) => {
  const sale = await phoneAt('bidding', { kgs: [100, 200, 300] });
  const { phone, poolId, others } = sale;
  phone.link.sever();
  await backBy(sale, [2, 3], moreTime(7));
  await server.jumpTo(sale.terms.deadlinesMs.bidding + DAY_MS);

  const { record, confirm } = weightCommands(phone.pool(poolId).view!);
  await phone.farmer.queue(record, { poolId, deliveredKg: 100 });
  await phone.farmer.queue(confirm, { poolId, seat: 2, deliveredKg: 200, typed: true });
  phone.link.mend();
  await phone.device.sync();
  expect(phone.state().outbox.map(({ status }) => status)).toEqual(['waiting', 'waiting']);

  const { bidId } = await sale.bid();
  for (const farmer of others) await farmer.do('vote', { poolId, bidId });
  await phone.device.sync();
  expect((await sale.view()).members).toMatchObject([{ recordedKg: 100 }, { vouchedKg: 200 }, {}]);
});
