import { LIMITS, PHOTO_COPIES, type CopySettings, type PhotoSize } from '@crop-pool/core';
import sharp, { type Sharp } from 'sharp';

/** For a progressive photo stored before it had a limit of its own. Decoding it can take 720 MB, which leaves little. */
const OVER_LIMIT_EDGE_PX = 1500;
/** More than a phone's camera usually gives. */
const LARGE_PIXELS = 17_000_000;

// No photo is rendered twice at one size, so the cache would only hold on to memory.
sharp.cache(false);

// A sealed photo cannot be retaken, so whatever can be made out of a flawed one is shown. `unlimited` lifts the
// decoder's limit of 100 warnings; the seal has already bounded the number of scans.
const DECODING = { failOn: 'none', unlimited: true, limitInputPixels: LIMITS.photoPixels } as const;

/** sharp leaves all metadata behind unless it is asked to keep some. */
function upright(original: Buffer, edgePx: number): Sharp {
  return sharp(original, DECODING)
    .timeout({ seconds: 60 })
    .autoOrient()
    .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true });
}

async function renderWithin(
  original: Buffer,
  { edgePx, maxBytes, qualities }: CopySettings,
): Promise<Buffer> {
  const { data, info } = await upright(original, edgePx).raw().toBuffer({ resolveWithObject: true });
  let fitPx = Math.max(info.width, info.height);
  for (let step = 0; ;) {
    const copy = await sharp(data, { raw: info })
      .resize(fitPx, fitPx, { fit: 'inside' })
      .webp({ quality: qualities[step] })
      .toBuffer();
    if (copy.length <= maxBytes) return copy;
    if (step < qualities.length - 1) step++;
    else fitPx = Math.floor(fitPx * Math.min(0.9, Math.sqrt(maxBytes / copy.length)));
  }
}

/** Whether a photo may take hundreds of megabytes and many seconds to render. It reads only the file's header. */
export async function isLarge(path: string): Promise<boolean> {
  const { width, height } = await sharp(path, DECODING).metadata();
  return width * height > LARGE_PIXELS;
}

/** An upright WebP of a JPEG, with no metadata. */
export async function render(original: Buffer, size: PhotoSize): Promise<Buffer> {
  const settings = PHOTO_COPIES[size];
  const { width, height, isProgressive } = await sharp(original, DECODING).metadata();
  const isOverLimit = isProgressive && width * height > LIMITS.progressivePhotoPixels;
  const edgePx = isOverLimit ? Math.min(settings.edgePx, OVER_LIMIT_EDGE_PX) : settings.edgePx;
  return renderWithin(original, { ...settings, edgePx });
}
