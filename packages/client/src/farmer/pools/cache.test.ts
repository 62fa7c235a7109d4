import { SECOND_MS } from '@crop-pool/core';
import { Lifetime } from '../../foundation/runtime/lifetime';
import { Records } from '../../foundation/storage/records';
import { offlinePhone } from '../../testing/phone';
import { bid, member, POOL_ID, TERMS, view } from '../../testing/samples';
import { PoolCache } from './cache';

const whole = (version: number, changes = {}) => ({ ...view({ version, ...changes }), base: view() });
const delta = (version: number, changes = {}) => ({
  ...view({ version, members: [], ...changes }),
  base: null,
});

async function cacheAtVersion5(changes = {}) {
  const phone = offlinePhone();
  const lifetime = new Lifetime(phone, phone.diagnostics.report);
  const records = new Records(lifetime, phone.storage.store);
  const reopen = () => new PoolCache({ lifetime, records, publish() {} });
  const cache = reopen();
  cache.apply(whole(5, changes), 1000, { ...TERMS, premiumRateBp: 500 });
  return { cache, reopen, clock: phone.clock };
}

test.each([
  ['a higher version, whatever its time', delta(6), 900, 6],
  ['no lower version from an earlier answer', whole(4), 900, 5],
  ['a lower version from a later answer, as after a backup is restored', whole(4), 1100, 4],
  ['no changes that lead to a lower version', delta(4), 1100, 5],
])('the cache takes %s', async (_, update, serverMs, version) => {
  const { cache, reopen } = await cacheAtVersion5();
  cache.apply(update, serverMs, undefined);
  expect(reopen().view(POOL_ID)!.version).toBe(version);
});

test('the witness keeps the terms that the farmer agreed to, and outlasts a server that goes back', async () => {
  const { cache, reopen } = await cacheAtVersion5({ bids: [bid(1)] });
  cache.apply(whole(4, { bids: [bid(1, { amountMinor: 7n })] }), 1100, undefined);
  expect(reopen().witness(POOL_ID)).toMatchObject({ premiumRateBp: 500, amountMinorByBid: { 1: 100_001n } });
});

test('a large view is written once for a run of changes', async () => {
  const members = Array.from({ length: 500 }, (_, at) => member(at + 1));
  const { cache, reopen, clock } = await cacheAtVersion5({ members });
  for (const version of [6, 7, 8]) cache.apply(delta(version), 1100, undefined);
  expect(reopen().view(POOL_ID)!.version).toBe(5);
  clock.advance(10 * SECOND_MS);
  expect(reopen().view(POOL_ID)).toMatchObject({ version: 8, members });
});
