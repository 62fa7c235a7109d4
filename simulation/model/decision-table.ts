import {
  DAY_MS,
  type CommandInput,
  type Proposal,
  type ProposalKind,
  type ProposalOf,
} from '@crop-pool/core';
import { isDeepStrictEqual } from 'node:util';
import { hasMajority } from './bids';
import { revealedKgOf, type Member } from './facts';
import type { PoolModel } from './pool-model';
import { beginRound, beginStage, postpone, withdrawEntry } from './stages';
import { fixWeight } from './weights';

const LAST_ROUND = 10;

/** The pool as a farmer saw it when they backed a proposal. */
export type Seen = CommandInput<'back'>['seen'];

interface Decision<P extends Proposal> {
  /** What the proposal is about, besides its round. A backing made when this was otherwise counts for nothing. */
  about?(seen: Seen): unknown;
  isPossible(model: PoolModel, proposal: P): boolean;
  isAlreadySo(model: PoolModel, proposal: P, seen: Seen): boolean;
  isEnough(backers: Member[], heads: Member[]): boolean;
  carryOut(model: PoolModel, proposal: P): void;
}

const isOverHalf = (backers: Member[], heads: Member[]): boolean => 2 * backers.length > heads.length;
const isOverHalfByKgToo = (backers: Member[], heads: Member[]): boolean =>
  isOverHalf(backers, heads) && 2 * revealedKgOf(backers) > revealedKgOf(heads);

const DECISIONS: { [Kind in ProposalKind]: Decision<ProposalOf<Kind>> } = {
  new_round: {
    about: ({ stage }) => stage === 'settled',
    isPossible: (model) =>
      (model.isSold() || model.isUnsold()) && model.facts.round < LAST_ROUND && model.heads().length >= 2,
    isAlreadySo: (model, _, seen) => seen.round < model.facts.round,
    isEnough: isOverHalfByKgToo,
    carryOut: beginRound,
  },
  more_time: {
    about: ({ stage, extensionCount }) => `${stage} ${extensionCount}`,
    isPossible(model, proposal) {
      const inRound = [...model.agreed('more_time', model.facts.round), proposal];
      return !!model.openStage() && inRound.reduce((sum, { days }) => sum + days, 0) <= 60;
    },
    isAlreadySo: (model, _, seen) => seen.extensionCount < model.agreed('more_time').length,
    isEnough: isOverHalf,
    carryOut: (model, { days }) => postpone(model, days * DAY_MS),
  },
  remove: {
    isPossible: (model, { seat }) =>
      (!!model.openStage() || model.isUnsold()) &&
      model.sellers().every(({ confirmedKg, confirmerSeat }) => !confirmedKg || confirmerSeat === seat),
    isAlreadySo: (model, { seat }) => model.takingPart().every((member) => member.seat !== seat),
    isEnough: (backers, heads) => 3 * backers.length >= 2 * heads.length,
    carryOut(model, { seat }) {
      const member = model.memberAt(seat) as Member;
      member.isRemoved = true;
      if (model.facts.stage === 'seal') model.codeCount++;
      withdrawEntry(model, member, 'removed');
      if (model.facts.stage !== 'delivery' || hasMajority(model, model.acceptedBid())) return;
      if (model.facts.round < LAST_ROUND) beginRound(model);
      else beginStage(model, 'cancelled', 'no_bid_accepted');
    },
  },
  correction: {
    isPossible: (model, { seat, deliveredKg }) =>
      model.hasFixedWeights() &&
      model.memberAt(seat)?.recordedKg === deliveredKg &&
      (deliveredKg > 0 || model.sellers().some((other) => other.seat !== seat && other.confirmedKg)),
    isAlreadySo: (model, { seat, deliveredKg }) => (model.memberAt(seat)?.confirmedKg ?? 0) === deliveredKg,
    isEnough: isOverHalf,
    carryOut(model, { seat, deliveredKg }) {
      fixWeight(model.memberAt(seat) as Member, deliveredKg);
      if (model.facts.stage === 'cancelled') beginStage(model, 'settled');
    },
  },
  payout: {
    about: ({ payoutCount }) => payoutCount,
    isPossible: (model) => model.isSold(),
    isAlreadySo: (model, proposal) =>
      isDeepStrictEqual(model.agreed('payout', model.facts.round).at(-1), proposal),
    isEnough: isOverHalfByKgToo,
    // The amounts are worked out from the record of decisions.
    carryOut() {},
  },
};

/** Of equally backed proposals that gain enough backing at the same moment, an earlier kind goes first. */
export const KINDS_IN_ORDER = Object.keys(DECISIONS);

export function decisionOf({ kind }: Proposal): Decision<Proposal> {
  return DECISIONS[kind];
}
