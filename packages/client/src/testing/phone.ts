import { createManualClock } from '../../../../dev/node/clock';
import { createMemoryFiles } from '../../../../dev/node/files';
import { createNodePorts } from '../../../../dev/node/ports';
import { createDevice } from '../device/create-device';
import { START_MS } from './samples';

export const PIN = '2468';
export const PHRASE = 'legal winner thank year wave sausage worth useful legal winner thank yellow';
export const OTHER_PHRASE = 'letter advice cage absurd amount doctor acoustic avoid letter advice cage above';

const noNetwork = () => ({ response: Promise.reject(new Error('No network')), cancel() {} });

/** A phone that never has a connection. */
export function offlinePhone() {
  const clock = createManualClock(START_MS);
  const errors: unknown[] = [];
  const ports = {
    ...createNodePorts({ serverUrl: '', clock }),
    diagnostics: { report: (_: string, error: unknown) => void errors.push(error) },
    http: { send: noNetwork },
    files: createMemoryFiles({ exchange: noNetwork }),
    sockets: { open: () => ({ send() {}, close() {} }) },
  };
  const phone = {
    /** The unexpected errors that the client has reported. */
    errors,
    device: createDevice(ports),
    get farmer() {
      return phone.device.currentFarmer()!;
    },
    /** The device's state together with its current farmer's. */
    state: () => ({ ...phone.device.store.getState(), ...phone.farmer?.store.getState() }),
    async restart() {
      phone.device.stop();
      phone.device = createDevice(ports);
      await phone.device.start();
    },
  };
  // A spread would call the getter once and keep its result.
  return Object.assign(phone, ports, { clock });
}

/** A phone that has not been started, whose store holds these values as JSON. */
export function phoneHolding(records: object) {
  const phone = offlinePhone();
  for (const [key, value] of Object.entries(records)) phone.storage.values.set(key, JSON.stringify(value));
  return phone;
}

export async function onboardedPhone() {
  const phone = offlinePhone();
  await phone.device.start();
  await phone.device.createIdentity({ phrase: PHRASE, alias: 'Farmer 1', pin: PIN });
  return phone;
}

export type Phone = ReturnType<typeof offlinePhone>;
