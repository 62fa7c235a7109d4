import { DAY_MS } from '@crop-pool/core';
import { expect, PIN, test, type Phone } from './phones';

function expectWiped(phone: Phone) {
  expect(phone.state()).toMatchObject({ phase: 'new', currentFarmerId: null, farmers: [] });
  expect([phone.storage.values.size, phone.files.values.size]).toEqual([0, 0]);
}

test('a lost key erases nothing until a phrase that the server knows is given', async ({
  phoneAt,
  server,
}) => {
  const { phone, poolId, farmers } = await phoneAt('reveal');
  const { phrase } = farmers[0]!;
  phone.storage.fault = 'key_lost';
  await phone.restart();
  const stored = new Map(phone.storage.values);
  await expect(phone.device.restore({ phrase: phone.device.newPhrase(), pin: PIN })).rejects.toThrow(
    'unknown_farmer',
  );
  phone.link.sever();
  await expect(phone.device.restore({ phrase, pin: PIN })).rejects.toThrow('offline');
  expect([phone.state().phase, phone.storage.values]).toEqual(['key_lost', stored]);
  expect(await server.rows('select from accounts')).toHaveLength(farmers.length);

  phone.link.mend();
  expect(await phone.device.checkPhrase(phrase)).toEqual({ alias: 'Farmer 1' });
  await phone.device.restore({ phrase, pin: PIN });
  await phone.farmer.sync();
  await phone.farmer.reveal(poolId);
  await phone.farmer.sync();
  expect(phone.step(poolId)).toBe('revealed');
});

test('full storage refuses new work plainly, and still sends and reveals the old', async ({ phoneAt }) => {
  const { phone, poolId, others } = await phoneAt('seal', { kgs: [100, 100] });
  phone.files.full = true;
  await expect(phone.seal(poolId)).rejects.toThrow('storage_full');
  phone.files.full = false;
  phone.storage.fault = 'full';
  await expect(phone.seal(poolId)).rejects.toThrow('storage_full');
  await phone.farmer.sync();
  expect([phone.step(poolId), phone.files.values.size]).toEqual(['seal', 0]);

  phone.storage.fault = null;
  await phone.seal(poolId);
  phone.storage.fault = 'full';
  await others[0]!.seal(poolId, 100);
  await phone.farmer.sync();
  expect(phone.step(poolId)).toBe('revealed');

  phone.link.sever();
  phone.storage.fault = null;
  await phone.farmer.sync();
  await phone.restart();
  expect([phone.step(poolId), phone.state().outbox]).toEqual(['revealed', []]);
});

test('deletion wipes this phone, and another phone learns of it without undoing it', async ({
  phoneAt,
  openPhone,
  server,
}) => {
  const { phone, poolId, farmers } = await phoneAt('grading');
  const tablet = await openPhone(farmers[0]);
  phone.link.sever();
  await expect(phone.farmer.erase(PIN)).rejects.toThrow('offline');
  expect(phone.step(poolId)).toBe('grade');
  phone.link.mend();
  await phone.farmer.erase(PIN);
  expectWiped(phone);

  await tablet.farmer.sync();
  expect(tablet.state()).toMatchObject({ phase: 'unlocked', link: 'erased' });
  expect(await server.rows('select from accounts')).toHaveLength(farmers.length - 1);
});

test('a phone whose farmer was deleted elsewhere stops trying to sign in', async ({ phoneAt }) => {
  const { phone, farmers } = await phoneAt('grading');
  await farmers[0]!.do('erase', {});
  phone.foreground.set(false);
  await phone.farmer.sync();
  const signInCount = phone.requests(/nonce/).length;

  phone.clock.advance(DAY_MS);
  // A retry that the clock had started would reach the link before this is answered.
  await farmers[1]!.read('pools', {});
  expect([phone.state().link, phone.requests(/nonce/).length]).toEqual(['erased', signInCount]);
});

for (const then of ['itself', 'asking again', 'a restart']) {
  test(`a deletion whose answer was lost is finished by ${then}, and says so`, async ({
    openPhone,
    server,
  }) => {
    const phone = await openPhone();
    phone.foreground.set(false);
    await phone.device.createIdentity({ phrase: phone.device.newPhrase(), alias: 'Farmer 1', pin: PIN });
    await phone.farmer.sync();
    phone.link.fateOf = (request) => {
      const staysBroken = then !== 'itself' && phone.requests(/erase/).length > 0;
      return request === 'POST /v1/erase' || staysBroken ? 'lose-reply' : 'pass';
    };
    if (then !== 'itself') {
      for (let tries = 0; tries < 2; tries++)
        await expect(phone.farmer.erase(PIN)).rejects.toThrow('deletion_unconfirmed');
      phone.link.mend();
    }
    await (then === 'a restart' ? phone.restart() : phone.farmer.erase(PIN));
    await phone.until(({ phase }) => phase === 'new');
    expectWiped(phone);
    expect(await server.rows('select from accounts')).toEqual([]);
    await phone.restart();
    expect(phone.state().isDeletionDone).toBe(true);
    phone.device.dismissDeletion();
    await phone.restart();
    expect(phone.state().isDeletionDone).toBe(false);
  });
}

test('a deletion that lands after the phone has heard from the server again still wipes it', async ({
  phoneAt,
}) => {
  const { phone } = await phoneAt('seal');
  const { send } = phone.http;
  const held: Parameters<typeof send>[0][] = [];
  phone.http.send = (request) => {
    if (!request.url.endsWith('/v1/erase')) return send(request);
    held.push(request);
    return { response: Promise.reject(new Error('cut')), cancel() {} };
  };
  await expect(phone.farmer.erase(PIN)).rejects.toThrow('offline');
  await phone.farmer.sync();

  expect((await send(held[0]!).response).status).toBe(200);
  await phone.farmer.sync();
  await phone.until(({ phase }) => phase === 'new');
  expectWiped(phone);
});

test('a deletion that never arrived does not wipe the phone long afterwards', async ({ phoneAt, server }) => {
  const { phone, farmers } = await phoneAt('seal');
  phone.link.sever();
  await expect(phone.farmer.erase(PIN)).rejects.toThrow('offline');
  phone.link.mend();
  await server.jumpTo(server.clock.nowMs() + DAY_MS);
  await phone.farmer.sync();
  await farmers[0]!.do('erase', {});
  await phone.farmer.sync();
  expect(phone.state()).toMatchObject({ phase: 'unlocked', link: 'erased' });
});
