/** `list` for thumbnails, `screen` for grading, `full` only on zoom. */
export const PHOTO_SIZES = ['list', 'screen', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** tus 1.0 creation. The metadata keys are `poolId` and `entryId`. */
export const UPLOADS_PATH = '/v1/uploads';

/** An upload's address follows from its entry, so a phone that never heard the answer can still resume. */
export function uploadPath(poolId: string, entryId: string): string {
  return `${UPLOADS_PATH}/${poolId}/${entryId}`;
}

/** GET, signed in: an upright WebP copy without metadata. */
export function photoPath(poolId: string, sackId: string, size: PhotoSize | ':size'): string {
  return `/v1/pools/${poolId}/photos/${sackId}/${size}`;
}
