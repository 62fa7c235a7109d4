import { MINUTE_MS } from '@crop-pool/core';
import { createStore } from 'zustand/vanilla';
import { createSignal } from '../../../../dev/node/signal';
import { driveAppState } from '../platform/testing/app-state';
import { keepScreenOnForPhotos } from './screen-on';
import { activity } from './testing/fake-keep-awake';

jest.mock('expo-keep-awake', () => jest.requireActual('./testing/fake-keep-awake'));
jest.useFakeTimers();

/** The second of two farmers is sending a photo. */
function sendingPhone() {
  activity.keepsScreenOn = false;
  const [moveApp, online] = [driveAppState(), createSignal(true)];
  const store = createStore(() => ({}));
  keepScreenOnForPhotos({ store } as never, online);
  const show = (sentBytes: number, status = 'sending') =>
    store.setState({ farmers: [{ outbox: [] }, { outbox: [{ status, upload: { sentBytes } }] }] });
  show(0);
  return { moveApp, online, show };
}

test('the screen stays on through a retry, until the pool has the photo', () => {
  const { show } = sendingPhone();
  show(500, 'waiting');
  expect(activity.keepsScreenOn).toBe(true);
  show(900, 'received');
  expect(activity.keepsScreenOn).toBe(false);
});

test('the screen may go off with no network, or when the photo has stood still for five minutes', () => {
  const { show, online } = sendingPhone();
  jest.advanceTimersByTime(5 * MINUTE_MS);
  expect(activity.keepsScreenOn).toBe(false);
  show(100);
  expect(activity.keepsScreenOn).toBe(true);
  online.set(false);
  expect(activity.keepsScreenOn).toBe(false);
});

test('the screen stays on again after Android has replaced the activity', () => {
  const { moveApp } = sendingPhone();
  Object.assign(activity, { exists: false, keepsScreenOn: false });
  moveApp('background');
  activity.exists = true;
  moveApp('active');
  expect(activity.keepsScreenOn).toBe(true);
});
