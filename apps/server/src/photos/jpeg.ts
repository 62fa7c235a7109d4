import { setImmediate } from 'node:timers/promises';
import { LIMITS, type ProblemCode } from '@crop-pool/core';
import sharp from 'sharp';

const MARK = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_SEGMENT_CODE = 0xc0;
/** A progressive photo has about ten, and each costs the decoder a pass over the whole picture. */
const MAX_SCANS = 64;
/** A photo has a mark in every few hundred bytes. A file of nothing else must not hold up other requests. */
const MARKS_A_TURN = 50_000;

/** An escaped 0xFF or a restart marker: the picture data carries on. */
const isWithinScan = (code: number): boolean => code === 0 || (code >= 0xd0 && code <= 0xd7);

/**
 * Follows the markers (ITU-T T.81, annex B) to the end of the main picture. Segments are stepped over, so an embedded
 * thumbnail's end does not count, and whatever a phone has put after the end is never looked at.
 */
async function reachesItsEnd(jpeg: Buffer): Promise<boolean> {
  let scans = 0;
  let marks = 0;
  for (let at = jpeg.indexOf(MARK, 2); at !== -1; at = jpeg.indexOf(MARK, at)) {
    if (++marks % MARKS_A_TURN === 0) await setImmediate();
    const code = jpeg[++at] ?? 0;
    if (code === MARK || isWithinScan(code)) continue;
    if (code === END_OF_IMAGE) return scans > 0 && scans <= MAX_SCANS;
    if (code < FIRST_SEGMENT_CODE || code === START_OF_IMAGE || at + 3 > jpeg.length) return false;
    if (code === START_OF_SCAN) scans++;
    at += 1 + jpeg.readUInt16BE(at + 1);
  }
  return false;
}

/** Why these bytes are not a whole JPEG within the limits. No pixel is decoded. */
export async function jpegProblem(bytes: Buffer): Promise<ProblemCode | null> {
  if (bytes[0] !== MARK || bytes[1] !== START_OF_IMAGE) return 'photo_not_jpeg';
  const header = await sharp(bytes, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(() => null);
  if (!header) return 'photo_damaged';
  if (header.width * header.height > LIMITS.photoPixels) return 'photo_too_large';
  return (await reachesItsEnd(bytes)) ? null : 'photo_damaged';
}
