import { isBefore } from '@crop-pool/core';
import type { PoolState } from '../api/state';
import { isWaiting, pendingActions, type Outbox } from './actions';
import { stageOf } from './pool';

export interface OwnEntry {
  id: string;
  photoHash: string;
  /** The seal is saved on this phone, and the pool does not have it yet. */
  waiting: boolean;
  photoStored: boolean;
}

/** The farmer's entry as their pending actions will leave it. Null with none, or once it is withdrawn. */
export function ownEntry({ id, view }: Pick<PoolState, 'id' | 'view'>, outbox: Outbox): OwnEntry | null {
  const last = pendingActions(outbox, id, 'seal', 'withdrawEntry').at(-1);
  if (last?.kind === 'seal') {
    const { entryId, photoHash } = last.input;
    return { id: entryId, photoHash, waiting: isWaiting(last), photoStored: false };
  }
  const entry = view?.myEntry;
  return last || !entry || entry.status === 'withdrawn' ? null : { ...entry, waiting: false };
}

export function mayChangeEntry(pool: PoolState, outbox: Outbox): boolean {
  return stageOf(pool) === 'seal' && ownEntry(pool, outbox) !== null;
}

/** Until a bid is accepted. */
export function mayWithdrawEntry(pool: PoolState, outbox: Outbox): boolean {
  const status = pool.view?.myEntry?.status;
  const isInSale = stageOf(pool) === 'seal' || status === 'sealed' || status === 'revealed';
  return isInSale && isBefore(stageOf(pool), 'delivery') && ownEntry(pool, outbox) !== null;
}
