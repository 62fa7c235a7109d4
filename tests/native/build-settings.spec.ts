import { APP_SCHEME } from '@crop-pool/core';
import { expect, test } from '@playwright/test';
import { runInPhone } from '../../scripts/phone/expo';
import { androidPermissions, readNativeSettings, type NativeSettings } from '../../scripts/phone/permissions';

let settings: NativeSettings;

test.describe.configure({ mode: 'default' });
test.beforeAll(async () => (settings = await readNativeSettings()));

test('Android is asked for what the app needs and no more, libraries included', () => {
  const askedBy = (asker: string) => expect.arrayContaining([asker]);
  expect(androidPermissions(settings)).toEqual({
    CAMERA: askedBy('app'),
    INTERNET: askedBy('app'),
    VIBRATE: askedBy('app'),
    ACCESS_NETWORK_STATE: askedBy('@react-native-community/netinfo'),
    POST_NOTIFICATIONS: askedBy('expo-notifications'),
    RECEIVE_BOOT_COMPLETED: askedBy('expo-notifications'),
    WAKE_LOCK: askedBy('react-native-blob-util'),
    DETECT_SCREEN_CAPTURE: askedBy('expo-screen-capture'),
  });
});

test('Android makes no backup and allows no plain HTTP', () => {
  const application = settings.manifest.manifest.application![0]!.$;
  expect(application).toMatchObject({
    'android:allowBackup': 'false',
    // From Android 12 a transfer to a new phone ignores allowBackup. These rules leave out all files and the key.
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
  expect(application).not.toHaveProperty('android:usesCleartextTraffic');
});

test('the APK is for ARM alone, shrunk and compressed', () => {
  expect(Object.fromEntries(settings.gradleProperties.map(({ key, value }) => [key, value]))).toMatchObject({
    reactNativeArchitectures: 'armeabi-v7a,arm64-v8a',
    'android.enableMinifyInReleaseBuilds': 'true',
    'android.enableShrinkResourcesInReleaseBuilds': 'true',
    'android.enableBundleCompression': 'true',
    'expo.useLegacyPackaging': 'true',
  });
});

test('iOS is asked for the camera, push and background time alone, and allows no plain HTTP', () => {
  const { infoPlist, entitlements } = settings;
  expect(Object.keys(infoPlist).filter((key) => key.includes('Usage'))).toEqual(['NSCameraUsageDescription']);
  expect(Object.keys(entitlements).sort()).toEqual([
    'aps-environment',
    'com.apple.developer.associated-domains',
  ]);
  expect(infoPlist).toMatchObject({
    UIBackgroundModes: ['fetch', 'processing'],
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
  });
});

test('both platforms open invitations and no other link, and leave mirroring to the app', () => {
  const application = settings.manifest.manifest.application![0]!;
  const filters = application.activity![0]!['intent-filter']!;
  expect(filters.flatMap(({ data }) => data ?? [])).toEqual([
    { $: { 'android:scheme': APP_SCHEME } },
    { $: { 'android:scheme': 'https', 'android:host': 'pool.example', 'android:pathPrefix': '/j/' } },
  ]);
  expect(filters.at(-1)!.$).toMatchObject({ 'android:autoVerify': 'true' });
  expect(settings.entitlements).toHaveProperty(
    ['com.apple.developer.associated-domains'],
    ['applinks:pool.example'],
  );
  // Without this, Android ignores the direction that the app gives its views.
  expect(application.$['android:supportsRtl']).toBe('true');
  expect(settings.infoPlist).toMatchObject({
    CFBundleURLTypes: [{ CFBundleURLSchemes: expect.arrayContaining([APP_SCHEME]) }],
    ExpoLocalization_supportsRTL: false,
  });
});

test("a release build stops without the server's address, or with a plain HTTP one", async () => {
  const build = (SERVER_URL: string) => runInPhone(['expo', 'config'], { SERVER_URL });
  await expect(build('')).rejects.toThrow('Set SERVER_URL');
  await expect(build('http://pool.example')).rejects.toThrow('must start with https://');
});
