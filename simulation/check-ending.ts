import type { FarmerState } from '@crop-pool/client';
import { isOpenStage, queryRequest, SECOND_MS } from '@crop-pool/core';
import type { HeadlessPhone } from '../dev/kit';
import type { Person } from './people/person';
import type { Phone } from './world/phone';
import type { World } from './world/world';
import type { StoredPool } from './checks/stored-pool';
import { Breach, requireSame, show } from './checks/breach';
import type { PoolModel } from './checks/model';
import { viewIn } from './checks/phone-checker';

/** Enough, on a sound link, to sign in and read the pool. Each queued action is given as long again. */
const CATCH_UP_MS = 15 * SECOND_MS;

const unfinished = ({ outbox }: FarmerState): string[] =>
  outbox.flatMap(({ kind, status }) => (status === 'refused' ? [] : `${kind} (${status})`));

/** Opens the app, and presses nothing. */
async function catchUp({ timeline }: World, phone: Phone): Promise<HeadlessPhone> {
  phone.writesUntilKill = Infinity;
  await phone.open('in front');
  const app = phone.app as HeadlessPhone;
  const { farmers } = app.device.store.getState();
  await timeline.sleep(CATCH_UP_MS * (1 + farmers.flatMap(unfinished).length));
  return app;
}

async function checkPhone(
  world: World,
  model: PoolModel,
  stored: StoredPool,
  person: Person,
  phone: Phone,
): Promise<void> {
  const { checker, timeline } = world;
  const { poolId } = model.terms;
  const app = await catchUp(world, phone);
  if (!app.device.currentFarmer()) return;
  const state = app.state();
  const { farmerId } = state.profile;
  if (checker.erasures.get(farmerId) === phone.name) {
    throw new Breach('ending', `${phone.name} had its farmer's data deleted, and has not been wiped`);
  }
  if (state.link === 'erased' && checker.erasures.has(farmerId)) return;

  requireSame('ending', state.link, 'live', `on a sound network, ${phone.name}'s link`);
  if (unfinished(state).length)
    throw new Breach('ending', `${phone.name} is stuck with ${unfinished(state).join(', ')}`);
  const step = app.step(poolId);
  if (step && step !== 'not_joined')
    requireSame('ending', step, model.facts.stage, `${phone.name}'s last step`);
  const view = viewIn(state);
  const whole = await timeline.withTimeStopped(() =>
    checker.views.read(farmerId, queryRequest('pool', { poolId }).path),
  );
  requireSame('ending', view, whole, `at the end on ${phone.name}, view`);

  const me = model.member(farmerId);
  const { stage, cancelReason } = model.facts;
  const totalMinor = stored.shares.find(({ id }) => id === farmerId)?.total;
  const shown = view && {
    stage: view.stage,
    cancelReason: view.cancelReason,
    totalMinor: view.myShare?.totalMinor.toString(),
  };
  requireSame(
    'ending',
    shown,
    me ? { stage, cancelReason, totalMinor } : null,
    `at the end on ${phone.name}, pool`,
  );

  if (me && totalMinor && !person.hasTampered) {
    const failed = (await app.farmer.checkPool(poolId)).checks.filter(({ outcome }) => outcome === 'failed');
    if (failed.length) throw new Breach('ending', `"Check this pool" on ${phone.name} finds ${show(failed)}`);
  }
  world.log.count('phones checked at the end');
}

function checkEntry(model: PoolModel, person: Person): void {
  const { status, revealedKg } = model.member(person.farmerId) ?? {};
  if (status === 'rejected' && !person.hasTampered)
    throw new Breach('once', `${person.name}'s honest entry was rejected`);
  if (revealedKg && !person.typedKg.includes(revealedKg)) {
    throw new Breach('once', `${person.name} sells ${revealedKg} kg, and never sealed that`);
  }
}

/** Call once the sale is over and every delayed request has arrived. It opens vanished farmers' phones too. */
export async function checkEnding(world: World, people: Person[]): Promise<void> {
  // What is still queued can change an ended pool, as a late report does, so it goes first.
  for (const phone of people.flatMap(({ phones }) => phones).filter(({ checker }) => checker.hasUnsent())) {
    await catchUp(world, phone);
    phone.close();
  }
  const { model, stored } = world.checker;
  if (!model || !stored || isOpenStage(stored.facts.stage)) {
    throw new Breach('ending', `nothing is left to happen, and the pool is at ${stored?.facts.stage}`);
  }
  for (const person of people) {
    checkEntry(model, person);
    for (const phone of person.phones) {
      await checkPhone(world, model, stored, person, phone);
      phone.close();
    }
  }
}
