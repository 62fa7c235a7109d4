import { parsePin } from '@crop-pool/core';
import type { Farmer } from '../api/farmer';
import { FarmerError } from '../api/farmer-error';
import { query } from '../foundation/net/answers';
import { publicCalls } from '../foundation/runtime/public-calls';
import { newUuid } from '../foundation/runtime/uuid';
import { phraseOrThrow, pinOrThrow } from '../foundation/runtime/valid-input';
import type { Records } from '../foundation/storage/records';
import { createDrafts } from './drafts';
import { Lockout } from './identity/lockout';
import { WrongTriesRecord } from './identity/wrong-tries';
import { withEnvelope } from './outbox/action-rules';
import { dismiss } from './outbox/dismiss';
import type { Session } from './session';
import { auditPool } from './subjects/check-pool';
import { reveal } from './subjects/entries/reveal';
import { seal } from './subjects/entries/seal';
import { createPool, join } from './subjects/membership';

/** What only the device can do for a farmer. */
interface FarmerHost {
  /** The farmer's part of the storage port's reserve. */
  reserve: Records;
  unlock(): void;
  removeDeleted(): Promise<void>;
}

/** Puts the public API over a session. */
export function createFarmer(session: Session, host: FarmerHost): Farmer {
  const { lifetime, vault, outbox } = session;
  const { time, link } = session.connection;
  const wrongTries = new WrongTriesRecord(session.records, host.reserve);
  const lockout = new Lockout(lifetime, wrongTries, time, () => session.lister.job.runNow());

  function checkPin(typed: string): void {
    const pin = parsePin(typed);
    lockout.check(() => pin.ok && vault.hasPin(pin.value));
  }

  function checkPhrase(typed: string): { alias: string } {
    if (phraseOrThrow(typed) !== vault.record.phrase) throw new FarmerError('other_identity');
    return { alias: vault.record.alias };
  }

  return {
    farmerId: vault.record.farmerId,
    store: session.store,
    drafts: createDrafts(session.records),
    serverNowMs: () => time.nowMs(),
    lockout: () => ({
      ...lockout.status(),
      mustStayOpen: !lockout.isTimedByServer || link.status === 'offline',
    }),

    ...publicCalls<Farmer>(lifetime.report, {
      sync: () => session.sync(),

      checkPin,
      checkPhrase,
      unlock(pin) {
        checkPin(pin);
        host.unlock();
      },
      showPhrase(pin) {
        checkPin(pin);
        return vault.record.phrase;
      },
      changePin(pin, typed) {
        const newPin = pinOrThrow(typed);
        checkPin(pin);
        vault.setPin(newPin);
      },
      resetPin({ phrase, pin }) {
        checkPhrase(phrase);
        vault.setPin(pinOrThrow(pin));
        lockout.reset();
        host.unlock();
      },
      async erase(pin) {
        checkPin(pin);
        await session.deletion.request();
        await host.removeDeleted();
      },

      createPool: (terms) => createPool(session, terms),
      invitation: async (code) => (await query(session.channel, 'invitation', { code })).result,
      join: (code, invitation) => join(session, code, invitation),

      seal: (input) => seal(session, input),
      ownPhoto: (poolId) => session.photos.ownUri(outbox.record.openings[poolId]?.entryId),
      draftPhoto: (poolId) => session.draftPhotos.uri(poolId),
      setDraftPhoto: (poolId, photoUri) => session.draftPhotos.set(poolId, photoUri),
      reveal: (poolId) => reveal(session, poolId),
      guessQuantity: (poolId, qtyKg) => session.openings.guess(poolId, qtyKg),

      passOnBid: (input) =>
        outbox.queueOrThrow(outbox.draft('phonedBid', { ...input, phonedId: newUuid(lifetime.ports) })),
      queue: (kind, input) => outbox.queueOrThrow(outbox.draft(kind, input)),
      confirmWithPin(pin, { round, ...input }) {
        checkPin(pin);
        // The owner's view of the round may be newer than this farmer's.
        outbox.queueOrThrow(withEnvelope(outbox.draft('confirm', input), { round }));
      },
      skipProposal: (poolId, proposal) => session.cache.skipProposal(poolId, proposal),
      dismiss: (id) => dismiss(outbox, id),

      photo: (poolId, sackId, size) => session.photos.uri(poolId, sackId, size),
      checkPool: (poolId) => auditPool(session, poolId),
      blocks: () => session.blocks.refresh(),
    }),
  };
}
