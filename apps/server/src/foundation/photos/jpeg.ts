import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { LIMITS, type ProblemCode } from '@crop-pool/core';
import sharp from 'sharp';

// The markers of ITU-T T.81, annex B. Each is 0xFF and a code.
const MARK = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_SEGMENT_CODE = 0xc0;
const PROGRESSIVE_FRAME = 0xc2;
/** Baseline, extended and progressive. */
const FRAME_CODES = [0xc0, 0xc1, PROGRESSIVE_FRAME];
const FRAME = { heightAt: 5, widthAt: 7, componentCountAt: 9, minBytes: 10, maxEdgePx: 65_500 };
const SCAN = { componentCountAt: 4 };

/** A progressive photo has about 25. Each of its scans costs the decoder a pass over the whole picture. */
const MAX_SEGMENTS = 128;
/** A photo has a mark in every few hundred bytes. A file of nothing else must not hold up other requests. */
const MARKS_BETWEEN_YIELDS = 50_000;

/** An escaped 0xFF or a restart marker: the picture data carries on. */
const isWithinScan = (code: number): boolean => code === 0 || (code >= 0xd0 && code <= 0xd7);
const isMetadata = (code: number): boolean => (code >= 0xe0 && code <= 0xef) || code === 0xfe;

/**
 * The tables and headers of the main picture, or null if it has no end. A thumbnail's end lies inside a segment and
 * does not count. Whatever a phone has put after the end is never looked at.
 */
async function segmentsOf(jpeg: Buffer): Promise<Buffer[] | null> {
  const segments: Buffer[] = [];
  let marks = 0;
  for (let at = jpeg.indexOf(MARK, 2); at !== -1; at = jpeg.indexOf(MARK, at)) {
    if (++marks % MARKS_BETWEEN_YIELDS === 0) await setImmediate();
    const code = jpeg[++at] ?? 0;
    if (code === MARK || isWithinScan(code)) continue;
    if (code === END_OF_IMAGE) return segments;
    if (code < FIRST_SEGMENT_CODE || code === START_OF_IMAGE || at + 3 > jpeg.length) return null;
    const end = at + 1 + jpeg.readUInt16BE(at + 1);
    if (!isMetadata(code)) segments.push(Buffer.from(jpeg.subarray(at - 1, end)));
    if (segments.length > MAX_SEGMENTS) return null;
    at = end;
  }
  return null;
}

/** Hashes of the tables that have decoded before. Most cameras write the same tables into every photo. */
const validTables = new Set<string>();
const MAX_VALID_TABLES = 10_000;

async function decodes(onePixel: Buffer): Promise<boolean> {
  const name = hash('sha256', onePixel);
  if (validTables.has(name)) return true;
  const decoded = await sharp(onePixel, { failOn: 'none' })
    .raw()
    .toBuffer()
    .catch(() => null);
  if (validTables.size >= MAX_VALID_TABLES) validTables.clear();
  if (decoded) validTables.add(name);
  return decoded !== null;
}

/** Why these bytes are not a whole JPEG within the limits. Decoding them all would cost twenty times the hash. */
export async function jpegProblem(bytes: Buffer): Promise<ProblemCode | null> {
  if (bytes[0] !== MARK || bytes[1] !== START_OF_IMAGE) return 'photo_not_jpeg';
  const segments = (await segmentsOf(bytes)) ?? [];
  const frame = segments.find((segment) => FRAME_CODES.includes(segment.readUInt8(1)));
  const firstScan = segments.find((segment) => segment[1] === START_OF_SCAN);
  if (!frame || frame.length < FRAME.minBytes || !firstScan) return 'photo_damaged';

  const heightPx = frame.readUInt16BE(FRAME.heightAt);
  const widthPx = frame.readUInt16BE(FRAME.widthAt);
  const pixels = heightPx * widthPx;
  if (pixels === 0) return 'photo_damaged';
  // A picture that comes in several scans, as a progressive one does, is held in memory whole while it is decoded.
  const hasOneScan =
    frame[1] !== PROGRESSIVE_FRAME && firstScan[SCAN.componentCountAt] === frame[FRAME.componentCountAt];
  const maxPixels = hasOneScan ? LIMITS.photoPixels : LIMITS.progressivePhotoPixels;
  if (pixels > maxPixels || Math.max(heightPx, widthPx) > FRAME.maxEdgePx) return 'photo_too_large';

  // The decoder survives flawed picture data but not a flawed table. So test the tables alone, on a one-pixel picture.
  frame.writeUInt16BE(1, FRAME.heightAt);
  frame.writeUInt16BE(1, FRAME.widthAt);
  const onePixel = Buffer.concat([bytes.subarray(0, 2), ...segments, Buffer.of(MARK, END_OF_IMAGE)]);
  return (await decodes(onePixel)) ? null : 'photo_damaged';
}
