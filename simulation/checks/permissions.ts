import type { OpenStage } from '@crop-pool/core';
import { assignmentOf, type Case, type PoolCommand } from './effects';

type Tests = { [Name in PoolCommand]?: (given: Case<Name>) => boolean };

const isOpen = (stage: OpenStage, { ledger: { facts, nowMs } }: Pick<Case, 'ledger'>): boolean =>
  facts.stage === stage && nowMs < facts.deadlinesMs[stage];
const during = (stage: OpenStage) => (given: Pick<Case, 'ledger'>) => isOpen(stage, given);
const sells = ({ me }: Pick<Case, 'me'>): boolean => me.status === 'revealed';

/** When each command may take effect. One that is not listed may at any time. */
export const IS_IN_TIME: Tests = {
  join: (given) => given.me.seat > 0 || isOpen('seal', given),
  seal: during('seal'),
  reveal: during('reveal'),
  grade: during('grading'),
  bid: during('bidding'),
  withdraw: during('bidding'),
  vote: during('bidding'),
  delivery: during('delivery'),
  // The stage outlasts its deadline while confirmations are awaited.
  confirm: ({ ledger }) => ledger.facts.stage === 'delivery',
  allocate: ({ ledger }) => ['delivery', 'settled'].includes(ledger.facts.stage),
  extend: (given) => isOpen(given.input.stage, given),
};

/** What else each command needs. */
export const IS_ALLOWED: Tests = {
  leave: ({ me }) => me.seat > 0 && !me.sealed,
  seal: ({ me }) => me.seat > 0 && !me.sealed,
  reveal: ({ me, input }) => me.sealed?.entryId === input.entryId,
  grade: (given) => sells(given) && assignmentOf(given)?.status === 'open',
  report: (given) => sells(given) && !!assignmentOf(given),
  block: (given) => sells(given) && !!assignmentOf(given),
  bid: ({ ledger, input }) => input.lotKg === ledger.lotKg(),
  withdraw: ({ ledger, input }) =>
    ledger.facts.bids.some(
      ({ receiptToken, status }) => receiptToken === input.receiptToken && status === 'open',
    ),
  vote({ ledger: { facts, terms }, me, input }) {
    const bid = facts.bids.find(({ id, status }) => id === input.bidId && status === 'open');
    if (!bid) return sells({ me }) && input.bidId === null;
    const bidMinor = BigInt(bid.amountMinor);
    return (
      sells({ me }) && bidMinor - (bidMinor * BigInt(terms.premiumRateBp)) / 10_000n >= terms.transportMinor
    );
  },
  delivery: sells,
  confirm({ ledger, me, input: { seat, deliveredKg, typed } }) {
    const promisedKg = ledger.sellers().find((other) => other.seat === seat && other !== me)?.revealedKg;
    return sells({ me }) && !!promisedKg && (typed || 100 * deliveredKg <= 110 * promisedKg);
  },
  allocate: sells,
  extend: ({ ledger, me, input }) =>
    ledger.voices().includes(me) &&
    input.extensionCount === ledger.extensionCount &&
    ledger.extensionCount < 14,
};
