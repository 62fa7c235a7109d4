import { HOUR_MS, LIMITS, MINUTE_MS } from '@crop-pool/core';

export interface RateLimit {
  max: number;
  windowMs: number;
}

/** A carrier can put a whole pool behind one address, so limits by address are multiples of a full pool. */
const fullPools = (times: number): number => times * LIMITS.members;

/** Each process counts these in its own memory. They only bound load, so they need not be exact. */
export const LOAD_LIMITS = {
  signInsByAddress: { max: fullPools(8), windowMs: MINUTE_MS },
  socketsByAddress: { max: fullPools(4), windowMs: MINUTE_MS },
  socketsByFarmer: { max: 30, windowMs: MINUTE_MS },
  requestsByFarmer: { max: 1200, windowMs: MINUTE_MS },
  poolsByFarmer: { max: 20, windowMs: HOUR_MS },
  poolsByAddress: { max: fullPools(1), windowMs: HOUR_MS },
  uploadsByFarmer: { max: 60, windowMs: HOUR_MS },
  uploadsByAddress: { max: fullPools(4), windowMs: HOUR_MS },
  bidsByAddressAndPool: { max: 60, windowMs: 10 * MINUTE_MS },
} satisfies Record<string, RateLimit>;

/** Counted in PostgreSQL, since a guesser could otherwise spread over the processes. Only wrong codes count. */
export const GUESS_LIMITS = {
  byFarmer: { max: 10, windowMs: 10 * MINUTE_MS },
  byAddress: { max: fullPools(2), windowMs: HOUR_MS },
} satisfies Record<string, RateLimit>;
