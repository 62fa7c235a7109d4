import { entrySalt, LIMITS, searchOpening } from '@crop-pool/core';
import type { OpeningState } from '../../../api/state';
import { pendingActions } from '../../../selectors/actions';
import type { FarmerParts } from '../parts';
import type { OpeningCopies } from './opening-copies';
import { closeNeedlessReveals, revealAutomatically, revealsAutomatically } from './reveal';
import { queueAwaitedPhoto } from './send-photo';
import { withStandingOpening } from './stored-openings';

/** Short enough that a tap is still answered at once, and long beside the frame that each pause costs. */
const SLICE_MS = 24;
const STEP_KG = 20;
/** Counted in slices and not in time, or a phone that is slow to draw would do little but draw the progress. */
const SLICES_BETWEEN_SHOWS = 12;

type Search = Exclude<OpeningState, { status: 'stored' }>;

/** Keeps each pool's opening in step with its view: finds a missing one, and reveals it when the time comes. */
export class Openings {
  /** By commitment. */
  private readonly searches = new Map<string, Search>();

  constructor(
    private readonly parts: FarmerParts,
    private readonly copies: OpeningCopies,
  ) {}

  stateOf(poolId: string): OpeningState | null {
    const { outbox, cache } = this.parts;
    const stored = outbox.record.openings[poolId];
    if (!stored) return this.searches.get(cache.view(poolId)?.myEntry?.commitment ?? '') ?? null;
    const autoReveal = revealsAutomatically(this.parts, poolId);
    return {
      status: 'stored',
      qtyKg: stored.qtyKg,
      grade: stored.grade,
      autoReveal,
      neighbourCanOpen: this.copies.neighbourCanOpen(poolId),
    };
  }

  /** Call at launch and after each read. */
  followView(poolId: string): void {
    const { outbox, cache } = this.parts;
    const view = cache.view(poolId);
    if (!view) return;
    closeNeedlessReveals(outbox, view);
    // The view does not show yet what became of that seal.
    if (pendingActions(outbox.actions, poolId, 'seal').length) return;
    const changes = withStandingOpening(outbox, view);
    if (changes) outbox.saveOrRetryLater(changes);
    queueAwaitedPhoto(outbox, view);
    const { myEntry } = view;
    if (myEntry?.status !== 'sealed') return;
    if (poolId in outbox.record.openings) revealAutomatically(this.parts, view);
    else this.startSearch(poolId, myEntry.commitment);
  }

  guess(poolId: string, qtyKg: number): boolean {
    this.tryRange(poolId, qtyKg, qtyKg);
    return this.parts.outbox.record.openings[poolId]?.qtyKg === qtyKg;
  }

  private startSearch(poolId: string, commitment: string): void {
    if (this.searches.has(commitment)) return;
    const { lifetime } = this.parts;
    this.searches.set(commitment, { status: 'searching', searchedKg: 0 });
    const finished = this.search(poolId, commitment)
      .catch((error: unknown) => lifetime.report('search', error))
      .then(() => {
        if (this.isMissing(poolId, commitment)) this.searches.set(commitment, { status: 'not_found' });
        else this.searches.delete(commitment);
        this.parts.publish();
      });
    lifetime.track(finished);
  }

  private isMissing(poolId: string, commitment: string): boolean {
    const { cache, outbox, lifetime } = this.parts;
    const entry = cache.view(poolId)?.myEntry;
    const isSealed = entry?.commitment === commitment && entry.status === 'sealed';
    return isSealed && !(poolId in outbox.record.openings) && !lifetime.ended;
  }

  private async search(poolId: string, commitment: string): Promise<void> {
    const { lifetime } = this.parts;
    const { clock } = lifetime.ports;
    let pausedAtMs = -Infinity;
    let sliceCount = 0;
    for (let searchedKg = 0; searchedKg < LIMITS.qtyKg; searchedKg += STEP_KG) {
      if (clock.monotonicMs() - pausedAtMs >= SLICE_MS) {
        await lifetime.nextTimerTurn();
        pausedAtMs = clock.monotonicMs();
        sliceCount++;
      }
      if (!this.isMissing(poolId, commitment)) return;
      if (sliceCount === SLICES_BETWEEN_SHOWS) {
        sliceCount = 0;
        this.searches.set(commitment, { status: 'searching', searchedKg });
        this.parts.publish();
      }
      this.tryRange(poolId, searchedKg + 1, searchedKg + STEP_KG);
    }
  }

  private tryRange(poolId: string, fromKg: number, toKg: number): void {
    const { cache, outbox, vault } = this.parts;
    const view = cache.view(poolId);
    const { openings, autoReveal } = outbox.record;
    if (!view?.myEntry || poolId in openings) return;
    const { id: entryId, commitment, photoHash } = view.myEntry;
    const salt = entrySalt(vault.seed, poolId, entryId);
    const { farmerId } = vault.record;
    const found = searchOpening({ poolId, farmerId, photoHash, salt, commitment }, fromKg, toKg);
    if (!found) return;
    outbox.saveOrRetryLater({
      openings: { ...openings, [poolId]: { entryId, ...found, sealedHere: false } },
      // Counts only if the pool holds no choice. Found during reveal, the opening then waits for the farmer's tap.
      autoReveal: { [poolId]: view.stage === 'seal', ...autoReveal },
    });
    this.followView(poolId);
    this.parts.sender.sendIfAllowed(poolId);
  }
}
