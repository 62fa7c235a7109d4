import { DAY_MS, HOUR_MS, LIMITS, MINUTE_MS } from '@crop-pool/core';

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
  repeatsByFarmer: { max: 100, windowMs: HOUR_MS },
  quickDeparturesByPool: { max: 6, windowMs: HOUR_MS },
  uploadsByFarmer: { max: 60, windowMs: HOUR_MS },
  uploadsByAddress: { max: fullPools(4), windowMs: HOUR_MS },
  requestsByAddressAndPool: { max: 1200, windowMs: 10 * MINUTE_MS },
  bidsByAddressAndPool: { max: 60, windowMs: 10 * MINUTE_MS },
} satisfies Record<string, RateLimit>;

interface Quota {
  name: string;
  byFarmer: RateLimit;
  byAddress: RateLimit;
  /** More for an address that has used up its share, so that one person cannot shut their neighbours out. */
  reserve: RateLimit;
  /** Only farmers who have used less than this may draw on the reserve. */
  reserveIsForFarmersUnder: number;
}

/** Counted in PostgreSQL, since a caller could otherwise spread over the processes or wait for a restart. */
export const QUOTAS = {
  wrongCodes: {
    name: 'wrong codes',
    byFarmer: { max: 10, windowMs: 10 * MINUTE_MS },
    byAddress: { max: fullPools(2), windowMs: HOUR_MS },
    reserve: { max: 30, windowMs: MINUTE_MS },
    reserveIsForFarmersUnder: 2,
  },
  photoBytes: {
    name: 'photo bytes',
    byFarmer: { max: 10 * LIMITS.photoBytes, windowMs: 30 * DAY_MS },
    byAddress: { max: fullPools(1.2) * LIMITS.photoBytes, windowMs: 30 * DAY_MS },
    reserve: { max: 1e9, windowMs: DAY_MS },
    reserveIsForFarmersUnder: LIMITS.photoBytes,
  },
} satisfies Record<string, Quota>;
