import type { DevicePorts, Signal, Transfer } from '@crop-pool/client';
import { device } from './device';

type Network = Pick<DevicePorts, 'http' | 'sockets' | 'files'>;

const ABNORMAL_CLOSURE = 1006;

export const online: Signal<boolean> = {
  get: () => navigator.onLine && !device.getState().offline,
  subscribe(listener) {
    const tell = (): void => listener(online.get());
    const stopWatching = device.subscribe((now, before) => now.offline !== before.offline && tell());
    addEventListener('online', tell);
    addEventListener('offline', tell);
    return () => {
      stopWatching();
      removeEventListener('online', tell);
      removeEventListener('offline', tell);
    };
  },
};

function cutWhenOffline(start: () => Transfer): Transfer {
  if (!online.get()) return { response: Promise.reject(new Error('offline')), cancel: () => undefined };
  const transfer = start();
  const stopWatching = online.subscribe((isOnline) => isOnline || transfer.cancel());
  return { response: transfer.response.finally(stopWatching), cancel: () => transfer.cancel() };
}

/** Going offline breaks what is under way and fails what comes after, as airplane mode does. */
export function withAirplaneMode({ http, sockets, files }: Network): Network {
  return {
    http: { send: (request) => cutWhenOffline(() => http.send(request)) },
    files: {
      ...files,
      upload: (...parameters) => cutWhenOffline(() => files.upload(...parameters)),
      download: (...parameters) => cutWhenOffline(() => files.download(...parameters)),
    },
    sockets: {
      open(url, on) {
        if (!online.get()) {
          const failure = setTimeout(() => on.close(ABNORMAL_CLOSURE));
          return { send: () => undefined, close: () => clearTimeout(failure) };
        }
        const closed = (code: number): void => {
          stopWatching();
          on.close(code);
        };
        const socket = sockets.open(url, { ...on, close: closed });
        const stopWatching = online.subscribe((isOnline) => {
          if (isOnline) return;
          socket.close();
          closed(ABNORMAL_CLOSURE);
        });
        return {
          send: (text) => socket.send(text),
          close() {
            stopWatching();
            socket.close();
          },
        };
      },
    },
  };
}
