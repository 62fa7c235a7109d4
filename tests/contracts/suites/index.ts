import { clockContract, randomContract, signalContract } from './basics';
import { cameraContract } from './camera';
import { filesContract } from './files';
import { httpContract, socketsContract } from './network';
import { notificationsContract } from './notifications';
import { sharingContract } from './sharing';
import { speechContract } from './speech';
import { storageContract } from './storage';

const CONTRACTS = {
  storage: storageContract,
  files: filesContract,
  http: httpContract,
  sockets: socketsContract,
  clock: clockContract,
  random: randomContract,
  online: signalContract,
  foreground: signalContract,
  camera: cameraContract,
  notifications: notificationsContract,
  speech: speechContract,
  sharing: sharingContract,
};

export type PortName = keyof typeof CONTRACTS;
export const PORT_NAMES = Object.keys(CONTRACTS) as PortName[];

export type Rigs = { [Port in PortName]: () => Parameters<(typeof CONTRACTS)[Port][string]>[0] };

export const caseTitles = (port: PortName) => Object.keys(CONTRACTS[port]);

/** Runs one case on a new rig. */
export const runCase = (rigs: Partial<Rigs>, port: PortName, title: string) =>
  CONTRACTS[port][title]!(rigs[port]!() as never);

/** Declares a test for each case of each port that has a rig. */
export function testContracts(test: (title: string, run: () => Promise<void>) => void, rigs: Partial<Rigs>) {
  for (const port of PORT_NAMES.filter((name) => name in rigs)) {
    for (const title of caseTitles(port)) test(`${port}: ${title}`, () => runCase(rigs, port, title));
  }
}
