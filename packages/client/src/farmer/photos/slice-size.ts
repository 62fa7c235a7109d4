import { SECOND_MS } from '@crop-pool/core';

const KB = 1024;
const MIN_BYTES = 32 * KB;
/** Enough to tell a fast link from a slow one, and under a minute at 40 kbit/s. */
const FIRST_BYTES = 288 * KB;
/** iOS reads a whole slice into memory. */
const MAX_BYTES = 4096 * KB;
/** Long enough that the round trip between two slices costs little. */
const SLICE_MS = 15 * SECOND_MS;
/** Once the link has broken, the most that the next cut may waste, as a part of what got through before it. */
const WASTE = 1 / 8;

/** Few requests on a good link, and little lost with each cut on a bad one. */
export class SliceSize {
  bytes = FIRST_BYTES;
  private bytesSinceCut = Infinity;

  sent(bytes: number, tookMs: number): void {
    this.bytesSinceCut += bytes;
    const bySpeed = (bytes * SLICE_MS) / Math.max(1, tookMs);
    this.bytes = Math.floor(Math.max(MIN_BYTES, Math.min(MAX_BYTES, bySpeed, this.bytesSinceCut * WASTE)));
  }

  cut(): void {
    this.bytesSinceCut = 0;
    this.bytes = MIN_BYTES;
  }
}
