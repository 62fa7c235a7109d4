import { standingOf } from '@crop-pool/client';
import { MINUTE_MS, queryRequest } from '@crop-pool/core';
import type { HeadlessPhone } from '../dev/kit';
import { Breach, requireSame, show } from './checks/breach';
import { viewIn } from './checks/farmer-checker';
import { checkShown, requireSameView } from './checks/views';
import { amountsToPay } from './model/money';
import type { PoolModel } from './model/pool-model';
import { phonesOf, type Person } from './people/person';
import type { Phone } from './world/phone';
import type { World } from './world/world';

/** What is still queued can change an ended pool, or even begin a new round, so it goes before the last checks. */
export async function sendWhatIsQueued(people: Person[]): Promise<void> {
  for (const phone of phonesOf(people).filter(({ checker }) => checker.hasUnsent()))
    await phone.useOnSoundLink(() => phone.catchUp());
}

/** For the farmer who is unlocked, once the phone has caught up. */
async function checkFarmer(world: World, model: PoolModel, person: Person, phone: Phone): Promise<void> {
  const { checker, timeline, log } = world;
  const { poolId } = model.terms;
  const { farmerId, member } = person;
  const app = phone.app as HeadlessPhone;
  const state = app.state();
  const where = `at the end for ${person.name} on ${phone.name}`;
  const erasedOn = checker.answers.erasures.get(farmerId);
  if (erasedOn === phone.name) throw new Breach('ending', `${where}, deleted data is still there`);
  if (erasedOn && state.link === 'erased') return;

  requireSame('ending', state.link, 'live', `${where}, on a sound network, the link`);
  const unfinished = state.outbox.flatMap(({ kind, status }) =>
    status === 'refused' ? [] : `${kind} (${status})`,
  );
  if (unfinished.length) throw new Breach('ending', `${where}, ${unfinished.join(', ')} is stuck`);
  const step = app.step(poolId);
  const isWatching = step === 'watching' && member?.status !== 'revealed';
  if (member && step !== 'decide' && !isWatching)
    requireSame('ending', step, member?.isRemoved ? 'removed' : model.facts.stage, `${where}, the step`);

  const view = viewIn(state);
  const whole = await timeline.withTimeStopped(() =>
    checker.views.read(farmerId, queryRequest('pool', { poolId }).path),
  );
  requireSameView(view, whole, model, `${where}, view`);
  requireSame('ending', !!view, !!member, `${where}, membership`);
  if (whole && member) checkShown(where, whole, model, member);
  log.count('farmers checked on a phone at the end');

  const pool = app.pool(poolId);
  const toPayMinor = amountsToPay(model).find(({ seat }) => seat === member?.seat)?.toPayMinor;
  if (!pool || toPayMinor === undefined) return;
  requireSame(
    'money',
    standingOf(pool, state.outbox, timeline.nowMs).toPayMinor,
    toPayMinor,
    `${where}, their own amount`,
  );
  if (person.hasTampered) return;
  const failed = (await app.farmer.checkPool(poolId)).checks.filter(({ outcome }) => outcome === 'failed');
  if (failed.length) throw new Breach('ending', `${where}, "Check this pool" finds ${show(failed)}`);
  log.count('"Check this pool" passed');
}

async function checkPhone(world: World, model: PoolModel, people: Person[], phone: Phone): Promise<void> {
  const app = await phone.catchUp();
  for (const person of people) {
    const { farmerId } = person;
    if (!app.holds(farmerId)) continue;
    const isCurrent = app.farmer.farmerId === farmerId;
    await app.handTo(farmerId);
    if (!isCurrent) await phone.catchUp();
    if (app.holds(farmerId)) await checkFarmer(world, model, person, phone);
  }

  // The list of pools is still read every five minutes, and a token that expires costs two requests more.
  const { requestCount } = phone.checker;
  await world.timeline.sleep(MINUTE_MS);
  const idleCount = phone.checker.requestCount - requestCount;
  if (idleCount > 3 * phone.checker.farmers.size)
    throw new Breach('requests', `${phone.name} sent ${idleCount} in a minute with nothing left to do`);
}

function checkEntry(person: Person): void {
  const { status, withdrawnReason, revealedKg } = person.member ?? {};
  if (status === 'rejected' && !person.hasTampered)
    throw new Breach('once', `${person.name}'s honest entry was rejected`);
  if (withdrawnReason === 'photo_refused' && !person.hasSwappedPhoto)
    throw new Breach('once', `${person.name}'s honest photo was refused`);
  if (revealedKg && !person.typedKg.includes(revealedKg))
    throw new Breach('once', `${person.name} sells ${revealedKg} kg, and never sealed that`);
}

/** Call once the sale is over and every delayed request has arrived. It opens vanished farmers' phones too. */
export async function checkEnding(world: World, people: Person[]): Promise<void> {
  const { model, weighings } = world.checker;
  if (!model || model.openStage())
    throw new Breach('ending', `nothing is left to happen, and the pool is at ${model?.facts.stage}`);
  people.forEach(checkEntry);
  weighings.checkPaid(model);
  for (const phone of phonesOf(people))
    await phone.useOnSoundLink(() => checkPhone(world, model, people, phone));
}
