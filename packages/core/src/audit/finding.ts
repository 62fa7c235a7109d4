import type { Opening } from '../identity/commitment';
import type { PayoutSheet } from '../payout/sheet';
import type { Stage } from '../pool/stages';
import type { PoolView } from '../wire/pool-view';
import type { AuditView } from '../wire/subjects/shares';
import type { Witness } from './witness';

export interface AuditInput {
  farmerId: string;
  /** The salt that this farmer's words give for their entry. */
  salt: string;
  /** What this phone sealed. Null on a phone that has only the server's word for it. */
  opening: Pick<Opening, 'qtyKg' | 'grade'> | null;
  /** What the phone shows. */
  view: PoolView;
  sheet: PayoutSheet;
  /** It has seen `view`. */
  witness: Witness;
  /** Of the same sale as `view`, and no newer. */
  audit: AuditView;
  /** Awaited between small pieces of work, so that the caller can let the screen draw. */
  pause(): Promise<void>;
}

/** `not_seen`: nothing is amiss, but this phone was not there at the time and cannot vouch for it. */
export type AuditOutcome = 'passed' | 'failed' | 'not_seen';

export interface Finding {
  outcome: AuditOutcome;
  /** On checks of every farmer: how many were found right or, if it failed, how many wrong. */
  count?: number;
}

/** Whether `shown` has every figure of `expected`, at any depth. */
export function hasFigures(shown: unknown, expected: unknown): boolean {
  if (typeof expected !== 'object' || expected === null) return shown === expected;
  return Object.entries(expected).every(([key, value]) =>
    hasFigures((shown as Record<string, unknown> | null)?.[key], value),
  );
}

export function sawAny({ stagesSeen }: Witness, ...stages: Stage[]): boolean {
  return stages.some((stage) => stagesSeen.includes(stage));
}

export function finding(matches: boolean, seenInTime = true): Finding {
  if (!matches) return { outcome: 'failed' };
  return { outcome: seenInTime ? 'passed' : 'not_seen' };
}

export function findingOfAll(matches: readonly boolean[], seenInTime = true): Finding {
  const wrongCount = matches.filter((match) => !match).length;
  if (wrongCount > 0) return { outcome: 'failed', count: wrongCount };
  return seenInTime && matches.length > 0
    ? { outcome: 'passed', count: matches.length }
    : { outcome: 'not_seen' };
}
