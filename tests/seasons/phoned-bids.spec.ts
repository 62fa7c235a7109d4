import { randomUUID } from 'node:crypto';
import { commandPath, DAY_MS } from '@crop-pool/core';
import { saleAt } from '../../dev/kit';
import { dumpTables } from '../support/dump';
import { expectReadableByRelease } from '../upgrades/released-api';
import { expect, test } from '../client/phones';

const offerOf = (amountMinor: bigint, more = {}) => ({
  amountMinor,
  label: 'Mill',
  phone: '000 111 222',
  validUntilMs: Date.now() + 30 * DAY_MS,
  lotKg: 300,
  ...more,
});

test('of a phoned bid that is changed offline, only the latest choice reaches the board', async ({
  phoneAt,
}) => {
  const { phone, poolId, farmers, view } = await phoneAt('bidding');
  phone.link.sever();
  await phone.farmer.passOnBid({ poolId, offer: offerOf(9_500_000n) });
  await phone.farmer.passOnBid({ poolId, offer: offerOf(7_000_000n, { label: 'Depot' }) });
  const [mill, depot] = phone.state().outbox;
  await phone.farmer.queue('phonedBid', { ...mill.input, offer: offerOf(950_000n) });
  await phone.farmer.queue('phonedBid', { ...depot.input, offer: null });
  await phone.restart();
  phone.link.mend();
  await phone.settle();

  expect(phone.state().outbox).toEqual([]);
  for (const { body } of [mill, depot])
    expect((await farmers[0].json('POST', commandPath('phonedBid'), body)).body.code).toBe(
      'request_replaced',
    );
  expect((await view()).bids).toMatchObject([{ amountMinor: 950_000n, status: 'open', passedOnBySeat: 1 }]);
});

test('only its farmer changes a phoned bid, which wins by the same vote and outlives their name', async ({
  server,
}) => {
  const { poolId, farmers, view } = await saleAt(server, 'bidding');
  const [first, second, passer] = farmers;
  const named = { poolId, phonedId: randomUUID() };
  await passer.do('phonedBid', { ...named, offer: offerOf(900_000n) });
  await first.do('phonedBid', { ...named, offer: null });
  await first.do('vote', { poolId, bidId: 1 });
  await expect(passer.do('phonedBid', { ...named, offer: offerOf(1n, { lotKg: 400 }) })).rejects.toThrow(
    'lot_changed',
  );
  await passer.do('phonedBid', { ...named, offer: offerOf(800_000n) });

  expect(await view()).toMatchObject({
    myVoteBidId: null,
    bids: [
      { status: 'withdrawn', endReason: 'replaced', hadMyVote: true, votedKg: 0 },
      { status: 'open', phone: '000 111 222', passedOnBySeat: 3, votedKg: 0 },
    ],
  });
  expect((await passer.view(poolId)).bids[1].phonedId).toBe(named.phonedId);
  for (const bid of (await second.view(poolId)).bids)
    expect([bid.phonedId, bid.hadMyVote]).toEqual([undefined, undefined]);
  await expectReadableByRelease(first, poolId);

  expect(await first.do('vote', { poolId, bidId: 2 })).toEqual({ accepted: false });
  expect(await second.do('vote', { poolId, bidId: 2 })).toEqual({ accepted: true });
  await passer.do('erase', {});
  const { bids, members } = await view();
  expect(bids[1]).toMatchObject({ status: 'accepted', phone: '000 111 222', passedOnBySeat: 3 });
  expect(members[2]).toMatchObject({ seat: 3, alias: null });
  expect(JSON.stringify(await dumpTables(server))).not.toContain(passer.alias);
});

test('a phoned bid that ran out while it waited is never open', async ({ server }) => {
  const { poolId, farmers, view } = await saleAt(server, 'bidding');
  const offer = offerOf(900_000n, { validUntilMs: server.clock.nowMs() });
  await farmers[0].do('phonedBid', { poolId, phonedId: randomUUID(), offer });
  expect((await view()).bids).toMatchObject([{ status: 'expired' }]);
});
