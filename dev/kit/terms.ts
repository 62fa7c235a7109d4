import { DAY_MS, OPEN_STAGES, type DeadlinesMs, type OpenStage, type NewPoolTerms } from '@crop-pool/core';

export function deadlinesFrom(nowMs: number, days: Record<OpenStage, number>): DeadlinesMs {
  return Object.fromEntries(OPEN_STAGES.map((stage) => [stage, nowMs + days[stage] * DAY_MS])) as DeadlinesMs;
}

export function termsFrom(nowMs: number, terms: Partial<NewPoolTerms> = {}): NewPoolTerms {
  return {
    crop: 'Beans',
    currency: 'KES',
    minorDigits: 2,
    premiumRateBp: 1000,
    transportMinor: 1000n,
    expectedFarmers: 2,
    deadlinesMs: deadlinesFrom(nowMs, { seal: 1, reveal: 2, grading: 3, bidding: 5, delivery: 8 }),
    bagKg: null,
    collectionPlace: null,
    collection: null,
    timeZone: null,
    ...terms,
  };
}
