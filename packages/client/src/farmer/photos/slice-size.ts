import { SECOND_MS } from '@crop-pool/core';

const KB = 1024;
/** About 7 s at 40 kbit/s. */
const MIN_BYTES = 32 * KB;
/** iOS reads a whole slice into memory. */
const MAX_BYTES = 4096 * KB;
/** A seal or a vote waits for the slice under way. Shorter ones would lose too much to the round trips between them. */
const SLICE_MS = 10 * SECOND_MS;
/** Once the link has broken, the most that the next cut may waste, as a part of what got through before it. */
const WASTE = 1 / 8;

/** Few requests on a good link, and little lost with each cut on a bad one. */
export class SliceSize {
  bytes = MIN_BYTES;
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
