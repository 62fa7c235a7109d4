import type { Member } from '../model/facts';
import type { PoolModel } from '../model/pool-model';
import { headsWithSay, isSameQuestion } from '../model/proposals';
import { isAgreed } from '../model/weights';
import type { World } from '../world/world';
import { missedStep, wantedProposals } from './group';
import type { Person } from './person';

function isAskedToConfirm(model: PoolModel, { random }: Person, me: Member): boolean {
  const isAsking = (other: Member): boolean =>
    other !== me && other.recordedKg !== null && !isAgreed(other) && !(me.seat in other.seenKg);
  return random.chance((2 * model.sellers().filter(isAsking).length) / model.sellers().length);
}

function hasStep(world: World, model: PoolModel, person: Person, me: Member): boolean {
  const { stage } = model.facts;
  if (stage === 'seal') return !me.sealed?.hasPhoto && missedStep(world) !== 'nobody seals';
  if (me.status !== 'revealed') return stage === 'reveal' && me.status === 'sealed';
  switch (stage) {
    case 'reveal':
      return (
        model.facts.members.some(({ copyHolders }) => copyHolders.includes(me.seat)) &&
        person.random.chance(0.4)
      );
    case 'grading':
      return Object.values(me.assignments).includes('open');
    case 'bidding':
      return model.openBids().length > 0 && (!me.voteBidId || person.random.chance(0.3));
    case 'delivery': {
      if (missedStep(world) === 'the buyer never comes' || person.role === 'stranger') return false;
      const isDisputed = !isAgreed(me) && Object.keys(me.seenKg).length > 0;
      return (
        me.recordedKg === null ||
        (isDisputed && person.random.chance(0.15)) ||
        isAskedToConfirm(model, person, me)
      );
    }
    case 'settled':
      return world.plan.marksReceived && me.receivedMinor === null && person.random.chance(0.5);
    default:
      return false;
  }
}

/** Whether the sale waits for this farmer, or their neighbours for their backing. */
export function isNeeded(world: World, person: Person): boolean {
  const { model } = world.checker;
  const me = person.member;
  if (!model || me?.isRemoved) return false;
  if (!me) return model.facts.stage === 'seal' && model.heads().length > 0;
  const isAskedToBack = wantedProposals(world, person).some(
    (wanted) =>
      headsWithSay(model, wanted).includes(me) &&
      !model.backings.some(({ seat, proposal }) => seat === me.seat && isSameQuestion(proposal, wanted)),
  );
  return isAskedToBack || hasStep(world, model, person, me);
}
