import { standingOf, myReceived } from '@crop-pool/client';
import { GRADES, proposalKey, REPORT_KINDS } from '@crop-pool/core';
import { bestBid, nextAction, type Choices } from '../../dev/kit';
import { changeVoteOffline } from './bid-moves';
import { missedStep } from './group';
import { SACK_PHOTOS } from './photos';
import type { Move, Situation } from './situation';
import { drawDeliveredKg, drawSeenKg, markReceived } from './weight-moves';

function randomChoices({ world, person, random }: Situation): Choices {
  return {
    entry() {
      if (missedStep(world) === 'nobody seals') return undefined;
      if (person.role === 'stranger') world.log.count('stranger sealed', person.name);
      const autoReveal = person.role === 'absent' || random.chance(0.7);
      return {
        qtyKg: person.typeQuantityKg(),
        grade: random.pick(GRADES),
        photo: random.pick(SACK_PHOTOS),
        autoReveal,
      };
    },
    sack: (ungradedIds) => random.pick(ungradedIds),
    scores: () => [random.int(1, 5), random.int(3, 5), random.int(2, 4)],
    bidId(votable, votedBidId) {
      if (person.role === 'stranger') return votedBidId ? undefined : random.pick(votable).id;
      const bestId = bestBid(votable)?.id;
      return bestId === votedBidId || random.chance(0.75) ? bestId : random.pick(votable).id;
    },
    deliveredKg(revealedKg) {
      // A few weigh their crop while they wait for the buyer.
      if (missedStep(world) === 'the buyer never comes' && !person.thinks('weighs early', 0.3))
        return undefined;
      return person.role === 'stranger' ? undefined : drawDeliveredKg(world, person, revealedKg);
    },
    acceptsSeenKg: (seenKg) => person.thinks(`accepts ${seenKg} kg`, 0.5),
    neighbour: (awaiting) => random.pick(awaiting),
    seenKg: (recordedKg) => drawSeenKg(world, person, recordedKg),
    proposalToBack: (unanswered) => unanswered.find((proposal) => person.thinks(proposalKey(proposal), 0.4)),
  };
}

export function reportOrBlock(
  { person, random, farmer, poolId }: Situation,
  sackId: string,
): Promise<unknown> {
  if (!person.isDue('report every sack') && random.chance(0.5))
    return farmer.queue('block', { poolId, sackId });
  return farmer.queue('report', { poolId, sackId, kind: random.pick(REPORT_KINDS), note: '' });
}

/** Seals again if the phone still shows seal, though some withdraw first. Later they can only withdraw. */
export const mendEntry: Move = (situation) => {
  const { world, person, random, app, farmer, pool, poolId, outbox } = situation;
  if (
    !standingOf(pool, outbox, farmer.serverNowMs()).may.withdraw ||
    !person.takeIfDue('notice a mistyped entry')
  )
    return;
  const { myEntry, stage } = pool.view ?? {};
  if (myEntry && (stage !== 'seal' || random.chance(0.3)))
    return farmer.queue('withdrawEntry', { poolId, entryId: myEntry.id });
  world.log.count('sealed again', person.name);
  return app.seal(poolId, { ...randomChoices(situation).entry(), replace: true });
};

/** Usually takes the step that the app shows. Some leave in place of sealing, object to a sack, or change their vote. */
export const takeNextStep: Move = (situation) => {
  const { world, person, random, app, farmer, pool, poolId, outbox } = situation;
  const step = app.step(poolId);
  if (step === 'seal' && person.takeIfDue('leave')) return farmer.queue('leave', { poolId });
  if (step === 'settled' && world.plan.marksReceived && myReceived(pool, outbox).receivedMinor === null)
    return markReceived(situation);
  const action = nextAction(app, poolId, randomChoices(situation));
  if (action?.kind === 'grade' && (person.isDue('report every sack') || random.chance(0.06)))
    return reportOrBlock(situation, action.input.sackId);
  if (action?.kind === 'vote' && random.chance(0.08)) return changeVoteOffline(situation, action.input.bidId);
  return action && app.do(action);
};
