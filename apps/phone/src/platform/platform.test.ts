// Covers only where React Native's globals differ from a browser's. The ports' contract tests run in Chromium.
import { testContracts } from '../../../../tests/contracts/suites';
import { startContractServer, type ContractServer } from '../../../../tests/contracts/suites/server';
import { foreground, http, sockets } from '.';
import { androidFetch } from './testing/android-fetch';
import { driveAppState } from './testing/app-state';

let server: ContractServer;
beforeAll(async () => (server = await startContractServer()));
afterAll(() => server.close());

testContracts(test, {
  http() {
    globalThis.fetch = androidFetch as never;
    return { http, serverUrl: server.url };
  },
  foreground() {
    const moveApp = driveAppState();
    return { signal: foreground, set: (isOn) => moveApp(isOn ? 'active' : 'background') };
  },
});

test('stays in the foreground under a system prompt', () => {
  const moveApp = driveAppState();
  const listener = jest.fn();
  foreground.subscribe(listener);
  for (const state of ['inactive', 'active', 'inactive', 'background'] as const) moveApp(state);
  expect(listener.mock.calls).toEqual([[false]]);
});

test('rejects a cancelled request although Android resolves it with half a body', async () => {
  globalThis.fetch = jest.fn(async (_url, { signal }) => {
    const half = new Promise((resolve) => signal.addEventListener('abort', () => resolve('{"pools":[')));
    return { status: 200, headers: new Map(), text: () => half };
  }) as never;
  const transfer = http.send({ method: 'GET', url: 'https://pool.example', headers: {} });
  transfer.cancel();
  await expect(transfer.response).rejects.toThrow('cancelled');
});

test('closes a socket that Android goes on to open after it was closed', () => {
  const android = { isOpen: false, onopen() {}, close: () => (android.isOpen = false) };
  globalThis.WebSocket = jest.fn(() => android) as never;
  const on = { open: jest.fn(), message: jest.fn(), close: jest.fn() };
  sockets.open('wss://pool.example', on).close();
  android.isOpen = true;
  android.onopen();
  expect(android.isOpen).toBe(false);
  expect(on.open).not.toHaveBeenCalled();
});
