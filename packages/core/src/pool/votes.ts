import { HOUR_MS } from '../constants/time';

/** `lapsed`: the lot changed under the bid. `passed_over`: bidding ended without it. */
export const BID_STATUSES = ['open', 'accepted', 'expired', 'withdrawn', 'lapsed', 'passed_over'] as const;
export type BidStatus = (typeof BID_STATUSES)[number];

/** Says more than the status. `replaced` goes with `withdrawn`, and `pushed_out` of a full board with `passed_over`. */
export const BID_END_REASONS = ['replaced', 'pushed_out'] as const;
export type BidEndReason = (typeof BID_END_REASONS)[number];

/** The fewest kg that are more than half of the lot. */
export function majorityKg(revealedKg: number): number {
  return Math.floor(revealedKg / 2) + 1;
}

export function hasMajority(votedKg: number, revealedKg: number): boolean {
  return votedKg >= majorityKg(revealedKg);
}

const LONGEST_VALID_HOURS = 30 * 24;
/** The choices that a form offers for how long a bid stands. */
export const VALIDITY_HOURS = [24, 3 * 24, 7 * 24, LONGEST_VALID_HOURS];

/** The shortest choice that lasts until bidding closes. */
export function usualValidHours(biddingLeftMs: number): number {
  return VALIDITY_HOURS.find((hours) => hours * HOUR_MS >= biddingLeftMs) ?? LONGEST_VALID_HOURS;
}
