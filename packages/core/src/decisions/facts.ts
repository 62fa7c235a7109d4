import { DAY_MS } from '../constants/time';
import type { Unknown } from '../constants/unknown';
import { isOpenStage, type EntryStatus, type Stage } from '../pool/stages';
import { isTakingPart } from '../pool/taking-part';
import type { Proposal } from './proposal';

/** The pool as a farmer saw it when they backed a proposal. */
export interface SeenState {
  round: number;
  stage: Stage | Unknown;
  extensionCount: number;
  payoutCount: number;
}

export interface DecidingMember {
  seat: number;
  /** Null once the farmer has deleted their data. */
  alias: string | null;
  removed?: boolean;
  entryStatus: EntryStatus | Unknown | null;
  revealedKg: number | null;
  recordedKg: number | null;
  confirmedKg: number | null;
}

/** What the rules of group decisions read. A phone passes its view of the pool. */
export interface DecisionFacts extends SeenState {
  cancelReason: string | null;
  endedAtMs: number | null;
  downtimeDeadlineMs: number | null;
  addedDays: number;
  soleConfirmerSeat: number | null;
  members: readonly DecidingMember[];
  decisions: readonly { proposal: Proposal | { kind: Unknown }; round: number }[];
}

/** How long after its end a pool can still be put right. */
export const DECISIONS_AFTER_END_MS = 30 * DAY_MS;

/** When an ended pool stops taking decisions. Downtime moves it as it does any deadline. */
export function decisionsCloseAtMs(facts: Pick<DecisionFacts, 'endedAtMs' | 'downtimeDeadlineMs'>): number {
  return Math.max((facts.endedAtMs ?? -Infinity) + DECISIONS_AFTER_END_MS, facts.downtimeDeadlineMs ?? 0);
}

export function takesDecisions(facts: DecisionFacts, nowMs: number): boolean {
  return isOpenStage(facts.stage) || nowMs < decisionsCloseAtMs(facts);
}

/** The members who are still in the sale, with those who deleted their data after a bid was accepted. */
export function membersInSale({ stage, members }: DecisionFacts): DecidingMember[] {
  return members.filter(({ removed, entryStatus }) => !removed && isTakingPart(stage, entryStatus));
}

/** Those who count in a decision, one each. */
export function headsOf(facts: DecisionFacts): DecidingMember[] {
  return membersInSale(facts).filter(({ alias }) => alias !== null);
}

export function revealedKgOf(members: readonly DecidingMember[]): number {
  return members.reduce((sum, { revealedKg }) => sum + (revealedKg ?? 0), 0);
}

export function isSold({ stage }: SeenState): boolean {
  return stage === 'delivery' || stage === 'settled';
}

/** The pool ended after a bid was accepted, so a late weight can still be agreed. */
export function isDeliveryOver({ stage, cancelReason }: DecisionFacts): boolean {
  return stage === 'settled' || cancelReason === 'nothing_delivered';
}

/** Cancelled with its lot still whole, for want of a bid or of deliveries. */
export function isUnsold({ cancelReason }: DecisionFacts): boolean {
  return cancelReason === 'no_bid_accepted' || cancelReason === 'nothing_delivered';
}
