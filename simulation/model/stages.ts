import {
  DAY_MS,
  OPEN_STAGES,
  type CancelReason,
  type OpenStage,
  type Stage,
  type WithdrawnReason,
} from '@crop-pool/core';
import { closeBids } from './bids';
import { endSeal, noWeight, type Member } from './facts';
import { assignSacks, excuse, excuseIfUngraded } from './grading';
import type { PoolModel } from './pool-model';
import { closingKg, dropFigure, fixWeight } from './weights';

export function beginStage(model: PoolModel, stage: Stage, cancelReason: CancelReason | null = null): void {
  const { facts, nowMs } = model;
  for (const member of facts.members) {
    if (facts.stage === 'reveal' && member.status === 'sealed') endSeal(member, 'unrevealed');
  }
  closeBids(model, 'passed_over');
  const lapsedKinds = stage === 'settled' ? ['more_time', 'new_round'] : ['more_time'];
  model.backings = model.backings.filter(({ proposal }) => !lapsedKinds.includes(proposal.kind));

  Object.assign(facts, { stage, cancelReason, waitEndsAtMs: null });
  model.decisionsCloseAtMs = model.openStage() ? Infinity : nowMs + 30 * DAY_MS;
  if (stage === 'reveal') model.revealBeganAtMs = nowMs;
  if (stage === 'grading') assignSacks(model);
  if (stage === 'settled') for (const seller of model.sellers()) fixWeight(seller, closingKg(model, seller));
}

/** Moves the open stage's deadline and the later ones, or else the end of the wait. */
export function postpone({ facts }: PoolModel, byMs: number): void {
  if (facts.waitEndsAtMs) return void (facts.waitEndsAtMs += byMs);
  const moved = OPEN_STAGES.slice(OPEN_STAGES.indexOf(facts.stage as OpenStage));
  for (const stage of moved) facts.deadlinesMs[stage] += byMs;
}

export function withdrawEntry(model: PoolModel, owner: Member, withdrawnReason: WithdrawnReason): void {
  const { members, stage, deadlinesMs } = model.facts;
  if (!owner.sealed) return;
  endSeal(owner, 'withdrawn');
  Object.assign(owner, noWeight(), { withdrawnReason, voteBidId: null, receivedMinor: null });
  for (const other of members) {
    excuse(other, owner);
    excuseIfUngraded(owner, other);
    dropFigure(other, owner.seat);
    if (other.confirmerSeat === owner.seat) fixWeight(other, null);
  }
  if (stage !== 'grading' && stage !== 'bidding' && stage !== 'delivery') return;
  closeBids(model, 'lapsed');
  if (model.sellers().length < 2) beginStage(model, 'cancelled', 'too_few_left');
  else if (stage === 'bidding') postpone(model, Math.max(0, model.nowMs + 2 * DAY_MS - deadlinesMs.bidding));
}

export function beginRound(model: PoolModel): void {
  const { facts, nowMs } = model;
  const { members, deadlinesMs } = facts;
  facts.round++;
  model.backings = [];
  model.takenBack = [];
  for (const member of members) Object.assign(member, noWeight(), { voteBidId: null, receivedMinor: null });
  deadlinesMs.bidding = Math.max(deadlinesMs.bidding, nowMs + 7 * DAY_MS);
  deadlinesMs.delivery = Math.max(deadlinesMs.delivery, deadlinesMs.bidding + 7 * DAY_MS);
  beginStage(model, 'bidding');
  for (const member of members.filter(({ isErased, farmerId }) => isErased && farmerId)) {
    member.farmerId = null;
    withdrawEntry(model, member, 'deleted');
  }
}
