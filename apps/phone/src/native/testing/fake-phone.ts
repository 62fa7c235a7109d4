// Fakes every native library that the production entry reaches. Import it before anything else.
import { newPhone } from './fake-blob-util';

import { disk, endProcess } from './fake-mmkv';
import { reset } from './fake-notifications';
import { keystore } from './fake-secure-store';

/** What app.config.ts gives the app, and what the fakes have seen. */
const mockBuild = { serverUrl: 'https://pool.example', builtAtMs: Date.now(), hasLoadedCamera: false };
export { mockBuild as build };

jest.mock('react-native-mmkv', () => jest.requireActual('./fake-mmkv'));
jest.mock('expo-secure-store', () => jest.requireActual('./fake-secure-store'));
jest.mock('expo-notifications', () => jest.requireActual('./fake-notifications'));
jest.mock('expo-keep-awake', () => jest.requireActual('./fake-keep-awake'));
jest.mock('expo-print', () => jest.requireActual('./fake-print'));
jest.mock('react-native-vision-camera', () => {
  mockBuild.hasLoadedCamera = true;
  return jest.requireActual('./fake-vision-camera');
});
jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').randomFillSync }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'croppool', extra: mockBuild } },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: async () => [], stop() {} }));
jest.mock('@react-native-community/netinfo', () => ({ configure() {}, addEventListener() {} }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1 },
}));

export function installApp(os: 'android' | 'ios') {
  newPhone(os);
  endProcess();
  reset();
  disk.files.clear();
  keystore.phone = 'unlocked';
}
