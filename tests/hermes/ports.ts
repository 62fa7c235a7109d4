import { createDevice } from '@crop-pool/client';
import type { DevicePorts, FilePort, HttpRequest, HttpResponse } from '@crop-pool/client';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { nodeClock } from '../../dev/node/clock';
import { createSignal } from '../../dev/node/signal';
import { createMemoryStorage } from '../../dev/node/storage';
import { failScript } from './runtime/run-script';

/** Answers in place of the server, or throws as a dead link would. */
export type Respond = (request: HttpRequest & { body?: string | Uint8Array }) => HttpResponse;

export const noSignal: Respond = () => {
  throw new Error('No signal');
};

export async function launch(ports: DevicePorts) {
  const device = createDevice(ports);
  await device.start();
  return device;
}

/** One phone, all in memory: the VM has no network or disk. A file's name is also its address. */
export function createMemoryPorts(respond = noSignal) {
  const send = (request: Parameters<Respond>[0]) => ({
    response: new Promise((resolve) => setTimeout(resolve)).then(() => respond(request)),
    cancel() {},
  });
  const values = new Map<string, Uint8Array>();
  return {
    serverUrl: '',
    appVersion: 'hermes',
    // The client survives its own errors, so a missing global would otherwise go unseen.
    diagnostics: { report: (_activity: string, error: unknown) => failScript(error) },
    clock: nodeClock,
    storage: createMemoryStorage(),
    http: { send },
    sockets: { open: () => ({ send() {}, close() {} }) },
    files: {
      values,
      keep: async (sourceUri, name) => void values.set(name, values.get(sourceUri)!),
      sizeBytes: async (name) => values.get(name)?.length ?? null,
      sha256: async (name) => bytesToHex(sha256(values.get(name)!)),
      uri: async (name) => name,
      list: async () => [...values.keys()],
      remove: async (name) => void values.delete(name),
      upload: (request, { name, startByte, endByte }) =>
        send({ ...request, body: values.get(name)!.subarray(startByte, endByte) }),
      download: send,
    } satisfies FilePort & { values: unknown },
    randomBytes: (length: number) => new Uint8Array(length).map(() => Math.random() * 256),
    online: createSignal(true),
    foreground: createSignal(true),
  };
}
