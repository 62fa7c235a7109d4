import { commandPath } from '@crop-pool/core';
import { expect, test } from './phones';

const kgs = [300, 100, 100];

test('a vote moved offline sells the lot at the later bid, and one taken back sells nothing', async ({
  phoneAt,
}) => {
  const { phone, poolId, bid, view } = await phoneAt('bidding', { kgs });
  const [low, high] = [await bid(4_000_000n), await bid(5_000_000n)];
  const voteOffline = async (...bidIds) => {
    phone.link.sever();
    for (const bidId of bidIds) await phone.farmer.queue('vote', { poolId, bidId });
    await phone.restart();
    phone.link.mend();
    await phone.settle();
  };

  await voteOffline(low.bidId, null);
  expect(await view()).toMatchObject({ stage: 'bidding', myVoteBidId: null });
  await voteOffline(low.bidId, high.bidId);
  expect((await view()).myShare?.bidMinor).toBe(5_000_000n);
  expect(phone.state().outbox).toEqual([]);
});

test('a delayed copy of an abandoned vote is refused, even when the later vote was refused too', async ({
  phoneAt,
}) => {
  const { phone, poolId, bid, buyer, farmers, view } = await phoneAt('bidding', { kgs });
  const [low, high] = [await bid(4_000_000n), await bid(5_000_000n)];
  phone.link.sever();
  await phone.farmer.queue('vote', { poolId, bidId: low.bidId });
  const [{ body }] = phone.state().outbox;
  for (const bidId of [null, high.bidId]) await phone.farmer.queue('vote', { poolId, bidId });
  await buyer.do('withdraw', { receiptToken: high.receiptToken });
  phone.link.mend();
  await phone.settle();
  expect(phone.state().outbox).toMatchObject([{ status: 'refused', lastError: 'bid_closed' }]);

  expect((await farmers[0].json('POST', commandPath('vote'), body)).body.code).toBe('request_replaced');
  expect(await view()).toMatchObject({ stage: 'bidding', myVoteBidId: null });

  await phone.farmer.queue('vote', { poolId, bidId: low.bidId });
  await phone.settle();
  expect([phone.state().outbox, (await view()).stage]).toEqual([[], 'delivery']);
});
