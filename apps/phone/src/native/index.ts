import { createDevice } from '@crop-pool/client';
import { DAY_MS } from '@crop-pool/core';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { clock, foreground, http, sockets } from '../platform';
import type { PhonePorts } from '../ports';
import { createCamera } from './camera';
import { dial } from './dial';
import { createFiles } from './files';
import { createFolders } from './folders';
import { createNotifications } from './notifications';
import { createOnline } from './online';
import { createWebPageOpener } from './open-web-page';
import { randomBytes } from './random';
import { keepScreenOnForPhotos } from './screen-on';
import { blockScreenshots } from './screenshots';
import { createSharing } from './sharing';
import { speech } from './speech';
import { createStorage } from './storage';

export { syncInBackground } from './background';

export function createNativePorts(appVersion: string): PhonePorts {
  const { serverUrl, builtAtMs } = Constants.expoConfig?.extra ?? {};
  const online = createOnline();
  const folders = createFolders();
  const storage = createStorage();
  const device = createDevice({
    serverUrl,
    appVersion,
    diagnostics: { report: console.error },
    // A wiped phone keeps no unsent photo or shared statement either.
    storage: { ...storage, destroy: () => storage.destroy().then(folders.emptyScratch) },
    files: createFiles(folders),
    online,
    http,
    sockets,
    clock,
    foreground,
    randomBytes,
  });
  // Nor does a shared phone keep those of a farmer who has left it.
  device.store.subscribe(({ farmers }, before) => {
    if (farmers.length < before.farmers.length) folders.discardAdopted().catch(device.reportError);
  });
  keepScreenOnForPhotos(device, online);
  return {
    device,
    camera: createCamera(folders),
    notifications: createNotifications(),
    sharing: createSharing(folders),
    speech,
    dial,
    openWebPage: createWebPageOpener(serverUrl),
    blockScreenshots,
    // A phone that has never reached the server has only the build's date to go by.
    hasDateReset: () => online.get() && Date.now() < Math.max(builtAtMs, device.serverNowMs()) - DAY_MS,
    deviceLanguages: () => getLocales().map(({ languageTag }) => languageTag),
    // Expo has no call for this: a phone's own controls and screen reader keep the phone's language.
    announceLanguage: () => {},
  };
}
