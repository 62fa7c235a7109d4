import sharp from 'sharp';

const tinyJpeg = (background: string): Promise<Buffer> =>
  sharp({ create: { width: 16, height: 16, channels: 3, background } })
    .jpeg()
    .toBuffer();

export const SACK_PHOTO = await tinyJpeg('goldenrod');
/** What a cheat puts in its place after sealing. */
export const BETTER_PHOTO = await tinyJpeg('gold');
