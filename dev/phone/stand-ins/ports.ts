import { createDevice } from '@crop-pool/client';
import { directionOf } from '@crop-pool/core';
import { version } from '@crop-pool/phone/package.json';
import { clock, foreground, http, sockets } from '@crop-pool/phone/src/platform';
import type { PhonePorts } from '@crop-pool/phone/src/ports';
import { phoneName, serverUrl } from './this-phone';
import { camera } from './camera';
import { dial } from './dial';
import { createFiles } from './files';
import { online, withAirplaneMode } from './network';
import { notifications } from './notifications';
import { blockScreenshots } from './screenshots';
import { sharing } from './sharing';
import { speech } from './speech';
import { createStorage } from './storage';

export const ports: PhonePorts = {
  device: createDevice({
    serverUrl,
    appVersion: version,
    diagnostics: { report: console.error },
    storage: createStorage(localStorage, phoneName),
    ...withAirplaneMode({ http, sockets, files: createFiles(phoneName) }),
    clock,
    randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
    online,
    foreground,
  }),
  camera,
  notifications,
  speech,
  sharing,
  dial,
  openWebPage: async (path) => void window.open(serverUrl + path, '_blank', 'noopener'),
  blockScreenshots,
  // The dev server has no certificate that a date could spoil.
  hasDateReset: () => false,
  deviceLanguages: () => [...navigator.languages],
  announceLanguage(language) {
    document.documentElement.lang = language;
    document.documentElement.dir = directionOf(language);
  },
};
