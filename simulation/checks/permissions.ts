import type { OpenStage } from '@crop-pool/core';
import { assignmentOf, type CommandContext, type PoolCommand } from './effects';

type Tests = { [Name in PoolCommand]?: (context: CommandContext<Name>) => boolean };

const isOpen = (stage: OpenStage, { model: { facts, nowMs } }: Pick<CommandContext, 'model'>): boolean =>
  facts.stage === stage && nowMs < facts.deadlinesMs[stage];
const during = (stage: OpenStage) => (context: Pick<CommandContext, 'model'>) => isOpen(stage, context);
const sells = ({ me }: Pick<CommandContext, 'me'>): boolean => me.status === 'revealed';
const isAboutSealedEntry = ({ me, input }: CommandContext<'attachPhoto' | 'leaveCopies'>): boolean =>
  me.status === 'sealed' && me.sealed?.entryId === input.entryId;

/** When each command may take effect. One that is not listed may at any time. */
export const IS_IN_TIME: Tests = {
  join: (context) => context.me.seat > 0 || isOpen('seal', context),
  seal: during('seal'),
  publishKey: during('seal'),
  leaveCopies: during('seal'),
  attachPhoto: (context) => isOpen('seal', context) || isOpen('reveal', context),
  reveal: during('reveal'),
  revealFor: during('reveal'),
  grade: during('grading'),
  bid: during('bidding'),
  withdraw: during('bidding'),
  vote: during('bidding'),
  delivery: during('delivery'),
  // The stage outlasts its deadline while confirmations are awaited.
  confirm: ({ model }) => model.facts.stage === 'delivery',
  allocate: ({ model }) => ['delivery', 'settled'].includes(model.facts.stage),
  extend: (context) => isOpen(context.input.stage, context),
};

/** What else each command needs. */
export const IS_ALLOWED: Tests = {
  leave: ({ me }) => me.seat > 0 && !me.sealed,
  seal: ({ me, input }) =>
    me.seat > 0 &&
    (!me.sealed || me.status === 'withdrawn' || !!input.replacesEntryIds?.includes(me.sealed.entryId)),
  publishKey: ({ me }) => me.seat > 0,
  leaveCopies: isAboutSealedEntry,
  attachPhoto: isAboutSealedEntry,
  reveal: ({ me, input }) => me.sealed?.entryId === input.entryId,
  grade: (context) => sells(context) && assignmentOf(context)?.status === 'open',
  report: (context) => sells(context) && !!assignmentOf(context),
  block: (context) => sells(context) && !!assignmentOf(context),
  bid: ({ model, input }) => input.lotKg === model.lotKg(),
  withdraw: ({ model, input }) =>
    model.facts.bids.some(
      ({ receiptToken, status }) => receiptToken === input.receiptToken && status === 'open',
    ),
  vote({ model: { facts, terms }, me, input }) {
    const bid = facts.bids.find(({ id, status }) => id === input.bidId && status === 'open');
    if (!bid) return sells({ me }) && input.bidId === null;
    const bidMinor = BigInt(bid.amountMinor);
    return (
      sells({ me }) && bidMinor - (bidMinor * BigInt(terms.premiumRateBp)) / 10_000n >= terms.transportMinor
    );
  },
  delivery: sells,
  confirm({ model, me, input: { seat, deliveredKg, typed } }) {
    const promisedKg = model.sellers().find((other) => other.seat === seat && other !== me)?.revealedKg;
    return sells({ me }) && !!promisedKg && (typed || 100 * deliveredKg <= 110 * promisedKg);
  },
  allocate: sells,
  extend: ({ model, me, input }) =>
    model.heads().includes(me) && input.extensionCount === model.extensionCount && model.extensionCount < 14,
};
