import { entrySalt, LIMITS, searchOpening, type PoolView } from '@crop-pool/core';
import { FarmerError } from '../farmer-error';
import type { Vault } from '../identity/vault';
import { without, type Outbox } from '../outbox/outbox';
import type { Scope } from '../runtime/scope';
import { pendingActions, type ActionOf } from '../selectors/actions';
import type { OpeningState } from '../state';
import type { PoolCache } from './cache';

/** Short enough that a tap is still answered at once, and long beside the frame that each pause costs. */
const SLICE_MS = 24;
const STEP_KG = 20;
const SHOW_EVERY_MS = 200;

type Search = Exclude<OpeningState, { status: 'stored' }>;

/** Keeps each pool's opening in step with its view: finds a missing one, and reveals it when the time comes. */
export class Openings {
  private readonly searches = new Map<string, Search>();

  constructor(
    private readonly scope: Scope,
    private readonly vault: Vault,
    private readonly outbox: Outbox,
    private readonly cache: PoolCache,
    private readonly listener: { progress(): void; found(poolId: string): void },
  ) {}

  stateOf(poolId: string): OpeningState | null {
    const { openings, autoReveal } = this.outbox.record;
    const stored = openings[poolId];
    if (!stored) return this.searches.get(this.cache.view(poolId)?.myEntry?.commitment ?? '') ?? null;
    return {
      status: 'stored',
      qtyKg: stored.qtyKg,
      grade: stored.grade,
      autoReveal: autoReveal[poolId] ?? false,
    };
  }

  /** Call at launch and after each read. */
  review(poolId: string): void {
    const view = this.cache.view(poolId);
    if (!view) return;
    this.closeReveals(view);
    const { myEntry, stage } = view;
    const { openings, autoReveal, actions } = this.outbox.record;
    const isStored = !!myEntry && openings[poolId]?.entryId === myEntry.id;
    // Another phone's seal arrived first.
    if (myEntry && !isStored && poolId in openings) this.outbox.note({ openings: without(openings, poolId) });
    if (myEntry?.status !== 'sealed') return;
    if (!isStored) return this.startSearch(poolId, myEntry.commitment);
    const wasTried = actions.some(
      (action) => action.kind === 'reveal' && action.input.entryId === myEntry.id,
    );
    if (stage === 'reveal' && autoReveal[poolId] && !wasTried) {
      this.outbox.note({ actions: [...actions, this.draftReveal(poolId)] });
    }
  }

  draftReveal(poolId: string): ActionOf<'reveal'> {
    const { openings, terms } = this.outbox.record;
    const opening = openings[poolId];
    if (!opening) throw new FarmerError('opening_not_found');
    return this.outbox.draft(
      'reveal',
      { poolId, ...opening },
      poolId,
      this.cache.view(poolId) ?? terms[poolId],
    );
  }

  guess(poolId: string, qtyKg: number): boolean {
    this.tryRange(poolId, qtyKg, qtyKg);
    return this.outbox.record.openings[poolId]?.qtyKg === qtyKg;
  }

  /** Settles, without sending them, the reveals that the view shows to be done or too late. */
  private closeReveals({ id, stage, myEntry }: PoolView): void {
    const { outbox } = this;
    for (const action of pendingActions(outbox.actions, id, 'reveal')) {
      if (action.status !== 'waiting' || (stage === 'seal' && !myEntry)) continue;
      const status = myEntry?.id === action.input.entryId ? myEntry.status : null;
      if (status === null || status === 'revealed' || status === 'rejected') {
        outbox.note(outbox.withoutActions([action]));
      } else if (stage !== 'seal' && stage !== 'reveal') {
        outbox.note(outbox.withProgress(action, { status: 'refused', lastError: 'stage_closed' }));
      }
    }
  }

  private startSearch(poolId: string, commitment: string): void {
    if (this.searches.has(commitment)) return;
    this.searches.set(commitment, { status: 'searching', searchedKg: 0 });
    this.scope.track(this.search(poolId, commitment));
  }

  private async search(poolId: string, commitment: string): Promise<void> {
    const { clock } = this.scope.ports;
    const isWanted = (): boolean => {
      const entry = this.cache.view(poolId)?.myEntry;
      const isSealed = entry?.commitment === commitment && entry.status === 'sealed';
      return isSealed && !(poolId in this.outbox.record.openings) && !this.scope.ended;
    };
    let pausedAtMs = -Infinity;
    let shownAtMs = clock.monotonicMs();
    for (let searchedKg = 0; searchedKg < LIMITS.qtyKg && isWanted(); searchedKg += STEP_KG) {
      if (clock.monotonicMs() - pausedAtMs >= SLICE_MS) {
        await this.scope.pause();
        pausedAtMs = clock.monotonicMs();
      }
      if (pausedAtMs - shownAtMs >= SHOW_EVERY_MS) {
        shownAtMs = pausedAtMs;
        this.searches.set(commitment, { status: 'searching', searchedKg });
        this.listener.progress();
      }
      this.tryRange(poolId, searchedKg + 1, searchedKg + STEP_KG);
    }
    if (isWanted()) this.searches.set(commitment, { status: 'not_found' });
    else this.searches.delete(commitment);
    this.listener.progress();
  }

  private tryRange(poolId: string, fromKg: number, toKg: number): void {
    const view = this.cache.view(poolId);
    const { openings, autoReveal } = this.outbox.record;
    if (!view?.myEntry || poolId in openings) return;
    const { id: entryId, commitment, photoHash } = view.myEntry;
    const salt = entrySalt(this.vault.seed, poolId, entryId);
    const { farmerId } = this.vault.record;
    const found = searchOpening({ poolId, farmerId, photoHash, salt, commitment }, fromKg, toKg);
    if (!found) return;
    this.outbox.note({
      openings: { ...openings, [poolId]: { entryId, ...found } },
      // Restored ahead of reveal, it gets the same default as a new seal. During reveal the farmer is here to ask.
      autoReveal: { [poolId]: view.stage === 'seal', ...autoReveal },
    });
    this.review(poolId);
    this.listener.found(poolId);
  }
}
