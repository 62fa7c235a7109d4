import {
  DAY_MS,
  HOUR_MS,
  OPEN_STAGES,
  type DeadlinesMs,
  type OpenStage,
  type NewPoolTerms,
} from '@crop-pool/core';
import type { SeededRandom, Range, Weighted } from '../../dev/kit';

/** Most real pools are a handful of neighbours. */
const FARMER_COUNTS: Weighted<Range> = [
  [720, [2, 5]],
  [220, [6, 10]],
  [43, [11, 20]],
  [14, [21, 39]],
  [3, [40, 40]],
];
/** The longer ones outlast a session token. */
const STAGE_LENGTHS_MS: Weighted<Range> = [
  [5, [HOUR_MS, 4 * HOUR_MS]],
  [1, [12 * HOUR_MS, 2 * DAY_MS]],
];

/** What is drawn once for a whole sale. */
export interface Plan {
  farmerCount: number;
  faultRate: number;
  /** Multiplies the chance of each quirk, so that in some pools they pile up. */
  quirkFactor: number;
  /** A step that nobody takes. */
  missedStep: 'nobody seals' | 'nobody bids' | 'nobody delivers' | null;
  /** The stage in which most farmers ask for another day. */
  slowStage: OpenStage | null;
  /** Whole bags and round prices make equal remainders, which only the tie rule can settle. */
  hasRoundFigures: boolean;
  pricePerKgMinor: number;
  termsAt(nowMs: number): NewPoolTerms;
}

export function drawPlan(random: SeededRandom): Plan {
  const farmerCount = random.within(FARMER_COUNTS);
  const pricePerKgMinor = random.pick([1, 40, 4500, 9200, 250_000, 10 ** 12]);
  const lengthsMs = OPEN_STAGES.map((stage) => [stage, random.within(STAGE_LENGTHS_MS)] as const);
  const terms = {
    crop: 'Maize',
    currency: 'KES',
    minorDigits: 2,
    bagKg: null,
    collectionPlace: null,
    collection: null,
    timeZone: null,
    premiumRateBp: random.pick([0, 1000, 1000, 3000, random.int(1, 2999)]),
    transportMinor: BigInt(random.pick([0, pricePerKgMinor * 10, random.int(1, pricePerKgMinor * 20)])),
    expectedFarmers: Math.max(2, farmerCount + random.pick([-1, 0, 0, 0, 0, 1])),
  };
  return {
    farmerCount,
    pricePerKgMinor,
    faultRate: random.pick([0.02, 0.1, 0.1, 0.2, 0.35]),
    quirkFactor: random.chance(0.15) ? 5 : 1,
    missedStep: random.chance(0.06) ? random.pick(['nobody seals', 'nobody bids', 'nobody delivers']) : null,
    slowStage: random.chance(0.2) ? random.pick(OPEN_STAGES) : null,
    hasRoundFigures: random.chance(0.5),
    termsAt(nowMs) {
      const deadlines = lengthsMs.map(([stage, lengthMs]) => [stage, (nowMs += lengthMs)]);
      return { ...terms, deadlinesMs: Object.fromEntries(deadlines) as DeadlinesMs };
    },
  };
}
