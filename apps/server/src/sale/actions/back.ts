/**
 * One mechanism serves every group decision. A farmer backs a proposal, and equal backings make one proposal.
 * Nothing is counted in advance: after each backing, and whenever the heads may have changed, the backings are held
 * against the table in core, and whatever has enough is carried out. One that the table no longer allows has lapsed.
 */
import { decisionRule, headsWithSay, isBefore, isProposalOpen, LIMITS, Refusal } from '@crop-pool/core';
import { proposalKey, proposalState, questionOf } from '@crop-pool/core';
import type { DecisionFacts, ProblemCode, Proposal, SeenState } from '@crop-pool/core';
import type { Handler } from '../../foundation/handlers/handler';
import type { LockedPool } from '../../foundation/pool/locked-pool';
import {
  clearBacking,
  loadBackedProposals,
  stillOpen,
  storeBacking,
} from '../../subjects/decisions/backings';
import type { BackedProposal } from '../../subjects/decisions/backings';
import { loadDecisionFacts } from '../decisions/facts';
import { queueProposalNews } from '../push/send';
import { carryOutDecisions } from '../stages/carry-out-decisions';

function whyClosed(facts: DecisionFacts, proposal: Proposal, seen: SeenState): ProblemCode {
  if (seen.round !== facts.round) return 'round_over';
  if (proposal.kind !== 'more_time' || seen.extensionCount !== facts.extensionCount) return 'proposal_closed';
  if (seen.stage === facts.stage) return 'no_more_extensions';
  return isBefore(facts.stage, seen.stage) ? 'stage_not_open' : 'stage_closed';
}

/** Each proposal is a card on every phone, so one member must not be able to bury the others' under their own. */
function checkMayMake(proposal: Proposal, seat: number, open: BackedProposal[]): void {
  const backedAlone = open.filter(
    (other) =>
      other.backerSeats.every((backer) => backer === seat) &&
      questionOf(other.proposal) !== questionOf(proposal),
  );
  if (backedAlone.length >= LIMITS.proposalsBackedAlone) throw new Refusal('too_many_proposals');
}

/** Whatever `seen` leaves out is taken to be as it is now. */
export async function backProposal(
  pool: LockedPool,
  seat: number,
  proposal: Proposal,
  { backed = true, seen: given }: { backed?: boolean; seen?: Partial<SeenState> } = {},
): Promise<void> {
  const facts = await loadDecisionFacts(pool, pool.row);
  const seen = { ...facts, ...given };
  const state = proposalState(seen, proposal);
  // A farmer whose wish the others have already won has not been refused anything.
  if (!backed || decisionRule(proposal).isAlreadySo(facts, proposal, seen)) {
    return clearBacking(pool, seat, proposal, state);
  }
  if (state !== proposalState(facts, proposal) || !isProposalOpen(facts, proposal, pool.nowMs)) {
    throw new Refusal(whyClosed(facts, proposal, seen));
  }
  if (!headsWithSay(facts, proposal).some((head) => head.seat === seat)) throw new Refusal('proposal_closed');

  const open = stillOpen(await loadBackedProposals(pool), facts, pool.nowMs);
  const isNew = !open.some((other) => proposalKey(other.proposal) === proposalKey(proposal));
  if (isNew) {
    checkMayMake(proposal, seat, open);
    await queueProposalNews(pool);
  }
  await storeBacking(pool, seat, proposal, state);
  pool.announce();
  await carryOutDecisions(pool);
}

export const back: Handler<'back'> = {
  async run({ pool, me, input }) {
    await backProposal(pool, me.seat, input.proposal, input);
    return {};
  },
};

export const extend: Handler<'extend'> = {
  async run({ pool, me, input: { stage, extensionCount, wanted } }) {
    const seen = { stage, extensionCount };
    await backProposal(pool, me.seat, { kind: 'more_time', days: 1 }, { backed: wanted, seen });
    return {};
  },
};
