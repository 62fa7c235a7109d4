import { headsNeeded, headsOf, headsWithSay, isProposalOpen, UNKNOWN } from '@crop-pool/core';
import {
  DAY_MS,
  hasMajority,
  membersInSale,
  proposalKey,
  proposalState,
  questionOf,
  revealedKgOf,
} from '@crop-pool/core';
import type { CommandInput, DecidingMember, PoolView, Proposal, Stage } from '@crop-pool/core';
import type { PoolState } from '../api/state';
import { isWaiting, pendingActions, type Outbox } from './actions';

const DECISION_IS_NEWS_MS = DAY_MS;

export interface OpenProposal {
  proposal: Proposal;
  /** How many back it, counting this farmer's latest choice. */
  heads: number;
  headsNeeded: number;
  /** Whether this farmer backs it. */
  mine: boolean;
  /** False for the farmer whom it would remove. */
  hasSay: boolean;
  /** The pool has not received this farmer's latest choice. */
  waiting: boolean;
  /** The farmer has said "Not now", and has not backed it since. */
  skipped: boolean;
}

type Count = Omit<OpenProposal, 'headsNeeded' | 'hasSay' | 'skipped'>;

/** The input of `back`. A pool whose stage is unknown has no open proposal, so it is never asked for one. */
export function backingInput(view: PoolView, proposal: Proposal, backed = true): CommandInput<'back'> {
  const { id: poolId, round, stage, extensionCount, payoutCount } = view;
  return { poolId, proposal, backed, seen: { round, stage: stage as Stage, extensionCount, payoutCount } };
}

/** The same figures in a later round or stage are a new proposal. */
export function skipKey(view: PoolView, proposal: Proposal): string {
  return `${proposalState(view, proposal)} ${proposalKey(proposal)}`;
}

function hasSay(view: PoolView, proposal: Proposal): boolean {
  return headsWithSay(view, proposal).some(({ seat }) => seat === view.mySeat);
}

/** Whether this farmer can make the proposal now, with enough others there to agree. */
export function mayPropose({ view }: PoolState, proposal: Proposal, nowMs: number): boolean {
  if (!view || !isProposalOpen(view, proposal, nowMs)) return false;
  return hasSay(view, proposal) && headsWithSay(view, proposal).length >= headsNeeded(view, proposal);
}

/** Moves the farmer's one backing on a question to the figure that they have queued, or takes it away. */
function withQueued(counts: Count[], { proposal, backed }: CommandInput<'back'>, waiting: boolean): Count[] {
  const isNamed = (count: Count): boolean => proposalKey(count.proposal) === proposalKey(proposal);
  const listed = counts.some(isNamed) ? counts : [...counts, { proposal, heads: 0, mine: false, waiting }];
  return listed.map((count) => {
    if (questionOf(count.proposal) !== questionOf(proposal)) return count;
    const mine = backed && isNamed(count);
    const heads = count.heads - Number(count.mine) + Number(mine);
    return { ...count, heads, mine, waiting: waiting && isNamed(count) };
  });
}

/** The pool's proposals as they will stand once this farmer's queued choices have arrived. */
export function openProposals(
  { view, skippedProposals }: PoolState,
  outbox: Outbox,
  nowMs: number,
): OpenProposal[] {
  if (!view || !headsOf(view).some(({ seat }) => seat === view.mySeat)) return [];
  let counts = view.proposals.flatMap(({ proposal, ...count }): Count[] =>
    proposal.kind === UNKNOWN ? [] : [{ proposal, ...count, waiting: false }],
  );
  for (const action of pendingActions(outbox, view.id, 'back')) {
    const { proposal, seen } = action.input;
    if (proposalState(seen, proposal) !== proposalState(view, proposal)) continue;
    counts = withQueued(counts, action.input, isWaiting(action));
  }
  return counts
    .filter(({ proposal, heads }) => heads > 0 && isProposalOpen(view, proposal, nowMs))
    .map((count) => ({
      ...count,
      headsNeeded: headsNeeded(view, count.proposal),
      hasSay: hasSay(view, count.proposal),
      skipped: !count.mine && skippedProposals.includes(skipKey(view, count.proposal)),
    }));
}

/** Others' proposals on questions that this farmer has neither answered nor skipped. */
export function unansweredProposals(pool: PoolState, outbox: Outbox, nowMs: number): OpenProposal[] {
  const open = openProposals(pool, outbox, nowMs);
  const answered = open.filter(({ mine }) => mine).map(({ proposal }) => questionOf(proposal));
  return open.filter(
    ({ proposal, hasSay, skipped }) => hasSay && !skipped && !answered.includes(questionOf(proposal)),
  );
}

/** The last proposal that was agreed, for as long as it is news. */
export function recentDecision({ decisions, round, stage }: PoolView, nowMs: number): Proposal | null {
  const last = decisions.at(-1);
  if (!last || last.proposal.kind === UNKNOWN) return null;
  // A farmer who has a signal once a week must still learn why bidding is open again.
  const beganThisRound = last.round < round;
  const isNews = beganThisRound ? stage === 'bidding' : nowMs < last.atMs + DECISION_IS_NEWS_MS;
  return isNews ? last.proposal : null;
}

/** Another farmer who holds over half of the revealed kg. */
export function majorityHolder(view: PoolView): DecidingMember | undefined {
  const members = membersInSale(view);
  // Of the first two entries to be revealed, one nearly always holds over half.
  const revealedCount = members.filter(({ revealedKg }) => revealedKg !== null).length;
  if (revealedCount < Math.min(members.length, Math.max(3, members.length / 2))) return undefined;
  const lotKg = revealedKgOf(members);
  return members.find(({ seat, revealedKg }) => seat !== view.mySeat && hasMajority(revealedKg ?? 0, lotKg));
}
