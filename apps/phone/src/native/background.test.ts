// The real client on all the adapters together, as the entry wires them.
import { installApp } from './testing/fake-phone';

import { waitingActions, type Device } from '@crop-pool/client';
import { DAY_MS, QUERIES, SERVER_TIME_HEADER } from '@crop-pool/core';
import { waitFor } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createNativePorts, syncInBackground } from '.';
import { reminder } from '../../../../tests/contracts/suites/notifications';
import { driveAppState } from '../platform/testing/app-state';
import { filesOnPhone } from './testing/fake-blob-util';
import { disk, endProcess } from './testing/fake-mmkv';
import { system } from './testing/fake-notifications';
import { keystore } from './testing/fake-secure-store';

const inDays = (days: number) => Date.now() + days * DAY_MS;
const TERMS = {
  crop: 'Maize',
  currency: 'KES',
  minorDigits: 2,
  premiumRateBp: 1000,
  transportMinor: 0n,
  expectedFarmers: 5,
  deadlinesMs: {
    seal: inDays(1),
    reveal: inDays(2),
    grading: inDays(3),
    bidding: inDays(4),
    delivery: inDays(5),
  },
};

let device: Device;
let moveApp: ReturnType<typeof driveAppState>;

async function onboardOffline() {
  globalThis.fetch = () => Promise.reject(new Error('No network'));
  const ports = createNativePorts();
  device = ports.device;
  await device.start();
  await device.createIdentity({ phrase: device.newPhrase(), alias: 'Farmer 1', pin: '2468' });
  return ports;
}

async function launchForTask(phone: typeof keystore.phone) {
  device.stop();
  endProcess();
  keystore.phone = phone;
  moveApp('background');

  const ports = createNativePorts();
  device = ports.device;
  await syncInBackground(ports);
  const [name, runTask] = jest.mocked(defineTask).mock.lastCall!;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(name, { minimumInterval: 15 });
  await runTask({} as never);
}

beforeEach(() => {
  installApp('ios');
  moveApp = driveAppState();
});
afterEach(() => device.stop());

test('a launch with no screen, on a locked phone, has sent the queue by the time its task ends', async () => {
  await onboardOffline();
  const farmer = device.currentFarmer()!;
  await farmer.createPool(TERMS);
  const [{ requestId }] = waitingActions(farmer.store.getState().outbox);

  const signIn: Record<string, object> = {
    [`https://pool.example${QUERIES.nonce.path}`]: { nonce: 'a'.repeat(32) },
    [`https://pool.example${QUERIES.session.path}`]: { token: 'token', alias: 'Farmer 1' },
  };
  const sent: unknown[] = [];
  globalThis.fetch = async (url, request) => {
    sent.push(request?.body);
    const answer = signIn[String(url)];
    if (!answer) throw new Error('The reply was lost');
    return Response.json(answer, { headers: { [SERVER_TIME_HEADER]: String(Date.now()) } });
  };
  await launchForTask('locked');
  expect(sent).toContainEqual(expect.stringContaining(requestId));
});

test('the task drops a reminder that is no longer due, but not while it cannot read the pools', async () => {
  const { notifications } = await onboardOffline();
  await notifications.enable('Pools');
  await notifications.setReminders([reminder('reveal')]);

  await launchForTask('not unlocked since boot');
  expect(system.scheduled).toHaveLength(1);
  await launchForTask('locked');
  expect(system.scheduled).toEqual([]);
});

test('a farmer who leaves a shared phone leaves no shared file on it', async () => {
  const { sharing } = await onboardOffline();
  const { farmerId } = await device.createIdentity({
    phrase: device.newPhrase(),
    alias: 'Farmer 2',
    pin: '2468',
  });
  await sharing.shareFile({ name: 'payout.csv', mimeType: 'text/csv', text: 'Farmer 2,1200' });
  expect(filesOnPhone()).toHaveLength(1);
  await device.removeFarmer(farmerId);
  await waitFor(() => expect(filesOnPhone()).toEqual([]));
});

test('starting over leaves no key, value or shared file', async () => {
  const { sharing } = await onboardOffline();
  const [{ value: key }] = keystore.items.values();
  await sharing.shareFile({ name: 'payout.csv', mimeType: 'text/csv', text: 'Farmer 1,1200' });
  await device.startOver();

  expect(filesOnPhone()).toEqual([]);
  expect([...keystore.items.values()].map(({ value }) => value)).not.toContain(key);
  expect([...disk.files.values()].flatMap(({ values }) => [...values.values()]).join()).not.toContain(
    'Farmer 1',
  );
});
