import { poolTerms, type PoolTerms, type PoolView } from '@crop-pool/core';
import { readableActionFields } from '../api/queued-action';
import type { FarmerState, PoolState } from '../api/state';
import type { Link } from '../foundation/net/link';
import { reuse } from '../foundation/runtime/reuse';
import type { PoolLister } from './pools/lister';
import type { PoolReader } from './pools/reader';
import type { Blocks } from './subjects/blocks';
import type { Deletion } from './subjects/deletion';
import type { Openings } from './subjects/entries/openings';
import type { FarmerParts } from './subjects/parts';
import type { ViewsBeforeRestore } from './subjects/resending/views-before';

type Sources = FarmerParts & {
  connection: { link: Link };
  openings: Openings;
  lister: PoolLister;
  reader: PoolReader;
  deletion: Deletion;
  blocks: Blocks;
  viewsBefore: ViewsBeforeRestore;
};

function termsOf(view: PoolView): PoolTerms {
  const names = Object.keys(poolTerms.shape) as (keyof PoolTerms)[];
  return Object.fromEntries(names.map((name) => [name, view[name]])) as PoolTerms;
}

function lastCheckOf({ cache, reader, lister, connection }: Sources, poolId: string): PoolState['lastCheck'] {
  // A live socket vouches for a pool by itself, so the list matters only without one.
  if (reader.failedIds.has(poolId) || (lister.hasFailed && connection.link.socket !== 'live'))
    return 'failed';
  return cache.checkedIds.has(poolId) ? 'succeeded' : 'none';
}

/** The cached pools, and those whose create or join the server has yet to answer. */
function poolStates(sources: Sources, before: Record<string, PoolState>): Record<string, PoolState> {
  const { cache, outbox, openings } = sources;
  const pools: Record<string, PoolState> = {};
  const add = (id: string, terms: PoolTerms, view: PoolView | null, checkedAtMs: number | null): void => {
    const old = before[id];
    const opening = reuse(old?.opening, openings.stateOf(id));
    const lastCheck = lastCheckOf(sources, id);
    const skippedProposals = reuse(old?.skippedProposals, cache.pools.get(id)?.skippedProposals ?? []);
    pools[id] = reuse(old, {
      id,
      terms: reuse(old?.terms, terms),
      view,
      checkedAtMs,
      lastCheck,
      skippedProposals,
      opening,
    });
  };
  for (const [id, terms] of Object.entries(outbox.record.terms)) add(id, terms, null, null);
  for (const [id, { view, checkedAtMs }] of cache.pools) add(id, termsOf(view), view, checkedAtMs);
  return reuse(before, pools);
}

/** What screens see of a farmer. Parts that are the same as in `before` keep their identity. */
export function farmerState(sources: Sources, before?: FarmerState): FarmerState {
  const { vault, outbox, lister, deletion, connection } = sources;
  const { farmerId, alias } = vault.record;
  const unreadable = outbox.record.setAside.map(
    ({ id, stored }) =>
      before?.unreadableActions.find((old) => old.id === id) ?? { id, ...readableActionFields.parse(stored) },
  );
  return reuse(before, {
    profile: reuse(before?.profile, { farmerId, alias }),
    link: deletion.status === 'deleted_elsewhere' ? 'erased' : connection.link.status,
    poolsKnown: lister.poolsKnown,
    fetchFailed: lister.hasFailed || sources.reader.failedIds.size > 0,
    isNewerAppOffered: lister.isNewerAppOffered,
    pools: poolStates(sources, before?.pools ?? {}),
    outbox: outbox.actions,
    blocks: sources.blocks.saved,
    beforeRestore: sources.viewsBefore.byPool,
    unreadableActions: reuse(before?.unreadableActions, unreadable),
  });
}
