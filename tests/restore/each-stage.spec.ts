import { restoreLosses } from '@crop-pool/client';
import { DAY_MS } from '@crop-pool/core';
import { backUp } from '../support/backups';
import { expect, test } from './village';

const STEPS = ['register', 'gather', 'seal', 'reveal', 'grade', 'bid', 'vote', 'deliver', 'sync'] as const;
const MOMENTS = [
  'before anyone registered',
  'before the pool was created',
  'during seal',
  'during reveal',
  'during grading',
  'before the bid',
  'before the votes',
  'during delivery',
  'after settlement',
];

for (const [stepsDone, moment] of MOMENTS.entries()) {
  test(`a settled sale is rebuilt to the same amounts from a backup taken ${moment}`, async ({
    server,
    village,
  }) => {
    for (const step of STEPS.slice(0, stepsDone)) await village[step]();
    const backup = await backUp(server);
    for (const step of STEPS.slice(stepsDone)) await village[step]();
    const { phones, poolId } = village;
    const { stage, code, buyerUrl, sale } = village.view();
    const sheet = village.sheet();
    expect(stage).toBe('settled');

    server.clock.jumpTo(village.view().deadlinesMs.delivery + DAY_MS);
    await backup.restore();
    await phones[4]!.device.sync();
    for (const phone of phones) await phone.restart();
    await village.sync();

    const isBidLost = stepsDone <= STEPS.indexOf('bid');
    if (isBidLost) {
      expect(village.view()).toMatchObject({ stage: 'bidding', bids: [] });
      expect(restoreLosses(phones[0]!.state().beforeRestore[poolId]!.view, village.view())).toMatchObject({
        lostBids: [{ amountMinor: 16_500_001n, status: 'accepted' }],
        earlierSheet: { final: true, rows: sheet!.map(([seat, , toPayMinor]) => ({ seat, toPayMinor })) },
      });
      await village.bid();
      expect(village.view().bids).toMatchObject([{ votedHeads: 0 }]);
      await village.vote();
    }

    expect(village.view()).toMatchObject({ stage, code, buyerUrl, ...(!isBidLost && { sale }) });
    village.expectNothingQueuedOrRefused();
    for (const [at, phone] of phones.entries()) {
      expect(village.sheet(at)).toEqual(sheet);
      expect(phone.state().beforeRestore).toEqual({});
      expect(await phone.farmer.checkPool(poolId)).toMatchObject({ ok: true });
    }
    expect(server.logLines.filter((line) => line.includes('"event":"restored"'))).toHaveLength(1);
  });
}

test('a phone keeps its actions and photo until the pool can no longer change', async ({
  server,
  village,
}) => {
  await village.playTo('settled');
  const { files, storage } = village.phones[0]!;
  const kept = () => [
    [...files.values.keys()].some((name) => name.includes('own-')),
    [...storage.values.values()].some((text) => text.includes('"kind":"confirm"')),
  ];
  await server.jumpTo(village.view().endedAtMs! + 29 * DAY_MS);
  await village.sync();
  expect(kept()).toEqual([true, true]);
  await server.jumpTo(village.view().endedAtMs! + 31 * DAY_MS);
  await village.sync();
  expect(kept()).toEqual([false, false]);
});
