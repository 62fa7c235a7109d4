import { HOUR_MS } from '@crop-pool/core';
import { FarmerError } from '../../api/farmer-error';
import { onboardedPhone, PHRASE, type Phone } from '../../testing/phone';
import { TERMS } from '../../testing/samples';

let phone: Phone;
beforeEach(async () => {
  phone = await onboardedPhone();
});

const entries = () => phone.device.logText().split('\n').slice(1);

test('an unexpected error keeps its cause, is reported, and is still in the log after a restart', async () => {
  const cause = new TypeError('Broken');
  phone.files.sha256 = () => Promise.reject(cause);
  const poolId = await phone.farmer.createPool(TERMS);
  const photoUri = phone.files.capture(Uint8Array.of(1));
  const sealing = phone.farmer.seal({ poolId, qtyKg: 120, grade: 'A', autoReveal: true, photoUri });
  await expect(sealing).rejects.toMatchObject({ code: 'unexpected', cause });
  expect([phone.errors, phone.state().hasAppError]).toEqual([[cause], true]);
  await phone.restart();
  expect(entries()).toEqual([expect.stringMatching(/^2027-01-04T\S+ x1 call: TypeError( \d+:\d+)+$/)]);
});

test('work that keeps failing unexpectedly stops after five tries, until it is asked for again', async () => {
  const poolId = await phone.farmer.createPool(TERMS);
  await phone.farmer.sync();
  const cause = new RangeError('Broken');
  const broken = {
    get headers() {
      throw cause;
    },
  };
  phone.http.send = () => ({ response: Promise.resolve(broken as never), cancel() {} });
  const before = phone.state().outbox[0]!.attempts;
  for (let hours = 0; hours < 10; hours++) {
    phone.clock.advance(HOUR_MS);
    await new Promise(setImmediate);
  }
  expect(phone.state().outbox).toMatchObject([
    { poolId, status: 'waiting', lastError: 'unexpected', attempts: before + 5 },
  ]);
  expect(entries()).toContainEqual(expect.stringContaining('x5 send: RangeError'));
  await phone.device.sync();
  expect(phone.state().outbox[0]!.attempts).toBe(before + 6);
});

test('no secret, name or figure reaches the log, wherever an error carries it', async () => {
  for (const text of [PHRASE, 'Farmer 1', '987654', `kg\n    at Farmer (legal.js:987654:987654)`]) {
    const thrower = { [text]: () => new Error() }[text]!;
    for (const error of [
      text,
      { text },
      new Error(text),
      new Error('', { cause: new TypeError(text, { cause: text }) }),
      new FarmerError(text),
      Object.assign(new Error(), { name: text, text }),
      ...(text.includes('\n') ? [] : [thrower()]),
    ]) {
      phone.device.reportError(error);
    }
  }
  expect(entries().length).toBeGreaterThan(3);
  expect(phone.device.logText() + phone.storage.values.get('log')).not.toMatch(/legal|Farmer|987654/);
});

test('the log keeps the latest fifty kinds of failure, and goes with a wipe', async () => {
  for (let line = 1; line <= 60; line++) {
    phone.device.reportError(
      Object.assign(new Error(), { stack: `Error\n    at f (address at bundle:${line}:1)` }),
    );
  }
  expect([entries().length, entries().at(-1)]).toEqual([50, expect.stringContaining('screen: Error 60:1')]);
  await phone.device.startOver();
  expect(entries()).toEqual([]);
});
