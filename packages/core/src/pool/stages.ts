import { LIMITS } from '../constants/limits';
import { DAY_MS } from '../constants/time';
import { UNKNOWN, type Unknown } from '../constants/unknown';

export const OPEN_STAGES = ['seal', 'reveal', 'grading', 'bidding', 'delivery'] as const;
export const STAGES = [...OPEN_STAGES, 'settled', 'cancelled'] as const;
export type OpenStage = (typeof OPEN_STAGES)[number];
export type Stage = (typeof STAGES)[number];
export type DeadlinesMs = Record<OpenStage, number>;

export const CANCEL_REASONS = [
  'no_entries',
  'too_few_revealed',
  'too_few_left',
  'no_bid_accepted',
  'nothing_delivered',
] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

export const ENTRY_STATUSES = ['sealed', 'revealed', 'rejected', 'unrevealed', 'withdrawn'] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

/** How long a pool waits past the delivery deadline for weights and confirmations that are still on phones. */
export const CONFIRMATION_GRACE_MS = 7 * DAY_MS;
export const MIN_ENTRIES = 2;

export function isOpenStage(stage: Stage | Unknown): stage is OpenStage {
  return OPEN_STAGES.some((open) => open === stage);
}

/** False if either is unknown. */
export function isBefore(stage: Stage | Unknown, other: Stage | Unknown): boolean {
  return stage !== UNKNOWN && other !== UNKNOWN && STAGES.indexOf(stage) < STAGES.indexOf(other);
}

/** When the wait after the delivery deadline ends, or would end. Once it has begun, it can be made longer. */
export function waitEndsAtMs(pool: { deadlinesMs: DeadlinesMs; graceEndsAtMs?: number | null }): number {
  return pool.graceEndsAtMs ?? pool.deadlinesMs.delivery + CONFIRMATION_GRACE_MS;
}

/** The counts that decide each stage. */
export interface StageFacts {
  /** `photoCount`: the entries whose photo is stored. */
  seal: { expectedCount: number; memberCount: number; entryCount: number; photoCount: number };
  reveal: { sealedCount: number; revealedCount: number };
  grading: { gradesOwed: number };
  bidding: { accepted: boolean };
  /** `closingKg`: what would count if the pool settled now. `graceEndsAtMs` is null until the wait begins. */
  delivery: { awaitedCount: number; closingKg: number; graceEndsAtMs: number | null };
}

export type Transition =
  { to: Exclude<Stage, 'seal' | 'cancelled'> } | { to: 'cancelled'; reason: CancelReason };

const cancel = (reason: CancelReason): Transition => ({ to: 'cancelled', reason });

interface StageRule<Facts> {
  /** How many seals, reveals, grades or weights the stage still waits for. */
  stepsLeft(facts: Facts): number;
  /** When it stops waiting, if that is not its deadline. */
  endsAtMs?(facts: Facts, deadlinesMs: DeadlinesMs): number;
  end(facts: Facts): Transition;
}

const RULES: { [S in OpenStage]: StageRule<StageFacts[S]> } = {
  seal: {
    stepsLeft: (facts) => Math.max(facts.expectedCount, facts.memberCount) - facts.photoCount,
    end: ({ entryCount }) => (entryCount > 0 ? { to: 'reveal' } : cancel('no_entries')),
  },
  reveal: {
    stepsLeft: ({ sealedCount }) => sealedCount,
    end: ({ revealedCount }) =>
      revealedCount >= MIN_ENTRIES ? { to: 'grading' } : cancel('too_few_revealed'),
  },
  grading: {
    stepsLeft: ({ gradesOwed }) => gradesOwed,
    end: () => ({ to: 'bidding' }),
  },
  bidding: {
    stepsLeft: ({ accepted }) => (accepted ? 0 : 1),
    end: ({ accepted }) => (accepted ? { to: 'delivery' } : cancel('no_bid_accepted')),
  },
  delivery: {
    stepsLeft: ({ awaitedCount }) => awaitedCount,
    endsAtMs: ({ graceEndsAtMs }, deadlinesMs) => waitEndsAtMs({ graceEndsAtMs, deadlinesMs }),
    end: ({ closingKg }) => (closingKg > 0 ? { to: 'settled' } : cancel('nothing_delivered')),
  },
};

/** Where a pool goes from its stage, or null while it stays. A deadline of exactly now has passed. */
export function nextStage<S extends OpenStage>(
  stage: S,
  facts: StageFacts[S],
  deadlinesMs: DeadlinesMs,
  nowMs: number,
): Transition | null {
  const rule = RULES[stage];
  const waits =
    rule.stepsLeft(facts) > 0 && nowMs < (rule.endsAtMs?.(facts, deadlinesMs) ?? deadlinesMs[stage]);
  return waits ? null : rule.end(facts);
}

export interface ScheduleFault {
  stage: OpenStage;
  code: 'deadline_past' | 'deadlines_out_of_order' | 'deadline_too_far';
}

export function scheduleFault(deadlinesMs: DeadlinesMs, nowMs: number): ScheduleFault | null {
  let previousMs = nowMs;
  for (const stage of OPEN_STAGES) {
    const atMs = deadlinesMs[stage];
    if (atMs <= nowMs) return { stage, code: 'deadline_past' };
    if (atMs <= previousMs) return { stage, code: 'deadlines_out_of_order' };
    if (atMs > nowMs + LIMITS.deadlineDays * DAY_MS) return { stage, code: 'deadline_too_far' };
    previousMs = atMs;
  }
  return null;
}
