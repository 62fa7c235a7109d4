import type { ClockPort, DevicePorts } from '@crop-pool/client';
import { getRandomValues } from 'node:crypto';
import { nodeClock } from './clock';
import { createMemoryFiles, type MemoryFiles } from './files';
import { createNodeHttp, type NodeHttp } from './http';
import { createSignal, type SettableSignal } from './signal';
import { nodeSockets } from './sockets';
import { createMemoryStorage, type MemoryStorage } from './storage';

export interface NodePorts extends DevicePorts {
  storage: MemoryStorage;
  http: NodeHttp;
  files: MemoryFiles;
  online: SettableSignal<boolean>;
  foreground: SettableSignal<boolean>;
}

/**
 * One phone for a script. To restart its app, stop the device and make a new one on the same ports.
 * `online` is only the phone's belief: setting it cuts no connection.
 */
export function createNodePorts({
  serverUrl,
  clock = nodeClock,
}: {
  serverUrl: string;
  clock?: ClockPort;
}): NodePorts {
  const http = createNodeHttp();
  return {
    serverUrl,
    appVersion: 'dev',
    diagnostics: { report: console.error },
    clock,
    http,
    storage: createMemoryStorage(),
    files: createMemoryFiles(http),
    sockets: { ...nodeSockets },
    randomBytes: (length) => getRandomValues(new Uint8Array(length)),
    online: createSignal(true),
    foreground: createSignal(true),
  };
}
