import type { Proposal } from '@crop-pool/core';
import { isDeepStrictEqual } from 'node:util';
import { decisionOf, KINDS_IN_ORDER, type Seen } from './decision-table';
import type { Member } from './facts';
import type { PoolModel } from './pool-model';

export interface BackedProposal {
  proposal: Proposal;
  backers: Member[];
}

const seatIn = (proposal: Proposal): number => ('seat' in proposal ? proposal.seat : 0);

export function isSameQuestion(one: Proposal, other: Proposal): boolean {
  return one.kind === other.kind && seatIn(one) === seatIn(other);
}

export function seenNow(model: PoolModel): Seen {
  const { round, stage } = model.facts;
  return {
    round,
    stage,
    extensionCount: model.agreed('more_time').length,
    payoutCount: model.agreed('payout').length,
  };
}

export function isOpen(model: PoolModel, proposal: Proposal): boolean {
  const { isPossible, isAlreadySo } = decisionOf(proposal);
  const isInTime = model.nowMs < model.decisionsCloseAtMs;
  return isInTime && isPossible(model, proposal) && !isAlreadySo(model, proposal, seenNow(model));
}

export function headsWithSay(model: PoolModel, proposal: Proposal): Member[] {
  return model.heads().filter(({ seat }) => proposal.kind !== 'remove' || proposal.seat !== seat);
}

function backersAmong(model: PoolModel, members: Member[], proposal: Proposal): Member[] {
  const equal = model.backings.filter((backing) => isDeepStrictEqual(backing.proposal, proposal));
  return members.filter((member) => equal.some(({ seat }) => seat === member.seat));
}

export function openProposals(model: PoolModel): BackedProposal[] {
  const made = model.backings.map(({ proposal }) => proposal);
  return made
    .filter((proposal, at) => made.findIndex((other) => isDeepStrictEqual(other, proposal)) === at)
    .map((proposal) => ({ proposal, backers: backersAmong(model, model.heads(), proposal) }))
    .filter(({ proposal, backers }) => backers.length > 0 && isOpen(model, proposal));
}

function hasEnoughBacking(model: PoolModel, { proposal, backers }: BackedProposal): boolean {
  const mayDecideAlone = (model.isSold() || model.hasFixedWeights()) && model.heads().length === 1;
  if (backers.length < 2 && !mayDecideAlone) return false;
  return decisionOf(proposal).isEnough(backers, headsWithSay(model, proposal));
}

/** One at a time, the most backed first, since each can change what the others need. */
export function carryOutDecisions(model: PoolModel): void {
  const { facts } = model;
  const backing = (proposal: Proposal): number => backersAmong(model, facts.members, proposal).length;
  const place = ({ kind }: Proposal): number => KINDS_IN_ORDER.indexOf(kind);
  const [proposal] = openProposals(model)
    .flatMap((open) => (hasEnoughBacking(model, open) ? open.proposal : []))
    .sort((a, b) => backing(b) - backing(a) || place(a) - place(b) || seatIn(a) - seatIn(b));
  if (!proposal) return;
  facts.decisions.push({ round: facts.round, proposal });
  model.backings = model.backings.filter((other) => !isSameQuestion(other.proposal, proposal));
  model.takenBack = model.takenBack.filter((other) => !isSameQuestion(other.proposal, proposal));
  decisionOf(proposal).carryOut(model, proposal);
  carryOutDecisions(model);
}

const isAnswerBy =
  (seat: number, proposal: Proposal) =>
  (backing: PoolModel['backings'][number]): boolean =>
    backing.seat === seat && isSameQuestion(backing.proposal, proposal);

/** Takes back whatever the member backs on this proposal's question. */
export function takeBack(model: PoolModel, seat: number, proposal: Proposal): void {
  const isTheirs = isAnswerBy(seat, proposal);
  model.takenBack.push(...model.backings.filter(isTheirs));
  model.backings = model.backings.filter((backing) => !isTheirs(backing));
}

export function hasTakenBack(model: PoolModel, seat: number, proposal: Proposal): boolean {
  const isTheirs = isAnswerBy(seat, proposal);
  return model.takenBack.some(isTheirs) && !model.backings.some(isTheirs);
}

export function back(model: PoolModel, seat: number, proposal: Proposal): void {
  takeBack(model, seat, proposal);
  model.backings.push({ seat, proposal });
}
