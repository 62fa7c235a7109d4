import { DeviceEventEmitter, NativeModules } from 'react-native';
import { testContracts } from '../../../../tests/contracts/suites';

// Only the native half is faked, as on iOS, where the library's JavaScript does the probing.
Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  getCurrentState: async () => ({ type: 'cellular', isConnected: true }),
});
const { createOnline } = jest.requireActual<typeof import('./online')>('./online');

const set = (isConnected: boolean | null) =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'cellular', isConnected });

beforeEach(() => (globalThis.fetch = jest.fn(() => Promise.reject(new Error('No request was expected.')))));

testContracts(test, { online: () => ({ signal: createOnline(), set }) });

test('spends no data on probing, and takes an unknown state for online', () => {
  const online = createOnline();
  for (const isConnected of [true, false, null]) set(isConnected);
  expect(online.get()).toBe(true);
  expect(fetch).not.toHaveBeenCalled();
});
