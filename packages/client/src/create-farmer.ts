import { COMMANDS } from '@crop-pool/core';
import type { Farmer } from './farmer-api';
import { FarmerError } from './farmer-error';
import { accountOf } from './identity/account';
import { Installation } from './installation';
import { query } from './net/answers';
import { auditPool, readBlocks, readPayout } from './pools/lookups';
import type { FarmerPorts } from './ports';
import type { Session } from './session';

export function createFarmer(ports: FarmerPorts): Farmer {
  const installation = new Installation(ports);
  const session = (): Session => installation.requireIdentity().session;

  return {
    store: installation.store,
    start: () => installation.start(),
    stop: () => installation.stop(),
    serverNowMs: () => installation.identity?.session.time.nowMs() ?? ports.clock.wallMs(),
    sync: async () => installation.identity?.session.sync(),

    ...accountOf(installation),
    startOver: () => installation.wipe(),
    lock: () => installation.lock(),

    setLanguage: async (language) => installation.prefer({ language }),
    async setNotifications(notifications, pushToken) {
      if (pushToken && !COMMANDS.notify.input.shape.pushToken.safeParse(pushToken).success) {
        throw new FarmerError('invalid_request');
      }
      installation.prefer(pushToken ? { notifications, pushToken } : { notifications });
    },

    createPool: async (terms) => session().writer.createPool(terms),
    invitation: async (code) => (await query(session().channel, 'invitation', { code })).result,
    join: async (code, invitation) => session().writer.join(code, invitation),
    seal: async (input) => session().writer.seal(input),
    reveal: async (poolId) => session().writer.reveal(poolId),
    guessQuantity: async (poolId, qtyKg) => session().openings.guess(poolId, qtyKg),
    queue: async (kind, input) => session().writer.queue(kind, input),
    dismiss: async (requestId) => session().writer.dismiss(requestId),

    photo: async (poolId, sackId, size) => session().photos.uri(poolId, sackId, size),
    checkPool: async (poolId) => auditPool(session(), poolId),
    payout: async (poolId) => readPayout(session(), poolId),
    blocks: async () => readBlocks(session()),
  };
}
