import { hasMajority } from '../pool/votes';
import { headsOf, isDeliveryOver, isSold, revealedKgOf, takesDecisions } from './facts';
import type { DecidingMember, DecisionFacts, SeenState } from './facts';
import type { Proposal } from './proposal';
import { decisionRule } from './table';

/** Names the round and state that a proposal is about. A backing counts only while the pool's is the same. */
export function proposalState(seen: SeenState, proposal: Proposal): string {
  return `${seen.round} ${decisionRule(proposal).state?.(seen) ?? ''}`;
}

/** Whether the proposal can be decided now, and would change something. */
export function isProposalOpen(facts: DecisionFacts, proposal: Proposal, nowMs: number): boolean {
  const rule = decisionRule(proposal);
  return (
    takesDecisions(facts, nowMs) &&
    rule.isPossible(facts, proposal) &&
    !rule.isAlreadySo(facts, proposal, facts)
  );
}

export function headsWithSay(facts: DecisionFacts, proposal: Proposal): DecidingMember[] {
  const seatWithoutSay = decisionRule(proposal).seatWithoutSay?.(proposal);
  return headsOf(facts).filter(({ seat }) => seat !== seatWithoutSay);
}

/** A decision needs two, unless only one head is left after acceptance. */
export function headsNeeded(facts: DecisionFacts, proposal: Proposal): number {
  const fewest = (isSold(facts) || isDeliveryOver(facts)) && headsOf(facts).length === 1 ? 1 : 2;
  return Math.max(fewest, decisionRule(proposal).headsNeeded(headsWithSay(facts, proposal).length));
}

export function hasEnoughBacking(
  facts: DecisionFacts,
  proposal: Proposal,
  backerSeats: readonly number[],
): boolean {
  const heads = headsWithSay(facts, proposal);
  const seats = new Set(backerSeats);
  const backers = heads.filter(({ seat }) => seats.has(seat));
  if (backers.length < headsNeeded(facts, proposal)) return false;
  return !decisionRule(proposal).needsKg || hasMajority(revealedKgOf(backers), revealedKgOf(heads));
}
