// Lets this file import TypeScript from the workspace.
import 'tsx/cjs';
import {
  APP_SCHEME,
  DEFAULT_APP_ID,
  joinPagePath,
  LANGUAGES,
  PALETTES,
  type Language,
} from '@crop-pool/core';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { serverUrlSetting } from './server-url';
import type { Catalogue } from './src/locales';

const COVER = PALETTES.light.cover;

const { APP_ID = DEFAULT_APP_ID, EAS_BUILD_PROFILE, EAS_PROJECT_ID, GOOGLE_SERVICES_JSON } = process.env;
const serverUrl = serverUrlSetting(process.env);
const serverHost = new URL(serverUrl).hostname;

/** iOS shows this in its own prompt, in the phone's language, before any of the app's code can word it. */
function cameraPurpose(language: Language): string {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Expo runs this file as CommonJS.
  const seal: Catalogue['seal'] = require(`./src/locales/${language}/seal.json`);
  return seal.camera.purpose;
}

/** Asked for by Expo's template or a library, for features that this app does not use. */
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

/** An APK passes from phone to phone whole. A store compresses its own downloads. */
const isPassedAround = EAS_BUILD_PROFILE !== 'production';

const ANDROID_BUILD = {
  // Only emulators need the two Intel architectures, and a debug build picks its device's by itself.
  buildArchs: ['armeabi-v7a', 'arm64-v8a'],
  enableMinifyInReleaseBuilds: true,
  enableShrinkResourcesInReleaseBuilds: true,
  // These compress the native libraries and the bytecode.
  useLegacyPackaging: isPassedAround,
  enableBundleCompression: isPassedAround,
};

/** Firebase would otherwise register every phone with Google at launch, notifications wanted or not. */
const withPushOnRequest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(android.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return android;
  });

const config: ExpoConfig = {
  name: 'Crop Pooling Bid',
  slug: 'crop-pooling-bid',
  scheme: APP_SCHEME,
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: COVER,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, { ios: { NSCameraUsageDescription: cameraPurpose(language) } }]),
  ),
  android: {
    package: APP_ID,
    allowBackup: false,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    // Invitations alone. A buyer's link and the other pages stay in the browser.
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: serverHost, pathPrefix: joinPagePath('') }],
      },
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: COVER,
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // On iOS the server's own file names the paths.
    associatedDomains: [`applinks:${serverHost}`],
    infoPlist: {
      NSCameraUsageDescription: cameraPurpose('en'),
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      CFBundleAllowMixedLocalizations: true,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    ['expo-build-properties', { android: ANDROID_BUILD }],
    // The app mirrors itself for the language that the farmer picks, whatever the phone is set to.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: COVER, defaultChannel: 'default' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/adaptive-icon.png', imageWidth: 280, backgroundColor: COVER }],
  ],
  extra: {
    serverUrl,
    builtAtMs: Date.now(),
    eas: { projectId: EAS_PROJECT_ID },
  },
};

export default withPushOnRequest(config);
