import { LIMITS, PHOTO_SIZES, photoPath, type PhotoSize } from '@crop-pool/core';
import * as z from 'zod';
import { FarmerError } from '../../api/farmer-error';
import type { FilePort } from '../../api/ports';
import type { FarmerState, PoolState, ReadonlyStore } from '../../api/state';
import type { Context } from '../../foundation/context';
import { failureOf, LONG_TIMEOUT_MS } from '../../foundation/net/answers';
import { FinalFailure } from '../../foundation/runtime/failure';
import { Job } from '../../foundation/runtime/job';
import { assignedSacks, sacksToGrade } from '../../selectors/grading';
import { defineRecord } from '../../foundation/storage/records';
import { isPhotoName, ownPhotoName, sackPhotoName } from './names';

/** The downloads that are known to have come from the server. */
const VERIFIED_PHOTOS = defineRecord('photos', z.array(z.string()));

/** Keeps the photos that the farmer needs offline, and no others. */
export class PhotoStore {
  readonly prefetch: Job;
  private readonly cleanup: Job;
  private readonly files: FilePort;
  /** By file name, so that callers who want the same photo share one download. */
  private readonly loading = new Map<string, Promise<string>>();
  /** A captive portal's page is saved just as a photo is, so a file alone proves nothing. */
  private readonly verified: Set<string>;
  private readonly refused = new Set<string>();
  private readonly beingCopied = new Set<string>();
  private lastNeeded: string | undefined;

  constructor(
    private readonly context: Context & { store: ReadonlyStore<FarmerState> },
    private readonly ownPhotoIds: () => string[],
  ) {
    this.files = context.lifetime.ports.files;
    this.verified = new Set(context.records.read(VERIFIED_PHOTOS));
    this.prefetch = new Job(context.lifetime, 'photos', () => this.fetchAssigned());
    this.cleanup = new Job(context.lifetime, 'photos', () => this.removeUnneeded());
  }

  /** Call after any change to the pools or the outbox. */
  followState(): void {
    const needed = this.needed().join();
    if (needed === this.lastNeeded) return;
    this.lastNeeded = needed;
    this.cleanup.runIfAllowed();
    this.prefetch.runIfAllowed();
  }

  /** Moves a new photo to lasting storage. It stays only if `onKept`, given its hash, adds its id to `ownPhotoIds`. */
  async keepOwn(photoId: string, photoUri: string, onKept: (photoHash: string) => void): Promise<void> {
    const name = ownPhotoName(photoId);
    this.beingCopied.add(name);
    try {
      await this.files.keep(photoUri, name).catch((cause: unknown) => {
        throw cause instanceof FarmerError ? cause : new FarmerError('storage_full', { cause });
      });
      const sizeBytes = await this.files.sizeBytes(name);
      if (!sizeBytes) throw new FarmerError('photo_file_lost');
      if (sizeBytes > LIMITS.photoBytes) throw new FarmerError('photo_too_large');
      onKept(await this.files.sha256(name));
    } finally {
      this.beingCopied.delete(name);
      this.cleanup.runIfAllowed();
    }
  }

  /** Null if there is no such photo on this phone. */
  async ownUri(photoId: string | undefined): Promise<string | null> {
    const name = photoId && ownPhotoName(photoId);
    return name && (await this.files.sizeBytes(name)) ? this.files.uri(name) : null;
  }

  uri(poolId: string, sackId: string, size: PhotoSize): Promise<string> {
    // The photo that was graded serves as its own thumbnail, offline and at no cost in data.
    if (size === 'list' && this.verified.has(sackPhotoName(poolId, sackId, 'screen'))) {
      return this.uri(poolId, sackId, 'screen');
    }
    const name = sackPhotoName(poolId, sackId, size);
    const load = async (): Promise<string> => {
      if (this.isHidden(poolId, sackId)) throw new FinalFailure('not_assigned');
      const isStored = this.verified.has(name) && (await this.files.sizeBytes(name));
      if (!isStored) await this.download(photoPath(poolId, sackId, size), name);
      return this.files.uri(name);
    };
    const loading = this.loading.get(name) ?? load().finally(() => this.loading.delete(name));
    this.loading.set(name, loading);
    return loading;
  }

  private async download(path: string, name: string): Promise<void> {
    this.setVerified(name, false);
    const neededBefore = this.lastNeeded;
    const answer = await this.context.channel.send({
      method: 'GET',
      path,
      idleTimeoutMs: LONG_TIMEOUT_MS,
      via: (request, onBytesMoved) => this.files.download(request, name, onBytesMoved),
    });
    if (answer.status !== 200) throw failureOf(answer);
    this.setVerified(name, true);
    // It may have been reported while it was on its way.
    if (neededBefore !== this.lastNeeded) this.cleanup.runIfAllowed();
  }

  private setVerified(name: string, isVerified: boolean): void {
    if (this.verified.has(name) === isVerified) return;
    this.verified[isVerified ? 'add' : 'delete'](name);
    this.context.records.saveOrRetryLater(VERIFIED_PHOTOS, [...this.verified]);
  }

  private isHidden(poolId: string, sackId: string): boolean {
    const { pools, outbox } = this.context.store.getState();
    const pool = pools[poolId];
    return !!pool && assignedSacks(pool, outbox).some((sack) => sack.sackId === sackId && sack.photoHidden);
  }

  private needed(): string[] {
    const { pools, outbox } = this.context.store.getState();
    const ofPool = (pool: PoolState): string[] => {
      const names = (sackId: string, sizes: readonly PhotoSize[]): string[] =>
        sizes.map((size) => sackPhotoName(pool.id, sackId, size));
      // A graded sack can still be reported or blocked, so it keeps all but its largest copy.
      const assigned = assignedSacks(pool, outbox).flatMap(({ sackId, toGrade, photoHidden }) =>
        photoHidden ? [] : names(sackId, toGrade ? PHOTO_SIZES : ['list', 'screen']),
      );
      const own = pool.view?.myEntry;
      return own ? [...assigned, ...names(own.sackId, PHOTO_SIZES)] : assigned;
    };
    const originals = this.ownPhotoIds().map(ownPhotoName);
    return [...originals, ...Object.values(pools).flatMap(ofPool)];
  }

  /** One at a time, so that on a slow link the first sack can be graded sooner. */
  private async fetchAssigned(): Promise<void> {
    let failure: unknown;
    for (const pool of Object.values(this.context.store.getState().pools)) {
      for (const sackId of sacksToGrade(pool, this.context.store.getState().outbox)) {
        if (this.refused.has(sackId)) continue;
        await this.uri(pool.id, sackId, 'screen').catch((error: unknown) => {
          if (error instanceof FinalFailure) this.refused.add(sackId);
          else failure = error;
        });
      }
    }
    if (failure) throw failure;
  }

  private async removeUnneeded(): Promise<void> {
    for (const name of (await this.files.list()).filter(isPhotoName)) {
      if (this.context.lifetime.ended || this.beingCopied.has(name) || this.needed().includes(name)) continue;
      this.setVerified(name, false);
      await this.files.remove(name);
    }
  }
}
