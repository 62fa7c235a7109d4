import type { PhotoSize } from '@crop-pool/core';

/** A sealed entry's photo has the entry's id. */
export function ownPhotoName(photoId: string): string {
  return `own-${photoId}.jpg`;
}

export function sackPhotoName(poolId: string, sackId: string, size: PhotoSize): string {
  return `sack-${poolId}-${sackId}-${size}.webp`;
}

export function isPhotoName(name: string): boolean {
  return /^(own-.*\.jpg|sack-.*\.webp)$/.test(name);
}
