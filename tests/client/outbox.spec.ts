import { DAY_MS, MINUTE_MS, SECOND_MS, SERVER_TIME_HEADER } from '@crop-pool/core';
import { saleAt, termsFrom } from '../../dev/kit';
import { httpReply, type Fate } from '../support/tcp-proxy';
import { expect, PIN, test, type Phone } from './phones';

const asServer = (status: number, body: string, headers = {}) =>
  httpReply(status, body, { [SERVER_TIME_HEADER]: Date.now(), ...headers });
const problem = (code: string, retry: boolean) => JSON.stringify({ code, message: '', retry });

function answerDeliveries(phone: Phone, fate: Fate) {
  phone.link.fateOf = (request) => (request === 'POST /v1/delivery' ? fate : 'pass');
}

test('a first launch, a new pool and a seal, all offline, arrive in order after a restart', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone();
  phone.link.sever();
  await phone.device.createIdentity({ phrase: phone.device.newPhrase(), alias: 'Farmer 1', pin: PIN });
  const poolId = await phone.farmer.createPool(termsFrom(server.clock.nowMs()));
  await phone.seal(poolId);
  phone.online.set(false);
  await phone.restart();
  await phone.until(({ link }) => link === 'offline');

  const steps = [phone.step(poolId)];
  phone.farmer.store.subscribe(() => steps.at(-1) === phone.step(poolId) || steps.push(phone.step(poolId)));
  phone.link.mend();
  phone.online.set(true);
  await phone.until(({ outbox }) => outbox.length === 0);
  expect(steps).toEqual(['seal_saved', 'photo_awaited', 'sealed']);
  expect(await server.rows('select status from entries')).toEqual([{ status: 'sealed' }]);
});

test("only the server's own yes takes an action off the queue", async ({ phoneAt }) => {
  const { phone, poolId, view } = await phoneAt('delivery');
  const { version } = await view();
  const setbacks: [Fate, string][] = [
    [httpReply(200, '<html>Buy a data bundle</html>'), 'offline'],
    [httpReply(200, '{"result":{}}'), 'offline'],
    [httpReply(403, problem('blocked', false)), 'offline'],
    [httpReply(502, 'Bad Gateway'), 'offline'],
    [asServer(200, '{"result":{"conf'), 'unavailable'],
    [asServer(409, 'Conflict'), 'unavailable'],
    [asServer(429, problem('rate_limited', true)), 'rate_limited'],
    [asServer(500, problem('internal', true)), 'internal'],
    [asServer(425, problem('from_a_newer_server', true)), 'from_a_newer_server'],
    ['lose-reply', 'offline'],
  ];
  answerDeliveries(phone, 'stall');
  await phone.farmer.queue('delivery', { poolId, deliveredKg: 95 });
  await phone.until(() => phone.requests(/delivery/).length);
  phone.clock.advance(30 * SECOND_MS);
  await phone.until(({ outbox }) => outbox[0]!.lastError === 'offline');
  for (const [fate, lastError] of setbacks) {
    answerDeliveries(phone, fate);
    await phone.farmer.sync();
    expect(phone.state().outbox).toMatchObject([{ status: 'waiting', lastError }]);
  }

  phone.link.mend();
  await phone.farmer.sync();
  expect(phone.state().outbox).toEqual([]);
  expect(await view()).toMatchObject({ version: version + 1, members: [{ recordedKg: 95 }, {}, {}] });
});

test('Retry-After is obeyed, even when another action is queued meanwhile', async ({ phoneAt }) => {
  const { phone, poolId } = await phoneAt('delivery');
  answerDeliveries(phone, asServer(429, problem('rate_limited', true), { 'retry-after': 20 }));
  await phone.farmer.queue('delivery', { poolId, deliveredKg: 95 });
  await phone.until(({ outbox }) => outbox[0]!.lastError);
  phone.link.mend();
  phone.clock.advance(20 * SECOND_MS - 1);
  await phone.farmer.queue('delivery', { poolId, deliveredKg: 96 });
  await phone.farmer.blocks();
  expect(phone.requests(/delivery/)).toHaveLength(1);
  phone.clock.advance(1);
  await phone.until(({ outbox }) => outbox.length === 0);
  expect(phone.pool(poolId).view!.members[0]!.recordedKg).toBe(96);
});

test('a final refusal, known or not, stays on show and blocks nothing', async ({ phoneAt }) => {
  const { phone, poolId } = await phoneAt('delivery');
  answerDeliveries(phone, asServer(422, problem('from_a_newer_server', false)));
  const requestId = await phone.farmer.queue('delivery', { poolId, deliveredKg: 95 });
  for (const seat of [1, 2])
    await phone.farmer.queue('confirm', { poolId, seat, deliveredKg: 90, typed: false });
  await phone.farmer.sync();
  await phone.restart();
  expect(phone.pool(poolId).view!.myConfirmations).toEqual([{ seat: 2, deliveredKg: 90 }]);
  expect(phone.state().outbox).toMatchObject([
    { status: 'refused', lastError: 'from_a_newer_server' },
    { status: 'refused', lastError: 'own_weight' },
  ]);
  await phone.farmer.dismiss(requestId);
  expect(phone.state().outbox).toMatchObject([{ kind: 'confirm' }]);
});

test('an acknowledged action counts as done while its view is still to come', async ({ phoneAt }) => {
  const { phone, poolId } = await phoneAt('delivery');
  phone.link.fateOf = (request) => (request.startsWith('GET') ? 'cut' : 'pass');
  await phone.farmer.queue('delivery', { poolId, deliveredKg: 95 });
  await phone.farmer.sync();
  await phone.restart();
  expect([phone.state().outbox[0]!.status, phone.step(poolId)]).toEqual(['received', 'await_confirmation']);
  phone.link.mend();
  await phone.farmer.sync();
  expect([phone.state().outbox, phone.requests(/delivery/).length]).toEqual([[], 1]);
});

test('an expired token renews itself, and the server alone says what is late', async ({
  phoneAt,
  server,
}) => {
  const terms = termsFrom(server.clock.nowMs() + 100 * DAY_MS);
  const { phone, poolId, others } = await phoneAt('seal', { terms });
  phone.clock.setWall(terms.deadlinesMs.seal + 2 * DAY_MS);
  await server.jumpTo(terms.deadlinesMs.seal - 10 * MINUTE_MS);
  await phone.restart();
  await phone.farmer.queue('extend', { poolId, stage: 'seal', extensionCount: 0, wanted: true });
  await phone.settle();
  expect([phone.state().outbox, phone.requests(/session/).length]).toEqual([[], 2]);
  expect(Math.abs(phone.farmer.serverNowMs() - server.clock.nowMs())).toBeLessThan(MINUTE_MS);

  phone.link.fateOf = (request) => (request === 'POST /v1/seal' ? 'cut' : 'pass');
  await phone.seal(poolId);
  await others[0]!.do('extend', { poolId, stage: 'seal', extensionCount: 0, wanted: true });
  await phone.until(({ outbox }) => outbox[0]!.deadlineMs === terms.deadlinesMs.seal + DAY_MS);

  phone.clock.setWall(0);
  await server.jumpTo(terms.deadlinesMs.seal + DAY_MS);
  phone.link.mend();
  await phone.farmer.sync();
  expect(phone.state().outbox).toMatchObject([{ status: 'refused', lastError: 'stage_closed' }]);
});

test('a phone killed before any one of its writes still ends with one revealed entry', async ({
  openPhone,
  server,
}) => {
  for (let fatalWrite = 1, wasKilled = true; wasKilled; fatalWrite++) {
    const { poolId, code, sealAll, view } = await saleAt(server, 'seal', { kgs: [100] });
    await sealAll();
    const phone = await openPhone();
    const phrase = phone.device.newPhrase();
    let wasSaved = false;
    const useTheApp = async () => {
      const farmer = await phone.device.createIdentity({ phrase, alias: 'Farmer 2', pin: PIN });
      if (!wasSaved) {
        if (!phone.pool(poolId)) await farmer.join(code, await farmer.invitation(code));
        await phone.seal(poolId);
        wasSaved = true;
      }
      await farmer.sync();
    };

    let writes = 0;
    phone.storage.beforeWrite = () => {
      if (++writes !== fatalWrite) return;
      phone.device.stop();
      throw new Error('Killed');
    };
    await useTheApp().catch(() => expect(writes).toBe(fatalWrite));
    expect(writes).toBeLessThanOrEqual(fatalWrite);
    wasKilled = writes === fatalWrite;
    phone.storage.beforeWrite = null;
    await phone.restart();
    await useTheApp();
    expect((await view()).members, `write ${fatalWrite}`).toMatchObject([{}, { entryStatus: 'revealed' }]);
    expect([phone.state().outbox, phone.files.values.size]).toEqual([[], 1]);
    phone.device.stop();
  }
});

test('a request first sent without its round, as 0.1.0 did, is still known as a repeat', async ({
  phoneAt,
}) => {
  const { phone, poolId } = await phoneAt('delivery');
  const { send } = phone.http;
  phone.http.send = (request) => send({ ...request, body: request.body?.replace(',"round":1', '') });
  answerDeliveries(phone, 'lose-reply');
  await phone.farmer.queue('delivery', { poolId, deliveredKg: 95 });
  await phone.farmer.sync();
  expect(phone.state().outbox[0]!.body).toContain(',"round":1');

  phone.http.send = send;
  phone.link.mend();
  await phone.farmer.sync();
  expect(phone.state().outbox).toEqual([]);
});
