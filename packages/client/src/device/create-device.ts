import { COMMANDS, PHRASE_ENTROPY_BYTES, phraseFromEntropy } from '@crop-pool/core';
import type { Device } from '../api/device';
import type { DevicePorts } from '../api/ports';
import { publicCalls } from '../foundation/runtime/public-calls';
import { validOrThrow } from '../foundation/runtime/valid-input';
import { enrolCalls } from './enrol';
import { Installation } from './installation';

export function createDevice(ports: DevicePorts): Device {
  const installation = new Installation(ports);
  const { store, log } = installation;

  return {
    store,
    stop: () => installation.stop(),
    lock: () => installation.lock(),
    dismissDeletion: () => installation.setDeletionDone(false),
    serverNowMs: () => installation.farmers?.connection.time.nowMs() ?? ports.clock.wallMs(),
    farmer: (farmerId) => installation.farmer(farmerId),
    currentFarmer() {
      const { currentFarmerId } = store.getState();
      return currentFarmerId === null ? null : installation.farmer(currentFarmerId);
    },
    newPhrase: () => phraseFromEntropy(ports.randomBytes(PHRASE_ENTROPY_BYTES)),
    reportError: (error) => log.report('screen', error),
    logText: () => log.text(),

    ...publicCalls<Device>(log.report, {
      ...enrolCalls(installation),
      start: () => installation.start(),
      sync: () => installation.farmers?.connection.sync(),
      removeFarmer: (farmerId) => installation.remove(farmerId),
      startOver: () => installation.wipe(),
      setLanguage: (language) => installation.preferences.saveOrThrow({ language }),
      setNotifications(notifications, pushToken) {
        if (pushToken) validOrThrow(COMMANDS.notify.input.shape.pushToken, pushToken);
        installation.preferences.saveOrThrow(pushToken ? { notifications, pushToken } : { notifications });
      },
    }),
  };
}
