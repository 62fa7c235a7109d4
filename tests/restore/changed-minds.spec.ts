import { restoreLosses } from '@crop-pool/client';
import { DAY_MS } from '@crop-pool/core';
import { backUp } from '../support/backups';
import { expect, test } from './village';

test('a vote or backing that was taken back after the backup decides nothing', async ({
  server,
  village,
}) => {
  await village.playTo('bidding');
  const [low, high] = [await village.bid(9_000_000n), await village.bid()];
  await village.vote(low.bidId, [4]);
  await village.back({ kind: 'remove', seat: 1 }, [4]);
  const backup = await backUp(server);
  await village.vote(high.bidId, [4]);
  await village.back({ kind: 'remove', seat: 1 }, [4], false);
  await village.vote(low.bidId, [3]);
  await village.back({ kind: 'remove', seat: 1 }, [2, 3]);

  await backup.restore();
  village.leaves(4);
  await village.sync();
  await village.returns(4);
  expect(village.view(1)).toMatchObject({
    stage: 'bidding',
    bids: [{ votedKg: 140 }, { votedKg: 170 }],
    proposals: [{ heads: 2 }],
  });
});

test('a bid that its buyer withdrew after the backup gets no votes back, and is named', async ({
  server,
  village,
}) => {
  await village.playTo('bidding');
  const { bidId, receiptToken } = await village.bid();
  const backup = await backUp(server);
  await village.vote(bidId, [4]);
  await village.buyer.do('withdraw', { receiptToken });
  await village.sync();

  await backup.restore();
  await village.sync();
  const before = village.phones[4]!.state().beforeRestore[village.poolId]!.view;
  expect(village.view().bids).toMatchObject([{ status: 'open', votedKg: 0 }]);
  expect(restoreLosses(before, village.view(4)).reopenedBids).toMatchObject([{ id: bidId }]);
});

test('changed entries, a withdrawal and a report come back as they were, through two restores', async ({
  server,
  village,
}) => {
  await village.playTo('seal');
  const { phones, poolId } = village;
  await phones[0]!.seal(poolId, { qtyKg: 5000 });
  await village.sync();
  const backup = await backUp(server);
  await phones[0]!.seal(poolId, { qtyKg: 500, replace: true });
  await village.sync();
  await village.seal();
  await village.reveal();
  await village.queue(1, 'withdrawEntry', { entryId: village.view(1).myEntry!.id });
  await village.sync();
  await village.queue(0, 'report', { sackId: village.view().mySacks[0]!.sackId, kind: 'unsafe', note: '' });
  await village.sync();
  await village.grade();
  const { lot, hiddenSacks, myEntry } = village.view();

  await backup.restore();
  village.leaves(0);
  await village.sync();
  expect(village.view(2).stage).toBe('seal');
  await backup.restore();
  await village.returns(0);
  expect(village.view()).toMatchObject({
    lot,
    hiddenSacks,
    myEntry: { qtyKg: 50, photoHash: myEntry!.photoHash },
  });
  village.expectNothingQueuedOrRefused();
});

for (const backupAt of ['no pool', 'delivery'] as const) {
  test(`a removal, a second round, a phoned bid and two payouts are rebuilt from ${backupAt}`, async ({
    server,
    village,
  }) => {
    const early = await backUp(server);
    await village.playTo('delivery');
    const backup = backupAt === 'delivery' ? await backUp(server) : early;
    const { phones, poolId } = village;
    await village.back({ kind: 'remove', seat: 2 });
    await village.weigh(2, 1);
    await village.back({ kind: 'new_round' });
    const offer = {
      amountMinor: 9_000_000n,
      label: 'Mill',
      validUntilMs: server.clock.nowMs() + DAY_MS,
      lotKg: 470,
    };
    await phones[0]!.farmer.passOnBid({ poolId, offer });
    await village.sync();
    await village.vote();
    await village.deliver([0, 2, 3, 4]);
    for (const receivedMinor of [8_000_000n, 8_500_000n])
      await village.back({ kind: 'payout', receivedMinor, transportMinor: 0n, cashUnitMinor: 100n });
    const sheet = village.sheet();

    await backup.restore();
    await village.sync();
    expect(village.view()).toMatchObject({ stage: 'settled', round: 2, payoutCount: 2 });
    expect(village.sheet()).toEqual(sheet);
    expect(await phones[0]!.farmer.checkPool(poolId)).toMatchObject({ ok: true });
    village.expectNothingQueuedOrRefused();
  });
}

test('the first to return to a lost pool are no majority', async ({ server, village }) => {
  const backup = await backUp(server);
  await village.playTo('seal');
  await village.back({ kind: 'remove', seat: 3 }, [3, 4]);
  await backup.restore();
  village.leaves(0, 1);
  await village.sync();
  await village.returns(0, 1);
  expect(village.view().proposals).toMatchObject([{ proposal: { seat: 3 }, heads: 2 }]);
});

test('a weight sent after settlement is again only a proposal', async ({ server, village }) => {
  await village.playTo('delivery');
  const backup = await backUp(server);
  await village.deliver();
  await village.weigh(0, 54);
  await village.sync();
  const [sheet, { proposals }] = [village.sheet(), village.view()];
  expect(proposals).toMatchObject([{ proposal: { kind: 'correction' } }]);

  await backup.restore();
  await village.sync();
  expect([village.sheet(), village.view().proposals]).toEqual([sheet, proposals]);
});
