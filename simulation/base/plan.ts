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
  [820, [2, 5]],
  [155, [6, 10]],
  [20, [11, 20]],
  [4, [21, 39]],
  [1, [40, 40]],
];
/** The longer ones outlast a session token. */
const STAGE_LENGTHS_MS: Weighted<Range> = [
  [5, [HOUR_MS, 4 * HOUR_MS]],
  [1, [12 * HOUR_MS, 2 * DAY_MS]],
];

const MISSED_STEPS = [
  [2, 'nobody seals'],
  [3, 'nobody bids'],
  [4, 'the buyer never comes'],
  [3, 'nobody delivers'],
] as const;
type MissedStep = (typeof MISSED_STEPS)[number][1];
/** The last is one more than a pool may have. */
const ROUNDS_WANTED: Weighted<number> = [
  [40, 1],
  [50, 2],
  [7, 3],
  [3, 11],
];

/** What is drawn once for a whole sale. */
export interface Plan {
  farmerCount: number;
  /** The share of messages that meet a fault. */
  faultRate: number;
  /** Multiplies the chance of each quirk, so that in some pools they pile up. */
  quirkFactor: number;
  /** The chance that a farmer has no phone, and uses a neighbour's. */
  sharingChance: number;
  /** The chance that a farmer has a signal only twice: to seal, and after weighing. */
  absenceChance: number;
  /** A step that nobody takes, in every round but the last that the group wants. */
  missedStep: MissedStep | null;
  /** How many rounds the group goes on for, while the lot is unsold. */
  roundsWanted: number;
  /** When most farmers ask for more time, for how many days, and how often. */
  moreTime: { stage: OpenStage | 'the wait'; days: number; count: number } | null;
  /** If set, the last farmer is a stranger who seals a huge entry, and the others try to remove them from this stage on. */
  strangerNoticedIn: OpenStage | null;
  hasNoSignalAtScale: boolean;
  /** Absent farmers weigh their crop before a bid is accepted. */
  weighsEarly: boolean;
  hasFloodOfBids: boolean;
  /** How many payouts the group agrees, one after another, and from which stage on. */
  payouts: { count: number; fromStage: 'delivery' | 'settled' };
  marksReceived: boolean;
  /** Whole bags and round prices make equal remainders, which only the tie rule can settle. */
  hasRoundFigures: boolean;
  pricePerKgMinor: number;
  termsAt(nowMs: number): NewPoolTerms;
}

export function drawPlan(random: SeededRandom): Plan {
  const farmerCount = random.within(FARMER_COUNTS);
  const pricePerKgMinor = random.pick([1, 40, 4500, 9200, 250_000, 10 ** 12]);
  const hasFloodOfBids = farmerCount <= 5 && random.chance(0.005);
  // One address needs three hours to fill a board.
  const lengthsMs = OPEN_STAGES.map(
    (stage) =>
      [stage, hasFloodOfBids && stage === 'bidding' ? DAY_MS : random.within(STAGE_LENGTHS_MS)] as const,
  );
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
  const moreTime: Plan['moreTime'] = {
    stage: random.pick([...OPEN_STAGES, 'the wait']),
    // Five times 14 days is more than a round may gain.
    ...(random.chance(0.1)
      ? { days: 14, count: 5 }
      : { days: random.pick([1, random.int(1, 14)]), count: 1 }),
  };
  const hasNoSignalAtScale = random.chance(0.2);
  return {
    farmerCount,
    pricePerKgMinor,
    faultRate: random.pick([0.02, 0.1, 0.1, 0.2, 0.35]),
    quirkFactor: random.chance(0.15) ? 5 : 1,
    sharingChance: random.chance(0.25) ? random.pick([0.3, 0.7, 1]) : 0,
    absenceChance: random.chance(0.2) ? 0.35 : 0,
    missedStep: random.chance(0.1) ? random.weighted(MISSED_STEPS) : null,
    roundsWanted: random.weighted(ROUNDS_WANTED),
    moreTime: random.chance(0.2) ? moreTime : null,
    strangerNoticedIn: farmerCount > 2 && random.chance(0.1) ? random.pick(OPEN_STAGES) : null,
    hasNoSignalAtScale,
    weighsEarly: !hasNoSignalAtScale && random.chance(0.3),
    hasFloodOfBids,
    payouts: {
      count: random.pick([0, 0, 0, 0, 0, 0, 1, 1, 2]),
      fromStage: random.pick(['delivery', 'settled']),
    },
    marksReceived: random.chance(0.15),
    hasRoundFigures: random.chance(0.5),
    termsAt(nowMs) {
      const deadlines = lengthsMs.map(([stage, lengthMs]) => [stage, (nowMs += lengthMs)]);
      return { ...terms, deadlinesMs: Object.fromEntries(deadlines) as DeadlinesMs };
    },
  };
}
