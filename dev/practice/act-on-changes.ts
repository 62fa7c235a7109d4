import { refusedActions } from '@crop-pool/client';
import { isDeepStrictEqual } from 'node:util';
import type { Action } from '../kit';
import { neighbourAction } from './actions';
import { placePracticeBid, practiceBidCount } from './bids';
import { peopleIn, type NeighbourInPool, type Neighbours, type PracticePool } from './neighbours';

const OPENING_BIDS = 2;

function wasRefused({ phone, view }: NeighbourInPool, { kind, input }: Action): boolean {
  // The client adds its own fields to these two, so their inputs never compare equal.
  const isAboutEntry = kind === 'seal' || kind === 'reveal';
  return refusedActions(phone.state().outbox, view.id).some(
    (refused) => refused.kind === kind && (isAboutEntry || isDeepStrictEqual(refused.input, input)),
  );
}

/** Has the neighbours and the practice buyers act on every change. Returns the function that stops them. */
export function actOnChanges(everyone: Neighbours, serverUrl: string): () => Promise<void> {
  const lotsBidFor = new Set<string>();
  let passes = Promise.resolve();
  let isPassQueued = false;

  async function actIn(pool: PracticePool): Promise<void> {
    const { view, neighbours } = pool;
    await Promise.all(
      neighbours.map((neighbour) => {
        const action = neighbourAction(neighbour, neighbours);
        return action && !wasRefused(neighbour, action) && neighbour.phone.do(action);
      }),
    );

    const awaitsBids = view.stage === 'bidding' && peopleIn(pool).length > 0 && practiceBidCount(view) === 0;
    const lot = [view.id, view.round, view.lot?.totalKg].join();
    if (!awaitsBids || lotsBidFor.has(lot)) return;
    lotsBidFor.add(lot);
    for (let buyer = 1; buyer <= OPENING_BIDS; buyer++) await placePracticeBid(serverUrl, view, buyer);
  }

  // One pass over the pools at a time, so that an action is in the outbox before it could be chosen again.
  function queuePass(): void {
    if (isPassQueued) return;
    isPassQueued = true;
    passes = passes.then(async () => {
      isPassQueued = false;
      await Promise.all(everyone.pools().map((pool) => actIn(pool).catch(console.error)));
    });
  }

  everyone.on('change', queuePass);
  queuePass();
  return () => {
    everyone.off('change', queuePass);
    return passes;
  };
}
