import { MINUTE_MS, SECOND_MS } from '@crop-pool/core';

const MIN_BACKOFF_MS = 2 * SECOND_MS;
export const MAX_BACKOFF_MS = 5 * MINUTE_MS;
/** Keeps a village whose mast has come back from retrying in step, at the longest wait too. */
const JITTER = 0.5;

/** The wait after this many failures in a row. `random` is from 0 to 1. */
export function backoffMs(failures: number, random: number): number {
  const baseMs = Math.min(MIN_BACKOFF_MS * 2 ** (failures - 1), MAX_BACKOFF_MS / (1 + JITTER));
  return Math.round(baseMs * (1 + JITTER * random));
}
