import type { Opening } from '../identity/commitment';
import type { AuditView } from '../wire/subjects/shares';
import type { Witness } from './witness';

export interface AuditInput {
  poolId: string;
  farmerId: string;
  mySeat: number;
  /** What this phone sealed. Null on a phone that has only the server's word for it. */
  opening: Pick<Opening, 'qtyKg' | 'grade'> | null;
  witness: Witness;
  audit: AuditView;
}

/** `not_seen`: nothing is amiss, but this phone was not there at the time and cannot vouch for it. */
export type AuditOutcome = 'passed' | 'failed' | 'not_seen';

export interface Finding {
  outcome: AuditOutcome;
  /** On checks of every farmer: how many were found right or, if it failed, how many wrong. */
  count?: number;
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
