import { FarmerError } from '@crop-pool/client';
import { MINUTE_MS, SECOND_MS } from '@crop-pool/core';
import { drawPhoneFaults } from '../world/phone-faults';
import type { Phone } from '../world/phone';
import type { World } from '../world/world';
import { nextMove } from './next-move';
import type { Person } from './person';
import { tamper } from './tamper';

const MAX_LOOKS = 14;
const IDLE_LOOKS = 2;

/** The problems that a tap may end in. Any other ends the run, unless the app was killed meanwhile. */
const EXPECTED_PROBLEMS = [
  'offline',
  'bad_nonce',
  'unknown_farmer',
  'unauthenticated',
  'stage_closed',
  'unknown_code',
  'removed_from_pool',
  'deletion_unconfirmed',
];

/** Says whether there was anything to do. */
async function lookAndAct(world: World, person: Person, phone: Phone): Promise<boolean> {
  const { app } = phone;
  try {
    const move = app
      ? nextMove(world, person, phone, app)
      : person.random.chance(0.7) && phone.open('in front');
    await move;
    return !!move;
  } catch (error) {
    if (phone.app === app && !(error instanceof FarmerError && EXPECTED_PROBLEMS.includes(error.code)))
      throw error;
    return person.random.chance(0.7);
  }
}

/** One farmer's turn with the app, until they find nothing more to do. */
export async function useApp(world: World, person: Person, phone: Phone, actAtMs?: number): Promise<void> {
  const { timeline, log } = world;
  await phone.open('in front');
  await lookAndAct(world, person, phone);
  if (actAtMs) {
    await timeline.sleep(actAtMs - timeline.nowMs);
    if (await lookAndAct(world, person, phone)) log.count('acted at the last second', phone.name);
  }
  for (let looks = 0, idleLooks = 0; looks < MAX_LOOKS && idleLooks < IDLE_LOOKS; looks++) {
    await timeline.sleep(
      person.random.int(0, 4 * SECOND_MS) + (looks === 0 || idleLooks ? 3 * SECOND_MS : 0),
    );
    idleLooks = (await lookAndAct(world, person, phone)) ? 0 : idleLooks + 1;
  }
}

/** From picking a phone up until the system closes the app. `actAtMs` makes its first user wait until then. */
export function usePhone(world: World, users: Person[], phone: Phone, actAtMs?: number): Promise<void> {
  const { timeline, log } = world;
  const { random } = phone;
  return phone.use(async () => {
    for (const person of users) tamper(world, person, phone);
    drawPhoneFaults(world, phone);
    if (phone.checker.farmers.size > 0 && random.chance(0.08)) {
      log.count('background task', phone.name);
      await phone.open('in the background');
      return void (await Promise.race([phone.app?.device.sync(), timeline.sleep(30 * SECOND_MS)]));
    }
    do {
      for (const person of users) {
        await useApp(world, person, phone, actAtMs);
        actAtMs = undefined;
      }
      phone.foreground.set(false);
      await timeline.sleep(random.int(0, 7 * MINUTE_MS));
    } while (random.chance(0.05));
  });
}
