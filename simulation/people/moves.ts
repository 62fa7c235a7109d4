import { nextStep, refusedActions, type Farmer } from '@crop-pool/client';
import type { Phone } from '../world/phone';
import type { World } from '../world/world';
import { PIN, type Person } from './person';
import { STEP_MOVES, type Move, type Scene } from './steps';
import { askForTime, WHIMS } from './whims';

async function enrol(world: World, person: Person, phone: Phone, app: Farmer): Promise<void> {
  const { phrase, alias } = person;
  if (!person.farmerId) return app.createIdentity({ phrase, pin: PIN, alias });
  await app.restore({ phrase, pin: PIN });
  world.journal.count('restored on another phone', phone.name);
}

function enterPool({ referee: { books }, plan }: World, person: Person, app: Farmer): ReturnType<Move> {
  if (!books) return app.createPool(plan.termsAt(app.serverNowMs()));
  if (books.facts.stage !== 'seal' && person.dice.chance(0.8)) return;
  return app.invitation(books.code).then((invitation) => app.join(books.code, invitation));
}

/** One look at the screen, and the tap that follows, if any. */
export function nextMove(world: World, person: Person, phone: Phone, app: Farmer): ReturnType<Move> {
  const { phase, link, poolsKnown, pools, outbox } = app.store.getState();
  const { dice } = person;
  if (phase === 'new')
    return !world.referee.erasures.has(person.farmerId) && enrol(world, person, phone, app);
  if (phase === 'locked') return app.unlock(PIN);
  if (link === 'erased' || !poolsKnown) return;
  if (person.isAboutTo('delete data') && dice.chance(0.4)) {
    // Some try only once.
    if (dice.chance(0.5)) person.goesOnTo('delete data');
    return app.erase(PIN);
  }

  const [refused] = refusedActions(outbox);
  if (refused && dice.chance(0.6)) {
    phone.watch.dismissed.add(refused.requestId);
    return app.dismiss(refused.requestId);
  }
  const [pool] = Object.values(pools);
  if (!pool) return enterPool(world, person, app);

  const scene: Scene = { world, person, phone, dice, app, pool, poolId: pool.id, outbox };
  const isSlow = pool.view?.stage === world.plan.slowStage && pool.view.extensionCount === 0;
  return (
    (isSlow && askForTime(scene, true)) ||
    (dice.chance(0.06) && dice.pick(WHIMS)(scene)) ||
    STEP_MOVES[nextStep(pool, outbox, app.serverNowMs())]?.(scene)
  );
}
