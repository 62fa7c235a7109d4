import { MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import { onboardedPhone } from '../../testing/phone';
import { TERMS } from '../../testing/samples';
import { backoffMs } from './backoff';

test('backoff doubles from two seconds to five minutes, with jitter at both ends', () => {
  expect([1, 2, 3, 4].map((failures) => backoffMs(failures, 0) / SECOND_MS)).toEqual([2, 4, 8, 16]);
  expect(backoffMs(1, 1)).toBe(3 * SECOND_MS);
  expect([backoffMs(5000, 0), backoffMs(5000, 1)]).toEqual([200 * SECOND_MS, 5 * MINUTE_MS]);
});

test('an action is never given up, and is tried at once on reconnecting or foregrounding', async () => {
  const phone = await onboardedPhone();
  const attemptsAfter = async (waitMs: number) => {
    phone.clock.advance(waitMs);
    await new Promise(setImmediate);
    return phone.state().outbox[0]!.attempts;
  };
  await phone.farmer.createPool(TERMS);
  expect(await attemptsAfter(0)).toBe(1);
  expect(await attemptsAfter(2 * SECOND_MS - 1)).toBe(1);
  expect(await attemptsAfter(SECOND_MS + 1)).toBe(2);
  for (let attempts = 3; attempts <= 50; attempts++)
    expect(await attemptsAfter(5 * MINUTE_MS)).toBe(attempts);
  expect(await attemptsAfter(3 * MINUTE_MS)).toBe(50);

  for (const [at, signal] of [phone.online, phone.foreground].entries()) {
    signal.set(false);
    signal.set(true);
    expect(await attemptsAfter(0)).toBe(51 + at);
  }
  expect(phone.state()).toMatchObject({
    link: 'offline',
    outbox: [{ status: 'waiting', lastError: 'offline' }],
  });
});
