import type { PoolView } from '@crop-pool/core';
import type { Unsubscribe } from '../../../api/ports';
import { FinalFailure } from '../../../foundation/runtime/failure';
import { JobsByKey, type RunMethod } from '../../../foundation/runtime/job';
import { ownEntry } from '../../../selectors/entries';
import type { FarmerParts } from '../parts';
import { chooseHolders, hasUsableCopy } from './copy-holders';
import { leaveCopies, publishKey, revealForNeighbours } from './copy-requests';
import { revealsAutomatically } from './reveal';

interface Task {
  /** The same for as long as the view asks for the same thing. */
  name: string;
  run(): Promise<void>;
}

/** Does what each view asks for: publishes the farmer's key, leaves copies of their opening, and opens neighbours' entries. */
export class OpeningCopies {
  private readonly jobs: JobsByKey;
  /** By pool, the task that the server answered last. It is not repeated, even if it had no effect. */
  private readonly answered = new Map<string, string>();
  private readonly timers = new Map<string, Unsubscribe>();

  constructor(
    private readonly parts: FarmerParts,
    /** Known only here: nothing that the server or a neighbour gets says which farmers share a phone. */
    private readonly seatsOnThisPhone: (poolId: string) => number[],
  ) {
    this.jobs = new JobsByKey(parts.lifetime, 'send', (poolId) => this.runTask(poolId));
  }

  neighbourCanOpen(poolId: string): boolean {
    const view = this.parts.cache.view(poolId);
    return !!view && this.wantsCopies(view) && hasUsableCopy(view, this.seatsOnThisPhone(poolId));
  }

  /** Call after each read. */
  followView(poolId: string, run: RunMethod = 'runIfAllowed'): void {
    const { cache, lifetime } = this.parts;
    this.timers.get(poolId)?.();
    const toOpen = cache.view(poolId)?.entriesToOpen;
    const waitMs = toOpen?.seats.length ? toOpen.fromMs - this.parts.serverNowMs() : 0;
    const followAgain = (): void => this.followView(poolId);
    if (waitMs > 0) this.timers.set(poolId, lifetime.after(waitMs, followAgain));
    if (this.nextTask(poolId)) this.jobs.of(poolId)[run]();
    else this.answered.delete(poolId);
  }

  /** Also makes up for a timer that stood still while the phone slept. */
  retry(run: RunMethod): void {
    for (const { id } of this.parts.cache.changeableViews()) this.followView(id, run);
  }

  private async runTask(poolId: string): Promise<void> {
    const task = this.nextTask(poolId);
    if (!task || task.name === this.answered.get(poolId)) return;
    await task.run().catch((error: unknown) => {
      if (!(error instanceof FinalFailure)) throw error;
    });
    this.answered.set(poolId, task.name);
    this.parts.reader.job(poolId).runIfAllowed();
  }

  private wantsCopies(view: PoolView): boolean {
    const { id, myEntry } = view;
    const isStanding =
      myEntry?.status === 'sealed' && ownEntry({ id, view }, this.parts.outbox.actions)?.id === myEntry.id;
    return isStanding && revealsAutomatically(this.parts, id);
  }

  private nextTask(poolId: string): Task | null {
    const { parts } = this;
    const view = parts.cache.view(poolId);
    const toOpen = view?.entriesToOpen;
    if (toOpen?.seats.length && parts.serverNowMs() >= toOpen.fromMs) {
      return { name: `open ${toOpen.seats}`, run: () => revealForNeighbours(parts, poolId) };
    }
    if (view?.stage !== 'seal') return null;
    const me = view.members.find(({ seat }) => seat === view.mySeat);
    if (me && !me.removed && !me.openingKey)
      return { name: `key ${me.seat}`, run: () => publishKey(parts, poolId) };

    const opening = parts.outbox.record.openings[poolId];
    if (!opening || opening.entryId !== view.myEntry?.id || !this.wantsCopies(view)) return null;
    const { commitment } = view.myEntry;
    const holders = chooseHolders(view, commitment, this.seatsOnThisPhone(poolId));
    const newSeats = holders.map(({ seat }) => seat).filter((seat) => !view.myCopySeats?.includes(seat));
    if (!newSeats.length) return null;
    return {
      name: `leave ${commitment} ${newSeats}`,
      run: () => leaveCopies(parts, view, { ...opening, commitment }, holders),
    };
  }
}
