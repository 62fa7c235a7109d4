import { createHandClock } from '../../../../dev/node/clock';
import { createMemoryFiles } from '../../../../dev/node/files';
import { createNodePorts } from '../../../../dev/node/ports';
import { createFarmer } from '../create-farmer';

export const PIN = '2468';
export const PHRASE = 'legal winner thank year wave sausage worth useful legal winner thank yellow';
export const OTHER_PHRASE = 'letter advice cage absurd amount doctor acoustic avoid letter advice cage above';
export const START_MS = Date.UTC(2027, 0, 4);

const noNetwork = () => ({ response: Promise.reject(new Error('No network')), cancel() {} });

/** A phone that never has a connection. */
export function offlinePhone() {
  const clock = createHandClock(START_MS);
  const ports = {
    ...createNodePorts({ serverUrl: '', clock }),
    http: { send: noNetwork },
    files: createMemoryFiles({ exchange: noNetwork }),
    sockets: { open: () => ({ send() {}, close() {} }) },
  };
  const phone = {
    ...ports,
    clock,
    farmer: createFarmer(ports),
    state: () => phone.farmer.store.getState(),
    async restart() {
      phone.farmer.stop();
      phone.farmer = createFarmer(ports);
      await phone.farmer.start();
    },
  };
  return phone;
}

export async function onboardedPhone() {
  const phone = offlinePhone();
  await phone.farmer.start();
  await phone.farmer.createIdentity({ phrase: PHRASE, alias: 'Farmer 1', pin: PIN });
  return phone;
}

export type Phone = ReturnType<typeof offlinePhone>;
