// The farmer's newest entry has its opening in `openings`. The entries that it replaces keep theirs in
// `replacedOpenings` until the pool has answered, because one of them still stands if the new seal is refused.
import type { PoolView } from '@crop-pool/core';
import { without, type Outbox } from '../../outbox/outbox';
import type { OutboxRecord, StoredOpening } from '../../outbox/stored-outbox';

/** Newest first. */
export function knownOpenings({ record }: Outbox, poolId: string): StoredOpening[] {
  return [record.openings[poolId] ?? [], record.replacedOpenings[poolId] ?? []].flat();
}

export function withOpenings(
  { record: { openings, replacedOpenings } }: Outbox,
  poolId: string,
  current: StoredOpening | undefined,
  replaced: StoredOpening[],
): Partial<OutboxRecord> {
  return {
    openings: current ? { ...openings, [poolId]: current } : without(openings, poolId),
    replacedOpenings: replaced.length
      ? { ...replacedOpenings, [poolId]: replaced }
      : without(replacedOpenings, poolId),
  };
}

/** The changes, if any, that make the opening of the pool's entry the current one. No seal may be pending. */
export function withStandingOpening(
  outbox: Outbox,
  view: PoolView | undefined,
): Partial<OutboxRecord> | null {
  // With no entry, a refused seal's opening stays to fill the form in again.
  if (!view?.myEntry) return null;
  const { id, stage, myEntry } = view;
  const known = knownOpenings(outbox, id);
  const standing = known.find(({ entryId }) => entryId === myEntry.id);
  // A view from the seal stage may be older than a refusal, and so cannot rule the other entries out.
  const isUnsure =
    stage === 'seal' && outbox.actions.some(({ kind, poolId }) => kind === 'seal' && poolId === id);
  const others = isUnsure ? known.filter((opening) => opening !== standing) : [];
  const { openings, replacedOpenings } = outbox.record;
  const isUnchanged = standing === openings[id] && others.length === (replacedOpenings[id]?.length ?? 0);
  return isUnchanged ? null : withOpenings(outbox, id, standing, others);
}
