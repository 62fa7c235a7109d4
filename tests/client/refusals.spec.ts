import { refusedActions } from '@crop-pool/client';
import { expect, test } from './phones';

test('a late vote is no refusal if its bid won, and stays one if another did', async ({ phoneAt }) => {
  for (const isForWinner of [true, false]) {
    const { phone, poolId, bid, others } = await phoneAt('bidding');
    const [loser, winner] = [await bid(90_000n), await bid()];
    phone.link.sever();
    await phone.farmer.queue('vote', { poolId, bidId: (isForWinner ? winner : loser).bidId });
    for (const neighbour of others) await neighbour.do('vote', { poolId, bidId: winner.bidId });
    phone.link.mend();
    await phone.farmer.sync();
    expect(phone.state().outbox.map(({ status }) => status)).toEqual(isForWinner ? [] : ['refused']);
  }
});

test('the refusal of a late weight goes once that weight counts', async ({ phoneAt, server }) => {
  const { phone, poolId, terms, others } = await phoneAt('delivery');
  phone.link.sever();
  await phone.farmer.queue('delivery', { poolId, deliveredKg: 95 });
  await server.jumpTo(terms.deadlinesMs.delivery);
  phone.link.mend();
  await phone.farmer.sync();
  expect(phone.state().outbox).toMatchObject([{ lastError: 'stage_closed', sentOn: true }]);

  await others[0]!.do('confirm', { poolId, seat: 1, deliveredKg: 95, typed: true });
  await phone.farmer.sync();
  expect(phone.state().outbox).toEqual([]);
});

test('a pool that is sent too late shows one refusal, and goes whole when that is dismissed', async ({
  phoneAt,
  server,
}) => {
  const { phone, terms } = await phoneAt('settled');
  phone.link.sever();
  const poolId = await phone.farmer.createPool(terms);
  await phone.do({ kind: 'seal', input: { poolId } });
  await server.jumpTo(terms.deadlinesMs.seal);
  phone.link.mend();
  await phone.farmer.sync();

  const refused = refusedActions(phone.state().outbox);
  expect(refused).toMatchObject([{ kind: 'create', lastError: 'deadline_past' }]);
  await phone.farmer.dismiss(refused[0]!.requestId);
  expect([phone.state().outbox, phone.pool(poolId)]).toEqual([[], undefined]);
});
