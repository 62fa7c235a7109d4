import { commit } from '@crop-pool/core';
import { expect, test } from './phones';

test('the phone catches an altered share, bid, quantity and commitment', async ({ phoneAt, server }) => {
  const { phone, poolId, others, gradeAll, bid, accept } = await phoneAt('seal');
  await phone.seal(poolId);
  for (const farmer of others) await farmer.seal(poolId, 100);
  await phone.farmer.sync();
  for (const farmer of others) await farmer.reveal(poolId);
  await gradeAll();
  const { bidId } = await bid();
  await phone.farmer.sync();
  await accept(bidId);
  await phone.restart();
  await phone.farmer.sync();
  const honest = await phone.farmer.checkPool(poolId);
  expect(honest.checks.filter(({ outcome }) => outcome !== 'passed')).toEqual([]);

  /** Alters the books and has the phone read them afresh, as a careful cheat would. */
  async function failedAfter(sql: string, ...values: unknown[]) {
    await server.rows(sql, ...values);
    await server.rows('update pools set version = version + 1, base_version = version + 1');
    await phone.farmer.sync();
    const { checks } = await phone.farmer.checkPool(poolId);
    return checks.filter(({ outcome }) => outcome === 'failed').map(({ name }) => name);
  }

  const moveBetweenShares = `update shares set core_minor = core_minor + $1 * (2 * seat - 5),
    total_minor = total_minor + $1 * (2 * seat - 5) where seat > 1`;
  expect(await failedAfter(moveBetweenShares, 1)).toEqual(['shares']);
  expect(await failedAfter(moveBetweenShares, -1)).toEqual([]);

  const changeBid = `with bid as (update bids set amount_minor = amount_minor + $1)
    update allocations set bid_minor = bid_minor + $1, core_pot_minor = core_pot_minor + $1`;
  expect(await failedAfter(changeBid, -5000)).toContain('bid');
  expect(await failedAfter(changeBid, 5000)).toEqual([]);

  expect(await failedAfter('update entries set qty_kg = 150 where seat = 2')).toEqual(
    expect.arrayContaining(['openings', 'quantities']),
  );

  // A commitment forged to fit hides the change from all but a phone that saw the first one.
  const [{ salt, photo_hash: photoHash }] = await server.rows('select * from entries where seat = 2');
  const forged = commit(
    { poolId, farmerId: others[0]!.farmerId, photoHash },
    { qtyKg: 150, grade: 'A', salt },
  );
  const failed = await failedAfter('update entries set commitment = $1 where seat = 2', forged);
  expect(failed).toContain('seals');
  expect(failed).not.toContain('openings');
});
