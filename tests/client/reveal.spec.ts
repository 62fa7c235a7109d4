import { expect, test, type Phone } from './phones';

const TWO = { kgs: [100, 100] };
const entryOf = (phone: Phone, poolId: string) => phone.pool(poolId).view!.myEntry;

test('a locked phone in the background reveals by itself, and only if asked to', async ({
  phoneAt,
  openPhone,
}) => {
  const { phone, poolId, others } = await phoneAt('seal', TWO);
  const byHand = await openPhone(others[0]);
  await phone.seal(poolId);
  await phone.farmer.sync();
  expect(phone.requests(/reveal/)).toEqual([]);
  phone.device.stop();
  await byHand.seal(poolId, { autoReveal: false });
  await byHand.farmer.sync();

  phone.foreground.set(false);
  await phone.restart();
  await phone.farmer.sync();
  expect(phone.state().phase).toBe('locked');
  expect(entryOf(phone, poolId)).toMatchObject({ status: 'revealed', qtyKg: 120 });
  expect([byHand.step(poolId), byHand.requests(/reveal/)]).toEqual(['reveal', []]);
});

test('an early reveal stays on the phone until the server says so, and holds nothing up', async ({
  phoneAt,
}) => {
  const { phone, poolId, others, terms } = await phoneAt('seal', TWO);
  await phone.seal(poolId, { autoReveal: false });
  await phone.farmer.reveal(poolId);
  await phone.farmer.queue('extend', { poolId, stage: 'seal', extensionCount: 0, wanted: true });
  phone.clock.setWall(terms.deadlinesMs.reveal - 1);
  await phone.restart();
  await phone.settle();
  expect(phone.state().outbox).toMatchObject([{ kind: 'reveal', attempts: 0 }]);

  await others[0]!.seal(poolId, 100);
  await phone.until(() => entryOf(phone, poolId)!.status === 'revealed');
});

test('an opening is never sent once reveal is known to be over', async ({ phoneAt, server }) => {
  const { phone, poolId, terms } = await phoneAt('seal', TWO);
  await phone.seal(poolId);
  await phone.farmer.reveal(poolId);
  await phone.farmer.sync();
  phone.device.stop();
  await server.jumpTo(terms.deadlinesMs.reveal);
  await phone.restart();
  await phone.farmer.sync();
  expect(phone.state().outbox).toMatchObject([
    { kind: 'reveal', status: 'refused', lastError: 'stage_closed' },
  ]);
  expect(phone.requests(/reveal/)).toEqual([]);
});

test('a stored opening is sent as it is, so a changed one is rejected', async ({ phoneAt }) => {
  const { phone, poolId, others } = await phoneAt('seal', TWO);
  await phone.seal(poolId);
  await phone.farmer.sync();
  phone.device.stop();
  const { values } = phone.storage;
  const key = `farmer:${phone.farmer.farmerId}:outbox`;
  values.set(key, values.get(key)!.replace('"qtyKg":120', '"qtyKg":150'));
  await others[0]!.seal(poolId, 100);
  await phone.restart();
  await phone.farmer.sync();
  expect([entryOf(phone, poolId)!.status, phone.step(poolId)]).toEqual(['rejected', 'watching']);
});

test('when two phones seal, the later one says so and reveals the standing entry', async ({
  phoneAt,
  openPhone,
}) => {
  const { phone, poolId, farmers, others } = await phoneAt('seal', TWO);
  const first = await openPhone(farmers[0]);
  phone.link.sever();
  await phone.seal(poolId, { qtyKg: 300, grade: 'C' });
  await first.seal(poolId, { qtyKg: 120, grade: 'B' });
  await first.farmer.sync();
  first.device.stop();

  phone.link.mend();
  await phone.farmer.sync();
  expect(phone.state().outbox).toMatchObject([
    { kind: 'seal', status: 'refused', lastError: 'already_sealed' },
  ]);
  expect(phone.pool(poolId).opening).toMatchObject({ qtyKg: 120, grade: 'B' });
  await others[0]!.seal(poolId, 100);
  await phone.farmer.sync();
  expect(entryOf(phone, poolId)).toMatchObject({ status: 'revealed', qtyKg: 120 });
});

test('a restored phone searches in slices with progress, and a typed quantity skips ahead', async ({
  phoneAt,
}) => {
  const { phone, poolId, sealAll } = await phoneAt('seal', { kgs: [99_999, 100] });
  phone.device.stop();
  await sealAll();
  // Each look at the clock takes 4 ms, and the search goes on only when the test moves it.
  const { after, monotonicMs } = phone.clock;
  let busyMs = 0;
  phone.clock.monotonicMs = () => monotonicMs() + (busyMs += 4);
  phone.clock.after = (delayMs, run) => after(Math.max(1, delayMs), run);
  await phone.restart();
  await phone.until(({ pools }) => {
    phone.clock.advance(1);
    const { opening } = pools[poolId]!;
    return opening?.status === 'searching' && opening.searchedKg > 0;
  });
  expect(phone.step(poolId)).toBe('restoring');

  expect(await phone.farmer.guessQuantity(poolId, 99_998)).toBe(false);
  expect(await phone.farmer.guessQuantity(poolId, 99_999)).toBe(true);
  await phone.farmer.reveal(poolId);
  await phone.until(() => entryOf(phone, poolId)!.qtyKg === 99_999);
});
