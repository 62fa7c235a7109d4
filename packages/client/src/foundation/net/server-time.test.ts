import { DAY_MS, HOUR_MS } from '@crop-pool/core';
import { Lifetime } from '../runtime/lifetime';
import { Records } from '../storage/records';
import { offlinePhone } from '../../testing/phone';
import { START_MS } from '../../testing/samples';
import { ServerTime } from './server-time';

const SERVER_MS = START_MS - 2 * DAY_MS;

async function anchored() {
  const phone = offlinePhone();
  const lifetime = new Lifetime(phone, phone.diagnostics.report);
  const records = new Records(lifetime, phone.storage.store);
  const launch = () => new ServerTime(lifetime, records);
  const time = launch();
  time.adjust(SERVER_MS, 0);
  return { ...phone, time, launch };
}

test('changing the date while the app is on screen moves nothing, then or later', async () => {
  const { clock, foreground, time } = await anchored();
  clock.setWall(START_MS + DAY_MS);
  clock.advance(1000);
  expect(time.nowMs()).toBe(SERVER_MS + 1000);
  foreground.set(false);
  foreground.set(true);
  expect(time.nowMs()).toBe(SERVER_MS + 1000);
});

test('sleep and time switched off are counted from a wrong date too', async () => {
  const { clock, foreground, time, launch } = await anchored();
  foreground.set(false);
  clock.setWall(START_MS + HOUR_MS);
  foreground.set(true);
  expect([time.nowMs(), launch().nowMs()]).toEqual([SERVER_MS + HOUR_MS, SERVER_MS + HOUR_MS]);
});

test('a phone that wakes up in 1970 starts from the last time that it heard', async () => {
  const { clock, launch } = await anchored();
  clock.setWall(0);
  expect(launch().nowMs()).toBe(SERVER_MS);
});

test('a slow answer does not set the countdown back', async () => {
  const { clock, time } = await anchored();
  clock.advance(20_000);
  time.adjust(SERVER_MS + 500, 20_000);
  expect(time.nowMs()).toBe(SERVER_MS + 20_000);
});
