import { DAY_MS, MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import { onboardedPhone, OTHER_PHRASE, PHRASE, PIN, type Phone } from '../testing/phone';
import { START_MS } from '../testing/samples';
import { TERMS } from '../testing/samples';

let phone: Phone;
beforeEach(async () => {
  phone = await onboardedPhone();
});

async function guessWrong(times: number) {
  for (let tries = 0; tries < times; tries++)
    await expect(phone.farmer.unlock('0000')).rejects.toThrow('wrong_pin');
}

test('the app starts locked, and the PIN opens it in any digits', async () => {
  await phone.restart();
  expect(phone.state().phase).toBe('locked');
  await phone.farmer.unlock('٢٤٦٨');
  expect(phone.state().phase).toBe('unlocked');
});

test('five wrong tries cost a minute, and each further one doubles it', async () => {
  await guessWrong(4);
  expect(phone.farmer.lockout()).toMatchObject({ triesLeft: 1, waitMs: 0 });
  for (const minutes of [1, 2, 4]) {
    await guessWrong(1);
    expect(phone.farmer.lockout()).toMatchObject({ triesLeft: 0, waitMs: minutes * MINUTE_MS });
    phone.clock.advance(minutes * MINUTE_MS - 1);
    await expect(phone.farmer.unlock(PIN)).rejects.toThrow('locked_out');
    phone.clock.advance(1);
  }
  await phone.farmer.unlock(PIN);
  await phone.restart();
  expect(phone.farmer.lockout()).toMatchObject({ triesLeft: 5, waitMs: 0 });
});

test('one counter covers everything that asks for the PIN', async () => {
  const { farmer } = phone;
  for (const ask of [farmer.unlock, farmer.checkPin, farmer.showPhrase, farmer.erase]) {
    await expect(ask('0000')).rejects.toThrow('wrong_pin');
  }
  await expect(farmer.changePin('0000', '1357')).rejects.toThrow('wrong_pin');
  await expect(farmer.showPhrase(PIN)).rejects.toThrow('locked_out');
});

test.each([
  ['1970', 0],
  ['two days ahead', START_MS + 2 * DAY_MS],
])('the wait survives a restart with the date set to %s', async (_, wallMs) => {
  await guessWrong(5);
  phone.clock.advance(20 * SECOND_MS);
  phone.clock.setWall(wallMs);
  await phone.restart();
  expect(phone.farmer.lockout().waitMs).toBe(40 * SECOND_MS);
  phone.clock.advance(40 * SECOND_MS);
  await phone.restart();
  await phone.farmer.unlock(PIN);
});

test('with storage full the right PIN opens the app, and a restart gives a guesser nothing', async () => {
  await guessWrong(2);
  phone.storage.beforeWrite = () => {
    throw new Error('Full, even for a removal');
  };
  for (let tries = 0; tries < 3; tries++) await guessWrong(1).then(phone.restart);
  for (const minutes of [1, 2]) {
    expect(phone.farmer.lockout()).toEqual({ triesLeft: 0, waitMs: minutes * MINUTE_MS, mustStayOpen: true });
    phone.clock.advance(minutes * MINUTE_MS);
    await guessWrong(1).then(phone.restart);
  }
  phone.clock.advance(4 * MINUTE_MS);
  for (let launches = 0; launches < 6; launches++) await phone.farmer.unlock(PIN).then(phone.restart);

  phone.storage.beforeWrite = null;
  await guessWrong(1).then(phone.restart);
  expect([phone.farmer.lockout().triesLeft, phone.storage.reserve.keys()]).toEqual([4, []]);
});

test.each(['key_lost', 'unavailable'] as const)(
  'the language is kept when the store is %s',
  async (fault) => {
    await phone.device.setLanguage('hi');
    phone.storage.fault = fault;
    await phone.restart();
    expect(phone.state()).toMatchObject({ farmers: [], preferences: { language: 'hi' } });
  },
);

test('a try that cannot be counted is not judged', async () => {
  phone.storage.fault = 'full';
  phone.storage.reserve.set = phone.storage.store.set;
  await expect(phone.farmer.checkPin('0000')).rejects.toThrow('storage_full');
  await expect(phone.farmer.checkPin(PIN)).rejects.toThrow('storage_full');
});

test('a changed PIN replaces the old one for good', async () => {
  await phone.farmer.changePin(PIN, '135790');
  await phone.restart();
  await expect(phone.farmer.unlock(PIN)).rejects.toThrow('wrong_pin');
  expect(await phone.farmer.showPhrase('135790')).toBe(PHRASE);
});

test.each([
  ['unlocked', 'just under five minutes', 5 * MINUTE_MS - 1, 5 * MINUTE_MS - 1],
  ['locked', 'five minutes of deep sleep', 0, 5 * MINUTE_MS],
  ['locked', 'five minutes with the date held still', 5 * MINUTE_MS, 0],
  ['locked', 'the date being set back', 0, -SECOND_MS],
])('the app comes back %s after %s', (phase, _, monotonicMs, wallMs) => {
  phone.clock.advance(DAY_MS);
  const leftAtMs = phone.clock.wallMs();
  phone.foreground.set(false);
  phone.clock.advance(monotonicMs);
  phone.clock.setWall(leftAtMs + wallMs);
  phone.foreground.set(true);
  expect(phone.state().phase).toBe(phase);
});

describe('a forgotten PIN', () => {
  beforeEach(async () => {
    await phone.farmer.createPool(TERMS);
    await phone.restart();
    await guessWrong(5);
  });

  test('is replaced with the phrase, offline, and the queue stays', async () => {
    await phone.farmer.resetPin({ phrase: ` ${PHRASE.toUpperCase()}\n`, pin: '1357' });
    expect(phone.state()).toMatchObject({ phase: 'unlocked', outbox: [{ kind: 'create' }] });
    await phone.farmer.checkPin('1357');
  });

  test("is not replaced with another identity's phrase, which erases nothing", async () => {
    await phone.farmer.sync();
    const before = new Map(phone.storage.values);
    const other = { phrase: OTHER_PHRASE, pin: '1357' };
    await expect(phone.farmer.resetPin(other)).rejects.toThrow('other_identity');
    await expect(phone.farmer.checkPhrase(OTHER_PHRASE)).rejects.toThrow('other_identity');
    expect(phone.state().phase).toBe('locked');
    expect(phone.storage.values).toEqual(before);
  });
});
