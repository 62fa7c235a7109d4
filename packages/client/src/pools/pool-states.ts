import { shallow } from 'zustand/vanilla/shallow';
import type { PoolTerms, PoolView } from '@crop-pool/core';
import type { Session } from '../session';
import type { PoolState } from '../state';

/** The old object when nothing in it differs, so that screens need not draw again. */
export function reuse<Value>(old: Value | undefined, fresh: Value): Value {
  return shallow(old, fresh) ? (old as Value) : fresh;
}

function termsOf(view: PoolView): PoolTerms {
  const { crop, currency, minorDigits, premiumRateBp, transportMinor, expectedFarmers, deadlinesMs } = view;
  return { crop, currency, minorDigits, premiumRateBp, transportMinor, expectedFarmers, deadlinesMs };
}

/** The cached pools, and those whose create or join the server has yet to answer. */
export function poolStates(
  { cache, outbox, openings }: Pick<Session, 'cache' | 'outbox' | 'openings'>,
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
