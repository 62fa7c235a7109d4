import { refusedActions } from '@crop-pool/client';
import { PIN, type HeadlessPhone } from '../../dev/kit';
import type { Phone } from '../world/phone';
import type { World } from '../world/world';
import { mendEntry, takeNextStep } from './next-step';
import type { Person } from './person';
import { backWhatGroupWants } from './proposal-moves';
import { situationOf, type Move } from './situation';
import { unpromptedMove } from './unprompted';

async function enrol(world: World, person: Person, phone: Phone, app: HeadlessPhone): Promise<unknown> {
  const { phrase, alias } = person;
  if (!person.isEnrolled) return app.createIdentity(alias, phrase);
  await app.restore(phrase);
  world.log.count('restored on another phone', phone.name);
}

function enterPool(
  { checker: { stored }, plan }: World,
  person: Person,
  app: HeadlessPhone,
): ReturnType<Move> {
  if (!stored) return app.farmer.createPool(plan.termsAt(app.farmer.serverNowMs()));
  if (stored.facts.stage !== 'seal' && person.random.chance(0.8)) return;
  return app.join(stored.code);
}

/** One look at the screen, and the tap that follows, if any. */
export function nextMove(world: World, person: Person, phone: Phone, app: HeadlessPhone): ReturnType<Move> {
  const { phase, currentFarmerId } = app.device.store.getState();
  const { random, farmerId } = person;
  if (!app.holds(farmerId))
    return !world.checker.answers.erasures.has(farmerId) && enrol(world, person, phone, app);
  if (phase === 'locked' || currentFarmerId !== farmerId) return app.handTo(farmerId);
  const { link, poolsKnown, outbox } = app.state();
  if (link === 'erased' || !poolsKnown) return;
  if (person.isDue('delete data') && random.chance(0.4)) {
    // Some try only once.
    if (random.chance(0.5)) person.takeIfDue('delete data');
    return app.farmer.erase(PIN);
  }

  const [refused] = refusedActions(outbox);
  if (refused && random.chance(0.6)) {
    phone.checker.farmers.get(farmerId)?.dismissed.add(refused.requestId);
    return app.farmer.dismiss(refused.requestId);
  }
  const situation = situationOf(world, person, phone, app);
  if (!situation) return enterPool(world, person, app);
  return (
    backWhatGroupWants(situation) ||
    (random.chance(0.5) && mendEntry(situation)) ||
    (random.chance(0.05) && unpromptedMove(situation)) ||
    takeNextStep(situation)
  );
}
