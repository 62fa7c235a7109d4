import { OPEN_STAGES, type CommandInput } from '@crop-pool/core';
import { isDeepStrictEqual } from 'node:util';
import { decisionOf } from '../model/decision-table';
import type { PoolModel } from '../model/pool-model';
import {
  back,
  headsWithSay,
  isOpen,
  isSameQuestion,
  openProposals,
  seenNow,
  takeBack,
} from '../model/proposals';
import { during, takesPart, type CommandContext, type Rules, type Sender } from './rule';

type Backing = Omit<CommandInput<'back'>, 'poolId'>;

/** Whether the round and state that the farmer saw still hold. */
function isCurrent(model: PoolModel, { proposal, seen }: Backing): boolean {
  const { about } = decisionOf(proposal);
  return seen.round === model.facts.round && about?.(seen) === about?.(seenNow(model));
}

/** Taking a backing back is never refused, and nor is asking for what the others have already won. */
function asksForChange(model: PoolModel, { proposal, backed, seen }: Backing): boolean {
  return backed && !decisionOf(proposal).isAlreadySo(model, proposal, seen);
}

function isInTime({ model }: Sender, backing: Backing): boolean {
  return !asksForChange(model, backing) || (isCurrent(model, backing) && isOpen(model, backing.proposal));
}

function isAllowed({ model, me }: Sender, backing: Backing): boolean {
  const { proposal } = backing;
  if (!asksForChange(model, backing)) return takesPart({ model, me });
  const open = openProposals(model);
  const backedAlone = open.filter(
    (other) => other.backers.every((backer) => backer === me) && !isSameQuestion(other.proposal, proposal),
  );
  const isMade = open.some((other) => isDeepStrictEqual(other.proposal, proposal));
  return headsWithSay(model, proposal).includes(me) && (isMade || backedAlone.length < 5);
}

function apply({ model, me }: Sender, backing: Backing): void {
  if (asksForChange(model, backing)) back(model, me.seat, backing.proposal);
  else if (isCurrent(model, backing)) takeBack(model, me.seat, backing.proposal);
}

function oneMoreDay({ model, input: { stage, extensionCount, wanted } }: CommandContext<'extend'>): Backing {
  const seen = { ...seenNow(model), stage, extensionCount };
  return { proposal: { kind: 'more_time', days: 1 }, backed: wanted, seen };
}

export const DECISIONS: Rules<'back' | 'extend'> = {
  back: {
    isInTime: (context) => isInTime(context, context.input),
    isAllowed: (context) => isAllowed(context, context.input),
    apply: (context) => apply(context, context.input),
  },
  extend: {
    isInTime: (context) => during(...OPEN_STAGES)(context) && isInTime(context, oneMoreDay(context)),
    isAllowed: (context) => isAllowed(context, oneMoreDay(context)),
    apply: (context) => apply(context, oneMoreDay(context)),
  },
};
