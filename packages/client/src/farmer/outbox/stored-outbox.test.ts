import format1 from '../../../fixtures/storage-format-1.json';
import { phoneHolding, PHRASE, PIN } from '../../testing/phone';
import { TERMS } from '../../testing/samples';

const [vote, ...others] = format1.outbox.actions;
const KEY = `farmer:${format1.vault.farmerId}:outbox`;

async function phoneWith(changes: object) {
  const phone = phoneHolding({ ...format1, outbox: { ...format1.outbox, ...changes } });
  await phone.device.start();
  return phone;
}

test('a vote that lacks a field is set aside until dismissed, and nothing else is lost', async () => {
  const { poolId, queuedAtMs, requestId } = vote!;
  const phone = await phoneWith({ actions: [{ ...vote, input: { poolId } }, ...others] });
  const { unreadableActions } = phone.state();
  expect(unreadableActions).toMatchObject([{ kind: 'vote', poolId, queuedAtMs }]);

  await phone.restart();
  expect(await phone.farmer.showPhrase(PIN)).toBe(PHRASE);
  expect(phone.state().outbox.map(({ kind }) => kind)).toEqual(others.map(({ kind }) => kind));
  const undamaged = await phoneWith({});
  await Promise.all([phone.farmer.sync(), undamaged.farmer.sync()]);
  expect(phone.state().pools).toEqual(undamaged.state().pools);
  expect([phone.state().unreadableActions, phone.errors.length]).toEqual([unreadableActions, 1]);
  expect(phone.storage.values.get(KEY)).toContain(requestId);

  await phone.farmer.dismiss(unreadableActions[0]!.id);
  await phone.restart();
  expect(phone.state().unreadableActions).toEqual([]);
});

test.each([[{}], [null], ['text'], [{ ...vote, kind: 'auction', poolId: 7, queuedAtMs: 1e300 }]])(
  'an action stored as %j is set aside',
  async (stored) => {
    const { outbox, unreadableActions } = (await phoneWith({ actions: [stored, ...others] })).state();
    expect(outbox).toHaveLength(others.length);
    expect(unreadableActions).toMatchObject([{ kind: null, poolId: null, queuedAtMs: null }]);
  },
);

test('a queued pool is still read when its crop would now be refused', async () => {
  const { bagKg, collectionPlace, collection, timeZone, ...released } = TERMS;
  const input = { ...released, poolId: vote!.poolId, transportMinor: '0', crop: 'Maize 0712345678' };
  const { outbox } = (await phoneWith({ actions: [{ ...vote, kind: 'create', input }] })).state();
  expect(outbox).toMatchObject([
    { input: { crop: input.crop, bagKg, collectionPlace, collection, timeZone } },
  ]);
});

test('a queue that is not even JSON is kept, and the farmer can go on', async () => {
  const phone = await phoneWith({});
  phone.device.stop();
  phone.storage.values.set(KEY, '{"actions":[cut short');
  await phone.restart();
  await phone.farmer.queue('vote', { poolId: vote!.poolId!, bidId: 2 });
  expect(phone.state()).toMatchObject({ phase: 'locked', unreadableActions: [{ kind: null }] });
  expect(phone.storage.values.get(KEY)).toContain('cut short');
});

test("a damaged opening costs no action, and no other pool's opening", async () => {
  const phone = await phoneWith({ openings: { ...format1.outbox.openings, [vote!.poolId!]: {} } });
  expect(phone.state().outbox).toHaveLength(format1.outbox.actions.length);
  expect(phone.state().pools[others.at(-1)!.poolId!]!.opening).toMatchObject({ qtyKg: 120 });
});

test("an action is sent as it was first made, whatever today's schema would make of it", async () => {
  const input = { deliveredKg: 95, droppedSince: true, poolId: vote!.poolId };
  const action = { ...vote, kind: 'delivery', status: 'waiting', input };
  const phone = await phoneWith({ actions: [action] });
  await phone.farmer.sync();
  const send = jest.spyOn(phone.http, 'send');
  await phone.restart();
  await phone.farmer.sync();
  const bodies = send.mock.calls.flatMap(([{ body }]: any) => body ?? []);
  expect(new Set(bodies)).toEqual(
    new Set([JSON.stringify({ requestId: vote!.requestId, ...input, round: 1 })]),
  );
});
