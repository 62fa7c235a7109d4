import { fields } from '@crop-pool/core';
import * as z from 'zod';
import { newUuid } from '../../../foundation/runtime/uuid';
import { defineRecord } from '../../../foundation/storage/records';
import type { FarmerParts } from '../parts';

/** `poolId` is null for an entry that is made ready before joining. */
const draftPhoto = z.object({ poolId: fields.uuid.nullable(), photoId: fields.uuid });
const DRAFT_PHOTOS = defineRecord('draftPhotos', z.array(draftPhoto));

/** The photos of entries that are not sealed yet, kept among the farmer's own files. */
export class DraftPhotos {
  private photos: z.output<typeof draftPhoto>[];

  constructor(private readonly parts: FarmerParts) {
    this.photos = parts.records.read(DRAFT_PHOTOS) ?? [];
  }

  /** Leaves out those of pools in which the farmer can no longer seal. */
  photoIds(): string[] {
    return this.photos.filter(({ poolId }) => this.canBeSealed(poolId)).map(({ photoId }) => photoId);
  }

  async uri(poolId: string | null): Promise<string | null> {
    return this.parts.photos.ownUri(this.photos.find((photo) => photo.poolId === poolId)?.photoId);
  }

  async set(poolId: string | null, photoUri: string | null): Promise<void> {
    if (!photoUri) return this.save(poolId, null);
    const photoId = newUuid(this.parts.lifetime.ports);
    await this.parts.photos.keepOwn(photoId, photoUri, () => this.save(poolId, photoId));
  }

  private canBeSealed(poolId: string | null): boolean {
    const { cache, outbox } = this.parts;
    return poolId === null || poolId in outbox.record.terms || cache.view(poolId)?.stage === 'seal';
  }

  private save(poolId: string | null, photoId: string | null): void {
    const others = this.photos.filter((photo) => photo.poolId !== poolId && this.canBeSealed(photo.poolId));
    this.photos = photoId ? [...others, { poolId, photoId }] : others;
    this.parts.records.saveOrRetryLater(DRAFT_PHOTOS, this.photos);
    this.parts.photos.followState();
  }
}
