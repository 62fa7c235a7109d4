import type { PhotoSize } from '@crop-pool/core';

export function ownPhotoName(entryId: string): string {
  return `own-${entryId}.jpg`;
}

export function sackPhotoName(poolId: string, sackId: string, size: PhotoSize): string {
  return `sack-${poolId}-${sackId}-${size}.webp`;
}

export function isPhotoName(name: string): boolean {
  return /^(own-.*\.jpg|sack-.*\.webp)$/.test(name);
}
