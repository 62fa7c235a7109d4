import { LIMITS } from '../constants/limits';
import { isOpenStage, MIN_ENTRIES } from '../pool/stages';
import {
  headsOf,
  isDeliveryOver,
  isSold,
  isUnsold,
  membersInSale,
  type DecisionFacts,
  type SeenState,
} from './facts';
import { proposalKey, type Proposal, type ProposalKind, type ProposalOf } from './proposal';

export interface DecisionRule<P extends Proposal> {
  /** When it can be made, backed and carried out. */
  isPossible(facts: DecisionFacts, proposal: P): boolean;
  /** Whether the pool is already as the proposal asks. `seen` is what its backer knew. */
  isAlreadySo(facts: DecisionFacts, proposal: P, seen: SeenState): boolean;
  /** The state that it is about. It lapses when this changes, and with its round. */
  state?(seen: SeenState): string;
  /** The head who has no say in it. */
  seatWithoutSay?(proposal: P): number;
  headsNeeded(headCount: number): number;
  /** Its backers must also hold over half of the heads' revealed kg. */
  needsKg?: true;
}

const overHalf = (count: number): number => Math.floor(count / 2) + 1;
const twoThirds = (count: number): number => Math.ceil((2 * count) / 3);

const RULES: { [Kind in ProposalKind]: DecisionRule<ProposalOf<Kind>> } = {
  more_time: {
    isPossible: (facts, { days }) =>
      isOpenStage(facts.stage) && facts.addedDays + days <= LIMITS.addedDaysPerRound,
    isAlreadySo: (facts, _, seen) => seen.extensionCount < facts.extensionCount,
    state: ({ stage, extensionCount }) => `${stage} ${extensionCount}`,
    headsNeeded: overHalf,
  },

  // A member must not be able to escape removal, so it outlasts what they can bring about alone: the end of a
  // stage, a pool cancelled for want of their vote, and a weight that they confirm.
  remove: {
    isPossible: (facts, { seat }) =>
      (isOpenStage(facts.stage) || isUnsold(facts)) &&
      membersInSale(facts).some((member) => member.seat === seat) &&
      (facts.soleConfirmerSeat === seat || !facts.members.some(({ confirmedKg }) => confirmedKg)),
    isAlreadySo: (facts, { seat }) => !membersInSale(facts).some((member) => member.seat === seat),
    seatWithoutSay: ({ seat }) => seat,
    headsNeeded: twoThirds,
  },

  new_round: {
    isPossible: (facts) =>
      (isSold(facts) || isUnsold(facts)) &&
      facts.round < LIMITS.rounds &&
      headsOf(facts).length >= MIN_ENTRIES,
    isAlreadySo: (facts, _, seen) => seen.round < facts.round,
    // Backing given while a buyer was late must not help to undo the sale after that buyer has collected.
    state: ({ stage }) => (stage === 'settled' ? 'settled' : 'unsettled'),
    headsNeeded: overHalf,
    needsKg: true,
  },

  payout: {
    isPossible: isSold,
    isAlreadySo: ({ decisions, round }, proposal) =>
      decisions.some(
        (agreed) =>
          agreed.round === round &&
          agreed.proposal.kind === 'payout' &&
          proposalKey(agreed.proposal) === proposalKey(proposal),
      ),
    state: ({ payoutCount }) => String(payoutCount),
    headsNeeded: overHalf,
    needsKg: true,
  },

  correction: {
    isPossible: (facts, { seat, deliveredKg }) =>
      isDeliveryOver(facts) &&
      facts.members.some((member) => member.seat === seat && member.recordedKg === deliveredKg) &&
      // Some kg must count afterwards, or there would be nothing to share the price by.
      facts.members.some((member) => (member.seat === seat ? deliveredKg : member.confirmedKg)),
    isAlreadySo: ({ members }, { seat, deliveredKg }) =>
      members.some((member) => member.seat === seat && (member.confirmedKg ?? 0) === deliveredKg),
    headsNeeded: overHalf,
  },
};

/** The one table of group decisions. The server and the phones both read it. */
export function decisionRule({ kind }: Proposal): DecisionRule<Proposal> {
  return RULES[kind];
}
