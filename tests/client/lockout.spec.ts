import { DAY_MS, MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import { expect, PIN, test, type Phone } from './phones';

async function guessWrong(phone: Phone, times: number) {
  for (let tries = 0; tries < times; tries++)
    await expect(phone.farmer.unlock('0000')).rejects.toThrow('wrong_pin');
}

test("time with the app closed counts by the server's clock, and never by the phone's date", async ({
  phoneAt,
  server,
}) => {
  const { phone } = await phoneAt('seal');
  async function closeAppFor(closedMs: number) {
    phone.device.stop();
    phone.clock.setWall(phone.clock.wallMs() + DAY_MS);
    await server.jumpTo(server.clock.nowMs() + closedMs);
    await phone.restart();
    await phone.farmer.sync();
    return phone.farmer.lockout().waitMs;
  }

  await guessWrong(phone, 5);
  await phone.until(() => !phone.farmer.lockout().mustStayOpen);
  expect(await closeAppFor(MINUTE_MS)).toBe(0);

  await guessWrong(phone, 1);
  await phone.until(() => !phone.farmer.lockout().mustStayOpen);
  const leftMs = await closeAppFor(30 * SECOND_MS);
  expect(leftMs).toBeGreaterThan(MINUTE_MS);
  expect(leftMs).toBeLessThanOrEqual(90 * SECOND_MS);
  expect(await closeAppFor(leftMs)).toBe(0);

  // The server never saw this wait begin, so it cannot say how much of it has passed.
  phone.link.sever();
  await guessWrong(phone, 1);
  await phone.farmer.sync();
  expect(phone.farmer.lockout().mustStayOpen).toBe(true);
  phone.device.stop();
  phone.link.mend();
  expect(await closeAppFor(10 * MINUTE_MS)).toBeGreaterThan(3 * MINUTE_MS);
  expect(await closeAppFor(4 * MINUTE_MS)).toBe(0);
  await phone.farmer.unlock(PIN);
});
