import {
  applyPoolUpdate,
  MINUTE_MS,
  poolView,
  SECOND_MS,
  upgradeWitness,
  witness,
  witnessTerms,
  witnessView,
  type PoolTerms,
  type PoolUpdate,
  type PoolView,
  type Proposal,
  type Witness,
} from '@crop-pool/core';
import * as z from 'zod';
import type { Unsubscribe } from '../../api/ports';
import type { Context } from '../../foundation/context';
import { defineRecord, type RecordDefinition } from '../../foundation/storage/records';
import { isUnderstood, mayStillChange } from '../../selectors/pool';
import { skipKey } from '../../selectors/proposals';

const poolRecord = z.object({
  view: poolView,
  answeredAtMs: z.number(),
  checkedAtMs: z.number(),
  /** The app that last read the view in full. */
  appVersion: z.string().nullable().default(null),
  skippedProposals: z.array(z.string()).optional(),
});
type PoolRecord = z.output<typeof poolRecord>;

const POOL_PREFIX = 'pool:';
export const witnessRecordOf = (poolId: string): RecordDefinition<Witness> =>
  defineRecord(`witness:${poolId}`, witness);

/** A view with more rows is not written out again for every vote. */
const MANY_ROWS = 100;
const SAVE_LARGE_AFTER_MS = 10 * SECOND_MS;
const MAX_SKIPPED_PROPOSALS = 100;
const SAVE_AGE_AFTER_MS = 5 * MINUTE_MS;

/** The last view of each pool, and its witness record: what "Check this pool" remembers of earlier views. */
export class PoolCache {
  readonly pools = new Map<string, PoolRecord>();
  /** The pools that the server has vouched for since launch. */
  readonly checkedIds = new Set<string>();
  private readonly witnesses = new Map<string, Witness>();
  private readonly unsaved = new Map<string, { delayMs: number; cancel: Unsubscribe }>();

  constructor(private readonly context: Pick<Context, 'lifetime' | 'records' | 'publish'>) {
    for (const record of context.records.readAll(POOL_PREFIX, poolRecord))
      this.pools.set(record.view.id, record);
  }

  view(poolId: string): PoolView | undefined {
    return this.pools.get(poolId)?.view;
  }

  /** The views of the pools that could still change when they were last checked. */
  changeableViews(): PoolView[] {
    return [...this.pools.values()].flatMap(({ view, checkedAtMs }) =>
      mayStillChange(view, checkedAtMs) ? view : [],
    );
  }

  /**
   * The version to which the server's changes can be applied. Undefined for a view that another version of the
   * app stored: that app dropped the fields, and stored as `unknown` the values, that it did not know.
   */
  usableVersion(poolId: string): number | undefined {
    const held = this.pools.get(poolId);
    return held?.appVersion === this.context.lifetime.ports.appVersion ? held.view.version : undefined;
  }

  witness(poolId: string): Witness | undefined {
    return this.witnesses.get(poolId) ?? this.context.records.read(witnessRecordOf(poolId));
  }

  /**
   * - `stale`: an older answer than the one held.
   * - `partial`: changes that fit no view held here.
   * A lower version given later is believed: the server has been restored from a backup.
   */
  apply(update: PoolUpdate, serverMs: number, agreed: PoolTerms | undefined): PoolView | 'stale' | 'partial' {
    const held = this.pools.get(update.id);
    const gain = update.version - (held?.view.version ?? -1);
    const laterByMs = serverMs - (held?.answeredAtMs ?? 0);
    if ((gain === 0 && laterByMs < 0) || (gain < 0 && laterByMs <= 0)) return 'stale';
    const view = applyPoolUpdate(gain < 0 ? undefined : held?.view, update);
    if (!view) return 'partial';

    this.addToWitness(view, agreed);
    const appVersion = held && !update.base ? held.appVersion : this.context.lifetime.ports.appVersion;
    this.pools.set(view.id, { ...held, view, answeredAtMs: serverMs, checkedAtMs: serverMs, appVersion });
    this.checkedIds.add(view.id);
    if (update.base || view.members.length + view.bids.length <= MANY_ROWS) this.save(view.id);
    else this.saveWithin(view.id, SAVE_LARGE_AFTER_MS);
    return view;
  }

  /** A restored pool can honestly go another way than it did, so only its terms are still held against it. */
  resetWitnesses(): void {
    for (const { view } of this.pools.values()) {
      const seen = this.witness(view.id);
      const terms = witnessTerms({ ...view, ...seen, ...seen?.units, bagKg: seen?.bagKg ?? view.bagKg });
      this.witnesses.set(view.id, terms);
      this.context.records.saveOrRetryLater(witnessRecordOf(view.id), terms);
    }
  }

  markCurrent(poolId: string, checkedAtMs: number): void {
    const held = this.pools.get(poolId);
    if (!held) return;
    this.pools.set(poolId, { ...held, checkedAtMs });
    this.checkedIds.add(poolId);
    this.saveWithin(poolId, SAVE_AGE_AFTER_MS);
  }

  skipProposal(poolId: string, proposal: Proposal): void {
    const held = this.pools.get(poolId);
    if (!held) return;
    const keys = [...(held.skippedProposals ?? []), skipKey(held.view, proposal)];
    this.pools.set(poolId, { ...held, skippedProposals: keys.slice(-MAX_SKIPPED_PROPOSALS) });
    this.save(poolId);
    this.context.publish();
  }

  /** Also removes every other record whose key ends in `:poolId`. */
  forget(poolId: string): void {
    this.pools.delete(poolId);
    this.witnesses.delete(poolId);
    this.context.records.removeWhere((key) => key.endsWith(`:${poolId}`));
  }

  /** Makes the writes that were put off. */
  flush(): void {
    for (const poolId of this.unsaved.keys()) this.save(poolId);
  }

  private addToWitness(view: PoolView, agreed: PoolTerms | undefined): void {
    const before = this.witness(view.id);
    const saved = this.view(view.id);
    const start = before && saved ? upgradeWitness(before, saved) : (before ?? witnessTerms(agreed ?? view));
    // A misread view would stay in the record, and make the check fail an honest pool after the app is updated.
    const after = isUnderstood(view) ? witnessView(start, view) : start;
    this.witnesses.set(view.id, after);
    if (after !== before) this.context.records.saveOrRetryLater(witnessRecordOf(view.id), after);
  }

  private saveWithin(poolId: string, delayMs: number): void {
    const planned = this.unsaved.get(poolId);
    if (planned && planned.delayMs <= delayMs) return;
    planned?.cancel();
    this.unsaved.set(poolId, {
      delayMs,
      cancel: this.context.lifetime.after(delayMs, () => this.save(poolId)),
    });
  }

  private save(poolId: string): void {
    this.unsaved.get(poolId)?.cancel();
    this.unsaved.delete(poolId);
    this.context.records.saveOrRetryLater(
      defineRecord(POOL_PREFIX + poolId, poolRecord),
      this.pools.get(poolId),
    );
  }
}
