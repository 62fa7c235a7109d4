import { LIMITS, PHOTO_SIZES, photoPath, type PhotoSize } from '@crop-pool/core';
import { FarmerError } from '../farmer-error';
import { failureOf, LONG_PATIENCE_MS, type Channel } from '../net/answers';
import { FinalFailure } from '../runtime/failure';
import { InFlight } from '../runtime/in-flight';
import { Job } from '../runtime/job';
import type { Scope } from '../runtime/scope';
import { isWaiting, pendingActions } from '../selectors/actions';
import { sacksToGrade } from '../selectors/pool';
import type { FarmerState, PoolState } from '../state';
import type { Records } from '../storage/records';
import { SLOTS } from '../storage/slots';
import { isPhotoName, ownPhotoName, sackPhotoName } from './names';

/** Keeps the photos that the farmer needs offline, and no others. */
export class PhotoStore {
  readonly prefetch: Job;
  private readonly sweep: Job;
  private readonly downloads = new InFlight<string>();
  /** A captive portal's page is saved just as a photo is, so a file alone proves nothing. */
  private readonly genuine: Set<string>;
  private readonly refused = new Set<string>();
  private readonly arriving = new Set<string>();
  private lastNeeded: string | undefined;

  constructor(
    private readonly scope: Scope,
    private readonly channel: Channel,
    private readonly records: Records,
    private readonly state: () => Pick<FarmerState, 'pools' | 'outbox'>,
  ) {
    this.genuine = new Set(records.read(SLOTS.photos));
    this.prefetch = new Job(scope, () => this.fetchAssigned());
    this.sweep = new Job(scope, () => this.removeUnneeded());
  }

  /** Call after any change to the pools or the outbox. */
  review(): void {
    const needed = this.needed().join();
    if (needed === this.lastNeeded) return;
    this.lastNeeded = needed;
    this.sweep.nudge();
    this.prefetch.nudge();
  }

  /** Moves a new photo to lasting storage. It stays only if `queueSeal`, given its hash, queues a seal. */
  async adopt(entryId: string, photoUri: string, queueSeal: (photoHash: string) => void): Promise<void> {
    const { files } = this.scope.ports;
    const name = ownPhotoName(entryId);
    this.arriving.add(name);
    try {
      await files.keep(photoUri, name);
      const sizeBytes = await files.sizeBytes(name);
      if (!sizeBytes) throw new FarmerError('photo_file_lost');
      if (sizeBytes > LIMITS.photoBytes) throw new FarmerError('photo_too_large');
      queueSeal(await files.sha256(name));
    } catch (cause) {
      throw cause instanceof FarmerError ? cause : new FarmerError('storage_full', { cause });
    } finally {
      this.arriving.delete(name);
      this.sweep.nudge();
    }
  }

  uri(poolId: string, sackId: string, size: PhotoSize): Promise<string> {
    const { files } = this.scope.ports;
    const name = sackPhotoName(poolId, sackId, size);
    return this.downloads.share(name, async () => {
      if (this.shunnedSacks(poolId).includes(sackId)) throw new FinalFailure('not_assigned');
      if (!this.genuine.has(name) || !(await files.sizeBytes(name))) {
        await this.download(photoPath(poolId, sackId, size), name);
      }
      return files.uri(name);
    });
  }

  private async download(path: string, name: string): Promise<void> {
    this.vouchFor(name, false);
    const neededBefore = this.lastNeeded;
    const answer = await this.channel.send({
      method: 'GET',
      path,
      patienceMs: LONG_PATIENCE_MS,
      via: (request, alive) => this.scope.ports.files.download(request, name, alive),
    });
    if (answer.status !== 200) throw failureOf(answer);
    this.vouchFor(name, true);
    // It may have been reported while it was on its way.
    if (neededBefore !== this.lastNeeded) this.sweep.nudge();
  }

  private vouchFor(name: string, isGenuine: boolean): void {
    if (this.genuine.has(name) === isGenuine) return;
    this.genuine[isGenuine ? 'add' : 'delete'](name);
    this.records.saveWhenPossible(SLOTS.photos, [...this.genuine]);
  }

  private shunnedSacks(poolId: string): string[] {
    return pendingActions(this.state().outbox, poolId, 'report', 'block').map(({ input }) => input.sackId);
  }

  private needed(): string[] {
    const { pools, outbox } = this.state();
    const ofPool = ({ id, view }: PoolState): string[] => {
      const shunned = this.shunnedSacks(id);
      const ungraded = view?.mySacks.filter(({ graded }) => !graded) ?? [];
      return [...ungraded, ...(view?.myEntry ? [view.myEntry] : [])]
        .filter(({ sackId }) => !shunned.includes(sackId))
        .flatMap(({ sackId }) => PHOTO_SIZES.map((size) => sackPhotoName(id, sackId, size)));
    };
    const originals = outbox.flatMap((action) =>
      action.kind === 'seal' && isWaiting(action) ? ownPhotoName(action.input.entryId) : [],
    );
    return [...originals, ...Object.values(pools).flatMap(ofPool)];
  }

  /** One at a time, so that on a slow link the first sack can be graded sooner. */
  private async fetchAssigned(): Promise<void> {
    let setback: unknown;
    for (const pool of Object.values(this.state().pools)) {
      for (const sackId of sacksToGrade(pool, this.state().outbox)) {
        if (this.refused.has(sackId)) continue;
        await this.uri(pool.id, sackId, 'screen').catch((error: unknown) => {
          if (error instanceof FinalFailure) this.refused.add(sackId);
          else setback = error;
        });
      }
    }
    if (setback) throw setback;
  }

  private async removeUnneeded(): Promise<void> {
    const { files } = this.scope.ports;
    for (const name of (await files.list()).filter(isPhotoName)) {
      if (this.scope.ended || this.arriving.has(name) || this.needed().includes(name)) continue;
      this.vouchFor(name, false);
      await files.remove(name);
    }
  }
}
