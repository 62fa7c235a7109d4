// The production entry with its screens, over faked native libraries, against the real server.
import { build, installApp } from './src/native/testing/fake-phone';

import { DAY_MS, formatMoney, joinAppLink, type Stage } from '@crop-pool/core';
import { act, configure, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { defineTask } from 'expo-task-manager';
import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Linking } from 'react-native';
import { WebSocket } from 'ws';
import { CACHE } from './src/native/testing/fake-blob-util';
import { activity } from './src/native/testing/fake-keep-awake';
import { system, tap } from './src/native/testing/fake-notifications';
import { keystore } from './src/native/testing/fake-secure-store';
import { androidFetch } from './src/platform/testing/android-fetch';
import { killApp, openApp, PIN, press, runEntry, unlock } from './testing/launch';
import { startRemoteSale } from './testing/server';

jest.setTimeout(120_000);
configure({ asyncUtilTimeout: 20_000 });

/** Unlike Node's, a phone's socket does not throw an error that nobody listens for. */
class PhoneSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => {});
  }
}

const server = startRemoteSale();
afterAll(() => server.close());

beforeEach(async () => {
  Object.assign(build, { serverUrl: await server.url, builtAtMs: Date.now() });
  installApp('android');
  // The server's answers and the clock redraw the screens at any time, outside `act`.
  Object.assign(globalThis, { fetch: androidFetch, WebSocket: PhoneSocket, IS_REACT_ACT_ENVIRONMENT: false });
});
afterEach(killApp);

/** A phone whose farmer is in a pool of beans, with notifications on. */
async function phoneAt(stage: Stage) {
  const { phrase, view } = await server.step('start', stage);
  const { device, notifications } = runEntry('active');
  await device.start();
  const farmer = await device.restore({ phrase, pin: PIN });
  system.pushService = async () => `ExponentPushToken[${view.code}]`;
  await device.setNotifications(true, (await notifications.enable('Pools')).pushToken);
  await farmer.sync();
  return { device, farmer, view };
}

async function runBackgroundTask() {
  keystore.phone = 'locked';
  runEntry('background');
  await jest.mocked(defineTask).mock.lastCall![1]({} as never);
}

async function expectPoolBehindTheLock() {
  await screen.findByRole('button', { name: 'Unlock' });
  expect(screen.queryByText(/Beans/)).toBeNull();
  await unlock();
  expect(await screen.findByRole('heading', { name: 'Beans' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'My pools' })).toBeNull();
}

test('with the app closed and its token expired, the background task reveals the entry', async () => {
  const { device, farmer, view } = await phoneAt('seal');
  const keptScreenOn: boolean[] = [];
  device.store.subscribe(() => keptScreenOn.push(activity.keepsScreenOn));
  writeFileSync(`${CACHE}/shot.jpg`, await server.step('photo'));
  const photoUri = pathToFileURL(`${CACHE}/shot.jpg`).href;
  await farmer.seal({ poolId: view.id, qtyKg: 120, grade: 'A', photoUri, autoReveal: true });
  await farmer.sync();
  expect(keptScreenOn).toContain(true);
  expect(activity.keepsScreenOn).toBe(false);
  killApp();

  await server.step('sealOthers');
  await server.step('expireTokens');
  expect(await server.step('view')).toMatchObject({ stage: 'reveal', myEntry: { status: 'sealed' } });
  await runBackgroundTask();
  expect((await server.step('view')).myEntry).toMatchObject({ status: 'revealed', qtyKg: 120 });
  expect(build.hasLoadedCamera).toBe(false);
});

test("a tap on the server's push launches the app into its pool", async () => {
  await phoneAt('seal');
  killApp();
  await server.step('sealAll');
  tap(await server.step('pushData'));
  await openApp();
  await expectPoolBehindTheLock();
});

test('a reminder that the task set gives a clock time, and a tap on it leads to its pool', async () => {
  await phoneAt('seal');
  await runBackgroundTask();
  const [{ content }] = system.scheduled;
  expect(content.title).toMatch(/^Beans: before .*\d:\d\d/);
  await openApp();
  tap(content.data);
  await expectPoolBehindTheLock();
});

async function unlockAndJoin() {
  await unlock();
  await press('Join this pool');
  await waitFor(async () => expect((await server.step('view')).members).toHaveLength(4));
}

test("an invitation's web address launches the app into Join", async () => {
  await phoneAt('seal');
  const { view } = await server.step('start', 'seal');
  await openApp(view.joinUrl.replace('http:', 'https:'));
  await unlockAndJoin();
});

test("the app's own link leads to Join while the app is running", async () => {
  await phoneAt('seal');
  const { view } = await server.step('start', 'seal');
  await openApp();
  await screen.findByRole('button', { name: 'Unlock' });
  const [, onLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await act(async () => onLink({ url: joinAppLink(view.code) }));
  await unlockAndJoin();
});

test('Android cannot flatten the view that the lock hides, which would move the whole stack', async () => {
  await openApp();
  const [stack] = screen.root.findAllByType('RNSScreenStack' as never);
  let view = stack.parent!;
  while (!('aria-hidden' in view.props)) view = view.parent!;
  expect(view.props.collapsable).toBe(false);
});

test('a phone whose date is before the build, and which cannot connect, is told to set its date', async () => {
  await phoneAt('seal');
  build.builtAtMs = Date.now() + 400 * DAY_MS;
  globalThis.WebSocket = jest.fn(() => ({ close() {} })) as never;
  globalThis.fetch = () => Promise.reject(new Error('fetch failed: javax.net.ssl.SSLHandshakeException'));
  await openApp();
  await unlock();
  expect(await screen.findByText(/date is wrong/)).toBeOnTheScreen();
});

test("the statement is shared as a PDF that holds the farmer's share", async () => {
  const { view } = await phoneAt('settled');
  await openApp(`croppool://pool/${view.id}/payday`);
  await unlock();
  await press('Send or print');
  await press(/My statement to print/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(options).toEqual({ mimeType: 'application/pdf' });
  expect(fileURLToPath(uri)).toMatch(/\/Statement - Beans\.pdf$/);
  expect(readFileSync(fileURLToPath(uri), 'utf8')).toContain(
    formatMoney(view.myShare!.keptMinor, view, 'en'),
  );
});
