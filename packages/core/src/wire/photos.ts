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

// Photos are most of what a farmer pays for and waits for. docs/photos.md says how these settings were chosen.

/** On JPEG's scale of 1 to 100. Lower, and pale grain gets blotches of colour that a grader could take for mould. */
export const CAMERA_JPEG_QUALITY = 50;

export interface CopySettings {
  edgePx: number;
  maxBytes: number;
  /** WebP qualities, tried in turn until the copy fits. If the last is too large as well, the copy loses pixels. */
  qualities: number[];
}

/** The copies that graders and buyers download. */
export const PHOTO_COPIES: Record<PhotoSize, CopySettings> = {
  list: { edgePx: 320, maxBytes: 12_000, qualities: [80, 60, 40] },
  screen: { edgePx: 1280, maxBytes: 100_000, qualities: [80, 60, 40] },
  // Android shrinks a picture of more than 2,048 px by a whole factor, so a larger copy would show less.
  full: { edgePx: 2048, maxBytes: 290_000, qualities: [85, 75, 60] },
};
