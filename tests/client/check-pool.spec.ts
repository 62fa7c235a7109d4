import { commit, type Proposal } from '@crop-pool/core';
import type { Sale } from '../../dev/kit';
import { expect, test as base, type Phone } from './phones';

async function outcomes(phone: Phone, poolId: string, outcome: string) {
  const { checks } = await phone.farmer.checkPool(poolId);
  return checks.filter((check) => check.outcome === outcome).map(({ name }) => name);
}

/** The farmers at these places back the proposal, and the last of them decides it. */
async function agree({ poolId, farmers }: Sale, places: number[], proposal: Proposal, look = async () => {}) {
  for (const at of places) {
    await farmers[at]!.back(poolId, proposal);
    await look();
  }
  expect((await farmers[0]!.view(poolId)).decisions.at(-1)!.proposal).toEqual(proposal);
}

interface Watched extends Sale {
  phone: Phone;
  /** Alters the records and has the phone read them afresh, as a careful cheat would. */
  failedAfter(sql: string, ...values: unknown[]): Promise<string[]>;
}

const test = base.extend<{ watched: Watched }>({
  /** A settled pool, and a phone that saw every stage of it. */
  async watched({ phoneAt, server }, use) {
    const sale = await phoneAt('seal', { kgs: [120, 75, 100], bidMinor: 8_750_000n });
    const { phone, poolId, others } = sale;
    await phone.seal(poolId);
    for (const { farmer, kg } of sale.sellers.slice(1)) await farmer.seal(poolId, kg);
    await phone.farmer.sync();
    for (const farmer of others) await farmer.reveal(poolId);
    await sale.gradeAll();
    const { bidId } = await sale.bid();
    await phone.farmer.sync();
    await sale.accept(bidId);
    await phone.farmer.sync();
    await sale.advanceTo('settled');
    await phone.restart();
    await phone.farmer.sync();
    const { checks } = await phone.farmer.checkPool(poolId);
    expect(checks.filter(({ outcome }) => outcome !== 'passed')).toEqual([]);
    await use({
      ...sale,
      async failedAfter(sql, ...values) {
        await server.rows(sql, ...values);
        await server.rows('update pools set version = version + 1, base_version = version + 1');
        await phone.farmer.sync();
        return outcomes(phone, poolId, 'failed');
      },
    });
  },
});

test('the phone catches an altered share, bid, quantity and commitment', async ({ watched, server }) => {
  const { poolId, farmers, failedAfter } = watched;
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
    { poolId, farmerId: farmers[1]!.farmerId, photoHash },
    { qtyKg: 150, grade: 'A', salt },
  );
  const failed = await failedAfter(
    'update entries set commitment = $1, seal_count = 2 where seat = 2',
    forged,
  );
  expect(failed).toContain('seals');
  expect(failed).not.toContain('openings');
});

test("it catches core moved to transport, swapped names, and the currency's digits", async ({ watched }) => {
  const { failedAfter } = watched;
  const coreToTransport = `update shares set core_minor = core_minor - $1, transport_minor = transport_minor + $1
    where seat = 2`;
  expect(await failedAfter(coreToTransport, 300_000)).toEqual(['shares']);
  expect(await failedAfter(coreToTransport, -300_000)).toEqual([]);

  const swapNames = `update members set alias = 'Farmer ' || (5 - seat) where seat > 1`;
  expect(await failedAfter(swapNames)).toEqual(['names']);
  expect(await failedAfter(`update members set alias = 'Farmer ' || seat`)).toEqual([]);

  expect(await failedAfter('update pools set minor_digits = 3')).toEqual(['units']);
});

test('it catches a final weight changed from 75 to 750 kg, with the shares redone', async ({ watched }) => {
  const { phone, poolId, farmers, failedAfter } = watched;
  // The server redoes the shares for a correction, and the decision is then struck from its records.
  phone.link.sever();
  await farmers[1]!.do('lateWeight', { poolId, deliveredKg: 750 });
  await agree(watched, [2], { kind: 'correction', seat: 2, deliveredKg: 750 });
  phone.link.mend();
  expect(await outcomes(phone, poolId, 'not_seen')).toEqual(['decisions']);
  expect(await failedAfter('delete from decisions')).toEqual(['final_weights']);
});

test('it catches an edited share on screen while the audit data is honest', async ({ watched }) => {
  watched.phone.rewrite((response, url) =>
    url.includes('/audit') ? response : { ...response, body: response.body.replace(/"keptMinor":"/, '$&1') },
  );
  expect(await watched.failedAfter('select 1')).toEqual(['shown']);
});

test('it catches an agreed payout that is edited or struck out', async ({ watched }) => {
  const { phone, poolId, failedAfter } = watched;
  const payout = {
    kind: 'payout',
    receivedMinor: 7_000_000n,
    transportMinor: 0n,
    cashUnitMinor: 1n,
  } as const;
  await agree(watched, [1, 2], payout, phone.farmer.sync);
  expect(await outcomes(phone, poolId, 'passed')).toContain('decisions');
  expect(
    await failedAfter(`update decisions set proposal = proposal || '{"transportMinor": "9000"}'`),
  ).toEqual(['decisions']);
  expect(await failedAfter('delete from decisions')).toEqual(['decisions']);
});

test('an honest season with every remedy raises no alarm, however much of it a phone missed', async ({
  phoneAt,
  openPhone,
}) => {
  const sale = await phoneAt('seal', { kgs: [100, 200, 300, 400, 50, 60, 70] });
  const { phone, poolId, farmers } = sale;
  const away: Phone[] = [];
  const entryIdOf = (at: number) => farmers[at]!.openings.get(poolId)!.entryId;
  /** One phone follows everything. Another reads the pool now, and not again until the end. */
  async function look() {
    await phone.farmer.sync();
    if (phone.pool(poolId)!.view!.myShare) expect(await outcomes(phone, poolId, 'failed')).toEqual([]);
    const other = await openPhone(farmers[1]);
    other.stop();
    away.push(other);
  }
  const payout = (receivedMinor: bigint) =>
    ({ kind: 'payout', receivedMinor, transportMinor: 900n, cashUnitMinor: 100n }) as const;

  for (const { farmer, kg } of sale.sellers.slice(1))
    await farmer.seal(poolId, farmer === farmers[1] ? 20 : kg);
  await look();
  const replacesEntryIds = [entryIdOf(1)];
  await farmers[1]!.do('seal', { ...(await farmers[1]!.prepareSeal(poolId, 200)), replacesEntryIds });
  await phone.seal(poolId, { qtyKg: 100 });
  await look();
  for (const farmer of sale.others) await farmer.reveal(poolId);
  for (const [at, farmer] of farmers.entries())
    await farmer.gradeAll(poolId, [1 + (at % 5), 4, 5 - (at % 3)]);
  await look();
  await farmers[6]!.do('withdrawEntry', { poolId, entryId: entryIdOf(6) });
  await sale.accept((await sale.bid()).bidId);
  await look();
  await agree(sale, [1, 2, 3, 4], { kind: 'remove', seat: 6 }, phone.farmer.sync);
  await agree(sale, [1, 2, 3], payout(80_000n), phone.farmer.sync);
  await look();
  await farmers[4]!.do('erase', {});
  farmers.length = sale.sellers.length = 4;
  await sale.advanceTo('settled');
  await look();

  await agree(sale, [1, 2, 3], { kind: 'new_round' }, phone.farmer.sync);
  const { bidId } = await sale.bid(120_000n, 'Buyer 2');
  await look();
  await sale.accept(bidId);
  await look();
  for (const at of farmers.keys()) await sale.deliver(at, 90);
  await look();
  for (const [at, deliveredKg] of [
    [1, 150],
    [0, 95],
    [1, 190],
  ] as const) {
    await farmers[at]!.do('lateWeight', { poolId, deliveredKg });
    await agree(sale, [2, 3], { kind: 'correction', seat: at + 1, deliveredKg }, phone.farmer.sync);
    await agree(sale, [1, 2, 3], payout(BigInt(500 * deliveredKg)), phone.farmer.sync);
    await look();
  }
  await farmers[2]!.do('erase', {});
  await look();

  expect(await outcomes(phone, poolId, 'not_seen')).toEqual([]);
  for (const [at, other] of away.entries()) {
    await other.restart();
    expect(await outcomes(other, poolId, 'failed'), `away since look ${at}`).toEqual([]);
  }
});
