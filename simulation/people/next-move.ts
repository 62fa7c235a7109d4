import { refusedActions } from '@crop-pool/client';
import { PIN, type HeadlessPhone } from '../../dev/kit';
import type { Phone } from '../world/phone';
import type { World } from '../world/world';
import { takeNextStep, type Move, type Situation } from './next-step';
import type { Person } from './person';
import { askForTime, UNPROMPTED_MOVES } from './unprompted';

async function enrol(world: World, person: Person, phone: Phone, app: HeadlessPhone): Promise<unknown> {
  const { phrase, alias } = person;
  if (!person.farmerId) return app.createIdentity(alias, phrase);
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
  const { phase } = app.device.store.getState();
  const { random } = person;
  if (phase === 'new')
    return !world.checker.erasures.has(person.farmerId) && enrol(world, person, phone, app);
  const farmer = app.device.currentFarmer();
  if (!farmer) return;
  const { link, poolsKnown, pools, outbox } = app.state();
  if (phase === 'locked') return farmer.unlock(PIN);
  if (link === 'erased' || !poolsKnown) return;
  if (person.isDue('delete data') && random.chance(0.4)) {
    // Some try only once.
    if (random.chance(0.5)) person.takeIfDue('delete data');
    return farmer.erase(PIN);
  }

  const [refused] = refusedActions(outbox);
  if (refused && random.chance(0.6)) {
    phone.checker.dismissed.add(refused.requestId);
    return farmer.dismiss(refused.requestId);
  }
  const [pool] = Object.values(pools);
  if (!pool) return enterPool(world, person, app);

  const situation: Situation = { world, person, phone, random, app, farmer, pool, poolId: pool.id, outbox };
  const isSlow = pool.view?.stage === world.plan.slowStage && pool.view.extensionCount === 0;
  return (
    (isSlow && askForTime(situation, true)) ||
    (random.chance(0.06) && random.pick(UNPROMPTED_MOVES)(situation)) ||
    takeNextStep(situation)
  );
}
