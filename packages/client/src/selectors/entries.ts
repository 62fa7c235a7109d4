import type { FarmerCommandName } from '@crop-pool/core';
import type { PoolState } from '../api/state';
import { isWaiting, pendingActions, type Outbox } from './actions';

const ENTRY_COMMANDS: FarmerCommandName[] = [
  'seal',
  'attachPhoto',
  'setAutoReveal',
  'reveal',
  'withdrawEntry',
];

export function entryActions(outbox: Outbox): Outbox {
  return outbox.filter(({ kind }) => ENTRY_COMMANDS.includes(kind));
}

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

/**
 * What it takes to reveal the farmer's entry. Null unless it is sealed, or once nothing more can be done.
 * - `send_first`: the seal itself is still on this phone, which needs a signal before seal closes.
 * - `by_neighbour`: nothing, if a neighbour who holds a copy of the opening has a signal.
 * - `by_phone`: this phone needs a signal during reveal.
 * - `by_hand`: the farmer must also tap.
 */
export function howEntryOpens(
  pool: PoolState,
  outbox: Outbox,
  nowMs: number,
): 'send_first' | 'by_neighbour' | 'by_phone' | 'by_hand' | null {
  const { view, opening, terms } = pool;
  const entry = ownEntry(pool, outbox);
  if (!entry || opening?.status !== 'stored') return null;
  if (view?.myEntry?.status !== 'sealed')
    return entry.waiting && nowMs < terms.deadlinesMs.seal ? 'send_first' : null;
  if (opening.neighbourCanOpen) return 'by_neighbour';
  if (nowMs >= terms.deadlinesMs.reveal) return null;
  return opening.autoReveal || pendingActions(outbox, pool.id, 'reveal').length ? 'by_phone' : 'by_hand';
}
