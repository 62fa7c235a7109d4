// Absent farmers, and whole pools whose scale stands where there is no signal.
import { mayBeInDelivery, weightCommands } from '@crop-pool/client';
import { DAY_MS, HOUR_MS, isBefore, MINUTE_MS } from '@crop-pool/core';
import { PIN, recordAction, type HeadlessPhone, type Range, type Weighted } from '../../dev/kit';
import type { Phone } from '../world/phone';
import type { World } from '../world/world';
import { phonesOf, type Person } from './person';
import { useApp } from './phone-use';
import { situationOf, type Move } from './situation';
import { drawDeliveredKg, drawSeenKg } from './weight-moves';

/** How long after weighing a phone next has a signal. The wait takes 7 days, and late weights 30 more. */
const NO_SIGNAL_MS: Weighted<Range> = [
  [25, [MINUTE_MS, HOUR_MS]],
  [40, [HOUR_MS, DAY_MS]],
  [23, [DAY_MS, 7 * DAY_MS]],
  [11, [7 * DAY_MS, 12 * DAY_MS]],
  [1, [36 * DAY_MS, 40 * DAY_MS]],
];

/** An absent farmer's first signal. They join, seal, and stay until the phone has sent everything. */
export function sealAndGoHome(world: World, person: Person, phone: Phone): Promise<void> {
  world.log.count('had a signal only twice', person.name);
  phone.loseSignal();
  return phone.useOnSoundLink(async () => {
    await useApp(world, person, phone);
    await phone.catchUp();
  });
}

/** Makes a move on the delivery screen, if the app opens it by what it last heard. */
function onDeliveryScreen(world: World, person: Person, move: Move): Promise<unknown> {
  const phone = person.phones[0] as Phone;
  return phone.use(async () => {
    phone.writesUntilKill = Infinity;
    await phone.open('in front');
    const app = phone.app as HeadlessPhone;
    if (!app.holds(person.farmerId)) return;
    await app.handTo(person.farmerId);
    const situation = situationOf(world, person, phone, app);
    const { pool } = situation ?? {};
    if (!situation || !pool?.view) return;
    if (isBefore('bidding', pool.view.stage) || mayBeInDelivery(pool, app.farmer.serverNowMs()))
      await move(situation);
  });
}

async function weigh(world: World, owner: Person, witness: Person): Promise<void> {
  const { seat, revealedKg } = owner.member ?? {};
  if (!seat || !revealedKg) return;
  const recordedKg = drawDeliveredKg(world, owner, revealedKg);
  const seen = { seat, deliveredKg: drawSeenKg(world, witness, recordedKg), typed: true };
  let isWitnessed = false;

  await onDeliveryScreen(world, owner, async ({ app, pool, poolId }) => {
    const record = recordAction(pool, recordedKg);
    if (!record || !pool.view) return;
    await app.do(record);
    world.log.count('weighed with no signal', owner.name);
    if (!(isWitnessed = app.holds(witness.farmerId))) return;
    await app.device
      .farmer(witness.farmerId)
      .confirmWithPin(PIN, { ...seen, poolId, round: pool.view.round });
    world.log.count("confirmed on the owner's phone", witness.name);
  });
  if (isWitnessed) return;
  await onDeliveryScreen(
    world,
    witness,
    ({ farmer, pool: { view }, poolId }) =>
      view && farmer.queue(weightCommands(view).confirm, { ...seen, poolId }),
  );
}

/** The app is opened where there is a signal, and nothing is pressed. Only then may someone unlock it. */
function reconnect(world: World, phone: Phone, user: Person): Promise<void> {
  const { server, checker } = world;
  return phone.useOnSoundLink(async () => {
    const { running } = server;
    // A weight cannot be sent before a bid is accepted.
    const isTaken = !!checker.model?.acceptedBid();
    await phone.catchUp();
    if (isTaken && running && running === server.running) checker.weighings.noticeReconnected(phone.name);
    if (user.random.chance(0.3)) await useApp(world, user, phone);
  });
}

/** Each farmer without a signal weighs their crop before a neighbour. Resolves once all their phones have had one again. */
export async function weighWithNoSignal(world: World, people: Person[]): Promise<void> {
  const { timeline, random, plan } = world;
  const sellers = people.filter(
    ({ member, role, hasVanished }) => member?.status === 'revealed' && role !== 'stranger' && !hasVanished,
  );
  const owners = sellers.filter(({ role }) => role === 'absent' || plan.hasNoSignalAtScale);
  if (!owners.length || sellers.length < 2) return;
  const cutOff = phonesOf(owners).map((phone) => ({
    phone,
    user: random.pick(owners.filter(({ phones }) => phones.includes(phone))),
    regainSignal: phone.loseSignal(),
  }));
  await timeline.sleep(random.int(HOUR_MS, 3 * HOUR_MS));
  for (const owner of owners)
    await weigh(world, owner, random.pick(sellers.filter((other) => other !== owner)));

  const returns = cutOff.map(async ({ phone, user, regainSignal }) => {
    await timeline.sleep(phone.random.within(NO_SIGNAL_MS));
    regainSignal();
    await reconnect(world, phone, user);
  });
  await Promise.all(returns);
}
