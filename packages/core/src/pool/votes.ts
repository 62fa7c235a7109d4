/** `lapsed`: the lot changed under the bid. `passed_over`: bidding ended without it. */
export const BID_STATUSES = ['open', 'accepted', 'expired', 'withdrawn', 'lapsed', 'passed_over'] as const;
export type BidStatus = (typeof BID_STATUSES)[number];

/** The fewest kg that are more than half of the lot. */
export function majorityKg(revealedKg: number): number {
  return Math.floor(revealedKg / 2) + 1;
}

export function hasMajority(votedKg: number, revealedKg: number): boolean {
  return votedKg >= majorityKg(revealedKg);
}
