// Runs inside Chromium.
import { createRoot } from 'react-dom/client';
import { clock } from '../../apps/phone/src/platform/clock';
import { http } from '../../apps/phone/src/platform/http';
import { sockets } from '../../apps/phone/src/platform/sockets';
import { runCase, type PortName, type Rigs } from './suites';
import { camera } from '../../dev/phone/stand-ins/camera';
import { device } from '../../dev/phone/stand-ins/device';
import { createFiles } from '../../dev/phone/stand-ins/files';
import { online, withAirplaneMode } from '../../dev/phone/stand-ins/network';
import { notifications, reminders, tapNotification } from '../../dev/phone/stand-ins/notifications';
import { shared, sharing } from '../../dev/phone/stand-ins/sharing';
import { speech } from '../../dev/phone/stand-ins/speech';
import { createStorage } from '../../dev/phone/stand-ins/storage';

const serverUrl = location.origin;
const network = () => withAirplaneMode({ http, sockets, files: createFiles('phone') });
const read = async (uri: string) => new Uint8Array(await (await fetch(uri)).arrayBuffer());

const rigs: Omit<Rigs, 'random' | 'foreground'> = {
  storage: () => ({
    launch: () => createStorage(localStorage, 'phone'),
    loseKey: () => localStorage.removeItem('phone/key'),
  }),
  files: () => ({
    serverUrl,
    read,
    launch: () => network().files,
    capture: (bytes) => URL.createObjectURL(new Blob([bytes.slice()])),
  }),
  http: () => ({ ...network(), serverUrl }),
  sockets: () => ({ ...network(), serverUrl }),
  clock: () => ({ clock }),
  online: () => ({ signal: online, set: (isOnline) => device.setState({ offline: !isOnline }) }),
  camera: () => ({
    camera,
    read,
    allow: (cameraAllowed) => device.setState({ cameraAllowed }),
    mount: (element) => createRoot(document.body).render(element),
  }),
  notifications: () => ({
    notifications,
    allow: (notificationsAllowed) => device.setState({ notificationsAllowed }),
    scheduled: () => reminders.getState().scheduled,
    tap: tapNotification,
  }),
  speech: () => ({
    speech,
    installVoices(tags) {
      speechSynthesis.getVoices = () => tags.map((lang) => ({ lang }) as SpeechSynthesisVoice);
    },
  }),
  sharing() {
    let download: { name: string; response: Promise<Response> };
    HTMLAnchorElement.prototype.click = function () {
      download = { name: this.download, response: fetch(this.href) };
    };
    return {
      sharing,
      clipboard: () => navigator.clipboard.readText(),
      sharedText: () => shared.getState().text,
      printedHtml: () => shared.getState().html,
      async sharedFile() {
        const blob = await (await download.response).blob();
        return { name: download.name, mimeType: blob.type, bytes: new Uint8Array(await blob.arrayBuffer()) };
      },
    };
  },
};

declare global {
  var runContractCase: (port: PortName, title: string) => Promise<void>;
}

// Playwright reports the message of a plain Error only.
globalThis.runContractCase = (port, title) =>
  runCase(rigs, port, title).catch((cause) => Promise.reject(new Error(String(cause), { cause })));
