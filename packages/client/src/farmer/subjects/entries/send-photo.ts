// A seal is a few hundred bytes and holds the farmer's place, so it goes first. Once the pool's view shows the entry
// without its photo, an `attachPhoto` action uploads the photo and then sends its command.
import type { PoolView } from '@crop-pool/core';
import { command } from '../../../foundation/net/command';
import { codeOf, FinalFailure } from '../../../foundation/runtime/failure';
import type { ActionOf } from '../../../selectors/actions';
import { ownEntry } from '../../../selectors/entries';
import type { Outbox } from '../../outbox/outbox';
import type { SendRules } from '../../outbox/sender';
import type { FarmerParts } from '../parts';
import { knownOpenings, withStandingOpening } from './stored-openings';

type PhotoAction = ActionOf<'seal' | 'attachPhoto'>;

/** Queues the photo that the pool waits for, and drops any that it no longer does. */
export function queueAwaitedPhoto(outbox: Outbox, view: PoolView): void {
  const poolId = view.id;
  const entry = ownEntry({ id: poolId, view }, outbox.actions);
  const awaited = entry?.photoStored ? null : entry;
  const queued = outbox.actions
    .filter((action) => action.kind === 'attachPhoto')
    .filter((action) => action.poolId === poolId);
  const needless = queued.filter(({ input }) => input.entryId !== awaited?.id);
  if (needless.length) outbox.saveOrRetryLater(outbox.withoutActions(needless));
  if (!awaited || queued.length > needless.length) return;
  if (view.myEntry?.status !== 'sealed' || !outbox.record.openings[poolId]?.sealedHere) return;
  const input = { poolId, entryId: awaited.id, photoHash: awaited.photoHash };
  outbox.queueOrRetryLater(outbox.draft('attachPhoto', input));
}

/** The entries whose photo stays on the phone: to be sent, now or after a restore, or for a changed entry. */
export function entriesWithPhoto({ outbox, cache }: FarmerParts): string[] {
  const { openings, replacedOpenings, actions, kept } = outbox.record;
  const sealed = Object.keys({ ...openings, ...replacedOpenings }).flatMap((poolId) => {
    const view = cache.view(poolId);
    const entry = ownEntry({ id: poolId, view: view ?? null }, actions);
    const isNeeded =
      !view || view.stage === 'seal' || (view.stage === 'reveal' && entry?.photoStored === false);
    const isSealKept = kept.some((action) => action.kind === 'seal' && action.poolId === poolId);
    return isNeeded || isSealKept ? knownOpenings(outbox, poolId) : [];
  });
  // An action's photo stays even if its opening has been damaged.
  const queued = actions.flatMap(({ kind, input, status }) =>
    (kind === 'seal' || kind === 'attachPhoto') && status !== 'refused' ? input : [],
  );
  return [...sealed, ...queued].map(({ entryId }) => entryId);
}

/** True once the farmer has changed or withdrawn the entry. Its photo could end seal before that arrives. */
function isOutdated({ cache, outbox }: FarmerParts, { input: { poolId, entryId } }: PhotoAction): boolean {
  return ownEntry({ id: poolId, view: cache.view(poolId) ?? null }, outbox.actions)?.id !== entryId;
}

async function sendWithPhoto(
  parts: FarmerParts,
  action: PhotoAction,
  resetBackoff: () => void,
): Promise<void> {
  const { channel, outbox, uploader } = parts;
  let uploadRefusal: FinalFailure | undefined;
  const isWanted = (): boolean => !isOutdated(parts, action);
  try {
    await uploader.upload(action.input, {
      progress: (upload) => outbox.setWithoutSaving(outbox.withProgress(action, { upload })),
      advanced: resetBackoff,
      isWanted,
    });
  } catch (error) {
    if (!(error instanceof FinalFailure)) throw error;
    uploadRefusal = error;
  }
  if (!isWanted()) return outbox.saveOrRetryLater(outbox.withoutActions([action]));
  // The command goes even without its photo, because only its answer tells whether an earlier try was applied.
  try {
    await command(channel, action);
  } catch (error) {
    if (codeOf(error) !== 'photo_missing') throw error;
    uploader.startFromZero(action.input.entryId);
    throw uploadRefusal ?? error;
  }
}

export function photoSendRules(parts: FarmerParts): SendRules {
  return {
    // A seal that release 0.1.0 queued lacks `photoFollows`, and a queued request is never rewritten.
    seal: {
      send: (action, resetBackoff) =>
        action.input.photoFollows
          ? command(parts.channel, action)
          : sendWithPhoto(parts, action, resetBackoff),
      changesOnRefusal: ({ input }) =>
        withStandingOpening(parts.outbox, parts.cache.view(input.poolId)) ?? {},
    },
    attachPhoto: { isSlow: true, send: (action, resetBackoff) => sendWithPhoto(parts, action, resetBackoff) },
  };
}
