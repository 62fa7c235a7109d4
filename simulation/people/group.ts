import { isBefore, LIMITS, proposalKey, type Proposal } from '@crop-pool/core';
import type { SeededRandom } from '../../dev/kit';
import type { Plan } from '../base/plan';
import type { PoolModel } from '../model/pool-model';
import { isOpen, openProposals } from '../model/proposals';
import type { World } from '../world/world';
import type { Person } from './person';

/** The step that nobody takes in this round. */
export function missedStep({ plan, checker }: World): Plan['missedStep'] {
  const round = checker.model?.facts.round ?? 1;
  return round === 1 || round < plan.roundsWanted ? plan.missedStep : null;
}

/** The buyer paid less or more than the bid, the lorry cost something else, or there is no small change. */
export function drawPayout(random: SeededRandom, bidMinor: bigint, transportMinor: bigint): Proposal {
  const receivedMinor = (bidMinor * BigInt(random.pick([70, 70, 100, random.int(0, 110)]))) / 100n;
  return {
    kind: 'payout',
    receivedMinor: receivedMinor < LIMITS.amountMinor ? receivedMinor : LIMITS.amountMinor,
    transportMinor: random.pick([transportMinor, transportMinor, 2n * transportMinor + 1n, bidMinor]),
    cashUnitMinor: random.pick([1n, 5n, 100n, 10_000n]),
  };
}

function wishes(world: World, model: PoolModel): (Proposal | false | null | undefined)[] {
  const { moreTime, strangerNoticedIn, roundsWanted, payouts } = world.plan;
  const { stage, round, waitEndsAtMs } = model.facts;
  const stranger = model.member(world.strangerId);
  const isStoodUp = stage === 'delivery' && missedStep(world) === 'the buyer never comes';
  const payoutCount = model.agreed('payout').length;
  const bid = model.acceptedBid();
  return [
    moreTime?.stage === (waitEndsAtMs ? 'the wait' : stage) &&
      model.agreed('more_time').length < moreTime.count && { kind: 'more_time', days: moreTime.days },
    stranger &&
      strangerNoticedIn &&
      !isBefore(stage, strangerNoticedIn) && { kind: 'remove', seat: stranger.seat },
    round < roundsWanted && (model.isUnsold() || isStoodUp) && { kind: 'new_round' },
    bid &&
      payoutCount < payouts.count &&
      !isBefore(stage, payouts.fromStage) &&
      drawPayout(
        world.random.fork(`payout ${payoutCount}`),
        BigInt(bid.amountMinor),
        model.terms.transportMinor,
      ),
    ...openProposals(model).map(({ proposal }) => proposal.kind === 'correction' && proposal),
  ];
}

/** What the farmers have settled on among themselves, off the phones, and this one goes along with. */
export function wantedProposals(world: World, person: Person): Proposal[] {
  const { model } = world.checker;
  if (!model || person.role === 'stranger') return [];
  return wishes(world, model)
    .filter((proposal) => !!proposal)
    .filter((proposal) => isOpen(model, proposal) && person.thinks(proposalKey(proposal), 0.9));
}
