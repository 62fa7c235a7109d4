import { poolTerms, type PoolTerms, type PoolView } from '@crop-pool/core';
import type { FarmerState, PoolState } from '../api/state';
import type { Link } from '../foundation/net/link';
import { reuse } from '../foundation/runtime/reuse';
import { describeSetAside } from './outbox/stored-action';
import type { PoolLister } from './pools/lister';
import type { Blocks } from './subjects/blocks';
import type { Deletion } from './subjects/deletion';
import type { Openings } from './subjects/entries/openings';
import type { FarmerParts } from './subjects/parts';

type Sources = FarmerParts & { openings: Openings; lister: PoolLister; deletion: Deletion; blocks: Blocks };

function termsOf(view: PoolView): PoolTerms {
  const names = Object.keys(poolTerms.shape) as (keyof PoolTerms)[];
  return Object.fromEntries(names.map((name) => [name, view[name]])) as PoolTerms;
}

/** The cached pools, and those whose create or join the server has yet to answer. */
function poolStates(
  { cache, outbox, openings }: Sources,
  before: Record<string, PoolState>,
): Record<string, PoolState> {
  const pools: Record<string, PoolState> = {};
  const add = (id: string, terms: PoolTerms, view: PoolView | null, checkedAtMs: number | null): void => {
    const old = before[id];
    const opening = reuse(old?.opening, openings.stateOf(id));
    pools[id] = reuse(old, { id, terms: reuse(old?.terms, terms), view, checkedAtMs, opening });
  };
  for (const [id, terms] of Object.entries(outbox.record.terms)) add(id, terms, null, null);
  for (const [id, { view, checkedAtMs }] of cache.pools) add(id, termsOf(view), view, checkedAtMs);
  return reuse(before, pools);
}

/** What screens see of a farmer. Parts that are the same as in `before` keep their identity. */
export function farmerState(sources: Sources, link: Link, before?: FarmerState): FarmerState {
  const { vault, outbox, lister, deletion } = sources;
  const { farmerId, alias } = vault.record;
  const unreadable = outbox.record.setAside.map(
    (action) => before?.unreadableActions.find(({ id }) => id === action.id) ?? describeSetAside(action),
  );
  return reuse(before, {
    profile: reuse(before?.profile, { farmerId, alias }),
    link: deletion.status === 'deleted_elsewhere' ? 'erased' : link.status,
    poolsKnown: lister.poolsKnown,
    pools: poolStates(sources, before?.pools ?? {}),
    outbox: outbox.actions,
    blocks: sources.blocks.saved,
    unreadableActions: reuse(before?.unreadableActions, unreadable),
  });
}
