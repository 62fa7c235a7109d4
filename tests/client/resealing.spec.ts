import { smallPhoto } from '../../dev/kit';
import { expect, test, type Phone } from './phones';

const TWO = { kgs: [100, 100] };
const entryOf = (phone: Phone, poolId: string) => phone.pool(poolId).view!.myEntry;
const sealsSent = (phone: Phone) => phone.requests(/^POST \/v1\/seal/).length;

test('a changed weight keeps its photo, which is not sent again', async ({ phoneAt }) => {
  const { phone, poolId, others } = await phoneAt('seal', TWO);
  await phone.seal(poolId, { qtyKg: 900 });
  await phone.farmer.sync();
  const change = { qtyKg: 90, photoUri: (await phone.farmer.ownPhoto(poolId))!, replace: true };
  await Promise.all([phone.seal(poolId, change), phone.seal(poolId, change)]);
  await phone.farmer.sync();
  await others[0]!.seal(poolId, 100);
  await phone.farmer.sync();
  expect(entryOf(phone, poolId)).toMatchObject({ status: 'revealed', qtyKg: 90 });
  expect([sealsSent(phone), phone.requests(/uploads/).length, phone.files.values.size]).toEqual([2, 1, 1]);
});

test('of the entries sealed and withdrawn with no signal, only the last is sent', async ({
  phoneAt,
  server,
}) => {
  const { phone, poolId } = await phoneAt('seal', TWO);
  phone.link.sever();
  await phone.seal(poolId, { qtyKg: 9000 });
  await phone.farmer.queue('withdrawEntry', { poolId, entryId: phone.state().outbox[0]!.input.entryId });
  expect(phone.step(poolId)).toBe('seal');
  await phone.seal(poolId, { qtyKg: 900 });
  await phone.seal(poolId, { qtyKg: 90, replace: true });
  await phone.farmer.sync();
  await phone.restart();
  phone.link.mend();
  await phone.farmer.sync();
  expect(await server.rows('select seal_count, photo_stored from entries')).toEqual([
    { seal_count: 1, photo_stored: true },
  ]);
  expect(phone.state()).toMatchObject({ outbox: [], pools: { [poolId]: { opening: { qtyKg: 90 } } } });
  expect(phone.files.values.size).toBe(1);
});

for (const [isInTime, qtyKg] of [
  [true, 90],
  [false, 900],
] as const) {
  test(`a change to a seal whose answer was lost ${isInTime ? 'replaces it' : 'comes late, and the first stands with its photo'}`, async ({
    phoneAt,
    server,
  }) => {
    const { phone, poolId, others, terms } = await phoneAt('seal', TWO);
    await others[0]!.seal(poolId, 100);
    phone.foreground.set(false);
    phone.link.fateOf = () => 'lose-reply';
    await phone.seal(poolId, { qtyKg: 900 });
    await phone.until(({ outbox }) => outbox[0]!.lastError);
    expect(await server.rows('select photo_stored from entries where seat = 1')).toEqual([
      { photo_stored: false },
    ]);
    phone.link.sever();
    await phone.seal(poolId, { qtyKg: 90, photo: smallPhoto(320, 240), replace: true });
    await phone.farmer.sync();

    if (!isInTime) await server.jumpTo(terms.deadlinesMs.seal);
    const openingStatuses = new Set<string>();
    phone.farmer.store.subscribe(({ pools }) => openingStatuses.add(pools[poolId]!.opening!.status));
    phone.link.mend();
    await phone.farmer.sync();
    expect(phone.pool(poolId)).toMatchObject({
      opening: { qtyKg },
      view: { myEntry: { status: 'revealed', qtyKg } },
    });
    expect([...openingStatuses]).toEqual(['stored']);
    expect(phone.state().outbox.map(({ lastError }) => lastError)).toEqual(isInTime ? [] : ['stage_closed']);
  });
}

test("the farmer's other phone follows a change, and obeys the choice stored with it", async ({
  phoneAt,
  openPhone,
}) => {
  const { phone, poolId, farmers, others } = await phoneAt('seal', TWO);
  await phone.seal(poolId, { qtyKg: 900 });
  await phone.farmer.sync();
  const second = await openPhone(farmers[0]);
  await phone.seal(poolId, { qtyKg: 90, replace: true });
  await phone.farmer.queue('setAutoReveal', { poolId, autoReveal: false });
  await phone.farmer.sync();
  await others[0]!.seal(poolId, 100);
  await second.farmer.sync();
  expect(second.pool(poolId).opening).toMatchObject({ qtyKg: 90, autoReveal: false });
  expect([second.step(poolId), second.requests(/reveal/)]).toEqual(['reveal', []]);
});

test("the photo of a half-made entry outlasts a restart, and is that farmer's alone", async ({ phoneAt }) => {
  const { phone, poolId, others } = await phoneAt('seal', TWO);
  const { farmerId } = phone.farmer;
  for (const id of [poolId, poolId, null])
    await phone.farmer.setDraftPhoto(id, phone.files.capture(await smallPhoto()));
  await (await phone.restore(others[0]!.phrase)).settle();
  await (await phone.restart()).settle();
  expect([
    await phone.farmer.draftPhoto(poolId),
    await phone.farmer.draftPhoto(null),
    phone.files.values.size,
  ]).toEqual([null, null, 2]);

  const owner = phone.device.farmer(farmerId);
  await owner.seal({
    poolId,
    qtyKg: 90,
    grade: 'A',
    autoReveal: true,
    photoUri: (await owner.draftPhoto(poolId))!,
  });
  await owner.setDraftPhoto(null, null);
  await others[0]!.seal(poolId, 100);
  await owner.sync();
  // By now the pool may have reached grading, and the phone may hold the sacks to grade.
  expect((await phone.files.list()).filter((name) => !name.includes('-screen'))).toEqual([
    expect.stringContaining(owner.store.getState().pools[poolId]!.view!.myEntry!.id),
  ]);
});

test('automatic opening that is turned off, sealed on and turned off again with no signal ends up off', async ({
  phoneAt,
  server,
}) => {
  const { phone, poolId } = await phoneAt('seal', TWO);
  await phone.seal(poolId);
  await phone.farmer.sync();
  phone.link.sever();
  await phone.farmer.queue('setAutoReveal', { poolId, autoReveal: false });
  await phone.seal(poolId, { qtyKg: 90, autoReveal: true, replace: true });
  await phone.farmer.queue('setAutoReveal', { poolId, autoReveal: false });
  phone.link.mend();
  await phone.farmer.sync();
  expect(await server.rows('select seal_count, auto_reveal from entries')).toEqual([
    { seal_count: 2, auto_reveal: false },
  ]);
});
