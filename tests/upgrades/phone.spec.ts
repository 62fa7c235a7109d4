import { payoutSheet } from '@crop-pool/core';
import { expectPaidExactly, finishSale } from './finish-sale';
import { expectReadableByRelease } from './released-api';
import { stored } from './stored-data';
import { expect, storedPhone, test } from './upgraded';

const { pools } = stored;
const idOf = (name: string) => pools[name]!.id;

const queued: { requestId: string; kind: string; status: string; input: object }[] = JSON.parse(
  storedPhone.storage.outbox!,
).actions;

test('with no signal the phone unlocks with its PIN, and shows its pools, queue, photos and sheet', async ({
  phone,
}) => {
  // The second launch reads what the first one migrated.
  await phone.restart();
  expect(phone.state()).toMatchObject({
    phase: 'locked',
    preferences: { language: 'fr', notifications: true },
  });
  await expect(phone.farmer.unlock('0000')).rejects.toMatchObject({ code: 'wrong_pin' });
  await phone.farmer.unlock(storedPhone.pin);
  expect(phone.state().phase).toBe('unlocked');
  expect(await phone.farmer.showPhrase(storedPhone.pin)).toBe(stored.farmers[1]!.phrase);

  const shown = Object.values(phone.state().pools).map(({ terms, view }) => [
    terms.crop,
    view?.stage ?? 'queued',
  ]);
  expect(Object.fromEntries(shown)).toEqual({
    Lentils: 'queued',
    Rice: 'queued',
    Cowpeas: 'seal',
    Soya: 'seal',
    Wheat: 'reveal',
    'Green grams': 'grading',
    Beans: 'bidding',
    Sesame: 'bidding',
    Maize: 'delivery',
    Groundnuts: 'delivery',
    Coffee: 'settled',
    Sorghum: 'cancelled',
  });
  expect(phone.pool(idOf('seal')).opening).toMatchObject({ qtyKg: 120, grade: 'B', autoReveal: true });
  expect(phone.pool(idOf('creating')).opening).toMatchObject({ qtyKg: 88, grade: 'B', autoReveal: false });

  const stands = ({ requestId }: { requestId: string }) => requestId !== storedPhone.overruled;
  expect(phone.state().outbox.filter(stands)).toMatchObject(
    queued.filter(stands).map(({ requestId, kind, status, input }) => ({
      requestId,
      kind,
      status: status === 'waiting' ? expect.stringMatching(/waiting|sending/) : status,
      input: kind === 'create' ? { ...input, transportMinor: 250_000n } : input,
    })),
  );

  await phone.farmer.sync();
  const sheet = payoutSheet(phone.pool(idOf('settled')).view!)!;
  expect(sheet.rows.map((row) => String(row.totalMinor)).sort()).toEqual(
    pools.settled!.sellers.map((seller) => seller.totalMinor).sort(),
  );
  const { sackId } = queued.find(({ kind }) => kind === 'grade')!.input as { sackId: string };
  const uri = await phone.farmer.photo(idOf('grading'), sackId, 'screen');
  expect(await phone.files.sizeBytes(uri.replace('memory:', ''))).toBeGreaterThan(0);
});

test('with signal its queue empties, and each action takes effect exactly once', async ({
  server,
  farmers,
  phone,
}) => {
  const requestIds = async () =>
    (await server.rows('select request_id from requests')).map((row) => row.request_id);
  const before = await requestIds();
  const unsent = queued.filter(
    ({ requestId }) => !before.includes(requestId) && requestId !== storedPhone.overruled,
  );
  expect(before).toContain(storedPhone.answerLost);

  await phone.farmer.sync();
  phone.link.requests.length = 0;
  phone.link.mend();
  await phone.settle();
  await phone.restart();
  await phone.settle();
  const refusedBefore = queued.filter(({ status }) => status === 'refused').map(({ requestId }) => requestId);
  expect(phone.state().outbox.filter(({ requestId }) => !refusedBefore.includes(requestId))).toEqual([]);
  for (const { requestId, kind } of unsent) {
    expect(await server.rows('select refusal from requests where request_id = $1', requestId), kind).toEqual([
      { refusal: null },
    ]);
  }
  // One photo was half uploaded, so only the other starts from nothing.
  expect(phone.requests(/^POST \/v1\/uploads/)).toHaveLength(1);

  const me = farmers[1]!;
  const view = (name: string) => me.view(idOf(name));
  const weights = async (name: string) =>
    (await view(name)).members.map((member) => [member.recordedKg, member.confirmedKg]);
  expect((await view('creating')).myEntry?.status).toBe('sealed');
  expect((await view('joining')).members).toHaveLength(3);
  await expect(view('leaving')).rejects.toThrow('unknown_pool');
  expect(phone.pool(idOf('seal')).view!.members[1]!.openingKey).toHaveLength(64);
  expect((await view('seal')).members[1]).toMatchObject({ entryStatus: 'sealed', wantsMoreTime: true });
  expect((await view('reveal')).myEntry).toMatchObject({ status: 'revealed', qtyKg: 275 });
  expect((await view('grading')).mySacks).toMatchObject([{ graded: true }, { graded: true }]);
  expect((await view('bidding')).myVoteBidId).toBe(pools.bidding!.bids.winning!.bidId);
  // The weight whose answer was lost is 140 kg. Applied again, it would undo a later 145 from another phone.
  expect((await weights('delivery')).slice(1, 3)).toEqual([
    [145, null],
    [262, 262],
  ]);
  expect((await weights('waiting'))[0]).toEqual([448, 448]);
  expect((await me.read('blocks', {})).blocks).toMatchObject([{ crop: 'Green grams' }]);
  expect(await server.rows(`select from reports where note = 'Si gunia'`)).toHaveLength(1);
  expect(await server.rows(`select from push_tokens where language = 'fr'`)).toHaveLength(1);
});

test('every sale ends with the exact amounts, and passes "Check this pool"', async ({ farmers, phone }) => {
  phone.link.mend();
  await phone.farmer.unlock(storedPhone.pin);
  await phone.settle();
  await farmers[2]!.do('join', { code: phone.pool(idOf('creating')).view!.code });

  const { cancelled: _, unwitnessed: __, ...sales } = pools;
  for (const [name, sale] of Object.entries(sales)) {
    await finishSale(sale, farmers, phone);
    await expectPaidExactly(sale, farmers);
    await expectReadableByRelease(farmers[2]!, sale.id);
    if (!sale.sellers.some(({ farmer }) => farmer === 1)) continue;
    // A check that is only `not_seen` would mean that the phone has lost what it witnessed.
    const { checks } = await phone.farmer.checkPool(sale.id);
    expect(
      checks.filter(({ outcome }) => outcome !== 'passed'),
      name,
    ).toEqual([]);
  }
});
