import { nextStep, type Farmer, type FarmerState } from '@crop-pool/client';
import { isOpenStage, queryRequest, SECOND_MS } from '@crop-pool/core';
import type { Person } from '../people/person';
import type { Phone } from '../world/phone';
import type { World } from '../world/world';
import type { Books } from './books';
import { Breach, requireSame, show } from './breach';
import type { Ledger } from './ledger';
import { viewIn } from './screen-watch';

/** Enough, on a sound link, to sign in and read the pool. Each queued action is given as long again. */
const CATCH_UP_MS = 15 * SECOND_MS;

const unfinished = ({ outbox }: FarmerState): string[] =>
  outbox.flatMap(({ kind, status }) => (status === 'refused' ? [] : `${kind} (${status})`));

/** Opens the app, and presses nothing. */
async function catchUp({ timeline }: World, phone: Phone): Promise<Farmer> {
  phone.writesUntilKill = Infinity;
  await phone.open('in front');
  const app = phone.app as Farmer;
  await timeline.sleep(CATCH_UP_MS * (1 + unfinished(app.store.getState()).length));
  return app;
}

async function checkPhone(
  world: World,
  ledger: Ledger,
  books: Books,
  person: Person,
  phone: Phone,
): Promise<void> {
  const { referee, timeline } = world;
  const { poolId } = ledger.terms;
  const app = await catchUp(world, phone);
  const state = app.store.getState();
  if (!state.profile) return;
  const { farmerId } = state.profile;
  if (referee.erasures.get(farmerId) === phone.name) {
    throw new Breach('ending', `${phone.name} had its farmer's data deleted, and has not been wiped`);
  }
  if (state.link === 'erased' && referee.erasures.has(farmerId)) return;

  requireSame('ending', state.link, 'live', `on a sound network, ${phone.name}'s link`);
  if (unfinished(state).length)
    throw new Breach('ending', `${phone.name} is stuck with ${unfinished(state).join(', ')}`);
  const step = state.pools[poolId] && nextStep(state.pools[poolId], state.outbox, app.serverNowMs());
  if (step && step !== 'not_joined')
    requireSame('ending', step, ledger.facts.stage, `${phone.name}'s last step`);
  const view = viewIn(state);
  const whole = await timeline.still(() =>
    referee.views.read(farmerId, queryRequest('pool', { poolId }).path),
  );
  requireSame('ending', view, whole, `at the end on ${phone.name}, view`);

  const me = ledger.member(farmerId);
  const { stage, cancelReason } = ledger.facts;
  const totalMinor = books.shares.find(({ id }) => id === farmerId)?.total;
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
    const failed = (await app.checkPool(poolId)).checks.filter(({ outcome }) => outcome === 'failed');
    if (failed.length) throw new Breach('ending', `"Check this pool" on ${phone.name} finds ${show(failed)}`);
  }
  world.journal.count('phones checked at the end');
}

function checkEntry(ledger: Ledger, person: Person): void {
  const { status, revealedKg } = ledger.member(person.farmerId) ?? {};
  if (status === 'rejected' && !person.hasTampered)
    throw new Breach('once', `${person.name}'s honest entry was rejected`);
  if (revealedKg && !person.typedKg.includes(revealedKg)) {
    throw new Breach('once', `${person.name} sells ${revealedKg} kg, and never sealed that`);
  }
}

/** Call when the sale is over and the last stray request has landed. Even a farmer who vanished comes back to look. */
export async function checkEnding(world: World, people: Person[]): Promise<void> {
  // What is still queued can change an ended pool, as a late report does, so it goes first.
  for (const phone of people.flatMap(({ phones }) => phones).filter(({ watch }) => watch.hasUnsent())) {
    await catchUp(world, phone);
    phone.close();
  }
  const { ledger, books } = world.referee;
  if (!ledger || !books || isOpenStage(books.facts.stage)) {
    throw new Breach('ending', `nothing is left to happen, and the pool is at ${books?.facts.stage}`);
  }
  for (const person of people) {
    checkEntry(ledger, person);
    for (const phone of person.phones) {
      await checkPhone(world, ledger, books, person, phone);
      phone.close();
    }
  }
}
