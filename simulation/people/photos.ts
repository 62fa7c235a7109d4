import sharp from 'sharp';

const tinyJpeg = (background: string): Promise<Buffer> =>
  sharp({ create: { width: 16, height: 16, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** Two, so that an entry that is sealed again sometimes keeps its photo and sometimes has a new one. */
export const SACK_PHOTOS = await Promise.all(['goldenrod', 'wheat'].map(tinyJpeg));
/** What a cheat puts in their place after sealing. */
export const BETTER_PHOTO = await tinyJpeg('gold');
